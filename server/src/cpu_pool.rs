//! Threads for CPU-bound work: code hashes, photos and exports.

use std::{num::NonZeroUsize, thread};

use anyhow::Context;
use rayon_core::{ThreadPool, ThreadPoolBuilder};
use thread_priority::{ThreadPriority, ThreadPriorityValue};
use tokio::sync::oneshot;

/// On a scale of 0 to 99, where other threads have 50. On Linux it is a niceness of 9.
const THREAD_PRIORITY: u8 = 25;

pub struct CpuPool(ThreadPool);

impl CpuPool {
    /// The pool takes half the cores, and gives way on those when a request needs one.
    pub fn new() -> anyhow::Result<Self> {
        let core_count = thread::available_parallelism().map_or(1, NonZeroUsize::get);
        let priority =
            ThreadPriorityValue::try_from(THREAD_PRIORITY).map_err(anyhow::Error::msg)?;
        let pool = ThreadPoolBuilder::new()
            .num_threads(core_count.div_ceil(2))
            .start_handler(move |_| {
                if let Err(error) = ThreadPriority::Crossplatform(priority).set_for_current() {
                    tracing::debug!("cannot lower the priority of a CPU thread: {error}");
                }
            })
            // Without a handler, a panic would abort the process.
            .panic_handler(drop)
            .build()?;
        Ok(Self(pool))
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let (sender, receiver) = oneshot::channel();
        self.0.spawn(move || {
            // The request may have been cancelled while the task was queued.
            if !sender.is_closed() {
                sender.send(task()).ok();
            }
        });
        receiver.await.context("CPU task panicked")
    }
}

#[cfg(test)]
mod tests {
    use super::CpuPool;

    #[tokio::test]
    async fn panicking_task_returns_an_error() {
        let pool = CpuPool::new().unwrap();

        let result = pool.run_task(|| panic!("decoder bug")).await;

        assert_eq!(result.unwrap_err().to_string(), "CPU task panicked");
    }
}
