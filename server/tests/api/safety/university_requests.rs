use axum_test::TestResponse;
use rstest::rstest;
use serde_json::{Value, json};

use crate::support::{AACHEN, ResponseExt, TestApp, TestUser, get_id, spawn_test_app};

const QUEUE_PATH: &str = "/moderation/university-requests";

/// Returns the app, the student who asked for "art school" and a moderator.
async fn spawn_request() -> (TestApp, TestUser, TestUser) {
    let app = spawn_test_app().await;
    app.insert_catalogue().await;
    let (student, moderator) = (app.create_user().await, app.create_moderator().await);
    student
        .request_university("art school")
        .await
        .assert_status_success();
    (app, student, moderator)
}

async fn add_university(moderator: &TestUser, overrides: Value) -> TestResponse {
    let id = get_id(&moderator.list_items(QUEUE_PATH).await[0]);
    let mut body = json!({
        "name": "Aachen Art School", "cityId": AACHEN, "lat": 50.77, "lng": 6.09, "emailDomains": ["art.example"],
    });
    body.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    moderator
        .post(&format!("{QUEUE_PATH}/{id}/add"))
        .json(&body)
        .await
}

#[tokio::test]
async fn new_request_replaces_the_students_earlier_one() {
    let (_app, student, moderator) = spawn_request().await;

    student.request_university("Music School").await;

    let requests = moderator.list_items(QUEUE_PATH).await;
    assert_eq!(
        (requests.len(), &requests[0]["name"]),
        (1, &json!("Music School"))
    );
}

#[tokio::test]
async fn added_university_becomes_the_requesters() {
    let (_app, student, moderator) = spawn_request().await;

    let university = add_university(&moderator, json!({})).await.expect_json();

    assert_eq!(
        student.get("/me").await.expect_json()["university"],
        university
    );
}

#[tokio::test]
async fn adding_settles_other_requests_for_the_same_name() {
    let (app, _student, moderator) = spawn_request().await;
    app.create_user()
        .await
        .request_university("ART  School")
        .await;

    add_university(&moderator, json!({})).await.expect_json();

    assert!(moderator.list_items(QUEUE_PATH).await.is_empty());
}

#[tokio::test]
async fn typed_domains_are_normalized() {
    let (_app, _student, moderator) = spawn_request().await;
    let domains = json!([
        " @Art.example",
        "https://www.art.example/en",
        "ana@stud.art.example"
    ]);

    let university = add_university(&moderator, json!({ "emailDomains": domains }))
        .await
        .expect_json();

    assert_eq!(
        university["emailDomains"],
        json!(["art.example", "stud.art.example"])
    );
}

#[rstest]
#[case(json!({ "emailDomains": ["example"] }), "emailDomains", "invalid")]
#[case(json!({ "lat": 52.5 }), "lat", "too_far_from_city")]
#[case(json!({ "name": "rwth aachen university" }), "name", "already_exists")]
#[tokio::test]
async fn invalid_university_is_a_field_error(
    #[case] overrides: Value,
    #[case] field: &str,
    #[case] expected_code: &str,
) {
    let (_app, _student, moderator) = spawn_request().await;

    add_university(&moderator, overrides)
        .await
        .assert_field_error(field, expected_code);
}

#[tokio::test]
async fn declined_student_is_mailed_the_reason() {
    let (app, student, moderator) = spawn_request().await;
    let id = get_id(&moderator.list_items(QUEUE_PATH).await[0]);
    let body = json!({ "reason": "It is listed as FH Aachen" });

    moderator
        .post(&format!("{QUEUE_PATH}/{id}/decline"))
        .json(&body)
        .await
        .assert_status_success();

    app.run_jobs().await;
    assert!(
        app.smtp.get_mails(&student.email)[0]
            .body
            .contains("It is listed as FH Aachen")
    );
}
