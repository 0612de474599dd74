use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    auth::CurrentUser, error::ApiResult, http::Json, state::AppState,
    validation::validate_single_line,
};

const MAX_TOKEN_LENGTH: usize = 512;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_push_token))
        .routes(routes!(
            get_notification_settings,
            update_notification_settings
        ))
}

#[derive(Deserialize, ToSchema)]
struct PushTokenRequest {
    /// The device's token, or null to stop pushes to this session.
    #[schema(required, max_length = 512)]
    token: Option<String>,
}

/// Each setting governs both push and mail.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSettings {
    messages: bool,
    matches: bool,
    listing_status: bool,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSettingsPatch {
    #[schema(nullable = false)]
    messages: Option<bool>,
    #[schema(nullable = false)]
    matches: Option<bool>,
    #[schema(nullable = false)]
    listing_status: Option<bool>,
}

/// Sets the push token of the caller's session, and takes it from any session that had it.
#[utoipa::path(put, path = "/me/push-token", tag = "notifications", request_body = PushTokenRequest, responses((status = NO_CONTENT)))]
async fn set_push_token(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<PushTokenRequest>,
) -> ApiResult<StatusCode> {
    let token = request
        .token
        .map(|token| validate_single_line(&token, MAX_TOKEN_LENGTH));
    let token = token
        .transpose()
        .map_err(|error| error.into_api_error("token"))?;
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "DELETE FROM push_tokens WHERE session_id = $1 OR token = $2",
        user.session_id,
        token
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO push_tokens (session_id, token) SELECT $1, $2 WHERE $2::text IS NOT NULL
         ON CONFLICT DO NOTHING",
        user.session_id,
        token,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the caller's notification settings.
#[utoipa::path(get, path = "/me/notification-settings", tag = "notifications", responses((status = OK, body = NotificationSettings)))]
async fn get_notification_settings(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<NotificationSettings>> {
    let settings = sqlx::query_as!(
        NotificationSettings,
        "SELECT notify_messages AS messages, notify_matches AS matches,
                notify_listing_status AS listing_status
         FROM users WHERE id = $1",
        user.id,
    );
    Ok(Json(settings.fetch_one(&state.pool).await?))
}

/// Changes the caller's notification settings.
#[utoipa::path(patch, path = "/me/notification-settings", tag = "notifications", request_body = NotificationSettingsPatch, responses((status = OK, body = NotificationSettings)))]
async fn update_notification_settings(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(patch): Json<NotificationSettingsPatch>,
) -> ApiResult<Json<NotificationSettings>> {
    let settings = sqlx::query_as!(
        NotificationSettings,
        "UPDATE users SET
             notify_messages = coalesce($2, notify_messages),
             notify_matches = coalesce($3, notify_matches),
             notify_listing_status = coalesce($4, notify_listing_status)
         WHERE id = $1
         RETURNING notify_messages AS messages, notify_matches AS matches,
                   notify_listing_status AS listing_status",
        user.id,
        patch.messages,
        patch.matches,
        patch.listing_status,
    );
    Ok(Json(settings.fetch_one(&state.pool).await?))
}
