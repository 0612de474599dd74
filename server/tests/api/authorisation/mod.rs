//! Calls every operation as each kind of caller, against another user's records.

mod expectations;

use std::collections::{BTreeMap, BTreeSet};

use axum::http::{Method, header::SEC_WEBSOCKET_PROTOCOL};
use axum_test::TestResponse;
use regex::Regex;
use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use self::expectations::{SUSPENDED_USER_OPERATIONS, list_expectations};
use crate::support::{
    AACHEN, PRIVATE_TEXTS, PopulatedAccount, create_profile, spawn_populated_account,
};

#[derive(Clone, Copy, PartialEq)]
enum Caller {
    Anonymous,
    Stranger,
    Blocked,
    Revoked,
    Suspended,
}

#[derive(Default)]
struct Expectation {
    operation_id: &'static str,
    is_public: bool,
    stranger_status: u16,
    blocked_status: u16,
    parameter: &'static str,
    query: &'static str,
    body: &'static str,
}

fn expect_statuses(
    operation_id: &'static str,
    stranger_status: u16,
    blocked_status: u16,
) -> Expectation {
    Expectation {
        operation_id,
        stranger_status,
        blocked_status,
        ..Expectation::default()
    }
}

fn expect_public_status(operation_id: &'static str, status: u16) -> Expectation {
    Expectation {
        is_public: true,
        ..expect_statuses(operation_id, status, status)
    }
}

impl Expectation {
    fn with_parameter(self, parameter: &'static str) -> Self {
        Self { parameter, ..self }
    }

    fn with_query(self, query: &'static str) -> Self {
        Self { query, ..self }
    }

    fn with_body(self, body: &'static str) -> Self {
        Self { body, ..self }
    }

    fn get_status(&self, caller: Caller) -> u16 {
        match caller {
            _ if self.is_public => self.stranger_status,
            Caller::Anonymous | Caller::Revoked => 401,
            Caller::Stranger => self.stranger_status,
            Caller::Blocked => self.blocked_status,
            Caller::Suspended if SUSPENDED_USER_OPERATIONS.contains(&self.operation_id) => {
                self.stranger_status
            }
            Caller::Suspended => 403,
        }
    }
}

/// Returns the method and the route of each operation id.
fn read_operations() -> BTreeMap<String, (Method, String)> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = BTreeMap::new();
    for (route, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            let id = operation["operationId"].as_str().unwrap().to_owned();
            operations.insert(id, (method.to_uppercase().parse().unwrap(), route.clone()));
        }
    }
    operations
}

fn collect_ids(account: &PopulatedAccount) -> Vec<(&'static str, Uuid)> {
    vec![
        ("<owner>", account.owner.id),
        ("<listing>", account.listing_id),
        ("<photo>", account.listing_photo_key),
        ("<saved_search>", account.saved_search_id),
        ("<shortlist_entry>", account.shortlist_entry_id),
        ("<match>", account.match_id),
        ("<conversation>", account.conversation_id),
        ("<message>", account.message_id),
        ("<enquiry>", account.enquiry_id),
        ("<viewing>", account.viewing_id),
        ("<city>", AACHEN),
        ("<unknown>", Uuid::new_v4()),
    ]
}

fn fill_template(template: &str, account: &PopulatedAccount) -> String {
    let text = template.replace("<profile>", &create_profile(&json!({})).to_string());
    collect_ids(account)
        .iter()
        .fold(text, |text, (name, id)| text.replace(name, &id.to_string()))
}

/// Each request gets a new caller, because some operations end the session.
async fn create_token(account: &PopulatedAccount, caller: Caller) -> Option<String> {
    let app = &account.app;
    let user = match caller {
        Caller::Anonymous => return None,
        Caller::Revoked => app.create_session(&account.owner.email).await,
        _ => app.create_roommate(json!({})).await,
    };
    match caller {
        Caller::Blocked => app.insert_block(&account.owner, &user).await,
        Caller::Revoked => _ = user.post("/auth/sign-out").await.assert_status_success(),
        Caller::Suspended => app.suspend_user(&user, "Spam").await,
        Caller::Anonymous | Caller::Stranger => {}
    }
    Some(user.token)
}

async fn send_request(
    account: &PopulatedAccount,
    (method, route): &(Method, String),
    row: &Expectation,
    caller: Caller,
) -> TestResponse {
    let path = Regex::new(r"\{\w+\}")
        .unwrap()
        .replace(route, row.parameter);
    let url = fill_template(&format!("{path}?{}", row.query), account);
    let request = account
        .app
        .server
        .method(method.clone(), &url)
        .text(fill_template(row.body, account));
    match create_token(account, caller).await {
        Some(token) => {
            let protocols = format!("chat.v1, bearer.{token}");
            request
                .authorization_bearer(token)
                .add_header(SEC_WEBSOCKET_PROTOCOL, protocols)
                .await
        }
        None => request.await,
    }
}

/// A blocked caller must not even receive the owner's or the listing's id.
fn list_forbidden_texts(account: &PopulatedAccount, caller: Caller) -> Vec<String> {
    let mut texts: Vec<String> = PRIVATE_TEXTS.iter().map(|&text| text.to_owned()).collect();
    if caller == Caller::Blocked {
        texts.extend([account.owner.id.to_string(), account.listing_id.to_string()]);
    }
    texts
}

#[test]
fn every_operation_has_an_expectation() {
    let operations = read_operations();

    let documented: BTreeSet<&str> = operations.keys().map(String::as_str).collect();
    let stated: BTreeSet<&str> = list_expectations()
        .iter()
        .map(|row| row.operation_id)
        .collect();

    let differences: Vec<_> = documented.symmetric_difference(&stated).collect();
    assert!(
        differences.is_empty(),
        "add or remove the rows of {differences:?} in expectations.rs"
    );
}

#[rstest]
#[case::anonymous(Caller::Anonymous)]
#[case::stranger(Caller::Stranger)]
#[case::blocked(Caller::Blocked)]
#[case::revoked(Caller::Revoked)]
#[case::suspended(Caller::Suspended)]
#[tokio::test]
async fn every_operation_answers_as_stated_without_private_data(#[case] caller: Caller) {
    let (account, operations) = (spawn_populated_account().await, read_operations());
    let forbidden_texts = list_forbidden_texts(&account, caller);
    let mut failures = Vec::new();

    for row in list_expectations() {
        let id = row.operation_id;
        let response = send_request(&account, &operations[id], &row, caller).await;
        let (status, expected_status, body) = (
            response.status_code(),
            row.get_status(caller),
            response.text(),
        );
        if status != expected_status {
            failures.push(format!(
                "{id}: expected {expected_status}, got {status} {body}"
            ));
        }
        let leaks = forbidden_texts.iter().filter(|text| body.contains(*text));
        failures.extend(leaks.map(|text| format!("{id}: the response contains {text:?}")));
    }

    assert!(failures.is_empty(), "{failures:#?}");
}
