//! The starter catalogue in `data/`, which is compiled into the server.

use anyhow::Result;
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::import_file::{parse_university_rows, split_list};

const CITIES_CSV: &str = include_str!("../../data/cities.csv");
const UNIVERSITIES_CSV: &str = include_str!("../../data/universities.csv");

#[derive(Deserialize)]
struct CityRow {
    name: String,
    aliases: String,
    country_code: String,
    latitude: f64,
    longitude: f64,
    currency: String,
    time_zone: String,
}

/// Does nothing unless the `universities` table is empty.
pub async fn load_starter_catalogue(pool: &PgPool) -> Result<()> {
    let mut transaction = pool.begin().await?;
    super::import::lock_catalogue(&mut transaction).await?;
    sqlx::query!(
        "WITH city AS (
            INSERT INTO cities (name, aliases, country, lat, lng, currency, time_zone)
            SELECT name, aliases, country, lat, lng, currency, time_zone
            FROM jsonb_populate_recordset(NULL::cities, $1)
            WHERE NOT EXISTS (SELECT FROM universities)
            RETURNING id, name, country
        )
        INSERT INTO universities
            (name, short_name, aliases, city_id, lat, lng, email_domains, is_featured)
        SELECT row.name, short_name, aliases, city.id, lat, lng, email_domains, true
        FROM jsonb_to_recordset($2) AS row (
            name text, short_name text, aliases text[], city text, country text,
            lat float8, lng float8, email_domains text[]
        )
        JOIN city ON city.name = row.city AND city.country = row.country",
        parse_cities()?,
        serde_json::to_value(parse_university_rows(UNIVERSITIES_CSV)?)?,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

fn parse_cities() -> Result<Value> {
    csv::Reader::from_reader(CITIES_CSV.as_bytes())
        .into_deserialize()
        .map(|row| {
            let row: CityRow = row?;
            Ok(json!({
                "name": row.name,
                "aliases": split_list(&row.aliases),
                "country": row.country_code,
                "lat": row.latitude,
                "lng": row.longitude,
                "currency": row.currency,
                "time_zone": row.time_zone,
            }))
        })
        .collect()
}
