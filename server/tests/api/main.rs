//! Integration tests. They need a PostgreSQL server at `DATABASE_URL`, on which each test creates
//! and drops a database of its own.

mod catalogue;
mod config;
mod geocoding;
mod http;
mod jobs;
mod listings;
mod media;
mod media_images;
mod openapi;
mod rate_limits;
mod sessions;
mod sign_in;
mod support;
mod university_import;
mod users;
