//! Who may see a listing, and who may see its exact address.

use std::collections::HashMap;

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::{ListingStatus, lifecycle::Approval};
use crate::auth::CurrentUser;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Access {
    /// The street and the approximate point.
    Public,
    /// Also the exact address and point.
    ExactAddress,
    /// Every field: the owner, and a moderator while the listing is in review.
    Full,
}

/// How one viewer relates to one listing.
pub struct ViewerRelation {
    listing_id: Uuid,
    owner_id: Uuid,
    status: ListingStatus,
    approval: Approval,
    is_in_review: bool,
    is_owner_hidden: bool,
    /// Whether the viewer has written to the owner about the listing.
    has_enquired: bool,
    /// Whether the listing is on the shortlist of one of the viewer's matches.
    is_shortlisted: bool,
    /// Whether the owner has shared the exact address with the viewer.
    is_address_shared: bool,
    pub is_saved: bool,
}

impl ViewerRelation {
    /// Returns `None` if the listing must answer 404.
    pub fn get_access(&self, viewer: &CurrentUser) -> Option<Access> {
        self.decide_access(viewer.id, viewer.is_moderator())
    }

    pub fn decide_access(&self, viewer_id: Uuid, is_moderator: bool) -> Option<Access> {
        if self.owner_id == viewer_id || (is_moderator && self.is_in_review) {
            return Some(Access::Full);
        }
        // A paused or rented listing stays readable for those who have kept it or written about it.
        let is_kept = self.is_saved || self.is_shortlisted;
        let is_offered = self.status == ListingStatus::Active || is_kept || self.has_enquired;
        let is_public = is_offered && self.approval != Approval::Missing && !self.is_owner_hidden;
        let is_moderated = is_moderator && self.status != ListingStatus::Draft;
        match (is_public || is_moderated, self.is_address_shared) {
            (false, _) => None,
            (true, false) => Some(Access::Public),
            (true, true) => Some(Access::ExactAddress),
        }
    }
}

/// Returns the relations by listing id.
pub async fn load_viewer_relations(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    listing_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, ViewerRelation>> {
    let relations = sqlx::query_as!(
        ViewerRelation,
        r#"SELECT listings.id AS listing_id, owner_id, status AS "status: _", approval AS "approval: _",
                  EXISTS (
                      SELECT FROM verifications
                      WHERE subject_type = 'listing' AND subject_id = listings.id
                        AND verifications.status = 'pending'
                  ) AS "is_in_review!",
                  EXISTS (
                      SELECT FROM list_hidden_users($1) WHERE user_id = listings.owner_id
                  ) AS "is_owner_hidden!",
                  enquiry.id IS NOT NULL AS "has_enquired!",
                  EXISTS (
                      SELECT FROM shortlist_entries JOIN matches ON matches.id = match_id
                      WHERE listing_id = listings.id AND $1 IN (first_user_id, second_user_id)
                  ) AS "is_shortlisted!",
                  -- As an EXISTS, this could read all of the viewer's conversations.
                  (
                      SELECT is_open AND (NOT exact_address_after_reply OR EXISTS (
                          SELECT FROM messages
                          WHERE conversation_id = enquiry.id AND sender_id = owner_id
                            -- The notice to all enquirers is not a reply.
                            AND event IS DISTINCT FROM 'listing_rented'
                      ))
                      FROM visible_conversations WHERE conversation_id = enquiry.id AND user_id = $1
                  ) IS TRUE AS "is_address_shared!",
                  EXISTS (
                      SELECT FROM saved_listings WHERE user_id = $1 AND listing_id = listings.id
                  ) AS "is_saved!"
           FROM listings
           LEFT JOIN conversations enquiry
               ON enquiry.listing_id = listings.id AND enquirer_id = $1 AND last_sequence > 0
           WHERE listings.id = ANY ($2)"#,
        viewer_id,
        listing_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(relations
        .into_iter()
        .map(|relation| (relation.listing_id, relation))
        .collect())
}

pub async fn can_view_listing(
    pool: &PgPool,
    viewer: &CurrentUser,
    listing_id: Uuid,
) -> sqlx::Result<bool> {
    let relations = load_viewer_relations(pool, viewer.id, &[listing_id]).await?;
    Ok(relations
        .values()
        .any(|relation| relation.get_access(viewer).is_some()))
}
