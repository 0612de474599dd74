//! Account deletion. The row in `users` stays without personal data, so that the other member of a
//! conversation keeps their own messages.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    auth::sessions,
    chat,
    jobs::{Job, schedule_job},
    media,
    moderation::addresses,
    reports, roommates,
    state::AppState,
    viewings,
};

/// Longer than a request that was authenticated before the deletion can run.
const REPEATED_ERASURE_DELAY: TimeDelta = TimeDelta::minutes(10);

pub async fn delete_user(
    connection: &mut PgConnection,
    state: &AppState,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let email = sqlx::query_scalar!(
        r#"SELECT email AS "email!" FROM users WHERE id = $1 AND NOT deleted FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    // A concurrent request has deleted the account.
    let Some(email) = email else { return Ok(()) };

    addresses::retain_addresses(connection, state, user_id).await?;
    sqlx::query!("DELETE FROM email_codes WHERE subject = $1", email)
        .execute(&mut *connection)
        .await?;
    let now = state.now();
    erase_user_records(connection, user_id, now).await?;
    chat::announce_closed_conversations(connection, user_id, None).await?;
    schedule_job(
        connection,
        &Job::RepeatErasure { user_id },
        now + REPEATED_ERASURE_DELAY,
    )
    .await
}

/// Erases what requests that overlapped with the deletion have written since.
pub async fn repeat_erasure(state: &AppState, user_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    erase_user_records(&mut transaction, user_id, state.now()).await?;
    transaction.commit().await
}

/// Every step must be safe to repeat.
async fn erase_user_records(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sessions::revoke_sessions(&mut *connection, user_id, None).await?;
    // Without the lock, a concurrent like could create a match that the next step does not end.
    roommates::lock_profiles(connection, &[user_id]).await?;
    roommates::end_user_matches(connection, user_id, None, now).await?;
    viewings::erase_user_viewings(connection, user_id, now).await?;
    chat::erase_sent_messages(connection, user_id).await?;
    reports::erase_reporter_text(connection, user_id).await?;
    delete_owned_rows(connection, user_id).await?;
    media::delete_user_media(connection, user_id, now).await?;
    // Last, because changing the unique email column blocks every write that refers to the user.
    anonymize_user(connection, user_id).await
}

async fn delete_owned_rows(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH listings AS (DELETE FROM listings WHERE owner_id = $1),
              saved_listings AS (DELETE FROM saved_listings WHERE user_id = $1),
              saved_searches AS (DELETE FROM saved_searches WHERE user_id = $1),
              alert_mail_times AS (DELETE FROM alert_mail_times WHERE user_id = $1),
              verifications AS (DELETE FROM verifications WHERE owner_id = $1),
              email_codes AS (DELETE FROM email_codes WHERE subject = $1::uuid::text),
              student_emails AS (DELETE FROM student_emails WHERE user_id = $1),
              student_documents AS (DELETE FROM student_documents WHERE user_id = $1),
              roommate_profiles AS (DELETE FROM roommate_profiles WHERE user_id = $1),
              swipes AS (DELETE FROM swipes WHERE $1 IN (from_id, to_id)),
              blocks AS (DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)),
              last_seen_times AS (DELETE FROM last_seen_times WHERE user_id = $1),
              university_requests AS (DELETE FROM university_requests WHERE user_id = $1),
              moderation_decisions AS (
                  UPDATE moderation_decisions SET subject_name = NULL, reason = NULL WHERE user_id = $1
              )
         SELECT",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn anonymize_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET
             deleted = true, email = NULL, display_name = NULL, roles = '{}', university_id = NULL,
             city_id = NULL, student_verified = false, avatar_key = NULL, locale = 'en',
             suspension_reason = NULL, show_last_seen = DEFAULT, notify_messages = DEFAULT,
             notify_matches = DEFAULT, notify_listing_status = DEFAULT
         WHERE id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
