//! Which edits need a new review.

use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{RWTH, ResponseExt, WUERSELEN, spawn_test_app};

/// Returns `status`, `verified` and `isInReview`.
fn get_review_state(listing: &Value) -> (&str, bool, bool) {
    (
        listing["status"].as_str().unwrap(),
        listing["verified"] == true,
        listing["isInReview"] == true,
    )
}

#[rstest]
#[case(json!({ "type": "studio" }), ("pending", false, true))]
#[case(json!({ "cityId": WUERSELEN }), ("pending", false, true))]
#[case(json!({ "exactAddress": "Turmstraße 129" }), ("pending", false, true))]
#[case(json!({ "lat": 50.79 }), ("pending", false, true))]
#[case(json!({ "title": "Sunny room" }), ("active", false, true))]
#[case(json!({ "description": "With a desk" }), ("active", false, true))]
#[case(json!({ "priceMonthly": 45_000 }), ("active", false, true))]
#[case(json!({ "deposit": 45_000 }), ("active", false, true))]
#[case(json!({ "furnished": true, "billsIncluded": true }), ("active", true, false))]
#[case(json!({ "availableFrom": "2027-10-01", "universityIds": [RWTH] }), ("active", true, false))]
#[tokio::test]
async fn edit_of_approved_listing_follows_review_rule(
    #[case] patch: Value,
    #[case] expected: (&str, bool, bool),
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;

    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(get_review_state(&listing), expected);
    assert_eq!(app.find_verification_id(id).await.is_some(), expected.2);
}

#[tokio::test]
async fn new_photo_returns_listing_to_pending() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;
    let patch = json!({ "photoKeys": [owner.upload_photo("listing").await] });

    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["status"], "pending");
}

#[tokio::test]
async fn resending_unchanged_values_is_no_edit() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let pin = json!({ "lat": 50.782_345_678_912_34, "lng": 6.072_345_678_912_345 });
    let id = app.create_active_listing(&owner, pin).await;
    let listing = owner.get_listing(id).await.expect_json();

    let edited_listing = owner.edit_listing(id, listing.clone()).await.expect_json();

    assert_eq!(edited_listing, listing);
}

#[rstest]
#[case("active", json!({ "type": "flat", "title": "Flat" }), "before_listing")]
#[case("active", json!({ "title": "Sunny room" }), "while_listed")]
#[case("active", json!({ "furnished": true }), "none")]
#[case("draft", json!({ "type": "flat" }), "none")]
#[tokio::test]
async fn check_edit_names_review_without_saving(
    #[case] status: &str,
    #[case] patch: Value,
    #[case] expected_review: &str,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;
    let listing = owner.get_listing(id).await.expect_json();

    let check = owner
        .post(&format!("/listings/{id}/check-edit"))
        .json(&patch)
        .await
        .expect_json();

    assert_eq!(check["review"], expected_review);
    assert_eq!(owner.get_listing(id).await.expect_json(), listing);
}

#[rstest]
#[case("paused", "resume", json!({ "type": "flat" }), ("pending", false, true))]
#[case("paused", "resume", json!({ "title": "Sunny room" }), ("active", false, true))]
#[case("rented", "publish", json!({ "type": "flat" }), ("pending", false, true))]
#[case("rented", "publish", json!({ "title": "Sunny room" }), ("active", false, true))]
#[tokio::test]
async fn returning_to_search_never_skips_review(
    #[case] status: &str,
    #[case] action: &str,
    #[case] patch: Value,
    #[case] expected: (&str, bool, bool),
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;
    owner.edit_listing(id, patch).await.assert_status_ok();

    let listing = owner.perform_listing_action(id, action).await.expect_json();

    assert_eq!(get_review_state(&listing), expected);
    assert!(app.find_verification_id(id).await.is_some());
}

#[tokio::test]
async fn text_edit_does_not_relist_pending_listing() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_active_listing(&owner, json!({})).await;
    owner.edit_listing(id, json!({ "type": "flat" })).await;

    let listing = owner
        .edit_listing(id, json!({ "title": "Flat" }))
        .await
        .expect_json();

    assert_eq!(listing["status"], "pending");
}

#[tokio::test]
async fn approval_never_unpauses() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, "paused").await;
    owner.edit_listing(id, json!({ "type": "flat" })).await;

    app.approve_listing(id).await;

    let listing = owner.get_listing(id).await.expect_json();
    assert_eq!(get_review_state(&listing), ("paused", true, false));
}

#[rstest]
#[tokio::test]
async fn rejected_edit_takes_listing_down(#[values("active", "paused")] status: &str) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_listing_in_status(&owner, status).await;
    owner
        .edit_listing(id, json!({ "title": "Wire the deposit" }))
        .await;

    app.reject_listing(id, "Asks for money").await;

    let listing = owner.get_listing(id).await.expect_json();
    assert_eq!(get_review_state(&listing), ("rejected", false, false));
}
