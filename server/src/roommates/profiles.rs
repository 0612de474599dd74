//! Other users' profiles, as far as the viewer may see them.

use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    compatibility::{Compatibility, ScorePart, ScoredField},
    types::{PetsHabit, ScheduleHabit, SmokingHabit},
};
use crate::users::PublicUser;

/// A field that the caller may not see is omitted.
#[serde_with::skip_serializing_none]
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoommateProfile {
    pub user: PublicUser,
    #[schema(nullable = false)]
    budget_min: Option<i64>,
    #[schema(nullable = false)]
    budget_max: Option<i64>,
    #[schema(nullable = false)]
    currency: Option<String>,
    #[schema(nullable = false)]
    university_id: Option<Uuid>,
    /// The university's short name.
    #[schema(nullable = false)]
    university_name: Option<String>,
    #[schema(nullable = false)]
    move_in: Option<String>,
    #[schema(nullable = false)]
    cleanliness: Option<i32>,
    #[schema(nullable = false)]
    schedule: Option<ScheduleHabit>,
    #[schema(nullable = false)]
    smoking: Option<SmokingHabit>,
    #[schema(nullable = false)]
    pets: Option<PetsHabit>,
    #[schema(nullable = false)]
    party_level: Option<i32>,
    #[schema(nullable = false)]
    bio: Option<String>,
    #[schema(nullable = false)]
    photo_keys: Option<Vec<Uuid>>,
    /// Omitted if the caller has no profile.
    #[schema(nullable = false)]
    compatibility: Option<Compatibility>,
    /// Set while the caller has a match with this user.
    #[schema(nullable = false)]
    match_id: Option<Uuid>,
}

struct ProfileRow {
    id: Uuid,
    first_name: Option<String>,
    avatar_key: Option<Uuid>,
    student_verified: bool,
    budget_min: Option<i64>,
    budget_max: Option<i64>,
    currency: Option<String>,
    university_id: Option<Uuid>,
    university_name: Option<String>,
    move_in: Option<String>,
    cleanliness: Option<i32>,
    schedule: Option<ScheduleHabit>,
    smoking: Option<SmokingHabit>,
    pets: Option<PetsHabit>,
    party_level: Option<i32>,
    bio: Option<String>,
    photo_keys: Option<Vec<Uuid>>,
    match_id: Option<Uuid>,
    score: Option<i32>,
    is_university_visible: Option<bool>,
    /// In the order of `build_compatibility`.
    half_points: Option<Vec<i32>>,
}

impl ProfileRow {
    fn build_compatibility(&self) -> Option<Compatibility> {
        let fields = [
            (ScoredField::Budget, self.budget_min.is_none()),
            (ScoredField::University, !self.is_university_visible?),
            (ScoredField::Schedule, self.schedule.is_none()),
            (ScoredField::Cleanliness, self.cleanliness.is_none()),
            (ScoredField::Smoking, self.smoking.is_none()),
            (ScoredField::Pets, self.pets.is_none()),
            (ScoredField::PartyLevel, self.party_level.is_none()),
        ];
        let parts = fields
            .into_iter()
            .zip(self.half_points.as_ref()?)
            .map(|((field, is_private), &points)| ScorePart::new(field, points, is_private));
        Some(Compatibility::new(self.score?, parts.collect()))
    }
}

impl From<ProfileRow> for RoommateProfile {
    fn from(row: ProfileRow) -> Self {
        Self {
            compatibility: row.build_compatibility(),
            user: PublicUser {
                id: row.id,
                first_name: row.first_name,
                avatar_key: row.avatar_key,
                student_verified: row.student_verified,
            },
            budget_min: row.budget_min,
            budget_max: row.budget_max,
            currency: row.currency,
            university_id: row.university_id,
            university_name: row.university_name,
            move_in: row.move_in,
            cleanliness: row.cleanliness,
            schedule: row.schedule,
            smoking: row.smoking,
            pets: row.pets,
            party_level: row.party_level,
            bio: row.bio,
            photo_keys: row.photo_keys,
            match_id: row.match_id,
        }
    }
}

/// Returns the profiles in the order of `user_ids`, without those that the viewer may not read.
pub async fn load_profiles(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<RoommateProfile>> {
    // OFFSET 0 keeps each lateral subquery a lookup by primary key.
    let rows = sqlx::query_as!(
        ProfileRow,
        r#"WITH owners AS MATERIALIZED (
               SELECT id, position, find_profile_audience($1, id) AS audience
               FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
           )
           SELECT users.id AS "id!", first_name, avatar_key, student_verified AS "student_verified!",
                  budget_min, budget_max, currency, profile.university_id,
                  short_name AS "university_name?", move_in, cleanliness,
                  schedule AS "schedule: _", smoking AS "smoking: _", pets AS "pets: _",
                  party_level, bio, photo_keys, matches.id AS "match_id?",
                  score, is_university_visible, half_points
           FROM owners
           JOIN users ON users.id = owners.id
           CROSS JOIN LATERAL (
               SELECT * FROM list_visible_profiles(audience) WHERE user_id = owners.id OFFSET 0
           ) AS profile
           LEFT JOIN LATERAL (
               SELECT score, is_university_visible, ARRAY[
                   budget, university, schedule, cleanliness, smoking, pets, party_level
               ] AS half_points
               FROM list_compatibility_scores($1, audience) WHERE user_id = owners.id OFFSET 0
           ) AS compatibility ON true
           LEFT JOIN universities ON universities.id = profile.university_id
           LEFT JOIN list_active_matches($1) matches ON other_user_id = owners.id
           WHERE audience IS NOT NULL
           ORDER BY position"#,
        viewer_id,
        user_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(RoommateProfile::from).collect())
}

pub async fn can_view_photos(pool: &PgPool, viewer_id: Uuid, owner_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM list_visible_profiles(find_profile_audience($1, $2))
               WHERE user_id = $2 AND photo_keys IS NOT NULL
           ) AS "is_visible!""#,
        viewer_id,
        owner_id,
    )
    .fetch_one(pool)
    .await
}
