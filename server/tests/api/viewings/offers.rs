use rstest::rstest;
use serde_json::{Value, json};

use super::{FRIDAY, THURSDAY, spawn_scenario, spawn_scenario_with};
use crate::support::{ResponseExt, get_id};

fn create_video_offer(url: &str) -> Value {
    json!({ "mode": "video", "videoUrl": url, "times": [THURSDAY] })
}

#[tokio::test]
async fn offer_reaches_the_seeker_as_a_message() {
    let scenario = spawn_scenario().await;
    let mut socket = scenario.app.open_socket(&scenario.seeker).await;

    let id = scenario.create_offer().await;

    let event = socket
        .wait_until(|event| event["message"]["event"] == "viewing_offered")
        .await;
    assert_eq!(event["message"]["viewingId"], json!(id));
}

#[tokio::test]
async fn times_are_sorted_without_repeats() {
    let scenario = spawn_scenario().await;

    let times = [FRIDAY, THURSDAY, "2027-03-04T17:30:00+01:00"];
    let id = scenario.offer_times(scenario.conversation_id, &times).await;

    let expected = json!([
        { "startsAt": THURSDAY, "isAvailable": true },
        { "startsAt": FRIDAY, "isAvailable": true },
    ]);
    assert_eq!(scenario.seeker.get_viewing(id).await["times"], expected);
}

#[rstest]
#[case(json!([]), "required")]
#[case(json!(["2027-03-01T12:00:00Z"]), "date_in_past")]
#[case(json!(["2028-03-01T12:00:00Z"]), "too_large")]
#[case((2..8).map(|day| format!("2027-03-0{day}T10:00:00Z")).collect(), "too_many")]
#[tokio::test]
async fn invalid_times_are_refused(#[case] times: Value, #[case] expected_code: &str) {
    let scenario = spawn_scenario().await;
    let offer = json!({ "mode": "in_person", "times": times });

    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    response.assert_field_error("times", expected_code);
}

#[rstest]
#[case("http://meet.example/room")]
#[case("javascript:alert(1)")]
#[case("https://zoom.example@other.example")]
#[case("https://meet.example/room\nATTENDEE:x")]
#[case("skype")]
#[tokio::test]
async fn video_url_must_be_one_https_url(#[case] url: &str) {
    let scenario = spawn_scenario().await;

    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, create_video_offer(url))
        .await;

    response.assert_field_error("videoUrl", "invalid");
}

#[tokio::test]
async fn seeker_gets_the_completed_video_url_only_after_booking() {
    let scenario = spawn_scenario().await;
    let offer = create_video_offer(" meet.example/room ");
    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;
    let id = get_id(&response.expect_json());
    assert_eq!(
        scenario.seeker.get_viewing(id).await["videoUrl"],
        Value::Null
    );

    let viewing = scenario
        .seeker
        .book_viewing(id, THURSDAY)
        .await
        .expect_json();

    assert_eq!(viewing["videoUrl"], "https://meet.example/room");
}

#[tokio::test]
async fn seeker_cannot_offer() {
    let scenario = spawn_scenario().await;
    let offer = create_video_offer("meet.example");

    let response = scenario
        .seeker
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn new_offer_replaces_the_open_one() {
    let scenario = spawn_scenario().await;
    let first_id = scenario.create_offer().await;

    scenario.create_offer().await;

    assert_eq!(
        scenario.seeker.get_viewing(first_id).await["status"],
        "cancelled"
    );
}

#[tokio::test]
async fn offer_is_refused_while_a_viewing_is_booked() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;
    let offer = json!({ "mode": "in_person", "times": [FRIDAY] });

    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    response.assert_error(409, "viewing_already_booked");
}

#[tokio::test]
async fn blocked_lister_cannot_offer() {
    let scenario = spawn_scenario().await;
    scenario.seeker.block_user(&scenario.lister).await;
    let offer = create_video_offer("meet.example");

    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    response.assert_error(409, "viewing_outdated");
}

#[tokio::test]
async fn offers_over_the_limit_answer_429() {
    let limit = [("RATE_LIMIT_VIEWING_OFFERS_PER_DAY", "1")];
    let scenario = spawn_scenario_with(&limit, json!({})).await;
    scenario.create_offer().await;
    let offer = create_video_offer("meet.example");

    let response = scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn report_copies_the_video_url_and_no_other_event() {
    let scenario = spawn_scenario().await;
    scenario.create_offer().await;
    let offer = create_video_offer("meet.example/room");
    scenario
        .lister
        .offer_viewing(scenario.conversation_id, offer)
        .await;

    scenario
        .seeker
        .report_target("user", scenario.lister.id)
        .await;

    let case = scenario.app.create_moderator().await.get_first_case().await;
    let messages = &case["evidence"]["messages"];
    assert_eq!(messages[1]["body"], "https://meet.example/room");
    assert_eq!(messages[2], Value::Null);
}
