//! Suspended accounts. The addresses of deleted ones are in `addresses`.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::decisions::{self, ModerationAction, NewDecision};
use crate::{
    auth::Moderator,
    chat,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery},
    state::AppState,
    viewings,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_suspensions))
        .routes(routes!(lift_suspension))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Suspension {
    user_id: Uuid,
    /// The full name, by which a moderator finds the sender of an appeal.
    #[schema(required)]
    display_name: Option<String>,
    #[schema(required)]
    avatar_key: Option<Uuid>,
    reason: String,
    suspended_at: DateTime<Utc>,
}

/// Lists the suspended accounts, latest first.
#[utoipa::path(get, path = "/moderation/suspensions", tag = "moderation", params(PageQuery), responses((status = OK, body = Page<Suspension>)))]
async fn list_suspensions(
    State(state): State<AppState>,
    _moderator: Moderator,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Suspension>>> {
    let page = page.parse::<(DateTime<Utc>, Uuid)>()?;
    let (after_suspended_at, after_id) = page.after.unzip();
    let rows = sqlx::query_as!(
        Suspension,
        r#"SELECT user_id, display_name, avatar_key, suspension_reason AS "reason!",
                  decided_at AS suspended_at
           FROM moderation_decisions decision JOIN users ON users.id = user_id
           WHERE action = 'suspend_account' AND suspension_reason IS NOT NULL
             AND decision.id = (
                 SELECT id FROM moderation_decisions
                 WHERE user_id = decision.user_id AND action = 'suspend_account'
                 ORDER BY decided_at DESC, id DESC LIMIT 1
             )
             AND (decided_at, user_id) < (coalesce($1::timestamptz, 'infinity'), $2)
           ORDER BY decided_at DESC, user_id DESC LIMIT $3"#,
        after_suspended_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(
        page.build_page(rows, |row| (row.suspended_at, row.user_id)),
    ))
}

/// Restores a suspended account with its listings, profile and conversations.
#[utoipa::path(delete, path = "/moderation/suspensions/{userId}", tag = "moderation", params(("userId" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn lift_suspension(
    State(state): State<AppState>,
    Moderator(moderator): Moderator,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE users SET suspension_reason = NULL WHERE id = $1 AND suspension_reason IS NOT NULL",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("suspension"));
    }
    let decision = NewDecision {
        moderator_id: moderator.id,
        action: ModerationAction::LiftSuspension,
        user_id,
        subject_name: None,
        reason: None,
    };
    decisions::log_decision(&mut transaction, decision, state.now()).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// A trigger closes the user's sockets. Does nothing to a deleted account.
pub async fn suspend_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    reason: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET suspension_reason = $2 WHERE id = $1 AND NOT deleted",
        user_id,
        reason
    )
    .execute(&mut *connection)
    .await?;
    viewings::cancel_user_viewings(connection, user_id, None, now).await?;
    chat::announce_closed_conversations(connection, user_id, None).await
}
