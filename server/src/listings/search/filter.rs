use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    error::ApiResult,
    listings::ListingType,
    validation::{FieldError, FieldErrorCode, FieldErrors, validate_date, validate_range},
};

/// A listing must meet every parameter that is given.
#[derive(Clone, Debug, Default, Deserialize, Serialize, IntoParams, ToSchema)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListingFilter {
    /// In hundredths of the search's currency: that of `cityId`, else of `universityId`, else of
    /// the caller's city. Listings in other currencies do not match.
    pub price_min: Option<i64>,
    pub price_max: Option<i64>,
    pub city_id: Option<Uuid>,
    /// Any of these. Repeat the parameter for several types.
    #[serde(rename = "type", default)]
    #[param(required = false)]
    pub listing_types: Vec<ListingType>,
    /// Listings that name this university or lie within 5 km of it.
    pub university_id: Option<Uuid>,
    /// Omit it to match both. False matches unfurnished listings only.
    pub furnished: Option<bool>,
    /// Omit it to match both.
    pub bills_included: Option<bool>,
    /// Listings that are available on this day.
    pub move_in_date: Option<NaiveDate>,
    /// Listings that are available on this day too.
    pub move_out_date: Option<NaiveDate>,
}

/// `nearest` measures from the university of `distance`, or else from the city's centre, and
/// without either equals `newest`. `cheapest` keeps to the search's currency. Among equals,
/// verified listings are first.
#[derive(Clone, Copy, Default, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ListingSort {
    Nearest,
    Cheapest,
    #[default]
    Newest,
}

impl ListingFilter {
    pub fn has_price_limit(&self) -> bool {
        self.price_min.is_some() || self.price_max.is_some()
    }

    pub fn validate_fields(&self) -> ApiResult<()> {
        let mut errors = FieldErrors::default();
        let price_min = self.price_min.unwrap_or(0);
        errors.check_field("priceMin", validate_range(price_min, 0, i64::MAX));
        if let Some(price_max) = self.price_max {
            errors.check_field("priceMax", validate_range(price_max, price_min, i64::MAX));
        }
        errors.check_field(
            "moveInDate",
            self.move_in_date.map(validate_date).transpose(),
        );
        errors.check_field(
            "moveOutDate",
            self.move_out_date.map(validate_date).transpose(),
        );
        if let (Some(move_in), Some(move_out)) = (self.move_in_date, self.move_out_date)
            && move_out < move_in
        {
            let message = format!("must be {move_in} (moveInDate) or later, got {move_out}");
            errors.add_field(
                "moveOutDate",
                FieldError::new(FieldErrorCode::EndBeforeStart, message),
            );
        }
        errors.into_result()
    }
}
