//! Links uploads to records, and deletes the files that no record uses.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::MediaCategory;
use crate::{
    error::ApiResult,
    jobs::{Job, enqueue_job},
    state::AppState,
    validation::{FieldError, FieldErrorCode},
};

const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::days(1);
/// Keeps one removal job well within the job timeout.
const KEYS_PER_REMOVAL_JOB: usize = 50;

/// One field of a record that holds media keys.
#[derive(Clone, Copy)]
pub struct Attachment {
    pub owner_id: Uuid,
    pub category: MediaCategory,
    pub record_id: Uuid,
    /// The field's JSON name, for errors.
    pub field: &'static str,
}

/// Makes `keys` the field's only files and deletes its previous ones. Call it in the transaction
/// that writes the record, and with no keys when the record is deleted.
pub async fn replace_attachments(
    connection: &mut PgConnection,
    attachment: Attachment,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let attached_keys = sqlx::query_scalar!(
        "UPDATE media SET attached_to = $3
         WHERE key = ANY ($4) AND owner_id = $1 AND category = $2
           AND (attached_to IS NULL OR attached_to = $3)
         RETURNING key",
        attachment.owner_id,
        attachment.category as _,
        attachment.record_id,
        keys,
    )
    .fetch_all(&mut *connection)
    .await?;
    if let Some(&key) = keys.iter().find(|key| !attached_keys.contains(key)) {
        return Err(create_expired_error(key).into_api_error(attachment.field));
    }

    let released_keys = sqlx::query_scalar!(
        "DELETE FROM media WHERE category = $1 AND attached_to = $2 AND key <> ALL ($3)
         RETURNING key",
        attachment.category as _,
        attachment.record_id,
        keys,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(enqueue_file_removal(connection, &released_keys, now).await?)
}

/// Another user's key gets this error too, so that it reveals nothing about the file.
pub fn create_expired_error(key: Uuid) -> FieldError {
    let message =
        format!("names {key}, which is not an unused upload of the caller in this category");
    FieldError::new(FieldErrorCode::UploadExpired, message)
}

pub async fn delete_media(
    connection: &mut PgConnection,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM media WHERE key = ANY ($1)", keys)
        .execute(&mut *connection)
        .await?;
    enqueue_file_removal(connection, keys, now).await
}

/// Deletes every file that the user uploaded, attached or not.
pub async fn delete_user_media(
    connection: &mut PgConnection,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let keys = sqlx::query_scalar!(
        "DELETE FROM media WHERE owner_id = $1 RETURNING key",
        owner_id
    )
    .fetch_all(&mut *connection)
    .await?;
    enqueue_file_removal(connection, &keys, now).await
}

pub async fn delete_unattached_uploads(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let keys = sqlx::query_scalar!(
        "DELETE FROM media WHERE attached_to IS NULL AND created_at <= $1 RETURNING key",
        now - UNATTACHED_LIFETIME,
    )
    .fetch_all(&mut *transaction)
    .await?;
    enqueue_file_removal(&mut transaction, &keys, now).await?;
    transaction.commit().await
}

pub async fn enqueue_file_removal(
    connection: &mut PgConnection,
    keys: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    for chunk in keys.chunks(KEYS_PER_REMOVAL_JOB) {
        let keys = chunk.to_vec();
        enqueue_job(&mut *connection, &Job::DeleteFiles { keys }, now).await?;
    }
    Ok(())
}

/// The removal job. A file stays while it has a media row or is part of a report's copy, and the
/// deletion of the last of these enqueues its removal again.
pub async fn delete_unused_files(state: &AppState, keys: &[Uuid]) -> anyhow::Result<()> {
    let unused_keys = sqlx::query_scalar!(
        r#"SELECT file.key AS "key!" FROM unnest($1::uuid[]) AS file (key)
           WHERE NOT EXISTS (SELECT FROM media WHERE media.key = file.key)
             AND NOT EXISTS (SELECT FROM reports WHERE media_keys @> ARRAY[file.key])"#,
        keys,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(state.media_store.delete_objects(&unused_keys).await?)
}
