mod chat_warnings;
mod photos;
mod prices;
mod signals;
mod wording;

use serde_json::Value;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp};

/// Returns the signals on the listing's queue item.
async fn get_risk_signals(app: &TestApp, listing_id: Uuid) -> Value {
    let id = app.find_verification_id(listing_id).await.unwrap();
    let path = format!("/moderation/verifications/{id}");
    let moderator = app.create_moderator().await;
    moderator.get(&path).await.expect_json()["riskSignals"].take()
}
