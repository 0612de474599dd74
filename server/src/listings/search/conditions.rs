//! The SQL that decides whether a listing matches a filter.

use chrono::NaiveDate;
use sqlx::{Postgres, QueryBuilder};

use super::{ListingFilter, scope::SearchScope};
use crate::geo::Point;

pub const UNIVERSITY_RADIUS_KM: f64 = 5.0;

pub type SqlBuilder = QueryBuilder<Postgres>;

pub struct FilterConditions<'a> {
    pub filter: &'a ListingFilter,
    pub scope: &'a SearchScope,
    /// Whether only listings in the currency of the scope's city match.
    pub compares_prices: bool,
    pub today: NaiveDate,
}

impl FilterConditions<'_> {
    /// Appends conditions on a row of `listings`, joined by `AND`.
    pub fn push_conditions(&self, sql: &mut SqlBuilder) {
        sql.push("status = 'active'");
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
        if let Some(city) = self.scope.city.as_ref().filter(|_| self.compares_prices) {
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
        let today = self.today;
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
