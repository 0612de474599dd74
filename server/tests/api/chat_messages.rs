use chrono::TimeDelta;
use futures_util::future::join;
use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{ResponseExt, create_send_event, spawn_test_chat, spawn_test_chat_with};

fn list_sequences(page: &Value) -> Vec<i64> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item["sequence"].as_i64().unwrap())
        .collect()
}

#[tokio::test]
async fn message_reaches_every_device_of_both_members() {
    let chat = spawn_test_chat().await;
    let mut sockets = Vec::new();
    for user in [&chat.sender, &chat.recipient, &chat.recipient] {
        sockets.push(chat.app.open_socket(user).await);
    }

    chat.send_messages(&["Hello"]).await;

    let stored = &chat.recipient.list_messages(chat.id, "").await["items"][0];
    for socket in &mut sockets {
        let expected = json!({ "type": "message.new", "message": stored });
        assert_eq!(socket.drain_events("message.new").await, [expected]);
    }
}

#[tokio::test]
async fn resend_after_lost_acknowledgement_returns_the_original() {
    let chat = spawn_test_chat().await;
    let mut recipient = chat.app.open_socket(&chat.recipient).await;
    let event = create_send_event(chat.id, "first", "Hello");
    let original = chat
        .app
        .open_socket(&chat.sender)
        .await
        .submit_message(&event)
        .await;

    let retry = chat
        .app
        .open_socket(&chat.sender)
        .await
        .submit_message(&event)
        .await;

    assert_eq!(retry, original);
    assert_eq!(recipient.drain_events("message.new").await.len(), 1);
}

#[tokio::test]
async fn concurrent_resends_store_one_message() {
    let chat = spawn_test_chat().await;
    let mut first = chat.app.open_socket(&chat.sender).await;
    let mut second = chat.app.open_socket(&chat.sender).await;
    let event = create_send_event(chat.id, "first", "Hello");

    let replies = join(first.submit_message(&event), second.submit_message(&event)).await;

    assert_eq!(replies.0, replies.1);
    assert_eq!(chat.app.count_rows("messages").await, 1);
}

#[tokio::test]
async fn photo_and_following_text_keep_their_order() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;
    let mut photo = create_send_event(chat.id, "photo", "");
    photo["imageKey"] = json!(chat.sender.upload_photo("message").await);

    socket.send_event(&photo).await;
    socket.send_message(chat.id, "The kitchen").await;

    let items = &chat.recipient.list_messages(chat.id, "after=0").await["items"];
    assert_eq!(
        (&items[0]["imageKey"], &items[1]["body"]),
        (&photo["imageKey"], &json!("The kitchen"))
    );
}

#[tokio::test]
async fn message_image_is_served_to_members_only() {
    let chat = spawn_test_chat().await;
    let key = chat.sender.upload_photo("message").await;
    let mut event = create_send_event(chat.id, "photo", "");
    event["imageKey"] = json!(key);

    chat.app
        .open_socket(&chat.sender)
        .await
        .submit_message(&event)
        .await;

    chat.recipient.download_media(key).await.assert_status_ok();
    chat.app
        .create_user()
        .await
        .download_media(key)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn image_of_another_user_is_refused_as_expired() {
    let chat = spawn_test_chat().await;
    let mut event = create_send_event(chat.id, "photo", "");
    event["imageKey"] = json!(chat.recipient.upload_photo("message").await);

    let reply = chat
        .app
        .open_socket(&chat.sender)
        .await
        .submit_message(&event)
        .await;

    assert_eq!(reply["fields"]["imageKey"]["code"], "upload_expired");
}

#[rstest]
#[case::only_spaces(" \n ".to_owned(), "required")]
#[case::nul("a\0b".to_owned(), "invalid_character")]
#[case::too_long("🏠".repeat(2001), "too_long")]
#[tokio::test]
async fn invalid_body_is_a_field_error(#[case] body: String, #[case] expected_code: &str) {
    let chat = spawn_test_chat().await;

    let reply = chat
        .app
        .open_socket(&chat.sender)
        .await
        .send_message(chat.id, &body)
        .await;

    assert_eq!(reply["fields"]["body"]["code"], expected_code);
}

#[tokio::test]
async fn stranger_cannot_send() {
    let chat = spawn_test_chat().await;
    let stranger = chat.app.create_user().await;

    let reply = chat
        .app
        .open_socket(&stranger)
        .await
        .send_message(chat.id, "Hello")
        .await;

    assert_eq!(reply["code"], "not_found");
}

#[rstest]
#[tokio::test]
async fn stranger_cannot_read(#[values("", "/messages")] suffix: &str) {
    let chat = spawn_test_chat().await;

    let response = chat
        .app
        .create_user()
        .await
        .get(&format!("/conversations/{}{suffix}", chat.id))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn rate_limited_message_is_accepted_after_the_stated_delay() {
    let chat = spawn_test_chat_with(&[("RATE_LIMIT_MESSAGES_PER_MINUTE", "1")]).await;
    let mut socket = chat.app.open_socket(&chat.sender).await;
    socket.send_message(chat.id, "First").await;
    let event = create_send_event(chat.id, "second", "Second");
    let refusal = socket.submit_message(&event).await;

    chat.app.clock.advance_time(TimeDelta::seconds(
        refusal["retryAfterSeconds"].as_i64().unwrap(),
    ));
    let reply = socket.submit_message(&event).await;

    assert_eq!(
        (&refusal["code"], &reply["sequence"]),
        (&json!("rate_limited"), &json!(2))
    );
}

#[rstest]
#[case::backward("limit=2", [vec![5, 4], vec![3, 2], vec![1]])]
#[case::forward("limit=2&after=0", [vec![1, 2], vec![3, 4], vec![5]])]
#[case::gap("limit=1&after=2", [vec![3], vec![4], vec![5]])]
#[tokio::test]
async fn history_is_paged(#[case] query: &str, #[case] expected: [Vec<i64>; 3]) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["a", "b", "c", "d", "e"]).await;

    let mut pages = vec![chat.recipient.list_messages(chat.id, query).await];
    while let Some(cursor) = pages.last().unwrap()["nextCursor"].as_str() {
        let query = format!("{query}&cursor={cursor}");
        pages.push(chat.recipient.list_messages(chat.id, &query).await);
    }

    assert_eq!(
        pages.iter().map(list_sequences).collect::<Vec<_>>(),
        expected
    );
}
