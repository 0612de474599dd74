//! Sign-in by emailed code, sessions, and the extractors that authenticate a request.

pub mod codes;
mod extractors;
mod routes;
pub mod sessions;
mod tokens;

pub use self::{
    extractors::{ConnectedUser, CurrentUser, Moderator, PossiblySuspended},
    routes::create_router,
    tokens::TokenCodec,
};
