use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{ListingCard, ReferenceUniversity, can_view_listing, load_cards};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery, PageRequest},
    state::AppState,
    universities::find_universities_by_ids,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_saved_listings))
        .routes(routes!(save_listing, unsave_listing))
}

/// Lists the caller's saved listings, the most recently saved first. A listing is left out while
/// it is pending or rejected.
#[utoipa::path(get, path = "/saved-listings", tag = "listings", params(PageQuery), responses((status = OK, body = Page<ListingCard>)))]
async fn list_saved_listings(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let ids = list_saved_ids(&state.pool, user.id, &page.parse()?).await?;
    let universities = find_universities_by_ids(&state.pool, user.university_id.as_slice()).await?;
    let university = universities.first().map(ReferenceUniversity::from);
    let cards = load_cards(&state.pool, user.id, &ids.items, university.as_ref()).await?;
    Ok(Json(ids.replace_items(cards)))
}

async fn list_saved_ids(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<Uuid>> {
    let (after_saved_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        "SELECT listing_id, saved_at
         FROM saved_listings JOIN listings ON listings.id = listing_id
         WHERE user_id = $1 AND approval <> 'missing'
           AND owner_id NOT IN (SELECT user_id FROM list_hidden_users($1))
           AND (saved_at, listing_id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY saved_at DESC, listing_id DESC LIMIT $4",
        user_id,
        after_saved_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    Ok(page
        .build_page(rows, |row| (row.saved_at, row.listing_id))
        .map(|row| row.listing_id))
}

/// Saves a listing. Saving it again changes nothing.
#[utoipa::path(put, path = "/saved-listings/{id}", tag = "listings", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn save_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !can_view_listing(&state.pool, &user, id).await? {
        return Err(ApiError::not_found("listing"));
    }
    // The lock keeps a concurrent deletion from failing the foreign key.
    sqlx::query!(
        "INSERT INTO saved_listings (user_id, listing_id, saved_at)
         SELECT $1, id, $3 FROM listings WHERE id = $2 FOR KEY SHARE
         ON CONFLICT DO NOTHING",
        user.id,
        id,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a listing from the caller's saved listings, if it is among them.
#[utoipa::path(delete, path = "/saved-listings/{id}", tag = "listings", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn unsave_listing(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM saved_listings WHERE user_id = $1 AND listing_id = $2",
        user.id,
        id
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
