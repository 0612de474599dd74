fn main() {
    // Macros embed both directories, and Cargo does not see a file that is added to them.
    println!("cargo::rerun-if-changed=migrations");
    println!("cargo::rerun-if-changed=locales");
}
