//! Two clients on two instances follow the protocol of docs/chat.md through random faults.

use std::collections::BTreeMap;

use futures_util::future::join;
use proptest::{
    collection::vec,
    prelude::*,
    test_runner::{Config, RngSeed},
};
use serde_json::Value;
use uuid::Uuid;

use crate::support::{TestApp, TestSocket, TestUser, create_send_event, spawn_test_chat};

const MESSAGES_PER_CLIENT: usize = 8;

#[derive(Clone, Copy, Debug)]
enum Fault {
    /// The connection drops before the frame leaves.
    LostFrame,
    /// The connection drops while the server may still be storing the message.
    DropAfterSend,
    /// The server answers, and the answer never arrives.
    LostAcknowledgement,
}

struct Client<'a> {
    name: &'static str,
    app: &'a TestApp,
    user: &'a TestUser,
    conversation_id: Uuid,
    socket: TestSocket,
    bodies_by_sequence: BTreeMap<i64, String>,
}

impl<'a> Client<'a> {
    async fn new(
        name: &'static str,
        app: &'a TestApp,
        user: &'a TestUser,
        conversation_id: Uuid,
    ) -> Self {
        let socket = app.open_socket(user).await;
        Self {
            name,
            app,
            user,
            conversation_id,
            socket,
            bodies_by_sequence: BTreeMap::new(),
        }
    }

    /// Subscribes first, and then fetches what follows the last gapless sequence number.
    async fn reopen_socket(&mut self) {
        self.socket = self.app.open_socket(self.user).await;
        let held = (1..).take_while(|sequence| self.bodies_by_sequence.contains_key(sequence));
        let query = format!("after={}", held.count());
        let page = self.user.list_messages(self.conversation_id, &query).await;
        for message in page["items"].as_array().unwrap() {
            self.store_message(message);
        }
    }

    fn store_message(&mut self, message: &Value) {
        let body = message["body"].as_str().unwrap().to_owned();
        let previous = self
            .bodies_by_sequence
            .insert(message["sequence"].as_i64().unwrap(), body.clone());
        assert!(previous.is_none_or(|previous| previous == body));
    }

    async fn receive_event(&mut self) -> Value {
        let event = self.socket.receive_event().await;
        if event["type"] == "message.new" {
            self.store_message(&event["message"]);
        }
        event
    }

    /// Sends each message through its faults, and then receives until the conversation is complete.
    async fn exchange_messages(mut self, faults_by_message: &[Vec<Fault>]) -> Vec<String> {
        for (index, faults) in faults_by_message.iter().enumerate() {
            let body = format!("{}{index}", self.name);
            let event = create_send_event(self.conversation_id, &body, &body);
            for fault in faults {
                match fault {
                    Fault::LostFrame => {}
                    Fault::DropAfterSend => self.socket.send_event(&event).await,
                    Fault::LostAcknowledgement => drop(self.socket.submit_message(&event).await),
                }
                self.reopen_socket().await;
            }
            self.socket.send_event(&event).await;
            while self.receive_event().await["state"] != "sent" {}
        }
        while self.bodies_by_sequence.len() < 2 * MESSAGES_PER_CLIENT {
            self.receive_event().await;
        }
        self.bodies_by_sequence.into_values().collect()
    }
}

async fn check_delivery(first_faults: &[Vec<Fault>], second_faults: &[Vec<Fault>]) {
    let chat = spawn_test_chat().await;
    let second_instance = chat.spawn_second_instance().await;
    let first = Client::new("a", &chat.app, &chat.sender, chat.id).await;
    let second = Client::new("b", &second_instance, &chat.recipient, chat.id).await;

    let (first_view, second_view) = join(
        first.exchange_messages(first_faults),
        second.exchange_messages(second_faults),
    )
    .await;

    assert_eq!(first_view, second_view);
    assert_eq!(
        chat.app.count_rows("messages").await,
        2 * MESSAGES_PER_CLIENT as i64
    );
    for name in ["a", "b"] {
        let received: Vec<_> = first_view
            .iter()
            .filter(|body| body.starts_with(name))
            .cloned()
            .collect();
        let expected: Vec<_> = (0..MESSAGES_PER_CLIENT)
            .map(|index| format!("{name}{index}"))
            .collect();
        assert_eq!(received, expected);
    }
}

fn generate_faults() -> impl Strategy<Value = Vec<Vec<Fault>>> {
    let fault = prop_oneof![
        Just(Fault::LostFrame),
        Just(Fault::DropAfterSend),
        Just(Fault::LostAcknowledgement)
    ];
    vec(vec(fault, 0..3), MESSAGES_PER_CLIENT)
}

proptest! {
    #![proptest_config(Config {
        cases: 12,
        rng_seed: RngSeed::Fixed(20_270_301),
        max_shrink_iters: 8,
        failure_persistence: None,
        ..Config::default()
    })]

    #[test]
    fn every_message_arrives_once_and_in_order(first in generate_faults(), second in generate_faults()) {
        tokio::runtime::Runtime::new().unwrap().block_on(check_delivery(&first, &second));
    }
}
