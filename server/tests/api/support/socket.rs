use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time};
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async_with_config,
    tungstenite::{ClientRequestBuilder, Error, Message},
};
use uuid::Uuid;

use super::{TestApp, TestUser, schema::validate_json};

/// Only a failing test waits this long.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

/// A client socket that validates every event against the OpenAPI document.
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestApp {
    pub async fn start_handshake(&self, token: &str) -> Result<TestSocket, Error> {
        let mut url = self.server.server_url("/ws").unwrap();
        url.set_scheme("ws").unwrap();
        let request = ClientRequestBuilder::new(url.as_str().parse().unwrap())
            .with_sub_protocol("chat.v1")
            .with_sub_protocol(format!("bearer.{token}"));
        let (stream, _) = connect_async_with_config(request, None, true).await?;
        Ok(TestSocket(stream))
    }

    /// Returns once the socket is ready.
    pub async fn open_socket(&self, user: &TestUser) -> TestSocket {
        let mut socket = self.start_handshake(&user.token).await.unwrap();
        socket.wait_for_event("ready").await;
        socket
    }
}

pub fn create_send_event(conversation_id: Uuid, client_message_id: &str, body: &str) -> Value {
    json!({
        "type": "message.send",
        "conversationId": conversation_id,
        "clientMessageId": client_message_id,
        "body": body,
    })
}

impl TestSocket {
    pub async fn send_text(&mut self, text: &str) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    pub async fn send_event(&mut self, event: &Value) {
        self.send_text(&event.to_string()).await;
    }

    /// Sends a `message.send` event, and returns its `sent` or `error` event.
    pub async fn submit_message(&mut self, event: &Value) -> Value {
        self.send_event(event).await;
        self.wait_until(|reply| reply["clientMessageId"] == event["clientMessageId"])
            .await
    }

    /// Sends a text with a new client id, and returns its `sent` or `error` event.
    pub async fn send_message(&mut self, conversation_id: Uuid, body: &str) -> Value {
        let client_message_id = Uuid::new_v4().to_string();
        self.submit_message(&create_send_event(
            conversation_id,
            &client_message_id,
            body,
        ))
        .await
    }

    /// Sends `delivered` or `read`, and returns once the server has handled it.
    pub async fn send_receipt(&mut self, event_type: &str, conversation_id: Uuid, sequence: i32) {
        let event =
            json!({ "type": event_type, "conversationId": conversation_id, "sequence": sequence });
        self.send_event(&event).await;
        self.drain_events("pong").await;
    }

    /// Returns once the server has handled the event.
    pub async fn send_typing(&mut self, conversation_id: Uuid) {
        self.send_event(&json!({ "type": "typing", "conversationId": conversation_id }))
            .await;
        self.drain_events("pong").await;
    }

    /// Reads all that the server has queued so far, and returns the events of this type.
    pub async fn drain_events(&mut self, event_type: &str) -> Vec<Value> {
        self.send_event(&json!({ "type": "ping" })).await;
        let mut events = Vec::new();
        loop {
            match self.receive_event().await {
                event if event["type"] == "pong" => return events,
                event if event["type"] == event_type => events.push(event),
                _ => {}
            }
        }
    }

    pub async fn wait_for_event(&mut self, event_type: &str) -> Value {
        self.wait_until(|event| event["type"] == event_type).await
    }

    /// Discards events until one matches.
    pub async fn wait_until(&mut self, is_match: impl Fn(&Value) -> bool) -> Value {
        loop {
            let event = self.receive_event().await;
            if is_match(&event) {
                return event;
            }
        }
    }

    pub async fn receive_event(&mut self) -> Value {
        loop {
            match self.receive_frame().await {
                Some(Message::Text(text)) => {
                    let schema = json!({ "$ref": "#/components/schemas/ServerEvent" });
                    validate_json(&schema, text.as_bytes()).unwrap();
                    return serde_json::from_str(&text).unwrap();
                }
                Some(Message::Ping(_)) => {}
                other => panic!("expected an event, got {other:?}"),
            }
        }
    }

    /// Discards frames until the connection ends. Returns the close code, if there was one.
    pub async fn wait_for_close(&mut self) -> Option<u16> {
        loop {
            if let Message::Close(frame) = self.receive_frame().await? {
                return frame.map(|frame| frame.code.into());
            }
        }
    }

    async fn receive_frame(&mut self) -> Option<Message> {
        let frame = time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
        frame.expect("no frame arrived")?.ok()
    }
}
