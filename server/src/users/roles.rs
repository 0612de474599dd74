use anyhow::{Context, anyhow};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::validation::validate_email;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    Seeker,
    Lister,
    Moderator,
}

pub async fn add_role(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    role: Role,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET roles = ARRAY(SELECT unnest(array_append(roles, $2)) ORDER BY 1)
         WHERE id = $1 AND $2 <> ALL (roles)",
        user_id,
        role as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn grant_moderator_role(pool: &PgPool, email: &str) -> anyhow::Result<()> {
    let user_id = find_user_id_by_email(pool, email).await?;
    Ok(add_role(pool, user_id, Role::Moderator).await?)
}

pub async fn revoke_moderator_role(pool: &PgPool, email: &str) -> anyhow::Result<()> {
    let user_id = find_user_id_by_email(pool, email).await?;
    sqlx::query!(
        "UPDATE users SET roles = array_remove(roles, 'moderator') WHERE id = $1",
        user_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn find_user_id_by_email(pool: &PgPool, email: &str) -> anyhow::Result<Uuid> {
    let email = validate_email(email).map_err(|error| anyhow!("EMAIL {}", error.message))?;
    sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email)
        .fetch_optional(pool)
        .await?
        .with_context(|| format!("no account has the email address {email}; sign in with it first"))
}
