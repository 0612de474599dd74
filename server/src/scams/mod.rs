//! Detects the marks of a rental scam in text and photos. Nothing here refuses a request.

mod photo_hash;
mod phrases;
mod wording;

pub use self::{
    photo_hash::calculate_perceptual_hash,
    wording::{WordingCategory, WordingMatch, find_message_warning, find_wording_matches},
};
