//! Viewings of a listing, which its owner offers and an enquirer books in their conversation.

mod booking;
mod cancellation;
mod mail;
mod offers;
mod records;
mod routes;
mod types;

pub use self::{
    cancellation::{cancel_listing_viewings, cancel_user_viewings, erase_user_viewings},
    mail::{compose_reminder, send_viewing_mail},
    routes::create_router,
    types::ViewingStatus,
};
