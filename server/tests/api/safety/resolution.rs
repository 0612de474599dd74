use rstest::rstest;
use serde_json::json;

use super::spawn_reported_listing;
use crate::support::{ResponseExt, get_id, spawn_test_app, spawn_test_chat};

#[tokio::test]
async fn dismissal_leaves_the_listing_in_search() {
    let scenario = spawn_reported_listing().await;

    scenario.moderator.resolve_first_case("dismiss").await;

    assert_eq!(
        scenario.seeker.search_listings("").await,
        [scenario.listing_id]
    );
}

#[rstest]
#[tokio::test]
async fn removal_and_suspension_take_the_listing_out_of_search(
    #[values("remove", "suspend")] action: &str,
) {
    let scenario = spawn_reported_listing().await;

    scenario.moderator.resolve_first_case(action).await;

    assert!(scenario.seeker.search_listings("").await.is_empty());
}

#[rstest]
#[tokio::test]
async fn affected_user_is_mailed_the_reason(#[values("remove", "suspend")] action: &str) {
    let scenario = spawn_reported_listing().await;

    scenario.moderator.resolve_first_case(action).await;

    assert!(
        scenario
            .read_decision_mail(&scenario.lister)
            .await
            .contains("Asks for money")
    );
}

#[tokio::test]
async fn removed_listing_needs_a_review_even_if_it_was_marked_rented() {
    let scenario = spawn_reported_listing().await;
    let (lister, id) = (&scenario.lister, scenario.listing_id);
    lister.perform_listing_action(id, "mark-rented").await;

    scenario.moderator.resolve_first_case("remove").await;

    assert_eq!(
        lister
            .perform_listing_action(id, "publish")
            .await
            .expect_json()["status"],
        "pending"
    );
}

#[tokio::test]
async fn removal_erases_a_message() {
    let chat = spawn_test_chat().await;
    let key = chat.sender.upload_photo("message").await;
    let id = chat
        .app
        .create_message(&chat.sender, chat.id, "Pay now", Some(key))
        .await;
    chat.recipient.report_target("message", id).await;

    chat.app
        .create_moderator()
        .await
        .resolve_first_case("remove")
        .await;

    let message = &chat.recipient.list_messages(chat.id, "").await["items"][0];
    assert_eq!(
        json!([message["body"], message["isDeleted"]]),
        json!(["", true])
    );
    chat.recipient
        .download_media(key)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn removal_of_a_message_is_announced() {
    let chat = spawn_test_chat().await;
    let id = chat
        .app
        .create_message(&chat.sender, chat.id, "Pay now", None)
        .await;
    chat.recipient.report_target("message", id).await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    chat.app
        .create_moderator()
        .await
        .resolve_first_case("remove")
        .await;

    assert_eq!(
        socket.wait_for_event("message.deleted").await["sequence"],
        1
    );
}

#[tokio::test]
async fn removal_erases_a_profiles_bio_and_photos() {
    let app = spawn_test_app().await;
    let (reporter, owner) = app.create_roommate_pair().await;
    owner
        .save_profile(json!({ "photoKeys": [owner.upload_photo("profile").await] }))
        .await
        .expect_json();
    reporter.report_target("user", owner.id).await;

    app.create_moderator()
        .await
        .resolve_first_case("remove")
        .await;

    let profile = reporter.get_profile(&owner).await.expect_json();
    assert_eq!(
        json!([profile["bio"], profile["photoKeys"]]),
        json!(["", []])
    );
}

#[tokio::test]
async fn removal_requires_a_reason() {
    let scenario = spawn_reported_listing().await;
    let id = get_id(&scenario.moderator.get_first_case().await);

    let response = scenario
        .moderator
        .resolve_case(id, json!({ "action": "remove", "reason": " " }))
        .await;

    response.assert_field_error("reason", "required");
}

#[tokio::test]
async fn second_decision_answers_409() {
    let scenario = spawn_reported_listing().await;
    let id = get_id(&scenario.moderator.get_first_case().await);
    scenario.moderator.resolve_first_case("remove").await;

    let response = scenario
        .moderator
        .resolve_case(id, json!({ "action": "dismiss" }))
        .await;

    response.assert_error(409, "report_outdated");
}

#[tokio::test]
async fn dismissal_fails_after_an_unseen_report() {
    let scenario = spawn_reported_listing().await;
    let id = get_id(&scenario.moderator.get_first_case().await);
    scenario
        .app
        .create_user()
        .await
        .report_target("listing", scenario.listing_id)
        .await;

    let response = scenario
        .moderator
        .resolve_case(id, json!({ "action": "dismiss", "reportCount": 1 }))
        .await;

    response.assert_error(409, "report_outdated");
}
