//! Reads and writes whole rows of the listings table.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    ListingStatus, ListingType,
    content::ListingContent,
    lifecycle::{Approval, ListingState},
};
use crate::{
    error::{ApiError, ApiResult},
    geo::Point,
    pagination::{Page, PageRequest},
};

/// A listing with its private fields. `detail` and `cards` decide what a viewer receives.
#[derive(Clone)]
pub struct ListingRecord {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub state: ListingState,
    pub content: ListingContent,
    pub approved_content: Option<ListingContent>,
    /// The centre of the pin's grid cell. The database derives it.
    pub approximate_point: Option<Point>,
    pub proof_decided_at: Option<DateTime<Utc>>,
    pub proof_checked: bool,
    pub reject_reason: Option<String>,
    pub listed_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl ListingRecord {
    /// Whether the listing has an item in the moderation queue.
    pub fn is_in_review(&self) -> bool {
        use ListingStatus::{Active, Paused, Pending};

        let has_new_proof = self.content.proof_key.is_some() && self.proof_decided_at.is_none();
        matches!(self.state.status, Pending | Active | Paused)
            && (!self.state.is_verified() || has_new_proof)
    }
}

/// Returns the listings in the order of `ids`, without those that do not exist.
pub async fn load_records(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ListingRecord>> {
    sqlx::query!(
        r#"SELECT id, owner_id, status AS "status: ListingStatus", approval AS "approval: Approval",
                  type AS "listing_type: ListingType", title, description, price_monthly, deposit,
                  currency, city_id, street, exact_address, exact_address_after_reply, place_ref,
                  lat, lng, approximate_lat, approximate_lng, university_ids, available_from,
                  available_until, furnished, bills_included, photo_keys, proof_key,
                  proof_decided_at, proof_checked, reject_reason, listed_at, created_at, updated_at,
                  approved_content AS "approved_content: Json<ListingContent>"
           FROM listings WHERE id = ANY ($1) ORDER BY array_position($1, id)"#,
        ids,
    )
    .map(|row| ListingRecord {
        id: row.id,
        owner_id: row.owner_id,
        state: ListingState {
            status: row.status,
            approval: row.approval,
        },
        content: ListingContent {
            listing_type: row.listing_type,
            title: row.title,
            description: row.description,
            price_monthly: row.price_monthly,
            deposit: row.deposit,
            currency: row.currency,
            city_id: row.city_id,
            street: row.street,
            exact_address: row.exact_address,
            exact_address_after_reply: row.exact_address_after_reply,
            place_ref: row.place_ref,
            lat: row.lat,
            lng: row.lng,
            university_ids: row.university_ids,
            available_from: row.available_from,
            available_until: row.available_until,
            furnished: row.furnished,
            bills_included: row.bills_included,
            photo_keys: row.photo_keys,
            proof_key: row.proof_key,
        },
        approved_content: row.approved_content.map(|json| json.0),
        approximate_point: row
            .approximate_lat
            .zip(row.approximate_lng)
            .map(|(lat, lng)| Point::new(lat, lng)),
        proof_decided_at: row.proof_decided_at,
        proof_checked: row.proof_checked,
        reject_reason: row.reject_reason,
        listed_at: row.listed_at,
        created_at: row.created_at,
        updated_at: row.updated_at,
    })
    .fetch_all(connection)
    .await
}

/// Locks the row until the transaction ends. Every write locks the listing before its queue item.
pub async fn lock_record(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<ListingRecord>> {
    sqlx::query!("SELECT FROM listings WHERE id = $1 FOR NO KEY UPDATE", id)
        .execute(&mut *connection)
        .await?;
    Ok(load_records(connection, &[id]).await?.pop())
}

pub async fn lock_owned_record(
    connection: &mut PgConnection,
    owner_id: Uuid,
    id: Uuid,
) -> ApiResult<ListingRecord> {
    lock_record(connection, id)
        .await?
        .filter(|listing| listing.owner_id == owner_id)
        .ok_or_else(|| ApiError::not_found("listing"))
}

/// Returns the id of the owner's listing with this `client_id`, or else of a new, empty draft.
pub async fn find_or_insert_draft(
    connection: &mut PgConnection,
    owner_id: Uuid,
    client_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    // The update changes nothing. It makes the statement return the existing row.
    sqlx::query_scalar!(
        "INSERT INTO listings (id, owner_id, client_id, verified_changed_at, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $4, $4)
         ON CONFLICT (owner_id, client_id) DO UPDATE SET updated_at = listings.updated_at
         RETURNING id",
        Uuid::new_v4(),
        owner_id,
        client_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_record(
    connection: &mut PgConnection,
    listing: &ListingRecord,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let content = &listing.content;
    sqlx::query!(
        "UPDATE listings SET
             updated_at = $2, status = $3, approval = $4,
             verified_changed_at = CASE WHEN verified = $5 THEN verified_changed_at ELSE $2 END,
             approved_content = $6, proof_decided_at = $7, proof_checked = $8, reject_reason = $9,
             listed_at = $10, type = $11, title = $12, description = $13, price_monthly = $14,
             deposit = $15, currency = $16, city_id = $17, street = $18, exact_address = $19,
             exact_address_after_reply = $20, place_ref = $21, lat = $22, lng = $23,
             university_ids = $24, available_from = $25, available_until = $26, furnished = $27,
             bills_included = $28, photo_keys = $29, proof_key = $30
         WHERE id = $1",
        listing.id,
        now,
        listing.state.status as _,
        listing.state.approval as _,
        listing.state.is_verified(),
        listing.approved_content.as_ref().map(Json) as _,
        listing.proof_decided_at,
        listing.proof_checked,
        listing.reject_reason,
        listing.listed_at,
        content.listing_type as _,
        content.title,
        content.description,
        content.price_monthly,
        content.deposit,
        content.currency,
        content.city_id,
        content.street,
        content.exact_address,
        content.exact_address_after_reply,
        content.place_ref,
        content.lat,
        content.lng,
        &content.university_ids,
        content.available_from,
        content.available_until,
        content.furnished,
        content.bills_included,
        &content.photo_keys,
        content.proof_key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_owned_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
    status: Option<ListingStatus>,
    page: &PageRequest<(DateTime<Utc>, Uuid)>,
) -> sqlx::Result<Page<Uuid>> {
    let (after_created_at, after_id) = page.after.unzip();
    let rows = sqlx::query!(
        "SELECT id, created_at FROM listings
         WHERE owner_id = $1 AND ($2::listing_status IS NULL OR status = $2)
           AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4)
         ORDER BY created_at DESC, id DESC LIMIT $5",
        owner_id,
        status as _,
        after_created_at,
        after_id.unwrap_or_default(),
        page.row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page
        .build_page(rows, |row| (row.created_at, row.id))
        .map(|row| row.id))
}
