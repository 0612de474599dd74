use axum::extract::ws::Utf8Bytes;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    chat::{Message, MessageState, NewMessage},
    error::ApiError,
};

/// A text frame from the app.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum ClientEvent {
    /// Answered by `message.new` and then `message.state`, or by `error`.
    #[serde(rename = "message.send")]
    MessageSend(NewMessage),
    #[serde(rename = "typing", rename_all = "camelCase")]
    Typing { conversation_id: Uuid },
    /// The device has every message up to `sequence`. It prevents their push.
    #[serde(rename = "delivered", rename_all = "camelCase")]
    Delivered {
        conversation_id: Uuid,
        sequence: i32,
    },
    /// The user has seen every message up to `sequence`. It implies `delivered`.
    #[serde(rename = "read", rename_all = "camelCase")]
    Read {
        conversation_id: Uuid,
        sequence: i32,
    },
    /// Answered by `pong`.
    #[serde(rename = "ping")]
    Ping,
}

/// A text frame from the server.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type")]
pub enum ServerEvent {
    /// The first frame. The socket gets every event from now on, so fetch what was missed.
    #[serde(rename = "ready")]
    Ready,
    /// Goes to every socket of both members. It can repeat, and can overtake an earlier message.
    #[serde(rename = "message.new")]
    MessageNew { message: Message },
    /// `sent` tells the sending socket that its message is committed. `delivered` and `read` tell
    /// both members that `userId` has reached `sequence`.
    #[serde(rename = "message.state", rename_all = "camelCase")]
    MessageState {
        conversation_id: Uuid,
        user_id: Uuid,
        state: MessageState,
        sequence: i32,
        /// Set with `sent`.
        #[schema(required)]
        client_message_id: Option<String>,
    },
    /// A moderator has erased the message's text and image.
    #[serde(rename = "message.deleted", rename_all = "camelCase")]
    MessageDeleted {
        conversation_id: Uuid,
        sequence: i32,
    },
    #[serde(rename = "typing", rename_all = "camelCase")]
    Typing {
        conversation_id: Uuid,
        user_id: Uuid,
    },
    #[serde(rename = "presence", rename_all = "camelCase")]
    Presence {
        user_id: Uuid,
        is_online: bool,
        /// Null while the user is online, or if they hide it.
        #[schema(required)]
        last_seen_at: Option<DateTime<Utc>>,
    },
    /// Goes to both users of a new match.
    #[serde(rename = "match.new", rename_all = "camelCase")]
    MatchNew {
        match_id: Uuid,
        conversation_id: Uuid,
    },
    /// An entry or a vote has changed. Goes to both users of the match.
    #[serde(rename = "shortlist.changed", rename_all = "camelCase")]
    ShortlistChanged { match_id: Uuid },
    /// The conversation takes no more messages, and may be hidden. Fetch it again.
    #[serde(rename = "conversation.closed", rename_all = "camelCase")]
    ConversationClosed { conversation_id: Uuid },
    /// A viewing of the user, or the free times in an offer to them, have changed. Fetch them again.
    #[serde(rename = "viewings.changed")]
    ViewingsChanged,
    #[serde(rename = "pong")]
    Pong,
    #[serde(rename = "error")]
    Error(ErrorEvent),
}

/// A client event was refused.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorEvent {
    #[serde(flatten)]
    pub error: ApiError,
    /// Set if the event was `message.send`.
    #[schema(required)]
    pub conversation_id: Option<Uuid>,
    /// Set if the event was `message.send`.
    #[schema(required)]
    pub client_message_id: Option<String>,
}

impl ServerEvent {
    pub(super) fn to_frame(&self) -> Utf8Bytes {
        serde_json::to_string(self)
            .expect("events serialize to JSON")
            .into()
    }
}

impl From<ApiError> for ServerEvent {
    fn from(error: ApiError) -> Self {
        Self::Error(ErrorEvent {
            error,
            conversation_id: None,
            client_message_id: None,
        })
    }
}
