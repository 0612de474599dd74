use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    decisions::MAX_REASON_LENGTH,
    verifications::{self, Decision, SubjectType, Verification},
};
use crate::{
    auth::{CurrentUser, Moderator},
    error::ApiResult,
    http::{Json, Path, Query},
    listings::{self, ListingReview},
    pagination::{Page, PageQuery},
    reports,
    state::AppState,
    students, universities,
    validation::validate_multiline,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_moderation_counts))
        .routes(routes!(list_verifications))
        .routes(routes!(get_verification))
        .routes(routes!(approve_verification))
        .routes(routes!(reject_verification))
        .merge(super::student_routes::create_router())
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

/// Lists the pending listings, oldest first, without the caller's own.
#[utoipa::path(get, path = "/moderation/verifications", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<VerificationItem>)))]
async fn list_verifications(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<VerificationItem>>> {
    let page = page.parse()?;
    let mut connection = state.pool.acquire().await?;
    let pending = verifications::list_pending_verifications(
        &mut connection,
        SubjectType::Listing,
        moderator.id,
        &page,
    )
    .await?;
    let items = present_items(&mut connection, &moderator, &pending.items).await?;
    Ok(Json(pending.replace_items(items)))
}

/// Returns a pending item, or `verification_outdated` if it has been superseded or decided.
#[utoipa::path(get, path = "/moderation/verifications/{id}", tag = "moderation", params(("id" = Uuid, Path)), responses((status = OK, body = VerificationItem)))]
async fn get_verification(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<VerificationItem>> {
    let mut connection = state.pool.acquire().await?;
    let verification =
        verifications::load_decidable_verification(&mut connection, id, moderator.id).await?;
    let mut items = present_items(&mut connection, &moderator, &[verification]).await?;
    items
        .pop()
        .map(Json)
        .ok_or_else(verifications::create_outdated_error)
}

async fn present_items(
    connection: &mut PgConnection,
    moderator: &CurrentUser,
    verifications: &[Verification],
) -> sqlx::Result<Vec<VerificationItem>> {
    let listing_ids: Vec<Uuid> = verifications.iter().map(|item| item.subject_id).collect();
    let reviews = listings::load_listing_reviews(connection, moderator, &listing_ids).await?;
    let items = reviews.into_iter().filter_map(|review| {
        let verification = verifications
            .iter()
            .find(|item| item.subject_id == review.listing.id)?;
        Some(VerificationItem {
            id: verification.id,
            subject_type: verification.subject_type,
            subject_id: verification.subject_id,
            submitted_at: verification.submitted_at,
            review,
        })
    });
    Ok(items.collect())
}

/// Approves the version that the item shows. Fails with `verification_outdated` after a later edit
/// or another decision.
#[utoipa::path(post, path = "/moderation/verifications/{id}/approve", tag = "moderation", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn approve_verification(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    decide_verification(&state, id, moderator.id, &Decision::Approve).await
}

#[derive(Deserialize, ToSchema)]
struct RejectVerificationRequest {
    /// Shown to the owner.
    #[schema(max_length = 500)]
    reason: String,
}

/// Rejects the version that the item shows. Fails like approval.
#[utoipa::path(post, path = "/moderation/verifications/{id}/reject", tag = "moderation", params(("id" = Uuid, Path)), request_body = RejectVerificationRequest, responses((status = NO_CONTENT)))]
async fn reject_verification(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
    Json(body): Json<RejectVerificationRequest>,
) -> ApiResult<StatusCode> {
    let reason = validate_multiline(&body.reason, MAX_REASON_LENGTH)
        .map_err(|error| error.into_api_error("reason"))?;
    decide_verification(&state, id, moderator.id, &Decision::Reject { reason }).await
}

async fn decide_verification(
    state: &AppState,
    id: Uuid,
    reviewer_id: Uuid,
    decision: &Decision,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let verification =
        verifications::load_decidable_verification(&mut transaction, id, reviewer_id).await?;
    match verification.subject_type {
        SubjectType::Listing => {
            listings::decide_listing(
                &mut transaction,
                &verification,
                reviewer_id,
                decision,
                state.now(),
            )
            .await?
        }
        SubjectType::Student => {
            students::decide_student_document(
                &mut transaction,
                &verification,
                reviewer_id,
                decision,
                state.now(),
            )
            .await?
        }
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
