//! Decides whether a notification is still to be sent, and composes it in the user's language.

use rust_i18n::t;
use sqlx::PgPool;
use uuid::Uuid;

use super::Notification;
use crate::{
    listings::{self, ListingStatus},
    locale::Locale,
    saved_searches::compose_alert_push,
    viewings,
};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Channel {
    Push,
    Mail,
}

pub struct Content {
    pub email: String,
    pub locale: Locale,
    pub title: String,
    pub body: String,
}

/// A title and a body.
type Text = (String, String);

/// Returns `None` if the user has turned the notification off, or if it is obsolete.
pub async fn compose_content(
    pool: &PgPool,
    user_id: Uuid,
    notification: Notification,
    channel: Channel,
) -> sqlx::Result<Option<Content>> {
    let user = sqlx::query!(
        r#"SELECT email AS "email!", locale AS "locale: Locale", notify_messages, notify_matches,
                  notify_listing_status
           FROM users WHERE id = $1 AND NOT deleted AND suspension_reason IS NULL"#,
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    let Some(user) = user else {
        return Ok(None);
    };
    let locale = user.locale.as_str();
    let text = match notification {
        Notification::Message { conversation_id } if user.notify_messages => {
            compose_message(pool, user_id, conversation_id, channel, locale).await?
        }
        Notification::Match { conversation_id } if user.notify_matches => {
            compose_match(pool, user_id, conversation_id, locale).await?
        }
        Notification::ViewingReminder { viewing_id, .. } if user.notify_messages => {
            viewings::compose_reminder(pool, user_id, viewing_id, channel, locale).await?
        }
        Notification::ListingAvailability { listing_id } if user.notify_listing_status => {
            listings::compose_availability_text(pool, listing_id, locale).await?
        }
        Notification::ListingStatus { listing_id } if user.notify_listing_status => {
            compose_listing_status(pool, listing_id, locale).await?
        }
        Notification::SavedSearch {
            saved_search_id,
            listing_id,
        } => compose_alert_push(pool, saved_search_id, listing_id, locale).await?,
        Notification::StudentStatus if user.notify_listing_status => {
            compose_student_status(pool, user_id, locale).await?
        }
        _ => None,
    };
    Ok(text.map(|(title, body)| Content {
        email: user.email,
        locale: user.locale,
        title,
        body,
    }))
}

/// A push shows the latest message. A mail does not, so that it cannot carry a stranger's links.
async fn compose_message(
    pool: &PgPool,
    user_id: Uuid,
    conversation_id: Uuid,
    channel: Channel,
    locale: &str,
) -> sqlx::Result<Option<Text>> {
    let message = sqlx::query!(
        "SELECT first_name, body, event::text FROM visible_conversations c
         JOIN messages m ON m.conversation_id = c.conversation_id AND sequence = incoming_sequence
         JOIN users ON users.id = sender_id
         WHERE c.conversation_id = $1 AND user_id = $2 AND is_open AND NOT is_deleted
           AND sequence > CASE WHEN $3 THEN delivered_sequence ELSE read_sequence END",
        conversation_id,
        user_id,
        channel == Channel::Push,
    )
    .fetch_optional(pool)
    .await?;
    Ok(message.map(|message| {
        let name = format_name(message.first_name, locale);
        match channel {
            Channel::Push if let Some(event) = &message.event => (
                name,
                t!(format!("message_events.{event}"), locale = locale).into(),
            ),
            Channel::Push if message.body.is_empty() => {
                (name, t!("notifications.photo", locale = locale).into())
            }
            Channel::Push => (name, message.body),
            Channel::Mail => (
                t!("notifications.unread.title", locale = locale, name = name).into(),
                t!("notifications.unread.body", locale = locale, name = name).into(),
            ),
        }
    }))
}

async fn compose_match(
    pool: &PgPool,
    user_id: Uuid,
    conversation_id: Uuid,
    locale: &str,
) -> sqlx::Result<Option<Text>> {
    let first_name = sqlx::query_scalar!(
        "SELECT first_name FROM visible_conversations JOIN users ON users.id = other_user_id
         WHERE conversation_id = $1 AND user_id = $2 AND is_open",
        conversation_id,
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(first_name.map(|first_name| {
        let name = format_name(first_name, locale);
        (
            t!("notifications.match.title", locale = locale).into(),
            t!("notifications.match.body", locale = locale, name = name).into(),
        )
    }))
}

/// The decision is obsolete once the lister has deleted or resubmitted the listing.
async fn compose_listing_status(
    pool: &PgPool,
    listing_id: Uuid,
    locale: &str,
) -> sqlx::Result<Option<Text>> {
    let listing = sqlx::query!(
        r#"SELECT title AS "title!", status AS "status: ListingStatus", reject_reason FROM listings
           WHERE id = $1 AND (verified OR status = 'rejected')"#,
        listing_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(listing.map(|listing| {
        let (title, reason) = (listing.title, listing.reject_reason.unwrap_or_default());
        if listing.status == ListingStatus::Rejected {
            (
                t!("notifications.rejected.title", locale = locale).into(),
                t!(
                    "notifications.rejected.body",
                    locale = locale,
                    title = title,
                    reason = reason
                )
                .into(),
            )
        } else {
            (
                t!("notifications.approved.title", locale = locale).into(),
                t!(
                    "notifications.approved.body",
                    locale = locale,
                    title = title
                )
                .into(),
            )
        }
    }))
}

/// The decision is obsolete once the student has sent another letter or changed the university.
async fn compose_student_status(
    pool: &PgPool,
    user_id: Uuid,
    locale: &str,
) -> sqlx::Result<Option<Text>> {
    let reject_reason = sqlx::query_scalar!(
        "SELECT reject_reason FROM student_documents WHERE user_id = $1 AND decided_at IS NOT NULL",
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(reject_reason.map(|reject_reason| match reject_reason {
        Some(reason) => (
            t!("notifications.student_rejected.title", locale = locale).into(),
            t!(
                "notifications.student_rejected.body",
                locale = locale,
                reason = reason
            )
            .into(),
        ),
        None => (
            t!("notifications.student_approved.title", locale = locale).into(),
            t!("notifications.student_approved.body", locale = locale).into(),
        ),
    }))
}

fn format_name(first_name: Option<String>, locale: &str) -> String {
    first_name.unwrap_or_else(|| t!("notifications.unnamed_user", locale = locale).into())
}
