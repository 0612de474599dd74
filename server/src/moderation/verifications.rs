//! Queue items. An item stands for one version of its subject, and a subject has at most one
//! pending item. A caller locks the subject's row before it writes the subject's items.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::decisions::{ModerationAction, NewDecision, log_decision};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    pagination::{Page, PageRequest},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[schema(as = VerificationSubjectType)]
#[sqlx(type_name = "verification_subject_type", rename_all = "lowercase")]
pub enum SubjectType {
    Listing,
    Student,
}

#[derive(Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "verification_status", rename_all = "lowercase")]
pub enum VerificationStatus {
    Pending,
    Approved,
    Rejected,
    Superseded,
}

pub struct Verification {
    pub id: Uuid,
    pub subject_type: SubjectType,
    pub subject_id: Uuid,
    pub owner_id: Uuid,
    pub status: VerificationStatus,
    pub submitted_at: DateTime<Utc>,
}

pub enum Decision {
    Approve,
    Reject { reason: String },
}

impl Decision {
    fn to_action(&self, subject_type: SubjectType) -> ModerationAction {
        match (self, subject_type) {
            (Self::Approve, SubjectType::Listing) => ModerationAction::ApproveListing,
            (Self::Approve, SubjectType::Student) => ModerationAction::ApproveStudent,
            (Self::Reject { .. }, SubjectType::Listing) => ModerationAction::RejectListing,
            (Self::Reject { .. }, SubjectType::Student) => ModerationAction::RejectStudent,
        }
    }
}

/// Queues the subject's current version. It takes the position of the item that it supersedes.
pub async fn submit_verification(
    connection: &mut PgConnection,
    subject_type: SubjectType,
    subject_id: Uuid,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let previously_submitted_at =
        withdraw_verification(connection, subject_type, subject_id).await?;
    sqlx::query!(
        "INSERT INTO verifications (id, subject_type, subject_id, owner_id, submitted_at)
         VALUES ($1, $2, $3, $4, $5)",
        Uuid::now_v7(),
        subject_type as _,
        subject_id,
        owner_id,
        previously_submitted_at.unwrap_or(now),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Supersedes the subject's pending item, if it has one, and returns when that was submitted.
pub async fn withdraw_verification(
    connection: &mut PgConnection,
    subject_type: SubjectType,
    subject_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "UPDATE verifications SET status = 'superseded'
         WHERE subject_type = $1 AND subject_id = $2 AND status = 'pending'
         RETURNING submitted_at",
        subject_type as _,
        subject_id,
    )
    .fetch_optional(connection)
    .await
}

/// Answers 409 if the item is no longer pending.
pub async fn record_decision(
    connection: &mut PgConnection,
    verification_id: Uuid,
    reviewer_id: Uuid,
    decision: &Decision,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (status, reject_reason) = match decision {
        Decision::Approve => (VerificationStatus::Approved, None),
        Decision::Reject { reason } => (VerificationStatus::Rejected, Some(reason)),
    };
    let item = sqlx::query!(
        r#"UPDATE verifications SET status = $2, reviewer_id = $3, decided_at = $4, reject_reason = $5
           WHERE id = $1 AND status = 'pending'
           RETURNING subject_type AS "subject_type: SubjectType", owner_id,
                     (SELECT title FROM listings WHERE id = subject_id) AS listing_title"#,
        verification_id,
        status as _,
        reviewer_id,
        now,
        reject_reason,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(create_outdated_error)?;
    let log_entry = NewDecision {
        moderator_id: reviewer_id,
        action: decision.to_action(item.subject_type),
        user_id: item.owner_id,
        subject_name: item.listing_title.as_deref(),
        reason: reject_reason.map(String::as_str),
    };
    Ok(log_decision(connection, log_entry, now).await?)
}

pub fn create_outdated_error() -> ApiError {
    ApiError::new(
        ErrorCode::VerificationOutdated,
        "verification has been superseded or decided",
    )
}

/// Answers 403 for the reviewer's own item and 409 for one that is no longer pending.
pub(super) async fn load_decidable_verification(
    connection: &mut PgConnection,
    id: Uuid,
    reviewer_id: Uuid,
) -> ApiResult<Verification> {
    let verification = sqlx::query_as!(
        Verification,
        r#"SELECT id, subject_type AS "subject_type: _", subject_id, owner_id,
                  status AS "status: _", submitted_at
           FROM verifications WHERE id = $1"#,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("verification"))?;
    if verification.owner_id == reviewer_id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "moderators cannot decide on their own items",
        ));
    }
    if verification.status != VerificationStatus::Pending {
        return Err(create_outdated_error());
    }
    Ok(verification)
}

/// Lists the pending items that the reviewer can decide on, oldest first.
pub(super) async fn list_pending_verifications(
    connection: &mut PgConnection,
    subject_type: SubjectType,
    reviewer_id: Uuid,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<Verification>> {
    let (after_submitted_at, after_id) = page.after.unzip();
    let rows = sqlx::query_as!(
        Verification,
        r#"SELECT id, subject_type AS "subject_type: _", subject_id, owner_id,
                  status AS "status: _", submitted_at
           FROM verifications
           WHERE status = 'pending' AND subject_type = $1 AND owner_id <> $2
             AND (submitted_at, id) > (coalesce($3::timestamptz, '-infinity'), $4)
           ORDER BY submitted_at, id LIMIT $5"#,
        subject_type as _,
        reviewer_id,
        after_submitted_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |row| (row.submitted_at, row.id)))
}

pub(super) async fn count_pending_verifications(
    pool: &PgPool,
    subject_type: SubjectType,
    reviewer_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM verifications
           WHERE status = 'pending' AND subject_type = $1 AND owner_id <> $2"#,
        subject_type as _,
        reviewer_id,
    )
    .fetch_one(pool)
    .await
}
