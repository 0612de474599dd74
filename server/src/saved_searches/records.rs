use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, QueryBuilder, types::Json};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    listings::search::{ListingFilter, ListingSearch, ListingSort, Searcher},
    state::AppState,
};

const MAX_SAVED_SEARCHES: i64 = 10;

pub struct SavedSearchRecord {
    pub id: Uuid,
    pub filter: Json<ListingFilter>,
    pub is_alert_enabled: bool,
    /// The name of the filter's university, or else of its city.
    pub location_name: String,
    /// A listing may have stopped matching since.
    pub unseen_listing_ids: Vec<Uuid>,
    /// Those of `unseen_listing_ids` that await the alert mail.
    pub unmailed_listing_ids: Vec<Uuid>,
}

/// Returns those of `listing_ids` that a search by `user_id` finds now, without the user's own.
pub async fn filter_matching_ids(
    state: &AppState,
    user_id: Uuid,
    filter: &ListingFilter,
    listing_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    if listing_ids.is_empty() {
        return Ok(Vec::new());
    }
    // The filter names its own location, so the user's has no influence on the result.
    let searcher = Searcher {
        user_id,
        university_id: None,
        city_id: None,
    };
    let (filter, sort) = (filter.clone(), ListingSort::Newest);
    let search =
        ListingSearch::resolve_filter(&state.pool, searcher, filter, sort, state.now()).await?;
    let mut sql = QueryBuilder::new("SELECT id");
    search.push_source(&mut sql);
    sql.push(" AND id = ANY (").push_bind(listing_ids);
    sql.push(") AND owner_id <> ").push_bind(user_id);
    sql.push(" ORDER BY recency_rank");
    Ok(sql.build_query_scalar().fetch_all(&state.pool).await?)
}

/// Lists the user's searches, newest first.
pub async fn list_records(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<SavedSearchRecord>> {
    sqlx::query_as!(
        SavedSearchRecord,
        r#"SELECT s.id, filter AS "filter: Json<ListingFilter>", is_alert_enabled,
                  coalesce(u.short_name, c.name, '') AS "location_name!",
                  ARRAY(
                      SELECT listing_id FROM saved_search_matches
                      WHERE saved_search_id = s.id AND NOT is_seen
                  ) AS "unseen_listing_ids!",
                  ARRAY(
                      SELECT listing_id FROM saved_search_matches
                      WHERE saved_search_id = s.id AND NOT is_seen AND is_mail_pending
                  ) AS "unmailed_listing_ids!"
           FROM saved_searches s
           LEFT JOIN universities u ON u.id = s.university_id
           LEFT JOIN cities c ON c.id = s.city_id
           WHERE user_id = $1 ORDER BY s.created_at DESC, s.id DESC"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}

/// Returns the search's id. A filter that is already saved keeps its id, and its alert is enabled.
pub async fn insert_search(
    connection: &mut PgConnection,
    user_id: Uuid,
    filter: &ListingFilter,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    // The lock keeps concurrent requests from exceeding the limit together.
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .execute(&mut *connection)
        .await?;
    let id = sqlx::query_scalar!(
        "INSERT INTO saved_searches (id, user_id, filter, created_at)
         SELECT $1, $2, $3, $4
         WHERE (SELECT count(*) FROM saved_searches WHERE user_id = $2 AND filter <> $3) < $5
         ON CONFLICT (user_id, filter) DO UPDATE SET is_alert_enabled = true
         RETURNING id",
        Uuid::now_v7(),
        user_id,
        Json(filter) as _,
        now,
        MAX_SAVED_SEARCHES,
    )
    .fetch_optional(connection)
    .await?;
    id.ok_or_else(|| {
        let message = format!("a user can have at most {MAX_SAVED_SEARCHES} saved searches");
        ApiError::new(ErrorCode::SavedSearchLimitReached, message)
    })
}
