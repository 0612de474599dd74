//! A job queue in PostgreSQL. A job is inserted in the transaction that causes it and runs at
//! least once, so its handler must be safe to repeat.

mod scheduler;
mod worker;

use std::slice;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json};
use uuid::Uuid;

pub use self::{
    scheduler::{enqueue_timed_jobs, run_scheduler},
    worker::{run_due_jobs, run_worker},
};
use crate::{
    account_data, auth, geocoding, listings, media, moderation,
    notifications::{self, Notification},
    rate_limits, reports, saved_searches,
    state::AppState,
    students,
    viewings::{self, ViewingStatus},
};

const NOTIFICATION_CHANNEL: &str = "jobs";

/// A payload holds ids, and never a code, an address or a user's text.
#[derive(Debug, Deserialize, Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    SendCode {
        code_id: Uuid,
    },
    SendPush {
        push_id: Uuid,
        user_id: Uuid,
        notification: Notification,
    },
    SendNotificationMail {
        user_id: Uuid,
        notification: Notification,
    },
    SendDecisionMail {
        decision_id: Uuid,
    },
    MatchSavedSearches {
        listing_id: Uuid,
    },
    SendAlertMail {
        user_id: Uuid,
    },
    SendViewingMail {
        viewing_id: Uuid,
        user_id: Uuid,
        status: ViewingStatus,
    },
    CheckInactiveListings,
    RepeatErasure {
        user_id: Uuid,
    },
    DeleteFiles {
        keys: Vec<Uuid>,
    },
    DeleteUnattachedUploads,
    DeleteExpiredGeocodingResults,
    DeleteExpiredProofs,
    DeleteExpiredStudentDocuments,
    DeleteExpiredReports,
    DeleteExpiredCodes,
    DeleteExpiredSessions,
    DeleteExpiredRateLimitCounters,
}

/// The jobs that recur, each with its interval.
const TIMED_JOBS: &[(Job, TimeDelta)] = &[
    (Job::DeleteUnattachedUploads, TimeDelta::hours(1)),
    (Job::DeleteExpiredGeocodingResults, TimeDelta::days(1)),
    (Job::CheckInactiveListings, TimeDelta::hours(1)),
    (Job::DeleteExpiredProofs, TimeDelta::hours(1)),
    (Job::DeleteExpiredStudentDocuments, TimeDelta::hours(1)),
    (Job::DeleteExpiredReports, TimeDelta::hours(1)),
    (Job::DeleteExpiredCodes, TimeDelta::hours(1)),
    (Job::DeleteExpiredSessions, TimeDelta::days(1)),
    (Job::DeleteExpiredRateLimitCounters, TimeDelta::hours(1)),
];

async fn execute_job(state: &AppState, job: Job) -> anyhow::Result<()> {
    let (pool, now) = (&state.pool, state.now());
    match job {
        Job::SendCode { code_id } => auth::codes::send_code(state, code_id).await?,
        Job::SendPush {
            push_id,
            user_id,
            notification,
        } => {
            notifications::send_push(state, push_id, user_id, notification).await?;
        }
        Job::SendNotificationMail {
            user_id,
            notification,
        } => {
            notifications::send_notification_mail(state, user_id, notification).await?;
        }
        Job::SendDecisionMail { decision_id } => {
            moderation::decisions::send_decision_mail(state, decision_id).await?
        }
        Job::MatchSavedSearches { listing_id } => {
            saved_searches::match_new_listing(state, listing_id).await?;
        }
        Job::SendAlertMail { user_id } => saved_searches::send_alert_mail(state, user_id).await?,
        Job::SendViewingMail {
            viewing_id,
            user_id,
            status,
        } => viewings::send_viewing_mail(state, viewing_id, user_id, status).await?,
        Job::CheckInactiveListings => listings::check_inactive_listings(pool, now).await?,
        Job::RepeatErasure { user_id } => account_data::repeat_erasure(state, user_id).await?,
        Job::DeleteFiles { keys } => media::delete_unused_files(state, &keys).await?,
        Job::DeleteUnattachedUploads => media::delete_unattached_uploads(pool, now).await?,
        Job::DeleteExpiredGeocodingResults => geocoding::delete_expired_results(pool, now).await?,
        Job::DeleteExpiredProofs => listings::delete_expired_proofs(pool, now).await?,
        Job::DeleteExpiredStudentDocuments => students::delete_expired_documents(pool, now).await?,
        Job::DeleteExpiredReports => reports::delete_expired_cases(pool, now).await?,
        Job::DeleteExpiredCodes => auth::codes::delete_expired_codes(pool, now).await?,
        Job::DeleteExpiredSessions => auth::sessions::delete_expired_sessions(pool, now).await?,
        Job::DeleteExpiredRateLimitCounters => {
            rate_limits::delete_expired_counters(pool, now).await?;
        }
    }
    Ok(())
}

/// Adds a job that is due at once, and wakes the workers when the transaction commits.
pub async fn enqueue_job(
    executor: impl PgExecutor<'_>,
    job: &Job,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    enqueue_jobs(executor, slice::from_ref(job), now).await
}

/// Does what `enqueue_job` does for each of `jobs`, in one statement.
pub async fn enqueue_jobs(
    executor: impl PgExecutor<'_>,
    jobs: &[Job],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if jobs.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH job AS (INSERT INTO jobs (payload, run_at) SELECT jsonb_array_elements($1), $2)
         SELECT FROM pg_notify($3, '')",
        Json(jobs) as _,
        now,
        NOTIFICATION_CHANNEL,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Adds a job that a worker's poll finds within a second of `run_at`.
pub async fn schedule_job(
    executor: impl PgExecutor<'_>,
    job: &Job,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO jobs (payload, run_at) VALUES ($1, $2)",
        Json(job) as _,
        run_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
