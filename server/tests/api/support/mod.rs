mod app;
mod assertions;
mod clock;
mod database;
mod media;
mod schema;
mod smtp;
mod users;

pub use self::{
    app::{TestApp, create_environment, spawn_test_app, spawn_test_app_with},
    assertions::ResponseExt,
    media::{create_jpeg, encode_image},
    users::TestUser,
};
