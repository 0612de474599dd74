mod alerts;
mod mail;
mod records;

use axum::http::Method;
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::method};

use crate::support::{AACHEN, TestApp, TestUser, spawn_test_app_with};

/// A seeker who has saved a search for up to €500 in Aachen.
struct Scenario {
    app: TestApp,
    gateway: MockServer,
    seeker: TestUser,
    lister: TestUser,
    search_id: Uuid,
}

async fn spawn_scenario() -> Scenario {
    let gateway = MockServer::start().await;
    Mock::given(method("POST"))
        .respond_with(ResponseTemplate::new(204))
        .mount(&gateway)
        .await;
    let app = spawn_test_app_with(&[("PUSH_GATEWAY_URL", &gateway.uri())]).await;
    app.insert_catalogue().await;
    let (seeker, lister) = (app.create_user().await, app.create_user().await);
    let search_id = seeker
        .save_search(json!({ "cityId": AACHEN, "priceMax": 50_000 }))
        .await;
    Scenario {
        app,
        gateway,
        seeker,
        lister,
        search_id,
    }
}

async fn spawn_push_scenario() -> Scenario {
    let scenario = spawn_scenario().await;
    let request = scenario.seeker.request(Method::PUT, "/me/push-token");
    request
        .json(&json!({ "token": "phone" }))
        .await
        .assert_status_success();
    scenario
}

impl Scenario {
    /// Creates an approved listing and runs the jobs.
    async fn publish_listing(&self, overrides: Value) -> Uuid {
        let id = self
            .app
            .create_active_listing(&self.lister, overrides)
            .await;
        self.app.run_jobs().await;
        id
    }

    async fn get_search(&self) -> Value {
        self.seeker.list_items("/saved-searches").await.remove(0)
    }

    async fn disable_alert(&self) {
        let request = self
            .seeker
            .patch(&format!("/saved-searches/{}", self.search_id));
        request
            .json(&json!({ "isAlertEnabled": false }))
            .await
            .assert_status_success();
    }

    async fn list_alert_pushes(&self) -> Vec<Value> {
        let requests = self.gateway.received_requests().await.unwrap();
        let pushes = requests
            .iter()
            .map(|request| request.body_json::<Value>().unwrap());
        pushes
            .filter(|push| push["data"]["type"] == "saved_search")
            .collect()
    }
}
