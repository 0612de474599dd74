use serde_json::json;

use super::spawn_reported_listing;
use crate::support::{
    PRIVATE_TEXTS, ResponseExt, spawn_populated_account, spawn_test_app, spawn_test_app_with,
};

#[tokio::test]
async fn export_holds_everything_that_the_user_entered() {
    let account = spawn_populated_account().await;

    let export = account.owner.get("/me/export").await.text();

    for text in PRIVATE_TEXTS {
        assert!(export.contains(text), "{text:?} is missing");
    }
}

#[tokio::test]
async fn export_holds_no_private_data_of_a_match() {
    let account = spawn_populated_account().await;

    let export = account
        .partner
        .get("/me/export")
        .await
        .expect_json()
        .to_string();

    for text in PRIVATE_TEXTS {
        assert!(!export.contains(text), "{text:?} is exported");
    }
}

#[tokio::test]
async fn export_does_not_name_who_blocked_or_reported_the_user() {
    let scenario = spawn_reported_listing().await;
    scenario.seeker.block_user(&scenario.lister).await;

    let export = scenario
        .lister
        .get("/me/export")
        .await
        .expect_json()
        .to_string();

    assert!(!export.contains(&scenario.seeker.id.to_string()));
}

#[tokio::test]
async fn export_uses_the_field_names_of_the_api() {
    let app = spawn_test_app().await;

    let export = app
        .create_user()
        .await
        .get("/me/export")
        .await
        .expect_json();

    assert_eq!(export["account"]["displayName"], json!("Ana Silva"));
}

#[tokio::test]
async fn exports_over_the_limit_answer_429() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_EXPORTS_PER_DAY", "1")]).await;
    let user = app.create_user().await;
    user.get("/me/export").await.assert_status_ok();

    user.get("/me/export")
        .await
        .assert_error(429, "rate_limited");
}
