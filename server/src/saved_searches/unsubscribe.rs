//! The signed links in an alert mail. A link's subject is a saved search, or a user for all their
//! searches. Only POST changes anything, because mail scanners follow links.

use axum::{
    extract::State,
    http::header,
    response::{Html, IntoResponse, Response},
};
use rust_i18n::t;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    http::{Path, Query},
    locale::Locale,
    policies::render_layout,
    state::AppState,
};

const HMAC_PURPOSE: &str = "alert_unsubscribe";
const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_unsubscribe_page, unsubscribe_from_alert))
}

pub fn build_unsubscribe_url(state: &AppState, subject_id: Uuid, locale: Locale) -> String {
    let base_url = state.config.public_url.as_str().trim_end_matches('/');
    let token = encode_token(state, subject_id);
    format!("{base_url}/unsubscribe/{token}?locale={}", locale.as_str())
}

fn encode_token(state: &AppState, subject_id: Uuid) -> String {
    let signature = state.calculate_hmac(HMAC_PURPOSE, &subject_id.to_string());
    format!("{}.{}", subject_id.simple(), hex::encode(signature))
}

fn decode_subject_id(state: &AppState, token: &str) -> Option<Uuid> {
    let subject_id = token.split_once('.')?.0.parse().ok()?;
    // Comparing keyed hashes keeps the duration from revealing a prefix of the signature.
    let expected_hash = state.calculate_hmac(HMAC_PURPOSE, &encode_token(state, subject_id));
    (state.calculate_hmac(HMAC_PURPOSE, token) == expected_hash).then_some(subject_id)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageLanguage {
    /// The default is English.
    locale: Option<Locale>,
}

/// Returns a page that asks for confirmation, or that says that `token` is invalid. It changes nothing.
#[utoipa::path(get, path = "/unsubscribe/{token}", tag = "search", security(()), params(("token" = String, Path), PageLanguage), responses((status = OK, body = String, content_type = "text/html")))]
async fn get_unsubscribe_page(
    State(state): State<AppState>,
    Path(token): Path<String>,
    Query(language): Query<PageLanguage>,
) -> ApiResult<Response> {
    let Some(subject_id) = decode_subject_id(&state, &token) else {
        return Ok(render_page(&state, "invalid", language));
    };
    let is_user = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE id = $1) AS "exists!""#,
        subject_id
    )
    .fetch_one(&state.pool)
    .await?;
    let page = if is_user { "confirm_all" } else { "confirm" };
    Ok(render_page(&state, page, language))
}

/// Disables the alert. It is also the one-click address of RFC 8058, and ignores the body.
#[utoipa::path(post, path = "/unsubscribe/{token}", tag = "search", security(()), params(("token" = String, Path), PageLanguage), responses((status = OK, body = String, content_type = "text/html")))]
async fn unsubscribe_from_alert(
    State(state): State<AppState>,
    Path(token): Path<String>,
    Query(language): Query<PageLanguage>,
) -> ApiResult<Response> {
    let subject_id =
        decode_subject_id(&state, &token).ok_or_else(|| ApiError::not_found("alert"))?;
    sqlx::query!(
        "UPDATE saved_searches SET is_alert_enabled = false WHERE id = $1 OR user_id = $1",
        subject_id
    )
    .execute(&state.pool)
    .await?;
    Ok(render_page(&state, "done", language))
}

/// `page` names the texts in `locales/alerts.yml`.
fn render_page(state: &AppState, page: &str, language: PageLanguage) -> Response {
    let locale = language.locale.unwrap_or_default().as_str();
    let (title_key, body_key) = (
        format!("alerts.{page}.title"),
        format!("alerts.{page}.body"),
    );
    let (title, body) = (
        t!(title_key, locale = locale),
        t!(body_key, locale = locale),
    );
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::CACHE_CONTROL, "no-store"),
    ];
    let html = render_layout(&state.config, locale, &title, "", &body);
    (headers, Html(html)).into_response()
}
