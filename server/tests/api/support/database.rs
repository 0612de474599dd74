use std::{env, thread};

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

/// An empty database that is dropped with this value. Its name is random, so that several test
/// runs can share one server.
pub struct TestDatabase {
    name: String,
}

pub async fn create_test_database() -> TestDatabase {
    let name = format!("semestead_test_{}", Uuid::new_v4().simple());
    execute_on_server(format!("CREATE DATABASE {name}")).await;
    TestDatabase { name }
}

impl TestDatabase {
    pub fn get_url(&self) -> String {
        let mut url = get_server_url();
        url.set_path(&self.name);
        url.query_pairs_mut()
            .append_pair("options", "-c synchronous_commit=off");
        url.into()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's runtime cannot be blocked on from within itself.
        let cleanup = thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(execute_on_server(statement));
        });
        cleanup.join().ok();
    }
}

fn get_server_url() -> Url {
    let url = env::var("DATABASE_URL").expect("DATABASE_URL is required");
    url.parse().expect("DATABASE_URL must be a URL")
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(get_server_url().as_str())
        .await
        .unwrap();
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
