//! Roommate profiles, the deck, swipes and matches. The score and the visibility rule are SQL
//! functions in the migrations, because the deck is ranked in the database.

mod compatibility;
mod deck;
mod match_routes;
mod matches;
mod own_profile;
mod profiles;
mod routes;
mod swipes;
mod types;

use utoipa_axum::router::OpenApiRouter;

pub use self::{
    matches::{ENDED_MATCH_RETENTION, end_match, end_user_matches},
    profiles::{RoommateProfile, can_view_photos, load_profiles},
    swipes::lock_profiles,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    routes::create_router().merge(match_routes::create_router())
}
