//! Carries events to the instances that hold their recipients' sockets, with LISTEN/NOTIFY.
//!
//! A batch of events is one JSON array, split into payloads of the form
//! `<origin instance> <remaining chunk count> <chunk>`. PostgreSQL delivers the notifications of
//! one transaction consecutively and in order.

use std::{mem, time::Duration};

use anyhow::Context;
use axum::extract::ws::Utf8Bytes;
use futures_util::future;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, postgres::PgListener};
use tokio::{
    sync::{Mutex, mpsc},
    time,
};
use tokio_util::task::TaskTracker;
use uuid::Uuid;

use super::{
    ServerEvent,
    presence::{self, PresenceChanges},
    registry::SocketRegistry,
};
use crate::state::AppState;

const EVENT_CHANNEL: &str = "events";
/// Written by triggers on `sessions` and `users`.
const REVOCATION_CHANNEL: &str = "revocations";
/// With its prefix, a chunk stays under the 8,000 bytes that NOTIFY allows.
const MAX_CHUNK_BYTES: usize = 7900;
const RELAY_QUEUE_LENGTH: usize = 1024;
const MAX_BATCH_LENGTH: usize = 128;
const RECONNECT_INTERVAL: Duration = Duration::from_secs(1);
/// A listener that hears nothing for this long checks that its connection is alive.
const LISTENER_PROBE_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Deserialize, Serialize)]
pub(super) struct Delivery {
    user_ids: Vec<Uuid>,
    frame: String,
}

impl Delivery {
    pub(super) fn new(user_ids: &[Uuid], event: &ServerEvent) -> Self {
        Self {
            user_ids: user_ids.to_vec(),
            frame: event.to_frame().to_string(),
        }
    }
}

#[derive(Deserialize)]
struct Revocation {
    user_id: Uuid,
    session_id: Option<Uuid>,
}

pub struct EventBus {
    pub(super) instance_id: Uuid,
    pub(super) sockets: SocketRegistry,
    pub(super) socket_tasks: TaskTracker,
    pub(super) presence_changes: PresenceChanges,
    relay_sender: mpsc::Sender<Delivery>,
    relay_receiver: Mutex<mpsc::Receiver<Delivery>>,
}

impl Default for EventBus {
    fn default() -> Self {
        let (relay_sender, relay_receiver) = mpsc::channel(RELAY_QUEUE_LENGTH);
        Self {
            instance_id: Uuid::new_v4(),
            sockets: SocketRegistry::default(),
            socket_tasks: TaskTracker::new(),
            presence_changes: PresenceChanges::default(),
            relay_sender,
            relay_receiver: Mutex::new(relay_receiver),
        }
    }
}

impl EventBus {
    /// Sends a frequent event about something that is already committed: at once to local sockets,
    /// and in a batch to other instances. A NOTIFY in each message's own transaction would make
    /// all those commits wait for one global lock.
    pub async fn relay_event(&self, user_ids: &[Uuid], event: &ServerEvent) {
        let delivery = Delivery::new(user_ids, event);
        self.deliver_locally(&delivery);
        self.relay_sender
            .send(delivery)
            .await
            .expect("the bus owns the receiver");
    }

    fn deliver_locally(&self, delivery: &Delivery) {
        let frame = Utf8Bytes::from(&delivery.frame);
        for &user_id in &delivery.user_ids {
            self.sockets.send_to_user(user_id, &frame);
        }
    }
}

/// Sends `event` to every socket of the users, on all instances, when the transaction commits.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    event: &ServerEvent,
) -> sqlx::Result<()> {
    notify_batch(executor, Uuid::nil(), &[Delivery::new(user_ids, event)]).await
}

/// The instance `origin` ignores the batch, because it has delivered it already.
pub(super) async fn notify_batch(
    executor: impl PgExecutor<'_>,
    origin: Uuid,
    batch: &[Delivery],
) -> sqlx::Result<()> {
    let json = serde_json::to_string(batch).expect("deliveries serialize to JSON");
    let chunks = split_into_chunks(&json);
    let payloads: Vec<String> = (0..chunks.len())
        .rev()
        .zip(chunks)
        .map(|(remaining_count, chunk)| format!("{origin} {remaining_count} {chunk}"))
        .collect();
    sqlx::query!(
        "SELECT FROM unnest($2::text[]) AS payload, pg_notify($1, payload)",
        EVENT_CHANNEL,
        &payloads,
    )
    .execute(executor)
    .await?;
    Ok(())
}

fn split_into_chunks(mut text: &str) -> Vec<&str> {
    let mut chunks = Vec::new();
    while !text.is_empty() {
        let (chunk, remainder) = text.split_at(text.floor_char_boundary(MAX_CHUNK_BYTES));
        chunks.push(chunk);
        text = remainder;
    }
    chunks
}

/// Subscribes to the events of other instances. Sockets are accepted from then on.
pub async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener
        .listen_all([EVENT_CHANNEL, REVOCATION_CHANNEL])
        .await?;
    presence::record_heartbeat(state).await?;
    state.event_bus.sockets.set_accepting(true);
    Ok(listener)
}

/// Exchanges events with other instances until shutdown, and then closes every socket.
pub async fn run_event_bus(state: &AppState, listener: PgListener) -> anyhow::Result<()> {
    let bus = &state.event_bus;
    let listen_until_shutdown = async {
        state
            .shutdown
            .run_until_cancelled(run_listener(state, listener))
            .await;
        bus.sockets.set_accepting(false);
        bus.sockets.close_all();
        bus.socket_tasks.close();
        bus.socket_tasks.wait().await;
    };
    tokio::select! {
        _ = future::join(listen_until_shutdown, presence::run_announcer(state)) => {}
        () = run_relay(state) => {}
    }
    if let Err(error) = presence::remove_instance(state).await {
        tracing::warn!("cannot remove this instance's presence: {error}");
    }
    Ok(())
}

async fn run_relay(state: &AppState) {
    let bus = &state.event_bus;
    let mut receiver = bus.relay_receiver.lock().await;
    let mut batch = Vec::new();
    while receiver.recv_many(&mut batch, MAX_BATCH_LENGTH).await > 0 {
        // A message that is lost here stays unacknowledged, and is then published again.
        if let Err(error) = notify_batch(&state.pool, bus.instance_id, &batch).await {
            tracing::error!("cannot relay {} events: {error}", batch.len());
        }
        batch.clear();
    }
}

async fn run_listener(state: &AppState, mut listener: PgListener) {
    loop {
        if let Err(error) = receive_notifications(&state.event_bus, listener).await {
            tracing::error!("event listener failed: {error:#}");
        }
        state.event_bus.sockets.set_accepting(false);
        state.event_bus.sockets.close_all();
        listener = loop {
            match connect_listener(state).await {
                Ok(listener) => break listener,
                Err(_) => time::sleep(RECONNECT_INTERVAL).await,
            }
        };
    }
}

/// Returns when notifications may have been lost.
async fn receive_notifications(bus: &EventBus, mut listener: PgListener) -> anyhow::Result<()> {
    let mut batch_json = String::new();
    loop {
        let Ok(received) = time::timeout(LISTENER_PROBE_INTERVAL, listener.try_recv()).await else {
            let probe = sqlx::query!("SELECT").execute(&mut listener);
            time::timeout(LISTENER_PROBE_INTERVAL, probe).await??;
            continue;
        };
        let notification = received?.context("connection lost")?;
        if notification.channel() == REVOCATION_CHANNEL {
            let revocation: Revocation = serde_json::from_str(notification.payload())?;
            bus.sockets
                .close_revoked(revocation.user_id, revocation.session_id);
        } else {
            receive_chunk(bus, &mut batch_json, notification.payload())?;
        }
    }
}

fn receive_chunk(bus: &EventBus, batch_json: &mut String, payload: &str) -> anyhow::Result<()> {
    let (origin, remainder) = payload.split_once(' ').context("payload has no origin")?;
    let (remaining_count, chunk) = remainder.split_once(' ').context("payload has no count")?;
    if origin.parse::<Uuid>()? == bus.instance_id {
        return Ok(());
    }
    batch_json.push_str(chunk);
    if remaining_count == "0" {
        for delivery in serde_json::from_str::<Vec<Delivery>>(&mem::take(batch_json))? {
            bus.deliver_locally(&delivery);
        }
    }
    Ok(())
}
