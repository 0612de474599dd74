use serde::Deserialize;
use sqlx::{PgExecutor, PgPool, types::Json};
use uuid::Uuid;

use super::{City, University};
use crate::{
    money::get_price_cap,
    pagination::{Page, PageRequest},
};

/// The rank and id of a search result. Results of equal rank are sorted by name.
pub type SearchSortKey = (i32, Uuid);

#[derive(Debug, Deserialize)]
struct CityRow {
    id: Uuid,
    name: String,
    country: String,
    lat: f64,
    lng: f64,
    currency: String,
    time_zone: String,
}

impl From<CityRow> for City {
    fn from(row: CityRow) -> Self {
        Self {
            id: row.id,
            name: row.name,
            country: row.country,
            lat: row.lat,
            lng: row.lng,
            price_cap: get_price_cap(&row.currency),
            currency: row.currency,
            time_zone: row.time_zone,
        }
    }
}

pub async fn find_city_by_id(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<City>> {
    Ok(find_cities_by_ids(executor, &[id]).await?.pop())
}

pub async fn find_cities_by_ids(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<City>> {
    sqlx::query_as!(
        CityRow,
        "SELECT id, name, country, lat, lng, currency, time_zone FROM cities WHERE id = ANY ($1)",
        ids,
    )
    .map(City::from)
    .fetch_all(executor)
    .await
}

pub async fn find_university_by_id(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<University>> {
    Ok(find_universities_by_ids(executor, &[id]).await?.pop())
}

pub async fn find_universities_by_ids(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<University>> {
    sqlx::query!(
        r#"SELECT u.id, u.name, short_name, u.lat, u.lng, email_domains,
                  to_json(c) AS "city!: Json<CityRow>"
           FROM universities u JOIN cities c ON c.id = u.city_id
           WHERE u.id = ANY ($1)"#,
        ids,
    )
    .map(|row| University {
        id: row.id,
        name: row.name,
        short_name: row.short_name,
        city: row.city.0.into(),
        lat: row.lat,
        lng: row.lng,
        email_domains: row.email_domains,
    })
    .fetch_all(executor)
    .await
}

/// Every word of `query` must occur in a name of the university or of its city.
pub(super) async fn search_universities(
    pool: &PgPool,
    query: &str,
    city_id: Option<Uuid>,
    page: &PageRequest<SearchSortKey>,
) -> sqlx::Result<Page<University>> {
    let (after_rank, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        r#"WITH input AS MATERIALIZED (
               SELECT normalize_search_text($1) AS query, build_search_patterns($1) AS patterns
           ), matches AS (
               SELECT u.id, u.name, short_name, city_id, u.lat, u.lng, email_domains,
                      2 * least(
                          rank_search_match(u.search_text, query),
                          greatest(rank_search_match(c.search_text, query), 1)
                      ) + (NOT is_featured)::integer AS rank
               FROM input, universities u JOIN cities c ON c.id = u.city_id
               WHERE u.search_text || c.search_text LIKE ALL (patterns)
                 AND ($2::uuid IS NULL OR city_id = $2)
           )
           SELECT id, name, short_name, lat, lng, email_domains, rank AS "rank!",
                  (SELECT to_json(c) FROM cities c WHERE c.id = city_id) AS "city!: Json<CityRow>"
           FROM matches
           WHERE $3::integer IS NULL
              OR (rank, name, id) > ($3, (SELECT name FROM universities WHERE id = $4), $4)
           ORDER BY rank, name, id LIMIT $5"#,
        query,
        city_id,
        after_rank,
        after_id,
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let page = page.build_page(rows, |row| (row.rank, row.id));
    Ok(page.map(|row| University {
        id: row.id,
        name: row.name,
        short_name: row.short_name,
        city: row.city.0.into(),
        lat: row.lat,
        lng: row.lng,
        email_domains: row.email_domains,
    }))
}

/// Among equal matches, the city with more universities is first. A featured one counts tenfold.
pub(super) async fn search_cities(
    pool: &PgPool,
    query: &str,
    page: &PageRequest<SearchSortKey>,
) -> sqlx::Result<Page<City>> {
    let (after_rank, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        r#"WITH input AS MATERIALIZED (
               SELECT normalize_search_text($1) AS query, build_search_patterns($1) AS patterns
           ), matches AS (
               SELECT c.id, c.name,
                      100000 * min(rank_search_match(c.search_text, query))
                          - (count(u.id) + 9 * count(*) FILTER (WHERE is_featured))::integer AS rank
               FROM input, cities c LEFT JOIN universities u ON u.city_id = c.id
               WHERE c.search_text LIKE ALL (patterns)
               GROUP BY c.id
           )
           SELECT rank AS "rank!",
                  (SELECT to_json(c) FROM cities c WHERE c.id = matches.id) AS "city!: Json<CityRow>"
           FROM matches
           WHERE $2::integer IS NULL
              OR (rank, name, id) > ($2, (SELECT name FROM cities WHERE id = $3), $3)
           ORDER BY rank, name, id LIMIT $4"#,
        query,
        after_rank,
        after_id,
        page.row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let page = page.build_page(rows, |row| (row.rank, row.city.id));
    Ok(page.map(|row| row.city.0.into()))
}
