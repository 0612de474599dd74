//! Who may read a file. This depends on the record that the file is attached to.

use sqlx::PgPool;
use uuid::Uuid;

use super::{MediaCategory, types::Media};
use crate::{auth::CurrentUser, chat, listings, reports, roommates};

pub struct ReadableFile {
    pub is_pdf: bool,
    /// A proof, or an image that only a report shows. No cache may keep it.
    pub is_confidential: bool,
}

/// Returns `None` both for an unknown key and for a file that `viewer` may not read.
pub async fn find_readable_file(
    pool: &PgPool,
    viewer: &CurrentUser,
    key: Uuid,
) -> sqlx::Result<Option<ReadableFile>> {
    let media = sqlx::query_as!(
        Media,
        r#"SELECT owner_id, category AS "category: MediaCategory", is_pdf, attached_to
           FROM media WHERE key = $1"#,
        key,
    )
    .fetch_optional(pool)
    .await?;
    if let Some(media) = media
        && can_read_media(pool, viewer, &media).await?
    {
        return Ok(Some(ReadableFile {
            is_pdf: media.is_pdf,
            is_confidential: media.category == MediaCategory::Proof,
        }));
    }
    let is_evidence = reports::can_view_evidence_image(pool, viewer, key).await?;
    Ok(is_evidence.then_some(ReadableFile {
        is_pdf: false,
        is_confidential: true,
    }))
}

async fn can_read_media(pool: &PgPool, viewer: &CurrentUser, media: &Media) -> sqlx::Result<bool> {
    if media.owner_id == viewer.id && media.category != MediaCategory::Proof {
        return Ok(true);
    }
    let Some(record_id) = media.attached_to else {
        return Ok(false);
    };
    match media.category {
        MediaCategory::Avatar => Ok(true),
        MediaCategory::Proof => Ok(viewer.is_moderator()),
        MediaCategory::Listing => listings::can_view_listing(pool, viewer, record_id).await,
        MediaCategory::Message => chat::is_conversation_member(pool, viewer.id, record_id).await,
        MediaCategory::Profile => roommates::can_view_photos(pool, viewer.id, record_id).await,
    }
}
