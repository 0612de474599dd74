use serde_json::{Value, json};
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use super::TestUser;

/// A push gateway on loopback that keeps what it receives.
pub struct FakePushGateway {
    /// The value for `PUSH_GATEWAY_URL`.
    pub url: String,
    server: MockServer,
}

/// The gateway answers every push with `status`.
pub async fn spawn_push_gateway(status: u16) -> FakePushGateway {
    let server = MockServer::start().await;
    Mock::given(method("POST"))
        .respond_with(ResponseTemplate::new(status))
        .mount(&server)
        .await;
    FakePushGateway {
        url: server.uri(),
        server,
    }
}

impl FakePushGateway {
    /// Returns the pushes, oldest first.
    pub async fn list_pushes(&self) -> Vec<Value> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.body_json().unwrap())
            .collect()
    }

    pub async fn list_pushes_of_type(&self, notification_type: &str) -> Vec<Value> {
        let mut pushes = self.list_pushes().await;
        pushes.retain(|push| push["data"]["type"] == notification_type);
        pushes
    }
}

impl TestUser {
    pub async fn set_push_token(&self, token: Option<&str>) {
        self.put("/me/push-token")
            .json(&json!({ "token": token }))
            .await
            .assert_status_success();
    }
}
