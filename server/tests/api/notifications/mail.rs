use rstest::rstest;
use semestead_server::chat::enqueue_due_notifications;
use serde_json::json;

use super::{MAIL_DELAY, count_mails};
use crate::support::spawn_test_chat;

#[tokio::test]
async fn unread_conversation_is_mailed_after_15_minutes_in_the_users_language() {
    let chat = spawn_test_chat().await;
    chat.recipient
        .patch("/me")
        .json(&json!({ "locale": "de" }))
        .await
        .assert_status_ok();
    chat.send_messages(&["Hello"]).await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    let mails = chat.app.smtp.get_mails(&chat.recipient.email);
    assert_eq!(mails[0].subject, "Ana hat dir geschrieben");
}

#[tokio::test]
async fn sign_in_code_overtakes_queued_notification_mail() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;
    chat.app.clock.advance_time(MAIL_DELAY);
    enqueue_due_notifications(&chat.app.state).await.unwrap();
    chat.app.start_sign_in(&chat.recipient.email).await;

    chat.app.run_jobs().await;

    let mails = chat.app.smtp.get_mails(&chat.recipient.email);
    assert_eq!(mails[1].subject, "Ana sent you a message");
}

#[rstest]
#[case("delivered", 1)]
#[case("read", 0)]
#[tokio::test]
async fn only_a_read_receipt_prevents_the_mail(
    #[case] receipt: &str,
    #[case] expected_count: usize,
) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;
    chat.app
        .open_socket(&chat.recipient)
        .await
        .send_receipt(receipt, chat.id, 1)
        .await;

    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(count_mails(&chat), expected_count);
}

#[rstest]
#[case("delivered", 1)]
#[case("read", 2)]
#[tokio::test]
async fn conversation_is_mailed_again_only_after_it_was_read(
    #[case] receipt: &str,
    #[case] expected_count: usize,
) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&["Hello"]).await;
    chat.app.send_notifications_after(MAIL_DELAY).await;
    chat.app
        .open_socket(&chat.recipient)
        .await
        .send_receipt(receipt, chat.id, 1)
        .await;

    chat.send_messages(&["Anyone there?"]).await;
    chat.app.send_notifications_after(MAIL_DELAY).await;

    assert_eq!(count_mails(&chat), expected_count);
}

#[tokio::test]
async fn rejection_mail_has_the_title_and_the_reason_as_typed() {
    let chat = spawn_test_chat().await;
    let overrides = json!({ "title": "<b>%{reason}</b>" });
    let listing_id = chat
        .app
        .create_pending_listing(&chat.recipient, overrides)
        .await;
    chat.app.reject_listing(listing_id, "Too dark").await;

    chat.app.run_jobs().await;

    let body = &chat.app.smtp.get_mails(&chat.recipient.email)[0].body;
    assert!(body.contains("“<b>%{reason}</b>”: Too dark"), "{body}");
}

#[tokio::test]
async fn approval_is_mailed() {
    let chat = spawn_test_chat().await;
    chat.app
        .create_active_listing(&chat.recipient, json!({}))
        .await;

    chat.app.run_jobs().await;

    let mails = chat.app.smtp.get_mails(&chat.recipient.email);
    assert_eq!(mails[0].subject, "Your place is verified");
}
