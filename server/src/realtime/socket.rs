//! The task of one socket. Futures that query the database are boxed, so that an idle task is small.

use std::time::Duration;

use axum::extract::ws::{Message, WebSocket};
use chrono::{DateTime, TimeDelta, Utc};
use tokio::time;

use super::{
    ClientEvent, ServerEvent,
    events::ErrorEvent,
    presence,
    registry::{CloseReason, SocketKey, Subscription},
};
use crate::{
    chat::{self, MessageState, NewMessage},
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// Fits a body of 2,000 emoji even when JSON escapes each as 12 bytes.
pub const MAX_FRAME_BYTES: usize = 32 * 1024;
const CLOSE_TIMEOUT: Duration = Duration::from_secs(2);
/// The app sends one typing event in 3 seconds. More could overflow the recipient's queue.
const MIN_TYPING_INTERVAL: TimeDelta = TimeDelta::seconds(1);

struct Connection {
    state: AppState,
    key: SocketKey,
    next_typing_at: DateTime<Utc>,
}

pub async fn serve_socket(state: AppState, key: SocketKey, mut socket: WebSocket) {
    let Some(subscription) = state.event_bus.sockets.register_socket(key, state.now()) else {
        return close_socket(&mut socket, CloseReason::Resynchronize).await;
    };
    let mut connection = Connection {
        state: state.clone(),
        key,
        next_typing_at: state.now(),
    };
    let reason = match Box::pin(presence::add_socket(&state, key)).await {
        Ok(true) => connection.exchange_frames(&mut socket, subscription).await,
        Ok(false) => CloseReason::SessionRevoked,
        Err(error) => {
            tracing::error!("cannot record a socket: {error}");
            CloseReason::Resynchronize
        }
    };
    state.event_bus.sockets.unregister_socket(key);
    // At shutdown, one statement removes all the instance's sockets.
    if !state.shutdown.is_cancelled()
        && let Err(error) = Box::pin(presence::remove_socket(&state, key)).await
    {
        tracing::warn!("cannot remove a socket's presence: {error}");
    }
    close_socket(&mut socket, reason).await;
}

/// The client may be gone or may have stopped reading, so a failure is expected.
async fn close_socket(socket: &mut WebSocket, reason: CloseReason) {
    let send_last_frames = async {
        if reason == CloseReason::FrameTooLarge {
            let message = format!("frame must be at most {MAX_FRAME_BYTES} bytes");
            let event = ServerEvent::from(ApiError::new(ErrorCode::PayloadTooLarge, message));
            socket.send(Message::Text(event.to_frame())).await?;
        }
        socket.send(Message::Close(Some(reason.into()))).await
    };
    Box::pin(time::timeout(CLOSE_TIMEOUT, send_last_frames))
        .await
        .ok();
    if reason == CloseReason::FrameTooLarge {
        // Dropping a connection with unread bytes resets it, which discards the frames in transit.
        time::sleep(CLOSE_TIMEOUT).await;
    }
}

impl Connection {
    /// Handles one incoming frame at a time, which keeps a client's messages in order.
    async fn exchange_frames(
        &mut self,
        socket: &mut WebSocket,
        subscription: Subscription,
    ) -> CloseReason {
        let Subscription {
            mut frames,
            mut close_reason,
        } = subscription;
        let mut outgoing = Some(Message::Text(ServerEvent::Ready.to_frame()));
        loop {
            if let Some(frame) = outgoing.take() {
                tokio::select! {
                    biased;
                    reason = &mut close_reason => return reason.unwrap_or(CloseReason::Resynchronize),
                    result = socket.send(frame) => if result.is_err() { return CloseReason::ClientClosed },
                }
            }
            tokio::select! {
                biased;
                reason = &mut close_reason => return reason.unwrap_or(CloseReason::Resynchronize),
                frame = frames.recv() => outgoing = frame,
                incoming = socket.recv() => match incoming {
                    Some(Ok(frame)) => Box::pin(self.handle_frame(frame)).await,
                    Some(Err(error)) => return classify_read_error(error),
                    None => return CloseReason::ClientClosed,
                },
            }
        }
    }

    async fn handle_frame(&mut self, frame: Message) {
        self.state
            .event_bus
            .sockets
            .record_activity(self.key, self.state.now());
        if !matches!(frame, Message::Text(_) | Message::Binary(_)) {
            return;
        }
        let result = match serde_json::from_slice(&frame.into_data()) {
            Ok(event) => self.handle_event(event).await,
            Err(error) => {
                let message = format!("frame is not a ClientEvent: {error}");
                Err(ApiError::new(ErrorCode::MalformedRequest, message))
            }
        };
        if let Err(error) = result {
            self.send_event(&error.into());
        }
    }

    async fn handle_event(&mut self, event: ClientEvent) -> ApiResult<()> {
        let (state, user_id) = (&self.state, self.key.user_id);
        match event {
            ClientEvent::MessageSend(message) => self.send_message(message).await,
            ClientEvent::Typing { conversation_id } => {
                if state.now() >= self.next_typing_at {
                    self.next_typing_at = state.now() + MIN_TYPING_INTERVAL;
                    chat::relay_typing(state, user_id, conversation_id).await?;
                }
            }
            ClientEvent::Delivered {
                conversation_id,
                sequence,
            } => {
                chat::record_receipt(
                    state,
                    user_id,
                    conversation_id,
                    MessageState::Delivered,
                    sequence,
                )
                .await?;
            }
            ClientEvent::Read {
                conversation_id,
                sequence,
            } => {
                chat::record_receipt(
                    state,
                    user_id,
                    conversation_id,
                    MessageState::Read,
                    sequence,
                )
                .await?;
            }
            ClientEvent::Ping => self.send_event(&ServerEvent::Pong),
        }
        Ok(())
    }

    async fn send_message(&self, message: NewMessage) {
        let reply = match chat::send_message(&self.state, self.key.user_id, &message).await {
            Ok(stored) => ServerEvent::MessageState {
                conversation_id: stored.conversation_id,
                user_id: stored.sender_id,
                state: MessageState::Sent,
                sequence: stored.sequence,
                client_message_id: Some(message.client_message_id),
            },
            Err(error) => ServerEvent::Error(ErrorEvent {
                error,
                conversation_id: Some(message.conversation_id),
                client_message_id: Some(message.client_message_id),
            }),
        };
        self.send_event(&reply);
    }

    fn send_event(&self, event: &ServerEvent) {
        self.state
            .event_bus
            .sockets
            .send_to_socket(self.key, &event.to_frame());
    }
}

fn classify_read_error(error: axum::Error) -> CloseReason {
    match error.into_inner().downcast_ref() {
        Some(tungstenite::Error::Capacity(_)) => CloseReason::FrameTooLarge,
        _ => CloseReason::ClientClosed,
    }
}
