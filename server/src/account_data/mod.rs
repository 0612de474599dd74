//! A user's data as a whole. A table that holds a user's records needs a section in `export.sql`
//! and a step in `deletion::erase_user_records`.

mod deletion;
mod export;
mod routes;

pub use self::{deletion::repeat_erasure, routes::create_router};
