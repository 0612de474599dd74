//! The short form of a listing for lists. It holds public fields only, whoever the viewer is.

use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ListingStatus, ListingType};
use crate::{geo::Point, universities::University};

/// A university further away than this says nothing about a listing's location.
const MAX_DISPLAYED_DISTANCE_KM: f64 = 100.0;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingCard {
    pub id: Uuid,
    pub owner_id: Uuid,
    /// `active` in search. A saved listing can also be `paused` or `rented`.
    pub status: ListingStatus,
    pub verified: bool,
    pub saved: bool,
    #[serde(rename = "type")]
    pub listing_type: ListingType,
    pub title: String,
    pub price_monthly: i64,
    pub currency: String,
    pub city_id: Uuid,
    pub city_name: String,
    pub street: String,
    /// The centre of a grid cell of about 150 m.
    pub lat: f64,
    pub lng: f64,
    pub available_from: NaiveDate,
    #[schema(required)]
    pub available_until: Option<NaiveDate>,
    pub furnished: bool,
    pub bills_included: bool,
    /// At least one. The first is the cover.
    pub photo_keys: Vec<Uuid>,
    /// Null without a university within 100 km to measure from.
    #[schema(required)]
    pub distance: Option<UniversityDistance>,
}

/// The distance from the university of the request's `universityId`, or else the caller's own.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UniversityDistance {
    university_id: Uuid,
    /// The university's short name.
    university_name: String,
    /// Rounded to 0.1.
    km: f64,
}

/// The university that distances are measured from.
pub struct ReferenceUniversity {
    pub id: Uuid,
    pub short_name: String,
    pub point: Point,
}

impl From<&University> for ReferenceUniversity {
    fn from(university: &University) -> Self {
        Self {
            id: university.id,
            short_name: university.short_name.clone(),
            point: Point::new(university.lat, university.lng),
        }
    }
}

impl ReferenceUniversity {
    pub fn measure_distance(&self, approximate_point: Point) -> Option<UniversityDistance> {
        let km = self.point.calculate_distance_km(approximate_point);
        (km <= MAX_DISPLAYED_DISTANCE_KM).then(|| UniversityDistance {
            university_id: self.id,
            university_name: self.short_name.clone(),
            km: (km * 10.0).round() / 10.0,
        })
    }
}

/// Returns the cards in the order of `listing_ids`, without listings that lack an approval. The
/// caller chooses ids that the viewer may see.
pub async fn load_cards(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    listing_ids: &[Uuid],
    university: Option<&ReferenceUniversity>,
) -> sqlx::Result<Vec<ListingCard>> {
    sqlx::query!(
        r#"SELECT l.id, owner_id, status AS "status: ListingStatus", verified,
                  type AS "listing_type!: ListingType", title AS "title!",
                  price_monthly AS "price_monthly!", l.currency AS "currency!",
                  city_id AS "city_id!", cities.name AS "city_name!",
                  street AS "street!", approximate_lat AS "lat!", approximate_lng AS "lng!",
                  available_from AS "available_from!", available_until, furnished, bills_included,
                  photo_keys,
                  EXISTS (
                      SELECT FROM saved_listings WHERE user_id = $1 AND listing_id = l.id
                  ) AS "saved!"
           FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN listings l ON l.id = requested.id
           JOIN cities ON cities.id = l.city_id
           WHERE approval <> 'missing'
           ORDER BY position"#,
        viewer_id,
        listing_ids,
    )
    .map(|row| ListingCard {
        id: row.id,
        owner_id: row.owner_id,
        status: row.status,
        verified: row.verified,
        saved: row.saved,
        listing_type: row.listing_type,
        title: row.title,
        price_monthly: row.price_monthly,
        currency: row.currency,
        city_id: row.city_id,
        city_name: row.city_name,
        street: row.street,
        lat: row.lat,
        lng: row.lng,
        available_from: row.available_from,
        available_until: row.available_until,
        furnished: row.furnished,
        bills_included: row.bills_included,
        photo_keys: row.photo_keys,
        distance: university
            .and_then(|university| university.measure_distance(Point::new(row.lat, row.lng))),
    })
    .fetch_all(executor)
    .await
}
