use axum::http::Method;
use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, spawn_test_app, spawn_test_app_with};

#[tokio::test]
async fn health_answers_without_token() {
    let app = spawn_test_app().await;

    let response = app.server.get("/health").await;

    assert_eq!(response.expect_json(), json!({ "status": "ok" }));
}

#[tokio::test]
async fn request_that_postgres_terminates_answers_503() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    let mut session_lock = app.pool.begin().await.unwrap();
    sqlx::query("LOCK sessions")
        .execute(&mut *session_lock)
        .await
        .unwrap();
    let terminated_backends = "pg_stat_activity
        WHERE CASE WHEN datname = current_database() AND wait_event = 'relation'
                   THEN pg_terminate_backend(pid) END";
    let terminate_request = async { while app.count_rows(terminated_backends).await == 0 {} };

    let (response, ()) = tokio::join!(user.get("/me").into_future(), terminate_request);

    response.assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn json_response_forbids_caching() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let response = user.get("/me").await;

    response.assert_header("cache-control", "no-store");
}

#[tokio::test]
async fn unknown_route_answers_error_shape() {
    let app = spawn_test_app().await;

    app.server
        .get("/missing")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn unsupported_method_answers_error_shape() {
    let app = spawn_test_app().await;

    app.server
        .delete("/health")
        .await
        .assert_error(405, "method_not_allowed");
}

#[rstest]
#[tokio::test]
async fn malformed_body_answers_400(#[values("{\"email\": ", "{}", "7")] body: &str) {
    let app = spawn_test_app().await;

    let response = app.server.post("/auth/start").text(body).await;

    response.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn value_of_wrong_type_is_field_error() {
    let app = spawn_test_app().await;

    let response = app
        .server
        .post("/auth/start")
        .json(&json!({ "email": 7 }))
        .await;

    response.assert_field_error("email", "invalid");
}

#[tokio::test]
async fn oversized_body_answers_413() {
    let app = spawn_test_app().await;

    let response = app.start_sign_in(&"a".repeat(70_000)).await;

    response.assert_error(413, "payload_too_large");
}

#[rstest]
#[case("https://app.example", true)]
#[case("https://other.example", false)]
#[tokio::test]
async fn cors_allows_only_listed_origins(#[case] origin: &str, #[case] is_allowed: bool) {
    let app = spawn_test_app_with(&[("CORS_ALLOWED_ORIGINS", "https://app.example")]).await;

    let response = app
        .server
        .method(Method::OPTIONS, "/me")
        .add_header("origin", origin)
        .add_header("access-control-request-method", "PATCH")
        .await;

    assert_eq!(
        response.contains_header("access-control-allow-origin"),
        is_allowed
    );
}
