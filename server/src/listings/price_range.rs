//! The usual rent for a type of listing in a city.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::ListingType;
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Query},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_price_range))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PriceRangeQuery {
    city_id: Uuid,
    #[serde(rename = "type")]
    listing_type: ListingType,
}

/// The 20th to the 80th percentile of the approved rents, widened to multiples of 10 units.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PriceRange {
    price_min: i64,
    price_max: i64,
    currency: String,
}

#[derive(Serialize, ToSchema)]
struct PriceContext {
    /// Null if the city has fewer than 10 approved listings of this type.
    #[schema(required)]
    range: Option<PriceRange>,
}

/// Returns the usual monthly rent for a type of listing in a city.
#[utoipa::path(get, path = "/listings/price-range", tag = "listings", params(PriceRangeQuery), responses((status = OK, body = PriceContext)))]
async fn get_price_range(
    State(state): State<AppState>,
    _user: CurrentUser,
    Query(query): Query<PriceRangeQuery>,
) -> ApiResult<Json<PriceContext>> {
    let range = sqlx::query_as!(
        PriceRange,
        r#"SELECT floor(round(low) / 1000)::bigint * 1000 AS "price_min!",
                  ceil(round(high) / 1000)::bigint * 1000 AS "price_max!", currency AS "currency!"
           FROM calculate_rent_percentiles($1, $2, NULL)"#,
        query.city_id,
        query.listing_type as _,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(Json(PriceContext { range }))
}
