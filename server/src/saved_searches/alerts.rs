//! Finds the saved searches that a new listing matches, and alerts their owners.

use rust_i18n::t;
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use crate::{
    geo::MAX_CITY_DISTANCE_KM,
    jobs::{Job, enqueue_job},
    listings::search::{ListingFilter, MAX_FILTER_COUNT, match_filters},
    notifications::{Notification, enqueue_push},
    state::AppState,
};

/// A listing and a university of its city each lie within 50 km of the city's centre.
const CANDIDATE_RADIUS_KM: f64 = 2.0 * MAX_CITY_DISTANCE_KM;
const USERS_PER_TRANSACTION: usize = 100;

struct Candidate {
    id: Uuid,
    user_id: Uuid,
    filter: Json<ListingFilter>,
    has_push_token: bool,
}

/// Runs when a listing enters search. A repeated run continues where the last one stopped.
pub async fn match_new_listing(state: &AppState, listing_id: Uuid) -> anyhow::Result<()> {
    let candidates = list_candidates(state, listing_id).await?;
    let mut matches = Vec::new();
    for chunk in candidates.chunks(MAX_FILTER_COUNT) {
        let filters: Vec<_> = chunk.iter().map(|search| &search.filter.0).collect();
        let results = match_filters(&state.pool, &filters, &[listing_id], state.now()).await?;
        let pairs = chunk.iter().zip(results);
        matches.extend(pairs.filter_map(|(search, ids)| (!ids.is_empty()).then_some(search)));
    }

    let matches_by_user: Vec<_> = matches
        .chunk_by(|first, second| first.user_id == second.user_id)
        .collect();
    for chunk in matches_by_user.chunks(USERS_PER_TRANSACTION) {
        let mut transaction = state.pool.begin().await?;
        for searches in chunk {
            record_matches(&mut transaction, state, searches, listing_id).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// Lists by user the searches in the listing's area whose users may see it, except the owner's.
async fn list_candidates(state: &AppState, listing_id: Uuid) -> sqlx::Result<Vec<Candidate>> {
    sqlx::query_as!(
        Candidate,
        r#"SELECT s.id, s.user_id, filter AS "filter: Json<ListingFilter>",
                  EXISTS (
                      SELECT FROM push_tokens JOIN sessions ON sessions.id = session_id
                      WHERE sessions.user_id = s.user_id AND expires_at > $2
                  ) AS "has_push_token!"
           FROM listings l
           JOIN saved_searches s ON s.city_id = l.city_id OR s.city_id IS NULL
           LEFT JOIN universities u ON u.id = s.university_id
           WHERE l.id = $1 AND s.created_at < l.listed_at AND s.user_id <> l.owner_id
             AND NOT EXISTS (SELECT FROM list_hidden_users(s.user_id) h WHERE h.user_id = l.owner_id)
             AND (s.city_id IS NOT NULL OR calculate_distance_km(u.lat, u.lng, l.lat, l.lng) <= $3)
             AND NOT EXISTS (
                 SELECT FROM saved_search_matches WHERE saved_search_id = s.id AND listing_id = $1
             )
           ORDER BY s.user_id"#,
        listing_id,
        state.now(),
        CANDIDATE_RADIUS_KM,
    )
    .fetch_all(&state.pool)
    .await
}

/// `searches` are those of one user, who gets one alert however many of them match.
async fn record_matches(
    connection: &mut PgConnection,
    state: &AppState,
    searches: &[&Candidate],
    listing_id: Uuid,
) -> sqlx::Result<()> {
    let (user_id, now) = (searches[0].user_id, state.now());
    let uses_push = searches[0].has_push_token && state.config.push_gateway_url.is_some();
    let search_ids: Vec<Uuid> = searches.iter().map(|search| search.id).collect();
    let alerting_search_id = sqlx::query_scalar!(
        r#"WITH inserted AS (
               INSERT INTO saved_search_matches (saved_search_id, listing_id, is_mail_pending, matched_at)
               SELECT id, $2, is_alert_enabled AND NOT $3, $4 FROM saved_searches WHERE id = ANY ($1)
               ON CONFLICT DO NOTHING RETURNING saved_search_id
           )
           SELECT id FROM inserted JOIN saved_searches ON id = saved_search_id
           WHERE is_alert_enabled ORDER BY id DESC LIMIT 1"#,
        &search_ids,
        listing_id,
        uses_push,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match alerting_search_id {
        Some(saved_search_id) if uses_push => {
            let notification = Notification::SavedSearch {
                saved_search_id,
                listing_id,
            };
            enqueue_push(connection, user_id, notification, now).await
        }
        Some(_) => enqueue_job(connection, &Job::SendAlertMail { user_id }, now).await,
        None => Ok(()),
    }
}

/// Returns a title and a body, or `None` if the alert is disabled or the listing is gone or seen.
pub async fn compose_alert_push(
    pool: &PgPool,
    saved_search_id: Uuid,
    listing_id: Uuid,
    locale: &str,
) -> sqlx::Result<Option<(String, String)>> {
    let listing = sqlx::query!(
        r#"SELECT title AS "title!", cities.name AS city_name
           FROM saved_search_matches
           JOIN saved_searches s ON s.id = saved_search_id
           JOIN listings l ON l.id = listing_id
           JOIN cities ON cities.id = l.city_id
           WHERE s.id = $1 AND l.id = $2 AND is_alert_enabled AND NOT is_seen AND status = 'active'
             AND owner_id NOT IN (SELECT user_id FROM list_hidden_users(s.user_id))"#,
        saved_search_id,
        listing_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(listing.map(|listing| {
        let title = t!(
            "alerts.push_title",
            locale = locale,
            city = listing.city_name
        );
        (title.into(), listing.title)
    }))
}
