//! The copy that a report stores. It holds only what the reporter could see, and only moderators
//! receive it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::types::{Target, TargetType};
use crate::listings::ListingType;

const MAX_MESSAGE_COUNT: i64 = 30;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Evidence {
    #[schema(required)]
    first_name: Option<String>,
    #[schema(required)]
    avatar_key: Option<Uuid>,
    /// Set for a reported listing.
    #[schema(required)]
    listing: Option<ListingEvidence>,
    /// Set for a reported user who has a roommate profile.
    #[schema(required)]
    profile: Option<ProfileEvidence>,
    /// The latest messages between the reporter and the reported user, oldest first. For a
    /// reported message, they end with that message.
    messages: Vec<MessageEvidence>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ListingEvidence {
    #[serde(rename = "type")]
    listing_type: ListingType,
    title: String,
    #[schema(required)]
    description: Option<String>,
    price_monthly: i64,
    deposit: i64,
    currency: String,
    street: String,
    city_name: String,
    photo_keys: Vec<Uuid>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileEvidence {
    bio: String,
    photo_keys: Vec<Uuid>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MessageEvidence {
    id: Uuid,
    /// The reporter's messages are context. Their images are not copied.
    is_from_reporter: bool,
    body: String,
    #[schema(required)]
    image_key: Option<Uuid>,
    sent_at: DateTime<Utc>,
}

impl Evidence {
    pub fn list_media_keys(&self) -> Vec<Uuid> {
        let mut keys = Vec::from_iter(self.avatar_key);
        keys.extend(self.listing.iter().flat_map(|listing| &listing.photo_keys));
        keys.extend(self.profile.iter().flat_map(|profile| &profile.photo_keys));
        keys.extend(self.messages.iter().filter_map(|message| message.image_key));
        keys
    }
}

pub async fn collect_evidence(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    target: Target,
) -> sqlx::Result<Evidence> {
    let author = sqlx::query!(
        "SELECT first_name, avatar_key FROM users WHERE id = $1",
        target.author_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let mut evidence = Evidence {
        first_name: author.first_name,
        avatar_key: author.avatar_key,
        listing: None,
        profile: None,
        messages: Vec::new(),
    };
    match target.target_type {
        TargetType::Listing => evidence.listing = copy_listing(connection, target.id).await?,
        TargetType::User => {
            evidence.profile = copy_profile(connection, reporter_id, target.id).await?;
            evidence.messages = copy_messages(connection, reporter_id, target.id, None).await?;
        }
        TargetType::Message => {
            evidence.messages =
                copy_messages(connection, reporter_id, target.author_id, Some(target.id)).await?;
        }
    }
    Ok(evidence)
}

async fn copy_listing(
    connection: &mut PgConnection,
    listing_id: Uuid,
) -> sqlx::Result<Option<ListingEvidence>> {
    sqlx::query_as!(
        ListingEvidence,
        r#"SELECT type AS "listing_type!: _", title AS "title!", description,
                  price_monthly AS "price_monthly!", deposit, listings.currency AS "currency!",
                  street AS "street!", cities.name AS city_name, photo_keys
           FROM listings JOIN cities ON cities.id = city_id
           WHERE listings.id = $1 AND status <> 'draft'"#,
        listing_id,
    )
    .fetch_optional(connection)
    .await
}

/// A former match who may no longer read the profile reports its public fields.
async fn copy_profile(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    owner_id: Uuid,
) -> sqlx::Result<Option<ProfileEvidence>> {
    sqlx::query_as!(
        ProfileEvidence,
        r#"SELECT coalesce(bio, '') AS "bio!", coalesce(photo_keys, '{}') AS "photo_keys!"
           FROM (
               SELECT coalesce(find_profile_audience($1, $2), (
                   SELECT 'everyone'::visibility FROM user_matches
                   WHERE user_id = $1 AND other_user_id = $2
               ))
           ) AS reporter (audience), list_visible_profiles(audience)
           WHERE user_id = $2 AND audience IS NOT NULL"#,
        reporter_id,
        owner_id,
    )
    .fetch_optional(connection)
    .await
}

/// Copies from all conversations of the two users, or from the one of `last_message_id` up to it.
/// Of the event messages it copies only video offers, as their link.
async fn copy_messages(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    author_id: Uuid,
    last_message_id: Option<Uuid>,
) -> sqlx::Result<Vec<MessageEvidence>> {
    let mut messages = sqlx::query_as!(
        MessageEvidence,
        r#"SELECT m.id, m.sender_id = $1 AS "is_from_reporter!",
                  coalesce(offer.video_url, m.body) AS "body!",
                  CASE WHEN m.sender_id = $2 THEN m.image_key END AS image_key, m.sent_at
           FROM conversation_members member
           JOIN messages m USING (conversation_id)
           LEFT JOIN viewings offer ON offer.id = m.viewing_id AND m.event = 'viewing_offered'
           LEFT JOIN messages last ON last.id = $3
           WHERE member.user_id = $1 AND member.other_user_id = $2 AND NOT m.is_deleted
             AND (m.sender_id = $2 OR m.body <> '')
             AND (m.event IS NULL OR offer.video_url IS NOT NULL)
             AND ($3 IS NULL OR (m.conversation_id = last.conversation_id AND m.sequence <= last.sequence))
           ORDER BY m.sent_at DESC, m.sequence DESC LIMIT $4"#,
        reporter_id,
        author_id,
        last_message_id,
        MAX_MESSAGE_COUNT,
    )
    .fetch_all(connection)
    .await?;
    messages.reverse();
    Ok(messages)
}
