use chrono::TimeDelta;
use jsonwebtoken::{EncodingKey, Header, dangerous::insecure_decode_claims};
use serde_json::{Value, json};

use crate::support::{ResponseExt, spawn_test_app};

#[tokio::test]
async fn request_without_token_answers_401() {
    let app = spawn_test_app().await;

    app.server
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn token_signed_with_another_secret_answers_401() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    let claims: Value = insecure_decode_claims(&user.token).unwrap();
    let other_key = EncodingKey::from_secret(&[7; 32]).unwrap();
    let token = jsonwebtoken::encode(&Header::default(), &claims, &other_key).unwrap();

    let response = app.server.get("/me").authorization_bearer(token).await;

    response.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn unused_session_expires_after_90_days() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    app.clock.advance_time(TimeDelta::days(90));

    user.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn use_renews_session() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    app.clock.advance_time(TimeDelta::days(89));
    user.get("/me").await;

    app.clock.advance_time(TimeDelta::days(89));

    user.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn sign_out_revokes_only_current_session() {
    let app = spawn_test_app().await;
    let phone = app.create_user().await;
    let tablet = app.create_session(&phone.email).await;

    phone.post("/auth/sign-out").await.assert_status_success();

    phone.get("/me").await.assert_error(401, "unauthenticated");
    tablet.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn sign_out_everywhere_revokes_all_sessions_of_the_user() {
    let app = spawn_test_app().await;
    let phone = app.create_user().await;
    let tablet = app.create_session(&phone.email).await;
    let other_user = app.create_user().await;

    phone
        .post("/auth/sign-out")
        .json(&json!({ "everywhere": true }))
        .await;

    tablet.get("/me").await.assert_error(401, "unauthenticated");
    other_user.get("/me").await.assert_status_ok();
}

#[tokio::test]
async fn suspended_user_reads_suspension_reason() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    app.suspend_user(&user, "Fake listings").await;

    let account = user.get("/me").await.expect_json();

    assert_eq!(account["suspensionReason"], "Fake listings");
}

#[tokio::test]
async fn suspended_user_cannot_write() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;
    app.suspend_user(&user, "Fake listings").await;

    let response = user
        .patch("/me")
        .json(&json!({ "displayName": "Bo" }))
        .await;

    response.assert_error(403, "account_suspended");
}
