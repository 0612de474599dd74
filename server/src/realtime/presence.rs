//! Who is online. Each instance records its sockets and a heartbeat in the database, and removes
//! the sockets of an instance whose heartbeat has stopped.

use std::{collections::HashSet, time::Duration};

use chrono::TimeDelta;
use sqlx::PgConnection;
use tokio::{
    sync::{Mutex, Notify},
    time,
};
use uuid::Uuid;

use super::{
    ServerEvent,
    bus::{Delivery, notify_batch},
    registry::SocketKey,
};
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
const INSTANCE_TIMEOUT: TimeDelta = TimeDelta::seconds(30);

/// The users whose sockets have opened or closed since the last announcement. One transaction
/// announces them all, so that thousands of sockets can reconnect at once.
#[derive(Default)]
pub(super) struct PresenceChanges {
    user_ids: Mutex<HashSet<Uuid>>,
    signal: Notify,
}

impl PresenceChanges {
    async fn add_user(&self, user_id: Uuid) {
        self.user_ids.lock().await.insert(user_id);
        self.signal.notify_one();
    }

    async fn take_user_ids(&self) -> Vec<Uuid> {
        self.user_ids.lock().await.drain().collect()
    }
}

/// Returns false if the session was revoked after the handshake had checked it.
pub(super) async fn add_socket(state: &AppState, key: SocketKey) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO sockets (id, user_id, instance_id, connected_at)
         SELECT $1, users.id, $3, $4 FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = $2 AND suspension_reason IS NULL",
        key.id,
        key.session_id,
        state.event_bus.instance_id,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    state.event_bus.presence_changes.add_user(key.user_id).await;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn remove_socket(state: &AppState, key: SocketKey) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sockets WHERE id = $1", key.id)
        .execute(&state.pool)
        .await?;
    state.event_bus.presence_changes.add_user(key.user_id).await;
    Ok(())
}

pub(super) async fn run_announcer(state: &AppState) {
    let signal = &state.event_bus.presence_changes.signal;
    while state
        .shutdown
        .run_until_cancelled(signal.notified())
        .await
        .is_some()
    {
        if let Err(error) = announce_changes(state).await {
            tracing::error!("cannot announce presence: {error}");
        }
    }
}

async fn announce_changes(state: &AppState) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let user_ids = state.event_bus.presence_changes.take_user_ids().await;
    announce_presence(&mut transaction, state, &user_ids).await?;
    transaction.commit().await
}

pub(super) async fn remove_instance(state: &AppState) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let mut user_ids = sqlx::query_scalar!(
        "WITH instance AS (DELETE FROM server_instances WHERE id = $1)
         DELETE FROM sockets WHERE instance_id = $1 RETURNING user_id",
        state.event_bus.instance_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    user_ids.extend(state.event_bus.presence_changes.take_user_ids().await);
    announce_presence(&mut transaction, state, &user_ids).await?;
    transaction.commit().await
}

pub async fn run_heartbeats(state: &AppState) -> anyhow::Result<()> {
    while state
        .shutdown
        .run_until_cancelled(time::sleep(HEARTBEAT_INTERVAL))
        .await
        .is_some()
    {
        if let Err(error) = record_heartbeat(state).await {
            tracing::error!("cannot record the heartbeat: {error}");
        }
    }
    Ok(())
}

/// Marks this instance as alive, and removes dead sockets: its own and those of dead instances.
pub async fn record_heartbeat(state: &AppState) -> sqlx::Result<()> {
    let (bus, now) = (&state.event_bus, state.now());
    bus.sockets.close_idle(now);
    let was_registered = sqlx::query_scalar!(
        r#"INSERT INTO server_instances (id, heartbeat_at) VALUES ($1, $2)
           ON CONFLICT (id) DO UPDATE SET heartbeat_at = $2
           RETURNING EXISTS (SELECT FROM server_instances WHERE id = $1) AS "was_registered!""#,
        bus.instance_id,
        now,
    )
    .fetch_one(&state.pool)
    .await?;
    if !was_registered {
        // Another instance took this one for dead and removed the rows of its sockets.
        bus.sockets.close_all();
    }
    remove_dead_sockets(state).await
}

/// An own row without an open socket remains when the database was unavailable as it closed.
async fn remove_dead_sockets(state: &AppState) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let user_ids = sqlx::query_scalar!(
        "WITH dead AS (DELETE FROM server_instances WHERE heartbeat_at <= $1)
         DELETE FROM sockets
         WHERE instance_id NOT IN (SELECT id FROM server_instances WHERE heartbeat_at > $1)
            OR (instance_id = $2 AND connected_at <= $1 AND id NOT IN (SELECT unnest($3::uuid[])))
         RETURNING user_id",
        state.now() - INSTANCE_TIMEOUT,
        state.event_bus.instance_id,
        &state.event_bus.sockets.list_socket_ids(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    announce_presence(&mut transaction, state, &user_ids).await?;
    transaction.commit().await
}

/// Tells the other members of the users' open conversations whether the users are online.
async fn announce_presence(
    connection: &mut PgConnection,
    state: &AppState,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    if user_ids.is_empty() {
        return Ok(());
    }
    // The row locks order the announcements about one user, so the last has the current state.
    sqlx::query!(
        "INSERT INTO last_seen_times (user_id, last_seen_at)
         SELECT id, $2 FROM users WHERE id = ANY ($1) AND NOT deleted ORDER BY id
         ON CONFLICT (user_id) DO UPDATE SET last_seen_at = $2",
        user_ids,
        state.now(),
    )
    .execute(&mut *connection)
    .await?;
    let rows = sqlx::query!(
        r#"SELECT presence.user_id AS "user_id!", is_online AS "is_online!", last_seen_at,
                  array_agg(DISTINCT c.other_user_id) AS "recipient_ids!"
           FROM presence JOIN visible_conversations c ON c.user_id = presence.user_id
           WHERE presence.user_id = ANY ($1) AND c.shares_presence
           GROUP BY 1, 2, 3"#,
        user_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    if rows.is_empty() {
        return Ok(());
    }
    let batch: Vec<Delivery> = rows
        .iter()
        .map(|row| {
            let event = ServerEvent::Presence {
                user_id: row.user_id,
                is_online: row.is_online,
                last_seen_at: row.last_seen_at,
            };
            Delivery::new(&row.recipient_ids, &event)
        })
        .collect();
    notify_batch(connection, Uuid::nil(), &batch).await
}
