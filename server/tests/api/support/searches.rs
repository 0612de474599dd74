use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestUser, get_id};

impl TestUser {
    pub async fn save_search(&self, filter: Value) -> Uuid {
        get_id(
            &self
                .post("/saved-searches")
                .json(&filter)
                .await
                .expect_json(),
        )
    }

    pub async fn get_shortlist(&self, match_id: Uuid) -> TestResponse {
        self.get(&format!("/matches/{match_id}/shortlist")).await
    }

    pub async fn post_shortlist_entry(&self, match_id: Uuid, listing_id: Uuid) -> TestResponse {
        let request = self.post(&format!("/matches/{match_id}/shortlist"));
        request.json(&json!({ "listingId": listing_id })).await
    }

    /// Adds the listing, and returns the id of the newest entry.
    pub async fn shortlist_listing(&self, match_id: Uuid, listing_id: Uuid) -> Uuid {
        self.post_shortlist_entry(match_id, listing_id)
            .await
            .assert_status_success();
        get_id(&self.get_shortlist(match_id).await.expect_json()["entries"][0])
    }
}
