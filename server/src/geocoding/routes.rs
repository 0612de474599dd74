use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    cache::{find_cached_results, store_results},
    nominatim::search_addresses,
    types::{GeocodeRequest, GeocodeResponse, GeocodedAddress},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::Json,
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
    universities::{City, load_requested_city},
    validation::validate_single_line,
};

const MAX_QUERY_LENGTH: usize = 200;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(geocode_address))
}

/// Finds an address in or near a city. It answers 200 also when the geocoder is unavailable.
#[utoipa::path(post, path = "/geocode", tag = "catalogue", request_body = GeocodeRequest, responses((status = OK, body = GeocodeResponse)))]
async fn geocode_address(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<GeocodeRequest>,
) -> ApiResult<Json<GeocodeResponse>> {
    let query = validate_single_line(&request.query, MAX_QUERY_LENGTH)
        .map_err(|error| error.into_api_error("query"))?;
    let city = load_requested_city(&state.pool, request.city_id).await?;
    enforce_rate_limit(&state.pool, &state, RateLimit::GEOCODING, user.id).await?;
    let addresses = find_addresses(&state, &city, &query).await?;
    Ok(Json(GeocodeResponse {
        is_available: addresses.is_some(),
        items: addresses.unwrap_or_default(),
    }))
}

/// Returns `None` if the geocoder is unavailable.
async fn find_addresses(
    state: &AppState,
    city: &City,
    query: &str,
) -> sqlx::Result<Option<Vec<GeocodedAddress>>> {
    let Some(geocoder_url) = &state.config.geocoder_url else {
        return Ok(None);
    };
    let cache_key = state.calculate_hmac(
        "geocoding",
        &format!("{} {}", city.id, query.to_lowercase()),
    );
    if let Some(addresses) = find_cached_results(&state.pool, &cache_key, state.now()).await? {
        return Ok(Some(addresses));
    }
    match search_addresses(&state.http_client, geocoder_url, city, query).await {
        Ok(addresses) => {
            store_results(&state.pool, &cache_key, &addresses, state.now()).await?;
            Ok(Some(addresses))
        }
        Err(error) => {
            tracing::warn!("request to GEOCODER_URL failed: {error:#}");
            Ok(None)
        }
    }
}
