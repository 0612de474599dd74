use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{CHARLES_UNIVERSITY, ResponseExt, spawn_test_app};

#[tokio::test]
async fn owner_reads_back_every_field() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    let overrides = json!({ "visibility": { "budget": "hidden", "bio": "matches" } });

    let saved = user.save_profile(overrides).await.expect_json();

    assert_eq!(user.get("/me/roommate-profile").await.expect_json(), saved);
}

#[rstest]
#[case(json!({ "budgetMax": 39_999 }), "budgetMax", "too_small")]
#[case(json!({ "budgetMax": 1_000_001 }), "budgetMax", "too_large")]
#[case(json!({ "budgetMin": -1 }), "budgetMin", "too_small")]
#[case(json!({ "currency": "EURO" }), "currency", "invalid")]
#[case(json!({ "moveIn": "2027-13" }), "moveIn", "invalid")]
#[case(json!({ "cleanliness": 6 }), "cleanliness", "too_large")]
#[case(json!({ "partyLevel": 0 }), "partyLevel", "too_small")]
#[case(json!({ "bio": "🙂".repeat(501) }), "bio", "too_long")]
#[case(json!({ "bio": "a\u{0}" }), "bio", "invalid_character")]
#[case(json!({ "photoKeys": (1..=7).map(uuid::Uuid::from_u128).collect::<Vec<_>>() }), "photoKeys", "too_many")]
#[case(json!({ "photoKeys": [uuid::Uuid::nil()] }), "photoKeys", "upload_expired")]
#[tokio::test]
async fn invalid_field_is_refused(
    #[case] overrides: Value,
    #[case] field: &str,
    #[case] code: &str,
) {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;

    user.save_profile(overrides)
        .await
        .assert_field_error(field, code);
}

#[tokio::test]
async fn misspelt_visibility_key_is_refused() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;

    let response = user
        .save_profile(json!({ "visibility": { "budgett": "hidden" } }))
        .await;

    assert!(response.status_code().is_client_error());
}

#[tokio::test]
async fn currency_does_not_follow_university() {
    let app = spawn_test_app().await;
    let user = app.create_roommate(json!({})).await;
    app.transfer_student(&user, CHARLES_UNIVERSITY).await;

    let saved = user.save_profile(json!({})).await.expect_json();

    assert_eq!(saved["currency"], "EUR");
}

#[tokio::test]
async fn unverified_student_cannot_read_profile() {
    let app = spawn_test_app().await;
    let owner = app.create_roommate(json!({})).await;
    let viewer = app.create_unverified_student().await;

    viewer
        .get_profile(&owner)
        .await
        .assert_error(403, "student_verification_required");
}

#[tokio::test]
async fn viewer_without_profile_gets_no_score() {
    let app = spawn_test_app().await;
    let owner = app.create_roommate(json!({})).await;
    let viewer = app.create_unverified_student().await;
    app.mark_verified(&viewer).await;

    let profile = viewer.get_profile(&owner).await.expect_json();

    assert_eq!(profile.get("compatibility"), None);
}

#[tokio::test]
async fn paused_profile_is_readable_by_matches_only() {
    let app = spawn_test_app().await;
    let (owner, partner) = app.create_roommate_pair().await;
    let stranger = app.create_roommate(json!({})).await;
    owner.create_match(&partner).await;

    owner
        .save_profile(json!({ "active": false }))
        .await
        .assert_status_ok();

    partner.get_profile(&owner).await.assert_status_ok();
    stranger
        .get_profile(&owner)
        .await
        .assert_error(404, "not_found");
}
