//! The sorted, paged list of matches, and their count.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{FromRow, PgPool};
use uuid::Uuid;

use super::{
    ListingSearch, ListingSort,
    bounds::MapBounds,
    conditions::{SqlBuilder, push_distance_km},
};
use crate::{
    error::ApiResult,
    geo::{MAX_CITY_DISTANCE_KM, Point},
    listings::{ListingCard, load_cards},
    pagination::{Page, PageRequest, create_cursor_error},
};

/// Every sort ascends by these three columns.
#[derive(Clone, Copy, Deserialize, Serialize, FromRow)]
struct SortKey {
    sort_value: i64,
    is_unverified: bool,
    id: Uuid,
}

#[derive(Clone, Copy, Deserialize, Serialize)]
pub struct SearchCursor {
    sort: ListingSort,
    /// When the first page was read. Later pages rank a listing by the badge that it had then, so
    /// that an approval between two pages does not move it past the cursor.
    started_at: DateTime<Utc>,
    key: SortKey,
}

impl ListingSearch {
    pub(super) async fn fetch_page(
        &self,
        pool: &PgPool,
        bounds: Option<MapBounds>,
        page: &PageRequest<SearchCursor>,
    ) -> ApiResult<Page<ListingCard>> {
        if page.after.is_some_and(|cursor| cursor.sort != self.sort) {
            return Err(create_cursor_error());
        }
        let started_at = page.after.map_or(self.now, |cursor| cursor.started_at);

        let mut sql = SqlBuilder::new("SELECT * FROM (SELECT id, ");
        self.push_sort_value(&mut sql);
        sql.push(" AS sort_value, verified = (verified_changed_at > ");
        sql.push_bind(started_at).push(") AS is_unverified");
        self.push_source(&mut sql);
        if let Some(bounds) = bounds {
            self.push_bounds_conditions(&mut sql, bounds);
        }
        sql.push(") AS matches");
        if let Some(SearchCursor { key, .. }) = page.after {
            sql.push(" WHERE (sort_value, is_unverified, id) > (")
                .push_bind(key.sort_value);
            sql.push(", ")
                .push_bind(key.is_unverified)
                .push(", ")
                .push_bind(key.id)
                .push(")");
        }
        // A literal limit lets a cached plan count on stopping early.
        sql.push(" ORDER BY sort_value, is_unverified, id LIMIT ")
            .push(page.row_limit());
        let keys: Vec<SortKey> = sql.build_query_as().fetch_all(pool).await?;

        let sort = self.sort;
        let ids = page
            .build_page(keys, |&key| SearchCursor {
                sort,
                started_at,
                key,
            })
            .map(|key| key.id);
        let university = self.scope.university.as_ref();
        let cards = load_cards(pool, self.user_id, &ids.items, university).await?;
        Ok(ids.replace_items(cards))
    }

    pub async fn count_matches(&self, pool: &PgPool) -> sqlx::Result<i64> {
        let mut sql = SqlBuilder::new("SELECT count(*)");
        self.push_source(&mut sql);
        sql.build_query_scalar().fetch_one(pool).await
    }

    fn push_sort_value(&self, sql: &mut SqlBuilder) {
        match (self.sort, self.get_origin()) {
            (ListingSort::Nearest, Some(origin)) => {
                sql.push("(1000 * ");
                push_distance_km(sql, "approximate_lat, approximate_lng", origin);
                sql.push(")::bigint")
            }
            (ListingSort::Cheapest, _) => sql.push("price_monthly"),
            (ListingSort::Newest | ListingSort::Nearest, _) => sql.push("recency_rank"),
        };
    }

    /// Returns the point that `nearest` measures from. The searcher's own university gives way to
    /// the centre of a filtered city that lies elsewhere.
    fn get_origin(&self) -> Option<Point> {
        let campus = self
            .scope
            .university
            .as_ref()
            .map(|university| university.point);
        let centre = self.scope.city.as_ref().map(|city| city.centre);
        let is_city_only = self.filter.city_id.is_some() && self.filter.university_id.is_none();
        match (campus, centre) {
            (Some(campus), Some(centre))
                if is_city_only && campus.calculate_distance_km(centre) > MAX_CITY_DISTANCE_KM =>
            {
                Some(centre)
            }
            _ => campus.or(centre),
        }
    }
}
