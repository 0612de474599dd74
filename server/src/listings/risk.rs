//! Risk signals: what a moderator is shown, and which edits they send back to the queue.

use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    content::ListingContent,
    lifecycle::{Approval, ReviewRequirement},
    records::ListingRecord,
};
use crate::scams::{WordingMatch, find_wording_matches};

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum RiskSignal {
    ReusedPhoto(ReusedPhoto),
    /// The rent is under half the median for the listing's type in its city.
    #[serde(rename_all = "camelCase")]
    LowRent {
        median_price: i64,
    },
    Wording(WordingMatch),
}

/// A photo that another account uploaded first, for a listing that is not a draft.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReusedPhoto {
    photo_key: Uuid,
    other_photo_key: Uuid,
    other_listing_id: Uuid,
    other_listing_title: String,
}

/// Returns the signals of each listing by its id, in two queries.
pub async fn load_risk_signals(
    connection: &mut PgConnection,
    records: &[ListingRecord],
) -> sqlx::Result<HashMap<Uuid, Vec<RiskSignal>>> {
    let ids: Vec<Uuid> = records.iter().map(|record| record.id).collect();
    let median_prices = load_median_prices(connection, &ids).await?;
    let mut signals: HashMap<Uuid, Vec<RiskSignal>> = HashMap::new();
    for (listing_id, photo) in find_reused_photos(connection, &ids).await? {
        let listing_signals = signals.entry(listing_id).or_default();
        listing_signals.push(RiskSignal::ReusedPhoto(photo));
    }
    for record in records {
        let listing_signals = signals.entry(record.id).or_default();
        if let Some(&median_price) = median_prices.get(&record.id)
            && has_low_rent(&record.content, median_price)
        {
            listing_signals.push(RiskSignal::LowRent { median_price });
        }
        let wording_matches = find_listing_wording(&record.content);
        listing_signals.extend(wording_matches.into_iter().map(RiskSignal::Wording));
    }
    Ok(signals)
}

/// Returns the review that replacing the content of `previous` with `content` causes.
pub async fn determine_review_requirement(
    connection: &mut PgConnection,
    previous: &ListingRecord,
    content: &ListingContent,
) -> sqlx::Result<ReviewRequirement> {
    if previous.state.approval == Approval::Missing {
        return Ok(ReviewRequirement::None);
    }
    // New photos, a new city and a new type need a review before listing with or without a signal.
    let requirement = content.get_review_requirement(&previous.content);
    if requirement == ReviewRequirement::WhileListed
        && (adds_wording(&previous.content, content)
            || adds_low_rent(connection, previous, content).await?)
    {
        return Ok(ReviewRequirement::BeforeListing);
    }
    Ok(requirement)
}

fn adds_wording(previous: &ListingContent, content: &ListingContent) -> bool {
    let previous_matches = find_listing_wording(previous);
    find_listing_wording(content).iter().any(|current| {
        previous_matches
            .iter()
            .all(|known| known.category != current.category)
    })
}

async fn adds_low_rent(
    connection: &mut PgConnection,
    previous: &ListingRecord,
    content: &ListingContent,
) -> sqlx::Result<bool> {
    if content.price_monthly >= previous.content.price_monthly {
        return Ok(false);
    }
    let median_prices = load_median_prices(connection, &[previous.id]).await?;
    Ok(median_prices.get(&previous.id).is_some_and(|&median| {
        has_low_rent(content, median) && !has_low_rent(&previous.content, median)
    }))
}

fn has_low_rent(content: &ListingContent, median_price: i64) -> bool {
    content
        .price_monthly
        .is_some_and(|price| price * 2 < median_price)
}

fn find_listing_wording(content: &ListingContent) -> Vec<WordingMatch> {
    let texts = [&content.title, &content.description].map(|text| text.as_deref().unwrap_or(""));
    find_wording_matches(&texts.join("\n"))
}

/// A listing's own rent is not part of its median. Only approved rents count, so the other
/// listings of one city and type share one calculation.
async fn load_median_prices(
    connection: &mut PgConnection,
    listing_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, i64>> {
    let rows = sqlx::query!(
        r#"SELECT unnest(ids) AS "id!", median::bigint AS "median_price!"
           FROM (
               SELECT city_id, type, CASE WHEN approval = 'current' THEN id END AS excluded_id,
                      array_agg(id) AS ids
               FROM listings WHERE id = ANY ($1) GROUP BY 1, 2, 3
           ) AS groups, calculate_rent_percentiles(city_id, type, excluded_id)"#,
        listing_ids,
    )
    .map(|row| (row.id, row.median_price))
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().collect())
}

/// Returns each reused photo with the id of its listing and with its earliest other use.
async fn find_reused_photos(
    connection: &mut PgConnection,
    listing_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, ReusedPhoto)>> {
    sqlx::query!(
        r#"SELECT photo.attached_to AS "listing_id!", photo.key, original.key AS "other_key!",
                  original.id AS "other_id!", original.title AS "other_title!"
           FROM media photo, LATERAL (
               SELECT other.key, listings.id, listings.title
               FROM list_similar_photos(photo.perceptual_hash) other
               JOIN listings ON listings.id = other.attached_to AND listings.status <> 'draft'
               WHERE other.owner_id <> photo.owner_id AND other.created_at <= photo.created_at
               ORDER BY other.created_at LIMIT 1
           ) original
           WHERE photo.attached_to = ANY ($1) AND photo.perceptual_hash IS NOT NULL
           ORDER BY photo.created_at, photo.key"#,
        listing_ids,
    )
    .map(|row| {
        let photo = ReusedPhoto {
            photo_key: row.key,
            other_photo_key: row.other_key,
            other_listing_id: row.other_id,
            other_listing_title: row.other_title,
        };
        (row.listing_id, photo)
    })
    .fetch_all(connection)
    .await
}
