use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    PRAGUE, ResponseExt, get_id, get_item_ids, spawn_test_app, spawn_test_app_with,
};

#[tokio::test]
async fn empty_draft_can_be_saved() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let listing = owner.post("/listings").json(&json!({})).await.expect_json();

    assert_eq!(listing["status"], "draft");
}

#[tokio::test]
async fn creating_listing_adds_lister_role() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    owner.post("/listings").await.assert_status_success();

    assert_eq!(
        owner.get("/me").await.expect_json()["roles"],
        json!(["seeker", "lister"])
    );
}

#[tokio::test]
async fn retried_creation_makes_one_listing() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let body =
        json!({ "clientId": Uuid::new_v4(), "photoKeys": [owner.upload_photo("listing").await] });
    let first = owner.post("/listings").json(&body).await.expect_json();

    let second = owner.post("/listings").json(&body).await.expect_json();

    assert_eq!(first, second);
}

#[tokio::test]
async fn invalid_creation_leaves_no_draft() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    app.post_listing(&owner, json!({ "priceMonthly": 0 }))
        .await
        .assert_status_failure();

    assert_eq!(app.count_rows("listings").await, 0);
}

#[tokio::test]
async fn creation_is_rate_limited() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_LISTINGS_PER_DAY", "1")]).await;
    let owner = app.create_user().await;
    owner.post("/listings").await;

    owner
        .post("/listings")
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn null_clears_only_its_own_field() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app
        .create_active_listing(&owner, json!({ "availableUntil": "2028-02-29" }))
        .await;

    let listing = owner
        .edit_listing(id, json!({ "availableUntil": null }))
        .await
        .expect_json();

    assert_eq!(listing["availableUntil"], Value::Null);
    assert_eq!(listing["availableFrom"], "2027-09-01");
}

#[tokio::test]
async fn currency_follows_city() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let id = app.create_draft_listing(&owner, json!({})).await;

    let patch = json!({ "cityId": PRAGUE, "lat": 50.08, "lng": 14.42 });
    let listing = owner.edit_listing(id, patch).await.expect_json();

    assert_eq!(listing["currency"], "CZK");
}

#[tokio::test]
async fn house_number_in_street_moves_to_exact_address() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let address = json!({ "street": "Pontstraße 14a", "exactAddress": null });
    let listing = app.post_listing(&owner, address).await.expect_json();

    assert_eq!(listing["street"], "Pontstraße");
    assert_eq!(listing["exactAddress"], "Pontstraße 14a");
}

#[tokio::test]
async fn description_keeps_line_breaks_and_markup_as_text() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;

    let description = json!({ "description": " <b>100%</b>\r\n\r\n'; -- \n" });
    let listing = app.post_listing(&owner, description).await.expect_json();

    assert_eq!(listing["description"], "<b>100%</b>\n\n'; --");
}

#[tokio::test]
async fn photos_keep_their_order() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let (first, second) = (
        owner.upload_photo("listing").await,
        owner.upload_photo("listing").await,
    );
    let id = app
        .create_draft_listing(&owner, json!({ "photoKeys": [first, second] }))
        .await;

    let listing = owner
        .edit_listing(id, json!({ "photoKeys": [second, first] }))
        .await
        .expect_json();

    assert_eq!(listing["photoKeys"], json!([second, first]));
}

#[tokio::test]
async fn own_listings_are_paged_newest_first() {
    let app = spawn_test_app().await;
    let (owner, other_owner) = (app.create_user().await, app.create_user().await);
    other_owner.post("/listings").await;
    let mut expected_ids = Vec::new();
    for _ in 0..3 {
        app.clock.advance_time(TimeDelta::minutes(1));
        expected_ids.insert(0, get_id(&owner.post("/listings").await.expect_json()));
    }

    assert_eq!(
        owner.collect_item_ids("/me/listings?limit=2").await,
        expected_ids
    );
}

#[tokio::test]
async fn own_listings_can_be_filtered_by_status() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    app.create_draft_listing(&owner, json!({})).await;
    let pending_id = app.create_pending_listing(&owner, json!({})).await;

    let page = owner.get("/me/listings?status=pending").await.expect_json();

    assert_eq!(get_item_ids(&page), [pending_id]);
}
