use chrono::TimeDelta;
use rstest::rstest;
use semestead_server::realtime::{ServerEvent, record_heartbeat};
use serde_json::{Value, json};
use tokio_tungstenite::tungstenite::Error;

use crate::support::{TestChat, TestSocket, spawn_test_chat};

async fn wait_for_presence(socket: &mut TestSocket, is_online: bool) -> Value {
    socket
        .wait_until(|event| event["type"] == "presence" && event["isOnline"] == is_online)
        .await
}

async fn get_sender_presence(chat: &TestChat) -> Value {
    let member = &chat.recipient.get_conversation(chat.id).await["otherMember"];
    json!([member["isOnline"], member["lastSeenAt"]])
}

#[tokio::test]
async fn handshake_with_invalid_token_answers_401() {
    let chat = spawn_test_chat().await;

    let result = chat.app.start_handshake("invalid").await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 401));
}

#[rstest]
#[tokio::test]
async fn malformed_frame_gets_an_error_and_keeps_the_socket(
    #[values("not json", "{}", r#"{"type":"unknown"}"#, r#"{"type":"read"}"#)] frame: &str,
) {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;

    socket.send_text(frame).await;

    assert_eq!(
        socket.drain_events("error").await[0]["code"],
        "malformed_request"
    );
}

#[tokio::test]
async fn oversized_frame_closes_only_its_socket() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;
    let mut other_socket = chat.app.open_socket(&chat.sender).await;

    socket.send_text(&"a".repeat(33 * 1024)).await;

    assert_eq!(
        socket.wait_for_event("error").await["code"],
        "payload_too_large"
    );
    assert_eq!(socket.wait_for_close().await, Some(1009));
    assert_eq!(
        other_socket.send_message(chat.id, "Hello").await["state"],
        "sent"
    );
}

#[tokio::test]
async fn client_that_stops_reading_is_disconnected() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    for _ in 0..1000 {
        let relay = chat
            .app
            .state
            .event_bus
            .relay_event(std::slice::from_ref(&chat.recipient.id), &ServerEvent::Pong);
        // Without a yield, the socket's task cannot write, as when the network is full.
        tokio::task::unconstrained(relay).await;
    }

    assert_eq!(socket.wait_for_close().await, Some(4429));
}

#[tokio::test]
async fn only_the_silent_socket_is_closed_after_60_seconds() {
    let chat = spawn_test_chat().await;
    let mut silent = chat.app.open_socket(&chat.sender).await;
    let mut active = chat.app.open_socket(&chat.sender).await;
    chat.app.clock.advance_time(TimeDelta::seconds(60));
    active.drain_events("pong").await;

    record_heartbeat(&chat.app.state).await.unwrap();

    assert_eq!(silent.wait_for_close().await, Some(4408));
    assert_eq!(active.send_message(chat.id, "Hello").await["state"], "sent");
}

#[tokio::test]
async fn sign_out_closes_the_sockets_of_that_session_on_every_instance() {
    let chat = spawn_test_chat().await;
    let second = chat.spawn_second_instance().await;
    let mut socket = second.open_socket(&chat.sender).await;
    let mut other_device = second
        .open_socket(&chat.app.create_session(&chat.sender.email).await)
        .await;

    chat.sender
        .post("/auth/sign-out")
        .await
        .assert_status_success();

    assert_eq!(socket.wait_for_close().await, Some(4401));
    assert_eq!(
        other_device.send_message(chat.id, "Hello").await["state"],
        "sent"
    );
}

#[tokio::test]
async fn suspension_closes_the_sockets() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;

    chat.app.suspend_user(&chat.sender, "Scam").await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[rstest]
#[case::short("Hello".to_owned())]
#[case::two_thousand_emoji("🏠".repeat(2000))]
#[case::two_thousand_quotes("\"".repeat(2000))]
#[tokio::test]
async fn message_crosses_instances(#[case] body: String) {
    let chat = spawn_test_chat().await;
    let second = chat.spawn_second_instance().await;
    let mut socket = second.open_socket(&chat.recipient).await;

    chat.send_messages(&[&body]).await;

    assert_eq!(
        socket.wait_for_event("message.new").await["message"]["body"],
        body
    );
}

#[tokio::test]
async fn typing_crosses_instances() {
    let chat = spawn_test_chat().await;
    let second = chat.spawn_second_instance().await;
    let mut socket = second.open_socket(&chat.recipient).await;

    chat.app
        .open_socket(&chat.sender)
        .await
        .send_typing(chat.id)
        .await;

    let expected = json!({ "type": "typing", "conversationId": chat.id, "userId": chat.sender.id });
    assert_eq!(socket.wait_for_event("typing").await, expected);
}

#[tokio::test]
async fn repeated_typing_within_a_second_is_dropped() {
    let chat = spawn_test_chat().await;
    let mut recipient = chat.app.open_socket(&chat.recipient).await;
    let mut sender = chat.app.open_socket(&chat.sender).await;

    sender.send_typing(chat.id).await;
    sender.send_typing(chat.id).await;

    assert_eq!(recipient.drain_events("typing").await.len(), 1);
}

#[rstest]
#[case::shown(true, json!("2027-03-01T12:00:05Z"))]
#[case::hidden(false, json!(null))]
#[tokio::test]
async fn going_offline_announces_last_seen_by_setting(
    #[case] show_last_seen: bool,
    #[case] expected: Value,
) {
    let chat = spawn_test_chat().await;
    chat.sender
        .patch("/me")
        .json(&json!({ "showLastSeen": show_last_seen }))
        .await
        .assert_status_ok();
    let second = chat.spawn_second_instance().await;
    let mut observer = second.open_socket(&chat.recipient).await;
    let socket = chat.app.open_socket(&chat.sender).await;
    wait_for_presence(&mut observer, true).await;
    chat.app.clock.advance_time(TimeDelta::seconds(5));

    drop(socket);

    assert_eq!(
        wait_for_presence(&mut observer, false).await["lastSeenAt"],
        expected
    );
    assert_eq!(get_sender_presence(&chat).await, json!([false, expected]));
}

#[tokio::test]
async fn user_stays_online_while_another_socket_is_open() {
    let chat = spawn_test_chat().await;
    let _remaining_socket = chat.app.open_socket(&chat.sender).await;
    let other_session = chat.app.create_session(&chat.sender.email).await;
    let mut socket = chat.app.open_socket(&other_session).await;

    other_session
        .post("/auth/sign-out")
        .await
        .assert_status_success();
    socket.wait_for_close().await;

    assert_eq!(get_sender_presence(&chat).await, json!([true, null]));
}

#[tokio::test]
async fn users_of_an_instance_without_heartbeat_go_offline() {
    let chat = spawn_test_chat().await;
    let second = chat.spawn_second_instance().await;
    let _socket = second.open_socket(&chat.sender).await;
    let mut observer = chat.app.open_socket(&chat.recipient).await;
    chat.app.clock.advance_time(TimeDelta::seconds(30));

    record_heartbeat(&chat.app.state).await.unwrap();

    assert_eq!(
        wait_for_presence(&mut observer, false).await["userId"],
        json!(chat.sender.id)
    );
}

#[tokio::test]
async fn instance_that_was_taken_for_dead_makes_its_clients_reconnect() {
    let chat = spawn_test_chat().await;
    let second = chat.spawn_second_instance().await;
    let mut socket = second.open_socket(&chat.sender).await;
    chat.app.clock.advance_time(TimeDelta::seconds(30));
    record_heartbeat(&chat.app.state).await.unwrap();

    record_heartbeat(&second.state).await.unwrap();

    assert_eq!(socket.wait_for_close().await, Some(1012));
}

#[tokio::test]
async fn lost_listener_connection_makes_clients_resynchronize() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;

    let terminate_listener = sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );
    terminate_listener.execute(&chat.app.pool).await.unwrap();

    assert_eq!(socket.wait_for_close().await, Some(1012));
}

#[tokio::test]
async fn shutdown_closes_sockets_and_clears_their_presence() {
    let mut chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;

    chat.app.state.shutdown.cancel();
    (&mut chat.event_bus).await.unwrap();

    assert_eq!(socket.wait_for_close().await, Some(1012));
    assert_eq!(get_sender_presence(&chat).await[0], false);
}

#[tokio::test]
async fn unacknowledged_message_is_published_again() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    chat.app
        .send_notifications_after(TimeDelta::seconds(3))
        .await;

    assert_eq!(
        socket.wait_for_event("message.new").await["message"]["body"],
        "Hello"
    );
}
