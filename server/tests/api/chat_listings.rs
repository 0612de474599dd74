use axum_test::TestResponse;
use rstest::rstest;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    EXACT_ADDRESS, ResponseExt, TestApp, TestUser, get_id, get_item_ids, spawn_test_app,
    spawn_test_app_with,
};

/// An active listing, and a seeker's conversation about it that has no message yet.
struct Enquiry {
    app: TestApp,
    lister: TestUser,
    seeker: TestUser,
    listing_id: Uuid,
    conversation_id: Uuid,
}

async fn open_conversation(user: &TestUser, listing_id: Uuid) -> TestResponse {
    user.post("/conversations")
        .json(&json!({ "listingId": listing_id }))
        .await
}

async fn create_enquiry(listing_overrides: Value) -> Enquiry {
    let app = spawn_test_app().await;
    app.start_event_bus().await;
    let (lister, seeker) = (app.create_user().await, app.create_user().await);
    let listing_id = app.create_active_listing(&lister, listing_overrides).await;
    let conversation_id = get_id(&open_conversation(&seeker, listing_id).await.expect_json());
    Enquiry {
        app,
        lister,
        seeker,
        listing_id,
        conversation_id,
    }
}

impl Enquiry {
    async fn send_message(&self, sender: &TestUser) -> Value {
        let mut socket = self.app.open_socket(sender).await;
        socket.send_message(self.conversation_id, "Hello").await
    }

    async fn get_header(&self) -> Value {
        self.seeker.get_conversation(self.conversation_id).await["listing"].take()
    }

    /// Returns the address in the conversation's header and in the listing.
    async fn get_exact_addresses(&self) -> Value {
        let listing = self.seeker.get_listing(self.listing_id).await.expect_json();
        json!([
            self.get_header().await["exactAddress"],
            listing["exactAddress"]
        ])
    }
}

#[tokio::test]
async fn opening_again_returns_the_same_conversation() {
    let enquiry = create_enquiry(json!({})).await;

    let conversation = open_conversation(&enquiry.seeker, enquiry.listing_id)
        .await
        .expect_json();

    assert_eq!(get_id(&conversation), enquiry.conversation_id);
}

#[tokio::test]
async fn lister_cannot_message_themselves() {
    let enquiry = create_enquiry(json!({})).await;

    let response = open_conversation(&enquiry.lister, enquiry.listing_id).await;

    response.assert_field_error("listingId", "invalid");
}

#[rstest]
#[tokio::test]
async fn new_conversation_needs_an_active_listing(#[values("pending", "paused")] status: &str) {
    let app = spawn_test_app().await;
    let listing_id = app
        .create_listing_in_status(&app.create_user().await, status)
        .await;

    let response = open_conversation(&app.create_user().await, listing_id).await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn blocked_user_cannot_open_a_conversation() {
    let enquiry = create_enquiry(json!({})).await;
    let blocked = enquiry.app.create_user().await;
    enquiry.app.insert_block(&enquiry.lister, &blocked).await;

    open_conversation(&blocked, enquiry.listing_id)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn new_conversations_are_rate_limited() {
    let app = spawn_test_app_with(&[("RATE_LIMIT_CONVERSATIONS_PER_DAY", "1")]).await;
    let (lister, seeker) = (app.create_user().await, app.create_user().await);
    open_conversation(&seeker, app.create_active_listing(&lister, json!({})).await).await;

    let response =
        open_conversation(&seeker, app.create_active_listing(&lister, json!({})).await).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn lister_sees_the_conversation_from_its_first_message() {
    let enquiry = create_enquiry(json!({})).await;
    let path = format!("/conversations/{}", enquiry.conversation_id);
    enquiry
        .lister
        .get(&path)
        .await
        .assert_error(404, "not_found");

    enquiry.send_message(&enquiry.seeker).await;

    let page = enquiry.lister.get("/conversations").await.expect_json();
    assert_eq!(get_item_ids(&page), [enquiry.conversation_id]);
    assert_eq!(page["items"][0]["otherMember"]["role"], "seeker");
}

#[tokio::test]
async fn typing_is_not_relayed_before_the_first_message() {
    let enquiry = create_enquiry(json!({})).await;
    let mut lister = enquiry.app.open_socket(&enquiry.lister).await;

    enquiry
        .app
        .open_socket(&enquiry.seeker)
        .await
        .send_typing(enquiry.conversation_id)
        .await;

    assert_eq!(lister.drain_events("typing").await.len(), 0);
}

#[tokio::test]
async fn exact_address_appears_with_the_first_message() {
    let enquiry = create_enquiry(json!({})).await;
    assert_eq!(enquiry.get_exact_addresses().await, json!([null, null]));

    enquiry.send_message(&enquiry.seeker).await;

    assert_eq!(
        enquiry.get_exact_addresses().await,
        json!([EXACT_ADDRESS, EXACT_ADDRESS])
    );
}

#[tokio::test]
async fn exact_address_can_wait_for_the_reply() {
    let enquiry = create_enquiry(json!({ "exactAddressAfterReply": true })).await;
    enquiry.send_message(&enquiry.seeker).await;
    assert_eq!(enquiry.get_exact_addresses().await, json!([null, null]));

    enquiry.send_message(&enquiry.lister).await;

    assert_eq!(
        enquiry.get_exact_addresses().await,
        json!([EXACT_ADDRESS, EXACT_ADDRESS])
    );
}

#[tokio::test]
async fn block_hides_the_header() {
    let enquiry = create_enquiry(json!({})).await;
    enquiry.send_message(&enquiry.seeker).await;

    enquiry
        .app
        .insert_block(&enquiry.lister, &enquiry.seeker)
        .await;

    assert_eq!(enquiry.get_header().await, Value::Null);
}

#[tokio::test]
async fn header_hides_content_that_waits_for_review() {
    let enquiry = create_enquiry(json!({})).await;
    enquiry.send_message(&enquiry.seeker).await;

    let edit = enquiry
        .lister
        .edit_listing(enquiry.listing_id, json!({ "type": "flat" }));
    edit.await.assert_status_ok();

    assert_eq!(enquiry.get_header().await, Value::Null);
}

#[tokio::test]
async fn header_shows_that_the_listing_is_rented() {
    let enquiry = create_enquiry(json!({})).await;
    enquiry.send_message(&enquiry.seeker).await;

    enquiry
        .lister
        .perform_listing_action(enquiry.listing_id, "mark-rented")
        .await;

    assert_eq!(enquiry.get_header().await["status"], "rented");
}

#[tokio::test]
async fn conversation_outlives_its_listing() {
    let enquiry = create_enquiry(json!({})).await;
    enquiry.send_message(&enquiry.seeker).await;

    enquiry
        .lister
        .delete_listing(enquiry.listing_id)
        .await
        .assert_status_success();

    let conversation = enquiry
        .seeker
        .get_conversation(enquiry.conversation_id)
        .await;
    let summary = json!([
        conversation["kind"],
        conversation["listingId"],
        conversation["status"]
    ]);
    assert_eq!(summary, json!(["listing", null, "open"]));
}
