mod gateway;
mod mail;
mod pushes;
mod settings;
mod tokens;

use chrono::TimeDelta;

use crate::support::{FakePushGateway, TestChat, spawn_push_gateway, spawn_test_chat_with};

const PUSH_DELAY: TimeDelta = TimeDelta::seconds(3);
const MAIL_DELAY: TimeDelta = TimeDelta::minutes(15);

/// The recipient's device has the token "phone", and the gateway answers with `status`.
async fn spawn_chat_with_gateway(status: u16) -> (TestChat, FakePushGateway) {
    let gateway = spawn_push_gateway(status).await;
    let chat = spawn_test_chat_with(&[("PUSH_GATEWAY_URL", &gateway.url)]).await;
    chat.recipient.set_push_token(Some("phone")).await;
    (chat, gateway)
}

fn count_mails(chat: &TestChat) -> usize {
    chat.app.smtp.get_mails(&chat.recipient.email).len()
}
