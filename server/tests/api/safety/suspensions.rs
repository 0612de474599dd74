use super::{ListingScenario, spawn_reported_listing};
use crate::support::ResponseExt;

async fn spawn_suspended_lister() -> ListingScenario {
    let scenario = spawn_reported_listing().await;
    scenario.moderator.resolve_first_case("suspend").await;
    scenario
}

#[tokio::test]
async fn suspended_user_sees_the_reason() {
    let scenario = spawn_suspended_lister().await;

    let user = scenario.lister.get("/me").await.expect_json();

    assert_eq!(user["suspensionReason"], "Asks for money");
}

#[tokio::test]
async fn suspended_account_is_listed() {
    let scenario = spawn_suspended_lister().await;

    let suspensions = scenario
        .moderator
        .list_items("/moderation/suspensions")
        .await;

    assert_eq!(suspensions[0]["userId"], scenario.lister.id.to_string());
}

#[tokio::test]
async fn lifting_restores_the_listings() {
    let scenario = spawn_suspended_lister().await;
    let path = format!("/moderation/suspensions/{}", scenario.lister.id);

    scenario
        .moderator
        .delete(&path)
        .await
        .assert_status_success();

    assert_eq!(
        scenario.seeker.search_listings("").await,
        [scenario.listing_id]
    );
}
