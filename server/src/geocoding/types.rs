use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GeocodeRequest {
    pub city_id: Uuid,
    /// The street and house number, as typed.
    #[schema(max_length = 200)]
    pub query: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GeocodeResponse {
    /// Up to five addresses within 50 km of the city, best first.
    pub items: Vec<GeocodedAddress>,
    /// False if no geocoder is configured, or it failed or did not answer within 4 seconds.
    pub is_available: bool,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GeocodedAddress {
    /// The street without a number.
    pub street: String,
    /// Null if only the street was found.
    #[schema(required)]
    pub house_number: Option<String>,
    #[schema(required)]
    pub postcode: Option<String>,
    #[schema(required)]
    pub district: Option<String>,
    /// The city, town or village, which can be a suburb of the requested city.
    #[schema(required)]
    pub locality: Option<String>,
    pub lat: f64,
    pub lng: f64,
    /// The OpenStreetMap object, such as `way/15976890`.
    #[schema(required)]
    pub place_ref: Option<String>,
}
