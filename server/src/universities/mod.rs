//! The catalogue of universities and their cities.

mod import;
mod import_file;
mod import_matching;
mod queries;
mod routes;
mod starter;
mod types;

pub use self::{
    import::{ImportSummary, import_universities},
    queries::{
        find_cities_by_ids, find_city_by_id, find_universities_by_ids, find_university_by_id,
    },
    routes::create_router,
    starter::load_starter_catalogue,
    types::{City, University},
};
