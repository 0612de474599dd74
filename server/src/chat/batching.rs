//! Commits the concurrent writes of many sockets in one transaction, because the transaction costs
//! more than the write. There is no timer: a batch is what queued during the previous one.

use std::{slice, time::Duration};

use sqlx::{PgConnection, PgPool};
use tokio::{
    sync::{mpsc, oneshot},
    time,
};
use uuid::Uuid;

/// Some workers execute their batches while others wait for their commits.
const WORKER_COUNT: usize = 4;
const MAX_BATCH_LENGTH: usize = 64;
const BATCH_TIMEOUT: Duration = Duration::from_secs(5);
/// A batch must not wait long for one locked conversation. The timeout is also shorter than
/// PostgreSQL's `deadlock_timeout`, so that in a deadlock the batch is the one to fail.
const BEGIN_STATEMENT: &str = "BEGIN; SET LOCAL lock_timeout = '100ms'";

/// A write to one conversation. Repeating it must be safe.
pub trait BatchedWrite: Sized + Send + Sync + 'static {
    type Output: Send;

    fn get_conversation_id(&self) -> Uuid;

    /// Returns one output for each write, in the order of `batch`.
    fn execute_batch(
        connection: &mut PgConnection,
        batch: &[Self],
    ) -> impl Future<Output = sqlx::Result<Vec<Self::Output>>> + Send;
}

type Reply<W> = oneshot::Sender<sqlx::Result<<W as BatchedWrite>::Output>>;

pub struct WriteQueue<W: BatchedWrite> {
    workers: [mpsc::UnboundedSender<(W, Reply<W>)>; WORKER_COUNT],
}

impl<W: BatchedWrite> WriteQueue<W> {
    /// Spawns the workers, which end when the queue is dropped.
    pub fn new(pool: &PgPool) -> Self {
        let workers = std::array::from_fn(|_| {
            // A socket has one write in flight, which bounds the channel.
            let (sender, receiver) = mpsc::unbounded_channel();
            tokio::spawn(run_worker(pool.clone(), receiver));
            sender
        });
        Self { workers }
    }

    /// Returns when `write` is committed.
    pub async fn commit_write(&self, write: W) -> sqlx::Result<W::Output> {
        let worker_index = write.get_conversation_id().as_u128() as usize % WORKER_COUNT;
        let (reply, result) = oneshot::channel();
        self.workers[worker_index].send((write, reply)).ok();
        result.await.map_err(|_| sqlx::Error::WorkerCrashed)?
    }
}

async fn run_worker<W: BatchedWrite>(
    pool: PgPool,
    mut receiver: mpsc::UnboundedReceiver<(W, Reply<W>)>,
) {
    let mut entries = Vec::new();
    while receiver.recv_many(&mut entries, MAX_BATCH_LENGTH).await > 0 {
        // Every batch locks its conversations in the same order.
        entries.sort_by_key(|(write, _)| write.get_conversation_id());
        let (batch, replies): (Vec<W>, Vec<Reply<W>>) = entries.drain(..).unzip();
        match commit_batch(&pool, &batch).await {
            Ok(outputs) => {
                for (reply, output) in replies.into_iter().zip(outputs) {
                    reply.send(Ok(output)).ok();
                }
            }
            // Separately, each write waits for its own locks and reports its own error.
            Err(error) => {
                tracing::warn!("repeating {} writes separately: {error}", batch.len());
                for (reply, write) in replies.into_iter().zip(batch) {
                    let pool = pool.clone();
                    tokio::spawn(
                        async move { reply.send(commit_single(&pool, &write).await).ok() },
                    );
                }
            }
        }
    }
}

async fn commit_batch<W: BatchedWrite>(
    pool: &PgPool,
    batch: &[W],
) -> anyhow::Result<Vec<W::Output>> {
    let run_transaction = async {
        let mut transaction = pool.begin_with(BEGIN_STATEMENT).await?;
        let outputs = W::execute_batch(&mut transaction, batch).await?;
        transaction.commit().await?;
        Ok(outputs)
    };
    time::timeout(BATCH_TIMEOUT, run_transaction).await?
}

async fn commit_single<W: BatchedWrite>(pool: &PgPool, write: &W) -> sqlx::Result<W::Output> {
    let mut connection = pool.acquire().await?;
    let mut outputs = W::execute_batch(&mut connection, slice::from_ref(write)).await?;
    outputs.pop().ok_or(sqlx::Error::RowNotFound)
}

/// Collects one field of each write, as an array parameter.
pub fn collect_column<W, T>(batch: &[W], get_field: impl Fn(&W) -> T) -> Vec<T> {
    batch.iter().map(get_field).collect()
}
