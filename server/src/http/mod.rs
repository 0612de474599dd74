//! The router, its middleware and the extractors that all features share.

mod client_ip;
mod extractors;
mod health;
mod openapi;

use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request},
    http::{Method, header},
    response::IntoResponse,
};
use tower_http::{
    catch_panic::CatchPanicLayer,
    cors::{AllowMethods, CorsLayer},
    trace::TraceLayer,
};
use tracing::Span;
use utoipa_axum::router::OpenApiRouter;

pub use self::{
    client_ip::ClientIp,
    extractors::{Json, Path, Query},
    openapi::build_openapi,
};
use crate::{
    account_data, auth, blocks, chat,
    config::Config,
    error::{ApiError, ErrorCode},
    geocoding, listings, media, moderation, notifications, policies, realtime, reports, roommates,
    saved_searches, shortlists,
    state::AppState,
    students, universities, users, viewings,
};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(account_data::create_router())
        .merge(auth::create_router())
        .merge(blocks::create_router())
        .merge(chat::create_router())
        .merge(geocoding::create_router())
        .merge(health::create_router())
        .merge(listings::create_router())
        .merge(media::create_router())
        .merge(moderation::create_router())
        .merge(notifications::create_router())
        .merge(policies::create_router())
        .merge(realtime::create_router())
        .merge(reports::create_router())
        .merge(roommates::create_router())
        .merge(saved_searches::create_router())
        .merge(shortlists::create_router())
        .merge(students::create_router())
        .merge(universities::create_router())
        .merge(users::create_router())
        .merge(viewings::create_router())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(collect_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async |method: Method| {
            let message = format!("this route does not accept {method}");
            ApiError::new(ErrorCode::MethodNotAllowed, message)
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::internal("handler panicked").into_response()
        }))
        .layer(create_cors_layer(&state.config))
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
        .with_state(state)
}

fn create_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(config.cors_allowed_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}

/// Records the route template. The URL and the headers may hold search text or a token.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
