//! The calendar mail and the text of the reminder.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use icalendar::{Calendar, Component, Event, EventLike, EventStatus, Property};
use lettre::message::{Attachment, header::ContentType};
use rust_i18n::t;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    records::{ViewingRecord, find_record},
    types::{VIEWING_DURATION, ViewingStatus},
};
use crate::{
    jobs::{Job, enqueue_job},
    listings::{ListingLocation, find_listing_location},
    locale::Locale,
    notifications::Channel,
    state::AppState,
};

pub async fn enqueue_viewing_mails(
    connection: &mut PgConnection,
    viewing_id: Uuid,
    member_ids: [Uuid; 2],
    status: ViewingStatus,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    for user_id in member_ids {
        let job = Job::SendViewingMail {
            viewing_id,
            user_id,
            status,
        };
        enqueue_job(&mut *connection, &job, now).await?;
    }
    Ok(())
}

/// Ignores the notification settings, because a calendar must not keep a cancelled viewing. Sends
/// nothing if the viewing has left `status` since the job was enqueued.
pub async fn send_viewing_mail(
    state: &AppState,
    viewing_id: Uuid,
    user_id: Uuid,
    status: ViewingStatus,
) -> anyhow::Result<()> {
    let recipient = sqlx::query!(
        r#"SELECT email AS "email!", locale AS "locale: Locale" FROM users WHERE id = $1 AND NOT deleted"#,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let appointment = find_appointment(&state.pool, user_id, viewing_id, status).await?;
    let Some((recipient, appointment)) = recipient.zip(appointment) else {
        return Ok(());
    };
    let locale = recipient.locale.as_str();
    let (text_key, method) = match status {
        ViewingStatus::Cancelled => ("cancelled", "CANCEL"),
        ViewingStatus::Offered | ViewingStatus::Booked => ("booked", "PUBLISH"),
    };
    let (subject, body) = appointment.compose_text(text_key, Channel::Mail, locale);
    let calendar = Calendar::new()
        .append_property(Property::new("METHOD", method))
        .push(appointment.build_event(state, locale))
        .to_string();
    let content_type = format!("text/calendar; charset=utf-8; method={method}");
    let attachment =
        Attachment::new("viewing.ics".into()).body(calendar, ContentType::parse(&content_type)?);
    state
        .mailer
        .send_mail_with_attachment(&recipient.email, &subject, &body, attachment)
        .await
}

/// Returns a title and a body, or `None` if the viewing is no longer booked.
pub async fn compose_reminder(
    pool: &PgPool,
    user_id: Uuid,
    viewing_id: Uuid,
    channel: Channel,
    locale: &str,
) -> sqlx::Result<Option<(String, String)>> {
    let appointment = find_appointment(pool, user_id, viewing_id, ViewingStatus::Booked).await?;
    Ok(appointment.map(|appointment| appointment.compose_text("reminder", channel, locale)))
}

/// A viewing with a chosen time, and what one member may see of its listing.
struct Appointment {
    viewing: ViewingRecord,
    starts_at: DateTime<Utc>,
    listing: Option<ListingLocation>,
}

async fn find_appointment(
    pool: &PgPool,
    user_id: Uuid,
    viewing_id: Uuid,
    status: ViewingStatus,
) -> sqlx::Result<Option<Appointment>> {
    let viewing = find_record(pool, user_id, viewing_id).await?;
    let Some(viewing) = viewing.filter(|viewing| viewing.status == status) else {
        return Ok(None);
    };
    // A cancellation names no listing, so that it reads the same whatever its cause.
    let listing = match (status, viewing.listing_id) {
        (ViewingStatus::Booked, Some(id)) => find_listing_location(pool, user_id, id).await?,
        _ => None,
    };
    Ok(viewing.starts_at.map(|starts_at| Appointment {
        viewing,
        starts_at,
        listing,
    }))
}

impl Appointment {
    /// Returns the title and the body under `viewings.<text_key>`.
    fn compose_text(&self, text_key: &str, channel: Channel, locale: &str) -> (String, String) {
        let time_zone = self.viewing.time_zone.parse().unwrap_or(Tz::UTC);
        let pattern = t!("viewings.time_pattern", locale = locale);
        let local_time = self.starts_at.with_timezone(&time_zone);
        let time = format!("{} ({time_zone})", local_time.format(&pattern));
        let title = t!(format!("viewings.{text_key}.title"), locale = locale);
        let mut body = t!(
            format!("viewings.{text_key}.body"),
            locale = locale,
            time = time
        )
        .into_owned();
        if let Some(listing) = &self.listing {
            body += &format!("\n\n{}", listing.title);
            if self.viewing.video_url.is_none() {
                body += &format!("\n{}", listing.address);
            }
        }
        // A push is truncated, which would break the link.
        if let Some(video_url) = &self.viewing.video_url
            && self.viewing.status == ViewingStatus::Booked
            && channel == Channel::Mail
        {
            body += &format!("\n\n{video_url}");
        }
        (title.into(), body)
    }

    /// The organizer is the service's own address, and the event has no attendees.
    fn build_event(&self, state: &AppState, locale: &str) -> Event {
        let summary = match &self.listing {
            Some(listing) => t!(
                "viewings.summary_with_title",
                locale = locale,
                title = listing.title
            ),
            None => t!("viewings.summary", locale = locale),
        };
        let mut event = Event::with_uid(&self.viewing.id.to_string());
        event
            .timestamp(state.now())
            .starts(self.starts_at)
            .ends(self.starts_at + VIEWING_DURATION)
            .summary(&summary)
            .add_property(
                "ORGANIZER",
                format!("mailto:{}", state.config.mail_from.email),
            );
        if self.viewing.status == ViewingStatus::Cancelled {
            return event.sequence(1).status(EventStatus::Cancelled).done();
        }
        let address = self.listing.as_ref().map(|listing| &listing.address);
        if let Some(location) = self.viewing.video_url.as_ref().or(address) {
            event.location(location);
        }
        event.sequence(0).status(EventStatus::Confirmed).done()
    }
}
