use chrono::TimeDelta;
use rstest::rstest;

use super::{Scenario, THURSDAY, create_enquiry, spawn_scenario};
use crate::support::ResponseExt;

#[derive(Clone, Copy)]
enum Cause {
    ListerCancels,
    SeekerCancels,
    ListerBlocks,
    SeekerBlocks,
    ListerDeletesAccount,
    ListingDeleted,
    ListingRented,
    Moderation(&'static str),
}

async fn apply_cause(scenario: &Scenario, id: uuid::Uuid, cause: Cause) {
    let Scenario {
        lister,
        seeker,
        listing_id,
        ..
    } = scenario;
    match cause {
        Cause::ListerCancels => _ = lister.cancel_viewing(id).await,
        Cause::SeekerCancels => _ = seeker.cancel_viewing(id).await,
        Cause::ListerBlocks => _ = lister.block_user(seeker).await,
        Cause::SeekerBlocks => _ = seeker.block_user(lister).await,
        Cause::ListerDeletesAccount => lister.delete_account().await,
        Cause::ListingDeleted => _ = lister.delete_listing(*listing_id).await,
        Cause::ListingRented => {
            _ = lister
                .perform_listing_action(*listing_id, "mark-rented")
                .await
        }
        Cause::Moderation(action) => {
            seeker.report_target("listing", *listing_id).await;
            scenario
                .app
                .create_moderator()
                .await
                .resolve_first_case(action)
                .await;
        }
    }
}

#[rstest]
#[case::lister_cancels(Cause::ListerCancels)]
#[case::seeker_cancels(Cause::SeekerCancels)]
#[case::lister_blocks(Cause::ListerBlocks)]
#[case::seeker_blocks(Cause::SeekerBlocks)]
#[case::lister_deletes_account(Cause::ListerDeletesAccount)]
#[case::listing_deleted(Cause::ListingDeleted)]
#[case::listing_rented(Cause::ListingRented)]
#[case::listing_removed(Cause::Moderation("remove"))]
#[case::lister_suspended(Cause::Moderation("suspend"))]
#[tokio::test]
async fn seeker_gets_a_cancellation_for_the_same_calendar_event(#[case] cause: Cause) {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;

    apply_cause(&scenario, id, cause).await;

    assert_eq!(scenario.seeker.get_viewing(id).await["status"], "cancelled");
    let calendars = scenario.read_calendars(&scenario.seeker).await;
    for line in [
        "METHOD:CANCEL",
        "STATUS:CANCELLED",
        "SEQUENCE:1",
        &format!("UID:{id}"),
    ] {
        assert!(calendars[1].contains(line), "{line} is missing");
    }
}

#[tokio::test]
async fn lister_is_told_when_the_seeker_deletes_their_account() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;

    scenario.seeker.delete_account().await;

    assert!(scenario.read_calendars(&scenario.lister).await[1].contains("METHOD:CANCEL"));
}

#[tokio::test]
async fn block_cancels_without_a_message_from_the_blocked_user() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;

    scenario.seeker.block_user(&scenario.lister).await;

    let conversation = scenario
        .seeker
        .get_conversation(scenario.conversation_id)
        .await;
    assert_eq!(conversation["lastMessage"]["event"], "viewing_booked");
}

#[tokio::test]
async fn pausing_the_listing_keeps_the_viewing() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "pause")
        .await;

    assert_eq!(scenario.seeker.get_viewing(id).await["status"], "booked");
}

#[tokio::test]
async fn cancellation_frees_the_time() {
    let scenario = spawn_scenario().await;
    let (rival, conversation_id) = create_enquiry(&scenario.app, scenario.listing_id).await;
    let rival_offer_id = scenario.offer_times(conversation_id, &[THURSDAY]).await;
    let id = scenario.create_booking().await;

    scenario.seeker.cancel_viewing(id).await;

    rival
        .book_viewing(rival_offer_id, THURSDAY)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn viewing_that_has_started_cannot_be_cancelled() {
    let scenario = spawn_scenario().await;
    let id = scenario.create_booking().await;
    scenario.app.clock.advance_time(TimeDelta::days(4));

    let response = scenario.seeker.cancel_viewing(id).await;

    response.assert_error(409, "viewing_outdated");
}
