//! Integration tests. They need a PostgreSQL server at `DATABASE_URL`, on which each test creates
//! and drops a database of its own.

mod config;
mod http;
mod jobs;
mod openapi;
mod rate_limits;
mod sessions;
mod sign_in;
mod support;
