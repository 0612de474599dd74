//! What a suspension does to the addresses of a deleted account.

use axum_test::TestResponse;
use rstest::rstest;
use serde_json::json;

use super::{ListingScenario, spawn_reported_listing};
use crate::support::{RWTH, ResponseExt, TestApp};

const STUDENT_EMAIL: &str = "ana@stud.uni.example";

#[derive(Clone, Copy)]
enum DeletionTime {
    BeforeDecision,
    AfterDecision,
}

/// The reported lister is a student whom `STUDENT_EMAIL` has verified.
async fn spawn_reported_student() -> ListingScenario {
    let scenario = spawn_reported_listing().await;
    let ListingScenario { app, lister, .. } = &scenario;
    lister.update_account(json!({ "universityId": RWTH })).await;
    app.verify_student_email(lister, STUDENT_EMAIL)
        .await
        .assert_status_ok();
    scenario
}

/// The reported student deletes the account, and a moderator resolves the case with `action`.
async fn spawn_resolved_case(action: &str, deletion_time: DeletionTime) -> ListingScenario {
    let scenario = spawn_reported_student().await;
    match deletion_time {
        DeletionTime::BeforeDecision => {
            scenario.lister.delete_account().await;
            scenario.moderator.resolve_first_case(action).await;
        }
        DeletionTime::AfterDecision => {
            scenario.moderator.resolve_first_case(action).await;
            scenario.lister.delete_account().await;
        }
    }
    scenario
}

async fn sign_in(app: &TestApp, email: &str) -> TestResponse {
    let code = app.request_sign_in_code(email).await;
    app.verify_sign_in(email, &code).await
}

#[rstest]
#[tokio::test]
async fn suspended_address_cannot_sign_up_again(
    #[values(DeletionTime::BeforeDecision, DeletionTime::AfterDecision)]
    deletion_time: DeletionTime,
) {
    let ListingScenario { app, lister, .. } = spawn_resolved_case("suspend", deletion_time).await;

    let response = sign_in(&app, &lister.email).await;

    response.assert_error(403, "account_suspended");
}

#[rstest]
#[tokio::test]
async fn suspended_university_address_cannot_verify_again(
    #[values(DeletionTime::BeforeDecision, DeletionTime::AfterDecision)]
    deletion_time: DeletionTime,
) {
    let ListingScenario { app, .. } = spawn_resolved_case("suspend", deletion_time).await;
    let user = app.create_unverified_student().await;

    let response = app
        .verify_student_email(&user, "ana+2@stud.uni.example")
        .await;

    response.assert_error(409, "student_email_taken");
}

#[rstest]
#[tokio::test]
async fn no_address_is_kept_without_a_suspension(
    #[values("dismiss", "remove")] action: &str,
    #[values(DeletionTime::BeforeDecision, DeletionTime::AfterDecision)]
    deletion_time: DeletionTime,
) {
    let ListingScenario { app, .. } = spawn_resolved_case(action, deletion_time).await;

    assert_eq!(app.count_rows("case_addresses").await, 0);
    assert_eq!(app.count_rows("suspended_addresses").await, 0);
}

#[tokio::test]
async fn reported_address_can_sign_up_before_the_decision() {
    let ListingScenario { app, lister, .. } = spawn_reported_listing().await;
    lister.delete_account().await;

    let response = sign_in(&app, &lister.email).await;

    response.assert_status_ok();
}

#[tokio::test]
async fn suspension_reaches_a_new_account_with_the_same_address() {
    let scenario = spawn_reported_listing().await;
    scenario.lister.delete_account().await;
    let new_user = scenario.app.create_session(&scenario.lister.email).await;

    scenario.moderator.resolve_first_case("suspend").await;

    let account = new_user.get("/me").await.expect_json();
    assert_eq!(account["suspensionReason"], "Asks for money");
}

#[tokio::test]
async fn suspension_reaches_a_new_account_with_the_same_university_address() {
    let ListingScenario {
        app,
        lister,
        moderator,
        ..
    } = spawn_reported_student().await;
    lister.delete_account().await;
    let new_user = app.create_unverified_student().await;
    app.verify_student_email(&new_user, STUDENT_EMAIL)
        .await
        .assert_status_ok();

    moderator.resolve_first_case("suspend").await;

    let account = new_user.get("/me").await.expect_json();
    assert_eq!(account["suspensionReason"], "Asks for money");
}

#[tokio::test]
async fn new_account_can_sign_in_after_its_suspension_is_lifted() {
    let ListingScenario {
        app,
        lister,
        moderator,
        ..
    } = spawn_reported_listing().await;
    lister.delete_account().await;
    let new_user = app.create_session(&lister.email).await;
    moderator.resolve_first_case("suspend").await;

    let path = format!("/moderation/suspensions/{}", new_user.id);
    moderator.delete(&path).await.assert_status_success();

    sign_in(&app, &lister.email).await.assert_status_ok();
}
