//! Presents the result of the SQL function `list_compatibility_scores`.

use serde::Serialize;
use utoipa::ToSchema;

const MAX_SHARED_HABITS: usize = 3;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ScoredField {
    Budget,
    University,
    Schedule,
    Cleanliness,
    Smoking,
    Pets,
    PartyLevel,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScorePart {
    field: ScoredField,
    /// A multiple of 0.5.
    points: f64,
    max_points: f64,
    /// The caller may not see the field, so the part counts half of `maxPoints`.
    is_private: bool,
}

impl ScorePart {
    pub fn new(field: ScoredField, half_points: i32, is_private: bool) -> Self {
        let max_points = match field {
            ScoredField::Budget => 30.0,
            ScoredField::University => 20.0,
            _ => 10.0,
        };
        Self {
            field,
            points: f64::from(half_points) / 2.0,
            max_points,
            is_private,
        }
    }

    fn is_shared_habit(&self) -> bool {
        let is_habit = !matches!(self.field, ScoredField::Budget | ScoredField::University);
        is_habit && self.points == self.max_points
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Compatibility {
    /// The sum of the parts, rounded half up: from 0 to 100.
    score: i32,
    parts: Vec<ScorePart>,
    /// Up to three habits with the same answer as the caller's, in the order of `parts`.
    shared_habits: Vec<ScoredField>,
}

impl Compatibility {
    pub fn new(score: i32, parts: Vec<ScorePart>) -> Self {
        let shared_habits = parts
            .iter()
            .filter(|part| part.is_shared_habit())
            .map(|part| part.field)
            .take(MAX_SHARED_HABITS)
            .collect();
        Self {
            score,
            parts,
            shared_habits,
        }
    }
}
