use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    booking, cancellation, offers,
    records::load_viewing,
    types::{Viewing, ViewingBooking, ViewingOffer},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Path},
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(offer_viewing))
        .routes(routes!(get_viewing))
        .routes(routes!(book_viewing))
        .routes(routes!(cancel_viewing))
}

/// Offers times to the enquirer in a conversation about the caller's listing.
///
/// The offer replaces an earlier one that has not been booked.
#[utoipa::path(post, path = "/conversations/{id}/viewings", tag = "viewings", params(("id" = Uuid, Path)), request_body = ViewingOffer, responses((status = CREATED, body = Viewing)))]
async fn offer_viewing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(conversation_id): Path<Uuid>,
    Json(offer): Json<ViewingOffer>,
) -> ApiResult<(StatusCode, Json<Viewing>)> {
    let (mut transaction, now) = (state.pool.begin().await?, state.now());
    enforce_rate_limit(
        &mut *transaction,
        &state,
        RateLimit::VIEWING_OFFERS,
        user.id,
    )
    .await?;
    let id = offers::create_offer(&mut transaction, user.id, conversation_id, offer, now).await?;
    let viewing = load_viewing(&mut transaction, user.id, id, now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(viewing)))
}

/// Returns a viewing in one of the caller's conversations.
#[utoipa::path(get, path = "/viewings/{id}", tag = "viewings", params(("id" = Uuid, Path)), responses((status = OK, body = Viewing)))]
async fn get_viewing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Viewing>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_viewing(&mut connection, user.id, id, state.now()).await?,
    ))
}

/// Books one of the times that were offered to the caller.
#[utoipa::path(post, path = "/viewings/{id}/book", tag = "viewings", params(("id" = Uuid, Path)), request_body = ViewingBooking, responses((status = OK, body = Viewing)))]
async fn book_viewing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(request): Json<ViewingBooking>,
) -> ApiResult<Json<Viewing>> {
    let (mut transaction, now) = (state.pool.begin().await?, state.now());
    booking::book_time(&mut transaction, user.id, id, request, now).await?;
    let viewing = load_viewing(&mut transaction, user.id, id, now).await?;
    transaction.commit().await?;
    Ok(Json(viewing))
}

/// Cancels an offer, or a booked viewing that has not started. Either member can.
#[utoipa::path(post, path = "/viewings/{id}/cancel", tag = "viewings", params(("id" = Uuid, Path)), responses((status = OK, body = Viewing)))]
async fn cancel_viewing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Viewing>> {
    let (mut transaction, now) = (state.pool.begin().await?, state.now());
    cancellation::cancel_as_member(&mut transaction, user.id, id, now).await?;
    let viewing = load_viewing(&mut transaction, user.id, id, now).await?;
    transaction.commit().await?;
    Ok(Json(viewing))
}
