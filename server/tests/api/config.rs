use std::process::Command;

use rstest::rstest;
use semestead_server::config::Config;

use crate::support::create_environment;

fn get_config_error(name: &str, value: &str) -> String {
    let result = Config::parse(&create_environment(&[(name, value)]));
    format!("{:#}", result.err().expect("the setting was accepted"))
}

#[rstest]
fn missing_setting_is_named(
    #[values(
        "DATABASE_URL",
        "JWT_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
        "MEDIA_STORAGE_URL"
    )]
    name: &str,
) {
    assert_eq!(get_config_error(name, " "), format!("{name} is required"));
}

#[rstest]
#[case("DATABASE_URL", "mysql://127.0.0.1/semestead")]
#[case("DATABASE_MAX_CONNECTIONS", "1")]
#[case("JWT_SECRET", "short")]
#[case("SMTP_URL", "localhost:25")]
#[case("MAIL_FROM", "Semestead")]
#[case("MEDIA_STORAGE_URL", "/var/media")]
#[case("BIND_ADDRESS", "3000")]
#[case("PUBLIC_URL", "semestead.example")]
#[case("GEOCODER_URL", "ftp://geocoder.example")]
#[case("PUSH_GATEWAY_URL", "gateway")]
#[case("CORS_ALLOWED_ORIGINS", "*")]
#[case("TRUSTED_PROXIES", "10.0.0.0/8, proxy")]
#[case("RATE_LIMIT_SIGN_IN_CODES_PER_HOUR", "many")]
fn invalid_setting_is_named(#[case] name: &str, #[case] value: &str) {
    let error = get_config_error(name, value);

    assert!(
        error.starts_with(&format!("{name} is invalid: ")),
        "{error}"
    );
}

#[test]
fn invalid_setting_stops_start_up() {
    let mut command = Command::new(env!("CARGO_BIN_EXE_semestead-server"));
    command
        .arg("serve")
        .envs(create_environment(&[("JWT_SECRET", "short")]).0);

    let output = command.output().unwrap();

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: JWT_SECRET is invalid: expected at least 32 bytes, got 5\n"
    );
}

#[test]
fn setting_error_omits_password() {
    let error = get_config_error("SMTP_URL", "imap://user:hunter2@mail.example");

    assert!(!error.contains("hunter2"), "{error}");
}

#[test]
fn cors_origins_are_normalized() {
    let origins = "https://App.example/, http://localhost:8081,";

    let config = Config::parse(&create_environment(&[("CORS_ALLOWED_ORIGINS", origins)])).unwrap();

    assert_eq!(
        config.cors_allowed_origins,
        ["https://app.example", "http://localhost:8081"]
    );
}
