//! Erases the text and the image of messages. Their rows stay.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    media,
    realtime::{ServerEvent, publish_event},
};

/// Erases one message and tells the members of its conversation.
pub async fn erase_message(
    connection: &mut PgConnection,
    message_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let erased = sqlx::query!(
        r#"UPDATE messages SET body = '', image_key = NULL, is_deleted = true
           FROM messages previous WHERE messages.id = $1 AND previous.id = $1
           RETURNING previous.conversation_id, previous.sequence, previous.image_key, ARRAY(
               SELECT user_id FROM conversation_members WHERE conversation_id = previous.conversation_id
           ) AS "member_ids!""#,
        message_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    media::delete_media(connection, erased.image_key.as_slice(), now).await?;
    let event = ServerEvent::MessageDeleted {
        conversation_id: erased.conversation_id,
        sequence: erased.sequence,
    };
    publish_event(connection, &erased.member_ids, &event).await
}

/// Erases every message that the user has sent. The caller deletes the user's files.
pub async fn erase_sent_messages(
    connection: &mut PgConnection,
    sender_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE messages SET body = '', image_key = NULL, is_deleted = true
         WHERE sender_id = $1 AND NOT is_deleted",
        sender_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
