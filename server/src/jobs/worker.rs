use std::time::Duration;

use anyhow::Context;
use chrono::TimeDelta;
use sqlx::postgres::PgListener;
use tokio::{task::JoinSet, time};

use super::{NOTIFICATION_CHANNEL, execute_job};
use crate::state::AppState;

const MAX_JOBS_PER_QUEUE: usize = 8;
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const JOB_TIMEOUT: Duration = Duration::from_secs(60);
/// The job of a worker that died is due again after this time. It exceeds `JOB_TIMEOUT`.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(90);
const MAX_BACKOFF: TimeDelta = TimeDelta::minutes(5);

struct ClaimedJob {
    id: i64,
    payload: serde_json::Value,
    attempt_count: i32,
}

/// Pushes have a queue of their own, so that a gateway that does not answer cannot delay sign-in
/// codes, and an SMTP server cannot delay pushes.
#[derive(Clone, Copy, PartialEq, Eq)]
enum Queue {
    Push,
    General,
}

/// Runs jobs as they fall due. At shutdown it finishes the jobs that it has started.
pub async fn run_worker(state: &AppState) -> anyhow::Result<()> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(NOTIFICATION_CHANNEL).await?;
    let (mut push_jobs, mut general_jobs) = (JoinSet::new(), JoinSet::new());
    while !state.shutdown.is_cancelled() {
        start_due_jobs(state, Queue::General, &mut general_jobs).await;
        start_due_jobs(state, Queue::Push, &mut push_jobs).await;
        // The poll finds delayed jobs, and those whose notification was lost in a reconnection.
        tokio::select! {
            Ok(_) = listener.recv() => {}
            Some(_) = general_jobs.join_next() => {}
            Some(_) = push_jobs.join_next() => {}
            () = time::sleep(POLL_INTERVAL) => {}
            () = state.shutdown.cancelled() => {}
        }
    }
    while general_jobs.join_next().await.is_some() {}
    while push_jobs.join_next().await.is_some() {}
    Ok(())
}

async fn start_due_jobs(state: &AppState, queue: Queue, running_jobs: &mut JoinSet<()>) {
    match claim_jobs(state, queue, MAX_JOBS_PER_QUEUE - running_jobs.len()).await {
        Ok(jobs) => {
            for job in jobs {
                running_jobs.spawn(run_claimed_job(state.clone(), job));
            }
        }
        Err(error) => tracing::error!("cannot claim jobs: {error}"),
    }
}

/// Runs the jobs that are due, one after another, and returns when none is left.
pub async fn run_due_jobs(state: &AppState) -> sqlx::Result<()> {
    // A general job can enqueue a push, and a push enqueues nothing.
    for queue in [Queue::General, Queue::Push] {
        while let Some(job) = claim_jobs(state, queue, 1).await?.pop() {
            run_claimed_job(state.clone(), job).await;
        }
    }
    Ok(())
}

async fn claim_jobs(
    state: &AppState,
    queue: Queue,
    max_count: usize,
) -> sqlx::Result<Vec<ClaimedJob>> {
    let now = state.now();
    sqlx::query_as!(
        ClaimedJob,
        "WITH due AS MATERIALIZED (
             SELECT id FROM jobs WHERE is_push = $4 AND run_at <= $1
             ORDER BY run_at, id LIMIT $3 FOR UPDATE SKIP LOCKED
         )
         UPDATE jobs SET run_at = $2, attempt_count = attempt_count + 1
         FROM due WHERE jobs.id = due.id
         RETURNING jobs.id, payload, attempt_count",
        now,
        now + LEASE_DURATION,
        max_count as i64,
        queue == Queue::Push,
    )
    .fetch_all(&state.pool)
    .await
}

#[tracing::instrument(name = "job", skip_all, fields(id = job.id, r#type = job.payload["type"].as_str()))]
async fn run_claimed_job(state: AppState, job: ClaimedJob) {
    let result = match execute_payload(&state, &job.payload).await {
        Ok(()) => delete_job(&state, job.id).await,
        Err(error) => {
            tracing::warn!("attempt {} failed: {error:#}", job.attempt_count);
            reschedule_job(&state, &job, &error).await
        }
    };
    if let Err(error) = result {
        tracing::error!("cannot record the job's result: {error}");
    }
}

async fn execute_payload(state: &AppState, payload: &serde_json::Value) -> anyhow::Result<()> {
    let job = serde_json::from_value(payload.clone()).context("unknown job payload")?;
    time::timeout(JOB_TIMEOUT, execute_job(state, job))
        .await
        .with_context(|| format!("job exceeded its timeout of {JOB_TIMEOUT:?}"))?
}

async fn delete_job(state: &AppState, job_id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM jobs WHERE id = $1", job_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// A job is never dropped: it waits 2, 4, 8, ... seconds, up to `MAX_BACKOFF`.
async fn reschedule_job(
    state: &AppState,
    job: &ClaimedJob,
    error: &anyhow::Error,
) -> sqlx::Result<()> {
    let backoff = TimeDelta::seconds(1 << job.attempt_count.min(16)).min(MAX_BACKOFF);
    sqlx::query!(
        "UPDATE jobs SET run_at = $2, last_error = $3 WHERE id = $1",
        job.id,
        state.now() + backoff,
        format!("{error:#}"),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
