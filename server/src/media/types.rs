use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// What an upload is for. It can be attached only to a record of this kind.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "media_category", rename_all = "lowercase")]
pub enum MediaCategory {
    Listing,
    Profile,
    Avatar,
    Message,
    Proof,
}

/// `full` is at most 1600 px on the long edge, `card` at most 1000 px wide, and `thumbnail` at most
/// 288 px on the short edge.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ImageSize {
    #[default]
    Full,
    Card,
    Thumbnail,
}

#[derive(Serialize, ToSchema)]
pub struct UploadResponse {
    pub key: Uuid,
}

pub struct Media {
    pub owner_id: Uuid,
    pub category: MediaCategory,
    pub is_pdf: bool,
    pub attached_to: Option<Uuid>,
}
