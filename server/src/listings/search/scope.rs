use sqlx::PgExecutor;
use uuid::Uuid;

use super::{ListingFilter, Searcher, conditions::UNIVERSITY_RADIUS_KM};
use crate::{
    geo::{MAX_CITY_DISTANCE_KM, MIN_KM_PER_LATITUDE_DEGREE, Point},
    listings::ReferenceUniversity,
};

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
    // A pin lies within 50 km of its city, so a listing near the university belongs to a city
    // within this distance of it.
    let city_radius_km = MAX_CITY_DISTANCE_KM + UNIVERSITY_RADIUS_KM;
    let row = sqlx::query!(
        r#"SELECT u.id AS "university_id?", u.short_name AS "short_name?", u.lat AS "lat?",
                  u.lng AS "lng?", c.lat AS "city_lat?", c.lng AS "city_lng?",
                  c.currency AS "currency?",
                  CASE WHEN $2::uuid IS NOT NULL THEN ARRAY[$2] WHEN $1 IS NOT NULL THEN ARRAY(
                      SELECT id FROM cities near
                      WHERE near.lat BETWEEN u.lat - $6 AND u.lat + $6
                        AND calculate_distance_km(near.lat, near.lng, u.lat, u.lng) <= $5
                      UNION SELECT u.city_id WHERE u.id IS NOT NULL
                  ) END AS candidate_city_ids
           FROM (SELECT) AS search
           LEFT JOIN universities u ON u.id = coalesce($1::uuid, $3)
           LEFT JOIN cities c
               ON c.id = coalesce($2, CASE WHEN $1 IS NOT NULL THEN u.city_id END, $4, u.city_id)"#,
        filter.university_id,
        filter.city_id,
        searcher.university_id,
        searcher.city_id,
        city_radius_km,
        city_radius_km / MIN_KM_PER_LATITUDE_DEGREE,
    )
    .fetch_one(executor)
    .await?;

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
    Ok(SearchScope {
        university,
        city,
        candidate_city_ids: row.candidate_city_ids,
    })
}
