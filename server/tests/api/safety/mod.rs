mod addresses;
mod blocks;
mod decisions;
mod deletion;
mod export;
mod policies;
mod report_copies;
mod reports;
mod resolution;
mod suspensions;
mod university_requests;

use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestUser, spawn_test_app};

/// An active listing with one photo, a seeker and a moderator.
struct ListingScenario {
    app: TestApp,
    lister: TestUser,
    seeker: TestUser,
    moderator: TestUser,
    listing_id: Uuid,
    photo_key: Uuid,
}

async fn spawn_listing_scenario() -> ListingScenario {
    let app = spawn_test_app().await;
    app.start_event_bus().await;
    let (lister, seeker) = (app.create_user().await, app.create_user().await);
    let photo_key = lister.upload_photo("listing").await;
    let listing_id = app
        .create_active_listing(&lister, json!({ "photoKeys": [photo_key] }))
        .await;
    let moderator = app.create_moderator().await;
    ListingScenario {
        app,
        lister,
        seeker,
        moderator,
        listing_id,
        photo_key,
    }
}

async fn spawn_reported_listing() -> ListingScenario {
    let scenario = spawn_listing_scenario().await;
    scenario
        .seeker
        .report_target("listing", scenario.listing_id)
        .await
        .assert_status_success();
    scenario
}

impl ListingScenario {
    /// Lets the seeker ask about the listing, and returns the conversation's id.
    async fn start_conversation(&self) -> Uuid {
        let id = self.seeker.open_listing_conversation(self.listing_id).await;
        self.app
            .create_message(&self.seeker, id, "Is it free?", None)
            .await;
        id
    }

    async fn read_decision_mail(&self, user: &TestUser) -> String {
        self.app.run_jobs().await;
        let mails = self.app.smtp.get_mails(&user.email);
        let mail = mails
            .into_iter()
            .rfind(|mail| mail.body.contains("or disagree"));
        mail.expect("no decision mail was sent").body
    }
}
