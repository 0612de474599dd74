use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{AACHEN, ResponseExt, TestApp, TestUser, create_send_event, get_id};

impl TestUser {
    pub async fn block_user(&self, other: &TestUser) -> TestResponse {
        self.put(&format!("/blocks/{}", other.id)).await
    }

    pub async fn unblock_user(&self, other: &TestUser) -> TestResponse {
        self.delete(&format!("/blocks/{}", other.id)).await
    }

    pub async fn report_target(&self, target_type: &str, id: Uuid) -> TestResponse {
        let body = json!({ "targetType": target_type, "targetId": id, "reason": "scam" });
        self.post("/reports").json(&body).await
    }

    pub async fn delete_account(&self) {
        self.delete("/me").await.assert_status_success();
    }

    pub async fn request_university(&self, name: &str) -> TestResponse {
        let body = json!({ "name": name, "cityId": AACHEN });
        self.post("/university-requests").json(&body).await
    }

    /// Returns the items on the first page of a list.
    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        serde_json::from_value(self.get(path).await.expect_json()["items"].take()).unwrap()
    }

    /// Returns the oldest open case, with its reports.
    pub async fn get_first_case(&self) -> Value {
        let id = get_id(&self.list_items("/moderation/reports").await[0]);
        self.get(&format!("/moderation/reports/{id}"))
            .await
            .expect_json()
    }

    pub async fn resolve_case(&self, id: Uuid, body: Value) -> TestResponse {
        self.post(&format!("/moderation/reports/{id}/resolve"))
            .json(&body)
            .await
    }

    /// Resolves the oldest open case with the reason "Asks for money".
    pub async fn resolve_first_case(&self, action: &str) {
        let id = get_id(&self.get_first_case().await);
        let body = json!({ "action": action, "reason": "Asks for money" });
        self.resolve_case(id, body).await.assert_status_success();
    }

    pub async fn open_listing_conversation(&self, listing_id: Uuid) -> Uuid {
        let body = json!({ "listingId": listing_id });
        get_id(&self.post("/conversations").json(&body).await.expect_json())
    }
}

impl TestApp {
    /// Returns the message's id. The event bus must be running.
    pub async fn create_message(
        &self,
        sender: &TestUser,
        conversation_id: Uuid,
        body: &str,
        image_key: Option<Uuid>,
    ) -> Uuid {
        let mut event = create_send_event(conversation_id, &Uuid::new_v4().to_string(), body);
        event["imageKey"] = json!(image_key);
        let reply = self.open_socket(sender).await.submit_message(&event).await;
        assert_eq!(reply["state"], "sent");
        get_id(&sender.list_messages(conversation_id, "").await["items"][0])
    }

    pub fn has_stored_file(&self, key: Uuid) -> bool {
        let path = format!("{:02x}/{key}-full.jpg", key.as_bytes()[0]);
        self.media_directory.path().join(path).exists()
    }
}
