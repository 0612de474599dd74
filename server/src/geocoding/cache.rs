use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgPool, types::Json};

use super::types::GeocodedAddress;

const CACHE_LIFETIME: TimeDelta = TimeDelta::days(7);

pub async fn find_cached_results(
    pool: &PgPool,
    key: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Vec<GeocodedAddress>>> {
    let results = sqlx::query_scalar!(
        r#"SELECT results AS "results: Json<Vec<GeocodedAddress>>"
           FROM geocoding_cache WHERE key = $1 AND expires_at > $2"#,
        key,
        now,
    )
    .fetch_optional(pool)
    .await?;
    Ok(results.map(|Json(results)| results))
}

pub async fn store_results(
    pool: &PgPool,
    key: &[u8],
    results: &[GeocodedAddress],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO geocoding_cache (key, results, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (key) DO UPDATE SET results = $2, expires_at = $3",
        key,
        Json(results) as _,
        now + CACHE_LIFETIME,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_expired_results(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM geocoding_cache WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    Ok(())
}
