mod availability;
mod booking;
mod cancellation;
mod enquiries;
mod mail;
mod offers;
mod pushes;

use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, get_id, spawn_test_app_with};

const THURSDAY: &str = "2027-03-04T16:30:00Z";
const FRIDAY: &str = "2027-03-05T09:00:00Z";
const VIDEO_URL: &str = "https://meet.example/room";
/// From the start of a scenario to two hours before `THURSDAY`.
const TIME_UNTIL_REMINDER: TimeDelta = TimeDelta::minutes((3 * 24 + 2) * 60 + 30);

/// An active listing with one enquiry.
struct Scenario {
    app: TestApp,
    lister: TestUser,
    seeker: TestUser,
    listing_id: Uuid,
    conversation_id: Uuid,
}

async fn spawn_scenario() -> Scenario {
    spawn_scenario_with(&[], json!({})).await
}

async fn spawn_scenario_with(environment: &[(&str, &str)], listing: Value) -> Scenario {
    let app = spawn_test_app_with(environment).await;
    app.start_event_bus().await;
    let lister = app.create_user().await;
    let listing_id = app.create_active_listing(&lister, listing).await;
    let (seeker, conversation_id) = create_enquiry(&app, listing_id).await;
    app.run_jobs().await;
    Scenario {
        app,
        lister,
        seeker,
        listing_id,
        conversation_id,
    }
}

async fn create_enquiry(app: &TestApp, listing_id: Uuid) -> (TestUser, Uuid) {
    let seeker = app.create_user().await;
    let conversation_id = seeker.open_listing_conversation(listing_id).await;
    app.create_message(&seeker, conversation_id, "Is it free?", None)
        .await;
    (seeker, conversation_id)
}

impl Scenario {
    async fn offer_times(&self, conversation_id: Uuid, times: &[&str]) -> Uuid {
        let offer = json!({ "mode": "in_person", "times": times });
        get_id(
            &self
                .lister
                .offer_viewing(conversation_id, offer)
                .await
                .expect_json(),
        )
    }

    async fn create_offer(&self) -> Uuid {
        self.offer_times(self.conversation_id, &[THURSDAY, FRIDAY])
            .await
    }

    /// Books Thursday, and sends the mail.
    async fn create_booking(&self) -> Uuid {
        self.book_offer(self.create_offer().await).await
    }

    /// `create_booking` for a call at `VIDEO_URL`.
    async fn create_video_booking(&self) -> Uuid {
        let offer = json!({ "mode": "video", "videoUrl": VIDEO_URL, "times": [THURSDAY] });
        let response = self.lister.offer_viewing(self.conversation_id, offer).await;
        self.book_offer(get_id(&response.expect_json())).await
    }

    async fn book_offer(&self, id: Uuid) -> Uuid {
        self.seeker
            .book_viewing(id, THURSDAY)
            .await
            .assert_status_ok();
        self.app.run_jobs().await;
        id
    }

    /// Runs the jobs, and returns the user's calendar files with their lines unfolded.
    async fn read_calendars(&self, user: &TestUser) -> Vec<String> {
        self.app.run_jobs().await;
        let mails = self.app.smtp.get_mails(&user.email).into_iter();
        let calendars = mails.filter_map(|mail| mail.attachment);
        calendars.map(|text| text.replace("\r\n ", "")).collect()
    }

    fn read_last_mail_body(&self, user: &TestUser) -> String {
        self.app.smtp.get_mails(&user.email).pop().unwrap().body
    }

    fn count_mails(&self, user: &TestUser, subject: &str) -> usize {
        let mails = self.app.smtp.get_mails(&user.email);
        mails.iter().filter(|mail| mail.subject == subject).count()
    }
}

impl TestUser {
    async fn offer_viewing(&self, conversation_id: Uuid, offer: Value) -> TestResponse {
        self.post(&format!("/conversations/{conversation_id}/viewings"))
            .json(&offer)
            .await
    }

    async fn book_viewing(&self, id: Uuid, time: &str) -> TestResponse {
        self.post(&format!("/viewings/{id}/book"))
            .json(&json!({ "startsAt": time }))
            .await
    }

    async fn cancel_viewing(&self, id: Uuid) -> TestResponse {
        self.post(&format!("/viewings/{id}/cancel")).await
    }

    async fn get_viewing(&self, id: Uuid) -> Value {
        self.get(&format!("/viewings/{id}")).await.expect_json()
    }
}
