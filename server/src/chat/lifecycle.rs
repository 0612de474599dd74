//! Creates and closes conversations.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::conversations::find_last_sequence;
use crate::{
    error::{ApiError, ApiResult},
    rate_limits::{RateLimit, enforce_rate_limit},
    realtime::{ServerEvent, publish_event},
    state::AppState,
    validation::{FieldError, FieldErrorCode},
};

/// Returns the enquirer's conversation about the listing. A new one needs an active listing.
pub(super) async fn open_listing_conversation(
    state: &AppState,
    enquirer_id: Uuid,
    listing_id: Uuid,
) -> ApiResult<Uuid> {
    let listing = sqlx::query!(
        r#"SELECT owner_id, c.id AS "conversation_id?",
                  status = 'active'
                      AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($2)) AS "is_offered!"
           FROM listings
           LEFT JOIN conversations c ON c.listing_id = listings.id AND c.enquirer_id = $2
           WHERE listings.id = $1"#,
        listing_id,
        enquirer_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("listing"))?;
    if listing.owner_id == enquirer_id {
        let error = FieldError::new(FieldErrorCode::Invalid, "must name another user's listing");
        return Err(error.into_api_error("listingId"));
    }
    match listing.conversation_id {
        Some(id) => Ok(id),
        None if listing.is_offered => {
            create_listing_conversation(state, listing_id, enquirer_id, listing.owner_id).await
        }
        None => Err(ApiError::not_found("listing")),
    }
}

async fn create_listing_conversation(
    state: &AppState,
    listing_id: Uuid,
    enquirer_id: Uuid,
    owner_id: Uuid,
) -> ApiResult<Uuid> {
    let mut transaction = state.pool.begin().await?;
    enforce_rate_limit(
        &mut *transaction,
        state,
        RateLimit::CONVERSATIONS,
        enquirer_id,
    )
    .await?;
    // The update changes nothing. It makes the statement return a concurrent request's row.
    let id = sqlx::query_scalar!(
        "INSERT INTO conversations (id, listing_id, enquirer_id, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (listing_id, enquirer_id) DO UPDATE SET created_at = conversations.created_at
         RETURNING id",
        Uuid::new_v4(),
        listing_id,
        enquirer_id,
        state.now(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    insert_members(&mut transaction, id, [enquirer_id, owner_id]).await?;
    transaction.commit().await?;
    Ok(id)
}

/// Call it in the transaction that creates the match. Returns the conversation's id.
pub async fn create_match_conversation(
    connection: &mut PgConnection,
    match_id: Uuid,
    member_ids: [Uuid; 2],
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO conversations (id, match_id, created_at) VALUES ($1, $2, $3)",
        id,
        match_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    insert_members(connection, id, member_ids).await?;
    Ok(id)
}

async fn insert_members(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    [first_id, second_id]: [Uuid; 2],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO conversation_members (conversation_id, user_id, other_user_id)
         VALUES ($1, $2, $3), ($1, $3, $2) ON CONFLICT DO NOTHING",
        conversation_id,
        first_id,
        second_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn find_match_conversation(pool: &PgPool, match_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!("SELECT id FROM conversations WHERE match_id = $1", match_id)
        .fetch_optional(pool)
        .await?
        .ok_or_else(|| ApiError::not_found("conversation"))
}

/// Refuses further messages for good, and with `is_hidden` removes the conversation for both
/// members. If a block is the cause, insert it first: the blocked member then gets no event.
pub async fn close_conversation(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    is_hidden: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversations SET is_closed = true, is_hidden = is_hidden OR $2 WHERE id = $1",
        conversation_id,
        is_hidden,
    )
    .execute(&mut *connection)
    .await?;
    let user_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM conversation_members WHERE conversation_id = $1
           EXCEPT
           SELECT user_id FROM visible_conversations WHERE conversation_id = $1 AND status = 'open'"#,
        conversation_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_event(
        connection,
        &user_ids,
        &ServerEvent::ConversationClosed { conversation_id },
    )
    .await
}

/// Tells those who talk to `other_user_id`, or only `recipient_id` among them, that a block, a
/// suspension or a deletion has closed their conversations. Call it after that change.
pub async fn announce_closed_conversations(
    connection: &mut PgConnection,
    other_user_id: Uuid,
    recipient_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT conversation_id AS "conversation_id!", user_id AS "user_id!"
           FROM visible_conversations
           WHERE conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = $1)
             AND other_user_id = $1 AND ($2::uuid IS NULL OR user_id = $2)"#,
        other_user_id,
        recipient_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for row in rows {
        let event = ServerEvent::ConversationClosed {
            conversation_id: row.conversation_id,
        };
        publish_event(&mut *connection, &[row.user_id], &event).await?;
    }
    Ok(())
}

/// False also for a conversation that is hidden from the user.
pub async fn is_conversation_member(
    pool: &PgPool,
    user_id: Uuid,
    conversation_id: Uuid,
) -> sqlx::Result<bool> {
    Ok(find_last_sequence(pool, user_id, conversation_id)
        .await?
        .is_some())
}
