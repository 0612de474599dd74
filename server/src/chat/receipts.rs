//! Delivery and read receipts, and typing. Events for an unknown conversation are ignored.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    MessageState,
    batching::{BatchedWrite, collect_column},
    unacknowledged::PUSH_DELAY,
};
use crate::{realtime::ServerEvent, state::AppState};

/// Raises the user's high-water mark for `new_state`, which is `Delivered` or `Read`.
pub async fn record_receipt(
    state: &AppState,
    user_id: Uuid,
    conversation_id: Uuid,
    new_state: MessageState,
    sequence: i32,
) -> sqlx::Result<()> {
    let write = ReceiptWrite {
        conversation_id,
        user_id,
        sequence,
        is_read: new_state == MessageState::Read,
        push_at: state.now() + PUSH_DELAY,
    };
    let result = state.receipt_queue.commit_write(write).await?;
    if let Some(sequence) = result.new_sequence {
        let event = ServerEvent::MessageState {
            conversation_id,
            user_id,
            state: new_state,
            sequence,
            client_message_id: None,
        };
        let user_ids: Vec<Uuid> = result.notified_id.into_iter().chain([user_id]).collect();
        state.event_bus.relay_event(&user_ids, &event).await;
    }
    Ok(())
}

pub struct ReceiptWrite {
    conversation_id: Uuid,
    user_id: Uuid,
    sequence: i32,
    is_read: bool,
    push_at: DateTime<Utc>,
}

pub struct ReceiptResult {
    /// `None` if the mark has not moved.
    new_sequence: Option<i32>,
    /// The other member, if the conversation is open.
    notified_id: Option<Uuid>,
}

impl BatchedWrite for ReceiptWrite {
    type Output = ReceiptResult;

    fn get_conversation_id(&self) -> Uuid {
        self.conversation_id
    }

    async fn execute_batch(
        connection: &mut PgConnection,
        batch: &[Self],
    ) -> sqlx::Result<Vec<ReceiptResult>> {
        sqlx::query_as!(
            ReceiptResult,
            "SELECT new_sequence, notified_id
             FROM unnest($1::uuid[], $2::uuid[], $3::integer[], $4::boolean[], $5::timestamptz[])
                 WITH ORDINALITY AS batch (conversation_id, user_id, sequence, is_read, push_at, position),
                 record_receipt(conversation_id, user_id, sequence, is_read, push_at)
             ORDER BY position",
            &collect_column(batch, |write| write.conversation_id),
            &collect_column(batch, |write| write.user_id),
            &collect_column(batch, |write| write.sequence),
            &collect_column(batch, |write| write.is_read),
            &collect_column(batch, |write| write.push_at),
        )
        .fetch_all(connection)
        .await
    }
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
