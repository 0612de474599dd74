use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::MessageEvent;
use crate::{
    listings::ListingHeader,
    scams::{WordingCategory, find_message_warning},
    users::PublicUser,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "message_state", rename_all = "lowercase")]
pub enum MessageState {
    Sent,
    Delivered,
    Read,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// The position in the conversation: 1, 2, 3, ... without gaps.
    pub sequence: i32,
    pub sender_id: Uuid,
    pub client_message_id: String,
    /// Empty for an image without text and for a deleted message.
    pub body: String,
    #[schema(required)]
    pub image_key: Option<Uuid>,
    /// Whether the text and the image have been erased.
    pub is_deleted: bool,
    /// Set for a message that records an event and has no text.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub event: Option<MessageEvent>,
    /// Set with the events of a viewing.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub viewing_id: Option<Uuid>,
    pub sent_at: DateTime<Utc>,
    pub state: MessageState,
    /// Omitted unless the text reads like a scam. The sender never receives it.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub scam_warning: Option<WordingCategory>,
}

impl Message {
    /// Adds the scam warning, if the text calls for one and `viewer_id` is the recipient.
    pub fn present_to(mut self, viewer_id: Uuid) -> Self {
        if viewer_id != self.sender_id {
            self.scam_warning = find_message_warning(&self.body);
        }
        self
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    pub conversation_id: Uuid,
    /// Unique among all the sender's messages. A retry with the same id stores nothing.
    #[schema(max_length = 64)]
    pub client_message_id: String,
    /// May be blank if there is an image.
    #[serde(default)]
    #[schema(max_length = 2000)]
    pub body: String,
    /// The key of an upload in the category `message`.
    pub image_key: Option<Uuid>,
}

/// `blocked`: the caller has blocked the other member. A caller who is blocked sees `open`.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "conversation_status", rename_all = "lowercase")]
pub enum ConversationStatus {
    Open,
    Closed,
    Blocked,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ConversationKind {
    Listing,
    Roommate,
}

/// A member's role in one conversation.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum MemberRole {
    Seeker,
    Lister,
    Roommate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OtherMember {
    #[serde(flatten)]
    pub user: PublicUser,
    pub role: MemberRole,
    pub is_deleted: bool,
    pub is_online: bool,
    /// Null while the member is online, or if the caller may not know it.
    #[schema(required)]
    pub last_seen_at: Option<DateTime<Utc>>,
    /// The member has received every message up to this one.
    pub delivered_sequence: i32,
    /// The member has read every message up to this one.
    pub read_sequence: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    pub kind: ConversationKind,
    pub status: ConversationStatus,
    pub other_member: OtherMember,
    /// Null for a roommate conversation, and once the listing has been removed.
    #[schema(required)]
    pub listing_id: Option<Uuid>,
    /// Null also while the caller may not see the listing, as during a new review.
    #[schema(required)]
    pub listing: Option<ListingHeader>,
    #[schema(required)]
    pub match_id: Option<Uuid>,
    #[schema(required)]
    pub last_message: Option<Message>,
    /// The caller has read every message up to this one.
    pub read_sequence: i32,
    /// 0 once the conversation takes no more messages.
    pub unread_count: i64,
}

/// Exactly one of the two ids.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenConversationRequest {
    #[schema(nullable = false)]
    pub listing_id: Option<Uuid>,
    #[schema(nullable = false)]
    pub match_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadCounts {
    pub message_count: i64,
    pub conversation_count: i64,
}
