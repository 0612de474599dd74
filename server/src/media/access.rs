//! Who may read a file. This depends on the record that the file is attached to.

use sqlx::PgPool;
use uuid::Uuid;

use super::{MediaCategory, types::Media};
use crate::{auth::CurrentUser, chat, listings, roommates};

/// Returns `None` both for an unknown key and for a file that `viewer` may not read.
pub async fn find_readable_media(
    pool: &PgPool,
    viewer: &CurrentUser,
    key: Uuid,
) -> sqlx::Result<Option<Media>> {
    let media = sqlx::query_as!(
        Media,
        r#"SELECT owner_id, category AS "category: MediaCategory", is_pdf, attached_to
           FROM media WHERE key = $1"#,
        key,
    )
    .fetch_optional(pool)
    .await?;
    match media {
        Some(media) if can_read_media(pool, viewer, &media).await? => Ok(Some(media)),
        _ => Ok(None),
    }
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
