use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    mail::enqueue_viewing_mails,
    records::{self, ViewingRecord},
    types::{ViewingBooking, ViewingStatus},
};
use crate::{
    chat::{MessageEvent, NewEventMessage, store_event_message},
    error::{ApiError, ApiResult, ErrorCode},
    jobs::{Job, schedule_job},
    notifications::Notification,
    realtime::{ServerEvent, publish_event},
    validation::{FieldError, FieldErrorCode},
};

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::hours(2);

/// Repeating a booking changes nothing.
pub async fn book_time(
    connection: &mut PgConnection,
    seeker_id: Uuid,
    id: Uuid,
    booking: ViewingBooking,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let lister_id = records::load_record(connection, seeker_id, id)
        .await?
        .lister_id;
    if lister_id == seeker_id {
        let message = "only the seeker can book a viewing";
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    records::lock_schedules(connection, [lister_id, seeker_id]).await?;
    let viewing = records::load_record(connection, seeker_id, id).await?;
    let starts_at = booking.starts_at;
    if viewing.status == ViewingStatus::Booked && viewing.starts_at == Some(starts_at) {
        return Ok(());
    }
    if !viewing.offered_times.contains(&starts_at) {
        let error = FieldError::new(FieldErrorCode::Invalid, "must be an offered time");
        return Err(error.into_api_error("startsAt"));
    }
    records::ensure_viewable(connection, viewing.conversation_id, seeker_id).await?;
    records::ensure_times_are_free(connection, &[lister_id, seeker_id], &[starts_at]).await?;
    store_booking(connection, &viewing, booking, now).await?;
    announce_booking(connection, &viewing, now).await?;
    Ok(schedule_reminders(connection, &viewing, starts_at, now).await?)
}

/// The statement checks the status, because a cancellation does not take the schedule locks.
async fn store_booking(
    connection: &mut PgConnection,
    viewing: &ViewingRecord,
    booking: ViewingBooking,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE viewings SET status = 'booked', starts_at = $2, seeker_time_zone = $3
         WHERE id = $1 AND status = 'offered' AND $2::timestamptz > $4",
        viewing.id,
        booking.starts_at,
        records::resolve_time_zone(booking.time_zone, &viewing.time_zone),
        now,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        let message = "viewing is no longer offered, or startsAt has passed";
        return Err(records::create_outdated_error(message));
    }
    Ok(())
}

async fn announce_booking(
    connection: &mut PgConnection,
    viewing: &ViewingRecord,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let message = NewEventMessage {
        conversation_id: viewing.conversation_id,
        sender_id: viewing.seeker_id,
        event: MessageEvent::ViewingBooked,
        viewing_id: Some(viewing.id),
    };
    store_event_message(connection, message, now).await?;
    let member_ids = [viewing.lister_id, viewing.seeker_id];
    enqueue_viewing_mails(
        connection,
        viewing.id,
        member_ids,
        ViewingStatus::Booked,
        now,
    )
    .await?;
    publish_change(connection, member_ids, now).await
}

/// Also tells the seekers who hold another offer of this lister, whose free times have changed.
pub(super) async fn publish_change(
    connection: &mut PgConnection,
    [lister_id, seeker_id]: [Uuid; 2],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut user_ids = sqlx::query_scalar!(
        "SELECT DISTINCT seeker_id FROM viewings
         WHERE lister_id = $1 AND seeker_id <> $2 AND status = 'offered' AND $3 < ANY (offered_times)",
        lister_id,
        seeker_id,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    user_ids.extend([lister_id, seeker_id]);
    publish_event(connection, &user_ids, &ServerEvent::ViewingsChanged).await
}

/// A viewing that is booked at shorter notice than the lead time gets no reminder.
async fn schedule_reminders(
    connection: &mut PgConnection,
    viewing: &ViewingRecord,
    starts_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let run_at = starts_at - REMINDER_LEAD_TIME;
    if run_at <= now {
        return Ok(());
    }
    let notification = Notification::ViewingReminder {
        conversation_id: viewing.conversation_id,
        viewing_id: viewing.id,
    };
    for user_id in [viewing.lister_id, viewing.seeker_id] {
        let push = Job::SendPush {
            push_id: Uuid::new_v4(),
            user_id,
            notification,
        };
        let mail = Job::SendNotificationMail {
            user_id,
            notification,
        };
        schedule_job(&mut *connection, &push, run_at).await?;
        schedule_job(&mut *connection, &mail, run_at).await?;
    }
    Ok(())
}
