use chrono::TimeDelta;
use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{
    AACHEN, CHARLES_UNIVERSITY, PRAGUE, RWTH, ResponseExt, TestApp, TestUser, WUERSELEN,
    spawn_test_app,
};

async fn create_aachen_student(app: &TestApp) -> TestUser {
    app.insert_catalogue().await;
    let user = app.create_user().await;
    let profile = json!({ "universityId": RWTH, "cityId": AACHEN });
    user.patch("/me").json(&profile).await.assert_status_ok();
    user
}

fn create_prague_overrides(price_monthly: i64) -> Value {
    json!({ "cityId": PRAGUE, "lat": 50.087, "lng": 14.421, "priceMonthly": price_monthly })
}

#[tokio::test]
async fn search_returns_only_active_listings() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    for status in ["draft", "pending", "paused", "rented", "rejected"] {
        app.create_listing_in_status(&owner, status).await;
    }
    let active_id = app.create_listing_in_status(&owner, "active").await;

    assert_eq!(
        app.create_user().await.search_listings("").await,
        [active_id]
    );
}

#[tokio::test]
async fn price_range_keeps_only_listing_within_it() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let mut ids = Vec::new();
    for price in [30_000, 50_000, 80_000] {
        ids.push(
            app.create_active_listing(&owner, json!({ "priceMonthly": price }))
                .await,
        );
    }

    assert_eq!(
        seeker
            .search_listings("priceMin=40000&priceMax=70000")
            .await,
        [ids[1]]
    );
}

#[rstest]
#[case::inclusive_prices("priceMin=42000&priceMax=42000", json!({}), json!({ "priceMonthly": 42_001 }))]
#[case::other_currency("priceMax=50000", json!({}), create_prague_overrides(42_000))]
#[case::cheapest_in_one_currency("sort=cheapest", json!({}), create_prague_overrides(42_000))]
#[case::city(&format!("cityId={PRAGUE}&priceMin=100"), create_prague_overrides(900_000), json!({}))]
#[case::types("type=studio&type=flat", json!({ "type": "flat" }), json!({ "type": "room" }))]
#[case::furnished("furnished=true", json!({ "furnished": true }), json!({}))]
#[case::bills("billsIncluded=true", json!({ "billsIncluded": true }), json!({}))]
#[case::move_in("moveInDate=2027-09-01", json!({}), json!({ "availableFrom": "2027-09-02" }))]
#[case::passed_move_in(
    "moveInDate=2027-02-01",
    json!({ "availableFrom": "2027-03-01" }),
    json!({ "availableFrom": "2027-03-02" })
)]
#[case::move_in_after_sublet("moveInDate=2027-12-01", json!({}), json!({ "availableUntil": "2027-11-30" }))]
#[case::move_out(
    "moveInDate=2027-10-01&moveOutDate=2028-01-31",
    json!({ "availableUntil": "2028-01-31" }),
    json!({ "availableUntil": "2028-01-30" })
)]
// 50.8229 is 4.993 km north of the campus, and 50.8230 is 5.004 km.
#[case::five_km(
    &format!("universityId={RWTH}"),
    json!({ "lat": 50.8229, "lng": 6.078 }),
    json!({ "lat": 50.8230, "lng": 6.078 })
)]
#[case::named_university(
    &format!("universityId={RWTH}"),
    json!({ "lat": 50.9, "universityIds": [RWTH] }),
    json!({ "lat": 50.9 })
)]
#[case::neighbouring_city(
    &format!("universityId={RWTH}"),
    json!({ "cityId": WUERSELEN }),
    create_prague_overrides(900_000)
)]
#[tokio::test]
async fn filter_applies_to_list_count_and_map(
    #[case] query: &str,
    #[case] matching: Value,
    #[case] excluded: Value,
) {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let matching_id = app.create_active_listing(&owner, matching).await;
    app.create_active_listing(&owner, excluded).await;

    let ids = seeker.search_listings(query).await;
    let count = seeker
        .get(&format!("/listings/count?{query}"))
        .await
        .expect_json();
    let map_path = format!("/listings/map?south=-90&north=90&west=-180&east=180&{query}");
    let map = seeker.get(&map_path).await.expect_json();

    assert_eq!(ids, [matching_id]);
    assert_eq!(count["count"], 1);
    assert_eq!(
        map["pins"]
            .as_array()
            .unwrap()
            .iter()
            .map(|pin| &pin["id"])
            .collect::<Vec<_>>(),
        [&json!(matching_id)]
    );
}

#[tokio::test]
async fn ended_sublet_leaves_search() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let dates = json!({ "availableFrom": "2027-03-01", "availableUntil": "2027-03-10" });
    app.create_active_listing(&owner, dates).await;

    app.clock.advance_time(TimeDelta::days(10));

    assert!(owner.search_listings("").await.is_empty());
}

#[rstest]
#[case("nearest", [1, 2, 0])]
#[case("cheapest", [0, 2, 1])]
#[case("newest", [2, 1, 0])]
#[tokio::test]
async fn sort_orders_listings(#[case] sort: &str, #[case] expected_indexes: [usize; 3]) {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let mut ids = Vec::new();
    for (lat, price) in [(50.80, 30_000), (50.78, 50_000), (50.79, 40_000)] {
        ids.push(
            app.create_active_listing(&owner, json!({ "lat": lat, "priceMonthly": price }))
                .await,
        );
    }

    let sorted_ids = seeker
        .collect_item_ids(&format!("/listings?sort={sort}&limit=2"))
        .await;

    assert_eq!(sorted_ids, expected_indexes.map(|index| ids[index]));
}

#[rstest]
#[tokio::test]
async fn verified_listing_ranks_first_on_tie(#[values("nearest", "cheapest")] sort: &str) {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let mut ids = [
        app.create_active_listing(&owner, json!({})).await,
        app.create_active_listing(&owner, json!({})).await,
    ];
    ids.sort();

    owner
        .edit_listing(ids[0], json!({ "title": "Edited" }))
        .await;

    assert_eq!(
        seeker.search_listings(&format!("sort={sort}")).await,
        [ids[1], ids[0]]
    );
}

#[tokio::test]
async fn nearest_in_another_city_measures_from_its_centre() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let central_id = app
        .create_active_listing(&owner, create_prague_overrides(900_000))
        .await;
    let western = json!({ "cityId": PRAGUE, "lat": 50.087, "lng": 14.3 });
    let western_id = app.create_active_listing(&owner, western).await;

    let ids = seeker
        .search_listings(&format!("cityId={PRAGUE}&sort=nearest"))
        .await;

    assert_eq!(ids, [central_id, western_id]);
}

#[tokio::test]
async fn card_and_detail_measure_from_callers_university() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let id = app
        .create_active_listing(&owner, json!({ "lat": 50.796, "lng": 6.078 }))
        .await;

    let page = seeker.get("/listings").await.expect_json();
    let listing = seeker.get_listing(id).await.expect_json();

    let expected = json!({ "universityId": RWTH, "universityName": "RWTH", "km": 2.0 });
    assert_eq!(
        (&page["items"][0]["distance"], &listing["distance"]),
        (&expected, &expected)
    );
}

#[tokio::test]
async fn card_and_detail_measure_from_requested_university() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let id = app
        .create_active_listing(&owner, create_prague_overrides(900_000))
        .await;
    let query = format!("universityId={CHARLES_UNIVERSITY}");

    let page = seeker
        .get(&format!("/listings?{query}"))
        .await
        .expect_json();
    let listing = seeker
        .get(&format!("/listings/{id}?{query}"))
        .await
        .expect_json();

    assert_eq!(page["items"][0]["distance"]["universityName"], "CUNI");
    assert_eq!(listing["distance"]["universityName"], "CUNI");
}

#[tokio::test]
async fn distance_from_faraway_university_is_null() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, create_aachen_student(&app).await);
    let id = app
        .create_active_listing(&owner, create_prague_overrides(900_000))
        .await;

    assert_eq!(
        seeker.get_listing(id).await.expect_json()["distance"],
        Value::Null
    );
}

#[rstest]
#[case("priceMin=70000&priceMax=40000", "priceMax", "too_small")]
#[case("priceMin=cheap", "priceMin", "invalid")]
#[case("priceMax=40000", "cityId", "required")]
#[case("type=castle", "type", "invalid")]
#[case(
    "moveInDate=2027-10-01&moveOutDate=2027-09-01",
    "moveOutDate",
    "end_before_start"
)]
#[case("south=50", "south", "required")]
#[case("limit=101", "limit", "too_large")]
#[case("cursor=abc", "cursor", "invalid")]
#[tokio::test]
async fn invalid_parameter_is_field_error(
    #[case] query: &str,
    #[case] field: &str,
    #[case] expected_code: &str,
) {
    let app = spawn_test_app().await;
    let user_without_city = app.create_user().await;

    let response = user_without_city.get(&format!("/listings?{query}")).await;

    response.assert_field_error(field, expected_code);
}
