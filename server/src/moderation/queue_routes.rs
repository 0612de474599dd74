//! Reads the moderators' queue: its counts, the pending listings and the admission letters.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::verifications::{self, SubjectType, Verification};
use crate::{
    auth::{CurrentUser, Moderator},
    error::ApiResult,
    http::{Json, Path, Query},
    listings::{self, ListingReview},
    pagination::{Page, PageQuery},
    reports,
    state::AppState,
    students::{self, StudentReview},
    universities,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_moderation_counts))
        .routes(routes!(list_verifications))
        .routes(routes!(get_verification))
        .routes(routes!(list_student_verifications))
        .routes(routes!(get_student_verification_item))
}

#[derive(Serialize, ToSchema)]
struct ModerationCounts {
    listings: i64,
    students: i64,
    /// Reported targets, however many reports each has.
    reports: i64,
    universities: i64,
}

/// Counts the items that wait for the caller.
#[utoipa::path(get, path = "/moderation/counts", tag = "moderation", responses((status = OK, body = ModerationCounts)))]
async fn get_moderation_counts(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
) -> ApiResult<Json<ModerationCounts>> {
    let count_pending = |subject_type| {
        verifications::count_pending_verifications(&state.pool, subject_type, moderator.id)
    };
    Ok(Json(ModerationCounts {
        listings: count_pending(SubjectType::Listing).await?,
        students: count_pending(SubjectType::Student).await?,
        reports: reports::count_open_cases(&state.pool, moderator.id).await?,
        universities: universities::count_university_requests(&state.pool, moderator.id).await?,
    }))
}

/// Lists the pending listings, oldest first, without the caller's own.
#[utoipa::path(get, path = "/moderation/verifications", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<VerificationItem>)))]
async fn list_verifications(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<VerificationItem>>> {
    Ok(Json(list_items(&state.pool, &moderator, &page).await?))
}

/// Returns a pending item, or `verification_outdated` if it has been superseded or decided.
#[utoipa::path(get, path = "/moderation/verifications/{id}", tag = "moderation", params(("id" = Uuid, Path)), responses((status = OK, body = VerificationItem)))]
async fn get_verification(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<VerificationItem>> {
    Ok(Json(load_item(&state.pool, &moderator, id).await?))
}

/// Lists the pending admission letters, oldest first, without the caller's own.
#[utoipa::path(get, path = "/moderation/verifications/students", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<StudentVerificationItem>)))]
async fn list_student_verifications(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<StudentVerificationItem>>> {
    Ok(Json(list_items(&state.pool, &moderator, &page).await?))
}

/// Returns a pending letter, or `verification_outdated` if it has been superseded or decided.
#[utoipa::path(get, path = "/moderation/verifications/students/{id}", tag = "moderation", params(("id" = Uuid, Path)), responses((status = OK, body = StudentVerificationItem)))]
async fn get_student_verification_item(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StudentVerificationItem>> {
    Ok(Json(load_item(&state.pool, &moderator, id).await?))
}

/// A verification together with what a moderator needs to decide on it.
trait QueueItem: Sized {
    const SUBJECT_TYPE: SubjectType;

    /// Leaves out a verification whose subject has been deleted since.
    async fn present_verifications(
        connection: &mut PgConnection,
        moderator: &CurrentUser,
        verifications: &[Verification],
    ) -> sqlx::Result<Vec<Self>>;
}

async fn list_items<T: QueueItem>(
    pool: &PgPool,
    moderator: &CurrentUser,
    page: &PageQuery,
) -> ApiResult<Page<T>> {
    let page = page.parse()?;
    let connection = &mut *pool.acquire().await?;
    let pending =
        verifications::list_pending_verifications(connection, T::SUBJECT_TYPE, moderator.id, &page)
            .await?;
    let items = T::present_verifications(connection, moderator, &pending.items).await?;
    Ok(pending.replace_items(items))
}

async fn load_item<T: QueueItem>(pool: &PgPool, moderator: &CurrentUser, id: Uuid) -> ApiResult<T> {
    let connection = &mut *pool.acquire().await?;
    let verification =
        verifications::load_decidable_verification(connection, id, moderator.id).await?;
    let mut items = T::present_verifications(connection, moderator, &[verification]).await?;
    items.pop().ok_or_else(verifications::create_outdated_error)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerificationItem {
    id: Uuid,
    subject_type: SubjectType,
    subject_id: Uuid,
    submitted_at: DateTime<Utc>,
    #[serde(flatten)]
    review: ListingReview,
}

impl QueueItem for VerificationItem {
    const SUBJECT_TYPE: SubjectType = SubjectType::Listing;

    async fn present_verifications(
        connection: &mut PgConnection,
        moderator: &CurrentUser,
        verifications: &[Verification],
    ) -> sqlx::Result<Vec<Self>> {
        let listing_ids: Vec<Uuid> = verifications.iter().map(|item| item.subject_id).collect();
        let mut reviews =
            listings::load_listing_reviews(connection, moderator, &listing_ids).await?;
        let items = verifications.iter().filter_map(|verification| {
            Some(Self {
                id: verification.id,
                subject_type: verification.subject_type,
                subject_id: verification.subject_id,
                submitted_at: verification.submitted_at,
                review: reviews.remove(&verification.subject_id)?,
            })
        });
        Ok(items.collect())
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StudentVerificationItem {
    id: Uuid,
    submitted_at: DateTime<Utc>,
    #[serde(flatten)]
    review: StudentReview,
}

impl QueueItem for StudentVerificationItem {
    const SUBJECT_TYPE: SubjectType = SubjectType::Student;

    async fn present_verifications(
        connection: &mut PgConnection,
        _moderator: &CurrentUser,
        verifications: &[Verification],
    ) -> sqlx::Result<Vec<Self>> {
        let user_ids: Vec<Uuid> = verifications.iter().map(|item| item.subject_id).collect();
        let mut reviews = students::load_student_reviews(connection, &user_ids).await?;
        let items = verifications.iter().filter_map(|verification| {
            Some(Self {
                id: verification.id,
                submitted_at: verification.submitted_at,
                review: reviews.remove(&verification.subject_id)?,
            })
        });
        Ok(items.collect())
    }
}
