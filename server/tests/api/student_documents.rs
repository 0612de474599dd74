use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{CHARLES_UNIVERSITY, ResponseExt, TestApp, TestUser, spawn_test_app};

struct PendingLetter {
    app: TestApp,
    student: TestUser,
    moderator: TestUser,
    document_key: Uuid,
    verification_id: Uuid,
}

async fn submit_letter(student: &TestUser) -> Uuid {
    let key = student.upload_photo("proof").await;
    let request = student.post("/student/document");
    request
        .json(&json!({ "documentKey": key }))
        .await
        .assert_status_ok();
    key
}

async fn create_pending_letter() -> PendingLetter {
    let app = spawn_test_app().await;
    let student = app.create_unverified_student().await;
    PendingLetter {
        document_key: submit_letter(&student).await,
        verification_id: app.find_verification_id(student.id).await.unwrap(),
        moderator: app.create_moderator().await,
        student,
        app,
    }
}

impl PendingLetter {
    async fn approve_document(&self) -> axum_test::TestResponse {
        self.moderator
            .approve_verification(self.verification_id)
            .await
    }

    async fn reject_document(&self, reason: &str) {
        let response = self
            .moderator
            .reject_verification(self.verification_id, reason)
            .await;
        response.assert_status_success();
    }

    async fn get_verification(&self) -> Value {
        self.student
            .get("/student/verification")
            .await
            .expect_json()
    }
}

#[tokio::test]
async fn queue_shows_letter_with_name_and_university() {
    let letter = create_pending_letter().await;

    let queue = letter
        .moderator
        .get("/moderation/verifications/students")
        .await
        .expect_json();

    let item = &queue["items"][0];
    assert_eq!(item["displayName"], "Ana Silva");
    assert_eq!(item["university"]["shortName"], "RWTH");
    assert_eq!(item["documentKey"], json!(letter.document_key));
}

#[tokio::test]
async fn approval_verifies_student() {
    let letter = create_pending_letter().await;

    letter.approve_document().await.assert_status_success();

    assert_eq!(letter.get_verification().await["status"], "verified");
}

#[tokio::test]
async fn rejection_shows_reason() {
    let letter = create_pending_letter().await;

    letter.reject_document("The name is cut off.").await;

    let expected = json!({ "status": "rejected", "rejectReason": "The name is cut off." });
    assert_eq!(letter.get_verification().await, expected);
}

#[tokio::test]
async fn decision_is_mailed() {
    let letter = create_pending_letter().await;
    letter.reject_document("The name is cut off.").await;

    letter.app.run_jobs().await;

    let mails = letter.app.smtp.get_mails(&letter.student.email);
    assert!(mails[0].body.contains("The name is cut off."));
}

#[tokio::test]
async fn new_letter_after_rejection_is_pending() {
    let letter = create_pending_letter().await;
    letter.reject_document("The name is cut off.").await;

    submit_letter(&letter.student).await;

    let expected = json!({ "status": "pending", "rejectReason": null });
    assert_eq!(letter.get_verification().await, expected);
}

#[tokio::test]
async fn new_letter_supersedes_queue_item() {
    let letter = create_pending_letter().await;

    submit_letter(&letter.student).await;

    letter
        .approve_document()
        .await
        .assert_error(409, "verification_outdated");
}

#[tokio::test]
async fn changing_university_withdraws_letter() {
    let letter = create_pending_letter().await;

    letter
        .student
        .update_account(json!({ "universityId": CHARLES_UNIVERSITY }))
        .await;

    letter
        .approve_document()
        .await
        .assert_error(409, "verification_outdated");
}

#[tokio::test]
async fn only_moderators_read_letter() {
    let letter = create_pending_letter().await;
    let stranger = letter.app.create_roommate(json!({})).await;

    letter
        .moderator
        .download_media(letter.document_key)
        .await
        .assert_status_ok();
    stranger
        .download_media(letter.document_key)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn letter_is_deleted_30_days_after_decision() {
    let letter = create_pending_letter().await;
    letter.approve_document().await.assert_status_success();

    letter.app.clock.advance_time(TimeDelta::days(30));
    letter.app.run_timed_jobs().await;

    assert_eq!(letter.app.count_stored_files(), 0);
}
