use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse, TestServer};
use semestead_server::{auth::sessions, locale::Locale, users};
use serde_json::json;
use uuid::Uuid;

use super::{ResponseExt, TestApp, get_item_ids};

/// A signed-in user, whose requests carry their bearer token.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    server: Arc<TestServer>,
}

impl TestUser {
    fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.build_request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.build_request(Method::PUT, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.build_request(Method::PATCH, path)
    }

    /// Follows `nextCursor` through all pages of a list, and returns the ids of its items.
    pub async fn collect_item_ids(&self, path: &str) -> Vec<Uuid> {
        let mut page = self.get(path).await.expect_json();
        let mut ids = get_item_ids(&page);
        while let Some(cursor) = page["nextCursor"].as_str() {
            page = self
                .get(path)
                .add_query_param("cursor", cursor)
                .await
                .expect_json();
            ids.extend(get_item_ids(&page));
        }
        ids
    }
}

impl TestApp {
    /// Opens a session without a code, and creates the account if it is missing.
    pub async fn create_session(&self, email: &str) -> TestUser {
        let id = users::find_or_create_user(&self.pool, email, Locale::En, self.state.now());
        let id = id.await.unwrap();
        TestUser {
            id,
            email: email.to_owned(),
            token: sessions::create_session(&self.pool, &self.state, id)
                .await
                .unwrap(),
            server: self.server.clone(),
        }
    }

    /// Creates a seeker named "Ana Silva" with a unique email address.
    pub async fn create_user(&self) -> TestUser {
        let user = self
            .create_session(&format!("{}@uni.example", Uuid::new_v4()))
            .await;
        let profile = json!({ "displayName": "Ana Silva", "roles": ["seeker"] });
        user.patch("/me").json(&profile).await.assert_status_ok();
        user
    }

    pub async fn suspend_user(&self, user: &TestUser, reason: &str) {
        let query = sqlx::query("UPDATE users SET suspension_reason = $2 WHERE id = $1");
        query
            .bind(user.id)
            .bind(reason)
            .execute(&self.pool)
            .await
            .unwrap();
    }

    pub async fn start_sign_in(&self, email: &str) -> TestResponse {
        self.server
            .post("/auth/start")
            .json(&json!({ "email": email }))
            .await
    }

    pub async fn verify_sign_in(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code });
        self.server.post("/auth/verify").json(&body).await
    }

    /// Runs the jobs, and returns the latest code that was mailed to `email`.
    pub async fn read_mailed_code(&self, email: &str) -> String {
        self.run_jobs().await;
        let mails = self.smtp.get_mails(email).into_iter();
        mails
            .map(|mail| mail.subject.replace(|c: char| !c.is_ascii_digit(), ""))
            .rfind(|digits| digits.len() == 6)
            .expect("no code was mailed")
    }

    pub async fn request_sign_in_code(&self, email: &str) -> String {
        self.start_sign_in(email).await.assert_status_success();
        self.read_mailed_code(email).await
    }
}
