use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct City {
    pub id: Uuid,
    pub name: String,
    /// ISO 3166-1 alpha-2.
    pub country: String,
    pub lat: f64,
    pub lng: f64,
    /// ISO 4217.
    pub currency: String,
    /// The highest monthly rent of a listing, in hundredths of `currency`.
    pub price_cap: i64,
    /// IANA name.
    pub time_zone: String,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct University {
    pub id: Uuid,
    pub name: String,
    /// The name for cards, such as "RWTH Aachen".
    pub short_name: String,
    pub city: City,
    pub lat: f64,
    pub lng: f64,
    /// The domains whose addresses verify a student, with their subdomains.
    pub email_domains: Vec<String>,
}
