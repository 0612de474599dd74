//! Conversations and their messages. `realtime` carries their events.

mod conversations;
mod erasure;
mod lifecycle;
mod messages;
mod receipts;
mod routes;
mod sending;
mod types;
mod unacknowledged;

pub use self::{
    erasure::{erase_message, erase_sent_messages},
    lifecycle::{
        announce_closed_conversations, close_conversation, create_match_conversation,
        is_conversation_member,
    },
    receipts::{record_receipt, relay_typing},
    routes::create_router,
    sending::send_message,
    types::{ConversationKind, Message, MessageState, NewMessage},
    unacknowledged::{enqueue_due_notifications, run_notification_timer},
};
