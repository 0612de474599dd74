//! Writes that share a transaction stay independent of each other.

use futures_util::future::{join_all, try_join_all};
use semestead_server::chat::{MessageState, NewMessage, record_receipt, send_message};
use sqlx::{Postgres, Transaction};
use uuid::Uuid;

use crate::support::{TestChat, TestSocket, create_send_event, spawn_test_chat};

/// With this many, some share a batch worker with any given conversation.
const CONVERSATION_COUNT: usize = 16;

/// Returns new conversations with the chat's recipient, each with a socket of its other member.
async fn open_conversations(chat: &TestChat) -> Vec<(Uuid, TestSocket)> {
    let mut conversations = Vec::new();
    for _ in 0..CONVERSATION_COUNT {
        let user = chat.app.create_user().await;
        let id = chat.app.create_match_conversation(&user, &chat.recipient);
        conversations.push((id.await, chat.app.open_socket(&user).await));
    }
    conversations
}

async fn lock_conversation(chat: &TestChat) -> Transaction<'static, Postgres> {
    let mut transaction = chat.app.pool.begin().await.unwrap();
    let query = sqlx::query("SELECT FROM conversations WHERE id = $1 FOR UPDATE").bind(chat.id);
    query.execute(&mut *transaction).await.unwrap();
    transaction
}

/// Returns the sequence number of each message, or `None` if it is refused. A test has one thread,
/// so all are queued before the worker runs, and they form one batch.
async fn send_batch(chat: &TestChat, sends: &[(Uuid, &str)]) -> Vec<Option<i32>> {
    let results = sends.iter().map(async |&(sender_id, client_message_id)| {
        let message = NewMessage {
            conversation_id: chat.id,
            client_message_id: client_message_id.to_owned(),
            body: "Hello".to_owned(),
            image_key: None,
        };
        let result = send_message(&chat.app.state, sender_id, &message).await;
        result.ok().map(|message| message.sequence)
    });
    join_all(results).await
}

#[tokio::test]
async fn refusal_in_a_batch_leaves_the_other_messages_stored() {
    let chat = spawn_test_chat().await;
    let stranger = chat.app.create_user().await;
    let sends = [
        (chat.sender.id, "a"),
        (stranger.id, "b"),
        (chat.recipient.id, "c"),
    ];

    assert_eq!(send_batch(&chat, &sends).await, [Some(1), None, Some(2)]);
}

#[tokio::test]
async fn resend_in_the_same_batch_returns_the_original() {
    let chat = spawn_test_chat().await;
    let sends = [(chat.sender.id, "a"), (chat.sender.id, "a")];

    assert_eq!(send_batch(&chat, &sends).await, [Some(1), Some(1)]);
}

#[tokio::test]
async fn two_receipts_of_one_member_in_a_batch_both_count() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["First", "Second"]).await;
    let receipts = [(MessageState::Delivered, 2), (MessageState::Read, 1)];

    let results = receipts.map(|(new_state, sequence)| {
        record_receipt(
            &chat.app.state,
            chat.recipient.id,
            chat.id,
            new_state,
            sequence,
        )
    });
    try_join_all(results).await.unwrap();

    let messages = &chat.sender.list_messages(chat.id, "after=0").await["items"];
    assert_eq!(
        [&messages[0]["state"], &messages[1]["state"]],
        ["read", "delivered"]
    );
}

#[tokio::test]
async fn concurrent_senders_get_their_own_sequence_numbers() {
    let chat = spawn_test_chat().await;
    let mut conversations = open_conversations(&chat).await;
    for (message_count, (id, socket)) in conversations.iter_mut().enumerate() {
        for _ in 0..message_count {
            socket.send_message(*id, "Earlier").await;
        }
    }

    let sends = conversations
        .iter_mut()
        .map(|(id, socket)| socket.send_message(*id, "Hello"));
    let replies = join_all(sends).await;

    for (index, reply) in replies.iter().enumerate() {
        assert_eq!(reply["sequence"], index + 1);
    }
}

#[tokio::test]
async fn locked_conversation_does_not_block_the_others() {
    let chat = spawn_test_chat().await;
    let conversations = open_conversations(&chat).await;
    let mut blocked_socket = chat.app.open_socket(&chat.sender).await;
    let _lock = lock_conversation(&chat).await;

    let event = create_send_event(chat.id, "blocked", "Hello");
    blocked_socket.send_event(&event).await;

    for (id, mut socket) in conversations {
        assert_eq!(socket.send_message(id, "Hello").await["state"], "sent");
    }
}

#[tokio::test]
async fn message_is_stored_when_its_conversation_is_unlocked() {
    let chat = spawn_test_chat().await;
    let conversations = open_conversations(&chat).await;
    let mut blocked_socket = chat.app.open_socket(&chat.sender).await;
    let lock = lock_conversation(&chat).await;
    let event = create_send_event(chat.id, "blocked", "Hello");
    blocked_socket.send_event(&event).await;
    // These replies follow the failure of the blocked message's batch.
    for (id, mut socket) in conversations {
        socket.send_message(id, "Hello").await;
    }

    lock.rollback().await.unwrap();

    let reply = blocked_socket.wait_until(|reply| reply["clientMessageId"] == "blocked");
    assert_eq!(reply.await["state"], "sent");
}
