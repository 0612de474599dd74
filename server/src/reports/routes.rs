use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    cases::{self, NewReport},
    evidence::collect_evidence,
    targets::load_reportable_target,
    types::{ReportReason, TargetType},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::Json,
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
    validation::validate_optional_multiline,
};

const MAX_DETAILS_LENGTH: usize = 1000;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(create_report))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportRequest {
    target_type: TargetType,
    target_id: Uuid,
    reason: ReportReason,
    #[schema(max_length = 1000)]
    details: Option<String>,
}

/// Reports another user or their listing or message, and stores a copy of it for the moderators.
#[utoipa::path(post, path = "/reports", tag = "safety", request_body = ReportRequest, responses((status = NO_CONTENT)))]
async fn create_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<ReportRequest>,
) -> ApiResult<StatusCode> {
    let details = validate_optional_multiline(body.details.as_deref(), MAX_DETAILS_LENGTH)
        .map_err(|error| error.into_api_error("details"))?;
    let now = state.now();
    let target =
        load_reportable_target(&state.pool, &user, body.target_type, body.target_id, now).await?;

    let mut transaction = state.pool.begin().await?;
    enforce_rate_limit(&mut *transaction, &state, RateLimit::REPORTS, user.id).await?;
    let report = NewReport {
        reporter_id: user.id,
        reason: body.reason,
        details,
        evidence: collect_evidence(&mut transaction, user.id, target).await?,
    };
    cases::add_report(&mut transaction, target, &report, now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
