//! Likes, passes, undo and the daily limit.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{deck::DeckViewer, matches::create_match};
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_SWIPES_PER_DAY: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SwipeAllowance {
    daily_limit: i64,
    remaining_count: i64,
    /// The next midnight in the caller's city.
    resets_at: DateTime<Utc>,
    /// Whether there is a pass to undo.
    can_undo: bool,
}

pub async fn load_allowance(
    connection: &mut PgConnection,
    viewer: &DeckViewer,
) -> sqlx::Result<SwipeAllowance> {
    let swipe_count = count_swipes_today(connection, viewer).await?;
    Ok(SwipeAllowance {
        daily_limit: MAX_SWIPES_PER_DAY,
        remaining_count: (MAX_SWIPES_PER_DAY - swipe_count).max(0),
        resets_at: viewer.day_end,
        can_undo: find_last_pass(connection, viewer.id).await?.is_some(),
    })
}

async fn count_swipes_today(
    connection: &mut PgConnection,
    viewer: &DeckViewer,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM swipes WHERE from_id = $1 AND swiped_at >= $2"#,
        viewer.id,
        viewer.day_start,
    )
    .fetch_one(connection)
    .await
}

/// Skips a student who has left the deck since, because their card cannot return.
async fn find_last_pass(
    connection: &mut PgConnection,
    viewer_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT to_id FROM swipes JOIN roommate_profiles ON user_id = to_id
         WHERE from_id = $1 AND NOT liked AND is_in_deck
           AND to_id NOT IN (SELECT user_id FROM list_hidden_users($1))
         ORDER BY swiped_at DESC, sequence DESC LIMIT 1",
        viewer_id,
    )
    .fetch_optional(connection)
    .await
}

/// Serialises one user's swipes, for the limit, and two users' swipes on each other, so that the
/// second of two simultaneous likes sees the first. The order prevents a deadlock.
pub async fn lock_profiles(connection: &mut PgConnection, user_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM roommate_profiles WHERE user_id = ANY ($1) ORDER BY user_id FOR NO KEY UPDATE",
        user_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the id of the two users' match, if they have one. A repeated swipe replaces the earlier
/// one, so a retry counts once.
pub async fn record_swipe(
    connection: &mut PgConnection,
    viewer: &DeckViewer,
    to_id: Uuid,
    liked: bool,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    lock_profiles(connection, &[viewer.id, to_id]).await?;
    let target = sqlx::query!(
        r#"SELECT matches.id AS "match_id?",
                  EXISTS (
                      SELECT FROM swipes WHERE from_id = $2 AND to_id = $1 AND liked
                  ) AS "likes_viewer!"
           FROM roommate_profiles profile
           LEFT JOIN user_matches matches ON matches.user_id = $1 AND other_user_id = $2
           WHERE profile.user_id = $2 AND ended_at IS NULL
             AND find_profile_audience($1, $2) IN ('everyone', 'matches')"#,
        viewer.id,
        to_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("roommate profile"))?;
    if target.match_id.is_some() {
        return Ok(target.match_id);
    }

    sqlx::query!(
        "INSERT INTO swipes (from_id, to_id, liked, swiped_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (from_id, to_id) DO UPDATE SET liked = $3, swiped_at = $4",
        viewer.id,
        to_id,
        liked,
        now,
    )
    .execute(&mut *connection)
    .await?;
    // The error rolls the swipe back.
    if count_swipes_today(connection, viewer).await? > MAX_SWIPES_PER_DAY {
        return Err(create_limit_error(viewer, now));
    }
    if liked && target.likes_viewer {
        return Ok(Some(create_match(connection, viewer.id, to_id, now).await?));
    }
    Ok(None)
}

fn create_limit_error(viewer: &DeckViewer, now: DateTime<Utc>) -> ApiError {
    let message = format!("limit of {MAX_SWIPES_PER_DAY} swipes a day exceeded");
    ApiError {
        retry_after_seconds: Some((viewer.day_end - now).as_seconds_f64().ceil() as i64),
        ..ApiError::new(ErrorCode::SwipeLimitReached, message)
    }
}

/// Returns the id of the student whose card comes back.
pub async fn delete_last_pass(connection: &mut PgConnection, viewer_id: Uuid) -> ApiResult<Uuid> {
    lock_profiles(connection, &[viewer_id]).await?;
    let to_id = find_last_pass(connection, viewer_id)
        .await?
        .ok_or_else(|| ApiError::not_found("pass"))?;
    sqlx::query!(
        "DELETE FROM swipes WHERE from_id = $1 AND to_id = $2",
        viewer_id,
        to_id,
    )
    .execute(connection)
    .await?;
    Ok(to_id)
}
