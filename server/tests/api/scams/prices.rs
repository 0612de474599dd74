//! The usual range and the low-rent signal, which share their percentiles.

use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::get_risk_signals;
use crate::support::{AACHEN, PRAGUE, ResponseExt, TestApp, TestUser, spawn_test_app};

/// Approves rooms in Aachen for €310, €330, €350 and so on. Ten of them have a median of €400.
async fn spawn_app_with_rooms(room_count: i64) -> (TestApp, TestUser) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let moderator = app.create_moderator().await;
    for index in 0..room_count {
        let fields = json!({ "priceMonthly": 31_000 + index * 2_000 });
        let id = app.create_pending_listing(&owner, fields).await;
        let verification_id = app.find_verification_id(id).await.unwrap();
        let response = moderator.approve_verification(verification_id).await;
        response.assert_status_success();
    }
    (app, owner)
}

async fn get_price_range(user: &TestUser, city_id: Uuid, listing_type: &str) -> Value {
    let path = format!("/listings/price-range?cityId={city_id}&type={listing_type}");
    user.get(&path).await.expect_json()["range"].take()
}

#[tokio::test]
async fn range_spans_the_middle_three_fifths_in_round_amounts() {
    let (_app, user) = spawn_app_with_rooms(10).await;

    let range = get_price_range(&user, AACHEN, "room").await;

    let expected = json!({ "priceMin": 34_000, "priceMax": 46_000, "currency": "EUR" });
    assert_eq!(range, expected);
}

#[tokio::test]
async fn nine_approved_listings_and_a_pending_one_give_no_range() {
    let (app, user) = spawn_app_with_rooms(9).await;
    app.create_pending_listing(&user, json!({})).await;

    assert_eq!(get_price_range(&user, AACHEN, "room").await, Value::Null);
}

#[tokio::test]
async fn range_counts_only_its_own_city_and_type() {
    let (_app, user) = spawn_app_with_rooms(10).await;

    assert_eq!(get_price_range(&user, AACHEN, "flat").await, Value::Null);
    assert_eq!(get_price_range(&user, PRAGUE, "room").await, Value::Null);
}

#[rstest]
#[case(10, 19_999, json!([{ "type": "low_rent", "medianPrice": 40_000 }]))]
#[case(10, 20_000, json!([]))]
#[case(9, 5_000, json!([]))]
#[tokio::test]
async fn rent_under_half_the_median_of_ten_listings_is_a_signal(
    #[case] room_count: i64,
    #[case] price: i64,
    #[case] expected: Value,
) {
    let (app, owner) = spawn_app_with_rooms(room_count).await;

    let fields = json!({ "priceMonthly": price });
    let id = app.create_pending_listing(&owner, fields).await;

    assert_eq!(get_risk_signals(&app, id).await, expected);
}

#[rstest]
#[case(42_000, 19_000, "pending")]
#[case(42_000, 21_000, "active")]
#[case(19_000, 18_000, "active")]
#[tokio::test]
async fn edit_that_adds_a_low_rent_returns_listing_to_pending(
    #[case] approved_price: i64,
    #[case] new_price: i64,
    #[case] expected_status: &str,
) {
    let (app, owner) = spawn_app_with_rooms(10).await;
    let fields = json!({ "priceMonthly": approved_price });
    let id = app.create_active_listing(&owner, fields).await;

    let patch = json!({ "priceMonthly": new_price });
    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["status"], expected_status);
}
