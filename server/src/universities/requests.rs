//! Students' requests for a university that the catalogue lacks.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{City, University, find_cities_by_ids};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    moderation::decisions::{self, ModerationAction, NewDecision},
    pagination::{Page, PageRequest},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UniversityRequest {
    id: Uuid,
    name: String,
    city: City,
    /// The domain of the website that the student named.
    #[schema(required)]
    domain: Option<String>,
    requested_at: DateTime<Utc>,
}

pub struct RequestContent {
    pub name: String,
    pub city_id: Uuid,
    pub domain: Option<String>,
}

/// A request that `take_request` has removed from the queue.
pub struct TakenRequest {
    user_id: Uuid,
    name: String,
    city_id: Uuid,
}

/// Replaces the user's earlier request. The new id makes a decision on the earlier one fail.
pub async fn save_request(
    pool: &PgPool,
    user_id: Uuid,
    content: &RequestContent,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO university_requests (id, user_id, name, city_id, domain, requested_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (user_id) DO UPDATE SET id = $1, name = $3, city_id = $4, domain = $5",
        Uuid::now_v7(),
        user_id,
        content.name,
        content.city_id,
        content.domain,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the requests of users other than the moderator, oldest first.
pub async fn list_requests(
    pool: &PgPool,
    moderator_id: Uuid,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<UniversityRequest>> {
    let (after_requested_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        "SELECT id, name, city_id, domain, requested_at FROM university_requests
         WHERE user_id <> $1 AND (requested_at, id) > (coalesce($2::timestamptz, '-infinity'), $3)
         ORDER BY requested_at, id LIMIT $4",
        moderator_id,
        after_requested_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let city_ids: Vec<Uuid> = rows.iter().map(|row| row.city_id).collect();
    let cities = find_cities_by_ids(pool, &city_ids).await?;
    let requests = rows.into_iter().filter_map(|row| {
        Some(UniversityRequest {
            id: row.id,
            name: row.name,
            city: cities.iter().find(|city| city.id == row.city_id)?.clone(),
            domain: row.domain,
            requested_at: row.requested_at,
        })
    });
    Ok(page.build_page(requests.collect(), |request| {
        (request.requested_at, request.id)
    }))
}

pub async fn count_university_requests(pool: &PgPool, moderator_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM university_requests WHERE user_id <> $1"#,
        moderator_id
    )
    .fetch_one(pool)
    .await
}

/// Deletes the request. Answers 404 once it is decided, and 403 for the moderator's own.
pub async fn take_request(
    connection: &mut PgConnection,
    id: Uuid,
    moderator_id: Uuid,
) -> ApiResult<TakenRequest> {
    let request = sqlx::query_as!(
        TakenRequest,
        "DELETE FROM university_requests WHERE id = $1 RETURNING user_id, name, city_id",
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("university request"))?;
    if request.user_id == moderator_id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "moderators cannot decide on their own items",
        ));
    }
    Ok(request)
}

/// Also settles the other requests for the same name in the same city. Each requester who has no
/// university gets this one.
pub async fn fulfil_request(
    connection: &mut PgConnection,
    request: TakenRequest,
    moderator_id: Uuid,
    university: &University,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut user_ids = sqlx::query_scalar!(
        "DELETE FROM university_requests
         WHERE city_id = $1
           AND normalize_search_text(name) IN (normalize_search_text($2), normalize_search_text($3))
         RETURNING user_id",
        request.city_id,
        request.name,
        university.name,
    )
    .fetch_all(&mut *connection)
    .await?;
    user_ids.push(request.user_id);
    sqlx::query!(
        "UPDATE users SET university_id = $2 WHERE id = ANY ($1) AND university_id IS NULL AND NOT deleted",
        &user_ids,
        university.id,
    )
    .execute(&mut *connection)
    .await?;
    for user_id in user_ids {
        let decision = NewDecision {
            moderator_id,
            action: ModerationAction::AddUniversity,
            user_id,
            subject_name: Some(&university.name),
            reason: None,
        };
        decisions::log_decision(connection, decision, now).await?;
    }
    Ok(())
}

pub async fn decline_request(
    connection: &mut PgConnection,
    request: TakenRequest,
    moderator_id: Uuid,
    reason: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let decision = NewDecision {
        moderator_id,
        action: ModerationAction::DeclineUniversity,
        user_id: request.user_id,
        subject_name: Some(&request.name),
        reason: Some(reason),
    };
    decisions::log_decision(connection, decision, now).await
}
