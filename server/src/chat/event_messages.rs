//! Messages that record an event and have no text. They are ordered, counted as unread and pushed
//! like any other message.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    messages::load_messages,
    unacknowledged::{MAIL_DELAY, PUSH_DELAY},
};
use crate::realtime::{ServerEvent, publish_event};

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_event", rename_all = "snake_case")]
pub enum MessageEvent {
    ViewingOffered,
    ViewingBooked,
    ViewingCancelled,
    ListingRented,
}

pub struct NewEventMessage {
    pub conversation_id: Uuid,
    pub sender_id: Uuid,
    pub event: MessageEvent,
    pub viewing_id: Option<Uuid>,
}

/// Does nothing if the conversation is closed for either member.
pub async fn store_event_message(
    connection: &mut PgConnection,
    message: NewEventMessage,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let stored = sqlx::query!(
        r#"WITH conversation AS (
               UPDATE conversations SET last_sequence = last_sequence + 1, last_message_at = $6
               WHERE id = $2 AND 2 = (
                   SELECT count(*) FROM visible_conversations WHERE conversation_id = $2 AND is_open
               )
               RETURNING last_sequence
           ), message AS (
               INSERT INTO messages (id, conversation_id, sequence, sender_id, client_message_id,
                                     body, event, viewing_id, sent_at)
               SELECT $1::uuid, $2, last_sequence, $3, $1::uuid::text, '', $4, $5, $6 FROM conversation
           )
           UPDATE conversation_members SET
               incoming_sequence = last_sequence,
               push_due_at = coalesce(push_due_at, $7),
               mail_due_at = CASE WHEN read_sequence >= incoming_sequence THEN $8 ELSE mail_due_at END
           FROM conversation WHERE conversation_id = $2 AND other_user_id = $3
           RETURNING user_id AS recipient_id, incoming_sequence AS sequence"#,
        Uuid::now_v7(),
        message.conversation_id,
        message.sender_id,
        message.event as _,
        message.viewing_id,
        now,
        now + PUSH_DELAY,
        now + MAIL_DELAY,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(stored) = stored else { return Ok(()) };
    let member_ids = [stored.recipient_id, message.sender_id];
    let positions = [(message.conversation_id, stored.sequence)];
    for message in load_messages(&mut *connection, &positions).await? {
        let event = ServerEvent::MessageNew { message };
        publish_event(&mut *connection, &member_ids, &event).await?;
    }
    Ok(())
}
