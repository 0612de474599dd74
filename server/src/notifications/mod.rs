//! Push notifications and notification mail, under each user's settings.

mod content;
mod mail;
mod push;
mod routes;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::{
    content::Channel, mail::send_notification_mail, push::send_push, routes::create_router,
};
use crate::jobs::{Job, enqueue_job, enqueue_jobs};

/// What a notification is about. It is the `data` of a push, which tells the app what a tap opens.
#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
#[schema(as = PushData)]
pub enum Notification {
    #[serde(rename_all = "camelCase")]
    Message { conversation_id: Uuid },
    #[serde(rename_all = "camelCase")]
    Match { conversation_id: Uuid },
    #[serde(rename_all = "camelCase")]
    ViewingReminder {
        conversation_id: Uuid,
        viewing_id: Uuid,
    },
    /// The owner is asked "Still available?", or the listing was paused for lack of an answer.
    #[serde(rename_all = "camelCase")]
    ListingAvailability { listing_id: Uuid },
    /// A moderator has approved or rejected the listing.
    #[serde(rename_all = "camelCase")]
    ListingStatus { listing_id: Uuid },
    /// A listing that has entered search matches a saved search.
    #[serde(rename_all = "camelCase")]
    SavedSearch {
        saved_search_id: Uuid,
        listing_id: Uuid,
    },
    /// A moderator has approved or rejected the user's admission letter.
    StudentStatus,
}

/// A job composes the text, and sends nothing if the notification is off or obsolete by then.
impl Notification {
    pub fn into_push_job(self, user_id: Uuid) -> Job {
        Job::SendPush {
            push_id: Uuid::new_v4(),
            user_id,
            notification: self,
        }
    }

    pub fn into_mail_job(self, user_id: Uuid) -> Job {
        Job::SendNotificationMail {
            user_id,
            notification: self,
        }
    }
}

pub async fn enqueue_push(
    connection: &mut PgConnection,
    user_id: Uuid,
    notification: Notification,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    enqueue_job(connection, &notification.into_push_job(user_id), now).await
}

pub async fn enqueue_push_and_mail(
    connection: &mut PgConnection,
    user_id: Uuid,
    notification: Notification,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let jobs = [
        notification.into_push_job(user_id),
        notification.into_mail_job(user_id),
    ];
    enqueue_jobs(connection, &jobs, now).await
}
