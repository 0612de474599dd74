use axum::{extract::FromRequestParts, http::request::Parts};
use serde::{Deserialize, Serialize};
use sqlx::{Postgres, pool::PoolConnection};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{
    ListingFilter, ListingSearch, ListingSort, Searcher,
    bounds::{MapBounds, OptionalMapBounds},
    map::ListingMap,
};
use crate::{
    auth::ConnectedUser,
    error::{ApiError, ApiResult},
    http::{Json, Query},
    listings::ListingCard,
    pagination::{Page, PageQuery},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_listings))
        .routes(routes!(count_listings))
        .routes(routes!(get_listing_map))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SortQuery {
    /// The default is `newest`.
    sort: Option<ListingSort>,
}

/// The caller's search, with the connection that resolved it.
struct OpenSearch(ListingSearch, PoolConnection<Postgres>);

/// Authenticates the caller and resolves the `ListingFilter` and `SortQuery` parameters.
impl FromRequestParts<AppState> for OpenSearch {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectedUser(user, mut connection) =
            ConnectedUser::from_request_parts(parts, state).await?;
        let Query(filter) = Query::from_request_parts(parts, state).await?;
        let Query(SortQuery { sort }) = Query::from_request_parts(parts, state).await?;
        let (searcher, sort) = (Searcher::from(&user), sort.unwrap_or_default());
        let search =
            ListingSearch::resolve_filter(&mut *connection, searcher, filter, sort, state.now())
                .await?;
        Ok(Self(search, connection))
    }
}

/// Searches the active listings.
#[utoipa::path(get, path = "/listings", tag = "search", params(ListingFilter, SortQuery, OptionalMapBounds, PageQuery), responses((status = OK, body = Page<ListingCard>)))]
async fn search_listings(
    OpenSearch(search, mut connection): OpenSearch,
    Query(bounds): Query<OptionalMapBounds>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let (bounds, page) = (bounds.validate_edges()?, page.parse()?);
    Ok(Json(
        search.fetch_page(&mut connection, bounds, &page).await?,
    ))
}

#[derive(Serialize, ToSchema)]
struct ListingCount {
    count: i64,
}

/// Counts the listings that `GET /listings` returns for the same parameters.
#[utoipa::path(get, path = "/listings/count", tag = "search", params(ListingFilter, SortQuery), responses((status = OK, body = ListingCount)))]
async fn count_listings(
    OpenSearch(search, mut connection): OpenSearch,
) -> ApiResult<Json<ListingCount>> {
    let count = search.count_matches(&mut *connection).await?;
    Ok(Json(ListingCount { count }))
}

/// Returns pins and clusters for all matching listings within the bounds.
#[utoipa::path(get, path = "/listings/map", tag = "search", params(ListingFilter, SortQuery, MapBounds), responses((status = OK, body = ListingMap)))]
async fn get_listing_map(
    OpenSearch(search, mut connection): OpenSearch,
    Query(bounds): Query<MapBounds>,
) -> ApiResult<Json<ListingMap>> {
    Ok(Json(
        search
            .fetch_map(&mut connection, bounds.validate_edges()?)
            .await?,
    ))
}
