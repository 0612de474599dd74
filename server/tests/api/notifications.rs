use axum::http::Method;
use chrono::TimeDelta;
use rstest::rstest;
use semestead_server::{
    jobs,
    notifications::{Notification, enqueue_push},
};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use crate::support::{ResponseExt, TestChat, TestUser, spawn_test_chat_with};

const PUSH_DELAY: TimeDelta = TimeDelta::seconds(3);
const MAIL_DELAY: TimeDelta = TimeDelta::minutes(15);

/// The recipient's device has the token "phone", and the gateway answers with `status`.
async fn spawn_chat_with_gateway(status: u16) -> (TestChat, MockServer) {
    let gateway = MockServer::start().await;
    Mock::given(method("POST"))
        .respond_with(ResponseTemplate::new(status))
        .mount(&gateway)
        .await;
    let chat = spawn_test_chat_with(&[("PUSH_GATEWAY_URL", &gateway.uri())]).await;
    set_push_token(&chat.recipient, Some("phone")).await;
    (chat, gateway)
}

async fn set_push_token(user: &TestUser, token: Option<&str>) {
    let request = user.request(Method::PUT, "/me/push-token");
    request
        .json(&json!({ "token": token }))
        .await
        .assert_status_success();
}

async fn update_settings(user: &TestUser, patch: Value) {
    user.patch("/me/notification-settings")
        .json(&patch)
        .await
        .assert_status_ok();
}

async fn list_pushes(gateway: &MockServer) -> Vec<Value> {
    let requests = gateway.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| request.body_json().unwrap())
        .collect()
}

fn count_mails(chat: &TestChat) -> usize {
    chat.app.smtp.get_mails(&chat.recipient.email).len()
}

#[tokio::test]
async fn undelivered_messages_give_one_push_with_the_latest() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello", "Is it still free?"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    let pushes = list_pushes(&gateway).await;
    let expected = json!({
        "id": pushes[0]["id"], "token": "phone", "title": "Ana", "body": "Is it still free?",
        "data": { "type": "message", "conversationId": chat.id },
    });
    assert_eq!(pushes, [expected]);
}

#[tokio::test]
async fn unresponsive_gateway_does_not_delay_sign_in_code() {
    let gateway = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let gateway_url = format!("http://{}", gateway.local_addr().unwrap());
    let chat = spawn_test_chat_with(&[("PUSH_GATEWAY_URL", &gateway_url)]).await;
    let (app, conversation_id) = (&chat.app, chat.id);
    set_push_token(&chat.recipient, Some("phone")).await;
    chat.send_messages(&["Hello"]).await;
    for _ in 0..20 {
        let mut connection = app.pool.acquire().await.unwrap();
        let notification = Notification::Message { conversation_id };
        enqueue_push(
            &mut connection,
            chat.recipient.id,
            notification,
            app.state.now(),
        )
        .await
        .unwrap();
    }
    app.start_sign_in("new@uni.example").await;

    tokio::select! {
        result = jobs::run_worker(&app.state) => panic!("the worker stopped: {result:?}"),
        _ = app.smtp.wait_for_mail("new@uni.example") => {}
    }

    assert_eq!(app.count_rows("jobs WHERE last_error IS NOT NULL").await, 0);
}

#[tokio::test]
async fn message_is_not_pushed_within_3_seconds() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;

    chat.app
        .send_notifications_after(TimeDelta::milliseconds(2999))
        .await;

    assert_eq!(list_pushes(&gateway).await.len(), 0);
}

#[rstest]
#[case::all_delivered(2, 0)]
#[case::last_undelivered(1, 1)]
#[tokio::test]
async fn delivery_receipt_prevents_the_push(#[case] sequence: i32, #[case] expected_count: usize) {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["a", "b"]).await;
    chat.app
        .open_socket(&chat.recipient)
        .await
        .send_receipt("delivered", chat.id, sequence)
        .await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(list_pushes(&gateway).await.len(), expected_count);
}

#[tokio::test]
async fn long_message_is_truncated_in_the_push() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&[&"🏠".repeat(2000)]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(
        list_pushes(&gateway).await[0]["body"],
        "🏠".repeat(200) + "…"
    );
}

#[tokio::test]
async fn messages_setting_stops_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "messages": false })).await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(
        (list_pushes(&gateway).await.len(), count_mails(&chat)),
        (0, 0)
    );
}

#[tokio::test]
async fn block_stops_pending_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;
    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(
        (list_pushes(&gateway).await.len(), count_mails(&chat)),
        (0, 0)
    );
}

#[tokio::test]
async fn signed_out_device_gets_no_push() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;
    chat.recipient
        .post("/auth/sign-out")
        .await
        .assert_status_success();

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(list_pushes(&gateway).await.len(), 0);
}

#[tokio::test]
async fn token_moves_to_the_account_that_signs_in_on_the_device() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    set_push_token(&chat.app.create_user().await, Some("phone")).await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(list_pushes(&gateway).await.len(), 0);
}

#[tokio::test]
async fn null_token_removes_the_registration() {
    let (chat, _gateway) = spawn_chat_with_gateway(204).await;

    set_push_token(&chat.recipient, None).await;

    assert_eq!(chat.app.count_rows("push_tokens").await, 0);
}

#[tokio::test]
async fn push_is_retried_with_the_same_id_after_a_gateway_error() {
    let (chat, gateway) = spawn_chat_with_gateway(503).await;
    chat.send_messages(&["Hello"]).await;
    chat.app.send_notifications_after(PUSH_DELAY).await;

    chat.app
        .send_notifications_after(TimeDelta::seconds(2))
        .await;

    let pushes = list_pushes(&gateway).await;
    assert_eq!(pushes, [pushes[0].clone(), pushes[0].clone()]);
}

#[tokio::test]
async fn token_is_deleted_when_the_gateway_answers_410() {
    let (chat, _gateway) = spawn_chat_with_gateway(410).await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(chat.app.count_rows("push_tokens").await, 0);
}

#[rstest]
#[case(true, 1)]
#[case(false, 0)]
#[tokio::test]
async fn match_is_pushed_by_setting(#[case] is_enabled: bool, #[case] expected_count: usize) {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "matches": is_enabled })).await;
    let mut connection = chat.app.pool.acquire().await.unwrap();
    let notification = Notification::Match {
        conversation_id: chat.id,
    };

    enqueue_push(
        &mut connection,
        chat.recipient.id,
        notification,
        chat.app.state.now(),
    )
    .await
    .unwrap();
    chat.app.run_jobs().await;

    assert_eq!(list_pushes(&gateway).await.len(), expected_count);
}

#[tokio::test]
async fn settings_patch_changes_only_its_fields() {
    let chat = spawn_test_chat_with(&[]).await;

    update_settings(&chat.sender, json!({ "listingStatus": false })).await;

    let settings = chat
        .sender
        .get("/me/notification-settings")
        .await
        .expect_json();
    assert_eq!(
        settings,
        json!({ "messages": true, "matches": true, "listingStatus": false })
    );
}

#[tokio::test]
async fn approval_is_pushed_and_mailed() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    let listing_id = chat
        .app
        .create_active_listing(&chat.recipient, json!({}))
        .await;

    chat.app.run_jobs().await;

    let expected_data = json!({ "type": "listing_status", "listingId": listing_id });
    assert_eq!(list_pushes(&gateway).await[0]["data"], expected_data);
    assert_eq!(
        chat.app.smtp.get_mails(&chat.recipient.email)[0].subject,
        "Your place is verified"
    );
}

#[tokio::test]
async fn listing_status_setting_stops_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "listingStatus": false })).await;
    chat.app
        .create_active_listing(&chat.recipient, json!({}))
        .await;

    chat.app.run_jobs().await;

    assert_eq!(
        (list_pushes(&gateway).await.len(), count_mails(&chat)),
        (0, 0)
    );
}
