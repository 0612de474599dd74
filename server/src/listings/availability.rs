//! The "Still available?" check of listings whose owner has been inactive.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use rust_i18n::t;
use sqlx::{PgConnection, PgPool};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Listing,
    activity::load_activities,
    commands::save_transition,
    detail::load_listing,
    lifecycle::{ListingAction, ListingEvent},
    records,
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    http::{Json, Path},
    notifications::{Notification, enqueue_push_and_mail},
    state::AppState,
};

const MAX_INACTIVITY: TimeDelta = TimeDelta::days(30);
pub const ANSWER_TIMEOUT: TimeDelta = TimeDelta::days(7);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(confirm_listing_availability))
}

/// Answers "Still available?" with yes, which restarts the 30 days.
#[utoipa::path(post, path = "/listings/{id}/confirm-availability", tag = "listings", params(("id" = Uuid, Path)), responses((status = OK, body = Listing)))]
async fn confirm_listing_availability(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    records::lock_owned_record(&mut transaction, user.id, id).await?;
    sqlx::query!(
        "UPDATE listings SET availability_confirmed_at = $2 WHERE id = $1",
        id,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    let listing = load_listing(&mut transaction, &user, id, None).await?;
    transaction.commit().await?;
    Ok(Json(listing))
}

pub async fn check_inactive_listings(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    ask_inactive_owners(pool, now).await?;
    let overdue_ids = sqlx::query_scalar!(
        r#"SELECT listing_id AS "id!" FROM listing_activity JOIN listings ON id = listing_id
           WHERE availability_asked_at <= $1 AND unanswered_since IS NOT NULL"#,
        now - ANSWER_TIMEOUT,
    )
    .fetch_all(pool)
    .await?;
    for id in overdue_ids {
        let mut transaction = pool.begin().await?;
        pause_unanswered_listing(&mut transaction, id, now).await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn ask_inactive_owners(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let listings = sqlx::query!(
        "UPDATE listings SET availability_asked_at = $1 FROM listing_activity
         WHERE id = listing_id AND updated_at <= $2 AND last_active_at <= $2
           AND unanswered_since IS NULL
         RETURNING id, owner_id",
        now,
        now - MAX_INACTIVITY,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for listing in listings {
        notify_owner(&mut transaction, listing.owner_id, listing.id, now).await?;
    }
    transaction.commit().await
}

/// Checks again under the lock, because the owner can have answered since the listing was selected.
async fn pause_unanswered_listing(
    connection: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let Some(listing) = records::lock_record(connection, id).await? else {
        return Ok(());
    };
    let activities = load_activities(connection, &[id]).await?;
    if activities[&id].pauses_at.is_none() {
        return Ok(());
    }
    let event = ListingEvent::Action(ListingAction::Pause);
    save_transition(connection, &listing, listing.clone(), event, now).await?;
    Ok(notify_owner(connection, listing.owner_id, id, now).await?)
}

async fn notify_owner(
    connection: &mut PgConnection,
    owner_id: Uuid,
    listing_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let notification = Notification::ListingAvailability { listing_id };
    enqueue_push_and_mail(connection, owner_id, notification, now).await
}

/// Returns the title and the body of the question or of the pause, or `None` after an answer.
pub async fn compose_availability_text(
    pool: &PgPool,
    listing_id: Uuid,
    locale: &str,
) -> sqlx::Result<Option<(String, String)>> {
    let listing = sqlx::query!(
        r#"SELECT title AS "title!", status = 'paused' AS "is_paused!"
           FROM listings LEFT JOIN listing_activity ON listing_id = id
           WHERE id = $1 AND (status = 'paused' OR unanswered_since IS NOT NULL)"#,
        listing_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(listing.map(|listing| {
        let key = if listing.is_paused {
            "paused"
        } else {
            "question"
        };
        let title = t!(format!("availability.{key}.title"), locale = locale);
        let body = t!(
            format!("availability.{key}.body"),
            locale = locale,
            title = listing.title
        );
        (title.into(), body.into())
    }))
}
