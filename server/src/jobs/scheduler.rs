use sqlx::types::Json;
use tokio_cron_scheduler::JobScheduler;

use super::{TIMED_JOBS, enqueue_job};
use crate::state::AppState;

const EVERY_MINUTE: &str = "0 * * * * *";

/// Enqueues the timed jobs as they fall due, until shutdown.
pub async fn run_scheduler(state: &AppState) -> anyhow::Result<()> {
    let tick_state = state.clone();
    let tick = tokio_cron_scheduler::Job::new_async(EVERY_MINUTE, move |_, _| {
        let state = tick_state.clone();
        Box::pin(async move {
            if let Err(error) = enqueue_timed_jobs(&state).await {
                tracing::error!("cannot enqueue timed jobs: {error}");
            }
        })
    })?;
    let mut scheduler = JobScheduler::new().await?;
    scheduler.add(tick).await?;
    scheduler.start().await?;
    state.shutdown.cancelled().await;
    Ok(scheduler.shutdown().await?)
}

/// Every instance calls this. Only the one that advances a job's `next_run_at` enqueues the job.
pub async fn enqueue_timed_jobs(state: &AppState) -> sqlx::Result<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    for (job, interval) in TIMED_JOBS {
        let result = sqlx::query!(
            "INSERT INTO timed_jobs (payload, next_run_at) VALUES ($1, $3)
             ON CONFLICT (payload) DO UPDATE SET next_run_at = $3
             WHERE timed_jobs.next_run_at <= $2",
            Json(job) as _,
            now,
            now + *interval,
        )
        .execute(&mut *transaction)
        .await?;
        if result.rows_affected() == 1 {
            enqueue_job(&mut *transaction, job, now).await?;
        }
    }
    transaction.commit().await
}
