use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use super::{commands::replace_files, content::ListingContent, records};
use crate::error::ApiResult;

const PROOF_RETENTION: TimeDelta = TimeDelta::days(30);

/// Deletes each proof 30 days after the last decision on it, unless its listing is in review again.
pub async fn delete_expired_proofs(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    let cutoff = now - PROOF_RETENTION;
    let listing_ids = sqlx::query_scalar!(
        "SELECT id FROM listings WHERE proof_key IS NOT NULL AND proof_decided_at <= $1",
        cutoff,
    )
    .fetch_all(pool)
    .await?;

    for listing_id in listing_ids {
        let mut transaction = pool.begin().await?;
        // The lister may have replaced the proof since the query above.
        if let Some(mut listing) = records::lock_record(&mut transaction, listing_id).await?
            && listing
                .proof_decided_at
                .is_some_and(|decided_at| decided_at <= cutoff)
            && !listing.is_in_review()
        {
            let content = ListingContent {
                proof_key: None,
                ..listing.content.clone()
            };
            replace_files(&mut transaction, &listing, &content, now).await?;
            listing.content = content;
            records::update_record(&mut transaction, &listing, listing.updated_at).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}
