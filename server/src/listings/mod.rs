//! Listings: the lister's editor and tools, search, the map and saved listings.

mod access;
mod activity;
mod availability;
mod cards;
mod commands;
mod content;
mod detail;
mod headers;
mod lifecycle;
mod patch;
mod price_range;
mod proofs;
mod records;
mod review;
mod risk;
mod routes;
mod saved;
pub mod search;
mod street;
mod validation;

use utoipa_axum::router::OpenApiRouter;

pub use self::{
    access::can_view_listing,
    availability::{check_inactive_listings, compose_availability_text},
    cards::{ListingCard, ReferenceUniversity, UniversityDistance, load_cards},
    content::ListingType,
    detail::Listing,
    headers::{ListingHeader, ListingLocation, find_listing_location, load_listing_headers},
    lifecycle::ListingStatus,
    proofs::delete_expired_proofs,
    review::{ListingReview, decide_listing, load_listing_reviews, remove_listing},
    street::extract_street_name,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    routes::create_router()
        .merge(price_range::create_router())
        .merge(availability::create_router())
        .merge(saved::create_router())
        .merge(search::create_router())
}
