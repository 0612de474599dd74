use std::time::Duration;

use anyhow::{Context, ensure};
use sqlx::{
    ConnectOptions, Connection, PgPool,
    migrate::Migrator,
    postgres::{PgConnectOptions, PgPoolOptions},
};

use crate::config::{Environment, parse_url};

const DEFAULT_MAX_CONNECTIONS: u32 = 16;
/// Each `LISTEN` keeps a connection, so a smaller pool could leave none for requests.
const MIN_POOL_SIZE: u32 = 4;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// A ping costs a round trip, so only a connection that has been idle this long gets one.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);

static MIGRATOR: Migrator = sqlx::migrate!();

#[derive(Clone)]
pub struct DatabaseConfig {
    pub connect_options: PgConnectOptions,
    pub max_connections: u32,
}

impl DatabaseConfig {
    pub fn parse(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            connect_options: environment.parse_required("DATABASE_URL", parse_connect_options)?,
            max_connections: environment
                .parse_optional("DATABASE_MAX_CONNECTIONS", parse_max_connections)?
                .unwrap_or(DEFAULT_MAX_CONNECTIONS),
        })
    }
}

fn parse_connect_options(value: &str) -> anyhow::Result<PgConnectOptions> {
    let url = parse_url(value, &["postgres", "postgresql"])?;
    Ok(PgConnectOptions::from_url(&url)?)
}

fn parse_max_connections(value: &str) -> anyhow::Result<u32> {
    let count = value.parse()?;
    ensure!(
        count >= MIN_POOL_SIZE,
        "expected at least {MIN_POOL_SIZE}, got {count}"
    );
    Ok(count)
}

pub async fn connect_and_migrate(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    // A direct connection reports why it failed, whereas a pool reports only its timeout.
    let mut connection = config
        .connect_options
        .connect()
        .await
        .context("cannot connect to DATABASE_URL")?;
    MIGRATOR
        .run(&mut connection)
        .await
        .context("cannot migrate the database at DATABASE_URL")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(config.max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_IDLE_THRESHOLD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.connect_options.clone()))
}
