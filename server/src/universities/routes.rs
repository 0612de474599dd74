use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{City, University, queries};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Query},
    pagination::{Page, PageQuery},
    state::AppState,
    validation::{is_blank, is_invisible, validate_single_line},
};

const MAX_QUERY_LENGTH: usize = 120;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_universities))
        .routes(routes!(search_cities))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchQuery {
    /// Words of a name or an alias, in any case, with or without accents. Blank matches all.
    #[param(max_length = 120)]
    query: Option<String>,
}

impl SearchQuery {
    fn parse(&self) -> ApiResult<String> {
        match self.query.as_deref().filter(|query| !is_blank(query)) {
            Some(query) => validate_single_line(query.trim_matches(is_invisible), MAX_QUERY_LENGTH)
                .map_err(|error| error.into_api_error("query")),
            None => Ok(String::new()),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CityFilter {
    /// Only the universities of this city.
    city_id: Option<Uuid>,
}

/// Finds universities by their own names or their city's, best match first.
#[utoipa::path(get, path = "/universities", tag = "catalogue", params(SearchQuery, CityFilter, PageQuery), responses((status = OK, body = Page<University>)))]
async fn search_universities(
    State(state): State<AppState>,
    _user: CurrentUser,
    Query(search): Query<SearchQuery>,
    Query(filter): Query<CityFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<University>>> {
    let (query, page) = (search.parse()?, page.parse()?);
    let universities = queries::search_universities(&state.pool, &query, filter.city_id, &page);
    Ok(Json(universities.await?))
}

/// Finds cities, best match first.
#[utoipa::path(get, path = "/cities", tag = "catalogue", params(SearchQuery, PageQuery), responses((status = OK, body = Page<City>)))]
async fn search_cities(
    State(state): State<AppState>,
    _user: CurrentUser,
    Query(search): Query<SearchQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<City>>> {
    let (query, page) = (search.parse()?, page.parse()?);
    Ok(Json(
        queries::search_cities(&state.pool, &query, &page).await?,
    ))
}
