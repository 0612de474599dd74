use rstest::rstest;
use semestead_server::users::{grant_moderator_role, revoke_moderator_role};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{AACHEN, CHARLES_UNIVERSITY, RWTH, ResponseExt, TestUser, spawn_test_app};

async fn update_account(user: &TestUser, patch: Value) -> Value {
    user.patch("/me").json(&patch).await.expect_json()
}

#[tokio::test]
async fn account_embeds_university_and_city() {
    let app = spawn_test_app().await;
    app.insert_catalogue().await;
    let user = app.create_user().await;

    let account = update_account(&user, json!({ "universityId": RWTH, "cityId": AACHEN })).await;

    assert_eq!(account["university"]["shortName"], "RWTH");
    assert_eq!(account["city"]["currency"], "EUR");
}

#[tokio::test]
async fn null_clears_only_its_own_field() {
    let app = spawn_test_app().await;
    app.insert_catalogue().await;
    let user = app.create_user().await;
    update_account(&user, json!({ "universityId": RWTH, "cityId": AACHEN })).await;

    let account = update_account(&user, json!({ "universityId": null })).await;

    assert_eq!(account["university"], Value::Null);
    assert_eq!(account["cityId"], json!(AACHEN));
}

#[tokio::test]
async fn display_name_is_trimmed() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let account = update_account(&user, json!({ "displayName": " Zeynep\u{A0} Öz\n" })).await;

    assert_eq!(account["displayName"], "Zeynep Öz");
}

#[rstest]
#[case("displayName", json!("   "), "required")]
#[case("displayName", json!("Ana\0"), "invalid_character")]
#[case("displayName", json!("a".repeat(61)), "too_long")]
#[case("roles", json!([]), "required")]
#[case("roles", json!(["seeker", "moderator"]), "invalid")]
#[case("universityId", json!(Uuid::nil()), "not_found")]
#[case("cityId", json!(Uuid::nil()), "not_found")]
#[case("avatarKey", json!(Uuid::nil()), "upload_expired")]
#[case("locale", json!("xx"), "invalid")]
#[tokio::test]
async fn invalid_value_is_field_error(
    #[case] field: &str,
    #[case] value: Value,
    #[case] expected_code: &str,
) {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    let response = user.patch("/me").json(&json!({ field: value })).await;

    response.assert_field_error(field, expected_code);
}

#[rstest]
#[case(json!({ "universityId": RWTH }), true)]
#[case(json!({ "displayName": "Bo" }), true)]
#[case(json!({ "universityId": CHARLES_UNIVERSITY }), false)]
#[case(json!({ "universityId": null }), false)]
#[tokio::test]
async fn only_changing_university_clears_verification(
    #[case] patch: Value,
    #[case] expected: bool,
) {
    let app = spawn_test_app().await;
    app.insert_catalogue().await;
    let user = app.create_user().await;
    let query = sqlx::query("UPDATE users SET university_id = $1, student_verified = true");
    query.bind(RWTH).execute(&app.pool).await.unwrap();

    let account = update_account(&user, patch).await;

    assert_eq!(account["studentVerified"], expected);
}

#[tokio::test]
async fn replacing_avatar_deletes_previous_file() {
    let app = spawn_test_app().await;
    let (user, viewer) = (app.create_user().await, app.create_user().await);
    let (old_key, new_key) = (
        user.upload_photo("avatar").await,
        user.upload_photo("avatar").await,
    );
    update_account(&user, json!({ "avatarKey": old_key })).await;

    update_account(&user, json!({ "avatarKey": new_key })).await;

    viewer
        .download_media(old_key)
        .await
        .assert_status_not_found();
    viewer.download_media(new_key).await.assert_status_ok();
}

#[tokio::test]
async fn changing_roles_keeps_moderator_role() {
    let app = spawn_test_app().await;
    let moderator = app.create_moderator().await;

    let account = update_account(&moderator, json!({ "roles": ["lister", "lister"] })).await;

    assert_eq!(account["roles"], json!(["lister", "moderator"]));
}

#[tokio::test]
async fn revoked_moderator_loses_access_at_once() {
    let app = spawn_test_app().await;
    let moderator = app.create_moderator().await;

    revoke_moderator_role(&app.pool, &moderator.email.to_uppercase())
        .await
        .unwrap();

    moderator
        .get("/moderation/verifications")
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn granting_moderator_to_unknown_address_names_it() {
    let app = spawn_test_app().await;

    let error = grant_moderator_role(&app.pool, "nobody@uni.example")
        .await
        .unwrap_err();

    assert!(error.to_string().contains("nobody@uni.example"), "{error}");
}
