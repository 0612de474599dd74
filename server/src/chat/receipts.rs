//! Delivery and read receipts, and typing. Events for an unknown conversation are ignored.

use uuid::Uuid;

use super::{MessageState, unacknowledged::PUSH_DELAY};
use crate::{realtime::ServerEvent, state::AppState};

/// Raises the user's high-water mark for `new_state`, which is `Delivered` or `Read`.
pub async fn record_receipt(
    state: &AppState,
    user_id: Uuid,
    conversation_id: Uuid,
    new_state: MessageState,
    sequence: i32,
) -> sqlx::Result<()> {
    // If later messages are still unacknowledged, their push gets the full delay.
    let row = sqlx::query!(
        r#"UPDATE conversation_members member SET
               delivered_sequence = greatest(member.delivered_sequence, c.sequence),
               read_sequence = CASE WHEN $4 THEN c.sequence ELSE member.read_sequence END,
               push_due_at = CASE
                   WHEN c.sequence < member.incoming_sequence AND push_due_at IS NOT NULL
                   THEN $5::timestamptz
               END,
               mail_due_at = CASE
                   WHEN NOT $4 OR c.sequence < member.incoming_sequence THEN mail_due_at
               END
           FROM (
               SELECT least($3, last_sequence) AS sequence, is_open FROM visible_conversations
               WHERE conversation_id = $1 AND user_id = $2
           ) AS c
           WHERE conversation_id = $1 AND user_id = $2
             AND c.sequence > CASE WHEN $4 THEN member.read_sequence ELSE member.delivered_sequence END
           RETURNING c.sequence AS "sequence!", CASE WHEN is_open THEN other_user_id END AS other_user_id"#,
        conversation_id,
        user_id,
        sequence,
        new_state == MessageState::Read,
        state.now() + PUSH_DELAY,
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(row) = row {
        let event = ServerEvent::MessageState {
            conversation_id,
            user_id,
            state: new_state,
            sequence: row.sequence,
            client_message_id: None,
        };
        let user_ids: Vec<Uuid> = row.other_user_id.into_iter().chain([user_id]).collect();
        state.event_bus.relay_event(&user_ids, &event).await;
    }
    Ok(())
}

pub async fn relay_typing(
    state: &AppState,
    user_id: Uuid,
    conversation_id: Uuid,
) -> sqlx::Result<()> {
    let recipient_id = sqlx::query_scalar!(
        r#"SELECT other_user_id AS "other_user_id!" FROM visible_conversations
           WHERE conversation_id = $1 AND user_id = $2 AND shares_presence"#,
        conversation_id,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(recipient_id) = recipient_id {
        let event = ServerEvent::Typing {
            conversation_id,
            user_id,
        };
        state.event_bus.relay_event(&[recipient_id], &event).await;
    }
    Ok(())
}
