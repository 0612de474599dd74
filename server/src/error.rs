use std::fmt;

use axum::{
    Json,
    http::{StatusCode, header::RETRY_AFTER},
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::validation::FieldErrors;

pub type ApiResult<T> = Result<T, ApiError>;

/// Why a request failed. The app maps each code to translated text.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthenticated,
    Forbidden,
    AccountSuspended,
    NotFound,
    MethodNotAllowed,
    InvalidStatusTransition,
    VerificationOutdated,
    ReportOutdated,
    ConversationClosed,
    AlreadyVerified,
    StudentEmailTaken,
    StudentVerificationRequired,
    RoommateProfileRequired,
    SwipeLimitReached,
    SavedSearchLimitReached,
    ShortlistFull,
    ViewingTimeTaken,
    ViewingAlreadyBooked,
    ViewingOutdated,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    CodeIncorrect,
    CodeExpired,
    CodeAttemptsExceeded,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl ErrorCode {
    fn to_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::Unauthenticated => StatusCode::UNAUTHORIZED,
            Self::Forbidden
            | Self::AccountSuspended
            | Self::StudentVerificationRequired
            | Self::RoommateProfileRequired => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::ConversationClosed
            | Self::AlreadyVerified
            | Self::StudentEmailTaken
            | Self::SavedSearchLimitReached
            | Self::ShortlistFull
            | Self::InvalidStatusTransition
            | Self::ReportOutdated
            | Self::ViewingTimeTaken
            | Self::ViewingAlreadyBooked
            | Self::ViewingOutdated
            | Self::VerificationOutdated => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed
            | Self::CodeIncorrect
            | Self::CodeExpired
            | Self::CodeAttemptsExceeded => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited | Self::SwipeLimitReached => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// The body of every failed response.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "camelCase")]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English for developers. The app never shows it.
    pub message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub fields: Option<FieldErrors>,
    /// Set with status 429, and equal to the `Retry-After` header.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub retry_after_seconds: Option<i64>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            fields: None,
            retry_after_seconds: None,
        }
    }

    /// Also the answer for a record that exists and that the caller may not see.
    pub fn not_found(resource: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} not found"))
    }

    /// Logs the cause and keeps it out of the response.
    pub fn internal(cause: impl fmt::Display) -> Self {
        tracing::error!("{cause:#}");
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    /// Logs the cause and keeps it out of the response.
    pub fn unavailable(dependency: &str, cause: impl fmt::Display) -> Self {
        tracing::error!("{dependency} is unavailable: {cause:#}");
        Self::new(
            ErrorCode::ServiceUnavailable,
            format!("{dependency} is unavailable"),
        )
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => Self::unavailable("database", error),
            sqlx::Error::Database(cause) if cause.code().is_some_and(|code| is_outage(&code)) => {
                Self::unavailable("database", error)
            }
            _ => Self::internal(error),
        }
    }
}

/// The SQLSTATE classes for a failed connection, exhausted resources, and a shutdown or start-up.
fn is_outage(sql_state: &str) -> bool {
    ["08", "53", "57"]
        .iter()
        .any(|class| sql_state.starts_with(class))
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after = self
            .retry_after_seconds
            .map(|seconds| [(RETRY_AFTER, seconds.to_string())]);
        (self.code.to_status(), retry_after, Json(self)).into_response()
    }
}
