use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    listings::search::{ListingFilter, match_filters},
    state::AppState,
};

const MAX_SAVED_SEARCHES: i64 = 10;

pub struct SavedSearchRecord {
    pub id: Uuid,
    pub filter: Json<ListingFilter>,
    pub is_alert_enabled: bool,
    /// The name of the filter's university, or else of its city.
    pub location_name: String,
    /// The unseen listings that the filter still matches, newest first.
    pub new_listing_ids: Vec<Uuid>,
    /// The unseen listings that await the alert mail, whether or not they still match.
    pub unmailed_listing_ids: Vec<Uuid>,
}

/// Lists the user's searches, newest first.
pub async fn list_records(state: &AppState, user_id: Uuid) -> sqlx::Result<Vec<SavedSearchRecord>> {
    let mut records = load_unchecked_records(&state.pool, user_id).await?;
    let filters: Vec<_> = records.iter().map(|record| &record.filter.0).collect();
    let unseen_ids: Vec<Uuid> = records
        .iter()
        .flat_map(|record| record.new_listing_ids.clone())
        .collect();
    let matches = match_filters(&state.pool, &filters, &unseen_ids, state.now()).await?;
    for (record, mut matching_ids) in records.iter_mut().zip(matches) {
        matching_ids.retain(|id| record.new_listing_ids.contains(id));
        record.new_listing_ids = matching_ids;
    }
    Ok(records)
}

/// Leaves in `new_listing_ids` the listings that have stopped matching.
async fn load_unchecked_records(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Vec<SavedSearchRecord>> {
    sqlx::query_as!(
        SavedSearchRecord,
        r#"SELECT s.id, filter AS "filter: Json<ListingFilter>", is_alert_enabled,
                  coalesce(u.short_name, c.name, '') AS "location_name!",
                  ARRAY(
                      SELECT listing_id FROM saved_search_matches JOIN listings l ON l.id = listing_id
                      WHERE saved_search_id = s.id AND NOT is_seen
                        AND owner_id NOT IN (SELECT hidden.user_id FROM list_hidden_users($1) hidden)
                  ) AS "new_listing_ids!",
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
