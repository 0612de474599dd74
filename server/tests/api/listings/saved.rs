use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, spawn_test_app};

#[tokio::test]
async fn saved_flag_is_set_for_the_saver_only() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;

    seeker.save_listing(id).await.assert_status_success();

    for (user, expected) in [(seeker, true), (owner, false)] {
        assert_eq!(
            user.get("/listings").await.expect_json()["items"][0]["saved"],
            expected
        );
        assert_eq!(user.get_listing(id).await.expect_json()["saved"], expected);
    }
}

#[tokio::test]
async fn saved_list_is_paged_by_first_save_newest_first() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let first_id = app.create_active_listing(&owner, json!({})).await;
    let second_id = app.create_active_listing(&owner, json!({})).await;

    for id in [second_id, first_id, second_id] {
        app.clock.advance_time(TimeDelta::minutes(1));
        seeker.save_listing(id).await.assert_status_success();
    }

    assert_eq!(
        seeker.collect_item_ids("/saved-listings?limit=1").await,
        [first_id, second_id]
    );
}

#[tokio::test]
async fn unsaving_removes_listing_from_list() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    seeker.save_listing(id).await;

    seeker.delete(&format!("/saved-listings/{id}")).await;

    assert!(seeker.collect_item_ids("/saved-listings").await.is_empty());
}

#[rstest]
#[case("pause", "paused")]
#[case("mark-rented", "rented")]
#[tokio::test]
async fn saved_listing_shows_that_it_is_unavailable(
    #[case] action: &str,
    #[case] expected_status: &str,
) {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    seeker.save_listing(id).await;

    owner.perform_listing_action(id, action).await;

    let page = seeker.get("/saved-listings").await.expect_json();
    assert_eq!(page["items"][0]["status"], expected_status);
    assert_eq!(
        seeker.get_listing(id).await.expect_json()["status"],
        expected_status
    );
}

#[tokio::test]
async fn saving_gives_no_access_to_unreviewed_edit_of_paused_listing() {
    let app = spawn_test_app().await;
    let (owner, seeker) = (app.create_user().await, app.create_user().await);
    let id = app.create_active_listing(&owner, json!({})).await;
    seeker.save_listing(id).await;
    owner.perform_listing_action(id, "pause").await;

    owner.edit_listing(id, json!({ "type": "flat" })).await;

    assert!(seeker.collect_item_ids("/saved-listings").await.is_empty());
    seeker.get_listing(id).await.assert_error(404, "not_found");
}
