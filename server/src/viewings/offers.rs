use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use url::Url;
use uuid::Uuid;

use super::{
    cancellation::withdraw_offers,
    records::{ensure_times_are_free, ensure_viewable, lock_schedules, resolve_time_zone},
    types::{ViewingMode, ViewingOffer},
};
use crate::{
    chat::{MessageEvent, NewEventMessage, store_event_message},
    error::{ApiError, ApiResult, ErrorCode},
    validation::{FieldError, FieldErrorCode, FieldErrors, validate_list, validate_single_line},
};

const MAX_TIME_COUNT: usize = 5;
const MAX_DAYS_AHEAD: i64 = 180;
const MAX_VIDEO_URL_LENGTH: usize = 500;

/// Replaces the conversation's open offer. Returns the id of the new viewing.
pub async fn create_offer(
    connection: &mut PgConnection,
    lister_id: Uuid,
    conversation_id: Uuid,
    offer: ViewingOffer,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let seeker_id = find_enquirer(connection, lister_id, conversation_id).await?;
    let offer = validate_offer(offer, now)?;
    lock_schedules(connection, [lister_id, seeker_id]).await?;
    let listing_time_zone = ensure_viewable(connection, conversation_id, lister_id).await?;
    ensure_no_upcoming_viewing(connection, conversation_id, now).await?;
    ensure_times_are_free(connection, &[lister_id], &offer.times).await?;
    withdraw_offers(connection, conversation_id, now).await?;

    let id = sqlx::query_scalar!(
        "INSERT INTO viewings (id, conversation_id, lister_id, seeker_id, mode, video_url,
                               offered_times, lister_time_zone, seeker_time_zone, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id",
        Uuid::new_v4(),
        conversation_id,
        lister_id,
        seeker_id,
        offer.mode as _,
        offer.video_url,
        &offer.times,
        resolve_time_zone(offer.time_zone, &listing_time_zone),
        listing_time_zone,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    let message = NewEventMessage {
        conversation_id,
        sender_id: lister_id,
        event: MessageEvent::ViewingOffered,
        viewing_id: Some(id),
    };
    store_event_message(connection, message, now).await?;
    Ok(id)
}

/// Answers 404 unless the conversation is an enquiry to `lister_id`.
async fn find_enquirer(
    connection: &mut PgConnection,
    lister_id: Uuid,
    conversation_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT enquirer_id AS "enquirer_id!" FROM visible_conversations
           WHERE conversation_id = $1 AND user_id = $2 AND enquirer_id = other_user_id"#,
        conversation_id,
        lister_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("enquiry"))
}

async fn ensure_no_upcoming_viewing(
    connection: &mut PgConnection,
    conversation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let booked_id = sqlx::query_scalar!(
        "SELECT id FROM viewings WHERE conversation_id = $1 AND status = 'booked' AND starts_at > $2",
        conversation_id,
        now,
    )
    .fetch_optional(connection)
    .await?;
    match booked_id {
        Some(id) => Err(ApiError::new(
            ErrorCode::ViewingAlreadyBooked,
            format!("viewing {id} must be cancelled before a new offer"),
        )),
        None => Ok(()),
    }
}

fn validate_offer(offer: ViewingOffer, now: DateTime<Utc>) -> ApiResult<ViewingOffer> {
    let mut errors = FieldErrors::default();
    let times = errors.check_field("times", validate_times(&offer.times, now));
    let video_url = match offer.mode {
        ViewingMode::InPerson => Some(None),
        ViewingMode::Video => {
            let input = offer.video_url.unwrap_or_default();
            errors.check_field("videoUrl", validate_video_url(&input).map(Some))
        }
    };
    let (times, video_url) = times.zip(video_url).ok_or(errors)?;
    Ok(ViewingOffer {
        mode: offer.mode,
        video_url,
        times,
        time_zone: offer.time_zone,
    })
}

/// Returns the times in ascending order, without repeats.
fn validate_times(
    times: &[DateTime<Utc>],
    now: DateTime<Utc>,
) -> Result<Vec<DateTime<Utc>>, FieldError> {
    let mut times = validate_list(times, MAX_TIME_COUNT)?;
    times.sort();
    let (Some(&first), Some(&last)) = (times.first(), times.last()) else {
        return Err(FieldError::required());
    };
    if first <= now {
        let message = format!("must be in the future, got {first}");
        return Err(FieldError::new(FieldErrorCode::DateInPast, message));
    }
    if last > now + TimeDelta::days(MAX_DAYS_AHEAD) {
        let message = format!("must be at most {MAX_DAYS_AHEAD} days ahead, got {last}");
        return Err(FieldError::new(FieldErrorCode::TooLarge, message).with_limit(MAX_DAYS_AHEAD));
    }
    Ok(times)
}

/// Refuses a user name, which can disguise the host as in `https://zoom.us@other.example`.
fn validate_video_url(input: &str) -> Result<String, FieldError> {
    let text = validate_single_line(input, MAX_VIDEO_URL_LENGTH)?;
    let url = Url::parse(&text).or_else(|_| Url::parse(&format!("https://{text}")));
    url.ok()
        .filter(|url| url.scheme() == "https" && !text.contains(' '))
        .filter(|url| url.username().is_empty() && url.password().is_none())
        .filter(|url| url.domain().is_some_and(|domain| domain.contains('.')))
        .map(String::from)
        .ok_or_else(|| {
            let message = "must be one https URL with a domain and without credentials";
            FieldError::new(FieldErrorCode::Invalid, message)
        })
}
