//! Reads messages. The callers check that the viewer is a member.

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::{Message, MessageEvent, MessageState};
use crate::pagination::{Page, PageRequest};

/// Sequence numbers have no gaps, so a page is a range of them.
pub async fn list_messages(
    pool: &PgPool,
    conversation_id: Uuid,
    last_sequence: i32,
    after_sequence: Option<i32>,
    page: &PageRequest<i32>,
) -> sqlx::Result<Page<Message>> {
    let row_limit = page.row_limit() as usize;
    let sequences: Vec<i32> = match after_sequence {
        Some(after) => {
            let first = page.after.unwrap_or(after).max(0).saturating_add(1);
            (first..=last_sequence).take(row_limit).collect()
        }
        None => {
            let end = page.after.unwrap_or(i32::MAX).min(last_sequence + 1);
            (1..end).rev().take(row_limit).collect()
        }
    };
    let positions: Vec<_> = sequences
        .iter()
        .map(|&sequence| (conversation_id, sequence))
        .collect();
    let messages = load_messages(pool, &positions).await?;
    Ok(page.build_page(messages, |message| message.sequence))
}

/// Returns the messages in the order of `positions`, which are conversation ids with sequences.
pub async fn load_messages(
    executor: impl PgExecutor<'_>,
    positions: &[(Uuid, i32)],
) -> sqlx::Result<Vec<Message>> {
    let (conversation_ids, sequences): (Vec<Uuid>, Vec<i32>) = positions.iter().copied().unzip();
    sqlx::query!(
        r#"SELECT id, m.conversation_id, m.sequence, sender_id, client_message_id, body, image_key,
                  is_deleted, event AS "event: MessageEvent", viewing_id, sent_at,
                  CASE
                      WHEN m.sequence <= read_sequence THEN 'read'
                      WHEN m.sequence <= delivered_sequence THEN 'delivered'
                      ELSE 'sent'
                  END::message_state AS "state!: MessageState"
           FROM unnest($1::uuid[], $2::integer[])
               WITH ORDINALITY AS requested (conversation_id, sequence, position)
           JOIN messages m USING (conversation_id, sequence)
           JOIN conversation_members recipient
               ON recipient.conversation_id = m.conversation_id AND recipient.user_id <> sender_id
           ORDER BY position"#,
        &conversation_ids,
        &sequences,
    )
    .map(|row| Message {
        id: row.id,
        conversation_id: row.conversation_id,
        sequence: row.sequence,
        sender_id: row.sender_id,
        client_message_id: row.client_message_id,
        body: row.body,
        image_key: row.image_key,
        is_deleted: row.is_deleted,
        event: row.event,
        viewing_id: row.viewing_id,
        sent_at: row.sent_at,
        state: row.state,
        scam_warning: None,
    })
    .fetch_all(executor)
    .await
}

pub async fn load_message_by_client_id(
    pool: &PgPool,
    sender_id: Uuid,
    client_message_id: &str,
) -> sqlx::Result<Message> {
    let row = sqlx::query!(
        "SELECT conversation_id, sequence FROM messages
         WHERE sender_id = $1 AND client_message_id = $2",
        sender_id,
        client_message_id,
    )
    .fetch_one(pool)
    .await?;
    let mut messages = load_messages(pool, &[(row.conversation_id, row.sequence)]).await?;
    messages.pop().ok_or(sqlx::Error::RowNotFound)
}
