//! What a moderator sees of a listing, and what a decision does to it.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Listing,
    commands::save_transition,
    content::{ListingContent, ReviewedField},
    detail::present_listings,
    lifecycle::ListingEvent,
    records,
    risk::{RiskSignal, load_risk_signals},
};
use crate::{
    auth::CurrentUser,
    error::ApiResult,
    moderation::verifications::{self, Decision, Verification},
    notifications::{Notification, enqueue_push_and_mail},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingReview {
    /// With the exact address and the proof.
    listing: Listing,
    /// Whether `listing.proofKey` is a PDF and not an image.
    is_proof_pdf: bool,
    /// The listing at its last approval, or null if it has never been approved. The photos that
    /// have been removed since can no longer be loaded.
    #[schema(required)]
    approved_content: Option<ListingContent>,
    /// What differs from `approvedContent`.
    changed_fields: Vec<ReviewedField>,
    risk_signals: Vec<RiskSignal>,
}

/// Returns the reviews by listing id.
pub async fn load_listing_reviews(
    connection: &mut PgConnection,
    moderator: &CurrentUser,
    listing_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, ListingReview>> {
    let records = records::load_records(connection, listing_ids).await?;
    let listings = present_listings(connection, moderator, &records, None).await?;
    let mut risk_signals = load_risk_signals(connection, &records).await?;
    let pdf_keys = sqlx::query_scalar!(
        "SELECT key FROM media WHERE attached_to = ANY ($1) AND is_pdf",
        listing_ids,
    )
    .fetch_all(connection)
    .await?;
    let reviews = listings.into_iter().filter_map(|listing| {
        let record = records.iter().find(|record| record.id == listing.id)?;
        let approved_content = record.approved_content.clone();
        let changed_fields = approved_content
            .as_ref()
            .map(|approved| record.content.list_changed_fields(approved))
            .unwrap_or_default();
        let is_proof_pdf = record
            .content
            .proof_key
            .is_some_and(|key| pdf_keys.contains(&key));
        let review = ListingReview {
            listing,
            is_proof_pdf,
            approved_content,
            changed_fields,
            risk_signals: risk_signals.remove(&record.id).unwrap_or_default(),
        };
        Some((record.id, review))
    });
    Ok(reviews.collect())
}

pub async fn decide_listing(
    connection: &mut PgConnection,
    verification: &Verification,
    reviewer_id: Uuid,
    decision: &Decision,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // With the listing locked, no edit can supersede the item between the check and the write.
    let previous = records::lock_record(connection, verification.subject_id)
        .await?
        .ok_or_else(verifications::create_outdated_error)?;
    verifications::record_decision(connection, verification.id, reviewer_id, decision, now).await?;

    let mut listing = previous.clone();
    let has_proof = listing.content.proof_key.is_some();
    listing.proof_decided_at = has_proof.then_some(now);
    let event = match decision {
        Decision::Approve => {
            listing.approved_content = Some(listing.content.clone());
            listing.proof_checked |= has_proof;
            ListingEvent::Approve
        }
        Decision::Reject { reason } => {
            listing.reject_reason = Some(reason.clone());
            listing.proof_checked = false;
            ListingEvent::Reject
        }
    };
    save_transition(connection, &previous, listing, event, now).await?;

    let notification = Notification::ListingStatus {
        listing_id: previous.id,
    };
    Ok(enqueue_push_and_mail(connection, previous.owner_id, notification, now).await?)
}

/// Rejects a reported listing, if it still exists. Its owner can edit it and ask for a new review.
pub async fn remove_listing(
    connection: &mut PgConnection,
    listing_id: Uuid,
    reason: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let Some(previous) = records::lock_record(connection, listing_id).await? else {
        return Ok(());
    };
    let mut listing = previous.clone();
    listing.reject_reason = Some(reason.to_owned());
    listing.proof_checked = false;
    listing.proof_decided_at = listing.content.proof_key.map(|_| now);
    save_transition(connection, &previous, listing, ListingEvent::Remove, now).await
}
