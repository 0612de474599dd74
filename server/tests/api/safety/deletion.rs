use std::time::Duration;

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use tokio::time;

use crate::support::{
    PRIVATE_TEXTS, ResponseExt, TestApp, spawn_populated_account, spawn_test_app,
};

/// The tables that may keep a deleted user's id, which then names nobody.
const TABLES_KEEPING_THE_ID: &[&str] = &[
    "conversation_members",
    "conversations",
    "jobs",
    "matches",
    "messages",
    "moderation_decisions",
    "report_cases",
    "reports",
    "sockets",
    "users",
    "viewings",
];

async fn list_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let tables =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'");
    let tables: Vec<String> = tables.fetch_all(&app.pool).await.unwrap();
    let mut matching_tables = Vec::new();
    for table in tables {
        let query =
            format!("SELECT EXISTS (SELECT FROM {table} row WHERE strpos(row::text, $1) > 0)");
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(text)
            .fetch_one(&app.pool)
            .await
            .unwrap()
        {
            matching_tables.push(table);
        }
    }
    matching_tables
}

/// Makes a new table part of the tests below.
#[tokio::test]
async fn populated_account_has_a_row_in_every_table_that_refers_to_users() {
    let account = spawn_populated_account().await;
    let referring_tables = sqlx::query_scalar(
        "SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass",
    );
    let mut tables: Vec<String> = referring_tables.fetch_all(&account.app.pool).await.unwrap();

    let populated_tables =
        list_tables_containing(&account.app, &account.owner.id.to_string()).await;

    tables.retain(|table| {
        !populated_tables.contains(table) && !TABLES_KEEPING_THE_ID.contains(&table.as_str())
    });
    assert!(
        tables.is_empty(),
        "add rows of {tables:?} in support/populated_account.rs"
    );
}

#[tokio::test]
async fn deletion_leaves_no_personal_text_in_any_table() {
    let account = spawn_populated_account().await;

    account.owner.delete_account().await;

    for text in PRIVATE_TEXTS.iter().chain(&["Zofia", "Bright room"]) {
        let tables = list_tables_containing(&account.app, text).await;
        assert!(tables.is_empty(), "{text:?} remains in {tables:?}");
    }
}

#[tokio::test]
async fn deletion_leaves_the_id_only_in_shared_records() {
    let account = spawn_populated_account().await;

    account.owner.delete_account().await;

    let mut tables = list_tables_containing(&account.app, &account.owner.id.to_string()).await;
    tables.retain(|table| !TABLES_KEEPING_THE_ID.contains(&table.as_str()));
    assert!(tables.is_empty(), "the user's rows remain in {tables:?}");
}

#[tokio::test]
async fn another_instance_removes_every_file_after_the_deletion() {
    let account = spawn_populated_account().await;
    assert!(account.app.has_stored_file(account.listing_photo_key));
    account.owner.delete_account().await;

    account.app.spawn_second_instance().await.run_jobs().await;

    assert_eq!(account.app.count_stored_files(), 0);
}

#[tokio::test]
async fn other_member_keeps_their_own_messages() {
    let account = spawn_populated_account().await;

    account.owner.delete_account().await;

    let page = account
        .partner
        .list_messages(account.conversation_id, "")
        .await;
    let bodies: Vec<&Value> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| &item["body"])
        .collect();
    assert_eq!(bodies, ["", "Hello"]);
}

#[tokio::test]
async fn deletion_revokes_every_session() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    let second_session = app.create_session(&user.email).await;

    user.delete_account().await;

    second_session
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn address_can_sign_up_again_as_a_new_account() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    user.delete_account().await;
    let code = app.request_sign_in_code(&user.email).await;

    let session = app.verify_sign_in(&user.email, &code).await.expect_json();

    assert_ne!(session["user"]["id"], json!(user.id));
}

#[tokio::test]
async fn write_that_overlapped_with_the_deletion_is_erased() {
    let app = spawn_test_app().await;
    let (user, other) = (app.create_user().await, app.create_user().await);
    user.delete_account().await;
    app.insert_block(&user, &other).await;

    app.clock.advance_time(TimeDelta::minutes(10));
    app.run_jobs().await;

    assert_eq!(app.count_rows("blocks").await, 0);
}

async fn wait_for_blocked_statements(app: &TestApp, expected_count: i64) {
    let blocked =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let poll = async { while app.count_rows(blocked).await < expected_count {} };
    time::timeout(Duration::from_secs(30), poll).await.unwrap();
}

#[tokio::test]
async fn like_that_overlaps_with_the_deletion_leaves_no_match() {
    let app = spawn_test_app().await;
    let (user, other) = app.create_roommate_pair().await;
    user.send_swipe(&other, true).await.assert_status_ok();
    // The lock stops the like just before it inserts the match.
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("LOCK matches IN SHARE MODE")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let (response, ..) = tokio::join!(
        other.send_swipe(&user, true),
        async {
            wait_for_blocked_statements(&app, 1).await;
            user.delete_account().await;
        },
        async {
            wait_for_blocked_statements(&app, 2).await;
            transaction.commit().await.unwrap();
        },
    );

    response.assert_status_ok();
    assert_eq!(app.count_rows("matches WHERE ended_at IS NULL").await, 0);
}
