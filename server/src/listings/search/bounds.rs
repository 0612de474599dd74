use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{ListingSearch, conditions::SqlBuilder};
use crate::{
    error::ApiResult,
    geo::{MAX_CITY_DISTANCE_KM, MIN_KM_PER_LATITUDE_DEGREE},
    validation::{FieldError, FieldErrorCode},
};

/// A rectangle in degrees, with its edges. It crosses the antimeridian if `west` exceeds `east`.
#[derive(Clone, Copy, Deserialize, Serialize, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
pub struct MapBounds {
    pub south: f64,
    pub west: f64,
    pub north: f64,
    pub east: f64,
}

/// Restricts a list to a rectangle, such as the `bounds` of a map cluster. Give all four or none.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OptionalMapBounds {
    south: Option<f64>,
    west: Option<f64>,
    north: Option<f64>,
    east: Option<f64>,
}

impl OptionalMapBounds {
    pub fn validate_edges(self) -> ApiResult<Option<MapBounds>> {
        match (self.south, self.west, self.north, self.east) {
            (None, None, None, None) => Ok(None),
            (Some(south), Some(west), Some(north), Some(east)) => MapBounds {
                south,
                west,
                north,
                east,
            }
            .validate_edges()
            .map(Some),
            _ => {
                let message = "must be given together with west, north and east";
                Err(FieldError::new(FieldErrorCode::Required, message).into_api_error("south"))
            }
        }
    }
}

impl MapBounds {
    /// Returns the bounds with longitudes from -180 to 180. A map view that is zoomed out or has
    /// been panned around the globe reports others.
    pub fn validate_edges(self) -> ApiResult<Self> {
        let Self {
            south,
            west,
            north,
            east,
        } = self;
        if ![south, west, north, east]
            .iter()
            .all(|edge| edge.is_finite())
            || north < south
        {
            let message =
                format!("must be at least south, with all edges finite, got {north} and {south}");
            return Err(FieldError::new(FieldErrorCode::Invalid, message).into_api_error("north"));
        }
        if east - west >= 360.0 {
            return Ok(Self {
                west: -180.0,
                east: 180.0,
                ..self
            });
        }
        Ok(Self {
            west: wrap_longitude(west),
            east: wrap_longitude(east),
            ..self
        })
    }

    pub fn get_longitude_span(self) -> f64 {
        let span = self.east - self.west;
        if span < 0.0 { span + 360.0 } else { span }
    }
}

impl ListingSearch {
    pub(super) fn push_bounds_conditions(&self, sql: &mut SqlBuilder, bounds: MapBounds) {
        let MapBounds {
            south,
            west,
            north,
            east,
        } = bounds;
        sql.push(" AND approximate_lat BETWEEN ").push_bind(south);
        sql.push(" AND ").push_bind(north);
        sql.push(" AND (approximate_lng >= ").push_bind(west);
        sql.push(if west <= east { " AND" } else { " OR" });
        sql.push(" approximate_lng <= ").push_bind(east).push(")");
        if self.scope.candidate_city_ids.is_none() {
            // The indexes start with the city, and a listing lies near its city.
            let margin = MAX_CITY_DISTANCE_KM / MIN_KM_PER_LATITUDE_DEGREE;
            sql.push(" AND city_id IN (SELECT id FROM cities WHERE cities.lat BETWEEN ");
            sql.push_bind(south - margin)
                .push(" AND ")
                .push_bind(north + margin)
                .push(")");
        }
    }
}

fn wrap_longitude(lng: f64) -> f64 {
    // A value in range is returned as it is, because the arithmetic would round it.
    if lng.abs() <= 180.0 {
        lng
    } else {
        (lng + 180.0).rem_euclid(360.0) - 180.0
    }
}
