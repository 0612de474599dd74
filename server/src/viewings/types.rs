use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Two viewings of one user must start at least this far apart.
pub const VIEWING_DURATION: TimeDelta = TimeDelta::minutes(30);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "viewing_status", rename_all = "snake_case")]
pub enum ViewingStatus {
    Offered,
    Booked,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "viewing_mode", rename_all = "snake_case")]
pub enum ViewingMode {
    InPerson,
    Video,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Viewing {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub status: ViewingStatus,
    pub mode: ViewingMode,
    /// The seeker gets it only while the viewing is booked.
    #[schema(required)]
    pub video_url: Option<String>,
    /// In ascending order.
    pub times: Vec<OfferedTime>,
    /// The time that is or was booked.
    #[schema(required)]
    pub starts_at: Option<DateTime<Utc>>,
    pub can_cancel: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OfferedTime {
    pub starts_at: DateTime<Utc>,
    /// False if it has passed, or overlaps a booked viewing of the lister or the caller.
    pub is_available: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ViewingOffer {
    pub mode: ViewingMode,
    /// Required for `video`. `https://` is added if the scheme is missing.
    #[schema(max_length = 500)]
    pub video_url: Option<String>,
    #[schema(min_items = 1, max_items = 5)]
    pub times: Vec<DateTime<Utc>>,
    /// The caller's IANA time zone, for mail and pushes. The default is the listing's.
    pub time_zone: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ViewingBooking {
    /// One of the offered times.
    pub starts_at: DateTime<Utc>,
    /// The caller's IANA time zone, for mail and pushes. The default is the listing's.
    pub time_zone: Option<String>,
}
