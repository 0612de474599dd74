use chrono::TimeDelta;
use rstest::rstest;
use serde_json::{Value, json};

use super::{Scenario, spawn_scenario};
use crate::support::ResponseExt;

const QUESTION_SUBJECT: &str = "Still available?";

/// Runs the timed jobs after `day_count` days, and returns the listing as its owner sees it.
async fn advance_days(scenario: &Scenario, day_count: i64) -> Value {
    scenario.app.clock.advance_time(TimeDelta::days(day_count));
    scenario.app.run_timed_jobs().await;
    scenario
        .lister
        .get_listing(scenario.listing_id)
        .await
        .expect_json()
}

#[rstest]
#[case(29, 0)]
#[case(30, 1)]
#[tokio::test]
async fn owner_is_asked_after_30_days(#[case] day_count: i64, #[case] expected_count: usize) {
    let scenario = spawn_scenario().await;

    advance_days(&scenario, day_count).await;

    assert_eq!(
        scenario.count_mails(&scenario.lister, QUESTION_SUBJECT),
        expected_count
    );
}

#[tokio::test]
async fn open_question_is_not_repeated() {
    let scenario = spawn_scenario().await;
    advance_days(&scenario, 30).await;

    advance_days(&scenario, 6).await;

    assert_eq!(scenario.count_mails(&scenario.lister, QUESTION_SUBJECT), 1);
}

#[tokio::test]
async fn listing_without_a_question_has_no_pause_time() {
    let scenario = spawn_scenario().await;

    let listing = advance_days(&scenario, 29).await;

    assert_eq!(listing["activity"]["pausesAt"], Value::Null);
}

#[tokio::test]
async fn open_question_shows_when_the_listing_pauses() {
    let scenario = spawn_scenario().await;

    let listing = advance_days(&scenario, 30).await;

    let expected_time = scenario.app.state.now() + TimeDelta::days(7);
    assert_eq!(listing["activity"]["pausesAt"], json!(expected_time));
}

#[tokio::test]
async fn listing_pauses_a_week_after_the_question() {
    let scenario = spawn_scenario().await;
    advance_days(&scenario, 30).await;

    let listing = advance_days(&scenario, 7).await;

    assert_eq!(listing["status"], "paused");
    assert_eq!(
        scenario.count_mails(&scenario.lister, "Your place is paused"),
        1
    );
}

#[tokio::test]
async fn confirmation_keeps_the_listing_active_until_the_next_question() {
    let scenario = spawn_scenario().await;
    advance_days(&scenario, 30).await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "confirm-availability")
        .await;

    assert_eq!(advance_days(&scenario, 30).await["status"], "active");
    assert_eq!(scenario.count_mails(&scenario.lister, QUESTION_SUBJECT), 2);
}

#[tokio::test]
async fn reply_to_an_enquirer_answers_the_question() {
    let scenario = spawn_scenario().await;
    advance_days(&scenario, 30).await;

    scenario
        .app
        .create_message(&scenario.lister, scenario.conversation_id, "Yes", None)
        .await;

    assert_eq!(advance_days(&scenario, 7).await["status"], "active");
}

#[tokio::test]
async fn resumed_listing_stays_active() {
    let scenario = spawn_scenario().await;
    advance_days(&scenario, 30).await;
    advance_days(&scenario, 7).await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "resume")
        .await;

    assert_eq!(advance_days(&scenario, 8).await["status"], "active");
}
