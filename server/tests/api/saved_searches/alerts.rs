use serde_json::json;

use super::spawn_push_scenario;
use crate::support::{AACHEN, RWTH, WUERSELEN};

#[tokio::test]
async fn approved_match_is_pushed() {
    let scenario = spawn_push_scenario().await;

    let id = scenario.publish_listing(json!({})).await;

    let pushes = scenario.list_alert_pushes().await;
    let expected = json!({
        "id": pushes[0]["id"], "token": "phone", "title": "New place in Aachen", "body": "Bright room",
        "data": { "type": "saved_search", "savedSearchId": scenario.search_id, "listingId": id },
    });
    assert_eq!(pushes, [expected]);
}

#[tokio::test]
async fn pushed_match_is_not_mailed() {
    let scenario = spawn_push_scenario().await;

    scenario.publish_listing(json!({})).await;

    assert!(
        scenario
            .app
            .smtp
            .get_mails(&scenario.seeker.email)
            .is_empty()
    );
}

#[tokio::test]
async fn listing_outside_the_filter_gives_no_alert() {
    let scenario = spawn_push_scenario().await;

    scenario
        .publish_listing(json!({ "priceMonthly": 50_001 }))
        .await;

    assert_eq!(scenario.app.count_rows("saved_search_matches").await, 0);
}

#[tokio::test]
async fn university_search_matches_a_listing_of_a_neighbouring_city() {
    let scenario = spawn_push_scenario().await;
    scenario
        .seeker
        .save_search(json!({ "universityId": RWTH }))
        .await;

    let id = scenario
        .publish_listing(json!({ "cityId": WUERSELEN }))
        .await;

    assert_eq!(scenario.get_search().await["newListingIds"], json!([id]));
}

#[tokio::test]
async fn listing_that_matches_two_searches_is_pushed_once() {
    let scenario = spawn_push_scenario().await;
    scenario
        .seeker
        .save_search(json!({ "cityId": AACHEN }))
        .await;

    scenario.publish_listing(json!({})).await;

    assert_eq!(scenario.list_alert_pushes().await.len(), 1);
}

#[tokio::test]
async fn second_approval_gives_no_second_alert() {
    let scenario = spawn_push_scenario().await;
    let id = scenario.publish_listing(json!({})).await;
    scenario
        .lister
        .edit_listing(id, json!({ "type": "studio" }))
        .await
        .assert_status_ok();

    scenario.app.approve_listing(id).await;
    scenario.app.run_jobs().await;

    assert_eq!(scenario.list_alert_pushes().await.len(), 1);
}

#[tokio::test]
async fn own_listing_gives_no_alert() {
    let scenario = spawn_push_scenario().await;

    scenario
        .app
        .create_active_listing(&scenario.seeker, json!({}))
        .await;
    scenario.app.run_jobs().await;

    assert_eq!(scenario.app.count_rows("saved_search_matches").await, 0);
}

#[tokio::test]
async fn listing_of_a_blocker_gives_no_alert() {
    let scenario = spawn_push_scenario().await;
    scenario
        .app
        .insert_block(&scenario.lister, &scenario.seeker)
        .await;

    scenario.publish_listing(json!({})).await;

    assert_eq!(scenario.app.count_rows("saved_search_matches").await, 0);
}

#[tokio::test]
async fn disabled_alert_counts_the_match_without_a_push() {
    let scenario = spawn_push_scenario().await;
    scenario.disable_alert().await;

    let id = scenario.publish_listing(json!({})).await;

    assert!(scenario.list_alert_pushes().await.is_empty());
    assert_eq!(scenario.get_search().await["newListingIds"], json!([id]));
}
