use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[schema(as = ReportTargetType)]
#[sqlx(type_name = "report_target_type", rename_all = "lowercase")]
pub enum TargetType {
    Listing,
    User,
    Message,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_reason", rename_all = "lowercase")]
pub enum ReportReason {
    Scam,
    Inaccurate,
    Unavailable,
    Impersonation,
    Harassment,
    Discrimination,
    Inappropriate,
    Spam,
    Other,
}

/// `remove` takes a listing out of search as rejected, erases a message, or erases a user's avatar,
/// bio and profile photos.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ReportResolution {
    Dismiss,
    Remove,
    Suspend,
}

#[derive(Clone, Copy)]
pub struct Target {
    pub target_type: TargetType,
    pub id: Uuid,
    /// The reported user, the listing's owner or the message's sender.
    pub author_id: Uuid,
}
