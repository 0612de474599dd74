//! Tests known listings against many filters at once.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    ListingFilter,
    conditions::{FilterConditions, SqlBuilder},
    scope::load_filter_scopes,
};

/// A statement takes at most 65,535 parameters, and a filter up to 16.
pub const MAX_FILTER_COUNT: usize = 500;

/// Returns for each of at most `MAX_FILTER_COUNT` filters those of `listing_ids` that it matches,
/// newest first. A filter must name its city or university. The caller excludes hidden owners.
pub async fn match_filters(
    pool: &PgPool,
    filters: &[&ListingFilter],
    listing_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Vec<Uuid>>> {
    if filters.is_empty() || listing_ids.is_empty() {
        return Ok(vec![Vec::new(); filters.len()]);
    }
    let scopes = load_filter_scopes(pool, filters).await?;
    let mut sql = SqlBuilder::new("SELECT id, ARRAY[");
    for (index, (filter, scope)) in filters.iter().zip(&scopes).enumerate() {
        let conditions = FilterConditions {
            filter,
            scope,
            compares_prices: filter.has_price_limit(),
            today: now.date_naive(),
        };
        sql.push(if index == 0 { "(" } else { ", (" });
        conditions.push_conditions(&mut sql);
        sql.push(") IS TRUE");
    }
    sql.push("] FROM listings WHERE id = ANY (");
    sql.push_bind(listing_ids).push(") ORDER BY recency_rank");
    // The text rarely repeats, so it would only evict other statements from the cache.
    let query = sql.build_query_as().persistent(false);
    let rows: Vec<(Uuid, Vec<bool>)> = query.fetch_all(pool).await?;

    let collect_matches = |filter_index: usize| {
        let matches = rows.iter().filter(|(_, is_match)| is_match[filter_index]);
        matches.map(|&(id, _)| id).collect()
    };
    Ok((0..filters.len()).map(collect_matches).collect())
}
