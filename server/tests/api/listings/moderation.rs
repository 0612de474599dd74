use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use crate::support::{EXACT_ADDRESS, ResponseExt, spawn_test_app};

const QUEUE_PATH: &str = "/moderation/verifications";

#[tokio::test]
async fn routes_require_moderator_role() {
    let app = spawn_test_app().await;
    let (owner, user) = (app.create_user().await, app.create_user().await);
    let listing_id = app.create_pending_listing(&owner, json!({})).await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    for path in [
        QUEUE_PATH,
        &format!("{QUEUE_PATH}/{id}"),
        "/moderation/counts",
    ] {
        user.get(path).await.assert_error(403, "forbidden");
    }
    user.approve_verification(id)
        .await
        .assert_error(403, "forbidden");
    user.reject_verification(id, "No")
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn queue_is_paged_oldest_first_and_edit_keeps_position() {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let mut listing_ids = Vec::new();
    for _ in 0..3 {
        listing_ids.push(app.create_pending_listing(&owner, json!({})).await);
        app.clock.advance_time(TimeDelta::minutes(1));
    }
    owner
        .edit_listing(listing_ids[0], json!({ "title": "Edited" }))
        .await;
    let mut expected_ids = Vec::new();
    for listing_id in listing_ids {
        expected_ids.extend(app.find_verification_id(listing_id).await);
    }

    let ids = moderator
        .collect_item_ids(&format!("{QUEUE_PATH}?limit=2"))
        .await;

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn item_shows_exact_address_and_proof() {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let proof = owner
        .upload_file("proof", b"%PDF-1.7\n%%EOF".to_vec())
        .await
        .expect_json();
    app.create_pending_listing(&owner, json!({ "proofKey": proof["key"] }))
        .await;

    let item = &moderator.get(QUEUE_PATH).await.expect_json()["items"][0];

    assert_eq!(item["listing"]["exactAddress"], EXACT_ADDRESS);
    assert_eq!(item["listing"]["proofKey"], proof["key"]);
    assert_eq!(item["isProofPdf"], true);
}

#[tokio::test]
async fn item_shows_all_changes_since_last_approval() {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let listing_id = app.create_active_listing(&owner, json!({})).await;
    owner
        .edit_listing(listing_id, json!({ "title": "Edited" }))
        .await;
    owner
        .edit_listing(listing_id, json!({ "priceMonthly": 20_000 }))
        .await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    let item = moderator
        .get(&format!("{QUEUE_PATH}/{id}"))
        .await
        .expect_json();

    assert_eq!(item["changedFields"], json!(["title", "priceMonthly"]));
    assert_eq!(item["approvedContent"]["priceMonthly"], 42_000);
}

#[rstest]
#[tokio::test]
async fn decision_on_outdated_item_answers_409(
    #[values("edited", "deleted", "rented", "approved", "rejected")] cause: &str,
) {
    let app = spawn_test_app().await;
    let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
    let listing_id = app.create_active_listing(&owner, json!({})).await;
    owner
        .edit_listing(listing_id, json!({ "title": "Edited" }))
        .await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    match cause {
        "edited" => {
            owner
                .edit_listing(listing_id, json!({ "furnished": true }))
                .await
        }
        "deleted" => owner.delete_listing(listing_id).await,
        "rented" => {
            owner
                .perform_listing_action(listing_id, "mark-rented")
                .await
        }
        "approved" => moderator.approve_verification(id).await,
        _ => moderator.reject_verification(id, "No").await,
    };

    moderator
        .approve_verification(id)
        .await
        .assert_error(409, "verification_outdated");
    moderator
        .reject_verification(id, "No")
        .await
        .assert_error(409, "verification_outdated");
}

#[tokio::test]
async fn one_of_two_concurrent_decisions_succeeds() {
    let app = spawn_test_app().await;
    let (first, second) = (app.create_moderator().await, app.create_moderator().await);
    let listing_id = app
        .create_pending_listing(&app.create_user().await, json!({}))
        .await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    let responses = tokio::join!(
        first.approve_verification(id),
        second.reject_verification(id, "No")
    );

    let mut statuses = [responses.0.status_code(), responses.1.status_code()];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
}

#[tokio::test]
async fn moderator_cannot_decide_own_item() {
    let app = spawn_test_app().await;
    let moderator = app.create_moderator().await;
    let listing_id = app.create_pending_listing(&moderator, json!({})).await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    moderator
        .approve_verification(id)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn queue_and_count_omit_own_items() {
    let app = spawn_test_app().await;
    let moderator = app.create_moderator().await;
    app.create_pending_listing(&moderator, json!({})).await;
    app.create_pending_listing(&app.create_user().await, json!({}))
        .await;

    assert_eq!(moderator.collect_item_ids(QUEUE_PATH).await.len(), 1);
    assert_eq!(
        moderator.get("/moderation/counts").await.expect_json()["listings"],
        1
    );
}

#[tokio::test]
async fn rejection_requires_reason() {
    let app = spawn_test_app().await;
    let listing_id = app
        .create_pending_listing(&app.create_user().await, json!({}))
        .await;
    let id = app.find_verification_id(listing_id).await.unwrap();

    let response = app
        .create_moderator()
        .await
        .reject_verification(id, "  ")
        .await;

    response.assert_field_error("reason", "required");
}
