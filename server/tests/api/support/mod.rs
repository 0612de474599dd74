mod app;
mod assertions;
mod catalogue;
mod clock;
mod database;
mod listings;
mod media;
mod schema;
mod smtp;
mod users;

pub use self::{
    app::{TestApp, create_environment, spawn_test_app, spawn_test_app_with},
    assertions::ResponseExt,
    catalogue::{AACHEN, CHARLES_UNIVERSITY, LOS_ANGELES, PRAGUE, RWTH, WUERSELEN},
    listings::{EXACT_ADDRESS, get_id, get_item_ids},
    media::{create_jpeg, encode_image},
    users::TestUser,
};
