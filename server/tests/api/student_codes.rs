use axum_test::TestResponse;
use chrono::TimeDelta;
use futures_util::future::join_all;
use rstest::rstest;
use semestead_server::students::is_student_domain;
use serde_json::{Value, json};

use crate::support::{CHARLES_UNIVERSITY, RWTH, ResponseExt, spawn_test_app};

const EMAIL: &str = "ana@stud.uni.example";

#[rstest]
#[case("uni.example", true)]
#[case("stud.uni.example", true)]
#[case("aluminium.uni.example", true)]
#[case("alumni.college.example", true)]
#[case("notuni.example", false)]
#[case("uni.example.org", false)]
#[case("alum.uni.example", false)]
#[case("alum.cs.uni.example", false)]
#[case("mail.exalumni.uni.example", false)]
fn domain_qualifies_if_listed_or_a_student_subdomain(#[case] domain: &str, #[case] expected: bool) {
    let listed = ["uni.example", "alumni.college.example"].map(String::from);

    assert_eq!(is_student_domain(domain, &listed), expected);
}

#[tokio::test]
async fn mailed_code_verifies_student() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    user.request_student_code(" Ana@Stud.Uni.example ")
        .await
        .assert_status_success();

    let response = user
        .confirm_student_code(&app.read_mailed_code(EMAIL).await)
        .await;

    assert_eq!(response.expect_json()["studentVerified"], true);
}

#[tokio::test]
async fn address_of_another_university_is_refused() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;

    let response = user.request_student_code("ana@cuni.example").await;

    response.assert_field_error("email", "not_university_email");
}

#[tokio::test]
async fn code_requires_university() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    user.request_student_code(EMAIL)
        .await
        .assert_field_error("universityId", "required");
}

#[tokio::test]
async fn code_expires_after_15_minutes() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    let code = app.receive_student_code(&user, EMAIL).await;

    app.clock.advance_time(TimeDelta::minutes(15));

    user.confirm_student_code(&code)
        .await
        .assert_error(422, "code_expired");
}

#[tokio::test]
async fn concurrent_attempts_count_toward_the_limit_of_five() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    let code = app.receive_student_code(&user, EMAIL).await;
    let wrong_code = if code == "000000" { "000001" } else { "000000" };

    let responses = join_all((0..8).map(|_| user.confirm_student_code(wrong_code))).await;

    let is_incorrect =
        |response: &&TestResponse| response.json::<Value>()["code"] == "code_incorrect";
    assert_eq!(responses.iter().filter(is_incorrect).count(), 4);
    user.confirm_student_code(&code)
        .await
        .assert_error(422, "code_attempts_exceeded");
}

#[tokio::test]
async fn code_does_not_verify_a_university_chosen_afterwards() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    let code = app.receive_student_code(&user, EMAIL).await;

    user.update_account(json!({ "universityId": CHARLES_UNIVERSITY }))
        .await;

    user.confirm_student_code(&code)
        .await
        .assert_field_error("email", "not_university_email");
}

#[rstest]
#[case(EMAIL)]
#[case("ana+second@stud.uni.example")]
#[tokio::test]
async fn one_address_verifies_one_account(#[case] second_email: &str) {
    let app = spawn_test_app().await;
    let first = app.create_unverified_student().await;
    let second = app.create_unverified_student().await;
    app.verify_student_email(&first, EMAIL)
        .await
        .assert_status_ok();

    let response = app.verify_student_email(&second, second_email).await;

    response.assert_error(409, "student_email_taken");
}

#[tokio::test]
async fn changing_university_releases_address() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    app.verify_student_email(&user, EMAIL)
        .await
        .assert_status_ok();

    user.update_account(json!({ "universityId": CHARLES_UNIVERSITY }))
        .await;
    user.update_account(json!({ "universityId": RWTH })).await;

    app.verify_student_email(&user, EMAIL)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn sixth_code_in_an_hour_is_refused_for_any_address() {
    let app = spawn_test_app().await;
    let user = app.create_unverified_student().await;
    for index in 0..5 {
        user.request_student_code(&format!("ana{index}@uni.example"))
            .await
            .assert_status_success();
    }

    user.request_student_code(EMAIL)
        .await
        .assert_error(429, "rate_limited");
}
