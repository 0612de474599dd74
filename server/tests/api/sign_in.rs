use argon2::{Argon2, password_hash::PasswordHasher};
use chrono::TimeDelta;
use futures_util::future::join_all;
use rstest::rstest;
use serde_json::json;

use crate::support::{ResponseExt, TestApp, spawn_test_app};

const EMAIL: &str = "ana@uni.example";
const KNOWN_CODE: &str = "012345";
const WRONG_CODE: &str = "999999";

/// Requests a code and replaces its random value with `KNOWN_CODE`.
async fn request_known_code(app: &TestApp) {
    app.request_sign_in_code(EMAIL).await;
    let hash = Argon2::default()
        .hash_password(KNOWN_CODE.as_bytes())
        .unwrap();
    let query = sqlx::query("UPDATE email_codes SET code_hash = $1");
    query
        .bind(hash.to_string())
        .execute(&app.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn mailed_code_creates_account_and_session() {
    let app = spawn_test_app().await;
    let code = app.request_sign_in_code(EMAIL).await;

    let body = app.verify_sign_in(EMAIL, &code).await.expect_json();

    let token = body["token"].as_str().unwrap();
    let account = app
        .server
        .get("/me")
        .authorization_bearer(token)
        .await
        .expect_json();
    assert_eq!(account, body["user"]);
    assert_eq!(account["email"], EMAIL);
}

#[rstest]
#[case(" Ana@Uni.example ", "ana@uni.example")]
#[case("\u{202A}ana@uni.example\u{200B}\n", "ana@uni.example")]
#[case("ana@münchen.example", "ana@xn--mnchen-3ya.example")]
#[tokio::test]
async fn spellings_of_an_email_share_one_account(#[case] typed: &str, #[case] canonical: &str) {
    let app = spawn_test_app().await;
    let existing_user = app.create_session(canonical).await;
    app.start_sign_in(typed).await;
    let code = app.read_mailed_code(canonical).await;

    let body = app.verify_sign_in(typed, &code).await.expect_json();

    assert_eq!(body["user"]["id"], json!(existing_user.id));
}

#[rstest]
#[case("  ", "required")]
#[case("ana", "invalid")]
#[case("ana@uni", "invalid")]
#[case("ana@uni.example.", "invalid")]
#[case("ana@uni.example, bo@uni.example", "invalid")]
#[case("ana@uni.example\r\nBcc: bo@uni.example", "invalid")]
#[case("ana\0@uni.example", "invalid_character")]
#[tokio::test]
async fn invalid_email_is_field_error(#[case] email: &str, #[case] expected_code: &str) {
    let app = spawn_test_app().await;

    app.start_sign_in(email)
        .await
        .assert_field_error("email", expected_code);
}

#[tokio::test]
async fn start_answers_alike_for_known_and_unknown_address() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let known = app.start_sign_in(&user.email).await;
    let unknown = app.start_sign_in(EMAIL).await;

    assert_eq!(
        (known.status_code(), known.text()),
        (unknown.status_code(), unknown.text())
    );
}

#[rstest]
#[case("en", "Enter this code")]
#[case("de", "Gib diesen Code")]
#[case("fr", "Saisis ce code")]
#[case("es", "Introduce este código")]
#[case("tr", "Giriş yapmak için")]
#[tokio::test]
async fn mail_is_in_requested_language(#[case] locale: &str, #[case] expected_start: &str) {
    let app = spawn_test_app().await;
    app.server
        .post("/auth/start")
        .json(&json!({ "email": EMAIL, "locale": locale }))
        .await;

    let code = app.read_mailed_code(EMAIL).await;

    let body = &app.smtp.get_mails(EMAIL)[0].body;
    assert!(
        body.starts_with(expected_start) && body.contains(&code),
        "{body}"
    );
}

#[rstest]
#[tokio::test]
async fn pasted_code_with_leading_zero_is_accepted(
    #[values("012345", "012 345", " 012-345\n")] typed: &str,
) {
    let app = spawn_test_app().await;
    request_known_code(&app).await;

    app.verify_sign_in(EMAIL, typed).await.assert_status_ok();
}

#[tokio::test]
async fn incomplete_code_is_field_error() {
    let app = spawn_test_app().await;

    app.verify_sign_in(EMAIL, "12345")
        .await
        .assert_field_error("code", "invalid");
}

#[tokio::test]
async fn wrong_code_is_refused() {
    let app = spawn_test_app().await;
    request_known_code(&app).await;

    app.verify_sign_in(EMAIL, WRONG_CODE)
        .await
        .assert_error(422, "code_incorrect");
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    let app = spawn_test_app().await;
    let code = app.request_sign_in_code(EMAIL).await;

    app.clock.advance_time(TimeDelta::minutes(15));

    app.verify_sign_in(EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[tokio::test]
async fn delayed_mail_holds_code_with_full_lifetime() {
    let app = spawn_test_app().await;
    app.start_sign_in(EMAIL).await;
    app.clock.advance_time(TimeDelta::minutes(30));
    let code = app.read_mailed_code(EMAIL).await;

    app.clock.advance_time(TimeDelta::minutes(14));

    app.verify_sign_in(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn fifth_attempt_can_succeed() {
    let app = spawn_test_app().await;
    request_known_code(&app).await;

    join_all((0..4).map(|_| app.verify_sign_in(EMAIL, WRONG_CODE))).await;

    app.verify_sign_in(EMAIL, KNOWN_CODE)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn five_concurrent_wrong_attempts_invalidate_code() {
    let app = spawn_test_app().await;
    request_known_code(&app).await;

    join_all((0..5).map(|_| app.verify_sign_in(EMAIL, WRONG_CODE))).await;

    let response = app.verify_sign_in(EMAIL, KNOWN_CODE).await;
    response.assert_error(422, "code_attempts_exceeded");
}

#[tokio::test]
async fn attempts_before_code_is_generated_are_not_counted() {
    let app = spawn_test_app().await;
    app.start_sign_in(EMAIL).await;
    for _ in 0..5 {
        app.verify_sign_in(EMAIL, WRONG_CODE)
            .await
            .assert_error(422, "code_incorrect");
    }

    let code = app.read_mailed_code(EMAIL).await;

    app.verify_sign_in(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn code_signs_in_once_under_concurrent_use() {
    let app = spawn_test_app().await;
    let code = app.request_sign_in_code(EMAIL).await;

    join_all((0..4).map(|_| app.verify_sign_in(EMAIL, &code))).await;

    assert_eq!(app.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn resend_invalidates_previous_code() {
    let app = spawn_test_app().await;
    request_known_code(&app).await;

    app.start_sign_in(EMAIL).await;

    app.verify_sign_in(EMAIL, KNOWN_CODE)
        .await
        .assert_error(422, "code_incorrect");
}

#[tokio::test]
async fn resend_restores_attempts() {
    let app = spawn_test_app().await;
    request_known_code(&app).await;
    join_all((0..5).map(|_| app.verify_sign_in(EMAIL, WRONG_CODE))).await;

    let code = app.request_sign_in_code(EMAIL).await;

    app.verify_sign_in(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn resend_before_first_mail_sends_one_valid_code() {
    let app = spawn_test_app().await;
    app.start_sign_in(EMAIL).await;

    let code = app.request_sign_in_code(EMAIL).await;

    assert_eq!(app.smtp.get_mails(EMAIL).len(), 1);
    app.verify_sign_in(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn code_is_stored_as_argon2_hash() {
    let app = spawn_test_app().await;

    app.request_sign_in_code(EMAIL).await;

    assert_eq!(
        app.count_rows("email_codes WHERE code_hash LIKE '$argon2id$%'")
            .await,
        1
    );
}
