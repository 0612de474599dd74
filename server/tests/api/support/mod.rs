mod app;
mod assertions;
mod catalogue;
mod chat;
mod clock;
mod database;
mod listings;
mod media;
mod populated_account;
mod push;
mod roommates;
mod safety;
mod schema;
mod searches;
mod smtp;
mod socket;
mod students;
mod users;

pub use self::{
    app::{TestApp, create_environment, spawn_test_app, spawn_test_app_with},
    assertions::ResponseExt,
    catalogue::{AACHEN, CHARLES_UNIVERSITY, LOS_ANGELES, PRAGUE, RWTH, WUERSELEN},
    chat::{TestChat, spawn_test_chat, spawn_test_chat_with},
    listings::{EXACT_ADDRESS, get_id, get_item_ids},
    media::{create_jpeg, encode_image},
    populated_account::{PRIVATE_TEXTS, PopulatedAccount, spawn_populated_account},
    push::{FakePushGateway, spawn_push_gateway},
    roommates::create_profile,
    socket::{TestSocket, create_send_event},
    users::TestUser,
};
