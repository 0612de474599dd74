//! What a user may report: what they can see, and a match for 30 days after its end.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::types::{Target, TargetType};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    listings,
    roommates::ENDED_MATCH_RETENTION,
    validation::{FieldError, FieldErrorCode},
};

/// Answers 404 both for an unknown target and for one that `reporter` may not see.
pub async fn load_reportable_target(
    pool: &PgPool,
    reporter: &CurrentUser,
    target_type: TargetType,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Target> {
    let author_id = match target_type {
        TargetType::Listing => find_listing_owner(pool, reporter, id).await?,
        TargetType::User => find_known_user(pool, reporter.id, id, now).await?,
        TargetType::Message => find_message_sender(pool, reporter.id, id, now).await?,
    };
    let author_id = author_id.ok_or_else(|| ApiError::not_found("target"))?;
    if author_id == reporter.id {
        let message = "must not name the caller or the caller's own content";
        return Err(FieldError::new(FieldErrorCode::Invalid, message).into_api_error("targetId"));
    }
    Ok(Target {
        target_type,
        id,
        author_id,
    })
}

async fn find_listing_owner(
    pool: &PgPool,
    reporter: &CurrentUser,
    listing_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    if !listings::can_view_listing(pool, reporter, listing_id).await? {
        return Ok(None);
    }
    sqlx::query_scalar!("SELECT owner_id FROM listings WHERE id = $1", listing_id)
        .fetch_optional(pool)
        .await
}

/// A user is known from a conversation, a match, a roommate profile or an active listing.
async fn find_known_user(
    pool: &PgPool,
    reporter_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $2 AND NOT deleted AND (
             EXISTS (SELECT FROM visible_conversations WHERE user_id = $1 AND other_user_id = $2)
             OR EXISTS (
                 SELECT FROM user_matches WHERE user_id = $1 AND other_user_id = $2 AND ended_at > $3
             )
             OR find_profile_audience($1, $2) IS NOT NULL
             OR EXISTS (
                 SELECT FROM listings WHERE owner_id = $2 AND status = 'active'
                   AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($1))
             )
         )",
        reporter_id,
        user_id,
        now - ENDED_MATCH_RETENTION,
    )
    .fetch_optional(pool)
    .await
}

async fn find_message_sender(
    pool: &PgPool,
    reporter_id: Uuid,
    message_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT sender_id FROM messages
         JOIN conversation_members member USING (conversation_id)
         JOIN conversations c ON c.id = conversation_id
         LEFT JOIN matches ON matches.id = c.match_id
         WHERE messages.id = $2 AND member.user_id = $1 AND NOT is_deleted
           AND (NOT c.is_hidden OR matches.ended_at > $3)",
        reporter_id,
        message_id,
        now - ENDED_MATCH_RETENTION,
    )
    .fetch_optional(pool)
    .await
}
