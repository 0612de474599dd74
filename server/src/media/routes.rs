use axum::{
    extract::{DefaultBodyLimit, Multipart, State, multipart::MultipartRejection},
    http::{HeaderName, StatusCode, header},
    response::IntoResponse,
};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{
    router::{OpenApiRouter, UtoipaMethodRouterExt},
    routes,
};
use uuid::Uuid;

use super::{
    ImageSize,
    access::{ReadableFile, find_readable_file},
    storage::Variant,
    types::UploadResponse,
    upload::{MAX_BODY_BYTES, UploadForm, read_upload_form, store_upload},
};
use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Json, Path, Query},
    rate_limits::{RateLimit, enforce_rate_limit},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media).layer(DefaultBodyLimit::max(MAX_BODY_BYTES)))
        .routes(routes!(download_media))
}

/// Stores a file. Unless a record uses its key within a day, it is deleted.
#[utoipa::path(post, path = "/media", tag = "media", request_body(content = UploadForm, content_type = "multipart/form-data"), responses((status = CREATED, body = UploadResponse)))]
async fn upload_media(
    State(state): State<AppState>,
    user: CurrentUser,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<UploadResponse>)> {
    let multipart = multipart
        .map_err(|rejection| ApiError::new(ErrorCode::MalformedRequest, rejection.body_text()))?;
    enforce_rate_limit(&state.pool, &state, RateLimit::UPLOADS, user.id).await?;
    let form = read_upload_form(multipart).await?;
    let key = store_upload(&state, user.id, form).await?;
    Ok((StatusCode::CREATED, Json(UploadResponse { key })))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DownloadQuery {
    /// The default is `full`. A PDF has no sizes.
    size: Option<ImageSize>,
}

/// Returns a file if the caller may see the record that it is attached to.
#[utoipa::path(get, path = "/media/{key}", tag = "media", params(("key" = Uuid, Path), DownloadQuery), responses((status = OK, content(("image/jpeg"), ("application/pdf")))))]
async fn download_media(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(key): Path<Uuid>,
    Query(query): Query<DownloadQuery>,
) -> ApiResult<impl IntoResponse> {
    let file = find_readable_file(&state.pool, &user, key).await?;
    let file = file.ok_or_else(|| ApiError::not_found("media"))?;
    let variant = if file.is_pdf {
        Variant::Pdf
    } else {
        Variant::Image(query.size.unwrap_or_default())
    };
    let content = state.media_store.read_object(key, variant).await;
    let content = content.map_err(|error| ApiError::unavailable("media storage", error))?;
    Ok((build_download_headers(&file), content))
}

fn build_download_headers(file: &ReadableFile) -> [(HeaderName, &'static str); 6] {
    let (content_type, disposition) = if file.is_pdf {
        ("application/pdf", "attachment; filename=\"proof.pdf\"")
    } else {
        ("image/jpeg", "inline")
    };
    // The content of a key never changes, but the right to read it can end.
    let cache_control = if file.is_confidential {
        "no-store"
    } else {
        "private, max-age=86400, immutable"
    };
    [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_DISPOSITION, disposition),
        (header::CACHE_CONTROL, cache_control),
        (header::VARY, "authorization"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; sandbox",
        ),
    ]
}
