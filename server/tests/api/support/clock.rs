use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use semestead_server::clock::Clock;

/// Stands still at 2027-03-01 12:00 UTC until a test advances it.
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl FakeClock {
    pub fn new() -> Self {
        Self(Mutex::new("2027-03-01T12:00:00Z".parse().unwrap()))
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
