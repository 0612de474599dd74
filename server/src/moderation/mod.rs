//! The moderators' queue, suspensions and the decision log. Reports are in `reports`.

pub mod addresses;
pub mod decisions;
mod queue_routes;
pub mod suspensions;
mod verification_routes;
pub mod verifications;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    queue_routes::create_router()
        .merge(verification_routes::create_router())
        .merge(decisions::create_router())
        .merge(suspensions::create_router())
}
