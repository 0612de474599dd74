use sqlx::PgExecutor;
use uuid::Uuid;

use super::{ListingFilter, Searcher, conditions::UNIVERSITY_RADIUS_KM};
use crate::{
    geo::{MAX_CITY_DISTANCE_KM, MIN_KM_PER_LATITUDE_DEGREE, Point},
    listings::ReferenceUniversity,
};

/// A pin lies within 50 km of its city, so a listing near a university belongs to a city within
/// this distance of it.
const CITY_RADIUS_KM: f64 = MAX_CITY_DISTANCE_KM + UNIVERSITY_RADIUS_KM;
const CITY_RADIUS_DEGREES: f64 = CITY_RADIUS_KM / MIN_KM_PER_LATITUDE_DEGREE;

/// What the catalogue knows about a search.
pub struct SearchScope {
    /// The filter's university, or else the searcher's.
    pub university: Option<ReferenceUniversity>,
    /// The filter's city, or else that of its university, the searcher's, or that of the
    /// searcher's university.
    pub city: Option<SearchCity>,
    /// The only cities that can hold a match, or `None` if any can.
    pub candidate_city_ids: Option<Vec<Uuid>>,
}

pub struct SearchCity {
    pub centre: Point,
    pub currency: String,
}

pub async fn load_scope(
    executor: impl PgExecutor<'_>,
    searcher: Searcher,
    filter: &ListingFilter,
) -> sqlx::Result<SearchScope> {
    let query = sqlx::query_as!(
        ScopeRow,
        "SELECT * FROM resolve_search_scope($1, $2, $3, $4, $5, $6)",
        filter.university_id,
        filter.city_id,
        searcher.university_id,
        searcher.city_id,
        CITY_RADIUS_KM,
        CITY_RADIUS_DEGREES,
    );
    Ok(query.fetch_one(executor).await?.into())
}

/// Returns the scope that each filter has without a searcher, in the order of `filters`.
pub async fn load_filter_scopes(
    executor: impl PgExecutor<'_>,
    filters: &[&ListingFilter],
) -> sqlx::Result<Vec<SearchScope>> {
    let (university_ids, city_ids): (Vec<_>, Vec<_>) = filters
        .iter()
        .map(|filter| (filter.university_id, filter.city_id))
        .unzip();
    sqlx::query_as!(
        ScopeRow,
        "SELECT scope.*
         FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS filters (university_id, city_id, position),
              resolve_search_scope(filters.university_id, filters.city_id, NULL, NULL, $3, $4) AS scope
         ORDER BY position",
        university_ids as _,
        city_ids as _,
        CITY_RADIUS_KM,
        CITY_RADIUS_DEGREES,
    )
    .map(SearchScope::from)
    .fetch_all(executor)
    .await
}

struct ScopeRow {
    university_id: Option<Uuid>,
    short_name: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    city_lat: Option<f64>,
    city_lng: Option<f64>,
    currency: Option<String>,
    candidate_city_ids: Option<Vec<Uuid>>,
}

impl From<ScopeRow> for SearchScope {
    fn from(row: ScopeRow) -> Self {
        let university = match (row.university_id, row.short_name, row.lat, row.lng) {
            (Some(id), Some(short_name), Some(lat), Some(lng)) => Some(ReferenceUniversity {
                id,
                short_name,
                point: Point::new(lat, lng),
            }),
            _ => None,
        };
        let city = match (row.city_lat, row.city_lng, row.currency) {
            (Some(lat), Some(lng), Some(currency)) => Some(SearchCity {
                centre: Point::new(lat, lng),
                currency,
            }),
            _ => None,
        };
        Self {
            university,
            city,
            candidate_city_ids: row.candidate_city_ids,
        }
    }
}
