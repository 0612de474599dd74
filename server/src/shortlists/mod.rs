//! The shortlist that two matched students share, with their votes.

mod entries;
mod routes;
mod view;

pub use self::{entries::delete_shortlist, routes::create_router};
