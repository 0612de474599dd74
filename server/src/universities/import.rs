//! The `import-universities` command.

use std::fmt;
use std::path::Path;

use anyhow::{Context, Result};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use tzf_rs::EmbeddedFinder;
use uuid::Uuid;

use super::import_file::{UniversityRow, parse_university_rows};
use super::import_matching::{
    NormalizedRow, StoredCity, StoredUniversity, find_city_id, group_by_city, match_universities,
};

#[derive(Debug, PartialEq, Eq)]
pub struct ImportSummary {
    pub added_university_count: usize,
    pub matched_university_count: usize,
    pub added_city_count: usize,
}

impl fmt::Display for ImportSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "Added {} universities and {} cities; matched {} existing universities.",
            self.added_university_count, self.added_city_count, self.matched_university_count
        )
    }
}

/// A row with the id of the university that it updates, or of the city that it is added to.
#[derive(Serialize)]
struct ResolvedRow<'a> {
    id: Uuid,
    #[serde(flatten)]
    row: &'a UniversityRow,
}

#[derive(Serialize)]
struct NewCity<'a> {
    id: Uuid,
    name: &'a str,
    country: &'a str,
    lat: f64,
    lng: f64,
    currency: &'a str,
    time_zone: &'a str,
}

/// Imports the whole file or nothing. Importing a file again changes nothing.
pub async fn import_universities(pool: &PgPool, path: &Path) -> Result<ImportSummary> {
    let text = std::fs::read_to_string(path)
        .with_context(|| format!("cannot read {} as UTF-8 text", path.display()))?;
    let rows = parse_university_rows(&text)
        .with_context(|| format!("nothing was imported from {}", path.display()))?;

    let mut transaction = pool.begin().await?;
    lock_catalogue(&mut transaction).await?;
    let summary = import_rows(&mut transaction, rows).await?;
    transaction.commit().await?;
    Ok(summary)
}

/// Makes other writers of the catalogue wait. Readers continue.
pub(super) async fn lock_catalogue(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("LOCK TABLE universities IN SHARE ROW EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(())
}

async fn import_rows(
    connection: &mut PgConnection,
    rows: Vec<UniversityRow>,
) -> Result<ImportSummary> {
    let rows = normalize_rows(connection, rows).await?;
    let matches = match_universities(&rows, &list_universities(connection).await?);
    let cities = list_cities(connection).await?;

    let (mut updates, mut additions, mut rows_without_city) = (Vec::new(), Vec::new(), Vec::new());
    for (index, normalized) in rows.iter().enumerate() {
        let row = &normalized.row;
        if let Some(&id) = matches.get(&index) {
            updates.push(ResolvedRow { id, row });
        } else if let Some(id) = find_city_id(normalized, &cities) {
            additions.push(ResolvedRow { id, row });
        } else {
            rows_without_city.push(normalized);
        }
    }

    let time_zones = EmbeddedFinder::new();
    let mut new_cities = Vec::new();
    for group in group_by_city(&rows_without_city) {
        let city = derive_city(&group, &time_zones);
        additions.extend(group.iter().map(|row| ResolvedRow { id: city.id, row }));
        new_cities.push(city);
    }

    insert_cities(connection, &new_cities).await?;
    insert_universities(connection, &additions).await?;
    update_universities(connection, &updates).await?;
    Ok(ImportSummary {
        added_university_count: additions.len(),
        matched_university_count: updates.len(),
        added_city_count: new_cities.len(),
    })
}

fn derive_city<'a>(group: &[&'a UniversityRow], time_zones: &'a EmbeddedFinder) -> NewCity<'a> {
    let first = group[0];
    let row_count = group.len() as f64;
    NewCity {
        id: Uuid::new_v4(),
        name: &first.city,
        country: &first.country,
        lat: group.iter().map(|row| row.lat).sum::<f64>() / row_count,
        lng: group.iter().map(|row| row.lng).sum::<f64>() / row_count,
        currency: first.currency,
        time_zone: time_zones.get_tz_name(first.lng, first.lat),
    }
}

async fn normalize_rows(
    connection: &mut PgConnection,
    rows: Vec<UniversityRow>,
) -> sqlx::Result<Vec<NormalizedRow>> {
    let (names, cities): (Vec<_>, Vec<_>) = rows
        .iter()
        .map(|row| (row.name.clone(), row.city.clone()))
        .unzip();
    let keys = sqlx::query!(
        r#"SELECT '| ' || normalize_search_text(name) || ' |' AS "name_key!",
            '| ' || normalize_search_text(city) || ' |' AS "city_key!"
        FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS row (name, city, position)
        ORDER BY position"#,
        &names,
        &cities,
    )
    .fetch_all(connection)
    .await?;
    let normalized = rows.into_iter().zip(keys).map(|(row, keys)| NormalizedRow {
        row,
        name_key: keys.name_key,
        city_key: keys.city_key,
    });
    Ok(normalized.collect())
}

async fn list_universities(connection: &mut PgConnection) -> sqlx::Result<Vec<StoredUniversity>> {
    sqlx::query_as!(
        StoredUniversity,
        "SELECT u.id, c.country, u.lat, u.lng, u.email_domains, u.source_ids, u.search_text,
            c.search_text AS city_search_text
        FROM universities u JOIN cities c ON c.id = u.city_id"
    )
    .fetch_all(connection)
    .await
}

async fn list_cities(connection: &mut PgConnection) -> sqlx::Result<Vec<StoredCity>> {
    sqlx::query_as!(
        StoredCity,
        "SELECT id, country, lat, lng, search_text FROM cities"
    )
    .fetch_all(connection)
    .await
}

async fn insert_cities(connection: &mut PgConnection, cities: &[NewCity<'_>]) -> Result<()> {
    sqlx::query!(
        "INSERT INTO cities (id, name, country, lat, lng, currency, time_zone)
        SELECT id, name, country, lat, lng, currency, time_zone
        FROM jsonb_populate_recordset(NULL::cities, $1)",
        serde_json::to_value(cities)?,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_universities(
    connection: &mut PgConnection,
    rows: &[ResolvedRow<'_>],
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO universities
            (city_id, name, short_name, aliases, lat, lng, email_domains, source_ids)
        SELECT id, name, short_name, aliases, lat, lng, email_domains, source_ids
        FROM jsonb_populate_recordset(NULL::universities, $1)",
        serde_json::to_value(rows)?,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The file replaces what is stored, except that a starter university keeps its names and domains
/// and gains those of the file. The city stays, because listings and users refer to both.
async fn update_universities(
    connection: &mut PgConnection,
    rows: &[ResolvedRow<'_>],
) -> Result<()> {
    sqlx::query!(
        "UPDATE universities u SET
            name = CASE WHEN u.is_featured THEN u.name ELSE row.name END,
            short_name = CASE WHEN u.is_featured THEN u.short_name ELSE row.short_name END,
            aliases = CASE WHEN u.is_featured
                THEN ARRAY(SELECT DISTINCT unnest(u.aliases || row.name || row.aliases) ORDER BY 1)
                ELSE row.aliases END,
            email_domains = CASE WHEN u.is_featured
                THEN ARRAY(SELECT DISTINCT unnest(u.email_domains || row.email_domains) ORDER BY 1)
                ELSE row.email_domains END,
            source_ids = ARRAY(SELECT DISTINCT unnest(u.source_ids || row.source_ids) ORDER BY 1),
            lat = row.lat,
            lng = row.lng
        FROM jsonb_populate_recordset(NULL::universities, $1) AS row
        WHERE u.id = row.id",
        serde_json::to_value(rows)?,
    )
    .execute(connection)
    .await?;
    Ok(())
}
