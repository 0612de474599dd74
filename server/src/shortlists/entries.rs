//! Changes to a shortlist. Each locks the match, so that none can outlive the match's end.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    realtime::{ServerEvent, publish_event},
};

const MAX_ENTRY_COUNT: i64 = 30;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "shortlist_vote", rename_all = "lowercase")]
pub enum ShortlistVote {
    Yes,
    No,
}

/// Locks the user's active match, and tells both members of a change when the transaction commits.
pub async fn begin_change(
    connection: &mut PgConnection,
    user_id: Uuid,
    match_id: Uuid,
) -> ApiResult<()> {
    let members = sqlx::query!(
        "SELECT first_user_id, second_user_id FROM matches
         WHERE id = $1 AND ended_at IS NULL AND id IN (SELECT id FROM list_active_matches($2))
         FOR NO KEY UPDATE",
        match_id,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("shortlist"))?;
    let user_ids = [members.first_user_id, members.second_user_id];
    Ok(publish_event(
        connection,
        &user_ids,
        &ServerEvent::ShortlistChanged { match_id },
    )
    .await?)
}

/// `begin_change` for the match of an entry.
pub async fn begin_entry_change(
    connection: &mut PgConnection,
    user_id: Uuid,
    entry_id: Uuid,
) -> ApiResult<()> {
    let match_id = sqlx::query_scalar!(
        "SELECT match_id FROM shortlist_entries WHERE id = $1",
        entry_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("shortlist"))?;
    begin_change(connection, user_id, match_id).await
}

/// Returns the entry's id. A listing that is already on the shortlist keeps its entry. Only the
/// entries that the user sees count toward the limit, because they cannot remove the others.
pub async fn insert_entry(
    connection: &mut PgConnection,
    user_id: Uuid,
    match_id: Uuid,
    listing_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    // The lock keeps a concurrent deletion from failing the foreign key.
    sqlx::query_scalar!(
        "SELECT id FROM listings
         WHERE id = $1 AND status = 'active'
           AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($2))
         FOR KEY SHARE",
        listing_id,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("listing"))?;
    let entry_id = sqlx::query_scalar!(
        "INSERT INTO shortlist_entries (id, match_id, listing_id, added_by, added_at)
         SELECT $1, $2, $3, $4, $5
         FROM shortlist_entries JOIN listings ON listings.id = listing_id
         WHERE match_id = $2 AND approval <> 'missing'
           AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($4))
         HAVING count(*) < $6 OR bool_or(listing_id = $3)
         ON CONFLICT (match_id, listing_id) DO UPDATE SET added_at = shortlist_entries.added_at
         RETURNING id",
        Uuid::now_v7(),
        match_id,
        listing_id,
        user_id,
        now,
        MAX_ENTRY_COUNT,
    )
    .fetch_optional(connection)
    .await?;
    entry_id.ok_or_else(|| {
        let message = format!("a shortlist can have at most {MAX_ENTRY_COUNT} entries");
        ApiError::new(ErrorCode::ShortlistFull, message)
    })
}

/// `None` withdraws the user's vote.
pub async fn store_vote(
    connection: &mut PgConnection,
    user_id: Uuid,
    entry_id: Uuid,
    vote: Option<ShortlistVote>,
) -> sqlx::Result<()> {
    let query = match vote {
        Some(vote) => sqlx::query!(
            "INSERT INTO shortlist_votes (entry_id, user_id, vote)
             SELECT id, $2, $3 FROM shortlist_entries WHERE id = $1 FOR KEY SHARE
             ON CONFLICT (entry_id, user_id) DO UPDATE SET vote = $3",
            entry_id,
            user_id,
            vote as ShortlistVote,
        ),
        None => sqlx::query!(
            "DELETE FROM shortlist_votes WHERE entry_id = $1 AND user_id = $2",
            entry_id,
            user_id
        ),
    };
    query.execute(connection).await?;
    Ok(())
}

pub async fn delete_shortlist(connection: &mut PgConnection, match_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM shortlist_entries WHERE match_id = $1",
        match_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
