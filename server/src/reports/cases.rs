//! A case groups the reports on one target, until a moderator resolves them together.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    evidence::Evidence,
    types::{ReportReason, Target, TargetType},
};
use crate::pagination::{Page, PageRequest};

/// Bounds the response for a target that many users report.
const MAX_LISTED_REPORT_COUNT: i64 = 50;

pub struct NewReport {
    pub reporter_id: Uuid,
    pub reason: ReportReason,
    pub details: Option<String>,
    pub evidence: Evidence,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportCase {
    id: Uuid,
    target_type: TargetType,
    target_id: Uuid,
    /// The reported user, the listing's owner or the message's sender.
    author_id: Uuid,
    is_author_deleted: bool,
    is_author_suspended: bool,
    /// How often a moderator has removed the author's content or suspended them before.
    author_violation_count: i64,
    opened_at: DateTime<Utc>,
    report_count: i64,
    /// The reasons given, the most frequent first.
    reasons: Vec<ReportReason>,
    /// The copy that the first report stored.
    #[schema(value_type = Evidence)]
    evidence: Json<Evidence>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    id: Uuid,
    /// Null once the reporter has deleted their account.
    #[schema(required)]
    reporter_name: Option<String>,
    reason: ReportReason,
    #[schema(required)]
    details: Option<String>,
    #[schema(value_type = Evidence)]
    evidence: Json<Evidence>,
    created_at: DateTime<Utc>,
}

/// Adds the report to the target's open case, or opens one. An identical repetition adds nothing.
pub async fn add_report(
    connection: &mut PgConnection,
    target: Target,
    report: &NewReport,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // The update changes nothing. It locks the open case and makes the statement return it.
    let case_id = sqlx::query_scalar!(
        "INSERT INTO report_cases (id, target_type, target_id, author_id, opened_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (target_type, target_id) WHERE resolved_at IS NULL
         DO UPDATE SET opened_at = report_cases.opened_at
         RETURNING id",
        Uuid::now_v7(),
        target.target_type as _,
        target.id,
        target.author_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    // The lock on the media rows makes a concurrent deletion wait until the report holds the files.
    sqlx::query!(
        "INSERT INTO reports (id, case_id, reporter_id, reason, details, evidence, media_keys, created_at)
         SELECT $1, $2, $3, $4, $5, $6, ARRAY(SELECT key FROM media WHERE key = ANY ($7) FOR KEY SHARE), $8
         WHERE NOT EXISTS (
             SELECT FROM reports
             WHERE case_id = $2 AND reporter_id = $3 AND reason = $4
               AND details IS NOT DISTINCT FROM $5 AND evidence = $6
         )",
        Uuid::now_v7(),
        case_id,
        report.reporter_id,
        report.reason as _,
        report.details,
        Json(&report.evidence) as _,
        &report.evidence.list_media_keys(),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists the open cases that are not about the moderator, oldest first.
pub async fn list_open_cases(
    connection: &mut PgConnection,
    moderator_id: Uuid,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<ReportCase>> {
    let (after_opened_at, after_id) = page.after.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM report_cases
         WHERE resolved_at IS NULL AND author_id <> $1
           AND (opened_at, id) > (coalesce($2::timestamptz, '-infinity'), $3)
         ORDER BY opened_at, id LIMIT $4",
        moderator_id,
        after_opened_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let cases = load_cases(connection, &ids).await?;
    Ok(page.build_page(cases, |case| (case.opened_at, case.id)))
}

pub async fn load_cases(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ReportCase>> {
    sqlx::query_as!(
        ReportCase,
        r#"SELECT c.id, target_type AS "target_type: _", target_id, author_id, opened_at,
                  deleted AS is_author_deleted,
                  suspension_reason IS NOT NULL AS "is_author_suspended!",
                  (
                      SELECT count(*) FROM moderation_decisions WHERE user_id = author_id AND action IN
                          ('remove_listing', 'remove_profile', 'remove_message', 'suspend_account')
                  ) AS "author_violation_count!",
                  (SELECT count(*) FROM reports WHERE case_id = c.id) AS "report_count!",
                  ARRAY(
                      SELECT reason FROM reports WHERE case_id = c.id
                      GROUP BY reason ORDER BY count(*) DESC, reason
                  ) AS "reasons!: _",
                  (
                      SELECT evidence FROM reports WHERE case_id = c.id ORDER BY created_at, id LIMIT 1
                  ) AS "evidence!: _"
           FROM report_cases c JOIN users ON users.id = author_id
           WHERE c.id = ANY ($1) ORDER BY opened_at, c.id"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_reports(
    connection: &mut PgConnection,
    case_id: Uuid,
) -> sqlx::Result<Vec<Report>> {
    sqlx::query_as!(
        Report,
        r#"SELECT reports.id, first_name AS reporter_name, reason AS "reason: _", details,
                  evidence AS "evidence: _", reports.created_at
           FROM reports JOIN users ON users.id = reporter_id
           WHERE case_id = $1 ORDER BY reports.created_at, reports.id LIMIT $2"#,
        case_id,
        MAX_LISTED_REPORT_COUNT,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_open_cases(pool: &PgPool, moderator_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM report_cases
           WHERE resolved_at IS NULL AND author_id <> $1"#,
        moderator_id,
    )
    .fetch_one(pool)
    .await
}
