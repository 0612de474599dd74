use serde_json::json;

use super::{THURSDAY, TIME_UNTIL_REMINDER, VIDEO_URL, spawn_scenario, spawn_scenario_with};
use crate::support::EXACT_ADDRESS;

const REMINDER_SUBJECT: &str = "Your viewing is coming up";

#[tokio::test]
async fn both_members_get_a_calendar_file() {
    let scenario = spawn_scenario().await;

    let id = scenario.create_booking().await;

    for user in [&scenario.lister, &scenario.seeker] {
        let calendars = scenario.read_calendars(user).await;
        for text in [
            &format!("UID:{id}"),
            "DTSTART:20270304T163000Z",
            EXACT_ADDRESS,
        ] {
            assert!(calendars[0].contains(text), "{text} is missing");
        }
    }
}

#[tokio::test]
async fn mail_never_names_the_other_members_address() {
    let scenario = spawn_scenario().await;

    scenario.create_booking().await;

    let (lister, seeker) = (&scenario.lister, &scenario.seeker);
    for (recipient, other) in [(lister, seeker), (seeker, lister)] {
        let mail = scenario.app.smtp.get_mails(&recipient.email).pop().unwrap();
        assert!(!mail.body.contains(&other.email));
        assert!(!scenario.read_calendars(recipient).await[0].contains(&other.email));
    }
}

#[tokio::test]
async fn title_stays_text_in_the_calendar_file() {
    let scenario = spawn_scenario_with(&[], json!({ "title": r"Room; big, \n %{time}" })).await;

    scenario.create_booking().await;

    let calendar = &scenario.read_calendars(&scenario.seeker).await[0];
    assert!(
        calendar.contains(r"SUMMARY:Viewing: Room\; big\, \\n %{time}"),
        "{calendar}"
    );
}

#[tokio::test]
async fn mail_omits_an_address_that_awaits_review() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_offer().await;
    let patch = json!({ "exactAddress": "Pontstraße 9" });
    scenario
        .lister
        .edit_listing(scenario.listing_id, patch)
        .await
        .assert_status_ok();

    scenario
        .seeker
        .book_viewing(id, THURSDAY)
        .await
        .assert_status_ok();

    assert!(!scenario.read_calendars(&scenario.seeker).await[0].contains("LOCATION"));
}

#[tokio::test]
async fn mail_shows_the_time_in_each_members_time_zone() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_offer().await;
    let booking = json!({ "startsAt": THURSDAY, "timeZone": "Asia/Kolkata" });

    scenario
        .seeker
        .post(&format!("/viewings/{id}/book"))
        .json(&booking)
        .await;
    scenario.app.run_jobs().await;

    let read_body = |email| scenario.app.smtp.get_mails(email).pop().unwrap().body;
    assert!(read_body(&scenario.seeker.email).contains("Thu 4 Mar 2027, 22:00 (Asia/Kolkata)"));
    assert!(read_body(&scenario.lister.email).contains("17:30 (Europe/Berlin)"));
}

#[tokio::test]
async fn both_members_are_reminded_two_hours_before() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;
    assert_eq!(scenario.count_mails(&scenario.seeker, REMINDER_SUBJECT), 0);

    scenario.app.clock.advance_time(TIME_UNTIL_REMINDER);
    scenario.app.run_jobs().await;

    assert_eq!(scenario.count_mails(&scenario.seeker, REMINDER_SUBJECT), 1);
    assert_eq!(scenario.count_mails(&scenario.lister, REMINDER_SUBJECT), 1);
}

#[tokio::test]
async fn cancelled_viewing_has_no_reminder() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;
    scenario.lister.cancel_viewing(id).await;

    scenario.app.clock.advance_time(TIME_UNTIL_REMINDER);
    scenario.app.run_jobs().await;

    assert_eq!(scenario.count_mails(&scenario.seeker, REMINDER_SUBJECT), 0);
}

#[tokio::test]
async fn booking_mail_holds_the_video_url() {
    let scenario = spawn_scenario().await;

    scenario.create_video_booking().await;

    let body = scenario.read_last_mail_body(&scenario.seeker);
    assert!(body.contains(VIDEO_URL), "{body}");
}

#[tokio::test]
async fn reminder_mail_holds_the_video_url() {
    let scenario = spawn_scenario().await;
    scenario.create_video_booking().await;

    scenario.app.clock.advance_time(TIME_UNTIL_REMINDER);
    scenario.app.run_jobs().await;

    let body = scenario.read_last_mail_body(&scenario.seeker);
    assert!(
        body.starts_with("It starts on") && body.contains(VIDEO_URL),
        "{body}"
    );
}

#[tokio::test]
async fn cancellation_mail_omits_the_video_url() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_video_booking().await;

    scenario.lister.cancel_viewing(id).await.assert_status_ok();
    scenario.app.run_jobs().await;

    let body = scenario.read_last_mail_body(&scenario.seeker);
    assert!(!body.contains(VIDEO_URL), "{body}");
}
