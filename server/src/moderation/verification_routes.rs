//! Approval and rejection of a listing or an admission letter.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    decisions::MAX_REASON_LENGTH,
    verifications::{self, Decision, SubjectType},
};
use crate::{
    auth::Moderator,
    error::ApiResult,
    http::{Json, Path},
    listings::decide_listing,
    state::AppState,
    students::decide_student_document,
    validation::validate_multiline,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(approve_verification))
        .routes(routes!(reject_verification))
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
    let (connection, now) = (&mut *transaction, state.now());
    let item = verifications::load_decidable_verification(connection, id, reviewer_id).await?;
    match item.subject_type {
        SubjectType::Listing => {
            decide_listing(connection, &item, reviewer_id, decision, now).await?
        }
        SubjectType::Student => {
            decide_student_document(connection, &item, reviewer_id, decision, now).await?
        }
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
