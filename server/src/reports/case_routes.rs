use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    cases::{self, Report, ReportCase},
    resolution::{self, Resolution},
    types::ReportResolution,
};
use crate::{
    auth::Moderator,
    error::ApiResult,
    http::{Json, Path, Query},
    moderation::decisions::MAX_REASON_LENGTH,
    pagination::{Page, PageQuery},
    state::AppState,
    validation::{FieldError, validate_optional_multiline},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_report_cases))
        .routes(routes!(get_report_case))
        .routes(routes!(resolve_report_case))
}

/// Lists the open reports grouped by target, oldest first, without those about the caller.
#[utoipa::path(get, path = "/moderation/reports", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<ReportCase>)))]
async fn list_report_cases(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ReportCase>>> {
    let page = page.parse()?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        cases::list_open_cases(&mut connection, moderator.id, &page).await?,
    ))
}

#[derive(Serialize, ToSchema)]
struct ReportCaseDetail {
    #[serde(flatten)]
    case: ReportCase,
    /// The first 50, oldest first.
    reports: Vec<Report>,
}

/// Returns an open case with its reports, or `report_outdated` if it has been resolved.
#[utoipa::path(get, path = "/moderation/reports/{id}", tag = "moderation", params(("id" = Uuid, Path)), responses((status = OK, body = ReportCaseDetail)))]
async fn get_report_case(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ReportCaseDetail>> {
    // The lock keeps `reportCount` and `reports` consistent with each other.
    let mut transaction = state.pool.begin().await?;
    resolution::lock_open_case(&mut transaction, id, moderator.id).await?;
    let case = cases::load_cases(&mut transaction, &[id]).await?.pop();
    let detail = ReportCaseDetail {
        case: case.ok_or_else(resolution::create_outdated_error)?,
        reports: cases::list_reports(&mut transaction, id).await?,
    };
    transaction.commit().await?;
    Ok(Json(detail))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ResolveReportRequest {
    action: ReportResolution,
    /// Required for `remove` and `suspend`, where the affected user is told it. For `dismiss`, it
    /// is a note in the log.
    #[schema(max_length = 500)]
    reason: Option<String>,
    /// The `reportCount` that the moderator saw. If reports have arrived since, `dismiss` fails.
    report_count: Option<i64>,
}

/// Resolves every report of the case. Fails with `report_outdated` after another decision.
#[utoipa::path(post, path = "/moderation/reports/{id}/resolve", tag = "moderation", params(("id" = Uuid, Path)), request_body = ResolveReportRequest, responses((status = NO_CONTENT)))]
async fn resolve_report_case(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(id): Path<Uuid>,
    Json(body): Json<ResolveReportRequest>,
) -> ApiResult<StatusCode> {
    let resolution = validate_optional_multiline(body.reason.as_deref(), MAX_REASON_LENGTH)
        .and_then(|reason| Resolution::new(body.action, reason).ok_or_else(FieldError::required))
        .map_err(|error| error.into_api_error("reason"))?;

    let mut transaction = state.pool.begin().await?;
    let case = resolution::lock_open_case(&mut transaction, id, moderator.id).await?;
    let has_unseen_reports = body
        .report_count
        .is_some_and(|count| count < case.report_count);
    if body.action == ReportResolution::Dismiss && has_unseen_reports {
        return Err(resolution::create_outdated_error());
    }
    resolution::resolve_case(&mut transaction, &state, &case, moderator.id, &resolution).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
