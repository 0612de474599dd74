use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{THURSDAY, create_enquiry, spawn_scenario, spawn_scenario_with};
use crate::support::ResponseExt;

#[tokio::test]
async fn unanswered_enquiries_come_first_across_pages() {
    let scenario = spawn_scenario().await;
    let mut ids = vec![scenario.conversation_id];
    for _ in 0..2 {
        scenario.app.clock.advance_time(TimeDelta::minutes(1));
        ids.push(create_enquiry(&scenario.app, scenario.listing_id).await.1);
    }
    scenario
        .app
        .create_message(&scenario.lister, ids[2], "Yes", None)
        .await;

    let path = format!("/listings/{}/enquiries?limit=1", scenario.listing_id);
    let listed_ids = scenario.lister.collect_item_ids(&path).await;

    assert_eq!(listed_ids, [ids[1], ids[0], ids[2]]);
}

#[tokio::test]
async fn enquiry_shows_a_verified_student() {
    let scenario = spawn_scenario().await;
    scenario.app.mark_verified(&scenario.seeker).await;

    let path = format!("/listings/{}/enquiries", scenario.listing_id);
    let enquiry = &scenario.lister.list_items(&path).await[0];

    assert_eq!(enquiry["otherMember"]["studentVerified"], true);
}

#[tokio::test]
async fn enquiry_shows_the_booked_viewing() {
    let scenario = spawn_scenario().await;
    scenario.create_booking().await;

    let path = format!("/listings/{}/enquiries", scenario.listing_id);
    let enquiry = &scenario.lister.list_items(&path).await[0];

    assert_eq!(enquiry["viewingStartsAt"], THURSDAY);
}

#[tokio::test]
async fn counts_leave_out_blocked_and_silent_users() {
    let scenario = spawn_scenario().await;
    let (blocked, _) = create_enquiry(&scenario.app, scenario.listing_id).await;
    scenario.lister.block_user(&blocked).await;
    scenario
        .app
        .create_user()
        .await
        .open_listing_conversation(scenario.listing_id)
        .await;

    let listings = scenario.lister.list_items("/me/listings").await;

    let expected = json!({ "enquiryCount": 1, "unansweredEnquiryCount": 1, "pausesAt": null });
    assert_eq!(listings[0]["activity"], expected);
}

#[tokio::test]
async fn only_the_owner_gets_the_counts() {
    let scenario = spawn_scenario().await;

    let listing = scenario
        .seeker
        .get_listing(scenario.listing_id)
        .await
        .expect_json();

    assert_eq!(listing.get("activity"), None);
}

#[tokio::test]
async fn marking_rented_tells_every_open_enquirer() {
    let scenario = spawn_scenario().await;
    let (second, second_id) = create_enquiry(&scenario.app, scenario.listing_id).await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "mark-rented")
        .await;

    for (seeker, id) in [
        (&scenario.seeker, scenario.conversation_id),
        (&second, second_id),
    ] {
        let conversation = seeker.get_conversation(id).await;
        assert_eq!(conversation["lastMessage"]["event"], "listing_rented");
        assert_eq!(conversation["unreadCount"], 1);
    }
}

#[tokio::test]
async fn rented_notice_does_not_share_the_exact_address() {
    let scenario = spawn_scenario_with(&[], json!({ "exactAddressAfterReply": true })).await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "mark-rented")
        .await;

    let listing = scenario
        .seeker
        .get_listing(scenario.listing_id)
        .await
        .expect_json();
    assert_eq!(listing["exactAddress"], Value::Null);
}
