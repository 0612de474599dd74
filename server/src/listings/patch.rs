use chrono::NaiveDate;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ListingType, content::ListingContent, extract_street_name};
use crate::validation::{
    FieldError, FieldErrorCode, FieldErrors, validate_list, validate_multiline,
    validate_single_line,
};

const MAX_TITLE_LENGTH: usize = 80;
const MAX_DESCRIPTION_LENGTH: usize = 2000;
const MAX_ADDRESS_LENGTH: usize = 200;
const MAX_PHOTO_COUNT: usize = 10;
const MAX_UNIVERSITY_COUNT: usize = 3;

/// An omitted field keeps its value. Null, or an empty string, clears a nullable field.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingPatch {
    /// Only for `POST /listings`: a request that repeats it edits the listing that the first one
    /// created, so that a retry makes no second listing. It is not the listing's id.
    #[schema(nullable = false)]
    pub client_id: Option<Uuid>,
    #[serde(rename = "type", default, with = "double_option")]
    listing_type: Option<Option<ListingType>>,
    #[serde(default, with = "double_option")]
    #[schema(max_length = 80)]
    title: Option<Option<String>>,
    #[serde(default, with = "double_option")]
    #[schema(max_length = 2000)]
    description: Option<Option<String>>,
    /// In hundredths of the city's currency, from 100 to the city's `priceCap`.
    #[serde(default, with = "double_option")]
    price_monthly: Option<Option<i64>>,
    /// From 0 to six times `priceMonthly`. Null counts as 0.
    #[serde(default, with = "double_option")]
    deposit: Option<Option<i64>>,
    #[serde(default, with = "double_option")]
    city_id: Option<Option<Uuid>>,
    /// What every seeker sees. A house number is removed, and the typed text becomes
    /// `exactAddress` unless the request has one.
    #[serde(default, with = "double_option")]
    #[schema(max_length = 200)]
    street: Option<Option<String>>,
    /// The street with the house number. It also sets `street` unless the request has one.
    #[serde(default, with = "double_option")]
    #[schema(max_length = 200)]
    exact_address: Option<Option<String>>,
    /// Shows the exact address in a chat only once the lister has replied.
    #[schema(nullable = false)]
    exact_address_after_reply: Option<bool>,
    #[serde(default, with = "double_option")]
    #[schema(max_length = 200)]
    place_ref: Option<Option<String>>,
    /// The pin, within 50 km of the city. Errors about the pin are reported on this field.
    #[serde(default, with = "double_option")]
    lat: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    lng: Option<Option<f64>>,
    /// Universities in the listing's city.
    #[schema(nullable = false, max_items = 3)]
    university_ids: Option<Vec<Uuid>>,
    #[serde(default, with = "double_option")]
    available_from: Option<Option<NaiveDate>>,
    #[serde(default, with = "double_option")]
    available_until: Option<Option<NaiveDate>>,
    #[schema(nullable = false)]
    furnished: Option<bool>,
    #[schema(nullable = false)]
    bills_included: Option<bool>,
    /// Uploads in the category `listing`. The first is the cover.
    #[schema(nullable = false, max_items = 10)]
    photo_keys: Option<Vec<Uuid>>,
    /// An upload in the category `proof`.
    #[serde(default, with = "double_option")]
    proof_key: Option<Option<Uuid>>,
}

impl ListingPatch {
    /// Returns the patched content. A text or list that is invalid adds to `errors` and keeps its
    /// previous value.
    pub fn apply_to(self, previous: &ListingContent, errors: &mut FieldErrors) -> ListingContent {
        let title = check_text(errors, "title", self.title, validate_title);
        let description = check_text(
            errors,
            "description",
            self.description,
            validate_description,
        );
        let place_ref = check_text(errors, "placeRef", self.place_ref, validate_address);
        let (street, exact_address) = resolve_address(errors, self.street, self.exact_address);
        let university_ids = self.university_ids.and_then(|ids| {
            errors.check_field("universityIds", validate_list(&ids, MAX_UNIVERSITY_COUNT))
        });
        let photo_keys = self.photo_keys.and_then(|keys| {
            errors.check_field("photoKeys", validate_list(&keys, MAX_PHOTO_COUNT))
        });

        let previous = previous.clone();
        ListingContent {
            listing_type: self.listing_type.unwrap_or(previous.listing_type),
            title: title.unwrap_or(previous.title),
            description: description.unwrap_or(previous.description),
            price_monthly: self.price_monthly.unwrap_or(previous.price_monthly),
            deposit: self
                .deposit
                .map_or(previous.deposit, Option::unwrap_or_default),
            currency: previous.currency,
            city_id: self.city_id.unwrap_or(previous.city_id),
            street: street.unwrap_or(previous.street),
            exact_address: exact_address.unwrap_or(previous.exact_address),
            exact_address_after_reply: self
                .exact_address_after_reply
                .unwrap_or(previous.exact_address_after_reply),
            place_ref: place_ref.unwrap_or(previous.place_ref),
            lat: self.lat.unwrap_or(previous.lat).map(round_degrees),
            lng: self.lng.unwrap_or(previous.lng).map(round_degrees),
            university_ids: university_ids.unwrap_or(previous.university_ids),
            available_from: self.available_from.unwrap_or(previous.available_from),
            available_until: self.available_until.unwrap_or(previous.available_until),
            furnished: self.furnished.unwrap_or(previous.furnished),
            bills_included: self.bills_included.unwrap_or(previous.bills_included),
            photo_keys: photo_keys.unwrap_or(previous.photo_keys),
            proof_key: self.proof_key.unwrap_or(previous.proof_key),
        }
    }
}

/// Rounds to about a centimetre, so that a pin that is sent again compares equal although parsing
/// JSON can change the last bit of a longer number.
fn round_degrees(degrees: f64) -> f64 {
    (degrees * 1e7).round() / 1e7
}

/// `None` keeps the field, `Some(None)` clears it.
type TextChange = Option<Option<String>>;

fn check_text(
    errors: &mut FieldErrors,
    field: &str,
    change: TextChange,
    validate: fn(&str) -> Result<String, FieldError>,
) -> TextChange {
    let text = change?.filter(|text| !text.is_empty());
    errors.check_field(field, text.as_deref().map(validate).transpose())
}

fn validate_title(text: &str) -> Result<String, FieldError> {
    validate_single_line(text, MAX_TITLE_LENGTH)
}

fn validate_description(text: &str) -> Result<String, FieldError> {
    validate_multiline(text, MAX_DESCRIPTION_LENGTH)
}

pub fn validate_address(text: &str) -> Result<String, FieldError> {
    validate_single_line(text, MAX_ADDRESS_LENGTH)
}

/// Returns the changes of `street` and `exactAddress`. Either fills in for the other, and the
/// street keeps neither the number nor the name of a house.
fn resolve_address(
    errors: &mut FieldErrors,
    street: TextChange,
    exact_address: TextChange,
) -> (TextChange, TextChange) {
    let street = check_text(errors, "street", street, validate_address);
    let exact_address = check_text(errors, "exactAddress", exact_address, validate_address);
    // Only its house number shows that the "Seven" of "12 Seven Sisters Road" belongs to the name.
    if let (Some(Some(name)), Some(Some(address))) = (&street, &exact_address)
        && extract_street_name(address) == Some(name)
    {
        return (street, exact_address);
    }
    let (field, typed_text) = match (&street, &exact_address) {
        (Some(Some(text)), _) => ("street", text.clone()),
        (_, Some(Some(text))) => ("exactAddress", text.clone()),
        _ => return (street, exact_address),
    };
    let Some(street_name) = extract_street_name(&typed_text) else {
        errors.add_field(
            field,
            FieldError::new(
                FieldErrorCode::Invalid,
                "must contain exactly one part that can be a street name",
            ),
        );
        return (None, None);
    };
    let exact_address = match exact_address {
        None | Some(None) if street_name != typed_text => Some(Some(typed_text.clone())),
        change => change,
    };
    (Some(Some(street_name.to_owned())), exact_address)
}
