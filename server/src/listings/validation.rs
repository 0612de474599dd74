//! The rules that relate a listing's fields to each other, to its city and to its status.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::PgConnection;

use super::{ListingStatus, content::ListingContent, patch::ListingPatch, records::ListingRecord};
use crate::{
    error::{ApiError, ApiResult},
    geo::Point,
    money::{BASE_PRICE_CAP, MIN_PRICE},
    universities::{self, City},
    validation::{FieldError, FieldErrorCode, FieldErrors, validate_date, validate_range},
};

const MAX_DEPOSIT_MONTHS: i64 = 6;

/// Returns the content that `patch` gives `listing`, or all of its field errors.
pub async fn validate_edit(
    connection: &mut PgConnection,
    listing: &ListingRecord,
    patch: ListingPatch,
    now: DateTime<Utc>,
) -> ApiResult<ListingContent> {
    let mut errors = FieldErrors::default();
    let mut content = patch.apply_to(&listing.content, &mut errors);
    let city = find_city(connection, &content).await?;
    if content.city_id.is_some() && city.is_none() {
        errors.add_field("cityId", FieldError::not_found());
    }
    content.currency = city.as_ref().map(|city| city.currency.clone());

    check_amounts(&mut errors, &content, city.as_ref());
    errors.check_field("lat", validate_pin(&content, city.as_ref()));
    check_universities(connection, &mut errors, &content).await?;
    let today = get_today(city.as_ref(), now)?;
    if content.available_from != listing.content.available_from {
        errors.check_field(
            "availableFrom",
            validate_upcoming(content.available_from, today),
        );
    }
    errors.check_field("availableUntil", validate_date_order(&content));
    if content.available_until != listing.content.available_until {
        errors.check_field(
            "availableUntil",
            validate_upcoming(content.available_until, today),
        );
    }
    if listing.state.status != ListingStatus::Draft {
        check_required_fields(&mut errors, &content);
    }
    errors.into_result()?;
    Ok(content)
}

/// Checks what a saved listing may lack, and the dates that may have passed since it was saved.
pub async fn validate_publication(
    connection: &mut PgConnection,
    listing: &ListingRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let content = &listing.content;
    let today = get_today(find_city(connection, content).await?.as_ref(), now)?;
    let mut errors = FieldErrors::default();
    check_required_fields(&mut errors, content);
    if listing.state.status == ListingStatus::Draft {
        errors.check_field(
            "availableFrom",
            validate_upcoming(content.available_from, today),
        );
    }
    errors.check_field(
        "availableUntil",
        validate_upcoming(content.available_until, today),
    );
    errors.into_result()
}

async fn find_city(
    connection: &mut PgConnection,
    content: &ListingContent,
) -> sqlx::Result<Option<City>> {
    match content.city_id {
        Some(city_id) => universities::find_city_by_id(connection, city_id).await,
        None => Ok(None),
    }
}

/// A draft without a city gets the time zone whose date is the earliest.
fn get_today(city: Option<&City>, now: DateTime<Utc>) -> ApiResult<NaiveDate> {
    let time_zone = match city {
        Some(city) => city.time_zone.parse().map_err(ApiError::internal)?,
        None => Tz::Etc__GMTPlus12,
    };
    Ok(now.with_timezone(&time_zone).date_naive())
}

fn check_required_fields(errors: &mut FieldErrors, content: &ListingContent) {
    for (field, is_present) in [
        ("type", content.listing_type.is_some()),
        ("title", content.title.is_some()),
        ("priceMonthly", content.price_monthly.is_some()),
        ("cityId", content.city_id.is_some()),
        ("street", content.street.is_some()),
        ("lat", content.lat.is_some()),
        ("availableFrom", content.available_from.is_some()),
        ("photoKeys", !content.photo_keys.is_empty()),
    ] {
        if !is_present {
            errors.add_field(field, FieldError::required());
        }
    }
}

fn check_amounts(errors: &mut FieldErrors, content: &ListingContent, city: Option<&City>) {
    let price_cap = city.map_or(BASE_PRICE_CAP, |city| city.price_cap);
    let valid_price = content.price_monthly.and_then(|price| {
        errors.check_field("priceMonthly", validate_range(price, MIN_PRICE, price_cap))
    });
    let max_deposit = MAX_DEPOSIT_MONTHS * valid_price.unwrap_or(price_cap);
    errors.check_field("deposit", validate_range(content.deposit, 0, max_deposit));
}

fn validate_pin(content: &ListingContent, city: Option<&City>) -> Result<(), FieldError> {
    match (content.lat, content.lng) {
        (None, None) => Ok(()),
        (Some(lat), Some(lng)) => universities::validate_point(Point::new(lat, lng), city),
        _ => Err(FieldError::new(
            FieldErrorCode::Invalid,
            "and lng must both be set",
        )),
    }
}

async fn check_universities(
    connection: &mut PgConnection,
    errors: &mut FieldErrors,
    content: &ListingContent,
) -> sqlx::Result<()> {
    let universities =
        universities::find_universities_by_ids(connection, &content.university_ids).await?;
    if universities.len() < content.university_ids.len() {
        errors.add_field("universityIds", FieldError::not_found());
    }
    if universities
        .iter()
        .any(|university| Some(university.city.id) != content.city_id)
    {
        let message = "must name universities in the listing's city";
        errors.add_field(
            "universityIds",
            FieldError::new(FieldErrorCode::NotInCity, message),
        );
    }
    Ok(())
}

fn validate_upcoming(date: Option<NaiveDate>, today: NaiveDate) -> Result<(), FieldError> {
    match date.map(validate_date).transpose()? {
        Some(date) if date < today => {
            let message = format!("must be {today} or later, got {date}");
            Err(FieldError::new(FieldErrorCode::DateInPast, message))
        }
        _ => Ok(()),
    }
}

fn validate_date_order(content: &ListingContent) -> Result<(), FieldError> {
    match (content.available_from, content.available_until) {
        (Some(from), Some(until)) if until < from => {
            let message = format!("must be {from} (availableFrom) or later, got {until}");
            Err(FieldError::new(FieldErrorCode::EndBeforeStart, message))
        }
        _ => Ok(()),
    }
}
