//! The sockets that are open on this instance.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use axum::extract::ws::{CloseFrame, Message, Utf8Bytes, close_code};
use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

/// A client that falls this far behind is disconnected, which bounds its memory.
const MAX_QUEUED_FRAMES: usize = 512;
const PING_THRESHOLD: TimeDelta = TimeDelta::seconds(30);
const IDLE_TIMEOUT: TimeDelta = TimeDelta::seconds(60);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CloseReason {
    ClientClosed,
    FrameTooLarge,
    /// The instance is stopping or may have missed events.
    Resynchronize,
    SessionRevoked,
    IdleTimeout,
    QueueOverflow,
}

impl From<CloseReason> for CloseFrame {
    fn from(reason: CloseReason) -> Self {
        let (code, reason) = match reason {
            CloseReason::ClientClosed => (close_code::NORMAL, ""),
            CloseReason::FrameTooLarge => (close_code::SIZE, "frame too large"),
            CloseReason::Resynchronize => (close_code::RESTART, "resynchronize"),
            CloseReason::SessionRevoked => (4401, "session revoked"),
            CloseReason::IdleTimeout => (4408, "idle timeout"),
            CloseReason::QueueOverflow => (4429, "queue overflow"),
        };
        Self {
            code,
            reason: Utf8Bytes::from_static(reason),
        }
    }
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub struct SocketKey {
    pub id: Uuid,
    pub user_id: Uuid,
    pub session_id: Uuid,
}

/// The socket task's ends of an entry's channels.
pub struct Subscription {
    pub frames: mpsc::Receiver<Message>,
    pub close_reason: oneshot::Receiver<CloseReason>,
}

struct Entry {
    key: SocketKey,
    last_frame_at: DateTime<Utc>,
    frames: mpsc::Sender<Message>,
    close_reason: oneshot::Sender<CloseReason>,
}

#[derive(Default)]
struct Entries {
    by_user_id: HashMap<Uuid, Vec<Entry>>,
    is_accepting: bool,
}

#[derive(Default)]
pub struct SocketRegistry(Mutex<Entries>);

impl SocketRegistry {
    /// Returns `None` while the instance is not receiving the events of other instances.
    pub fn register_socket(&self, key: SocketKey, now: DateTime<Utc>) -> Option<Subscription> {
        let mut entries = self.lock_entries();
        if !entries.is_accepting {
            return None;
        }
        let (frame_sender, frames) = mpsc::channel(MAX_QUEUED_FRAMES);
        let (close_sender, close_reason) = oneshot::channel();
        entries
            .by_user_id
            .entry(key.user_id)
            .or_default()
            .push(Entry {
                key,
                last_frame_at: now,
                frames: frame_sender,
                close_reason: close_sender,
            });
        Some(Subscription {
            frames,
            close_reason,
        })
    }

    pub fn unregister_socket(&self, key: SocketKey) {
        self.close_matching(key.user_id, CloseReason::ClientClosed, |entry| {
            entry.key == key
        });
    }

    pub fn record_activity(&self, key: SocketKey, now: DateTime<Utc>) {
        let mut entries = self.lock_entries();
        let mut user_entries = entries
            .by_user_id
            .get_mut(&key.user_id)
            .into_iter()
            .flatten();
        if let Some(entry) = user_entries.find(|entry| entry.key == key) {
            entry.last_frame_at = now;
        }
    }

    pub fn send_to_user(&self, user_id: Uuid, frame: &Utf8Bytes) {
        self.close_matching(user_id, CloseReason::QueueOverflow, |entry| {
            entry.frames.try_send(Message::Text(frame.clone())).is_err()
        });
    }

    pub fn send_to_socket(&self, key: SocketKey, frame: &Utf8Bytes) {
        self.close_matching(key.user_id, CloseReason::QueueOverflow, |entry| {
            entry.key == key && entry.frames.try_send(Message::Text(frame.clone())).is_err()
        });
    }

    /// Closes the sockets of one session, or of all the user's sessions if it is `None`.
    pub fn close_revoked(&self, user_id: Uuid, session_id: Option<Uuid>) {
        self.close_matching(user_id, CloseReason::SessionRevoked, |entry| {
            session_id.is_none_or(|id| id == entry.key.session_id)
        });
    }

    /// Pings the silent sockets, and closes those that have stayed silent.
    pub fn close_idle(&self, now: DateTime<Utc>) {
        self.lock_entries().by_user_id.retain(|_, entries| {
            close_entries(entries, CloseReason::IdleTimeout, |entry| {
                let silence = now - entry.last_frame_at;
                if silence >= PING_THRESHOLD {
                    entry.frames.try_send(Message::Ping(Bytes::new())).ok();
                }
                silence >= IDLE_TIMEOUT
            });
            !entries.is_empty()
        });
    }

    /// Closes every socket, so that its client reconnects and fetches what it missed.
    pub fn close_all(&self) {
        for (_, mut entries) in self.lock_entries().by_user_id.drain() {
            close_entries(&mut entries, CloseReason::Resynchronize, |_| true);
        }
    }

    pub fn set_accepting(&self, is_accepting: bool) {
        self.lock_entries().is_accepting = is_accepting;
    }

    pub fn list_socket_ids(&self) -> Vec<Uuid> {
        let entries = self.lock_entries();
        entries
            .by_user_id
            .values()
            .flatten()
            .map(|entry| entry.key.id)
            .collect()
    }

    fn close_matching(
        &self,
        user_id: Uuid,
        reason: CloseReason,
        should_close: impl Fn(&Entry) -> bool,
    ) {
        let by_user_id = &mut self.lock_entries().by_user_id;
        if let Some(entries) = by_user_id.get_mut(&user_id) {
            close_entries(entries, reason, should_close);
            if entries.is_empty() {
                by_user_id.remove(&user_id);
            }
        }
    }

    fn lock_entries(&self) -> MutexGuard<'_, Entries> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

fn close_entries(
    entries: &mut Vec<Entry>,
    reason: CloseReason,
    should_close: impl Fn(&Entry) -> bool,
) {
    for entry in entries.extract_if(.., |entry| should_close(entry)) {
        // This fails only if the socket's task has already ended.
        entry.close_reason.send(reason).ok();
    }
}
