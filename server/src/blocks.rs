//! Blocks. Their effects are in the SQL function `list_hidden_users` and the view
//! `visible_conversations`.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    auth::CurrentUser,
    chat,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    pagination::{Page, PageQuery, PageRequest},
    roommates,
    state::AppState,
    users::PublicUser,
    validation::{FieldError, FieldErrorCode},
    viewings,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_blocks))
        .routes(routes!(block_user, unblock_user))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BlockedUser {
    #[serde(flatten)]
    user: PublicUser,
    blocked_at: DateTime<Utc>,
}

/// Lists the users whom the caller has blocked, latest first.
#[utoipa::path(get, path = "/blocks", tag = "safety", params(PageQuery), responses((status = OK, body = Page<BlockedUser>)))]
async fn list_blocks(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<BlockedUser>>> {
    Ok(Json(
        list_blocked_users(&state.pool, user.id, &page.parse()?).await?,
    ))
}

/// Hides the two users from each other and ends their match. The blocked user is not told.
#[utoipa::path(put, path = "/blocks/{userId}", tag = "safety", params(("userId" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn block_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(blocked_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if blocked_id == user.id {
        let error = FieldError::new(FieldErrorCode::Invalid, "must name another user");
        return Err(error.into_api_error("userId"));
    }
    let mut transaction = state.pool.begin().await?;
    // Without the lock, a concurrent like could create a match that this block does not end.
    roommates::lock_profiles(&mut transaction, &[user.id, blocked_id]).await?;
    insert_block(&mut transaction, user.id, blocked_id, state.now()).await?;
    roommates::end_user_matches(&mut transaction, user.id, Some(blocked_id), state.now()).await?;
    viewings::cancel_user_viewings(&mut transaction, user.id, Some(blocked_id), state.now())
        .await?;
    chat::announce_closed_conversations(&mut transaction, blocked_id, Some(user.id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lifts the caller's block, which reopens listing conversations but not a match.
#[utoipa::path(delete, path = "/blocks/{userId}", tag = "safety", params(("userId" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn unblock_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(blocked_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        user.id,
        blocked_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn insert_block(
    connection: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // The update changes nothing. It makes an existing block count as an affected row.
    let result = sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id, created_at)
         SELECT $1, id, $3 FROM users WHERE id = $2 AND NOT deleted
         ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at",
        blocker_id,
        blocked_id,
        now,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("user"));
    }
    Ok(())
}

async fn list_blocked_users(
    pool: &PgPool,
    blocker_id: Uuid,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<BlockedUser>> {
    let (after_blocked_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        "SELECT id, first_name, avatar_key, student_verified, blocks.created_at
         FROM blocks JOIN users ON id = blocked_id
         WHERE blocker_id = $1
           AND (blocks.created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY blocks.created_at DESC, id DESC LIMIT $4",
        blocker_id,
        after_blocked_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .map(|row| BlockedUser {
        user: PublicUser {
            id: row.id,
            first_name: row.first_name,
            avatar_key: row.avatar_key,
            student_verified: row.student_verified,
        },
        blocked_at: row.created_at,
    })
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(rows, |row| (row.blocked_at, row.user.id)))
}
