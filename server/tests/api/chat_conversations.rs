use chrono::TimeDelta;
use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, spawn_test_chat};

#[rstest]
#[tokio::test]
async fn receipt_reaches_the_sender(#[values("delivered", "read")] state: &str) {
    let chat = spawn_test_chat().await;
    let mut sender = chat.app.open_socket(&chat.sender).await;
    sender.send_message(chat.id, "Hello").await;

    chat.app
        .open_socket(&chat.recipient)
        .await
        .send_receipt(state, chat.id, 1)
        .await;

    let event = sender.wait_for_event("message.state").await;
    assert_eq!(
        [&event["state"], &event["userId"]],
        [&json!(state), &json!(chat.recipient.id)]
    );
}

#[tokio::test]
async fn history_shows_the_state_of_each_message() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["a", "b", "c"]).await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;
    socket.send_receipt("delivered", chat.id, 2).await;
    socket.send_receipt("read", chat.id, 1).await;

    let page = chat.sender.list_messages(chat.id, "after=0").await;

    let states: Vec<_> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| &item["state"])
        .collect();
    assert_eq!(states, ["read", "delivered", "sent"]);
}

#[rstest]
#[case::never_moves_back(&[2, 1], 2)]
#[case::stops_at_last_message(&[99], 3)]
#[tokio::test]
async fn read_mark_is_a_high_water_mark(#[case] sequences: &[i32], #[case] expected: i32) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["a", "b", "c"]).await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    for &sequence in sequences {
        socket.send_receipt("read", chat.id, sequence).await;
    }

    assert_eq!(
        chat.recipient.get_conversation(chat.id).await["readSequence"],
        expected
    );
}

#[tokio::test]
async fn unread_count_has_only_incoming_messages_after_the_read_mark() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["a", "b", "c"]).await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    socket.send_receipt("read", chat.id, 1).await;
    socket.send_message(chat.id, "Reply").await;

    assert_eq!(chat.recipient.count_unread_messages().await, 2);
}

#[tokio::test]
async fn conversations_are_paged_by_last_message() {
    let chat = spawn_test_chat().await;
    let other = chat.app.create_user().await;
    let older_id = chat
        .app
        .create_match_conversation(&chat.recipient, &other)
        .await;
    chat.app
        .open_socket(&other)
        .await
        .send_message(older_id, "Older")
        .await;
    chat.app.clock.advance_time(TimeDelta::seconds(1));
    chat.send_messages(&["Newer"]).await;

    let first = chat
        .recipient
        .get("/conversations?limit=1")
        .await
        .expect_json();
    let path = format!(
        "/conversations?cursor={}",
        first["nextCursor"].as_str().unwrap()
    );
    let second = chat.recipient.get(&path).await.expect_json();

    let bodies = [first, second].map(|page| page["items"][0]["lastMessage"]["body"].clone());
    assert_eq!(bodies, ["Newer", "Older"]);
}

#[rstest]
#[case("roommate", 1)]
#[case("listing", 0)]
#[tokio::test]
async fn conversations_are_filtered_by_kind(#[case] kind: &str, #[case] expected_count: usize) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;

    let page = chat
        .recipient
        .get(&format!("/conversations?kind={kind}"))
        .await
        .expect_json();

    assert_eq!(page["items"].as_array().unwrap().len(), expected_count);
}
