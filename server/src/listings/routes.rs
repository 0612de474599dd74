use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Listing, ListingStatus, commands,
    detail::{load_listing, present_listings},
    lifecycle::{ListingAction, ReviewRequirement},
    patch::{ListingPatch, validate_address},
    records,
    risk::determine_review_requirement,
    street::extract_street_name,
    validation::validate_edit,
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Path, Query},
    pagination::{Page, PageQuery},
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
    users::{self, Role},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_listing))
        .routes(routes!(get_listing, update_listing, delete_listing))
        .routes(routes!(check_listing_edit))
        .routes(routes!(get_public_street))
        .routes(routes!(publish_listing))
        .routes(routes!(pause_listing))
        .routes(routes!(resume_listing))
        .routes(routes!(mark_listing_rented))
        .routes(routes!(list_own_listings))
}

/// Creates a draft, which may be incomplete, and gives the caller the lister role.
#[utoipa::path(post, path = "/listings", tag = "listings", request_body = ListingPatch, responses((status = CREATED, body = Listing)))]
async fn create_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(patch): Json<ListingPatch>,
) -> ApiResult<(StatusCode, Json<Listing>)> {
    let mut transaction = state.pool.begin().await?;
    enforce_rate_limit(&mut *transaction, &state, RateLimit::LISTINGS, user.id).await?;
    users::add_role(&mut *transaction, user.id, Role::Lister).await?;
    let id = records::find_or_insert_draft(&mut transaction, user.id, patch.client_id, state.now())
        .await?;
    commands::edit_listing(&mut transaction, user.id, id, patch, state.now()).await?;
    let listing = load_listing(&mut transaction, &user, id, None).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(listing)))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ListingQuery {
    /// The university to measure `distance` from. The default is the caller's.
    university_id: Option<Uuid>,
}

/// Returns an active listing, the caller's own, or a paused or rented one that the caller saved.
#[utoipa::path(get, path = "/listings/{id}", tag = "listings", params(("id" = Uuid, Path), ListingQuery), responses((status = OK, body = Listing)))]
async fn get_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(query): Query<ListingQuery>,
) -> ApiResult<Json<Listing>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_listing(&mut connection, &user, id, query.university_id).await?,
    ))
}

/// Edits the caller's listing. A listing that is not a draft must stay complete.
#[utoipa::path(patch, path = "/listings/{id}", tag = "listings", params(("id" = Uuid, Path)), request_body = ListingPatch, responses((status = OK, body = Listing)))]
async fn update_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(patch): Json<ListingPatch>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    commands::edit_listing(&mut transaction, user.id, id, patch, state.now()).await?;
    let listing = load_listing(&mut transaction, &user, id, None).await?;
    transaction.commit().await?;
    Ok(Json(listing))
}

#[derive(Serialize, ToSchema)]
struct ListingEditCheck {
    /// `none` for a listing that has no approval to lose.
    review: ReviewRequirement,
}

/// Validates an edit without saving it, and tells which review saving it would cause, but not why.
#[utoipa::path(post, path = "/listings/{id}/check-edit", tag = "listings", params(("id" = Uuid, Path)), request_body = ListingPatch, responses((status = OK, body = ListingEditCheck)))]
async fn check_listing_edit(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(patch): Json<ListingPatch>,
) -> ApiResult<Json<ListingEditCheck>> {
    let mut connection = state.pool.acquire().await?;
    enforce_rate_limit(&mut *connection, &state, RateLimit::EDIT_CHECKS, user.id).await?;
    let listing = records::lock_owned_record(&mut connection, user.id, id).await?;
    let content = validate_edit(&mut connection, &listing, patch, state.now()).await?;
    let review = determine_review_requirement(&mut connection, &listing, &content).await?;
    Ok(Json(ListingEditCheck { review }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PublicStreetRequest {
    #[schema(max_length = 200)]
    exact_address: String,
}

#[derive(Serialize, ToSchema)]
struct PublicStreet {
    /// Null if `exactAddress` has no street name.
    #[schema(required)]
    street: Option<String>,
}

/// Returns the `street` that a listing with this address would show, for the editor's preview.
#[utoipa::path(post, path = "/listings/public-street", tag = "listings", request_body = PublicStreetRequest, responses((status = OK, body = PublicStreet)))]
async fn get_public_street(
    _user: CurrentUser,
    Json(request): Json<PublicStreetRequest>,
) -> ApiResult<Json<PublicStreet>> {
    let address = validate_address(&request.exact_address)
        .map_err(|error| error.into_api_error("exactAddress"))?;
    let street = extract_street_name(&address).map(str::to_owned);
    Ok(Json(PublicStreet { street }))
}

/// Deletes the caller's listing with its files.
#[utoipa::path(delete, path = "/listings/{id}", tag = "listings", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    commands::delete_owned_listing(&mut transaction, user.id, id, state.now()).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Submits a draft or a rejected listing for review, or lists a rented one again.
#[utoipa::path(post, path = "/listings/{id}/publish", tag = "listings", params(("id" = Uuid, Path)), responses((status = OK, body = Listing)))]
async fn publish_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    handle_action(&state, &user, id, ListingAction::Publish).await
}

/// Takes an active listing out of search.
#[utoipa::path(post, path = "/listings/{id}/pause", tag = "listings", params(("id" = Uuid, Path)), responses((status = OK, body = Listing)))]
async fn pause_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    handle_action(&state, &user, id, ListingAction::Pause).await
}

/// Makes a paused listing active, or pending if an edit must be reviewed first.
#[utoipa::path(post, path = "/listings/{id}/resume", tag = "listings", params(("id" = Uuid, Path)), responses((status = OK, body = Listing)))]
async fn resume_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    handle_action(&state, &user, id, ListingAction::Resume).await
}

/// Marks an active or paused listing as rented.
#[utoipa::path(post, path = "/listings/{id}/mark-rented", tag = "listings", params(("id" = Uuid, Path)), responses((status = OK, body = Listing)))]
async fn mark_listing_rented(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    handle_action(&state, &user, id, ListingAction::MarkRented).await
}

async fn handle_action(
    state: &AppState,
    user: &CurrentUser,
    id: Uuid,
    action: ListingAction,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    commands::perform_action(&mut transaction, user.id, id, action, state.now()).await?;
    let listing = load_listing(&mut transaction, user, id, None).await?;
    transaction.commit().await?;
    Ok(Json(listing))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct OwnListingsQuery {
    status: Option<ListingStatus>,
}

/// Lists the caller's listings, the most recently created first.
#[utoipa::path(get, path = "/me/listings", tag = "listings", params(OwnListingsQuery, PageQuery), responses((status = OK, body = Page<Listing>)))]
async fn list_own_listings(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<OwnListingsQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Listing>>> {
    let page = page.parse::<(DateTime<Utc>, Uuid)>()?;
    let mut connection = state.pool.acquire().await?;
    let ids = records::list_owned_ids(&mut connection, user.id, query.status, &page).await?;
    let records = records::load_records(&mut connection, &ids.items).await?;
    let listings = present_listings(&mut connection, &user, &records, None).await?;
    Ok(Json(ids.replace_items(listings)))
}
