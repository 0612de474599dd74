use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{RWTH, ResponseExt, TestApp, TestUser, get_id};

/// Returns a valid profile with `overrides` applied.
pub fn create_profile(overrides: &Value) -> Value {
    let mut profile = json!({
        "budgetMin": 40_000, "budgetMax": 60_000, "moveIn": "2027-04", "cleanliness": 4,
        "schedule": "early", "smoking": "no", "pets": "none", "partyLevel": 2,
        "bio": "I cook a lot.", "active": true,
    });
    let fields = profile.as_object_mut().unwrap();
    fields.extend(overrides.as_object().unwrap().clone());
    profile
}

impl TestApp {
    /// Creates a seeker at `RWTH`.
    pub async fn create_unverified_student(&self) -> TestUser {
        self.insert_catalogue().await;
        let user = self.create_user().await;
        user.update_account(json!({ "universityId": RWTH })).await;
        user
    }

    /// Creates a verified seeker at `RWTH`, with an active profile.
    pub async fn create_roommate(&self, overrides: Value) -> TestUser {
        let user = self.create_unverified_student().await;
        self.mark_verified(&user).await;
        user.save_profile(overrides).await.assert_status_ok();
        user
    }

    pub async fn create_roommate_pair(&self) -> (TestUser, TestUser) {
        let first = self.create_roommate(json!({})).await;
        (first, self.create_roommate(json!({})).await)
    }

    pub async fn mark_verified(&self, user: &TestUser) {
        let query = sqlx::query("UPDATE users SET student_verified = true WHERE id = $1");
        query.bind(user.id).execute(&self.pool).await.unwrap();
    }

    /// Moves the student to another university, and verifies them there.
    pub async fn transfer_student(&self, user: &TestUser, university_id: Uuid) {
        user.update_account(json!({ "universityId": university_id }))
            .await;
        self.mark_verified(user).await;
    }
}

impl TestUser {
    pub async fn update_account(&self, patch: Value) {
        self.patch("/me").json(&patch).await.assert_status_ok();
    }

    pub async fn save_profile(&self, overrides: Value) -> TestResponse {
        let request = self.put("/me/roommate-profile");
        request.json(&create_profile(&overrides)).await
    }

    pub async fn get_profile(&self, owner: &TestUser) -> TestResponse {
        self.get(&format!("/roommate-profiles/{}", owner.id)).await
    }

    pub async fn list_deck_ids(&self, query: &str) -> Vec<Uuid> {
        let deck = self.get(&format!("/deck?{query}")).await.expect_json();
        let items = deck["items"].as_array().unwrap();
        items.iter().map(|item| get_id(&item["user"])).collect()
    }

    pub async fn send_swipe(&self, target: &TestUser, liked: bool) -> TestResponse {
        let body = json!({ "toId": target.id, "liked": liked });
        self.post("/swipes").json(&body).await
    }

    /// Makes both users like each other, and returns the match as this user receives it.
    pub async fn create_match(&self, other: &TestUser) -> Value {
        other.send_swipe(self, true).await.assert_status_ok();
        self.send_swipe(other, true).await.expect_json()["match"].take()
    }

    pub async fn delete_match(&self, id: Uuid) -> TestResponse {
        self.delete(&format!("/matches/{id}")).await
    }
}
