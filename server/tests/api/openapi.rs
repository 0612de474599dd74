use std::collections::HashSet;

use semestead_server::http::build_openapi;
use serde_json::{Value, json};

#[test]
fn openapi_file_is_current() {
    let file = std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json"));

    let committed: Value = serde_json::from_str(&file.unwrap()).unwrap();

    assert!(
        committed == json!(build_openapi()),
        "run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let document = json!(build_openapi());
    let path_items = document["paths"].as_object().unwrap().values();
    let operations = path_items.flat_map(|item| item.as_object().unwrap().values());

    let mut seen_ids = HashSet::new();
    for id in operations.map(|operation| operation["operationId"].as_str().unwrap()) {
        assert!(seen_ids.insert(id), "operationId {id} is repeated");
    }
}

#[test]
fn every_schema_reference_resolves() {
    let document = json!(build_openapi());
    let text = document.to_string();

    for suffix in text.split("\"$ref\":\"#").skip(1) {
        let pointer = suffix.split('"').next().unwrap();
        assert!(
            document.pointer(pointer).is_some(),
            "{pointer} is not defined"
        );
    }
}
