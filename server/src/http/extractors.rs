//! Replacements for axum's extractors that reject a request with an `ApiError`.

use std::fmt::Display;

use axum::{
    body::Bytes,
    extract::{FromRequest, FromRequestParts, Request, rejection::BytesRejection},
    http::{StatusCode, header, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};
use serde_path_to_error::Segment;

use super::MAX_JSON_BODY_BYTES;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    validation::{FieldError, FieldErrorCode},
};

/// A JSON request or response body. An empty request body counts as `{}`.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(convert_body_rejection)?;
        let json: &[u8] = if body.is_empty() { b"{}" } else { &body };
        // Syntax is checked first, so that every later error concerns a value.
        let value: &serde_json::value::RawValue =
            serde_json::from_slice(json).map_err(|error| {
                ApiError::new(
                    ErrorCode::MalformedRequest,
                    format!("body is not JSON: {error}"),
                )
            })?;
        serde_path_to_error::deserialize(value)
            .map(Self)
            .map_err(convert_deserialization_error)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        // iOS would keep the body in its URL cache on disk, which a sign-out does not erase.
        ([(header::CACHE_CONTROL, "no-store")], axum::Json(self.0)).into_response()
    }
}

/// The query string. A repeated parameter fills a `Vec`. Unknown parameters are ignored, so a
/// handler can take several `Query` arguments.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default();
        serde_path_to_error::deserialize(serde_html_form::Deserializer::from_bytes(
            query.as_bytes(),
        ))
        .map(Self)
        .map_err(convert_deserialization_error)
    }
}

/// Path parameters. A malformed id names no record, so it answers 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        axum::extract::Path::from_request_parts(parts, state)
            .await
            .map(|path| Self(path.0))
            .map_err(|rejection| ApiError::new(ErrorCode::NotFound, rejection.body_text()))
    }
}

fn convert_body_rejection(rejection: BytesRejection) -> ApiError {
    if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
        let message = format!("body must be at most {MAX_JSON_BODY_BYTES} bytes");
        return ApiError::new(ErrorCode::PayloadTooLarge, message);
    }
    ApiError::new(ErrorCode::MalformedRequest, rejection.body_text())
}

fn convert_deserialization_error<E: Display>(error: serde_path_to_error::Error<E>) -> ApiError {
    match error.path().iter().next() {
        Some(Segment::Map { key }) => FieldError::new(
            FieldErrorCode::Invalid,
            format!("is invalid: {}", error.inner()),
        )
        .into_api_error(key),
        _ => ApiError::new(ErrorCode::MalformedRequest, error.inner().to_string()),
    }
}
