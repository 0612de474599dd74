//! Admission letters. A caller locks the user's row before it writes the letter or its queue item.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::status::mark_verified;
use crate::{
    error::ApiResult,
    media::{self, Attachment, MediaCategory},
    moderation::verifications::{self, Decision, SubjectType, Verification},
    notifications::{Notification, enqueue_push_and_mail},
    universities::{University, find_universities_by_ids},
};

const DOCUMENT_RETENTION: TimeDelta = TimeDelta::days(30);

/// What a moderator compares the letter with.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentReview {
    user_id: Uuid,
    #[schema(required)]
    display_name: Option<String>,
    university: University,
    document_key: Uuid,
    is_document_pdf: bool,
}

async fn replace_file(
    connection: &mut PgConnection,
    user_id: Uuid,
    key: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let attachment = Attachment {
        owner_id: user_id,
        category: MediaCategory::Proof,
        record_id: user_id,
        field: "documentKey",
    };
    media::replace_attachments(connection, attachment, key.as_slice(), now).await
}

pub(super) async fn submit_document(
    connection: &mut PgConnection,
    user_id: Uuid,
    document_key: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    replace_file(connection, user_id, Some(document_key), now).await?;
    sqlx::query!(
        "INSERT INTO student_documents (user_id, document_key) VALUES ($1, $2)
         ON CONFLICT (user_id) DO UPDATE SET
             document_key = $2, decided_at = NULL, reject_reason = NULL",
        user_id,
        document_key,
    )
    .execute(&mut *connection)
    .await?;
    verifications::submit_verification(connection, SubjectType::Student, user_id, user_id, now)
        .await?;
    Ok(())
}

pub(super) async fn delete_document(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    verifications::withdraw_verification(connection, SubjectType::Student, user_id).await?;
    sqlx::query!("DELETE FROM student_documents WHERE user_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    replace_file(connection, user_id, None, now).await
}

/// Returns the reviews by user id.
pub async fn load_student_reviews(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, StudentReview>> {
    let rows = sqlx::query!(
        r#"SELECT user_id, display_name, university_id AS "university_id!", key, is_pdf
           FROM student_documents
           JOIN users ON users.id = user_id
           JOIN media ON key = document_key
           WHERE user_id = ANY ($1)"#,
        user_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let university_ids: Vec<Uuid> = rows.iter().map(|row| row.university_id).collect();
    let universities = find_universities_by_ids(connection, &university_ids).await?;
    let reviews = rows.into_iter().filter_map(|row| {
        let university = universities.iter().find(|it| it.id == row.university_id)?;
        let review = StudentReview {
            user_id: row.user_id,
            display_name: row.display_name,
            university: university.clone(),
            document_key: row.key,
            is_document_pdf: row.is_pdf,
        };
        Some((row.user_id, review))
    });
    Ok(reviews.collect())
}

pub async fn decide_student_document(
    connection: &mut PgConnection,
    verification: &Verification,
    reviewer_id: Uuid,
    decision: &Decision,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user_id = verification.subject_id;
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .execute(&mut *connection)
        .await?;
    verifications::record_decision(connection, verification.id, reviewer_id, decision, now).await?;

    let reject_reason = match decision {
        Decision::Approve => {
            mark_verified(connection, user_id).await?;
            None
        }
        Decision::Reject { reason } => Some(reason),
    };
    sqlx::query!(
        "UPDATE student_documents SET decided_at = $2, reject_reason = $3 WHERE user_id = $1",
        user_id,
        now,
        reject_reason,
    )
    .execute(&mut *connection)
    .await?;
    Ok(enqueue_push_and_mail(connection, user_id, Notification::StudentStatus, now).await?)
}

/// Deletes each letter 30 days after the decision on it.
pub async fn delete_expired_documents(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let user_ids = sqlx::query_scalar!(
        "UPDATE student_documents SET document_key = NULL
         WHERE document_key IS NOT NULL AND decided_at <= $1 RETURNING user_id",
        now - DOCUMENT_RETENTION,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for user_id in user_ids {
        replace_file(&mut transaction, user_id, None, now).await?;
    }
    Ok(transaction.commit().await?)
}
