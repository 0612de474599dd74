use axum::{
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{deletion, export};
use crate::{
    auth::PossiblySuspended,
    error::ApiResult,
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(export_account))
        .routes(routes!(delete_account))
}

/// Returns the caller's records as a JSON file, also while the account is suspended.
#[utoipa::path(get, path = "/me/export", tag = "accounts", responses((status = OK, body = Object, content_type = "application/json")))]
async fn export_account(
    State(state): State<AppState>,
    PossiblySuspended { user, .. }: PossiblySuspended,
) -> ApiResult<impl IntoResponse> {
    enforce_rate_limit(&state.pool, &state, RateLimit::EXPORTS, user.id).await?;
    let headers = [
        (header::CONTENT_TYPE, "application/json"),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"semestead-data.json\"",
        ),
        (header::CACHE_CONTROL, "no-store"),
    ];
    Ok((headers, export::build_export(&state, user.id).await?))
}

/// Deletes the caller's account and revokes its sessions, also while it is suspended.
#[utoipa::path(delete, path = "/me", tag = "accounts", responses((status = NO_CONTENT)))]
async fn delete_account(
    State(state): State<AppState>,
    PossiblySuspended { user, .. }: PossiblySuspended,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    deletion::delete_user(&mut transaction, &state, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
