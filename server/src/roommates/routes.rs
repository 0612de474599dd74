use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    RoommateProfile, deck, load_profiles,
    matches::{self, Match},
    own_profile::{self, OwnRoommateProfile},
    swipes::{self, SwipeAllowance},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::PageQuery,
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_own_roommate_profile, save_own_roommate_profile))
        .routes(routes!(get_roommate_profile))
        .routes(routes!(get_deck))
        .routes(routes!(create_swipe))
        .routes(routes!(undo_swipe))
}

/// Returns the caller's profile, or 404 if they have none.
#[utoipa::path(get, path = "/me/roommate-profile", tag = "roommates", responses((status = OK, body = OwnRoommateProfile)))]
async fn get_own_roommate_profile(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<OwnRoommateProfile>> {
    let profile = own_profile::find_own_profile(&state.pool, user.id).await?;
    profile
        .map(Json)
        .ok_or_else(|| ApiError::not_found("roommate profile"))
}

/// Creates or replaces the caller's profile. It enters the deck once the caller is verified.
#[utoipa::path(put, path = "/me/roommate-profile", tag = "roommates", request_body = OwnRoommateProfile, responses((status = OK, body = OwnRoommateProfile)))]
async fn save_own_roommate_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(profile): Json<OwnRoommateProfile>,
) -> ApiResult<Json<OwnRoommateProfile>> {
    let mut transaction = state.pool.begin().await?;
    let saved_profile =
        own_profile::save_own_profile(&mut transaction, user.id, profile, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(saved_profile))
}

/// Returns what the caller may see of a profile. Fails with `student_verification_required`.
#[utoipa::path(get, path = "/roommate-profiles/{userId}", tag = "roommates", params(("userId" = Uuid, Path)), responses((status = OK, body = RoommateProfile)))]
async fn get_roommate_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<RoommateProfile>> {
    deck::require_verified_student(&user)?;
    Ok(Json(load_profile(&state.pool, user.id, user_id).await?))
}

async fn load_profile(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<RoommateProfile> {
    let profile = load_profiles(executor, viewer_id, &[user_id]).await?.pop();
    profile.ok_or_else(|| ApiError::not_found("roommate profile"))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DeckFilter {
    /// Lists only students within 50 km of the caller's city.
    nearby: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Deck {
    items: Vec<RoommateProfile>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
    allowance: SwipeAllowance,
}

/// Lists the students whom the caller has not swiped, by descending score.
///
/// Fails with `student_verification_required` or `roommate_profile_required`.
#[utoipa::path(get, path = "/deck", tag = "roommates", params(DeckFilter, PageQuery), responses((status = OK, body = Deck)))]
async fn get_deck(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter): Query<DeckFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Deck>> {
    let (page, is_nearby_only) = (page.parse()?, filter.nearby == Some(true));
    let mut connection = state.pool.acquire().await?;
    let viewer = deck::load_deck_viewer(&mut connection, &user, state.now()).await?;
    let ids = deck::rank_candidates(&mut connection, &viewer, is_nearby_only, &page).await?;
    Ok(Json(Deck {
        items: load_profiles(&mut *connection, user.id, &ids.items).await?,
        next_cursor: ids.next_cursor,
        allowance: swipes::load_allowance(&mut connection, &viewer).await?,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SwipeRequest {
    to_id: Uuid,
    liked: bool,
}

#[derive(Serialize, ToSchema)]
struct SwipeResult {
    /// Set if both users like each other.
    #[serde(rename = "match")]
    #[schema(required)]
    resulting_match: Option<Match>,
    allowance: SwipeAllowance,
}

/// Likes or passes a student. Fails like the deck, or with `swipe_limit_reached`.
#[utoipa::path(post, path = "/swipes", tag = "roommates", request_body = SwipeRequest, responses((status = OK, body = SwipeResult)))]
async fn create_swipe(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<SwipeRequest>,
) -> ApiResult<Json<SwipeResult>> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let viewer = deck::load_deck_viewer(&mut transaction, &user, now).await?;
    let match_id =
        swipes::record_swipe(&mut transaction, &viewer, body.to_id, body.liked, now).await?;
    let resulting_match = match match_id {
        Some(id) => matches::load_matches(&mut transaction, user.id, &[id])
            .await?
            .pop(),
        None => None,
    };
    let allowance = swipes::load_allowance(&mut transaction, &viewer).await?;
    transaction.commit().await?;
    Ok(Json(SwipeResult {
        resulting_match,
        allowance,
    }))
}

#[derive(Serialize, ToSchema)]
struct UndoResult {
    /// The card that returns to the deck.
    profile: RoommateProfile,
    allowance: SwipeAllowance,
}

/// Takes the caller's last pass back, or answers 404 if there is none.
#[utoipa::path(post, path = "/swipes/undo", tag = "roommates", responses((status = OK, body = UndoResult)))]
async fn undo_swipe(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<UndoResult>> {
    let mut transaction = state.pool.begin().await?;
    let viewer = deck::load_deck_viewer(&mut transaction, &user, state.now()).await?;
    let user_id = swipes::delete_last_pass(&mut transaction, user.id).await?;
    let profile = load_profile(&mut *transaction, user.id, user_id).await?;
    let allowance = swipes::load_allowance(&mut transaction, &viewer).await?;
    transaction.commit().await?;
    Ok(Json(UndoResult { profile, allowance }))
}
