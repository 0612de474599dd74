//! Reports, the copies that they store, and the cases in which moderators resolve them.

mod case_routes;
mod cases;
mod evidence;
mod resolution;
mod retention;
mod routes;
mod targets;
mod types;

use utoipa_axum::router::OpenApiRouter;

pub use self::{
    cases::count_open_cases,
    retention::{can_view_evidence_image, delete_expired_cases, erase_reporter_text},
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    routes::create_router().merge(case_routes::create_router())
}
