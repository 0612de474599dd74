use std::{net::SocketAddr, sync::Arc, thread};

use axum::middleware::from_fn_with_state;
use axum_test::TestServer;
use semestead_server::{
    config::{Config, Environment},
    database, http, jobs,
    state::AppState,
};
use sqlx::PgPool;
use tempfile::TempDir;
use url::Url;

use super::{
    clock::FakeClock,
    database::{TestDatabase, create_test_database},
    schema::{SchemaViolations, record_schema_violations},
    smtp::{FakeSmtpServer, spawn_smtp_server},
};

/// The real router on a loopback port, with a database, a clock, an SMTP server and a media
/// directory of its own. No worker runs: a test calls `run_jobs`.
pub struct TestApp {
    /// Sends anonymous requests. A `TestUser` sends authenticated ones.
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub pool: PgPool,
    pub clock: Arc<FakeClock>,
    pub smtp: FakeSmtpServer,
    pub media_directory: Arc<TempDir>,
    database: Arc<TestDatabase>,
    violations: SchemaViolations,
}

/// Returns valid values of the required settings, with `overrides` applied.
pub fn create_environment(overrides: &[(&str, &str)]) -> Environment {
    let required = [
        ("DATABASE_URL", "postgres://127.0.0.1/semestead"),
        ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
        ("SMTP_URL", "smtp://127.0.0.1:2525"),
        ("MAIL_FROM", "Semestead <hello@semestead.example>"),
        ("MEDIA_STORAGE_URL", "file:///var/lib/semestead"),
    ];
    let variables = required.iter().chain(overrides);
    Environment(
        variables
            .map(|&(name, value)| (name.into(), value.into()))
            .collect(),
    )
}

pub async fn spawn_test_app() -> TestApp {
    spawn_test_app_with(&[]).await
}

/// `overrides` are environment variables.
pub async fn spawn_test_app_with(overrides: &[(&str, &str)]) -> TestApp {
    let database = create_test_database().await;
    let smtp = spawn_smtp_server().await;
    let media_directory = TempDir::new().unwrap();
    let database_url = database.get_url();
    let smtp_url = format!("smtp://{}", smtp.address);
    let media_url = Url::from_directory_path(&media_directory).unwrap();
    let variables = [
        ("DATABASE_URL", database_url.as_str()),
        ("DATABASE_MAX_CONNECTIONS", "5"),
        ("SMTP_URL", &smtp_url),
        ("MEDIA_STORAGE_URL", media_url.as_str()),
    ];
    let config = Config::parse(&create_environment(&[&variables, overrides].concat())).unwrap();
    let clock = Arc::new(FakeClock::new());
    TestApp::spawn_instance(
        config,
        clock,
        smtp,
        Arc::new(media_directory),
        Arc::new(database),
    )
    .await
}

impl TestApp {
    async fn spawn_instance(
        config: Config,
        clock: Arc<FakeClock>,
        smtp: FakeSmtpServer,
        media_directory: Arc<TempDir>,
        database: Arc<TestDatabase>,
    ) -> Self {
        let pool = database::connect_and_migrate(&config.database)
            .await
            .unwrap();
        let state = AppState::new(config, pool.clone(), clock.clone()).unwrap();
        let violations = SchemaViolations::default();
        let service = http::build_router(state.clone())
            .layer(from_fn_with_state(
                violations.clone(),
                record_schema_violations,
            ))
            .into_make_service_with_connect_info::<SocketAddr>();
        let server = Arc::new(TestServer::builder().http_transport().build(service));
        Self {
            server,
            state,
            pool,
            clock,
            smtp,
            media_directory,
            database,
            violations,
        }
    }

    /// Starts another server instance on the same database, clock, SMTP server and storage.
    pub async fn spawn_second_instance(&self) -> Self {
        Self::spawn_instance(
            self.state.config.clone(),
            self.clock.clone(),
            self.smtp.clone(),
            self.media_directory.clone(),
            self.database.clone(),
        )
        .await
    }

    /// Runs the queued jobs that are due by the fake clock.
    pub async fn run_jobs(&self) {
        jobs::run_due_jobs(&self.state).await.unwrap();
    }

    /// Enqueues the timed jobs that are due by the fake clock, and runs them.
    pub async fn run_timed_jobs(&self) {
        jobs::enqueue_timed_jobs(&self.state).await.unwrap();
        self.run_jobs().await;
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let query = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(query)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
        let violations = self.violations.lock().unwrap();
        assert!(
            violations.is_empty() || thread::panicking(),
            "responses differ from the OpenAPI document: {violations:#?}"
        );
    }
}
