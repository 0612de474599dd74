use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Message, MessageState, NewMessage,
    batching::{BatchedWrite, collect_column},
    messages::load_message_by_client_id,
    unacknowledged::{MAIL_DELAY, PUSH_DELAY},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    media,
    rate_limits::{Counter, RateLimit},
    realtime::ServerEvent,
    state::AppState,
    validation::{FieldErrors, is_blank, validate_multiline, validate_single_line},
};

const MAX_BODY_LENGTH: usize = 2000;
const MAX_CLIENT_MESSAGE_ID_LENGTH: usize = 64;

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "send_outcome", rename_all = "snake_case")]
enum SendOutcome {
    Stored,
    Duplicate,
    NotFound,
    Closed,
    RateLimited,
    UploadExpired,
}

/// The function `store_message` sets the fields that its outcome needs.
pub struct SendResult {
    outcome: SendOutcome,
    recipient_id: Option<Uuid>,
    sequence: Option<i32>,
    retry_at: Option<DateTime<Utc>>,
}

/// Commits the message and publishes it. A retry returns the original, and tells only the sender.
pub async fn send_message(
    state: &AppState,
    sender_id: Uuid,
    request: &NewMessage,
) -> ApiResult<Message> {
    let draft = build_message(request, sender_id, state.now())?;
    let counter = Counter::new(state, RateLimit::MESSAGES, sender_id);
    let write = MessageWrite {
        draft: draft.clone(),
        counter: counter.clone(),
    };
    match state.message_queue.commit_write(write).await? {
        SendResult {
            outcome: SendOutcome::Stored,
            recipient_id: Some(recipient_id),
            sequence: Some(sequence),
            ..
        } => {
            let message = Message { sequence, ..draft };
            relay_to_members(state, &message, recipient_id).await;
            Ok(message)
        }
        SendResult {
            outcome: SendOutcome::Duplicate,
            ..
        } => {
            let original =
                load_message_by_client_id(&state.pool, sender_id, &draft.client_message_id).await?;
            relay_message(state, &[sender_id], original.clone()).await;
            Ok(original)
        }
        refusal => Err(convert_refusal(refusal, &draft, &counter)),
    }
}

/// Both members share one event, unless the recipient's copy has a scam warning.
async fn relay_to_members(state: &AppState, message: &Message, recipient_id: Uuid) {
    let received = message.clone().present_to(recipient_id);
    if received.scam_warning.is_none() {
        relay_message(state, &[recipient_id, message.sender_id], received).await;
    } else {
        relay_message(state, &[recipient_id], received).await;
        relay_message(state, &[message.sender_id], message.clone()).await;
    }
}

async fn relay_message(state: &AppState, user_ids: &[Uuid], message: Message) {
    let event = ServerEvent::MessageNew { message };
    state.event_bus.relay_event(user_ids, &event).await;
}

/// The database assigns the sequence number.
fn build_message(request: &NewMessage, sender_id: Uuid, now: DateTime<Utc>) -> ApiResult<Message> {
    let mut errors = FieldErrors::default();
    let client_message_id = errors.check_field(
        "clientMessageId",
        validate_single_line(&request.client_message_id, MAX_CLIENT_MESSAGE_ID_LENGTH),
    );
    let body = if request.image_key.is_some() && is_blank(&request.body) {
        Some(String::new())
    } else {
        errors.check_field("body", validate_multiline(&request.body, MAX_BODY_LENGTH))
    };
    let (client_message_id, body) = client_message_id.zip(body).ok_or(errors)?;
    Ok(Message {
        id: Uuid::now_v7(),
        conversation_id: request.conversation_id,
        sequence: 0,
        sender_id,
        client_message_id,
        body,
        image_key: request.image_key,
        is_deleted: false,
        event: None,
        viewing_id: None,
        sent_at: now,
        state: MessageState::Sent,
        scam_warning: None,
    })
}

pub struct MessageWrite {
    draft: Message,
    counter: Counter,
}

impl BatchedWrite for MessageWrite {
    type Output = SendResult;

    fn get_conversation_id(&self) -> Uuid {
        self.draft.conversation_id
    }

    async fn execute_batch(
        connection: &mut PgConnection,
        batch: &[Self],
    ) -> sqlx::Result<Vec<SendResult>> {
        sqlx::query_as!(
            SendResult,
            r#"SELECT outcome AS "outcome!: _", recipient_id, new_sequence AS sequence, retry_at
               FROM unnest(
                   $1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::uuid[],
                   $7::timestamptz[], $8::timestamptz[], $9::timestamptz[],
                   $10::bytea[], $11::bigint[], $12::timestamptz[]
               ) WITH ORDINALITY AS batch (
                   id, conversation_id, sender_id, client_id, body, image_key,
                   sent_at, push_at, mail_at, limit_key, limit_count, window_end, position
               ), store_message(
                   id, conversation_id, sender_id, client_id, body, image_key,
                   sent_at, push_at, mail_at, limit_key, limit_count, window_end
               )
               ORDER BY position"#,
            &collect_column(batch, |write| write.draft.id),
            &collect_column(batch, |write| write.draft.conversation_id),
            &collect_column(batch, |write| write.draft.sender_id),
            &collect_column(batch, |write| write.draft.client_message_id.clone()),
            &collect_column(batch, |write| write.draft.body.clone()),
            &collect_column(batch, |write| write.draft.image_key) as _,
            &collect_column(batch, |write| write.draft.sent_at),
            &collect_column(batch, |write| write.draft.sent_at + PUSH_DELAY),
            &collect_column(batch, |write| write.draft.sent_at + MAIL_DELAY),
            &collect_column(batch, |write| write.counter.key.clone()),
            &collect_column(batch, |write| write.counter.max_count),
            &collect_column(batch, |write| write.draft.sent_at + write.counter.window),
        )
        .fetch_all(connection)
        .await
    }
}

fn convert_refusal(result: SendResult, draft: &Message, counter: &Counter) -> ApiError {
    match (result.outcome, result.retry_at, draft.image_key) {
        (SendOutcome::NotFound, ..) => ApiError::not_found("conversation"),
        (SendOutcome::Closed, ..) => ApiError::new(
            ErrorCode::ConversationClosed,
            "conversation takes no more messages",
        ),
        (SendOutcome::RateLimited, Some(retry_at), _) => {
            counter.create_error(retry_at - draft.sent_at)
        }
        (SendOutcome::UploadExpired, _, Some(key)) => {
            media::create_expired_error(key).into_api_error("imageKey")
        }
        (outcome, ..) => {
            ApiError::internal(format!("store_message gave {outcome:?} without its fields"))
        }
    }
}
