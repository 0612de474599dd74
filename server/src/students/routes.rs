use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    documents, emails,
    status::{self, StudentVerification},
};
use crate::{
    auth::{
        CurrentUser,
        codes::{self, CodePurpose, CodeRequest},
    },
    error::ApiResult,
    http::Json,
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
    users::{self, User},
    validation::validate_email,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_student_verification))
        .routes(routes!(request_student_code))
        .routes(routes!(confirm_student_code))
        .routes(routes!(submit_student_document))
}

/// Returns how far the caller's verification has come.
#[utoipa::path(get, path = "/student/verification", tag = "students", responses((status = OK, body = StudentVerification)))]
async fn get_student_verification(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<StudentVerification>> {
    Ok(Json(status::load_verification(&state.pool, user.id).await?))
}

#[derive(Deserialize, ToSchema)]
struct StudentCodeRequest {
    email: String,
}

/// Mails a code to an address of the caller's university. The answer is the same whether or not
/// the address has verified another account.
#[utoipa::path(post, path = "/student/code", tag = "students", request_body = StudentCodeRequest, responses((status = NO_CONTENT)))]
async fn request_student_code(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<StudentCodeRequest>,
) -> ApiResult<StatusCode> {
    let email = validate_email(&body.email).map_err(|error| error.into_api_error("email"))?;
    let mut transaction = state.pool.begin().await?;
    let university_id = status::lock_unverified_student(&mut transaction, user.id).await?;
    emails::check_university_domain(&mut transaction, university_id, &email).await?;
    for subject in [user.id.to_string(), emails::remove_address_tag(&email)] {
        for limit in [
            RateLimit::STUDENT_CODES_PER_DAY,
            RateLimit::STUDENT_CODES_PER_HOUR,
        ] {
            enforce_rate_limit(&mut *transaction, &state, limit, &subject).await?;
        }
    }
    let request = CodeRequest {
        purpose: CodePurpose::Student,
        subject: &user.id.to_string(),
        email: &email,
        locale: user.locale,
    };
    codes::request_code(&mut transaction, request, state.now()).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct ConfirmStudentRequest {
    code: String,
}

/// Verifies the caller as a student.
///
/// Fails with `code_incorrect`, `code_expired`, `code_attempts_exceeded` or `student_email_taken`.
#[utoipa::path(post, path = "/student/confirm", tag = "students", request_body = ConfirmStudentRequest, responses((status = OK, body = User)))]
async fn confirm_student_code(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<ConfirmStudentRequest>,
) -> ApiResult<Json<User>> {
    let code = codes::validate_code(&body.code).map_err(|error| error.into_api_error("code"))?;
    let code = codes::verify_code(&state, CodePurpose::Student, &user.id.to_string(), code).await?;

    let mut transaction = state.pool.begin().await?;
    let university_id = status::lock_unverified_student(&mut transaction, user.id).await?;
    codes::consume_code(&mut transaction, &code).await?;
    // The user may have chosen another university since the code was sent.
    emails::check_university_domain(&mut transaction, university_id, &code.email).await?;
    emails::claim_email(&mut transaction, &state, user.id, &code.email).await?;
    status::mark_verified(&mut transaction, user.id).await?;
    documents::delete_document(&mut transaction, user.id, state.now()).await?;
    let verified_user = users::load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(verified_user))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StudentDocumentRequest {
    /// The key of an upload in the category `proof`.
    document_key: Uuid,
}

/// Queues an admission letter for review. It replaces an earlier one.
#[utoipa::path(post, path = "/student/document", tag = "students", request_body = StudentDocumentRequest, responses((status = OK, body = StudentVerification)))]
async fn submit_student_document(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<StudentDocumentRequest>,
) -> ApiResult<Json<StudentVerification>> {
    let mut transaction = state.pool.begin().await?;
    status::lock_unverified_student(&mut transaction, user.id).await?;
    documents::submit_document(&mut transaction, user.id, body.document_key, state.now()).await?;
    let verification = status::load_verification(&mut *transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(verification))
}
