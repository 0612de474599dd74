//! The Semestead API server. Each feature module holds its routes, types and queries.

pub mod account_data;
pub mod auth;
pub mod blocks;
pub mod chat;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod geo;
pub mod geocoding;
pub mod http;
pub mod jobs;
pub mod listings;
pub mod locale;
pub mod mail;
pub mod media;
pub mod moderation;
pub mod money;
pub mod notifications;
pub mod pagination;
pub mod policies;
pub mod rate_limits;
pub mod realtime;
pub mod reports;
pub mod roommates;
pub mod saved_searches;
pub mod scams;
pub mod server;
pub mod shortlists;
pub mod state;
pub mod students;
pub mod universities;
pub mod users;
pub mod validation;
pub mod viewings;

rust_i18n::i18n!("locales", fallback = "en");
