use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;

use super::{FRIDAY, THURSDAY, create_enquiry, spawn_scenario};
use crate::support::{ResponseExt, get_id};

#[tokio::test]
async fn concurrent_bookings_of_one_time_across_listings_succeed_once() {
    let scenario = spawn_scenario().await;
    let mut offers = Vec::new();
    for _ in 0..4 {
        let listing_id = scenario
            .app
            .create_active_listing(&scenario.lister, json!({}))
            .await;
        let (seeker, conversation_id) = create_enquiry(&scenario.app, listing_id).await;
        offers.push((
            seeker,
            scenario.offer_times(conversation_id, &[THURSDAY]).await,
        ));
    }

    let requests = offers
        .iter()
        .map(|(seeker, id)| seeker.book_viewing(*id, THURSDAY));
    let responses = join_all(requests).await;

    let mut statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status_code().as_u16())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[tokio::test]
async fn booking_takes_overlapping_times_from_other_offers_live() {
    let scenario = spawn_scenario().await;
    let (rival, conversation_id) = create_enquiry(&scenario.app, scenario.listing_id).await;
    let times = ["2027-03-04T16:45:00Z", "2027-03-04T17:00:00Z"];
    let id = scenario.offer_times(conversation_id, &times).await;
    let mut socket = scenario.app.open_socket(&rival).await;

    scenario.create_booking().await;

    socket.wait_for_event("viewings.changed").await;
    let expected = json!([
        { "startsAt": times[0], "isAvailable": false },
        { "startsAt": times[1], "isAvailable": true },
    ]);
    assert_eq!(rival.get_viewing(id).await["times"], expected);
}

#[tokio::test]
async fn seeker_cannot_book_one_time_with_two_listers() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;
    let other_lister = scenario.app.create_user().await;
    let listing_id = scenario
        .app
        .create_active_listing(&other_lister, json!({}))
        .await;
    let conversation_id = scenario.seeker.open_listing_conversation(listing_id).await;
    scenario
        .app
        .create_message(&scenario.seeker, conversation_id, "Hello", None)
        .await;
    let offer = json!({ "mode": "in_person", "times": [THURSDAY] });
    let id = get_id(
        &other_lister
            .offer_viewing(conversation_id, offer)
            .await
            .expect_json(),
    );

    let response = scenario.seeker.book_viewing(id, THURSDAY).await;

    response.assert_error(409, "viewing_time_taken");
}

#[tokio::test]
async fn repeated_booking_sends_no_second_mail() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;

    scenario
        .seeker
        .book_viewing(id, THURSDAY)
        .await
        .assert_status_ok();

    assert_eq!(scenario.read_calendars(&scenario.seeker).await.len(), 1);
}

#[tokio::test]
async fn offer_allows_one_booking() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;

    let response = scenario.seeker.book_viewing(id, FRIDAY).await;

    response.assert_error(409, "viewing_outdated");
}

#[tokio::test]
async fn time_that_was_not_offered_is_refused() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_offer().await;

    let response = scenario
        .seeker
        .book_viewing(id, "2027-03-06T09:00:00Z")
        .await;

    response.assert_field_error("startsAt", "invalid");
}

#[tokio::test]
async fn time_that_has_passed_is_refused() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_offer().await;
    scenario.app.clock.advance_time(TimeDelta::days(5));

    let response = scenario.seeker.book_viewing(id, THURSDAY).await;

    response.assert_error(409, "viewing_outdated");
}

#[tokio::test]
async fn lister_cannot_book() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_offer().await;

    let response = scenario.lister.book_viewing(id, THURSDAY).await;

    response.assert_error(403, "forbidden");
}
