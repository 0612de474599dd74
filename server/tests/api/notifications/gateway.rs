use chrono::TimeDelta;
use semestead_server::{
    jobs,
    notifications::{Notification, enqueue_push},
};
use tokio::net::TcpListener;

use super::{PUSH_DELAY, spawn_chat_with_gateway};
use crate::support::spawn_test_chat_with;

#[tokio::test]
async fn unresponsive_gateway_does_not_delay_sign_in_code() {
    let gateway = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let gateway_url = format!("http://{}", gateway.local_addr().unwrap());
    let chat = spawn_test_chat_with(&[("PUSH_GATEWAY_URL", &gateway_url)]).await;
    let (app, conversation_id) = (&chat.app, chat.id);
    chat.recipient.set_push_token(Some("phone")).await;
    chat.send_messages(&["Hello"]).await;
    for _ in 0..20 {
        let mut connection = app.pool.acquire().await.unwrap();
        let notification = Notification::Message { conversation_id };
        enqueue_push(
            &mut connection,
            chat.recipient.id,
            notification,
            app.state.now(),
        )
        .await
        .unwrap();
    }
    app.start_sign_in("new@uni.example").await;

    tokio::select! {
        result = jobs::run_worker(&app.state) => panic!("the worker stopped: {result:?}"),
        _ = app.smtp.wait_for_mail("new@uni.example") => {}
    }

    assert_eq!(app.count_rows("jobs WHERE last_error IS NOT NULL").await, 0);
}

#[tokio::test]
async fn push_is_retried_with_the_same_id_after_a_gateway_error() {
    let (chat, gateway) = spawn_chat_with_gateway(503).await;
    chat.send_messages(&["Hello"]).await;
    chat.app.send_notifications_after(PUSH_DELAY).await;

    chat.app
        .send_notifications_after(TimeDelta::seconds(2))
        .await;

    let pushes = gateway.list_pushes().await;
    assert_eq!(pushes, [pushes[0].clone(), pushes[0].clone()]);
}

#[tokio::test]
async fn token_is_deleted_when_the_gateway_answers_410() {
    let (chat, _gateway) = spawn_chat_with_gateway(410).await;
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(PUSH_DELAY).await;

    assert_eq!(chat.app.count_rows("push_tokens").await, 0);
}
