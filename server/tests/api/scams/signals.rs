//! The wording signal, and what it does to an edit.

use serde_json::json;

use super::get_risk_signals;
use crate::support::{ResponseExt, spawn_test_app, spawn_test_app_with};

const SCAM_DESCRIPTION: &str = "A quiet room. Pay by Western Union. No pets.";

#[tokio::test]
async fn queue_item_quotes_the_matching_sentence() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let fields = json!({ "description": SCAM_DESCRIPTION });
    let id = app.create_pending_listing(&owner, fields).await;

    assert_eq!(
        get_risk_signals(&app, id).await,
        json!([{ "type": "wording", "category": "wire_service", "sentence": "Pay by Western Union" }])
    );
}

#[tokio::test]
async fn edit_that_adds_wording_returns_listing_to_pending() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;

    let patch = json!({ "title": "Room, contact me on WhatsApp" });
    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["status"], "pending");
}

#[tokio::test]
async fn paused_listing_with_new_wording_resumes_as_pending() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, "paused").await;
    let patch = json!({ "description": SCAM_DESCRIPTION });
    owner.edit_listing(id, patch).await.assert_status_ok();

    let response = owner.perform_listing_action(id, "resume").await;

    assert_eq!(response.expect_json()["status"], "pending");
}

#[tokio::test]
async fn edit_that_keeps_approved_wording_stays_listed() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let fields = json!({ "description": SCAM_DESCRIPTION });
    let id = app.create_active_listing(&owner, fields).await;

    let patch = json!({ "title": "Sunny room" });
    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["status"], "active");
}

#[tokio::test]
async fn edit_check_reports_the_review_without_its_cause() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;

    let request = owner.post(&format!("/listings/{id}/check-edit"));
    let response = request
        .json(&json!({ "description": SCAM_DESCRIPTION }))
        .await;

    assert_eq!(
        response.expect_json(),
        json!({ "review": "before_listing" })
    );
}

#[tokio::test]
async fn edit_checks_over_the_limit_answer_429() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_EDIT_CHECKS_PER_HOUR", "1")]).await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;
    let path = format!("/listings/{id}/check-edit");
    owner.post(&path).json(&json!({})).await.assert_status_ok();

    let response = owner.post(&path).json(&json!({})).await;

    response.assert_error(429, "rate_limited");
}
