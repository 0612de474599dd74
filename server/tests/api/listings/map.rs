use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{ResponseExt, TestApp, TestUser, spawn_test_app};

const AACHEN_BOUNDS: &str = "south=50.7&north=50.9&west=6.0&east=6.2";

async fn get_map(user: &TestUser, bounds: &str) -> Value {
    user.get(&format!("/listings/map?{bounds}"))
        .await
        .expect_json()
}

/// Spreads 2,500 copies of the only listing over `AACHEN_BOUNDS`.
async fn insert_listing_copies(app: &TestApp) {
    sqlx::query(
        "INSERT INTO listings (id, owner_id, status, approval, verified_changed_at, type, title,
             price_monthly, currency, city_id, street, lat, lng, available_from, photo_keys,
             listed_at, created_at, updated_at)
         SELECT gen_random_uuid(), owner_id, status, approval, verified_changed_at, type, title,
             price_monthly, currency, city_id, street, 50.701 + y * 0.004, 6.002 + x * 0.004,
             available_from, photo_keys, listed_at, created_at, updated_at
         FROM listings, generate_series(0, 49) x, generate_series(0, 49) y",
    )
    .execute(&app.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn single_listing_is_pin_at_its_public_point() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    let listing = seeker.get_listing(id).await.expect_json();

    let map = get_map(&seeker, AACHEN_BOUNDS).await;

    let expected_pin = json!({
        "id": id, "lat": listing["lat"], "lng": listing["lng"],
        "priceMonthly": 42_000, "currency": "EUR", "verified": true,
    });
    assert_eq!(map, json!({ "pins": [expected_pin], "clusters": [] }));
}

#[tokio::test]
async fn bounded_response_covers_every_listing_in_view() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    app.create_active_listing(&owner, json!({})).await;
    insert_listing_copies(&app).await;

    let map = get_map(&owner, AACHEN_BOUNDS).await;

    let (pins, clusters) = (
        map["pins"].as_array().unwrap(),
        map["clusters"].as_array().unwrap(),
    );
    let clustered_count: u64 = clusters
        .iter()
        .map(|cluster| cluster["count"].as_u64().unwrap())
        .sum();
    assert_eq!(pins.len() as u64 + clustered_count, 2501);
    assert!(pins.len() + clusters.len() <= 170);
}

#[tokio::test]
async fn bounds_of_cluster_list_its_listings() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    app.create_active_listing(&owner, json!({ "lat": 50.85 }))
        .await;
    let older_id = app.create_active_listing(&owner, json!({})).await;
    let newer_id = app.create_active_listing(&owner, json!({})).await;
    let bounds = &get_map(&owner, AACHEN_BOUNDS).await["clusters"][0]["bounds"];

    let query = ["south", "west", "north", "east"].map(|edge| format!("{edge}={}", bounds[edge]));

    assert_eq!(
        owner.search_listings(&query.join("&")).await,
        [newer_id, older_id]
    );
}

#[rstest]
#[case::elsewhere("south=48&north=49&west=6&east=7", 0)]
#[case::across_antimeridian("south=50&north=51&west=170&east=7", 1)]
#[case::pacific("south=50&north=51&west=170&east=-170", 0)]
#[case::panned_around_globe("south=50&north=51&west=366&east=367", 1)]
#[case::zoomed_out("south=-120&north=120&west=-250&east=250", 1)]
#[tokio::test]
async fn bounds_decide_what_is_in_view(#[case] bounds: &str, #[case] expected_count: usize) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    app.create_active_listing(&owner, json!({})).await;

    let map = get_map(&owner, bounds).await;

    assert_eq!(map["pins"].as_array().unwrap().len(), expected_count);
}

#[rstest]
#[tokio::test]
async fn invalid_bounds_are_field_error(
    #[values("south=51&north=50", "south=NaN&north=50")] latitudes: &str,
) {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let response = user
        .get(&format!("/listings/map?{latitudes}&west=6&east=7"))
        .await;

    response.assert_field_error("north", "invalid");
}
