use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::lifecycle::ReviewRequirement;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "listing_type", rename_all = "lowercase")]
pub enum ListingType {
    Room,
    Studio,
    Flat,
}

/// All that the lister edits. Only a draft may lack a field that publishing requires.
#[derive(Clone, Debug, Default, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingContent {
    #[serde(rename = "type")]
    pub listing_type: Option<ListingType>,
    pub title: Option<String>,
    pub description: Option<String>,
    pub price_monthly: Option<i64>,
    pub deposit: i64,
    pub currency: Option<String>,
    pub city_id: Option<Uuid>,
    pub street: Option<String>,
    pub exact_address: Option<String>,
    pub exact_address_after_reply: bool,
    pub place_ref: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub university_ids: Vec<Uuid>,
    pub available_from: Option<NaiveDate>,
    pub available_until: Option<NaiveDate>,
    pub furnished: bool,
    pub bills_included: bool,
    pub photo_keys: Vec<Uuid>,
    pub proof_key: Option<Uuid>,
}

/// A part of a listing that a moderator reviews. `address` covers the street, the exact address
/// and the pin.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReviewedField {
    Type,
    City,
    Address,
    Photos,
    Title,
    Description,
    PriceMonthly,
    Deposit,
    Proof,
}

impl ReviewedField {
    pub fn get_review_requirement(self) -> ReviewRequirement {
        match self {
            Self::Type | Self::City | Self::Address | Self::Photos => {
                ReviewRequirement::BeforeListing
            }
            Self::Title | Self::Description | Self::PriceMonthly | Self::Deposit => {
                ReviewRequirement::WhileListed
            }
            Self::Proof => ReviewRequirement::None,
        }
    }
}

impl ListingContent {
    pub fn list_changed_fields(&self, previous: &Self) -> Vec<ReviewedField> {
        let has_new_address = self.street != previous.street
            || self.exact_address != previous.exact_address
            || (self.lat, self.lng) != (previous.lat, previous.lng);
        let has_new_proof = self.proof_key.is_some() && self.proof_key != previous.proof_key;
        [
            (
                ReviewedField::Type,
                self.listing_type != previous.listing_type,
            ),
            (ReviewedField::City, self.city_id != previous.city_id),
            (ReviewedField::Address, has_new_address),
            (
                ReviewedField::Photos,
                self.photo_keys != previous.photo_keys,
            ),
            (ReviewedField::Title, self.title != previous.title),
            (
                ReviewedField::Description,
                self.description != previous.description,
            ),
            (
                ReviewedField::PriceMonthly,
                self.price_monthly != previous.price_monthly,
            ),
            (ReviewedField::Deposit, self.deposit != previous.deposit),
            (ReviewedField::Proof, has_new_proof),
        ]
        .into_iter()
        .filter_map(|(field, is_changed)| is_changed.then_some(field))
        .collect()
    }

    /// Returns the review that the change from `previous` to this content calls for.
    pub fn get_review_requirement(&self, previous: &Self) -> ReviewRequirement {
        self.list_changed_fields(previous)
            .into_iter()
            .map(ReviewedField::get_review_requirement)
            .max()
            .unwrap_or(ReviewRequirement::None)
    }
}
