//! Emailed one-time codes. A request stores no code: the mail job generates it and stores its
//! hash, so the plaintext exists only in the mail.

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use chrono::{DateTime, TimeDelta, Utc};
use rust_i18n::t;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, enqueue_job},
    locale::Locale,
    state::AppState,
    validation::{FieldError, FieldErrorCode, is_invisible},
};

const CODE_LENGTH: usize = 6;
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MAX_ATTEMPTS: i32 = 5;
/// A request whose mail could not be sent in this time is dropped.
const REQUEST_LIFETIME: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    Student,
}

impl CodePurpose {
    fn get_translation_prefix(self) -> &'static str {
        match self {
            Self::SignIn => "sign_in_code",
            Self::Student => "student_code",
        }
    }
}

pub struct CodeRequest<'a> {
    pub purpose: CodePurpose,
    /// Whose code it is. A subject has one code per purpose.
    pub subject: &'a str,
    pub email: &'a str,
    pub locale: Locale,
}

/// A code that was entered correctly and that `consume_code` has yet to use up.
pub struct VerifiedCode {
    id: Uuid,
    pub email: String,
    pub locale: Locale,
}

/// Invalidates the subject's previous code and enqueues the mail with a new one.
pub async fn request_code(
    connection: &mut PgConnection,
    request: CodeRequest<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let code_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO email_codes (id, purpose, subject, email, locale, requested_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (purpose, subject) DO UPDATE SET
             id = $1, email = $4, locale = $5, requested_at = $6,
             code_hash = NULL, expires_at = NULL, attempt_count = 0",
        code_id,
        request.purpose as _,
        request.subject,
        request.email,
        request.locale as _,
        now,
    )
    .execute(&mut *connection)
    .await?;
    // Jobs run in the order of their due time, and a code must not wait behind a burst of mail.
    enqueue_job(connection, &Job::SendCode { code_id }, DateTime::UNIX_EPOCH).await
}

/// The mail job. A retry generates another code, whose lifetime starts then, and keeps the count
/// of attempts.
pub async fn send_code(state: &AppState, code_id: Uuid) -> anyhow::Result<()> {
    let code = format!(
        "{:0CODE_LENGTH$}",
        rand::random_range(0..10_u32.pow(CODE_LENGTH as u32))
    );
    let code_bytes = code.clone().into_bytes();
    let code_hash = state
        .cpu_pool
        .run_task(move || Argon2::default().hash_password(&code_bytes))
        .await??;
    let request = sqlx::query!(
        r#"UPDATE email_codes SET code_hash = $2, expires_at = $3 WHERE id = $1
           RETURNING purpose AS "purpose: CodePurpose", email, locale AS "locale: Locale""#,
        code_id,
        code_hash.to_string(),
        state.now() + CODE_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(request) = request else {
        // A later request has replaced this one, or its code has been used.
        return Ok(());
    };

    let (prefix, locale) = (
        request.purpose.get_translation_prefix(),
        request.locale.as_str(),
    );
    let minutes = CODE_LIFETIME.num_minutes();
    let subject = t!(format!("{prefix}.subject"), locale = locale, code = code);
    let body = t!(
        format!("{prefix}.body"),
        locale = locale,
        code = code,
        minutes = minutes
    );
    state
        .mailer
        .send_mail(&request.email, &subject, &body)
        .await
}

/// Returns the digits of a typed or pasted code, such as "012 345".
pub fn validate_code(value: &str) -> Result<String, FieldError> {
    let code: String = value
        .chars()
        .filter(|&c| !is_invisible(c) && c != '-')
        .collect();
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        let message = format!("must be {CODE_LENGTH} digits");
        return Err(FieldError::new(FieldErrorCode::Invalid, message));
    }
    Ok(code)
}

/// Spends one attempt. The attempt is committed before the hash is compared, so concurrent
/// requests cannot exceed `MAX_ATTEMPTS`.
pub async fn verify_code(
    state: &AppState,
    purpose: CodePurpose,
    subject: &str,
    code: String,
) -> ApiResult<VerifiedCode> {
    // An attempt before the code exists cannot succeed, so it is not counted.
    let row = sqlx::query!(
        r#"UPDATE email_codes SET attempt_count = attempt_count + (code_hash IS NOT NULL)::integer
           WHERE purpose = $1 AND subject = $2 AND (expires_at IS NULL OR expires_at > $3)
           RETURNING id, email, locale AS "locale: Locale", code_hash, attempt_count"#,
        purpose as _,
        subject,
        state.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_expired_error)?;

    if let Some(code_hash) = row.code_hash
        && row.attempt_count <= MAX_ATTEMPTS
        && state
            .cpu_pool
            .run_task(move || matches_hash(&code, &code_hash))
            .await?
    {
        return Ok(VerifiedCode {
            id: row.id,
            email: row.email,
            locale: row.locale,
        });
    }
    if row.attempt_count >= MAX_ATTEMPTS {
        let message = format!("code has used all {MAX_ATTEMPTS} attempts");
        return Err(ApiError::new(ErrorCode::CodeAttemptsExceeded, message));
    }
    Err(ApiError::new(ErrorCode::CodeIncorrect, "code is incorrect"))
}

fn matches_hash(code: &str, code_hash: &str) -> bool {
    PasswordHash::new(code_hash).is_ok_and(|hash| {
        Argon2::default()
            .verify_password(code.as_bytes(), &hash)
            .is_ok()
    })
}

/// Uses the code up, in the transaction that grants what it proves. Of several concurrent
/// requests with the correct code, one succeeds.
pub async fn consume_code(connection: &mut PgConnection, code: &VerifiedCode) -> ApiResult<()> {
    let result = sqlx::query!("DELETE FROM email_codes WHERE id = $1", code.id)
        .execute(connection)
        .await?;
    if result.rows_affected() == 0 {
        return Err(create_expired_error());
    }
    Ok(())
}

fn create_expired_error() -> ApiError {
    ApiError::new(
        ErrorCode::CodeExpired,
        "code has expired, has been used or was never requested",
    )
}

pub async fn delete_expired_codes(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM email_codes WHERE expires_at <= $1 OR requested_at <= $2",
        now,
        now - REQUEST_LIFETIME,
    )
    .execute(pool)
    .await?;
    Ok(())
}
