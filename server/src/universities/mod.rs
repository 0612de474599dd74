//! The catalogue of universities and their cities.

mod addition;
mod import;
mod import_file;
mod import_matching;
mod queries;
mod request_routes;
mod requests;
mod routes;
mod starter;
mod types;
mod validation;

use utoipa_axum::router::OpenApiRouter;

pub use self::{
    import::{ImportSummary, import_universities},
    queries::{
        find_cities_by_ids, find_city_by_id, find_universities_by_ids, find_university_by_id,
    },
    requests::count_university_requests,
    starter::load_starter_catalogue,
    types::{City, University},
    validation::{load_requested_city, validate_point},
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    routes::create_router().merge(request_routes::create_router())
}
