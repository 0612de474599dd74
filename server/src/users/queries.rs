use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{PublicUser, Role, User, types::UserPatch};
use crate::{
    error::ApiResult,
    locale::Locale,
    universities::{find_cities_by_ids, find_universities_by_ids},
};

/// `email` must be in the canonical form of `validate_email`.
pub async fn find_or_create_user(
    executor: impl PgExecutor<'_>,
    email: &str,
    locale: Locale,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    // The update changes nothing. It makes the statement return the existing row.
    sqlx::query_scalar!(
        "INSERT INTO users (id, email, locale, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE SET email = $2
         RETURNING id",
        Uuid::new_v4(),
        email,
        locale as _,
        now,
    )
    .fetch_one(executor)
    .await
}

pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT email AS "email!", display_name, roles AS "roles: Vec<Role>", university_id,
                  city_id, student_verified, avatar_key, locale AS "locale: Locale",
                  show_last_seen, suspension_reason, created_at
           FROM users WHERE id = $1 AND NOT deleted"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let mut universities =
        find_universities_by_ids(&mut *connection, row.university_id.as_slice()).await?;
    let mut cities = find_cities_by_ids(connection, row.city_id.as_slice()).await?;
    Ok(User {
        id: user_id,
        email: row.email,
        display_name: row.display_name,
        roles: row.roles,
        university_id: row.university_id,
        university: universities.pop(),
        city_id: row.city_id,
        city: cities.pop(),
        student_verified: row.student_verified,
        avatar_key: row.avatar_key,
        locale: row.locale,
        show_last_seen: row.show_last_seen,
        suspension_reason: row.suspension_reason,
        created_at: row.created_at,
    })
}

pub async fn find_public_users_by_ids(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<PublicUser>> {
    sqlx::query_as!(
        PublicUser,
        "SELECT id, first_name, avatar_key, student_verified FROM users WHERE id = ANY ($1)",
        ids,
    )
    .fetch_all(executor)
    .await
}

/// Applies a validated patch.
pub(super) async fn update_user(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    patch: &UserPatch,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             display_name = coalesce($2, display_name),
             roles = CASE WHEN $3::user_role[] IS NULL THEN roles ELSE ARRAY(
                 SELECT role FROM unnest($3) AS role WHERE role <> 'moderator'
                 UNION SELECT role FROM unnest(roles) AS role WHERE role = 'moderator'
                 ORDER BY role
             ) END,
             university_id = CASE WHEN $4 THEN $5 ELSE university_id END,
             student_verified = student_verified
                 AND (NOT $4 OR university_id IS NOT DISTINCT FROM $5),
             city_id = CASE WHEN $6 THEN $7 ELSE city_id END,
             avatar_key = CASE WHEN $8 THEN $9 ELSE avatar_key END,
             locale = coalesce($10, locale),
             show_last_seen = coalesce($11, show_last_seen)
         WHERE id = $1 AND NOT deleted",
        user_id,
        patch.display_name,
        patch.roles as _,
        patch.university_id.is_some(),
        patch.university_id.flatten(),
        patch.city_id.is_some(),
        patch.city_id.flatten(),
        patch.avatar_key.is_some(),
        patch.avatar_key.flatten(),
        patch.locale as _,
        patch.show_last_seen,
    )
    .execute(executor)
    .await?;
    Ok(())
}
