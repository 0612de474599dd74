use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use super::{spawn_listing_scenario, spawn_reported_listing};

#[tokio::test]
async fn listing_review_is_logged() {
    let scenario = spawn_listing_scenario().await;

    let log = scenario.moderator.list_items("/moderation/decisions").await;

    assert_eq!(
        json!([log[0]["action"], log[0]["subjectName"]]),
        json!(["approve_listing", "Bright room"])
    );
}

#[rstest]
#[case("dismiss", "dismiss_report")]
#[case("remove", "remove_listing")]
#[case("suspend", "suspend_account")]
#[tokio::test]
async fn resolution_is_logged_with_its_reason(
    #[case] resolution: &str,
    #[case] expected_action: &str,
) {
    let scenario = spawn_reported_listing().await;
    scenario.app.clock.advance_time(TimeDelta::minutes(1));

    scenario.moderator.resolve_first_case(resolution).await;

    let log = scenario.moderator.list_items("/moderation/decisions").await;
    assert_eq!(
        json!([log[0]["action"], log[0]["reason"]]),
        json!([expected_action, "Asks for money"])
    );
}

#[tokio::test]
async fn later_case_counts_the_earlier_violation() {
    let scenario = spawn_reported_listing().await;
    scenario.start_conversation().await;
    scenario.moderator.resolve_first_case("remove").await;

    scenario
        .seeker
        .report_target("user", scenario.lister.id)
        .await;

    assert_eq!(
        scenario.moderator.get_first_case().await["authorViolationCount"],
        1
    );
}
