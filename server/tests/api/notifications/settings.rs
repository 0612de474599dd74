use rstest::rstest;
use semestead_server::notifications::{Notification, enqueue_push};
use serde_json::{Value, json};

use super::{MAIL_DELAY, count_mails, spawn_chat_with_gateway};
use crate::support::{ResponseExt, TestUser, spawn_test_chat_with};

async fn update_settings(user: &TestUser, patch: Value) {
    user.patch("/me/notification-settings")
        .json(&patch)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn settings_patch_changes_only_its_fields() {
    let chat = spawn_test_chat_with(&[]).await;

    update_settings(&chat.sender, json!({ "listingStatus": false })).await;

    let settings = chat
        .sender
        .get("/me/notification-settings")
        .await
        .expect_json();
    assert_eq!(
        settings,
        json!({ "messages": true, "matches": true, "listingStatus": false })
    );
}

#[tokio::test]
async fn messages_setting_stops_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "messages": false })).await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(
        (gateway.list_pushes().await.len(), count_mails(&chat)),
        (0, 0)
    );
}

#[rstest]
#[case(true, 1)]
#[case(false, 0)]
#[tokio::test]
async fn match_is_pushed_by_setting(#[case] is_enabled: bool, #[case] expected_count: usize) {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "matches": is_enabled })).await;
    let mut connection = chat.app.pool.acquire().await.unwrap();
    let notification = Notification::Match {
        conversation_id: chat.id,
    };

    enqueue_push(
        &mut connection,
        chat.recipient.id,
        notification,
        chat.app.state.now(),
    )
    .await
    .unwrap();
    chat.app.run_jobs().await;

    assert_eq!(gateway.list_pushes().await.len(), expected_count);
}

#[tokio::test]
async fn listing_status_setting_stops_push_and_mail() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    update_settings(&chat.recipient, json!({ "listingStatus": false })).await;
    chat.app
        .create_active_listing(&chat.recipient, json!({}))
        .await;

    chat.app.run_jobs().await;

    assert_eq!(
        (gateway.list_pushes().await.len(), count_mails(&chat)),
        (0, 0)
    );
}
