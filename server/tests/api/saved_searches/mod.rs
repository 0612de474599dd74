mod alerts;
mod mail;
mod records;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    AACHEN, FakePushGateway, TestApp, TestUser, spawn_push_gateway, spawn_test_app_with,
};

/// A seeker who has saved a search for up to €500 in Aachen.
struct Scenario {
    app: TestApp,
    gateway: FakePushGateway,
    seeker: TestUser,
    lister: TestUser,
    search_id: Uuid,
}

async fn spawn_scenario() -> Scenario {
    let gateway = spawn_push_gateway(204).await;
    let app = spawn_test_app_with(&[("PUSH_GATEWAY_URL", &gateway.url)]).await;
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
    scenario.seeker.set_push_token(Some("phone")).await;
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
        self.gateway.list_pushes_of_type("saved_search").await
    }
}
