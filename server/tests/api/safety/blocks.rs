use futures_util::future::join_all;
use serde_json::json;

use super::spawn_listing_scenario;
use crate::support::{ResponseExt, spawn_test_app, spawn_test_chat};

#[tokio::test]
async fn repeated_block_is_listed_once() {
    let app = spawn_test_app().await;
    let (user, other) = (app.create_user().await, app.create_user().await);
    user.block_user(&other).await.assert_status_success();

    user.block_user(&other).await.assert_status_success();

    assert_eq!(user.collect_item_ids("/blocks").await, [other.id]);
}

#[tokio::test]
async fn blocking_oneself_is_refused() {
    let app = spawn_test_app().await;
    let user = app.create_user().await;

    user.block_user(&user)
        .await
        .assert_field_error("userId", "invalid");
}

#[tokio::test]
async fn blocked_user_cannot_lift_the_block() {
    let app = spawn_test_app().await;
    let (user, other) = (app.create_user().await, app.create_user().await);
    user.block_user(&other).await;

    other.unblock_user(&user).await;

    assert_eq!(user.collect_item_ids("/blocks").await, [other.id]);
}

#[tokio::test]
async fn unblocking_reopens_a_listing_conversation() {
    let scenario = spawn_listing_scenario().await;
    let id = scenario.start_conversation().await;
    scenario.lister.block_user(&scenario.seeker).await;

    scenario.lister.unblock_user(&scenario.seeker).await;

    let mut socket = scenario.app.open_socket(&scenario.seeker).await;
    assert_eq!(socket.send_message(id, "Hello").await["state"], "sent");
}

#[tokio::test]
async fn unblocking_does_not_restore_a_match() {
    let app = spawn_test_app().await;
    let (user, other) = app.create_roommate_pair().await;
    user.create_match(&other).await;
    user.block_user(&other).await;

    user.unblock_user(&other).await;

    assert_eq!(
        other.get("/matches").await.expect_json()["items"],
        json!([])
    );
}

#[tokio::test]
async fn like_concurrent_with_a_block_leaves_no_match() {
    let app = spawn_test_app().await;
    let pairs = join_all((0..8).map(|_| app.create_roommate_pair())).await;

    for (user, other) in &pairs {
        user.send_swipe(other, true).await.assert_status_ok();
        tokio::join!(other.send_swipe(user, true), user.block_user(other));
        user.unblock_user(other).await.assert_status_success();
    }

    for (user, _) in &pairs {
        assert!(user.list_items("/matches").await.is_empty());
    }
}

#[tokio::test]
async fn blocked_match_still_sees_an_open_conversation() {
    let chat = spawn_test_chat().await;

    chat.recipient.block_user(&chat.sender).await;

    assert_eq!(
        chat.sender.get_conversation(chat.id).await["status"],
        "open"
    );
}

#[tokio::test]
async fn block_is_announced_to_the_blockers_devices() {
    let scenario = spawn_listing_scenario().await;
    let id = scenario.start_conversation().await;
    let mut socket = scenario.app.open_socket(&scenario.lister).await;

    scenario.lister.block_user(&scenario.seeker).await;

    assert_eq!(
        socket.wait_for_event("conversation.closed").await["conversationId"],
        json!(id)
    );
}
