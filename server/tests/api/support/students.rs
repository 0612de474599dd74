use axum_test::TestResponse;
use serde_json::json;

use super::{TestApp, TestUser};

impl TestUser {
    pub async fn request_student_code(&self, email: &str) -> TestResponse {
        self.post("/student/code")
            .json(&json!({ "email": email }))
            .await
    }

    pub async fn confirm_student_code(&self, code: &str) -> TestResponse {
        self.post("/student/confirm")
            .json(&json!({ "code": code }))
            .await
    }
}

impl TestApp {
    pub async fn receive_student_code(&self, user: &TestUser, email: &str) -> String {
        user.request_student_code(email)
            .await
            .assert_status_success();
        self.read_mailed_code(email).await
    }

    pub async fn verify_student_email(&self, user: &TestUser, email: &str) -> TestResponse {
        let code = self.receive_student_code(user, email).await;
        user.confirm_student_code(&code).await
    }
}
