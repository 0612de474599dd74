//! Who may use the deck, and its order.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    auth::CurrentUser,
    error::{ApiError, ApiResult, ErrorCode},
    geo::MIN_KM_PER_LATITUDE_DEGREE,
    pagination::{Page, PageRequest},
};

const NEARBY_RADIUS_KM: f64 = 50.0;
/// A student of another university lacks its 20 points, or 10 of them if it is not visible. Both
/// values follow from the weights in the SQL function `list_compatibility_scores`.
const MAX_SCORE_WITH_OTHER_UNIVERSITY: i32 = 80;
const MAX_SCORE_WITH_PRIVATE_UNIVERSITY: i32 = 90;

/// A verified seeker with an active profile.
pub struct DeckViewer {
    pub id: Uuid,
    university_id: Option<Uuid>,
    lat: f64,
    lng: f64,
    /// The bounds of the current calendar day in the viewer's city.
    pub day_start: DateTime<Utc>,
    pub day_end: DateTime<Utc>,
}

pub fn require_verified_student(user: &CurrentUser) -> ApiResult<()> {
    if !user.student_verified {
        let message = "student verification is required";
        return Err(ApiError::new(
            ErrorCode::StudentVerificationRequired,
            message,
        ));
    }
    Ok(())
}

pub async fn load_deck_viewer(
    connection: &mut PgConnection,
    user: &CurrentUser,
    now: DateTime<Utc>,
) -> ApiResult<DeckViewer> {
    require_verified_student(user)?;
    sqlx::query_as!(
        DeckViewer,
        r#"SELECT user_id AS id, university_id, lat, lng,
                  midnight AT TIME ZONE time_zone AS "day_start!",
                  (midnight + interval '1 day') AT TIME ZONE time_zone AS "day_end!"
           FROM roommate_profiles
           JOIN cities ON cities.id = city_id,
                date_trunc('day', $2::timestamptz AT TIME ZONE time_zone) AS midnight
           WHERE user_id = $1 AND is_in_deck"#,
        user.id,
        now,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let message = "the seeker role and an active roommate profile are required";
        ApiError::new(ErrorCode::RoommateProfileRequired, message)
    })
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum CandidateGroup {
    OwnUniversity,
    OtherUniversities,
}

#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct Candidate {
    score: i32,
    user_id: Uuid,
}

/// Returns one page of the ids of all eligible candidates, in exact order of their score.
///
/// The viewer's own university usually fills the page with scores that no other student can reach,
/// and then the others are not read.
pub async fn rank_candidates(
    connection: &mut PgConnection,
    viewer: &DeckViewer,
    is_nearby_only: bool,
    page: &PageRequest<(i32, Uuid)>,
) -> sqlx::Result<Page<Uuid>> {
    let group = CandidateGroup::OwnUniversity;
    let mut candidates = rank_group(connection, viewer, group, is_nearby_only, page).await?;
    let max_other_score = if is_nearby_only {
        MAX_SCORE_WITH_OTHER_UNIVERSITY
    } else {
        MAX_SCORE_WITH_PRIVATE_UNIVERSITY
    };
    let last_candidate = candidates.get(page.row_limit() as usize - 1);
    if last_candidate.is_none_or(|candidate| candidate.score <= max_other_score) {
        let group = CandidateGroup::OtherUniversities;
        candidates.extend(rank_group(connection, viewer, group, is_nearby_only, page).await?);
        candidates.sort_by(|first, second| second.cmp(first));
    }
    let ranked = page.build_page(candidates, |candidate| (candidate.score, candidate.user_id));
    Ok(ranked.map(|candidate| candidate.user_id))
}

/// A match has been swiped, so all candidates are strangers. A city would give the university
/// away, so a candidate whose university is not visible is never nearby.
async fn rank_group(
    connection: &mut PgConnection,
    viewer: &DeckViewer,
    group: CandidateGroup,
    is_nearby_only: bool,
    page: &PageRequest<(i32, Uuid)>,
) -> sqlx::Result<Vec<Candidate>> {
    let (after_score, after_id) = page.after.unzip();
    // One branch of the union runs. Unlike an OR, it lets a cached plan use the indexes.
    // OFFSET 0 keeps the cursor's condition from calculating each score a second time.
    sqlx::query_as!(
        Candidate,
        r#"WITH candidates AS NOT MATERIALIZED (
               SELECT score, user_id, university_id,
                      is_university_visible AND city_id = ANY (ARRAY(
                          SELECT id FROM cities
                          WHERE lat BETWEEN $3::float8 - $6 AND $3 + $6
                            AND calculate_distance_km(lat, lng, $3, $4) <= $5
                      )) AS is_nearby
               FROM list_compatibility_scores($1, 'everyone')
               WHERE is_in_deck AND user_id NOT IN (
                   SELECT $1
                   UNION ALL SELECT to_id FROM swipes WHERE from_id = $1
                   UNION ALL SELECT user_id FROM list_hidden_users($1)
               )
           )
           SELECT score AS "score!", user_id AS "user_id!" FROM (
               SELECT score, user_id FROM candidates
               WHERE $10 AND university_id = $11 AND (NOT $2 OR is_nearby)
               UNION ALL
               SELECT score, user_id FROM candidates
               WHERE NOT $10 AND (university_id = $11) IS NOT TRUE AND $2 AND is_nearby
               UNION ALL
               SELECT score, user_id FROM candidates
               WHERE NOT $10 AND (university_id = $11) IS NOT TRUE AND NOT $2
               OFFSET 0
           ) AS ranked
           WHERE $7::integer IS NULL OR (score, user_id) < ($7, $8)
           ORDER BY score DESC, user_id DESC LIMIT $9"#,
        viewer.id,
        is_nearby_only,
        viewer.lat,
        viewer.lng,
        NEARBY_RADIUS_KM,
        NEARBY_RADIUS_KM / MIN_KM_PER_LATITUDE_DEGREE,
        after_score,
        after_id,
        page.row_limit(),
        group == CandidateGroup::OwnUniversity,
        viewer.university_id,
    )
    .fetch_all(connection)
    .await
}
