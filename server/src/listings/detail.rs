//! The full form of a listing, with the fields that its viewer may see.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ListingStatus, ListingType, ReferenceUniversity,
    access::{Access, ViewerRelation, load_viewer_relations},
    activity::{ListingActivity, load_activities},
    cards::UniversityDistance,
    lifecycle::ListingAction,
    records::{ListingRecord, load_records},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult},
    universities::{City, University, find_cities_by_ids, find_universities_by_ids},
    users::{PublicUser, find_public_users_by_ids},
};

/// Only a draft has null in a field that publishing requires. An optional field is omitted when
/// it has no value or the caller may not see it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    pub id: Uuid,
    owner_id: Uuid,
    owner: PublicUser,
    status: ListingStatus,
    verified: bool,
    /// Whether a moderator approved the address with a proof document.
    proof_checked: bool,
    saved: bool,
    #[serde(rename = "type")]
    #[schema(required)]
    listing_type: Option<ListingType>,
    #[schema(required)]
    title: Option<String>,
    #[schema(required)]
    description: Option<String>,
    #[schema(required)]
    price_monthly: Option<i64>,
    deposit: i64,
    #[schema(required)]
    currency: Option<String>,
    #[schema(required)]
    city_id: Option<Uuid>,
    #[schema(required)]
    city: Option<City>,
    /// Never has a house number.
    #[schema(required)]
    street: Option<String>,
    /// The pin if `isLocationExact`, and otherwise the centre of a grid cell of about 150 m.
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lng: Option<f64>,
    is_location_exact: bool,
    exact_address_after_reply: bool,
    university_ids: Vec<Uuid>,
    universities: Vec<University>,
    /// Null without a university within 100 km to measure from.
    #[schema(required)]
    distance: Option<UniversityDistance>,
    #[schema(required)]
    available_from: Option<NaiveDate>,
    #[schema(required)]
    available_until: Option<NaiveDate>,
    furnished: bool,
    bills_included: bool,
    photo_keys: Vec<Uuid>,
    created_at: DateTime<Utc>,
    /// What the caller can do with the listing. Empty unless the caller owns it.
    allowed_actions: Vec<ListingAction>,
    /// For the owner only.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    activity: Option<ListingActivity>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    exact_address: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    place_ref: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    proof_key: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    reject_reason: Option<String>,
    /// Whether the listing waits for a moderator. An active or paused one can, after an edit.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    is_in_review: Option<bool>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    updated_at: Option<DateTime<Utc>>,
}

/// Answers 404 for a listing that `viewer` may not see.
pub async fn load_listing(
    connection: &mut PgConnection,
    viewer: &CurrentUser,
    listing_id: Uuid,
    university_id: Option<Uuid>,
) -> ApiResult<Listing> {
    let records = load_records(connection, &[listing_id]).await?;
    let mut listings = present_listings(connection, viewer, &records, university_id).await?;
    listings.pop().ok_or_else(|| ApiError::not_found("listing"))
}

/// Returns the listings that `viewer` may see, in at most five queries. Distances are measured from
/// `university_id`, or else from the viewer's university.
pub async fn present_listings(
    connection: &mut PgConnection,
    viewer: &CurrentUser,
    records: &[ListingRecord],
    university_id: Option<Uuid>,
) -> sqlx::Result<Vec<Listing>> {
    let reference_id = university_id.or(viewer.university_id);
    let listing_ids: Vec<Uuid> = records.iter().map(|record| record.id).collect();
    let owner_ids: Vec<Uuid> = records.iter().map(|record| record.owner_id).collect();
    let owned_ids: Vec<Uuid> = records
        .iter()
        .filter(|record| record.owner_id == viewer.id)
        .map(|record| record.id)
        .collect();
    let city_ids: Vec<Uuid> = records
        .iter()
        .filter_map(|record| record.content.city_id)
        .collect();
    let university_ids: Vec<Uuid> = records
        .iter()
        .flat_map(|record| record.content.university_ids.iter().copied())
        .chain(reference_id)
        .collect();

    let relations = load_viewer_relations(&mut *connection, viewer.id, &listing_ids).await?;
    let related = RelatedRecords {
        owners: find_public_users_by_ids(&mut *connection, &owner_ids).await?,
        cities: find_cities_by_ids(&mut *connection, &city_ids).await?,
        universities: find_universities_by_ids(&mut *connection, &university_ids).await?,
        activities: load_activities(connection, &owned_ids).await?,
        reference_id,
    };
    let listings = records
        .iter()
        .filter_map(|record| present_listing(record, viewer, relations.get(&record.id)?, &related));
    Ok(listings.collect())
}

struct RelatedRecords {
    owners: Vec<PublicUser>,
    cities: Vec<City>,
    universities: Vec<University>,
    activities: HashMap<Uuid, ListingActivity>,
    reference_id: Option<Uuid>,
}

impl RelatedRecords {
    fn find_university(&self, id: Uuid) -> Option<&University> {
        self.universities
            .iter()
            .find(|university| university.id == id)
    }

    fn measure_distance(&self, record: &ListingRecord) -> Option<UniversityDistance> {
        let university = self.find_university(self.reference_id?)?;
        ReferenceUniversity::from(university).measure_distance(record.approximate_point?)
    }
}

fn present_listing(
    record: &ListingRecord,
    viewer: &CurrentUser,
    relation: &ViewerRelation,
    related: &RelatedRecords,
) -> Option<Listing> {
    let access = relation.get_access(viewer)?;
    let (is_exact, is_full) = (access != Access::Public, access == Access::Full);
    let content = record.content.clone();
    let (lat, lng) = if is_exact {
        (content.lat, content.lng)
    } else {
        record
            .approximate_point
            .map(|point| (point.lat, point.lng))
            .unzip()
    };
    let universities = content
        .university_ids
        .iter()
        .filter_map(|&id| related.find_university(id));
    let is_owner = record.owner_id == viewer.id;
    Some(Listing {
        id: record.id,
        owner_id: record.owner_id,
        owner: related
            .owners
            .iter()
            .find(|owner| owner.id == record.owner_id)?
            .clone(),
        status: record.state.status,
        verified: record.state.is_verified(),
        proof_checked: record.state.is_verified() && record.proof_checked,
        saved: relation.is_saved,
        listing_type: content.listing_type,
        title: content.title,
        description: content.description,
        price_monthly: content.price_monthly,
        deposit: content.deposit,
        currency: content.currency,
        city_id: content.city_id,
        city: related
            .cities
            .iter()
            .find(|city| Some(city.id) == content.city_id)
            .cloned(),
        street: content.street,
        lat,
        lng,
        is_location_exact: is_exact,
        exact_address_after_reply: content.exact_address_after_reply,
        universities: universities.cloned().collect(),
        university_ids: content.university_ids,
        distance: related.measure_distance(record),
        available_from: content.available_from,
        available_until: content.available_until,
        furnished: content.furnished,
        bills_included: content.bills_included,
        photo_keys: content.photo_keys,
        created_at: record.created_at,
        allowed_actions: if is_owner {
            record.state.list_allowed_actions()
        } else {
            Vec::new()
        },
        activity: related.activities.get(&record.id).copied(),
        exact_address: content.exact_address.filter(|_| is_exact),
        place_ref: content.place_ref.filter(|_| is_full),
        proof_key: content.proof_key.filter(|_| is_full),
        reject_reason: record.reject_reason.clone().filter(|_| is_full),
        is_in_review: is_full.then(|| record.is_in_review()),
        updated_at: is_full.then_some(record.updated_at),
    })
}
