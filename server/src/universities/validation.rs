//! Checks of a request's `cityId`, and of a point that must lie in that city.

use sqlx::PgExecutor;
use uuid::Uuid;

use super::{City, find_city_by_id};
use crate::{
    error::ApiResult,
    geo::{MAX_CITY_DISTANCE_KM, Point},
    validation::{FieldError, FieldErrorCode},
};

/// Answers 422 at `cityId` for an unknown id.
pub async fn load_requested_city(executor: impl PgExecutor<'_>, id: Uuid) -> ApiResult<City> {
    let city = find_city_by_id(executor, id).await?;
    city.ok_or_else(|| FieldError::not_found().into_api_error("cityId"))
}

/// The error is for the field `lat`. Without a city, any valid coordinates pass.
pub fn validate_point(point: Point, city: Option<&City>) -> Result<(), FieldError> {
    if point.lat.abs() > 90.0 || point.lng.abs() > 180.0 {
        let message = "and lng must be within ±90 and ±180 degrees";
        return Err(FieldError::new(FieldErrorCode::Invalid, message));
    }
    let distance_km = city.map_or(0.0, |city| {
        point.calculate_distance_km(Point::new(city.lat, city.lng))
    });
    if distance_km > MAX_CITY_DISTANCE_KM {
        let message = format!(
            "and lng must be within {MAX_CITY_DISTANCE_KM} km of the city, got {distance_km:.1} km"
        );
        let error = FieldError::new(FieldErrorCode::TooFarFromCity, message);
        return Err(error.with_limit(MAX_CITY_DISTANCE_KM as i64));
    }
    Ok(())
}
