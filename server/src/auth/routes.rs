use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    PossiblySuspended,
    codes::{self, CodePurpose, CodeRequest},
    sessions,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::{ClientIp, Json},
    locale::Locale,
    moderation::addresses,
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
    users::{self, User},
    validation::validate_email,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_sign_in))
        .routes(routes!(verify_sign_in))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct StartSignInRequest {
    email: String,
    /// The language of the mail, and of the account if it is new. The default is English.
    locale: Option<Locale>,
}

/// Mails a sign-in code. The answer is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/start", tag = "accounts", security(()), request_body = StartSignInRequest, responses((status = NO_CONTENT)))]
async fn start_sign_in(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(body): Json<StartSignInRequest>,
) -> ApiResult<StatusCode> {
    let email = validate_email(&body.email).map_err(|error| error.into_api_error("email"))?;
    let ip_subject = client_ip.to_rate_limit_subject();
    enforce_rate_limit(
        &state.pool,
        &state,
        RateLimit::SIGN_IN_CODES_PER_IP,
        ip_subject,
    )
    .await?;

    let mut transaction = state.pool.begin().await?;
    for limit in [
        RateLimit::SIGN_IN_CODES_PER_DAY,
        RateLimit::SIGN_IN_CODES_PER_HOUR,
    ] {
        enforce_rate_limit(&mut *transaction, &state, limit, &email).await?;
    }
    let request = CodeRequest {
        purpose: CodePurpose::SignIn,
        subject: &email,
        email: &email,
        locale: body.locale.unwrap_or_default(),
    };
    codes::request_code(&mut transaction, request, state.now()).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct VerifySignInRequest {
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
struct SignInResponse {
    token: String,
    user: User,
}

/// Exchanges a code for a session, and creates the account if the address has none.
///
/// Fails with `code_incorrect`, `code_expired` or `code_attempts_exceeded`, and with
/// `account_suspended` for the address of an account that was deleted while suspended.
#[utoipa::path(post, path = "/auth/verify", tag = "accounts", security(()), request_body = VerifySignInRequest, responses((status = OK, body = SignInResponse)))]
async fn verify_sign_in(
    State(state): State<AppState>,
    client_ip: ClientIp,
    Json(body): Json<VerifySignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = validate_email(&body.email).map_err(|error| error.into_api_error("email"))?;
    let code = codes::validate_code(&body.code).map_err(|error| error.into_api_error("code"))?;
    let ip_subject = client_ip.to_rate_limit_subject();
    enforce_rate_limit(
        &state.pool,
        &state,
        RateLimit::SIGN_IN_ATTEMPTS_PER_IP,
        ip_subject,
    )
    .await?;
    let code = codes::verify_code(&state, CodePurpose::SignIn, &email, code).await?;

    let mut transaction = state.pool.begin().await?;
    codes::consume_code(&mut transaction, &code).await?;
    if addresses::is_address_suspended(&mut transaction, &state, &code.email).await? {
        let message = "email belonged to a suspended account";
        return Err(ApiError::new(ErrorCode::AccountSuspended, message));
    }
    let user_id =
        users::find_or_create_user(&mut *transaction, &code.email, code.locale, state.now())
            .await?;
    let token = sessions::create_session(&mut *transaction, &state, user_id).await?;
    let user = users::load_user(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(SignInResponse { token, user }))
}

#[derive(Deserialize, ToSchema)]
struct SignOutRequest {
    /// Revokes the sessions on all devices.
    everywhere: Option<bool>,
}

/// Revokes the caller's session.
#[utoipa::path(post, path = "/auth/sign-out", tag = "accounts", request_body = Option<SignOutRequest>, responses((status = NO_CONTENT)))]
async fn sign_out(
    State(state): State<AppState>,
    PossiblySuspended { user, .. }: PossiblySuspended,
    Json(body): Json<SignOutRequest>,
) -> ApiResult<StatusCode> {
    let session_id = (body.everywhere != Some(true)).then_some(user.session_id);
    sessions::revoke_sessions(&state.pool, user.id, session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
