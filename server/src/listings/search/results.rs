//! The sorted, paged list of matches, and their count.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{FromRow, PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    ListingSearch, ListingSort,
    bounds::MapBounds,
    conditions::{SqlBuilder, push_point},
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
    /// A distance, a price or a recency rank. Both integers are small enough to be exact.
    sort_value: f64,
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
        connection: &mut PgConnection,
        bounds: Option<MapBounds>,
        page: &PageRequest<SearchCursor>,
    ) -> ApiResult<Page<ListingCard>> {
        if page.after.is_some_and(|cursor| cursor.sort != self.sort) {
            return Err(create_cursor_error());
        }
        let started_at = page.after.map_or(self.now, |cursor| cursor.started_at);
        let mut sql = self.build_key_query(bounds, started_at, page);
        let keys: Vec<SortKey> = sql.build_query_as().fetch_all(&mut *connection).await?;

        let sort = self.sort;
        let ids = page
            .build_page(keys, |&key| SearchCursor {
                sort,
                started_at,
                key,
            })
            .map(|key| key.id);
        let university = self.scope.university.as_ref();
        let cards = load_cards(connection, self.user_id, &ids.items, university).await?;
        Ok(ids.replace_items(cards))
    }

    pub async fn count_matches(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
        let mut sql = SqlBuilder::new("SELECT count(*) FROM listings");
        self.push_where_clause(&mut sql);
        sql.build_query_scalar().fetch_one(executor).await
    }

    /// An index knows the order of `sort_value` only. The inner query therefore takes a page by
    /// that, with all of its last tie, and the outer query orders the ties.
    fn build_key_query(
        &self,
        bounds: Option<MapBounds>,
        started_at: DateTime<Utc>,
        page: &PageRequest<SearchCursor>,
    ) -> SqlBuilder {
        let mut sql = SqlBuilder::new(
            "SELECT sort_value::float8, is_unverified, id FROM (
             SELECT * FROM (SELECT id, sort_value, verified = (verified_changed_at > ",
        );
        sql.push_bind(started_at).push(") AS is_unverified FROM (");
        self.push_listings_with_sort_value(&mut sql, bounds);
        sql.push(") AS listings");
        self.push_where_clause(&mut sql);
        if let Some(bounds) = bounds {
            self.push_bounds_conditions(&mut sql, bounds);
        }
        sql.push(") AS matches");
        if let Some(cursor) = page.after {
            self.push_cursor_condition(&mut sql, cursor.key);
        }
        // A literal limit lets a cached plan count on stopping early.
        let row_limit = page.row_limit();
        sql.push(format_args!(
            " ORDER BY sort_value FETCH FIRST {row_limit} ROWS WITH TIES) AS leading_matches
              ORDER BY sort_value, is_unverified, id LIMIT {row_limit}"
        ));
        sql
    }

    fn push_listings_with_sort_value(&self, sql: &mut SqlBuilder, bounds: Option<MapBounds>) {
        sql.push("SELECT *, ");
        self.push_sort_value(sql);
        sql.push(" AS sort_value FROM listings");
        // The few listings within bounds could be the last that the position index returns.
        if let Some(&[city_id]) = self.scope.candidate_city_ids.as_deref()
            && self.get_sort_origin().is_some()
            && bounds.is_none()
        {
            // This limits nothing. A limit that the planner cannot evaluate makes it expect an early
            // stop, so it reads the position index in order and does not sort the whole city.
            sql.push(" WHERE status = 'active' AND get_position_index_key(city_id) = ");
            sql.push_bind(city_id);
            sql.push(" ORDER BY sort_value LIMIT (SELECT NULL::bigint)");
        }
    }

    fn push_sort_value(&self, sql: &mut SqlBuilder) {
        if let Some(origin) = self.get_sort_origin() {
            // The subquery converts the origin once, and not for each row.
            sql.push("convert_to_unit_vector(approximate_lat, approximate_lng)");
            sql.push(" <-> (SELECT convert_to_unit_vector(");
            push_point(sql, origin);
            sql.push("))");
        } else if self.sort == ListingSort::Cheapest {
            sql.push("price_monthly");
        } else {
            sql.push("recency_rank");
        }
    }

    fn push_cursor_condition(&self, sql: &mut SqlBuilder, key: SortKey) {
        sql.push(" WHERE (sort_value, is_unverified, id) > (");
        // The index serves the comparison only if the value has the column's type.
        match self.get_sort_origin() {
            Some(_) => sql.push_bind(key.sort_value),
            None => sql.push_bind(key.sort_value as i64),
        };
        sql.push(", ").push_bind(key.is_unverified);
        sql.push(", ").push_bind(key.id).push(")");
    }

    fn get_sort_origin(&self) -> Option<Point> {
        (self.sort == ListingSort::Nearest).then(|| self.get_origin())?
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
