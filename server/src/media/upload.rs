//! Reads the multipart body of `POST /media` and stores its file.

use axum::{
    extract::{
        Multipart,
        multipart::{Field, MultipartError},
    },
    http::StatusCode,
};
use futures_util::future::try_join_all;
use serde::{Deserialize, de::IntoDeserializer};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    MediaCategory,
    images::{ImageProcessingError, process_image},
    storage::Variant,
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
    validation::{FieldError, FieldErrorCode},
};

const MAX_PHOTO_BYTES: usize = 5 * 1024 * 1024;
const MAX_PROOF_BYTES: usize = 10 * 1024 * 1024;
const MAX_CATEGORY_BYTES: usize = 64;
/// The largest file, with room for the multipart framing.
pub const MAX_BODY_BYTES: usize = MAX_PROOF_BYTES + 16 * 1024;
const PDF_SIGNATURE: &[u8] = b"%PDF-";

/// `category` must precede `file`, because it decides the size limit.
#[derive(ToSchema)]
pub struct UploadForm {
    category: MediaCategory,
    /// A JPEG or PNG of at most 5 MB. A proof may also be a PDF, and may have 10 MB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

/// Stops reading as soon as the file exceeds the limit of its category.
pub async fn read_upload_form(mut multipart: Multipart) -> ApiResult<UploadForm> {
    let category_part = read_part(&mut multipart, "category", MAX_CATEGORY_BYTES).await?;
    let category = parse_category(&String::from_utf8_lossy(&category_part))?;
    let max_bytes = match category {
        MediaCategory::Proof => MAX_PROOF_BYTES,
        _ => MAX_PHOTO_BYTES,
    };
    let file = read_part(&mut multipart, "file", max_bytes).await?;
    Ok(UploadForm { category, file })
}

async fn read_part(multipart: &mut Multipart, name: &str, max_bytes: usize) -> ApiResult<Vec<u8>> {
    let part = multipart
        .next_field()
        .await
        .map_err(convert_multipart_error)?;
    let Some(mut part) = part.filter(|part: &Field| part.name() == Some(name)) else {
        let message = "is required; send the part category and then the part file";
        return Err(FieldError::new(FieldErrorCode::Required, message).into_api_error(name));
    };
    let mut content = Vec::new();
    while let Some(chunk) = part.chunk().await.map_err(convert_multipart_error)? {
        if content.len() + chunk.len() > max_bytes {
            let message = format!("{name} must be at most {max_bytes} bytes");
            return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
        }
        content.extend_from_slice(&chunk);
    }
    Ok(content)
}

fn parse_category(value: &str) -> ApiResult<MediaCategory> {
    MediaCategory::deserialize(value.into_deserializer()).map_err(
        |error: serde::de::value::Error| {
            FieldError::new(FieldErrorCode::Invalid, format!("is invalid: {error}"))
                .into_api_error("category")
        },
    )
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
        let message = format!("body must be at most {MAX_BODY_BYTES} bytes");
        return ApiError::new(ErrorCode::PayloadTooLarge, message);
    }
    ApiError::new(ErrorCode::MalformedRequest, error.body_text())
}

/// Returns the key of the new, unattached upload.
pub async fn store_upload(state: &AppState, owner_id: Uuid, form: UploadForm) -> ApiResult<Uuid> {
    let UploadForm { category, file } = form;
    let is_pdf = category == MediaCategory::Proof && file.starts_with(PDF_SIGNATURE);
    let (objects, perceptual_hash) = if is_pdf {
        (vec![(Variant::Pdf, file)], None)
    } else {
        let image = state
            .cpu_pool
            .run_task(move || process_image(&file))
            .await??;
        let objects = image
            .sizes
            .into_iter()
            .map(|(size, jpeg)| (Variant::Image(size), jpeg));
        (objects.collect(), image.perceptual_hash)
    };

    // The row comes first, so that the removal of unattached uploads also finds partial writes.
    let key = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO media (key, owner_id, category, is_pdf, perceptual_hash, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        key,
        owner_id,
        category as _,
        is_pdf,
        perceptual_hash.filter(|_| category == MediaCategory::Listing),
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    let writes = objects
        .into_iter()
        .map(|(variant, content)| state.media_store.write_object(key, variant, content));
    try_join_all(writes)
        .await
        .map_err(|error| ApiError::unavailable("media storage", error))?;
    Ok(key)
}

impl From<ImageProcessingError> for ApiError {
    fn from(error: ImageProcessingError) -> Self {
        let code = match error {
            ImageProcessingError::Unreadable(_) => ErrorCode::UnsupportedMediaType,
            ImageProcessingError::TooManyPixels { .. } => ErrorCode::PayloadTooLarge,
            ImageProcessingError::Internal(cause) => return Self::internal(cause),
        };
        Self::new(code, error.to_string())
    }
}
