use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::matches::{self, EndedMatch, Match};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_matches))
        .routes(routes!(count_matches))
        .routes(routes!(list_ended_matches))
        .routes(routes!(mark_match_seen))
        .routes(routes!(end_match))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MatchFilter {
    /// Lists only the matches whose sheet the caller has not been shown.
    unseen: Option<bool>,
}

/// Lists the caller's matches, newest first.
#[utoipa::path(get, path = "/matches", tag = "roommates", params(MatchFilter, PageQuery), responses((status = OK, body = Page<Match>)))]
async fn list_matches(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<MatchFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Match>>> {
    let (page, is_unseen_only) = (page.parse()?, filter.unseen == Some(true));
    let mut connection = state.pool.acquire().await?;
    let matches = matches::list_matches(&mut connection, user.id, is_unseen_only, &page).await?;
    Ok(Json(matches))
}

#[derive(Serialize, ToSchema)]
struct MatchCount {
    count: i64,
}

/// Counts the caller's matches.
#[utoipa::path(get, path = "/matches/count", tag = "roommates", responses((status = OK, body = MatchCount)))]
async fn count_matches(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<MatchCount>> {
    let count = matches::count_matches(&state.pool, user.id).await?;
    Ok(Json(MatchCount { count }))
}

/// Lists the caller's matches that ended in the last 30 days, latest first.
#[utoipa::path(get, path = "/matches/ended", tag = "roommates", params(PageQuery), responses((status = OK, body = Page<EndedMatch>)))]
async fn list_ended_matches(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<EndedMatch>>> {
    let page = page.parse()?;
    let matches = matches::list_ended_matches(&state.pool, user.id, &page, state.now()).await?;
    Ok(Json(matches))
}

/// Records that the caller has been shown the match sheet.
#[utoipa::path(post, path = "/matches/{id}/seen", tag = "roommates", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn mark_match_seen(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !matches::mark_seen(&state.pool, user.id, id).await? {
        return Err(ApiError::not_found("match"));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Ends the match, and closes and hides its conversation for both users.
#[utoipa::path(delete, path = "/matches/{id}", tag = "roommates", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn end_match(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    if !matches::is_match_member(&mut transaction, user.id, id).await? {
        return Err(ApiError::not_found("match"));
    }
    matches::end_match(&mut transaction, id, true, state.now()).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
