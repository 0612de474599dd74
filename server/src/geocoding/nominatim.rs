//! A client for <https://nominatim.org/release-docs/latest/api/Search/>.

use std::{collections::HashMap, time::Duration};

use reqwest::Client;
use serde::Deserialize;
use url::Url;

use super::types::GeocodedAddress;
use crate::{
    geo::{MAX_CITY_DISTANCE_KM, Point},
    universities::City,
};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(4);
const MAX_RESULT_COUNT: usize = 5;
const KM_PER_DEGREE_OF_LATITUDE: f64 = 111.0;

/// Which key holds an address part depends on how the place is tagged. The first one wins.
const STREET_KEYS: [&str; 5] = ["road", "pedestrian", "footway", "square", "place"];
const DISTRICT_KEYS: [&str; 5] = [
    "suburb",
    "city_district",
    "borough",
    "quarter",
    "neighbourhood",
];
const LOCALITY_KEYS: [&str; 5] = ["city", "town", "village", "municipality", "hamlet"];

#[derive(Deserialize)]
struct Place {
    lat: String,
    lon: String,
    osm_type: Option<String>,
    /// A number, or a string in older versions.
    osm_id: Option<serde_json::Value>,
    #[serde(default)]
    address: HashMap<String, String>,
}

/// Searches in the city itself, and if that finds nothing, in the towns around it.
pub async fn search_addresses(
    client: &Client,
    base_url: &Url,
    city: &City,
    query: &str,
) -> anyhow::Result<Vec<GeocodedAddress>> {
    let search = async {
        let query_in_city = format!("{query}, {}", city.name);
        let addresses = request_addresses(client, base_url, city, &query_in_city).await?;
        if addresses.is_empty() {
            return request_addresses(client, base_url, city, query).await;
        }
        Ok(addresses)
    };
    let result = tokio::time::timeout(REQUEST_TIMEOUT, search).await?;
    // The URL holds the address, which must not reach the log.
    Ok(result.map_err(reqwest::Error::without_url)?)
}

async fn request_addresses(
    client: &Client,
    base_url: &Url,
    city: &City,
    query: &str,
) -> reqwest::Result<Vec<GeocodedAddress>> {
    let mut url = base_url.clone();
    url.set_path(&format!("{}/search", base_url.path().trim_end_matches('/')));
    let request = client.get(url).query(&[
        ("q", query),
        ("format", "jsonv2"),
        ("addressdetails", "1"),
        ("countrycodes", &city.country.to_lowercase()),
        ("viewbox", &build_viewbox(city)),
        ("bounded", "1"),
        ("limit", &MAX_RESULT_COUNT.to_string()),
    ]);
    let places: Vec<Place> = request.send().await?.error_for_status()?.json().await?;

    let centre = Point::new(city.lat, city.lng);
    let is_near_city = |address: &GeocodedAddress| {
        centre.calculate_distance_km(Point::new(address.lat, address.lng)) <= MAX_CITY_DISTANCE_KM
    };
    Ok(places
        .into_iter()
        .filter_map(convert_place)
        .filter(is_near_city)
        .collect())
}

/// Returns `west,south,east,north`.
fn build_viewbox(city: &City) -> String {
    let lat_span = MAX_CITY_DISTANCE_KM / KM_PER_DEGREE_OF_LATITUDE;
    let lng_span = lat_span / city.lat.to_radians().cos();
    let (west, east) = (city.lng - lng_span, city.lng + lng_span);
    let (south, north) = (city.lat - lat_span, city.lat + lat_span);
    format!("{west:.4},{south:.4},{east:.4},{north:.4}")
}

/// Returns `None` for a place without a street, such as a district or a postcode.
fn convert_place(place: Place) -> Option<GeocodedAddress> {
    let find_part = |keys: &[&str]| keys.iter().find_map(|&key| place.address.get(key).cloned());
    let place_ref = place
        .osm_type
        .zip(place.osm_id)
        .map(|(osm_type, osm_id)| format!("{osm_type}/{}", osm_id.to_string().trim_matches('"')));
    Some(GeocodedAddress {
        street: find_part(&STREET_KEYS)?,
        house_number: find_part(&["house_number"]),
        postcode: find_part(&["postcode"]),
        district: find_part(&DISTRICT_KEYS),
        locality: find_part(&LOCALITY_KEYS),
        lat: place.lat.parse().ok()?,
        lng: place.lon.parse().ok()?,
        place_ref,
    })
}
