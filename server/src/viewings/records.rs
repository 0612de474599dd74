//! Reads and locks viewings.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::types::{OfferedTime, VIEWING_DURATION, Viewing, ViewingMode, ViewingStatus};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub struct ViewingRecord {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub listing_id: Option<Uuid>,
    pub lister_id: Uuid,
    pub seeker_id: Uuid,
    pub status: ViewingStatus,
    pub mode: ViewingMode,
    pub video_url: Option<String>,
    pub offered_times: Vec<DateTime<Utc>>,
    pub starts_at: Option<DateTime<Utc>>,
    /// The time zone of the member for whom the record was loaded.
    pub time_zone: String,
}

/// Returns `None` unless `member_id` is the lister or the seeker.
pub async fn find_record(
    executor: impl PgExecutor<'_>,
    member_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<ViewingRecord>> {
    sqlx::query_as!(
        ViewingRecord,
        r#"SELECT v.id, conversation_id, listing_id, lister_id, seeker_id, status AS "status: _",
                  mode AS "mode: _", video_url, offered_times, starts_at,
                  CASE WHEN lister_id = $2 THEN lister_time_zone ELSE seeker_time_zone END AS "time_zone!"
           FROM viewings v JOIN conversations c ON c.id = conversation_id
           WHERE v.id = $1 AND $2 IN (lister_id, seeker_id)"#,
        id,
        member_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn load_record(
    connection: &mut PgConnection,
    member_id: Uuid,
    id: Uuid,
) -> ApiResult<ViewingRecord> {
    find_record(connection, member_id, id)
        .await?
        .ok_or_else(|| ApiError::not_found("viewing"))
}

pub async fn load_viewing(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Viewing> {
    let record = load_record(connection, viewer_id, id).await?;
    // The seeker's other viewings are left out for the lister, who must not learn them.
    let user_ids = [record.lister_id, viewer_id];
    let taken_times = list_taken_times(connection, &user_ids, &record.offered_times).await?;
    let times = record.offered_times.iter().map(|&starts_at| OfferedTime {
        starts_at,
        is_available: starts_at > now && !taken_times.contains(&starts_at),
    });
    let shows_video_url = viewer_id == record.lister_id || record.status == ViewingStatus::Booked;
    Ok(Viewing {
        id,
        conversation_id: record.conversation_id,
        status: record.status,
        mode: record.mode,
        times: times.collect(),
        video_url: record.video_url.filter(|_| shows_video_url),
        starts_at: record.starts_at,
        can_cancel: record.status != ViewingStatus::Cancelled
            && record.starts_at.is_none_or(|starts_at| starts_at > now),
    })
}

/// Returns those of `times` that overlap a booked viewing of one of the users.
pub async fn list_taken_times(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    times: &[DateTime<Utc>],
) -> sqlx::Result<Vec<DateTime<Utc>>> {
    sqlx::query_scalar!(
        r#"SELECT candidate AS "candidate!" FROM unnest($2::timestamptz[]) AS candidate
           WHERE EXISTS (
               SELECT FROM viewings
               WHERE (lister_id = ANY ($1) OR seeker_id = ANY ($1)) AND status = 'booked'
                 AND starts_at > candidate - $3::interval AND starts_at < candidate + $3::interval
           )"#,
        user_ids,
        times,
        VIEWING_DURATION as _,
    )
    .fetch_all(connection)
    .await
}

/// Answers 409 if one of `times` overlaps a booked viewing. Call `lock_schedules` first.
pub async fn ensure_times_are_free(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    times: &[DateTime<Utc>],
) -> ApiResult<()> {
    match list_taken_times(connection, user_ids, times).await?.first() {
        Some(time) => Err(ApiError::new(
            ErrorCode::ViewingTimeTaken,
            format!("{time} overlaps a booked viewing"),
        )),
        None => Ok(()),
    }
}

/// Serializes the offers and bookings of both users until the transaction ends.
pub async fn lock_schedules(
    connection: &mut PgConnection,
    mut user_ids: [Uuid; 2],
) -> sqlx::Result<()> {
    // A fixed order prevents deadlocks.
    user_ids.sort();
    for user_id in user_ids {
        sqlx::query!(
            "SELECT FROM pg_advisory_xact_lock(hashtextextended('viewings' || $1::uuid, 0))",
            user_id,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Answers 409 if the conversation is closed, or its listing is rented, rejected or deleted.
/// Returns the time zone of the listing's city.
pub async fn ensure_viewable(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    member_id: Uuid,
) -> ApiResult<String> {
    let time_zone = sqlx::query_scalar!(
        "SELECT time_zone FROM visible_conversations c
         JOIN listings ON listings.id = listing_id JOIN cities ON cities.id = city_id
         WHERE conversation_id = $1 AND user_id = $2 AND is_open
           AND listings.status IN ('pending', 'active', 'paused')",
        conversation_id,
        member_id,
    )
    .fetch_optional(connection)
    .await?;
    time_zone.ok_or_else(|| create_outdated_error("conversation takes no more viewings"))
}

pub fn create_outdated_error(message: &str) -> ApiError {
    ApiError::new(ErrorCode::ViewingOutdated, message)
}

/// A phone can report a zone that has no IANA name, which is no reason to refuse the request.
pub fn resolve_time_zone(requested: Option<String>, default: &str) -> String {
    requested
        .filter(|name| name.parse::<Tz>().is_ok())
        .unwrap_or_else(|| default.to_owned())
}
