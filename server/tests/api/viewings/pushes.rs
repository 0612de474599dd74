use chrono::TimeDelta;
use serde_json::json;

use super::{Scenario, TIME_UNTIL_REMINDER, spawn_scenario_with};
use crate::support::{FakePushGateway, spawn_push_gateway};

/// The members' devices have the tokens "lister" and "seeker".
async fn spawn_scenario_with_gateway() -> (Scenario, FakePushGateway) {
    let gateway = spawn_push_gateway(204).await;
    let scenario = spawn_scenario_with(&[("PUSH_GATEWAY_URL", &gateway.url)], json!({})).await;
    scenario.lister.set_push_token(Some("lister")).await;
    scenario.seeker.set_push_token(Some("seeker")).await;
    (scenario, gateway)
}

#[tokio::test]
async fn reminder_is_pushed_to_both_members() {
    let (scenario, gateway) = spawn_scenario_with_gateway().await;
    scenario.create_booking().await;

    scenario.app.clock.advance_time(TIME_UNTIL_REMINDER);
    scenario.app.run_jobs().await;

    let pushes = gateway.list_pushes_of_type("viewing_reminder").await;
    let mut tokens: Vec<_> = pushes.iter().map(|push| push["token"].as_str()).collect();
    tokens.sort();
    assert_eq!(tokens, [Some("lister"), Some("seeker")]);
}

#[tokio::test]
async fn reminder_push_names_the_viewing_without_its_video_url() {
    let (scenario, gateway) = spawn_scenario_with_gateway().await;
    let id = scenario.create_video_booking().await;

    scenario.app.clock.advance_time(TIME_UNTIL_REMINDER);
    scenario.app.run_jobs().await;

    let push = &gateway.list_pushes_of_type("viewing_reminder").await[0];
    let expected = json!({
        "id": push["id"], "token": push["token"], "title": "Your viewing is coming up",
        "body": "It starts on Thu 4 Mar 2027, 17:30 (Europe/Berlin).\n\nBright room",
        "data": {
            "type": "viewing_reminder", "conversationId": scenario.conversation_id, "viewingId": id,
        },
    });
    assert_eq!(push, &expected);
}

#[tokio::test]
async fn availability_question_is_pushed_to_the_owner() {
    let (scenario, gateway) = spawn_scenario_with_gateway().await;

    scenario.app.clock.advance_time(TimeDelta::days(30));
    scenario.app.run_timed_jobs().await;

    let pushes = gateway.list_pushes_of_type("listing_availability").await;
    let expected = json!({
        "id": pushes[0]["id"], "token": "lister", "title": "Still available?",
        "body": "Is “Bright room” still free? Confirm it in My listings, or we'll pause it in a week.",
        "data": { "type": "listing_availability", "listingId": scenario.listing_id },
    });
    assert_eq!(pushes, [expected]);
}
