//! Saved searches, and the alerts for listings that newly match them.

mod alerts;
mod mail;
mod records;
mod routes;
mod unsubscribe;

use utoipa_axum::router::OpenApiRouter;

pub use self::{
    alerts::{compose_alert_push, match_new_listing},
    mail::send_alert_mail,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    routes::create_router().merge(unsubscribe::create_router())
}
