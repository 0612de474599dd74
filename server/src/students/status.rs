use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::documents::delete_document;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    validation::FieldError,
};

/// `pending` and `rejected` describe the admission letter.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum StudentStatus {
    Unverified,
    Pending,
    Rejected,
    Verified,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentVerification {
    status: StudentStatus,
    /// Set with `rejected`.
    #[schema(required)]
    reject_reason: Option<String>,
}

pub(super) async fn load_verification(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<StudentVerification> {
    let row = sqlx::query!(
        r#"SELECT student_verified, user_id IS NOT NULL AS "has_document!", reject_reason
           FROM users LEFT JOIN student_documents ON user_id = id WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    let status = if row.student_verified {
        StudentStatus::Verified
    } else if row.reject_reason.is_some() {
        StudentStatus::Rejected
    } else if row.has_document {
        StudentStatus::Pending
    } else {
        StudentStatus::Unverified
    };
    Ok(StudentVerification {
        status,
        reject_reason: row.reject_reason,
    })
}

/// Returns the university to verify. The lock keeps it from changing before the commit.
pub(super) async fn lock_unverified_student(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Uuid> {
    let user = sqlx::query!(
        "SELECT university_id, student_verified FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_one(connection)
    .await?;
    if user.student_verified {
        let message = "account is already verified";
        return Err(ApiError::new(ErrorCode::AlreadyVerified, message));
    }
    user.university_id
        .ok_or_else(|| FieldError::required().into_api_error("universityId"))
}

pub(super) async fn mark_verified(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET student_verified = true WHERE id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes the account unverified, releases its address and withdraws its admission letter.
pub async fn clear_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH released AS (DELETE FROM student_emails WHERE user_id = $1)
         UPDATE users SET student_verified = false WHERE id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    delete_document(connection, user_id, now).await
}
