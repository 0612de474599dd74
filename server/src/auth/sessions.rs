use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool, Postgres, pool::PoolConnection};
use uuid::Uuid;

use super::{CurrentUser, PossiblySuspended};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    locale::Locale,
    state::AppState,
    users::Role,
};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
/// Use renews a session at most this often, so that nearly every request only reads.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Returns the bearer token of the new session.
pub async fn create_session(
    executor: impl PgExecutor<'_>,
    state: &AppState,
    user_id: Uuid,
) -> ApiResult<String> {
    let (session_id, now) = (Uuid::new_v4(), state.now());
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)",
        session_id,
        user_id,
        now,
        now + SESSION_LIFETIME,
    )
    .execute(executor)
    .await?;
    Ok(state.token_codec.encode_token(session_id)?)
}

/// Returns the caller, and the connection that looked them up.
pub async fn authenticate_token(
    state: &AppState,
    token: &str,
) -> ApiResult<(PossiblySuspended, PoolConnection<Postgres>)> {
    let create_error = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "token is invalid, expired or revoked",
        )
    };
    let session_id = state
        .token_codec
        .decode_session_id(token)
        .ok_or_else(create_error)?;
    let (mut connection, now) = (state.pool.acquire().await?, state.now());
    let row = sqlx::query!(
        r#"SELECT users.id, roles AS "roles: Vec<Role>", university_id, city_id, student_verified,
                  locale AS "locale: Locale", suspension_reason, sessions.expires_at
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND sessions.expires_at > $2 AND NOT users.deleted"#,
        session_id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(create_error)?;

    if row.expires_at + RENEWAL_INTERVAL <= now + SESSION_LIFETIME {
        renew_session(&mut connection, session_id, now).await?;
    }
    let caller = PossiblySuspended {
        is_suspended: row.suspension_reason.is_some(),
        user: CurrentUser {
            id: row.id,
            session_id,
            roles: row.roles,
            university_id: row.university_id,
            city_id: row.city_id,
            student_verified: row.student_verified,
            locale: row.locale,
        },
    };
    Ok((caller, connection))
}

async fn renew_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        session_id,
        now + SESSION_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Revokes the user's session `session_id`, or all of the user's sessions if it is `None`.
pub async fn revoke_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2)",
        user_id,
        session_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    Ok(())
}
