//! Integration tests. They need a PostgreSQL server at `DATABASE_URL`, on which each test creates
//! and drops a database of its own.

mod authorisation;
mod catalogue;
mod chat_batches;
mod chat_closing;
mod chat_conversations;
mod chat_delivery;
mod chat_listings;
mod chat_messages;
mod config;
mod geocoding;
mod http;
mod jobs;
mod listings;
mod media;
mod media_images;
mod notifications;
mod openapi;
mod rate_limits;
mod realtime;
mod roommates;
mod safety;
mod saved_searches;
mod scams;
mod sessions;
mod shortlists;
mod sign_in;
mod student_codes;
mod student_documents;
mod support;
mod university_import;
mod users;
mod viewings;
