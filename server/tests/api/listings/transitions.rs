use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, spawn_test_app};

#[rstest]
#[case("draft", "publish", "pending")]
#[case("rejected", "publish", "pending")]
#[case("rented", "publish", "active")]
#[case("active", "pause", "paused")]
#[case("paused", "resume", "active")]
#[case("active", "mark-rented", "rented")]
#[case("paused", "mark-rented", "rented")]
#[tokio::test]
async fn allowed_action_changes_status(
    #[case] status: &str,
    #[case] action: &str,
    #[case] expected_status: &str,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;

    let listing = owner.perform_listing_action(id, action).await.expect_json();

    assert_eq!(listing["status"], expected_status);
}

#[rstest]
#[case("draft", &["pause", "resume", "mark-rented"])]
#[case("pending", &["publish", "pause", "resume", "mark-rented"])]
#[case("active", &["publish", "resume"])]
#[case("paused", &["publish", "pause"])]
#[case("rented", &["pause", "resume", "mark-rented"])]
#[case("rejected", &["pause", "resume", "mark-rented"])]
#[tokio::test]
async fn every_other_action_answers_409(#[case] status: &str, #[case] actions: &[&str]) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;

    for action in actions {
        let response = owner.perform_listing_action(id, action).await;

        response.assert_error(409, "invalid_status_transition");
    }
}

#[tokio::test]
async fn owner_receives_allowed_actions() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, "paused").await;

    let listing = owner.get_listing(id).await.expect_json();

    assert_eq!(listing["allowedActions"], json!(["resume", "mark-rented"]));
}

#[tokio::test]
async fn approval_makes_listing_active_and_verified() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_pending_listing(&owner, json!({})).await;

    app.approve_listing(id).await;

    let card = &seeker.get("/listings").await.expect_json()["items"][0];
    assert_eq!(
        (&card["status"], &card["verified"]),
        (&json!("active"), &json!(true))
    );
}

#[tokio::test]
async fn rejection_shows_reason_to_owner() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_pending_listing(&owner, json!({})).await;

    app.reject_listing(id, "Blurred photos").await;

    let listing = owner.get_listing(id).await.expect_json();
    assert_eq!(listing["status"], "rejected");
    assert_eq!(listing["rejectReason"], "Blurred photos");
}

#[tokio::test]
async fn resubmission_clears_reject_reason() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, "rejected").await;

    let listing = owner
        .perform_listing_action(id, "publish")
        .await
        .expect_json();

    assert_eq!(listing.get("rejectReason"), None);
}

#[rstest]
#[tokio::test]
async fn deletion_removes_listing_and_its_files(
    #[values("draft", "pending", "active", "paused", "rented", "rejected")] status: &str,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;

    owner.delete_listing(id).await.assert_status_success();
    app.run_jobs().await;

    owner.get_listing(id).await.assert_error(404, "not_found");
    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn only_owner_can_write() {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let id = app.create_active_listing(&owner, json!({})).await;

    for action in ["publish", "pause", "resume", "mark-rented", "check-edit"] {
        moderator
            .perform_listing_action(id, action)
            .await
            .assert_error(404, "not_found");
    }
    moderator
        .edit_listing(id, json!({ "title": "Mine" }))
        .await
        .assert_error(404, "not_found");
    moderator
        .delete_listing(id)
        .await
        .assert_error(404, "not_found");
}
