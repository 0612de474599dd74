use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    entries::{ShortlistVote, begin_change, begin_entry_change, insert_entry, store_vote},
    view::{Shortlist, load_shortlist},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Path},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_shortlist, add_shortlist_entry))
        .routes(routes!(delete_shortlist_entry))
        .routes(routes!(set_shortlist_vote))
}

/// Returns the shortlist of one of the caller's active matches.
#[utoipa::path(get, path = "/matches/{id}/shortlist", tag = "roommates", params(("id" = Uuid, Path)), responses((status = OK, body = Shortlist)))]
async fn get_shortlist(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(match_id): Path<Uuid>,
) -> ApiResult<Json<Shortlist>> {
    Ok(Json(load_shortlist(&state.pool, &user, match_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewShortlistEntry {
    listing_id: Uuid,
}

/// Adds an active listing, unless it is on the shortlist, and votes `yes` for the caller.
#[utoipa::path(post, path = "/matches/{id}/shortlist", tag = "roommates", params(("id" = Uuid, Path)), request_body = NewShortlistEntry, responses((status = NO_CONTENT)))]
async fn add_shortlist_entry(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(match_id): Path<Uuid>,
    Json(entry): Json<NewShortlistEntry>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    begin_change(&mut transaction, user.id, match_id).await?;
    let entry_id = insert_entry(
        &mut transaction,
        user.id,
        match_id,
        entry.listing_id,
        state.now(),
    )
    .await?;
    store_vote(
        &mut transaction,
        user.id,
        entry_id,
        Some(ShortlistVote::Yes),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the entry for both members. Either may do so.
#[utoipa::path(delete, path = "/shortlist-entries/{id}", tag = "roommates", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_shortlist_entry(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(entry_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    begin_entry_change(&mut transaction, user.id, entry_id).await?;
    sqlx::query!("DELETE FROM shortlist_entries WHERE id = $1", entry_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct ShortlistVoteUpdate {
    /// Null withdraws the vote.
    #[schema(required)]
    vote: Option<ShortlistVote>,
}

/// Sets the caller's vote on an entry.
#[utoipa::path(put, path = "/shortlist-entries/{id}/vote", tag = "roommates", params(("id" = Uuid, Path)), request_body = ShortlistVoteUpdate, responses((status = NO_CONTENT)))]
async fn set_shortlist_vote(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(entry_id): Path<Uuid>,
    Json(update): Json<ShortlistVoteUpdate>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    begin_entry_change(&mut transaction, user.id, entry_id).await?;
    store_vote(&mut transaction, user.id, entry_id, update.vote).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
