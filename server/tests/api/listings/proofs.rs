use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, spawn_test_app};

/// Returns the listing's id and its proof's key.
async fn create_listing_with_proof(app: &TestApp, owner: &TestUser) -> (Uuid, Uuid) {
    let proof_key = owner.upload_photo("proof").await;
    (
        app.create_active_listing(owner, json!({ "proofKey": proof_key }))
            .await,
        proof_key,
    )
}

#[tokio::test]
async fn proof_checked_is_set_only_with_proof() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let (with_proof_id, _) = create_listing_with_proof(&app, &owner).await;
    let without_proof_id = app.create_active_listing(&owner, json!({})).await;

    assert_eq!(
        seeker.get_listing(with_proof_id).await.expect_json()["proofChecked"],
        true
    );
    assert_eq!(
        seeker.get_listing(without_proof_id).await.expect_json()["proofChecked"],
        false
    );
}

#[tokio::test]
async fn later_proof_is_queued() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;
    let patch = json!({ "proofKey": owner.upload_photo("proof").await });

    owner.edit_listing(id, patch).await.assert_status_ok();

    assert!(app.find_verification_id(id).await.is_some());
}

#[tokio::test]
async fn later_proof_leaves_the_badges_unchanged() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;
    let patch = json!({ "proofKey": owner.upload_photo("proof").await });

    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["verified"], true);
    assert_eq!(listing["proofChecked"], false);
}

#[tokio::test]
async fn new_address_without_proof_is_not_proof_checked() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let (id, _) = create_listing_with_proof(&app, &owner).await;
    owner
        .edit_listing(
            id,
            json!({ "exactAddress": "Pontstraße 1", "proofKey": null }),
        )
        .await;

    app.approve_listing(id).await;

    assert_eq!(
        owner.get_listing(id).await.expect_json()["proofChecked"],
        false
    );
}

#[rstest]
#[case(29, 200)]
#[case(30, 404)]
#[tokio::test]
async fn proof_is_deleted_30_days_after_decision(#[case] days: i64, #[case] expected_status: u16) {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let (_, proof_key) = create_listing_with_proof(&app, &owner).await;
    app.clock.advance_time(TimeDelta::days(days));

    app.run_timed_jobs().await;

    assert_eq!(
        moderator.download_media(proof_key).await.status_code(),
        expected_status
    );
}

#[tokio::test]
async fn proof_checked_outlives_proof_file() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let (id, _) = create_listing_with_proof(&app, &owner).await;
    app.clock.advance_time(TimeDelta::days(30));

    app.run_timed_jobs().await;

    let listing = owner.get_listing(id).await.expect_json();
    assert_eq!(
        (listing.get("proofKey"), &listing["proofChecked"]),
        (None, &json!(true))
    );
}

#[tokio::test]
async fn proof_is_kept_while_listing_is_in_review_again() {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let (id, proof_key) = create_listing_with_proof(&app, &owner).await;
    owner.edit_listing(id, json!({ "title": "Edited" })).await;
    app.clock.advance_time(TimeDelta::days(30));

    app.run_timed_jobs().await;

    moderator.download_media(proof_key).await.assert_status_ok();
}
