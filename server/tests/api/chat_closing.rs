use rstest::rstest;
use semestead_server::chat::close_conversation;
use serde_json::json;

use crate::support::{ResponseExt, TestChat, spawn_test_chat};

async fn close_chat(chat: &TestChat, is_hidden: bool) {
    let mut connection = chat.app.pool.acquire().await.unwrap();
    close_conversation(&mut connection, chat.id, is_hidden)
        .await
        .unwrap();
}

#[tokio::test]
async fn block_refuses_sends_in_both_directions() {
    let chat = spawn_test_chat().await;

    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    for user in [&chat.sender, &chat.recipient] {
        let reply = chat
            .app
            .open_socket(user)
            .await
            .send_message(chat.id, "Hello")
            .await;
        assert_eq!(reply["code"], "conversation_closed");
    }
}

#[tokio::test]
async fn only_the_blocker_sees_the_block() {
    let chat = spawn_test_chat().await;

    chat.app.insert_block(&chat.recipient, &chat.sender).await;
    close_chat(&chat, false).await;

    assert_eq!(
        chat.recipient.get_conversation(chat.id).await["status"],
        "blocked"
    );
    assert_eq!(
        chat.sender.get_conversation(chat.id).await["status"],
        "open"
    );
}

#[tokio::test]
async fn block_hides_presence() {
    let chat = spawn_test_chat().await;
    let _socket = chat.app.open_socket(&chat.recipient).await;

    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    let member = &chat.sender.get_conversation(chat.id).await["otherMember"];
    assert_eq!(
        json!([member["isOnline"], member["lastSeenAt"]]),
        json!([false, null])
    );
}

#[tokio::test]
async fn block_stops_typing() {
    let chat = spawn_test_chat().await;
    let mut recipient = chat.app.open_socket(&chat.recipient).await;
    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    chat.app
        .open_socket(&chat.sender)
        .await
        .send_typing(chat.id)
        .await;

    assert_eq!(recipient.drain_events("typing").await.len(), 0);
}

#[tokio::test]
async fn blocking_the_sender_clears_the_unread_count() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;

    chat.app.insert_block(&chat.recipient, &chat.sender).await;

    assert_eq!(chat.recipient.count_unread_messages().await, 0);
}

#[tokio::test]
async fn deleting_the_sender_clears_the_unread_count() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;

    let deletion = sqlx::query("UPDATE users SET deleted = true, email = NULL WHERE id = $1");
    deletion
        .bind(chat.sender.id)
        .execute(&chat.app.pool)
        .await
        .unwrap();

    assert_eq!(chat.recipient.count_unread_messages().await, 0);
}

#[rstest]
#[tokio::test]
async fn closed_conversation_refuses_sends(#[values(false, true)] is_hidden: bool) {
    let chat = spawn_test_chat().await;
    close_chat(&chat, is_hidden).await;

    let reply = chat
        .app
        .open_socket(&chat.sender)
        .await
        .send_message(chat.id, "Hello")
        .await;

    assert_eq!(reply["code"], "conversation_closed");
}

#[tokio::test]
async fn closing_is_announced_to_the_members() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    close_chat(&chat, true).await;

    let event = socket.wait_for_event("conversation.closed").await;
    assert_eq!(event["conversationId"], json!(chat.id));
}

#[tokio::test]
async fn hidden_conversation_answers_404() {
    let chat = spawn_test_chat().await;

    close_chat(&chat, true).await;

    let response = chat
        .sender
        .get(&format!("/conversations/{}", chat.id))
        .await;
    response.assert_error(404, "not_found");
}
