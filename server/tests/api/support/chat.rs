use chrono::TimeDelta;
use semestead_server::{chat, realtime};
use serde_json::Value;
use tokio::task::JoinHandle;
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestUser, spawn_test_app_with};

/// Two matched users and their empty conversation.
pub struct TestChat {
    pub app: TestApp,
    pub id: Uuid,
    pub sender: TestUser,
    pub recipient: TestUser,
    pub event_bus: JoinHandle<()>,
}

pub async fn spawn_test_chat() -> TestChat {
    spawn_test_chat_with(&[]).await
}

pub async fn spawn_test_chat_with(overrides: &[(&str, &str)]) -> TestChat {
    let app = spawn_test_app_with(overrides).await;
    let event_bus = app.start_event_bus().await;
    let (sender, recipient) = (app.create_user().await, app.create_user().await);
    let id = app.create_match_conversation(&sender, &recipient).await;
    TestChat {
        app,
        id,
        sender,
        recipient,
        event_bus,
    }
}

impl TestChat {
    /// Sends each text from the sender, on a socket that it then closes.
    pub async fn send_messages(&self, bodies: &[&str]) {
        let mut socket = self.app.open_socket(&self.sender).await;
        for body in bodies {
            assert_eq!(socket.send_message(self.id, body).await["state"], "sent");
        }
    }

    pub async fn spawn_second_instance(&self) -> TestApp {
        let instance = self.app.spawn_second_instance().await;
        instance.start_event_bus().await;
        instance
    }
}

impl TestApp {
    /// Makes the instance accept sockets. No timer runs: a test calls what a timer would.
    pub async fn start_event_bus(&self) -> JoinHandle<()> {
        let state = self.state.clone();
        let listener = realtime::connect_listener(&state).await.unwrap();
        tokio::spawn(async move { realtime::run_event_bus(&state, listener).await.unwrap() })
    }

    pub async fn create_match_conversation(&self, first: &TestUser, second: &TestUser) -> Uuid {
        let mut connection = self.pool.acquire().await.unwrap();
        let (member_ids, now) = ([first.id, second.id], self.state.now());
        let insert = "INSERT INTO matches (id, first_user_id, second_user_id, created_at)
                      VALUES (gen_random_uuid(), least($1, $2), greatest($1, $2), $3) RETURNING id";
        let query = sqlx::query_scalar(insert)
            .bind(first.id)
            .bind(second.id)
            .bind(now);
        let match_id = query.fetch_one(&mut *connection).await.unwrap();
        let id = chat::create_match_conversation(&mut connection, match_id, member_ids, now);
        id.await.unwrap()
    }

    /// Advances the clock, and sends the message notifications that fall due.
    pub async fn send_notifications_after(&self, delay: TimeDelta) {
        self.clock.advance_time(delay);
        chat::enqueue_due_notifications(&self.state).await.unwrap();
        self.run_jobs().await;
    }
}

impl TestUser {
    pub async fn get_conversation(&self, id: Uuid) -> Value {
        self.get(&format!("/conversations/{id}"))
            .await
            .expect_json()
    }

    pub async fn list_messages(&self, conversation_id: Uuid, query: &str) -> Value {
        let path = format!("/conversations/{conversation_id}/messages?{query}");
        self.get(&path).await.expect_json()
    }

    pub async fn count_unread_messages(&self) -> Value {
        self.get("/conversations/unread").await.expect_json()["messageCount"].take()
    }
}
