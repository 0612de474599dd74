use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    listings::search::{ListingFilter, match_filters},
    state::AppState,
};

const MAX_SAVED_SEARCHES: i64 = 10;

pub struct SavedSearchRecord {
    pub id: Uuid,
    pub filter: ListingFilter,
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
    let rows = sqlx::query!(
        r#"SELECT s.id, filter AS "filter: Json<ListingFilter>", is_alert_enabled,
                  coalesce(u.short_name, c.name, '') AS "location_name!",
                  ARRAY(
                      SELECT listing_id FROM saved_search_matches JOIN listings l ON l.id = listing_id
                      WHERE saved_search_id = s.id AND NOT is_seen
                        AND owner_id NOT IN (SELECT hidden.user_id FROM list_hidden_users($1) hidden)
                  ) AS "unseen_ids!",
                  ARRAY(
                      SELECT listing_id FROM saved_search_matches
                      WHERE saved_search_id = s.id AND NOT is_seen AND is_mail_pending
                  ) AS "unmailed_ids!"
           FROM saved_searches s
           LEFT JOIN universities u ON u.id = s.university_id
           LEFT JOIN cities c ON c.id = s.city_id
           WHERE user_id = $1 ORDER BY s.created_at DESC, s.id DESC"#,
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let filters: Vec<_> = rows.iter().map(|row| &row.filter.0).collect();
    let unseen_ids: Vec<Uuid> = rows.iter().flat_map(|row| row.unseen_ids.clone()).collect();
    let matches = match_filters(&state.pool, &filters, &unseen_ids, state.now()).await?;

    let mut records = Vec::new();
    for (row, mut new_listing_ids) in rows.into_iter().zip(matches) {
        new_listing_ids.retain(|id| row.unseen_ids.contains(id));
        records.push(SavedSearchRecord {
            id: row.id,
            filter: row.filter.0,
            is_alert_enabled: row.is_alert_enabled,
            location_name: row.location_name,
            new_listing_ids,
            unmailed_listing_ids: row.unmailed_ids,
        });
    }
    Ok(records)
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
