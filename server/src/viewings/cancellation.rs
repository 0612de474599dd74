//! Every way in which a viewing ends early. The members are never told the cause, so that a
//! cancellation does not reveal a block.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    booking::publish_change,
    mail::enqueue_viewing_mails,
    records::{create_outdated_error, load_record},
    types::ViewingStatus,
};
use crate::{
    chat::{MessageEvent, NewEventMessage, store_event_message},
    error::ApiResult,
};

/// Repeating a cancellation changes nothing.
pub async fn cancel_as_member(
    connection: &mut PgConnection,
    member_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let viewing = load_record(connection, member_id, id).await?;
    if viewing.status == ViewingStatus::Booked && viewing.starts_at <= Some(now) {
        return Err(create_outdated_error("viewing has already started"));
    }
    Ok(cancel_viewings(connection, &[id], Some(member_id), now).await?)
}

pub async fn withdraw_offers(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM viewings WHERE conversation_id = $1 AND status = 'offered'",
        conversation_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    cancel_viewings(connection, &ids, None, now).await
}

/// Call it when the listing is rented or rejected, and before it is deleted.
pub async fn cancel_listing_viewings(
    connection: &mut PgConnection,
    listing_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let ids = sqlx::query_scalar!(
        "SELECT v.id FROM viewings v JOIN conversations c ON c.id = conversation_id
         WHERE listing_id = $1",
        listing_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    cancel_viewings(connection, &ids, None, now).await
}

/// Cancels the user's viewings, or only those with `other_user_id`. Call it after the block, the
/// suspension or the deletion.
pub async fn cancel_user_viewings(
    connection: &mut PgConnection,
    user_id: Uuid,
    other_user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM viewings
         WHERE $1 IN (lister_id, seeker_id) AND ($2::uuid IS NULL OR $2 IN (lister_id, seeker_id))",
        user_id,
        other_user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    cancel_viewings(connection, &ids, None, now).await
}

/// The rows stay for the other member, without the deleted user's link and time zone.
pub async fn erase_user_viewings(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    cancel_user_viewings(connection, user_id, None, now).await?;
    sqlx::query!(
        "WITH as_lister AS (
             UPDATE viewings SET video_url = NULL, lister_time_zone = 'UTC' WHERE lister_id = $1
         )
         UPDATE viewings SET seeker_time_zone = 'UTC' WHERE seeker_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Skips the viewings that have started. `actor_id` is the member who asked for the cancellation.
async fn cancel_viewings(
    connection: &mut PgConnection,
    ids: &[Uuid],
    actor_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let viewings = sqlx::query!(
        r#"UPDATE viewings SET status = 'cancelled'
           WHERE id = ANY ($1) AND (status = 'offered' OR (status = 'booked' AND starts_at > $2))
           RETURNING id, conversation_id, lister_id, seeker_id, starts_at IS NOT NULL AS "was_booked!""#,
        ids,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    for viewing in viewings {
        let member_ids = [viewing.lister_id, viewing.seeker_id];
        if viewing.was_booked {
            let status = ViewingStatus::Cancelled;
            enqueue_viewing_mails(connection, viewing.id, member_ids, status, now).await?;
        }
        if viewing.was_booked || actor_id.is_some() {
            let message = NewEventMessage {
                conversation_id: viewing.conversation_id,
                sender_id: actor_id.unwrap_or(viewing.lister_id),
                event: MessageEvent::ViewingCancelled,
                viewing_id: Some(viewing.id),
            };
            store_event_message(connection, message, now).await?;
        }
        publish_change(connection, member_ids, now).await?;
    }
    Ok(())
}
