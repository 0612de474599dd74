//! Fixed-window counters in the database, so that limits hold across instances.

use std::{collections::HashMap, fmt::Display, num::NonZeroU32};

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgExecutor, PgPool};

use crate::{
    config::Environment,
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

#[derive(Clone, Copy)]
pub struct RateLimit {
    /// The environment variable that overrides `default_count`.
    pub variable: &'static str,
    default_count: u32,
    window: TimeDelta,
}

const MINUTE: TimeDelta = TimeDelta::minutes(1);
const HOUR: TimeDelta = TimeDelta::hours(1);
const DAY: TimeDelta = TimeDelta::days(1);

impl RateLimit {
    pub const SIGN_IN_CODES_PER_HOUR: Self =
        Self::new("RATE_LIMIT_SIGN_IN_CODES_PER_HOUR", 5, HOUR);
    pub const SIGN_IN_CODES_PER_DAY: Self = Self::new("RATE_LIMIT_SIGN_IN_CODES_PER_DAY", 15, DAY);
    // The limits per IP address leave room for a campus behind one address.
    pub const SIGN_IN_CODES_PER_IP: Self =
        Self::new("RATE_LIMIT_SIGN_IN_CODES_PER_IP_PER_HOUR", 2_000, HOUR);
    pub const SIGN_IN_ATTEMPTS_PER_IP: Self =
        Self::new("RATE_LIMIT_SIGN_IN_ATTEMPTS_PER_IP_PER_HOUR", 4_000, HOUR);
    pub const STUDENT_CODES_PER_HOUR: Self =
        Self::new("RATE_LIMIT_STUDENT_CODES_PER_HOUR", 5, HOUR);
    pub const STUDENT_CODES_PER_DAY: Self = Self::new("RATE_LIMIT_STUDENT_CODES_PER_DAY", 15, DAY);
    pub const UPLOADS: Self = Self::new("RATE_LIMIT_UPLOADS_PER_DAY", 600, DAY);
    pub const GEOCODING: Self = Self::new("RATE_LIMIT_GEOCODING_PER_HOUR", 120, HOUR);
    pub const LISTINGS: Self = Self::new("RATE_LIMIT_LISTINGS_PER_DAY", 50, DAY);
    /// Keeps an edit check from being used to try out wording.
    pub const EDIT_CHECKS: Self = Self::new("RATE_LIMIT_EDIT_CHECKS_PER_HOUR", 60, HOUR);
    pub const CONVERSATIONS: Self = Self::new("RATE_LIMIT_CONVERSATIONS_PER_DAY", 50, DAY);
    pub const MESSAGES: Self = Self::new("RATE_LIMIT_MESSAGES_PER_MINUTE", 120, MINUTE);
    pub const VIEWING_OFFERS: Self = Self::new("RATE_LIMIT_VIEWING_OFFERS_PER_DAY", 200, DAY);
    pub const REPORTS: Self = Self::new("RATE_LIMIT_REPORTS_PER_DAY", 30, DAY);
    pub const EXPORTS: Self = Self::new("RATE_LIMIT_EXPORTS_PER_DAY", 20, DAY);

    pub const ALL: &[Self] = &[
        Self::SIGN_IN_CODES_PER_HOUR,
        Self::SIGN_IN_CODES_PER_DAY,
        Self::SIGN_IN_CODES_PER_IP,
        Self::SIGN_IN_ATTEMPTS_PER_IP,
        Self::STUDENT_CODES_PER_HOUR,
        Self::STUDENT_CODES_PER_DAY,
        Self::UPLOADS,
        Self::GEOCODING,
        Self::LISTINGS,
        Self::EDIT_CHECKS,
        Self::CONVERSATIONS,
        Self::MESSAGES,
        Self::VIEWING_OFFERS,
        Self::REPORTS,
        Self::EXPORTS,
    ];

    const fn new(variable: &'static str, default_count: u32, window: TimeDelta) -> Self {
        Self {
            variable,
            default_count,
            window,
        }
    }
}

/// The counts that the environment overrides, by variable.
#[derive(Clone)]
pub struct RateLimitConfig(HashMap<&'static str, u32>);

impl RateLimitConfig {
    pub fn parse(environment: &Environment) -> anyhow::Result<Self> {
        let mut overrides = HashMap::new();
        for limit in RateLimit::ALL {
            let count = environment.parse_optional(limit.variable, str::parse::<NonZeroU32>)?;
            overrides.extend(count.map(|count| (limit.variable, count.get())));
        }
        Ok(Self(overrides))
    }

    fn get_max_count(&self, limit: RateLimit) -> u32 {
        self.0
            .get(limit.variable)
            .copied()
            .unwrap_or(limit.default_count)
    }
}

/// One subject's counter under one limit.
#[derive(Clone)]
pub struct Counter {
    pub key: Vec<u8>,
    pub max_count: i64,
    pub window: TimeDelta,
    variable: &'static str,
}

impl Counter {
    pub fn new(state: &AppState, limit: RateLimit, subject: impl Display) -> Self {
        Self {
            key: state.calculate_hmac(limit.variable, &subject.to_string()),
            max_count: state.config.rate_limits.get_max_count(limit).into(),
            window: limit.window,
            variable: limit.variable,
        }
    }

    pub fn create_error(&self, retry_after: TimeDelta) -> ApiError {
        let message = format!("{} of {} exceeded", self.variable, self.max_count);
        ApiError {
            retry_after_seconds: Some(retry_after.as_seconds_f64().ceil() as i64),
            ..ApiError::new(ErrorCode::RateLimited, message)
        }
    }
}

/// Counts one use by `subject` (a user id, an email address, ...), or fails with 429. Inside a
/// transaction, a use is counted only if the transaction commits.
pub async fn enforce_rate_limit(
    executor: impl PgExecutor<'_>,
    state: &AppState,
    limit: RateLimit,
    subject: impl Display,
) -> ApiResult<()> {
    let (counter, now) = (Counter::new(state, limit, subject), state.now());
    let row = sqlx::query!(
        r#"SELECT use_count AS "use_count!", expires_at AS "expires_at!"
           FROM increment_rate_limit_counter($1, $2, $3)"#,
        counter.key,
        now,
        now + counter.window,
    )
    .fetch_one(executor)
    .await?;
    if row.use_count > counter.max_count {
        return Err(counter.create_error(row.expires_at - now));
    }
    Ok(())
}

pub async fn delete_expired_counters(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_counters WHERE expires_at <= $1",
        now
    )
    .execute(pool)
    .await?;
    Ok(())
}
