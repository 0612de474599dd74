//! One user's search, which the list, the count and the map each read in their own way.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    ListingFilter, ListingSort,
    conditions::{FilterConditions, SqlBuilder},
    scope::{SearchScope, load_scope},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    validation::{FieldError, FieldErrorCode},
};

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
        self.sort == ListingSort::Cheapest || self.filter.has_price_limit()
    }

    /// Appends `WHERE <the listing matches>`. More `AND` conditions can follow.
    pub fn push_where_clause(&self, sql: &mut SqlBuilder) {
        let conditions = FilterConditions {
            filter: &self.filter,
            scope: &self.scope,
            compares_prices: self.compares_prices(),
            today: self.now.date_naive(),
        };
        sql.push(" WHERE ");
        conditions.push_conditions(sql);
        sql.push(" AND owner_id NOT IN (SELECT user_id FROM list_hidden_users(");
        sql.push_bind(self.user_id).push("))");
    }
}
