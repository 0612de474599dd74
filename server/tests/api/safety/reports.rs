use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use super::{spawn_listing_scenario, spawn_reported_listing};
use crate::support::{ResponseExt, get_id, spawn_test_app, spawn_test_app_with, spawn_test_chat};

#[tokio::test]
async fn own_content_cannot_be_reported() {
    let scenario = spawn_listing_scenario().await;
    let conversation_id = scenario.start_conversation().await;
    let lister = &scenario.lister;
    let message_id = scenario
        .app
        .create_message(lister, conversation_id, "Yes", None)
        .await;

    for (target_type, id) in [
        ("user", lister.id),
        ("listing", scenario.listing_id),
        ("message", message_id),
    ] {
        lister
            .report_target(target_type, id)
            .await
            .assert_field_error("targetId", "invalid");
    }
}

#[tokio::test]
async fn pending_listing_cannot_be_reported() {
    let app = spawn_test_app().await;
    let id = app
        .create_pending_listing(&app.create_user().await, json!({}))
        .await;

    let response = app.create_user().await.report_target("listing", id).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn user_whom_the_reporter_cannot_see_cannot_be_reported() {
    let app = spawn_test_app().await;
    let (user, other) = (app.create_user().await, app.create_user().await);

    user.report_target("user", other.id)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn message_can_be_reported_after_its_sender_blocked_the_reporter() {
    let chat = spawn_test_chat().await;
    let id = chat
        .app
        .create_message(&chat.sender, chat.id, "Pay now", None)
        .await;
    chat.sender.block_user(&chat.recipient).await;

    chat.recipient
        .report_target("message", id)
        .await
        .assert_status_success();
}

#[rstest]
#[case(29, 204)]
#[case(30, 404)]
#[tokio::test]
async fn ended_match_can_be_reported_for_30_days(
    #[case] day_count: i64,
    #[case] expected_status: u16,
) {
    let app = spawn_test_app().await;
    let (user, other) = app.create_roommate_pair().await;
    other
        .delete_match(get_id(&user.create_match(&other).await))
        .await;
    other.save_profile(json!({ "active": false })).await;

    app.clock.advance_time(TimeDelta::days(day_count));

    assert_eq!(
        user.report_target("user", other.id).await.status_code(),
        expected_status
    );
}

#[rstest]
#[case("x".repeat(1001), "too_long")]
#[case("a\0b".to_owned(), "invalid_character")]
#[tokio::test]
async fn invalid_details_are_a_field_error(#[case] details: String, #[case] expected_code: &str) {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    let body =
        json!({ "targetType": "user", "targetId": user.id, "reason": "other", "details": details });

    user.post("/reports")
        .json(&body)
        .await
        .assert_field_error("details", expected_code);
}

#[tokio::test]
async fn reports_on_one_target_form_one_case() {
    let scenario = spawn_reported_listing().await;

    scenario
        .app
        .create_user()
        .await
        .report_target("listing", scenario.listing_id)
        .await;

    let cases = scenario.moderator.list_items("/moderation/reports").await;
    assert_eq!(cases.len(), 1);
    assert_eq!(cases[0]["reportCount"], 2);
}

#[tokio::test]
async fn repeated_request_adds_one_report() {
    let scenario = spawn_reported_listing().await;

    scenario
        .seeker
        .report_target("listing", scenario.listing_id)
        .await
        .assert_status_success();

    assert_eq!(scenario.moderator.get_first_case().await["reportCount"], 1);
}

#[tokio::test]
async fn queue_pages_through_cases_oldest_first() {
    let scenario = spawn_reported_listing().await;
    scenario.app.clock.advance_time(TimeDelta::minutes(1));
    scenario
        .seeker
        .report_target("user", scenario.lister.id)
        .await;

    let ids = scenario
        .moderator
        .collect_item_ids("/moderation/reports?limit=1")
        .await;

    let first_case = scenario.moderator.get_first_case().await;
    assert_eq!((ids.len(), ids[0]), (2, get_id(&first_case)));
    assert_eq!(first_case["targetType"], "listing");
}

#[tokio::test]
async fn moderation_counts_include_open_cases() {
    let scenario = spawn_reported_listing().await;

    let counts = scenario
        .moderator
        .get("/moderation/counts")
        .await
        .expect_json();

    assert_eq!(counts["reports"], 1);
}

#[tokio::test]
async fn reports_over_the_limit_answer_429() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_REPORTS_PER_DAY", "1")]).await;
    let (user, other) = app.create_roommate_pair().await;
    user.report_target("user", other.id)
        .await
        .assert_status_success();

    let response = user.report_target("user", other.id).await;

    response.assert_error(429, "rate_limited");
    response.assert_header("retry-after", "86400");
}
