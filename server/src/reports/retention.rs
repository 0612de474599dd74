//! How long a report's copy is kept, and who may read its images meanwhile.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{auth::CurrentUser, media};

const RESOLVED_CASE_RETENTION: TimeDelta = TimeDelta::days(90);

pub async fn can_view_evidence_image(
    pool: &PgPool,
    viewer: &CurrentUser,
    key: Uuid,
) -> sqlx::Result<bool> {
    if !viewer.is_moderator() {
        return Ok(false);
    }
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM reports JOIN report_cases c ON c.id = case_id
               WHERE media_keys @> ARRAY[$1::uuid] AND author_id <> $2 AND resolved_at IS NULL
           ) AS "exists!""#,
        key,
        viewer.id,
    )
    .fetch_one(pool)
    .await
}

/// Deletes the reports and their copies 90 days after their case was resolved.
pub async fn delete_expired_cases(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let keys = sqlx::query_scalar!(
        r#"WITH expired AS (DELETE FROM report_cases WHERE resolved_at <= $1 RETURNING id)
           SELECT DISTINCT unnest(media_keys) AS "key!" FROM reports JOIN expired ON expired.id = case_id"#,
        now - RESOLVED_CASE_RETENTION,
    )
    .fetch_all(&mut *transaction)
    .await?;
    media::enqueue_file_removal(&mut transaction, &keys, now).await?;
    transaction.commit().await
}

/// Erases what the reporter wrote. The reports stay, with the copies of the reported content.
pub async fn erase_reporter_text(
    connection: &mut PgConnection,
    reporter_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET details = NULL, evidence = jsonb_set(evidence, '{messages}',
             jsonb_path_query_array(evidence, '$.messages[*] ? (@.isFromReporter == false)'))
         WHERE reporter_id = $1",
        reporter_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
