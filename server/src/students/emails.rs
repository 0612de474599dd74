//! Which addresses verify a student.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    moderation::addresses::is_address_suspended,
    state::AppState,
    validation::{FieldError, FieldErrorCode},
};

/// Whether `domain` is listed, or is a subdomain of a listed one that is not for alumni. All
/// domains are in lower case.
pub fn is_student_domain(domain: &str, listed_domains: &[String]) -> bool {
    let is_alumni_label = |label: &str| label == "alum" || label.contains("alumni");
    listed_domains.iter().any(|listed| {
        let subdomain = domain.strip_suffix(&format!(".{listed}"));
        domain == listed || subdomain.is_some_and(|labels| !labels.split('.').any(is_alumni_label))
    })
}

/// `email` must be in the canonical form of `validate_email`.
pub(super) async fn check_university_domain(
    connection: &mut PgConnection,
    university_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let listed_domains = sqlx::query_scalar!(
        "SELECT email_domains FROM universities WHERE id = $1",
        university_id,
    )
    .fetch_one(connection)
    .await?;
    let (_, domain) = email.split_once('@').unwrap_or_default();
    if !is_student_domain(domain, &listed_domains) {
        let message = format!("must be at one of {listed_domains:?}, got {domain}");
        let error = FieldError::new(FieldErrorCode::NotUniversityEmail, message);
        return Err(error.into_api_error("email"));
    }
    Ok(())
}

/// `ana+2@uni.example` reaches the mailbox of `ana@uni.example`, so both count as one address.
pub(super) fn remove_address_tag(email: &str) -> String {
    let (local_part, domain) = email.split_once('@').unwrap_or_default();
    let mailbox = local_part.split('+').next().unwrap_or_default();
    format!("{mailbox}@{domain}")
}

/// Fails with `student_email_taken` if the address has verified another account, also a suspended
/// one that has been deleted.
pub(super) async fn claim_email(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let email = remove_address_tag(email);
    // The insert comes first, because it waits for a concurrent deletion of the other account.
    let result = sqlx::query!(
        "INSERT INTO student_emails (user_id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user_id,
        email,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 || is_address_suspended(connection, state, &email).await? {
        let message = "email has already verified another account";
        return Err(ApiError::new(ErrorCode::StudentEmailTaken, message));
    }
    Ok(())
}
