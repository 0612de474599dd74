use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::records::{insert_search, list_records};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path},
    listings::search::ListingFilter,
    state::AppState,
    universities::{City, University, find_cities_by_ids, find_universities_by_ids},
    validation::{FieldError, FieldErrorCode},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_saved_searches, create_saved_search))
        .routes(routes!(update_saved_search, delete_saved_search))
        .routes(routes!(mark_saved_search_seen))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavedSearch {
    id: Uuid,
    filter: ListingFilter,
    /// The city of `filter.cityId`.
    #[schema(required)]
    city: Option<City>,
    /// The university of `filter.universityId`.
    #[schema(required)]
    university: Option<University>,
    is_alert_enabled: bool,
    /// The matches that were listed after the search was saved and are not marked as seen.
    new_listing_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct SavedSearchList {
    items: Vec<SavedSearch>,
}

/// Lists all of the caller's saved searches, newest first.
#[utoipa::path(get, path = "/saved-searches", tag = "search", responses((status = OK, body = SavedSearchList)))]
async fn list_saved_searches(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<SavedSearchList>> {
    let records = list_records(&state, user.id).await?;
    let filters = || records.iter().map(|record| &record.filter);
    let city_ids: Vec<Uuid> = filters().filter_map(|filter| filter.city_id).collect();
    let university_ids: Vec<Uuid> = filters()
        .filter_map(|filter| filter.university_id)
        .collect();
    let cities = find_cities_by_ids(&state.pool, &city_ids).await?;
    let universities = find_universities_by_ids(&state.pool, &university_ids).await?;

    let mut items = Vec::new();
    for record in records {
        let filter = record.filter;
        let city = cities.iter().find(|city| Some(city.id) == filter.city_id);
        let university = universities
            .iter()
            .find(|university| Some(university.id) == filter.university_id);
        items.push(SavedSearch {
            id: record.id,
            city: city.cloned(),
            university: university.cloned(),
            is_alert_enabled: record.is_alert_enabled,
            new_listing_ids: record.new_listing_ids,
            filter,
        });
    }
    Ok(Json(SavedSearchList { items }))
}

#[derive(Serialize, ToSchema)]
struct CreatedSavedSearch {
    id: Uuid,
}

/// Saves a filter with its alert enabled. It needs `cityId` or `universityId`. Saving the same
/// filter again returns the same id.
#[utoipa::path(post, path = "/saved-searches", tag = "search", request_body = ListingFilter, responses((status = OK, body = CreatedSavedSearch)))]
async fn create_saved_search(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(mut filter): Json<ListingFilter>,
) -> ApiResult<Json<CreatedSavedSearch>> {
    filter.validate_fields()?;
    validate_location(&state, &filter).await?;
    filter
        .listing_types
        .sort_by_key(|&listing_type| listing_type as u8);
    filter.listing_types.dedup();
    let mut transaction = state.pool.begin().await?;
    let id = insert_search(&mut transaction, user.id, &filter, state.now()).await?;
    transaction.commit().await?;
    Ok(Json(CreatedSavedSearch { id }))
}

async fn validate_location(state: &AppState, filter: &ListingFilter) -> ApiResult<()> {
    let (city_ids, university_ids) = (filter.city_id.as_slice(), filter.university_id.as_slice());
    if city_ids.is_empty() && university_ids.is_empty() {
        let error = FieldError::new(FieldErrorCode::Required, "is required without universityId");
        return Err(error.into_api_error("cityId"));
    }
    let unknown_id_error = || FieldError::new(FieldErrorCode::Invalid, "must be a catalogue id");
    if find_cities_by_ids(&state.pool, city_ids).await?.len() < city_ids.len() {
        return Err(unknown_id_error().into_api_error("cityId"));
    }
    if find_universities_by_ids(&state.pool, university_ids)
        .await?
        .len()
        < university_ids.len()
    {
        return Err(unknown_id_error().into_api_error("universityId"));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavedSearchPatch {
    is_alert_enabled: bool,
}

/// Enables or disables the alert. New matches are counted either way.
#[utoipa::path(patch, path = "/saved-searches/{id}", tag = "search", params(("id" = Uuid, Path)), request_body = SavedSearchPatch, responses((status = NO_CONTENT)))]
async fn update_saved_search(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(patch): Json<SavedSearchPatch>,
) -> ApiResult<StatusCode> {
    let result = sqlx::query!(
        "UPDATE saved_searches SET is_alert_enabled = $3 WHERE id = $1 AND user_id = $2",
        id,
        user.id,
        patch.is_alert_enabled,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("saved search"));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the search, if it is among the caller's.
#[utoipa::path(delete, path = "/saved-searches/{id}", tag = "search", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_saved_search(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM saved_searches WHERE id = $1 AND user_id = $2",
        id,
        user.id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeenListings {
    listing_ids: Vec<Uuid>,
}

/// Removes the listings from `newListingIds`. A match that arrived meanwhile stays new.
#[utoipa::path(post, path = "/saved-searches/{id}/seen", tag = "search", params(("id" = Uuid, Path)), request_body = SeenListings, responses((status = NO_CONTENT)))]
async fn mark_saved_search_seen(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Json(seen): Json<SeenListings>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE saved_search_matches SET is_seen = true FROM saved_searches
         WHERE id = saved_search_id AND id = $1 AND user_id = $2 AND listing_id = ANY ($3)",
        id,
        user.id,
        &seen.listing_ids,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
