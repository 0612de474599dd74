use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;
use uuid::Uuid;

use crate::support::{AACHEN, ResponseExt, TestApp, TestUser, get_item_ids, spawn_test_app};

/// Returns the ids, sorted, of five listings with the same price and position.
async fn create_equal_listings(app: &TestApp, owner: &TestUser) -> Vec<Uuid> {
    let mut ids = Vec::new();
    for _ in 0..5 {
        ids.push(app.create_active_listing(owner, json!({})).await);
    }
    ids.sort();
    ids
}

/// Reads one page, runs `change`, reads the remaining pages, and returns all ids, sorted.
async fn page_around_change(
    user: &TestUser,
    sort: &str,
    change: impl Future<Output = ()>,
) -> Vec<Uuid> {
    let path = format!("/listings?cityId={AACHEN}&sort={sort}");
    let first_page = user.get(&format!("{path}&limit=2")).await.expect_json();
    change.await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = user
        .get(&format!("{path}&cursor={cursor}"))
        .await
        .expect_json();
    let mut ids = [get_item_ids(&first_page), get_item_ids(&last_page)].concat();
    ids.sort();
    ids
}

#[rstest]
#[tokio::test]
async fn approval_of_new_listing_between_pages_repeats_and_skips_nothing(
    #[values("nearest", "cheapest", "newest")] sort: &str,
) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let expected_ids = create_equal_listings(&app, &owner).await;
    let new_id = app.create_pending_listing(&owner, json!({})).await;

    let mut ids = page_around_change(&owner, sort, app.approve_listing(new_id)).await;

    ids.retain(|&id| id != new_id);
    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn listing_that_regains_badge_between_pages_is_not_skipped() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let expected_ids = create_equal_listings(&app, &owner).await;
    owner
        .edit_listing(expected_ids[0], json!({ "title": "Edited" }))
        .await;

    let ids = page_around_change(&owner, "cheapest", app.approve_listing(expected_ids[0])).await;

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn listing_that_loses_badge_between_pages_is_not_repeated() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let expected_ids = create_equal_listings(&app, &owner).await;
    let edit = async {
        app.clock.advance_time(TimeDelta::seconds(1));
        owner
            .edit_listing(expected_ids[0], json!({ "title": "Edited" }))
            .await;
    };

    assert_eq!(
        page_around_change(&owner, "cheapest", edit).await,
        expected_ids
    );
}

#[rstest]
#[tokio::test]
async fn tie_longer_than_a_page_is_ordered_by_id(#[values("nearest", "cheapest")] sort: &str) {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    let expected_ids = create_equal_listings(&app, &owner).await;

    let path = format!("/listings?cityId={AACHEN}&sort={sort}&limit=1");

    assert_eq!(owner.collect_item_ids(&path).await, expected_ids);
}

#[tokio::test]
async fn cursor_of_another_sort_is_refused() {
    let app = spawn_test_app().await;
    let owner = app.create_user().await;
    create_equal_listings(&app, &owner).await;
    let page = owner
        .get("/listings?sort=newest&limit=2")
        .await
        .expect_json();
    let cursor = page["nextCursor"].as_str().unwrap();

    let response = owner
        .get(&format!("/listings?sort=nearest&cursor={cursor}"))
        .await;

    response.assert_field_error("cursor", "invalid");
}
