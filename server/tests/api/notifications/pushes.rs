use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use super::{MAIL_DELAY, PUSH_DELAY, count_mails, spawn_chat_with_gateway};

#[tokio::test]
async fn undelivered_messages_give_one_push_with_the_latest() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello", "Is it still free?"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    let pushes = gateway.list_pushes().await;
    let expected = json!({
        "id": pushes[0]["id"], "token": "phone", "title": "Ana", "body": "Is it still free?",
        "data": { "type": "message", "conversationId": chat.id },
    });
    assert_eq!(pushes, [expected]);
}

#[tokio::test]
async fn message_is_not_pushed_within_3_seconds() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;

    chat.app
        .send_notifications_after(TimeDelta::milliseconds(2999))
        .await;

    assert_eq!(gateway.list_pushes().await.len(), 0);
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

    assert_eq!(gateway.list_pushes().await.len(), expected_count);
}

#[tokio::test]
async fn long_message_is_truncated_in_the_push() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&[&"🏠".repeat(2000)]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(
        gateway.list_pushes().await[0]["body"],
        "🏠".repeat(200) + "…"
    );
}

#[tokio::test]
async fn block_stops_pending_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;
    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(
        (gateway.list_pushes().await.len(), count_mails(&chat)),
        (0, 0)
    );
}

#[tokio::test]
async fn approval_is_pushed() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    let listing_id = chat
        .app
        .create_active_listing(&chat.recipient, json!({}))
        .await;

    chat.app.run_jobs().await;

    let expected_data = json!({ "type": "listing_status", "listingId": listing_id });
    assert_eq!(gateway.list_pushes().await[0]["data"], expected_data);
}
