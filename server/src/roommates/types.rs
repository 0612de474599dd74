use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Default, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "visibility", rename_all = "lowercase")]
pub enum Visibility {
    #[default]
    Everyone,
    Matches,
    Hidden,
}

/// Who sees each field. An unknown key is refused, so that a misspelling cannot expose a field.
#[derive(Default, Deserialize, Serialize, ToSchema)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
pub struct ProfileVisibility {
    pub budget: Visibility,
    pub university: Visibility,
    pub move_in: Visibility,
    pub cleanliness: Visibility,
    pub schedule: Visibility,
    pub smoking: Visibility,
    pub pets: Visibility,
    pub party_level: Visibility,
    pub bio: Visibility,
    pub photos: Visibility,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "schedule_habit", rename_all = "lowercase")]
pub enum ScheduleHabit {
    Early,
    Flexible,
    Night,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "smoking_habit", rename_all = "lowercase")]
pub enum SmokingHabit {
    No,
    Outside,
    Yes,
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "pets_habit", rename_all = "lowercase")]
pub enum PetsHabit {
    None,
    Ok,
    Have,
}
