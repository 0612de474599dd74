use super::{PUSH_DELAY, spawn_chat_with_gateway};

#[tokio::test]
async fn signed_out_device_gets_no_push() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.send_messages(&["Hello"]).await;
    chat.recipient
        .post("/auth/sign-out")
        .await
        .assert_status_success();

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(gateway.list_pushes().await.len(), 0);
}

#[tokio::test]
async fn token_moves_to_the_account_that_signs_in_on_the_device() {
    let (chat, gateway) = spawn_chat_with_gateway(204).await;
    chat.app
        .create_user()
        .await
        .set_push_token(Some("phone"))
        .await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(gateway.list_pushes().await.len(), 0);
}

#[tokio::test]
async fn null_token_removes_the_registration() {
    let (chat, _gateway) = spawn_chat_with_gateway(204).await;

    chat.recipient.set_push_token(None).await;

    assert_eq!(chat.app.count_rows("push_tokens").await, 0);
}
