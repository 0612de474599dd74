use axum_test::TestResponse;
use chrono::TimeDelta;
use semestead_server::users::grant_moderator_role;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{AACHEN, ResponseExt, TestApp, TestUser};

pub const EXACT_ADDRESS: &str = "Turmstraße 127";

pub fn get_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

/// Returns the ids of a page's items.
pub fn get_item_ids(page: &Value) -> Vec<Uuid> {
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect()
}

impl TestUser {
    pub async fn get_listing(&self, id: Uuid) -> TestResponse {
        self.get(&format!("/listings/{id}")).await
    }

    pub async fn edit_listing(&self, id: Uuid, patch: Value) -> TestResponse {
        self.patch(&format!("/listings/{id}")).json(&patch).await
    }

    /// `action` is the last segment of the route, such as "pause".
    pub async fn perform_listing_action(&self, id: Uuid, action: &str) -> TestResponse {
        self.post(&format!("/listings/{id}/{action}")).await
    }

    pub async fn delete_listing(&self, id: Uuid) -> TestResponse {
        self.delete(&format!("/listings/{id}")).await
    }

    pub async fn save_listing(&self, id: Uuid) -> TestResponse {
        self.put(&format!("/saved-listings/{id}")).await
    }

    /// Returns the ids on the first page of `GET /listings?{query}`.
    pub async fn search_listings(&self, query: &str) -> Vec<Uuid> {
        get_item_ids(&self.get(&format!("/listings?{query}")).await.expect_json())
    }

    pub async fn approve_verification(&self, id: Uuid) -> TestResponse {
        self.post(&format!("/moderation/verifications/{id}/approve"))
            .await
    }

    pub async fn reject_verification(&self, id: Uuid, reason: &str) -> TestResponse {
        let path = format!("/moderation/verifications/{id}/reject");
        self.post(&path).json(&json!({ "reason": reason })).await
    }
}

impl TestApp {
    pub async fn create_moderator(&self) -> TestUser {
        let user = self.create_user().await;
        grant_moderator_role(&self.pool, &user.email).await.unwrap();
        user
    }

    /// Posts a complete room in Aachen for €420, with the fields of `overrides` replaced.
    pub async fn post_listing(&self, owner: &TestUser, overrides: Value) -> TestResponse {
        self.insert_catalogue().await;
        let mut body = json!({
            "type": "room",
            "title": "Bright room",
            "priceMonthly": 42_000,
            "deposit": 0,
            "cityId": AACHEN,
            "exactAddress": EXACT_ADDRESS,
            "placeRef": "way/15976890",
            "lat": 50.782_345,
            "lng": 6.072_345,
            "availableFrom": "2027-09-01",
            "photoKeys": [owner.upload_photo("listing").await],
        });
        for (field, value) in overrides.as_object().unwrap() {
            body[field] = value.clone();
        }
        owner.post("/listings").json(&body).await
    }

    pub async fn create_draft_listing(&self, owner: &TestUser, overrides: Value) -> Uuid {
        get_id(&self.post_listing(owner, overrides).await.expect_json())
    }

    pub async fn create_pending_listing(&self, owner: &TestUser, overrides: Value) -> Uuid {
        let id = self.create_draft_listing(owner, overrides).await;
        owner
            .perform_listing_action(id, "publish")
            .await
            .assert_status_ok();
        id
    }

    pub async fn create_active_listing(&self, owner: &TestUser, overrides: Value) -> Uuid {
        let id = self.create_pending_listing(owner, overrides).await;
        self.approve_listing(id).await;
        id
    }

    /// Creates a listing in `status`. A paused or rented one has been approved.
    pub async fn create_listing_in_status(&self, owner: &TestUser, status: &str) -> Uuid {
        let id = self.create_draft_listing(owner, json!({})).await;
        let steps: &[&str] = match status {
            "draft" => &[],
            "pending" => &["publish"],
            "rejected" => &["publish", "reject"],
            "active" => &["publish", "approve"],
            "paused" => &["publish", "approve", "pause"],
            "rented" => &["publish", "approve", "mark-rented"],
            _ => panic!("unknown status {status}"),
        };
        for &step in steps {
            match step {
                "approve" => self.approve_listing(id).await,
                "reject" => {
                    self.reject_listing(id, "The photos show another place")
                        .await
                }
                action => {
                    _ = owner
                        .perform_listing_action(id, action)
                        .await
                        .assert_status_ok()
                }
            }
        }
        id
    }

    /// Returns the id of the pending queue item of a listing or a student.
    pub async fn find_verification_id(&self, subject_id: Uuid) -> Option<Uuid> {
        sqlx::query_scalar(
            "SELECT id FROM verifications WHERE subject_id = $1 AND status = 'pending'",
        )
        .bind(subject_id)
        .fetch_optional(&self.pool)
        .await
        .unwrap()
    }

    /// Advances the clock by a second first, so that approvals have an order.
    pub async fn approve_listing(&self, listing_id: Uuid) {
        self.clock.advance_time(TimeDelta::seconds(1));
        let id = self.find_verification_id(listing_id).await.unwrap();
        self.create_moderator()
            .await
            .approve_verification(id)
            .await
            .assert_status_success();
    }

    pub async fn reject_listing(&self, listing_id: Uuid, reason: &str) {
        let id = self.find_verification_id(listing_id).await.unwrap();
        self.create_moderator()
            .await
            .reject_verification(id, reason)
            .await
            .assert_status_success();
    }

    pub async fn insert_block(&self, blocker: &TestUser, blocked: &TestUser) {
        sqlx::query("INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)")
            .bind(blocker.id)
            .bind(blocked.id)
            .bind(self.state.now())
            .execute(&self.pool)
            .await
            .unwrap();
    }
}
