//! Conversations and their messages. `realtime` carries their events.

mod batching;
mod conversations;
mod enquiries;
mod erasure;
mod event_messages;
mod lifecycle;
mod messages;
mod receipts;
mod routes;
mod sending;
mod types;
mod unacknowledged;

pub use self::{
    batching::WriteQueue,
    enquiries::announce_rented_listing,
    erasure::{erase_message, erase_sent_messages},
    event_messages::{MessageEvent, NewEventMessage, store_event_message},
    lifecycle::{
        announce_closed_conversations, close_conversation, create_match_conversation,
        is_conversation_member,
    },
    receipts::{ReceiptWrite, record_receipt, relay_typing},
    routes::create_router,
    sending::{MessageWrite, send_message},
    types::{ConversationKind, Message, MessageState, NewMessage},
    unacknowledged::{enqueue_due_notifications, run_notification_timer},
};
