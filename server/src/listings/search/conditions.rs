use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, Postgres, QueryBuilder};
use uuid::Uuid;

use super::{
    ListingFilter, ListingSort,
    scope::{SearchScope, load_scope},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    geo::Point,
    validation::{FieldError, FieldErrorCode},
};

pub const UNIVERSITY_RADIUS_KM: f64 = 5.0;

pub type SqlBuilder = QueryBuilder<Postgres>;

/// The user for whom a search runs.
#[derive(Clone, Copy)]
pub struct Searcher {
    pub user_id: Uuid,
    pub university_id: Option<Uuid>,
    pub city_id: Option<Uuid>,
}

impl From<&CurrentUser> for Searcher {
    fn from(user: &CurrentUser) -> Self {
        Self {
            user_id: user.id,
            university_id: user.university_id,
            city_id: user.city_id,
        }
    }
}

/// A validated filter, resolved against the catalogue for one user.
pub struct ListingSearch {
    pub(super) user_id: Uuid,
    pub(super) filter: ListingFilter,
    pub(super) sort: ListingSort,
    pub(super) scope: SearchScope,
    pub(super) now: DateTime<Utc>,
}

impl ListingSearch {
    pub async fn resolve_filter(
        executor: impl PgExecutor<'_>,
        searcher: Searcher,
        filter: ListingFilter,
        sort: ListingSort,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        filter.validate_fields()?;
        let scope = load_scope(executor, searcher, &filter).await?;
        let search = Self {
            user_id: searcher.user_id,
            filter,
            sort,
            scope,
            now,
        };
        if search.compares_prices() && search.scope.city.is_none() {
            let message = "is required to give prices a currency";
            return Err(FieldError::new(FieldErrorCode::Required, message).into_api_error("cityId"));
        }
        Ok(search)
    }

    fn compares_prices(&self) -> bool {
        self.sort == ListingSort::Cheapest
            || self.filter.price_min.is_some()
            || self.filter.price_max.is_some()
    }

    /// Appends `FROM listings WHERE <the listing matches>`. More `AND` conditions can follow.
    pub fn push_source(&self, sql: &mut SqlBuilder) {
        sql.push(" FROM listings WHERE status = 'active'");
        sql.push(" AND owner_id NOT IN (SELECT user_id FROM list_hidden_users(");
        sql.push_bind(self.user_id).push("))");
        self.push_location_conditions(sql);
        self.push_price_conditions(sql);
        self.push_date_conditions(sql);
        if !self.filter.listing_types.is_empty() {
            sql.push(" AND type = ANY (")
                .push_bind(&self.filter.listing_types)
                .push(")");
        }
        if let Some(furnished) = self.filter.furnished {
            sql.push(" AND furnished = ").push_bind(furnished);
        }
        if let Some(bills_included) = self.filter.bills_included {
            sql.push(" AND bills_included = ").push_bind(bills_included);
        }
    }

    fn push_location_conditions(&self, sql: &mut SqlBuilder) {
        match self.scope.candidate_city_ids.as_deref() {
            // Only an equality lets the index return the city's listings in their order.
            Some(&[city_id]) => sql.push(" AND city_id = ").push_bind(city_id),
            Some(city_ids) => sql
                .push(" AND city_id = ANY (")
                .push_bind(city_ids)
                .push(")"),
            None => sql,
        };
        if let Some(university_id) = self.filter.university_id {
            sql.push(" AND (")
                .push_bind(university_id)
                .push(" = ANY (university_ids)");
            if let Some(university) = &self.scope.university {
                // This is the only use of the exact point in a search.
                sql.push(" OR calculate_distance_km(lat, lng, ");
                push_point(sql, university.point);
                sql.push(") <= ").push_bind(UNIVERSITY_RADIUS_KM);
            }
            sql.push(")");
        }
    }

    fn push_price_conditions(&self, sql: &mut SqlBuilder) {
        if let Some(city) = self.scope.city.as_ref().filter(|_| self.compares_prices()) {
            sql.push(" AND currency = ").push_bind(&city.currency);
        }
        if let Some(price_min) = self.filter.price_min {
            sql.push(" AND price_monthly >= ").push_bind(price_min);
        }
        if let Some(price_max) = self.filter.price_max {
            sql.push(" AND price_monthly <= ").push_bind(price_max);
        }
    }

    fn push_date_conditions(&self, sql: &mut SqlBuilder) {
        let (move_in, move_out) = (self.filter.move_in_date, self.filter.move_out_date);
        let today = self.now.date_naive();
        // A stored filter can hold a date that has passed, which counts as today.
        if let Some(first_day) = move_in.or(move_out).map(|day| day.max(today)) {
            sql.push(" AND available_from <= ").push_bind(first_day);
        }
        // A sublet that has ended matches no search.
        let last_day = move_out.or(move_in).map_or(today, |day| day.max(today));
        sql.push(" AND (available_until IS NULL OR available_until >= ");
        sql.push_bind(last_day).push(")");
    }
}

pub fn push_point(sql: &mut SqlBuilder, point: Point) {
    sql.push_bind(point.lat).push(", ").push_bind(point.lng);
}
