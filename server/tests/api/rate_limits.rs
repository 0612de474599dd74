use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::json;

use crate::support::{ResponseExt, TestApp, spawn_test_app, spawn_test_app_with};

const EMAIL: &str = "ana@uni.example";
const ONE_CODE_PER_IP: (&str, &str) = ("RATE_LIMIT_SIGN_IN_CODES_PER_IP_PER_HOUR", "1");

async fn request_five_codes(app: &TestApp) {
    for _ in 0..5 {
        app.start_sign_in(EMAIL).await.assert_status_success();
    }
}

async fn start_forwarded_sign_in(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .server
        .post("/auth/start")
        .json(&json!({ "email": EMAIL }));
    request.add_header("x-forwarded-for", forwarded_for).await
}

#[tokio::test]
async fn sixth_code_in_an_hour_answers_429_with_retry_after() {
    let app = spawn_test_app().await;
    request_five_codes(&app).await;
    app.clock.advance_time(TimeDelta::minutes(20));

    let response = app.start_sign_in(" ANA@uni.example").await;

    response.assert_error(429, "rate_limited");
    response.assert_header("retry-after", "2400");
}

#[tokio::test]
async fn sixteenth_code_in_a_day_answers_429() {
    let app = spawn_test_app().await;
    for _ in 0..3 {
        request_five_codes(&app).await;
        app.clock.advance_time(TimeDelta::hours(1));
    }

    let response = app.start_sign_in(EMAIL).await;

    response.assert_header("retry-after", (21 * 3600).to_string());
}

#[tokio::test]
async fn refused_requests_do_not_count_toward_daily_limit() {
    let app = spawn_test_app().await;
    for _ in 0..20 {
        app.start_sign_in(EMAIL).await;
    }
    app.clock.advance_time(TimeDelta::hours(1));

    app.start_sign_in(EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn limit_holds_across_instances() {
    let app = spawn_test_app().await;
    request_five_codes(&app).await;

    let response = app.spawn_second_instance().await.start_sign_in(EMAIL).await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_trusted_proxy() {
    let app = spawn_test_app_with(&[ONE_CODE_PER_IP]).await;
    start_forwarded_sign_in(&app, "192.0.2.1").await;

    let response = start_forwarded_sign_in(&app, "192.0.2.2").await;

    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn clients_behind_trusted_proxy_are_counted_separately() {
    let app = spawn_test_app_with(&[ONE_CODE_PER_IP, ("TRUSTED_PROXIES", "127.0.0.1")]).await;
    start_forwarded_sign_in(&app, "192.0.2.1").await;

    start_forwarded_sign_in(&app, "192.0.2.2")
        .await
        .assert_status_success();
}

#[tokio::test]
async fn forwarded_address_written_by_client_is_ignored() {
    let app = spawn_test_app_with(&[ONE_CODE_PER_IP, ("TRUSTED_PROXIES", "127.0.0.0/8")]).await;
    start_forwarded_sign_in(&app, "192.0.2.1").await;

    let response = start_forwarded_sign_in(&app, "198.51.100.9, 192.0.2.1").await;

    response.assert_error(429, "rate_limited");
}
