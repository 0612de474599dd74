//! Notifies the recipients of messages that stay undelivered or unread.

use std::time::Duration;

use chrono::TimeDelta;
use tokio::time;

use super::messages::load_messages;
use crate::{
    jobs::enqueue_jobs, notifications::Notification, realtime::ServerEvent, state::AppState,
};

pub(super) const PUSH_DELAY: TimeDelta = TimeDelta::seconds(3);
pub(super) const MAIL_DELAY: TimeDelta = TimeDelta::minutes(15);
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const MAX_BATCH_LENGTH: i64 = 500;

pub async fn run_notification_timer(state: &AppState) -> anyhow::Result<()> {
    while state
        .shutdown
        .run_until_cancelled(time::sleep(POLL_INTERVAL))
        .await
        .is_some()
    {
        if let Err(error) = enqueue_due_notifications(state).await {
            tracing::error!("cannot enqueue message notifications: {error}");
        }
    }
    Ok(())
}

/// Every instance calls this. The row locks give each due notification to one of them.
pub async fn enqueue_due_notifications(state: &AppState) -> sqlx::Result<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let rows = sqlx::query!(
        r#"WITH due AS MATERIALIZED (
               SELECT conversation_id, user_id,
                      (push_due_at <= $1) IS TRUE AS is_push_due,
                      (mail_due_at <= $1) IS TRUE AS is_mail_due
               FROM conversation_members WHERE push_due_at <= $1 OR mail_due_at <= $1
               LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
           )
           UPDATE conversation_members member SET
               push_due_at = CASE WHEN NOT is_push_due THEN push_due_at END,
               mail_due_at = CASE WHEN NOT is_mail_due THEN mail_due_at END
           FROM due WHERE member.conversation_id = due.conversation_id AND member.user_id = due.user_id
           RETURNING member.conversation_id, member.user_id, incoming_sequence,
                     is_push_due AS "is_push_due!", is_mail_due AS "is_mail_due!",
                     EXISTS (SELECT FROM sockets WHERE sockets.user_id = member.user_id) AS "is_online!""#,
        now,
        MAX_BATCH_LENGTH,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let mut jobs = Vec::new();
    for row in &rows {
        let notification = Notification::Message {
            conversation_id: row.conversation_id,
        };
        if row.is_push_due && state.config.push_gateway_url.is_some() {
            jobs.push(notification.into_push_job(row.user_id));
        }
        if row.is_mail_due {
            jobs.push(notification.into_mail_job(row.user_id));
        }
    }
    // One statement, because messages and receipts wait for the locked rows.
    enqueue_jobs(&mut *transaction, &jobs, now).await?;
    transaction.commit().await?;

    // An online recipient misses a message if its instance stops between the commit and the relay.
    for row in rows.iter().filter(|row| row.is_push_due && row.is_online) {
        for message in
            load_messages(&state.pool, &[(row.conversation_id, row.incoming_sequence)]).await?
        {
            let message = message.present_to(row.user_id);
            state
                .event_bus
                .relay_event(&[row.user_id], &ServerEvent::MessageNew { message })
                .await;
        }
    }
    Ok(())
}
