use axum_test::TestResponse;
use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{CHARLES_UNIVERSITY, ResponseExt, TestApp, TestUser, get_id, spawn_test_app};

/// Two matched students with budgets of up to €600 each. `adder` has shortlisted a €901.01 flat.
struct Scenario {
    app: TestApp,
    adder: TestUser,
    partner: TestUser,
    lister: TestUser,
    match_id: Uuid,
    listing_id: Uuid,
    entry_id: Uuid,
}

async fn spawn_scenario() -> Scenario {
    let app = spawn_test_app().await;
    let (adder, partner) = app.create_roommate_pair().await;
    let match_id = get_id(&adder.create_match(&partner).await);
    let lister = app.create_user().await;
    let flat = json!({ "type": "flat", "priceMonthly": 90_101 });
    let listing_id = app.create_active_listing(&lister, flat).await;
    let entry_id = adder.shortlist_listing(match_id, listing_id).await;
    Scenario {
        app,
        adder,
        partner,
        lister,
        match_id,
        listing_id,
        entry_id,
    }
}

impl Scenario {
    async fn read_shortlist(&self, viewer: &TestUser) -> Value {
        viewer.get_shortlist(self.match_id).await.expect_json()
    }

    /// Adds listings of `lister` up to the limit of 30. Returns another lister's listing to add.
    async fn fill_shortlist(&self) -> Uuid {
        for _ in 1..30 {
            let id = self
                .app
                .create_active_listing(&self.lister, json!({}))
                .await;
            self.adder.shortlist_listing(self.match_id, id).await;
        }
        let other_lister = self.app.create_user().await;
        self.app
            .create_active_listing(&other_lister, json!({}))
            .await
    }

    async fn add_listing(&self, listing_id: Uuid) -> TestResponse {
        self.adder
            .post_shortlist_entry(self.match_id, listing_id)
            .await
    }

    async fn set_vote(&self, voter: &TestUser, vote: Value) -> TestResponse {
        let path = format!("/shortlist-entries/{}/vote", self.entry_id);
        voter.put(&path).json(&json!({ "vote": vote })).await
    }
}

#[tokio::test]
async fn partner_sees_the_entry_with_the_adders_vote() {
    let scenario = spawn_scenario().await;

    let entry = &scenario.read_shortlist(&scenario.partner).await["entries"][0];

    assert_eq!(entry["partner"]["vote"], "yes");
    assert_eq!(entry["own"]["vote"], Value::Null);
}

#[tokio::test]
async fn rent_per_person_is_half_rounded_up() {
    let scenario = spawn_scenario().await;

    let shortlist = scenario.read_shortlist(&scenario.adder).await;

    assert_eq!(shortlist["entries"][0]["rentPerPerson"], 45_051);
}

#[tokio::test]
async fn distances_equal_the_public_distance() {
    let scenario = spawn_scenario().await;
    let public_card = scenario.adder.list_items("/listings").await.remove(0);

    let entry = &scenario.read_shortlist(&scenario.adder).await["entries"][0];

    assert_eq!(entry["own"]["distance"]["universityName"], "RWTH");
    assert_eq!(entry["partner"]["distance"], public_card["distance"]);
}

#[tokio::test]
async fn listing_added_by_both_is_one_entry() {
    let scenario = spawn_scenario().await;

    scenario
        .partner
        .shortlist_listing(scenario.match_id, scenario.listing_id)
        .await;

    assert_eq!(scenario.app.count_rows("shortlist_entries").await, 1);
}

#[rstest]
#[case::changed(json!("no"))]
#[case::withdrawn(Value::Null)]
#[tokio::test]
async fn vote_replaces_the_previous_one(#[case] vote: Value) {
    let scenario = spawn_scenario().await;

    scenario
        .set_vote(&scenario.adder, vote.clone())
        .await
        .assert_status_success();

    let shortlist = scenario.read_shortlist(&scenario.partner).await;
    assert_eq!(shortlist["entries"][0]["partner"]["vote"], vote);
}

#[tokio::test]
async fn vote_reaches_the_partners_socket() {
    let scenario = spawn_scenario().await;
    scenario.app.start_event_bus().await;
    let mut socket = scenario.app.open_socket(&scenario.partner).await;

    scenario.set_vote(&scenario.adder, json!("no")).await;

    let event = socket.wait_for_event("shortlist.changed").await;
    assert_eq!(event["matchId"], json!(scenario.match_id));
}

#[tokio::test]
async fn partner_can_remove_an_entry() {
    let scenario = spawn_scenario().await;
    let path = format!("/shortlist-entries/{}", scenario.entry_id);

    scenario.partner.delete(&path).await;

    assert_eq!(
        scenario.read_shortlist(&scenario.adder).await["entries"],
        json!([])
    );
}

#[rstest]
#[case::everyone("everyone", json!(120_000))]
#[case::matches("matches", json!(120_000))]
#[case::hidden("hidden", Value::Null)]
#[tokio::test]
async fn combined_budget_follows_visibility_for_both(
    #[case] visibility: &str,
    #[case] expected: Value,
) {
    let scenario = spawn_scenario().await;

    scenario
        .partner
        .save_profile(json!({ "visibility": { "budget": visibility } }))
        .await
        .assert_status_ok();

    for viewer in [&scenario.adder, &scenario.partner] {
        assert_eq!(
            scenario.read_shortlist(viewer).await["combinedBudget"],
            expected
        );
    }
}

#[tokio::test]
async fn budgets_in_different_currencies_are_not_added() {
    let scenario = spawn_scenario().await;
    let prague_student = scenario.app.create_unverified_student().await;
    scenario
        .app
        .transfer_student(&prague_student, CHARLES_UNIVERSITY)
        .await;
    prague_student
        .save_profile(json!({}))
        .await
        .assert_status_ok();
    let match_id = get_id(&scenario.adder.create_match(&prague_student).await);

    let shortlist = scenario.adder.get_shortlist(match_id).await.expect_json();

    assert_eq!(shortlist["combinedBudget"], Value::Null);
}

#[tokio::test]
async fn hidden_university_gives_no_distance() {
    let scenario = spawn_scenario().await;

    scenario
        .partner
        .save_profile(json!({ "visibility": { "university": "hidden" } }))
        .await
        .assert_status_ok();

    let shortlist = scenario.read_shortlist(&scenario.adder).await;
    assert_eq!(shortlist["entries"][0]["partner"]["distance"], Value::Null);
}

#[tokio::test]
async fn entry_is_hidden_from_a_member_whom_the_lister_blocked() {
    let scenario = spawn_scenario().await;

    scenario.lister.block_user(&scenario.partner).await;

    assert_eq!(
        scenario.read_shortlist(&scenario.partner).await["entries"],
        json!([])
    );
}

#[tokio::test]
async fn pending_listing_cannot_be_added() {
    let scenario = spawn_scenario().await;
    let id = scenario
        .app
        .create_pending_listing(&scenario.lister, json!({}))
        .await;

    let response = scenario
        .adder
        .post_shortlist_entry(scenario.match_id, id)
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn rented_listing_stays_readable_for_the_partner() {
    let scenario = spawn_scenario().await;

    scenario
        .lister
        .perform_listing_action(scenario.listing_id, "mark-rented")
        .await;

    let listing = scenario
        .partner
        .get_listing(scenario.listing_id)
        .await
        .expect_json();
    assert_eq!(listing["status"], "rented");
}

#[tokio::test]
async fn entry_past_the_limit_answers_409() {
    let scenario = spawn_scenario().await;
    let id = scenario.fill_shortlist().await;

    let response = scenario.add_listing(id).await;

    response.assert_error(409, "shortlist_full");
}

#[tokio::test]
async fn listing_on_a_full_shortlist_can_be_added_again() {
    let scenario = spawn_scenario().await;
    scenario.fill_shortlist().await;

    let response = scenario.add_listing(scenario.listing_id).await;

    response.assert_status_success();
}

#[tokio::test]
async fn entry_in_review_does_not_count_toward_the_limit() {
    let scenario = spawn_scenario().await;
    let id = scenario.fill_shortlist().await;
    let patch = json!({ "type": "studio" });
    scenario
        .lister
        .edit_listing(scenario.listing_id, patch)
        .await
        .assert_status_ok();

    let response = scenario.add_listing(id).await;

    response.assert_status_success();
}

#[tokio::test]
async fn entries_hidden_by_a_block_do_not_count_toward_the_limit() {
    let scenario = spawn_scenario().await;
    let id = scenario.fill_shortlist().await;
    scenario
        .app
        .insert_block(&scenario.lister, &scenario.adder)
        .await;

    let response = scenario.add_listing(id).await;

    response.assert_status_success();
}

#[tokio::test]
async fn unmatching_deletes_the_shortlist() {
    let scenario = spawn_scenario().await;

    scenario.partner.delete_match(scenario.match_id).await;

    scenario
        .adder
        .get_shortlist(scenario.match_id)
        .await
        .assert_error(404, "not_found");
    assert_eq!(scenario.app.count_rows("shortlist_entries").await, 0);
}

#[tokio::test]
async fn block_deletes_the_shortlist() {
    let scenario = spawn_scenario().await;

    scenario.partner.block_user(&scenario.adder).await;

    assert_eq!(scenario.app.count_rows("shortlist_entries").await, 0);
}

#[tokio::test]
async fn export_holds_the_users_vote() {
    let scenario = spawn_scenario().await;

    let export = scenario.adder.get("/me/export").await.expect_json();

    assert_eq!(export["shortlistEntries"][0]["vote"], "yes");
}
