//! What the owner sees of a listing's enquiries and of an open "Still available?" question.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::availability::ANSWER_TIMEOUT;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingActivity {
    enquiry_count: i64,
    unanswered_enquiry_count: i64,
    /// Set while "Still available?" waits for an answer.
    #[schema(required)]
    pub pauses_at: Option<DateTime<Utc>>,
}

/// Returns the activity by listing id.
pub async fn load_activities(
    connection: &mut PgConnection,
    listing_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, ListingActivity>> {
    if listing_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", total AS "total!", unanswered AS "unanswered!",
                  (SELECT unanswered_since FROM listing_activity WHERE listing_id = id)
           FROM unnest($1::uuid[]) AS id, LATERAL (
               SELECT count(*) AS total, count(*) FILTER (WHERE NOT is_answered) AS unanswered
               FROM enquiries WHERE listing_id = id
           ) AS counts"#,
        listing_ids,
    )
    .fetch_all(connection)
    .await?;
    let activities = rows.into_iter().map(|row| {
        let activity = ListingActivity {
            enquiry_count: row.total,
            unanswered_enquiry_count: row.unanswered,
            pauses_at: row.unanswered_since.map(|time| time + ANSWER_TIMEOUT),
        };
        (row.id, activity)
    });
    Ok(activities.collect())
}
