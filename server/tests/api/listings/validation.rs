use chrono::TimeDelta;
use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    CHARLES_UNIVERSITY, LOS_ANGELES, PRAGUE, ResponseExt, get_id, spawn_test_app,
};

fn create_ids(count: usize) -> Value {
    (0..count).map(|_| json!(Uuid::new_v4())).collect()
}

#[rstest]
#[case("title", json!("🏠".repeat(81)), "too_long", Some(80))]
#[case("title", json!("   "), "required", None)]
#[case("title", json!("\u{200B}"), "required", None)]
#[case("title", json!("Room\0"), "invalid_character", None)]
#[case("description", json!("a".repeat(2001)), "too_long", Some(2000))]
#[case("description", json!("\0"), "invalid_character", None)]
#[case("exactAddress", json!("12"), "invalid", None)]
#[case("street", json!("Turm\0straße"), "invalid_character", None)]
#[case("placeRef", json!("way/\0"), "invalid_character", None)]
#[case("type", json!("castle"), "invalid", None)]
#[case("priceMonthly", json!(99), "too_small", Some(100))]
#[case("priceMonthly", json!(1_000_001), "too_large", Some(1_000_000))]
#[case("priceMonthly", json!(i64::MAX), "too_large", Some(1_000_000))]
#[case("priceMonthly", json!(512.05), "invalid", None)]
#[case("deposit", json!(-1), "too_small", Some(0))]
#[case("deposit", json!(252_001), "too_large", Some(252_000))]
#[case("cityId", json!(Uuid::nil()), "not_found", None)]
#[case("lat", json!(51.3), "too_far_from_city", Some(50))]
#[case("lat", json!(91), "invalid", None)]
#[case("lat", json!(null), "invalid", None)]
#[case("universityIds", create_ids(4), "too_many", Some(3))]
#[case("universityIds", create_ids(1), "not_found", None)]
#[case("universityIds", json!([CHARLES_UNIVERSITY]), "not_in_city", None)]
#[case("availableFrom", json!("2027-02-28"), "date_in_past", None)]
#[case("availableFrom", json!("2027-02-30"), "invalid", None)]
#[case("availableFrom", json!("2207-09-01"), "invalid", None)]
#[case("availableUntil", json!("2027-08-31"), "end_before_start", None)]
#[case("photoKeys", create_ids(11), "too_many", Some(10))]
#[case("photoKeys", create_ids(1), "upload_expired", None)]
#[tokio::test]
async fn invalid_value_is_field_error(
    #[case] field: &str,
    #[case] value: Value,
    #[case] expected_code: &str,
    #[case] expected_limit: Option<i64>,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let response = app.post_listing(&owner, json!({ field: value })).await;

    let error = response.assert_field_error(field, expected_code);
    assert_eq!(error["limit"].as_i64(), expected_limit);
}

#[rstest]
#[case("title", json!("🏠".repeat(80)))]
#[case("description", json!("🏠".repeat(2000)))]
#[case("priceMonthly", json!(100))]
#[case("priceMonthly", json!(51_205))]
#[case("priceMonthly", json!(1_000_000))]
#[case("deposit", json!(252_000))]
#[case("availableFrom", json!("2027-03-01"))]
#[tokio::test]
async fn value_at_limit_is_stored_unchanged(#[case] field: &str, #[case] value: Value) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let listing = app
        .post_listing(&owner, json!({ field: value }))
        .await
        .expect_json();

    assert_eq!(listing[field], value);
}

#[tokio::test]
async fn price_cap_depends_on_currency() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let overrides =
        json!({ "cityId": PRAGUE, "lat": 50.08, "lng": 14.42, "priceMonthly": 10_000_001 });

    let response = app.post_listing(&owner, overrides).await;

    assert_eq!(
        response.assert_field_error("priceMonthly", "too_large")["limit"],
        10_000_000
    );
}

#[tokio::test]
async fn lower_price_is_checked_against_stored_deposit() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app
        .create_draft_listing(&owner, json!({ "deposit": 252_000 }))
        .await;

    let response = owner
        .edit_listing(id, json!({ "priceMonthly": 40_000 }))
        .await;

    response.assert_field_error("deposit", "too_large");
}

#[tokio::test]
async fn publishing_empty_draft_names_every_missing_field() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = get_id(&owner.post("/listings").await.expect_json());

    let response = owner.perform_listing_action(id, "publish").await;

    for field in [
        "type",
        "title",
        "priceMonthly",
        "cityId",
        "street",
        "lat",
        "availableFrom",
        "photoKeys",
    ] {
        response.assert_field_error(field, "required");
    }
}

#[tokio::test]
async fn published_listing_cannot_lose_required_field() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_pending_listing(&owner, json!({})).await;

    let response = owner.edit_listing(id, json!({ "photoKeys": [] })).await;

    response.assert_field_error("photoKeys", "required");
}

#[tokio::test]
async fn today_is_the_date_in_the_listings_city() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    // 23:30 UTC on 1 March is 2 March in Aachen and 1 March in Los Angeles.
    app.clock.advance_time(TimeDelta::minutes(11 * 60 + 30));
    let in_aachen = json!({ "availableFrom": "2027-03-01" });
    let in_los_angeles = json!({ "availableFrom": "2027-03-01", "cityId": LOS_ANGELES, "lat": 34.05, "lng": -118.24 });

    app.post_listing(&owner, in_aachen)
        .await
        .assert_field_error("availableFrom", "date_in_past");
    app.post_listing(&owner, in_los_angeles)
        .await
        .assert_status_success();
}

#[tokio::test]
async fn first_publication_refuses_date_that_has_passed() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app
        .create_draft_listing(&owner, json!({ "availableFrom": "2027-03-01" }))
        .await;
    app.clock.advance_time(TimeDelta::days(1));

    let response = owner.perform_listing_action(id, "publish").await;

    response.assert_field_error("availableFrom", "date_in_past");
}

#[tokio::test]
async fn unchanged_past_date_does_not_block_fix_and_resubmission() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app
        .create_pending_listing(&owner, json!({ "availableFrom": "2027-03-01" }))
        .await;
    app.clock.advance_time(TimeDelta::days(2));
    app.reject_listing(id, "Unclear title").await;

    let fix = json!({ "title": "Clear title", "availableFrom": "2027-03-01" });
    owner.edit_listing(id, fix).await.assert_status_ok();

    owner
        .perform_listing_action(id, "publish")
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn another_users_photo_cannot_be_attached() {
    let app = spawn_test_app().await;
    let (owner, other_user) = (app.create_user().await, app.create_user().await);
    let overrides = json!({ "photoKeys": [other_user.upload_photo("listing").await] });

    app.post_listing(&owner, overrides)
        .await
        .assert_field_error("photoKeys", "upload_expired");
}
