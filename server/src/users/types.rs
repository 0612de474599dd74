use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Role;
use crate::{
    locale::Locale,
    universities::{City, University},
};

/// The caller's own account.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    /// Null until onboarding.
    #[schema(required)]
    pub display_name: Option<String>,
    pub roles: Vec<Role>,
    #[schema(required)]
    pub university_id: Option<Uuid>,
    #[schema(required)]
    pub university: Option<University>,
    #[schema(required)]
    pub city_id: Option<Uuid>,
    #[schema(required)]
    pub city: Option<City>,
    pub student_verified: bool,
    #[schema(required)]
    pub avatar_key: Option<Uuid>,
    pub locale: Locale,
    /// Whether chat partners see when the user was last online.
    pub show_last_seen: bool,
    /// Set while the account is suspended.
    #[schema(required)]
    pub suspension_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// All that other users learn about an account.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicUser {
    pub id: Uuid,
    /// Null for an account that has no name.
    #[schema(required)]
    pub first_name: Option<String>,
    #[schema(required)]
    pub avatar_key: Option<Uuid>,
    pub student_verified: bool,
}

/// An omitted field keeps its value, and null clears a nullable one.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UserPatch {
    #[schema(nullable = false, max_length = 60)]
    pub display_name: Option<String>,
    /// `seeker`, `lister` or both. The moderator role cannot be gained or lost here.
    #[schema(nullable = false)]
    pub roles: Option<Vec<Role>>,
    /// A change clears `studentVerified`.
    #[serde(default, with = "double_option")]
    pub university_id: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    pub city_id: Option<Option<Uuid>>,
    /// The key of an upload in the category `avatar`.
    #[serde(default, with = "double_option")]
    pub avatar_key: Option<Option<Uuid>>,
    #[schema(nullable = false)]
    pub locale: Option<Locale>,
    #[schema(nullable = false)]
    pub show_last_seen: Option<bool>,
}
