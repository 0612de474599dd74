use rstest::rstest;

use crate::support::{create_send_event, spawn_test_chat};

const SCAM_BODY: &str = "Please pay the deposit before the viewing";

#[tokio::test]
async fn recipient_receives_the_message_with_a_warning() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.recipient).await;

    chat.send_messages(&[SCAM_BODY]).await;

    let event = socket.wait_for_event("message.new").await;
    assert_eq!(event["message"]["body"], SCAM_BODY);
    assert_eq!(event["message"]["scamWarning"], "advance_payment");
}

#[tokio::test]
async fn sender_receives_the_message_without_a_warning() {
    let chat = spawn_test_chat().await;
    let mut socket = chat.app.open_socket(&chat.sender).await;

    let send_event = create_send_event(chat.id, "first", SCAM_BODY);
    socket.send_event(&send_event).await;

    let event = socket.wait_for_event("message.new").await;
    assert_eq!(event["message"].get("scamWarning"), None);
}

#[tokio::test]
async fn history_has_the_warning_for_the_recipient_only() {
    let chat = spawn_test_chat().await;
    chat.send_messages(&[SCAM_BODY]).await;

    let received = chat.recipient.list_messages(chat.id, "").await;
    let sent = chat.sender.list_messages(chat.id, "").await;

    assert_eq!(received["items"][0]["scamWarning"], "advance_payment");
    assert_eq!(sent["items"][0].get("scamWarning"), None);
}

#[rstest]
#[case("The deposit is two months of rent")]
#[case("Text me on WhatsApp when you are outside")]
#[tokio::test]
async fn ordinary_message_has_no_warning(#[case] body: &str) {
    let chat = spawn_test_chat().await;
    chat.send_messages(&[body]).await;

    let page = chat.recipient.list_messages(chat.id, "").await;

    assert_eq!(page["items"][0].get("scamWarning"), None);
}
