use chrono::{DateTime, SubsecRound, Utc};

/// The source of every timestamp. SQL takes the time as a parameter and never calls `now()`, so
/// that tests control it.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        // PostgreSQL stores microseconds.
        Utc::now().trunc_subsecs(6)
    }
}
