use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    University,
    addition::{self, MAX_NAME_LENGTH, NewUniversity, validate_domain},
    load_requested_city,
    requests::{self, RequestContent, UniversityRequest},
};
use crate::{
    auth::{CurrentUser, Moderator},
    error::ApiResult,
    http::{Json, Path, Query},
    moderation::decisions::MAX_REASON_LENGTH,
    pagination::{Page, PageQuery},
    state::AppState,
    validation::{is_blank, validate_multiline, validate_single_line},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_university))
        .routes(routes!(list_university_requests))
        .routes(routes!(add_requested_university))
        .routes(routes!(decline_university_request))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewUniversityRequest {
    #[schema(max_length = 120)]
    name: String,
    /// The nearest city of the catalogue.
    city_id: Uuid,
    /// Only its domain is stored.
    website: Option<String>,
}

/// Asks the moderators to add a university. It replaces the caller's earlier request.
#[utoipa::path(post, path = "/university-requests", tag = "catalogue", request_body = NewUniversityRequest, responses((status = NO_CONTENT)))]
async fn request_university(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<NewUniversityRequest>,
) -> ApiResult<StatusCode> {
    let name = validate_single_line(&body.name, MAX_NAME_LENGTH)
        .map_err(|error| error.into_api_error("name"))?;
    let website = body.website.filter(|website| !is_blank(website));
    let domain = website
        .as_deref()
        .map(validate_domain)
        .transpose()
        .map_err(|error| error.into_api_error("website"))?;
    let city_id = load_requested_city(&state.pool, body.city_id).await?.id;
    let content = RequestContent {
        name,
        city_id,
        domain,
    };
    requests::save_request(&state.pool, user.id, &content, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the requests for a missing university, oldest first, without the caller's own.
#[utoipa::path(get, path = "/moderation/university-requests", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<UniversityRequest>)))]
async fn list_university_requests(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<UniversityRequest>>> {
    Ok(Json(
        requests::list_requests(&state.pool, moderator.id, &page.parse()?).await?,
    ))
}

/// Adds the university to the catalogue and tells everyone who asked for it.
#[utoipa::path(post, path = "/moderation/university-requests/{id}/add", tag = "moderation", params(("id" = Uuid, Path)), request_body = NewUniversity, responses((status = CREATED, body = University)))]
async fn add_requested_university(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
    Json(fields): Json<NewUniversity>,
) -> ApiResult<(StatusCode, Json<University>)> {
    let mut transaction = state.pool.begin().await?;
    let request = requests::take_request(&mut transaction, id, moderator.id).await?;
    let university = addition::add_university(&mut transaction, fields).await?;
    requests::fulfil_request(
        &mut transaction,
        request,
        moderator.id,
        &university,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(university)))
}

#[derive(Deserialize, ToSchema)]
struct DeclineUniversityRequest {
    /// Mailed to the student.
    #[schema(max_length = 500)]
    reason: String,
}

/// Declines the request and tells the student why.
#[utoipa::path(post, path = "/moderation/university-requests/{id}/decline", tag = "moderation", params(("id" = Uuid, Path)), request_body = DeclineUniversityRequest, responses((status = NO_CONTENT)))]
async fn decline_university_request(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
    Json(body): Json<DeclineUniversityRequest>,
) -> ApiResult<StatusCode> {
    let reason = validate_multiline(&body.reason, MAX_REASON_LENGTH)
        .map_err(|error| error.into_api_error("reason"))?;
    let mut transaction = state.pool.begin().await?;
    let request = requests::take_request(&mut transaction, id, moderator.id).await?;
    requests::decline_request(
        &mut transaction,
        request,
        moderator.id,
        &reason,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
