//! Address search through the operator's own Nominatim.

mod cache;
mod nominatim;
mod routes;
mod types;

pub use self::{cache::delete_expired_results, routes::create_router};
