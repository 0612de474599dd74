/// The mean radius of the Earth.
const EARTH_RADIUS_KM: f64 = 6371.0088;

/// How far from its city's centre an address may lie.
pub const MAX_CITY_DISTANCE_KM: f64 = 50.0;

/// The shortest that a degree of latitude is anywhere, rounded down.
pub const MIN_KM_PER_LATITUDE_DEGREE: f64 = 110.0;

/// A position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Point {
    pub lat: f64,
    pub lng: f64,
}

impl Point {
    pub fn new(lat: f64, lng: f64) -> Self {
        Self { lat, lng }
    }

    /// Returns the haversine distance.
    pub fn calculate_distance_km(self, other: Self) -> f64 {
        let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
        let latitude_factor = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let angle_haversine =
            haversine(other.lat - self.lat) + latitude_factor * haversine(other.lng - self.lng);
        2.0 * EARTH_RADIUS_KM * angle_haversine.min(1.0).sqrt().asin()
    }
}
