//! The admission letters in the queue. They are approved and rejected like any other item.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::verifications::{self, SubjectType, Verification};
use crate::{
    auth::Moderator,
    error::ApiResult,
    http::{Json, Path, Query},
    pagination::{Page, PageQuery},
    state::AppState,
    students::{self, StudentReview},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_student_verifications))
        .routes(routes!(get_student_verification_item))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StudentVerificationItem {
    id: Uuid,
    submitted_at: DateTime<Utc>,
    #[serde(flatten)]
    review: StudentReview,
}

/// Lists the pending admission letters, oldest first, without the caller's own.
#[utoipa::path(get, path = "/moderation/verifications/students", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<StudentVerificationItem>)))]
async fn list_student_verifications(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<StudentVerificationItem>>> {
    let page = page.parse()?;
    let mut connection = state.pool.acquire().await?;
    let pending = verifications::list_pending_verifications(
        &mut connection,
        SubjectType::Student,
        moderator.id,
        &page,
    )
    .await?;
    let items = present_items(&mut connection, &pending.items).await?;
    Ok(Json(pending.replace_items(items)))
}

/// Returns a pending letter, or `verification_outdated` if it has been superseded or decided.
#[utoipa::path(get, path = "/moderation/verifications/students/{id}", tag = "moderation", params(("id" = Uuid, Path)), responses((status = OK, body = StudentVerificationItem)))]
async fn get_student_verification_item(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StudentVerificationItem>> {
    let mut connection = state.pool.acquire().await?;
    let verification =
        verifications::load_decidable_verification(&mut connection, id, moderator.id).await?;
    let mut items = present_items(&mut connection, &[verification]).await?;
    items
        .pop()
        .map(Json)
        .ok_or_else(verifications::create_outdated_error)
}

async fn present_items(
    connection: &mut PgConnection,
    verifications: &[Verification],
) -> sqlx::Result<Vec<StudentVerificationItem>> {
    let user_ids: Vec<Uuid> = verifications.iter().map(|item| item.subject_id).collect();
    let reviews = students::load_student_reviews(connection, &user_ids).await?;
    let items = reviews.into_iter().filter_map(|review| {
        let verification = verifications
            .iter()
            .find(|item| item.subject_id == review.user_id)?;
        Some(StudentVerificationItem {
            id: verification.id,
            submitted_at: verification.submitted_at,
            review,
        })
    });
    Ok(items.collect())
}
