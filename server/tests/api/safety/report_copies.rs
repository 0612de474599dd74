use chrono::TimeDelta;
use rstest::rstest;
use serde_json::{Value, json};

use super::spawn_reported_listing;
use crate::support::{ResponseExt, get_id, spawn_test_app, spawn_test_chat};

fn list_bodies(case: &Value) -> Vec<&str> {
    let messages = case["evidence"]["messages"].as_array().unwrap();
    messages
        .iter()
        .map(|message| message["body"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn copy_survives_an_edit() {
    let scenario = spawn_reported_listing().await;

    scenario
        .lister
        .edit_listing(scenario.listing_id, json!({ "title": "Harmless" }))
        .await
        .expect_json();

    let case = scenario.moderator.get_first_case().await;
    assert_eq!(case["evidence"]["listing"]["title"], "Bright room");
}

#[tokio::test]
async fn copied_photo_survives_the_authors_deletion() {
    let scenario = spawn_reported_listing().await;

    scenario.lister.delete_account().await;
    scenario.app.run_jobs().await;

    scenario
        .moderator
        .download_media(scenario.photo_key)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn reporter_cannot_read_a_deleted_photo_of_the_copy() {
    let scenario = spawn_reported_listing().await;

    scenario.lister.delete_listing(scenario.listing_id).await;

    scenario
        .seeker
        .download_media(scenario.photo_key)
        .await
        .assert_error(404, "not_found");
}

#[rstest]
#[case(89, true)]
#[case(90, false)]
#[tokio::test]
async fn copy_is_kept_for_90_days_after_the_resolution(
    #[case] day_count: i64,
    #[case] is_kept: bool,
) {
    let scenario = spawn_reported_listing().await;
    scenario.lister.delete_listing(scenario.listing_id).await;
    scenario.moderator.resolve_first_case("dismiss").await;

    scenario.app.clock.advance_time(TimeDelta::days(day_count));
    scenario.app.run_timed_jobs().await;

    assert_eq!(scenario.app.count_rows("reports").await, i64::from(is_kept));
    assert_eq!(scenario.app.has_stored_file(scenario.photo_key), is_kept);
}

#[tokio::test]
async fn expiry_of_a_copy_keeps_a_photo_that_is_in_use() {
    let scenario = spawn_reported_listing().await;
    scenario.moderator.resolve_first_case("dismiss").await;

    scenario.app.clock.advance_time(TimeDelta::days(90));
    scenario.app.run_timed_jobs().await;

    assert!(scenario.app.has_stored_file(scenario.photo_key));
}

#[tokio::test]
async fn copy_of_a_message_ends_with_that_message() {
    let chat = spawn_test_chat().await;
    chat.app
        .create_message(&chat.recipient, chat.id, "Hello", None)
        .await;
    let id = chat
        .app
        .create_message(&chat.sender, chat.id, "Pay now", None)
        .await;
    chat.app
        .create_message(&chat.sender, chat.id, "Later", None)
        .await;

    chat.recipient.report_target("message", id).await;

    let case = chat.app.create_moderator().await.get_first_case().await;
    assert_eq!(list_bodies(&case), ["Hello", "Pay now"]);
}

#[tokio::test]
async fn copy_of_a_user_holds_no_messages_to_others() {
    let chat = spawn_test_chat().await;
    let other_id = chat
        .app
        .create_match_conversation(&chat.sender, &chat.app.create_user().await)
        .await;
    chat.app
        .create_message(&chat.sender, other_id, "Private", None)
        .await;
    chat.app
        .create_message(&chat.sender, chat.id, "Pay now", None)
        .await;

    chat.recipient.report_target("user", chat.sender.id).await;

    let case = chat.app.create_moderator().await.get_first_case().await;
    assert_eq!(list_bodies(&case), ["Pay now"]);
}

#[rstest]
#[case("everyone", "I cook a lot.")]
#[case("matches", "")]
#[tokio::test]
async fn copy_of_a_profile_holds_what_the_reporter_could_see(
    #[case] visibility: &str,
    #[case] expected_bio: &str,
) {
    let app = spawn_test_app().await;
    let reporter = app.create_roommate(json!({})).await;
    let owner = app
        .create_roommate(json!({ "visibility": { "bio": visibility } }))
        .await;

    reporter.report_target("user", owner.id).await;

    let case = app.create_moderator().await.get_first_case().await;
    assert_eq!(case["evidence"]["profile"]["bio"], expected_bio);
}

#[tokio::test]
async fn moderator_cannot_open_a_case_about_themselves() {
    let scenario = spawn_reported_listing().await;
    let id = get_id(&scenario.moderator.get_first_case().await);
    semestead_server::users::grant_moderator_role(&scenario.app.pool, &scenario.lister.email)
        .await
        .unwrap();

    let response = scenario
        .lister
        .get(&format!("/moderation/reports/{id}"))
        .await;

    response.assert_error(404, "not_found");
}
