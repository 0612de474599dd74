//! The caller's own profile, with all its fields.

use chrono::{DateTime, NaiveDate, Utc};
use iso_currency::Currency;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::types::{PetsHabit, ProfileVisibility, ScheduleHabit, SmokingHabit, Visibility};
use crate::{
    error::ApiResult,
    media::{self, Attachment, MediaCategory},
    money::get_price_cap,
    validation::{
        FieldError, FieldErrorCode, FieldErrors, is_blank, validate_date, validate_list,
        validate_multiline, validate_range,
    },
};

const MAX_BIO_LENGTH: usize = 500;
const MAX_PHOTO_COUNT: usize = 6;

/// The profile shows the account's university, which `PATCH /me` changes.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnRoommateProfile {
    budget_min: i64,
    budget_max: i64,
    /// ISO 4217. If omitted, it keeps its value, or in a new profile is that of the caller's city.
    #[schema(nullable = false)]
    currency: Option<String>,
    /// A year and a month, such as "2027-04".
    move_in: String,
    /// From 1 (relaxed) to 5 (spotless).
    cleanliness: i32,
    schedule: ScheduleHabit,
    smoking: SmokingHabit,
    pets: PetsHabit,
    /// From 1 (never) to 5 (most nights).
    party_level: i32,
    #[serde(default)]
    #[schema(max_length = 500)]
    bio: String,
    /// Keys of uploads in the category `profile`.
    #[serde(default)]
    #[schema(max_items = 6)]
    photo_keys: Vec<Uuid>,
    #[serde(default)]
    visibility: ProfileVisibility,
    /// False pauses the profile: it leaves the deck, and matches still see it.
    active: bool,
}

pub async fn find_own_profile(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<OwnRoommateProfile>> {
    let row = sqlx::query!(
        r#"SELECT budget_min, budget_max, currency, move_in, cleanliness,
                  schedule AS "schedule: ScheduleHabit", smoking AS "smoking: SmokingHabit",
                  pets AS "pets: PetsHabit", party_level, bio, photo_keys, active,
                  budget_visibility AS "budget_visibility: Visibility",
                  university_visibility AS "university_visibility: Visibility",
                  move_in_visibility AS "move_in_visibility: Visibility",
                  cleanliness_visibility AS "cleanliness_visibility: Visibility",
                  schedule_visibility AS "schedule_visibility: Visibility",
                  smoking_visibility AS "smoking_visibility: Visibility",
                  pets_visibility AS "pets_visibility: Visibility",
                  party_level_visibility AS "party_level_visibility: Visibility",
                  bio_visibility AS "bio_visibility: Visibility",
                  photos_visibility AS "photos_visibility: Visibility"
           FROM roommate_profiles WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| OwnRoommateProfile {
        budget_min: row.budget_min,
        budget_max: row.budget_max,
        currency: Some(row.currency),
        move_in: row.move_in,
        cleanliness: row.cleanliness,
        schedule: row.schedule,
        smoking: row.smoking,
        pets: row.pets,
        party_level: row.party_level,
        bio: row.bio,
        photo_keys: row.photo_keys,
        visibility: ProfileVisibility {
            budget: row.budget_visibility,
            university: row.university_visibility,
            move_in: row.move_in_visibility,
            cleanliness: row.cleanliness_visibility,
            schedule: row.schedule_visibility,
            smoking: row.smoking_visibility,
            pets: row.pets_visibility,
            party_level: row.party_level_visibility,
            bio: row.bio_visibility,
            photos: row.photos_visibility,
        },
        active: row.active,
    }))
}

/// Returns the profile as it was stored.
pub(super) async fn save_own_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    mut profile: OwnRoommateProfile,
    now: DateTime<Utc>,
) -> ApiResult<OwnRoommateProfile> {
    // The lock keeps the account from changing before it is copied to a new profile.
    let default_currency = sqlx::query_scalar!(
        "SELECT coalesce(profile.currency, cities.currency) FROM users
         LEFT JOIN roommate_profiles profile ON user_id = users.id
         LEFT JOIN universities ON universities.id = users.university_id
         LEFT JOIN cities ON cities.id = coalesce(users.city_id, universities.city_id)
         WHERE users.id = $1 FOR NO KEY UPDATE OF users",
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    profile.currency = profile.currency.or(default_currency);
    let profile = validate_profile(profile)?;

    let photos = Attachment {
        owner_id: user_id,
        category: MediaCategory::Profile,
        record_id: user_id,
        field: "photoKeys",
    };
    media::replace_attachments(connection, photos, &profile.photo_keys, now).await?;
    upsert_profile(connection, user_id, &profile).await?;
    Ok(profile)
}

fn validate_profile(mut profile: OwnRoommateProfile) -> ApiResult<OwnRoommateProfile> {
    let mut errors = FieldErrors::default();
    let currency = profile.currency.as_deref().unwrap_or_default();
    if Currency::from_code(currency).is_none() {
        let message = format!("must be an ISO 4217 code, got {currency:?}");
        errors.add_field(
            "currency",
            FieldError::new(FieldErrorCode::Invalid, message),
        );
    }
    let (min, max, cap) = (
        profile.budget_min,
        profile.budget_max,
        get_price_cap(currency),
    );
    errors.check_field("budgetMin", validate_range(min, 0, cap));
    errors.check_field("budgetMax", validate_range(max, min.clamp(0, cap), cap));
    errors.check_field(
        "cleanliness",
        validate_range(profile.cleanliness.into(), 1, 5),
    );
    errors.check_field(
        "partyLevel",
        validate_range(profile.party_level.into(), 1, 5),
    );
    let move_in = errors.check_field("moveIn", validate_month(&profile.move_in));
    let bio = errors.check_field("bio", validate_bio(&profile.bio));
    let photo_keys = errors.check_field(
        "photoKeys",
        validate_list(&profile.photo_keys, MAX_PHOTO_COUNT),
    );
    errors.into_result()?;

    profile.move_in = move_in.unwrap_or_default();
    profile.bio = bio.unwrap_or_default();
    profile.photo_keys = photo_keys.unwrap_or_default();
    Ok(profile)
}

fn validate_month(value: &str) -> Result<String, FieldError> {
    let date = NaiveDate::parse_from_str(&format!("{}-01", value.trim()), "%Y-%m-%d")
        .map_err(|_| FieldError::new(FieldErrorCode::Invalid, "must have the form YYYY-MM"))?;
    Ok(validate_date(date)?.format("%Y-%m").to_string())
}

fn validate_bio(value: &str) -> Result<String, FieldError> {
    if is_blank(value) {
        return Ok(String::new());
    }
    validate_multiline(value, MAX_BIO_LENGTH)
}

async fn upsert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    profile: &OwnRoommateProfile,
) -> sqlx::Result<()> {
    let visibility = &profile.visibility;
    sqlx::query!(
        "INSERT INTO roommate_profiles (
             user_id, budget_min, budget_max, currency, move_in, cleanliness, schedule, smoking,
             pets, party_level, bio, photo_keys, active, budget_visibility, university_visibility,
             move_in_visibility, cleanliness_visibility, schedule_visibility, smoking_visibility,
             pets_visibility, party_level_visibility, bio_visibility, photos_visibility
         ) VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
             $20, $21, $22, $23
         ) ON CONFLICT (user_id) DO UPDATE SET
             budget_min = $2, budget_max = $3, currency = $4, move_in = $5, cleanliness = $6,
             schedule = $7, smoking = $8, pets = $9, party_level = $10, bio = $11,
             photo_keys = $12, active = $13, budget_visibility = $14, university_visibility = $15,
             move_in_visibility = $16, cleanliness_visibility = $17, schedule_visibility = $18,
             smoking_visibility = $19, pets_visibility = $20, party_level_visibility = $21,
             bio_visibility = $22, photos_visibility = $23",
        user_id,
        profile.budget_min,
        profile.budget_max,
        profile.currency,
        profile.move_in,
        profile.cleanliness,
        profile.schedule as _,
        profile.smoking as _,
        profile.pets as _,
        profile.party_level,
        profile.bio,
        &profile.photo_keys,
        profile.active,
        visibility.budget as _,
        visibility.university as _,
        visibility.move_in as _,
        visibility.cleanliness as _,
        visibility.schedule as _,
        visibility.smoking as _,
        visibility.pets as _,
        visibility.party_level as _,
        visibility.bio as _,
        visibility.photos as _,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("SELECT FROM copy_account_to_profile($1)", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
