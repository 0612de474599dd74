//! The lister's writes. Each runs in the caller's transaction.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    ListingStatus,
    content::{ListingContent, ReviewedField},
    lifecycle::{ListingAction, ListingEvent},
    patch::ListingPatch,
    records::{self, ListingRecord},
    risk::determine_review_requirement,
    validation::{validate_edit, validate_publication},
};
use crate::{
    chat,
    error::ApiResult,
    jobs::{Job, enqueue_job},
    media::{self, Attachment, MediaCategory},
    moderation::verifications::{self, SubjectType},
    viewings,
};

pub async fn edit_listing(
    connection: &mut PgConnection,
    owner_id: Uuid,
    listing_id: Uuid,
    patch: ListingPatch,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let previous = records::lock_owned_record(connection, owner_id, listing_id).await?;
    let content = validate_edit(connection, &previous, patch, now).await?;
    if content == previous.content {
        return Ok(());
    }
    replace_files(connection, &previous, &content, now).await?;

    let changed_fields = content.list_changed_fields(&previous.content);
    let mut listing = ListingRecord {
        content,
        ..previous.clone()
    };
    if changed_fields.contains(&ReviewedField::Proof) {
        listing.proof_decided_at = None;
    }
    if changed_fields.contains(&ReviewedField::Address) {
        listing.proof_checked = false;
    }
    let requirement = determine_review_requirement(connection, &previous, &listing.content).await?;
    let event = ListingEvent::Edit(requirement);
    save_transition(connection, &previous, listing, event, now).await
}

pub async fn perform_action(
    connection: &mut PgConnection,
    owner_id: Uuid,
    listing_id: Uuid,
    action: ListingAction,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let previous = records::lock_owned_record(connection, owner_id, listing_id).await?;
    let mut listing = previous.clone();
    if action == ListingAction::Publish {
        validate_publication(connection, &previous, now).await?;
        listing.reject_reason = None;
    }
    if action == ListingAction::MarkRented {
        listing.listed_at = None;
    }
    save_transition(
        connection,
        &previous,
        listing,
        ListingEvent::Action(action),
        now,
    )
    .await
}

/// Stores `listing` in the state that `event` leads to, and brings the moderation queue in line.
/// Every change of a status passes through here.
pub async fn save_transition(
    connection: &mut PgConnection,
    previous: &ListingRecord,
    mut listing: ListingRecord,
    event: ListingEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    listing.state = previous.state.apply_event(event)?;
    if listing.state.status == ListingStatus::Active && listing.listed_at.is_none() {
        listing.listed_at = Some(now);
        let job = Job::MatchSavedSearches {
            listing_id: listing.id,
        };
        enqueue_job(&mut *connection, &job, now).await?;
    }
    records::update_record(connection, &listing, now).await?;
    if listing.state.status != previous.state.status {
        inform_enquirers(connection, &listing, now).await?;
    }

    if !listing.is_in_review() {
        verifications::withdraw_verification(connection, SubjectType::Listing, listing.id).await?;
    } else if !previous.is_in_review() || listing.content != previous.content {
        verifications::submit_verification(
            connection,
            SubjectType::Listing,
            listing.id,
            listing.owner_id,
            now,
        )
        .await?;
    }
    Ok(())
}

/// Ends the viewings of a listing that has just become rented or rejected.
async fn inform_enquirers(
    connection: &mut PgConnection,
    listing: &ListingRecord,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let status = listing.state.status;
    if matches!(status, ListingStatus::Rented | ListingStatus::Rejected) {
        viewings::cancel_listing_viewings(connection, listing.id, now).await?;
    }
    if status == ListingStatus::Rented {
        chat::announce_rented_listing(connection, listing.owner_id, listing.id, now).await?;
    }
    Ok(())
}

/// Deletes the listing with its files, saves and queue item.
pub async fn delete_owned_listing(
    connection: &mut PgConnection,
    owner_id: Uuid,
    listing_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let listing = records::lock_owned_record(connection, owner_id, listing_id).await?;
    replace_files(connection, &listing, &ListingContent::default(), now).await?;
    verifications::withdraw_verification(connection, SubjectType::Listing, listing_id).await?;
    viewings::cancel_listing_viewings(connection, listing_id, now).await?;
    sqlx::query!("DELETE FROM listings WHERE id = $1", listing_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Attaches the files of `content` to the listing, and deletes those that it no longer names.
pub async fn replace_files(
    connection: &mut PgConnection,
    listing: &ListingRecord,
    content: &ListingContent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let photos = Attachment {
        owner_id: listing.owner_id,
        category: MediaCategory::Listing,
        record_id: listing.id,
        field: "photoKeys",
    };
    let proof = Attachment {
        category: MediaCategory::Proof,
        field: "proofKey",
        ..photos
    };
    media::replace_attachments(connection, photos, &content.photo_keys, now).await?;
    media::replace_attachments(connection, proof, content.proof_key.as_slice(), now).await
}
