use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use super::spawn_scenario;
use crate::support::{AACHEN, ResponseExt};

#[tokio::test]
async fn list_returns_the_filter_with_its_city() {
    let scenario = spawn_scenario().await;

    let search = scenario.get_search().await;

    assert_eq!(search["filter"]["priceMax"], 50_000);
    assert_eq!(search["city"]["name"], "Aachen");
}

#[tokio::test]
async fn same_filter_in_another_order_is_saved_once() {
    let scenario = spawn_scenario().await;
    let first_id = scenario
        .seeker
        .save_search(json!({ "cityId": AACHEN, "type": ["room", "flat"] }))
        .await;

    let second_id = scenario
        .seeker
        .save_search(json!({ "cityId": AACHEN, "type": ["flat", "room"] }))
        .await;

    assert_eq!(first_id, second_id);
}

#[rstest]
#[case::no_location(json!({}), "cityId", "required")]
#[case::unknown_city(json!({ "cityId": Uuid::nil() }), "cityId", "invalid")]
#[case::unknown_university(json!({ "universityId": Uuid::nil() }), "universityId", "invalid")]
#[tokio::test]
async fn filter_needs_a_known_location(
    #[case] filter: Value,
    #[case] field: &str,
    #[case] code: &str,
) {
    let scenario = spawn_scenario().await;

    let response = scenario.seeker.post("/saved-searches").json(&filter).await;

    response.assert_field_error(field, code);
}

#[tokio::test]
async fn eleventh_search_answers_409() {
    let scenario = spawn_scenario().await;
    for price_min in 1..10 {
        scenario
            .seeker
            .save_search(json!({ "cityId": AACHEN, "priceMin": price_min }))
            .await;
    }

    let response = scenario
        .seeker
        .post("/saved-searches")
        .json(&json!({ "cityId": AACHEN }))
        .await;

    response.assert_error(409, "saved_search_limit_reached");
}

#[tokio::test]
async fn only_the_owner_deletes_a_search() {
    let scenario = spawn_scenario().await;
    let path = format!("/saved-searches/{}", scenario.search_id);

    scenario.lister.delete(&path).await;
    let count_after_stranger = scenario.app.count_rows("saved_searches").await;
    scenario.seeker.delete(&path).await;

    assert_eq!(count_after_stranger, 1);
    assert_eq!(scenario.app.count_rows("saved_searches").await, 0);
}

#[tokio::test]
async fn marking_as_seen_keeps_other_matches_new() {
    let scenario = spawn_scenario().await;
    let seen_id = scenario.publish_listing(json!({})).await;
    let unseen_id = scenario.publish_listing(json!({})).await;

    let request = scenario
        .seeker
        .post(&format!("/saved-searches/{}/seen", scenario.search_id));
    request.json(&json!({ "listingIds": [seen_id] })).await;

    assert_eq!(
        scenario.get_search().await["newListingIds"],
        json!([unseen_id])
    );
}

#[tokio::test]
async fn listing_that_stops_matching_is_not_new() {
    let scenario = spawn_scenario().await;
    let id = scenario.publish_listing(json!({})).await;

    scenario
        .lister
        .edit_listing(id, json!({ "priceMonthly": 60_000 }))
        .await
        .assert_status_ok();

    assert_eq!(scenario.get_search().await["newListingIds"], json!([]));
}

#[tokio::test]
async fn each_search_has_only_its_own_matches() {
    let scenario = spawn_scenario().await;
    let filter = json!({ "cityId": AACHEN, "priceMin": 55_000 });
    scenario.seeker.save_search(filter).await;
    let cheap_id = scenario
        .publish_listing(json!({ "priceMonthly": 40_000 }))
        .await;
    let expensive_id = scenario
        .publish_listing(json!({ "priceMonthly": 60_000 }))
        .await;

    let searches = scenario.seeker.list_items("/saved-searches").await;

    assert_eq!(searches[0]["newListingIds"], json!([expensive_id]));
    assert_eq!(searches[1]["newListingIds"], json!([cheap_id]));
}

#[tokio::test]
async fn listing_of_a_suspended_lister_is_not_new() {
    let scenario = spawn_scenario().await;
    scenario.publish_listing(json!({})).await;

    scenario.app.suspend_user(&scenario.lister, "Spam").await;

    assert_eq!(scenario.get_search().await["newListingIds"], json!([]));
}

#[tokio::test]
async fn export_holds_the_search_and_its_matches() {
    let scenario = spawn_scenario().await;
    let id = scenario.publish_listing(json!({})).await;

    let export = scenario.seeker.get("/me/export").await.expect_json();

    assert_eq!(
        export["savedSearches"][0]["matches"][0]["listingId"],
        json!(id)
    );
}
