-- The deck ranks the viewer's own university first. This holds every column that ranking reads.
CREATE INDEX roommate_profiles_university_idx ON roommate_profiles (university_id) INCLUDE (
    user_id, city_id, budget_min, budget_max, cleanliness, schedule, smoking, pets,
    party_level, budget_visibility, university_visibility, cleanliness_visibility,
    schedule_visibility, smoking_visibility, pets_visibility, party_level_visibility, currency
) WHERE is_in_deck;

DROP FUNCTION list_compatibility_scores;

-- The compatibility score, for ranking and for its explanation. The planner inlines it.
--
-- The parts are integers in half points. A part whose field the audience may not see counts half
-- its maximum. Only the budget can lie between two half points, and rounding it down to one never
-- changes the total rounded half up. city_id and university_id are for indexes, and are not masked.
CREATE FUNCTION list_compatibility_scores(viewer_id uuid, audience visibility) RETURNS TABLE (
    user_id uuid, is_in_deck boolean, city_id uuid, university_id uuid,
    is_university_visible boolean,
    budget integer, university integer, cleanliness integer, schedule integer, smoking integer,
    pets integer, party_level integer, score integer
) LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT other.user_id, other.is_in_deck, other.city_id, other.university_id,
           other.university_visibility <= audience,
           part.*,
           (part.budget + part.university + part.cleanliness + part.schedule + part.smoking
               + part.pets + part.party_level + 1) / 2
    FROM roommate_profiles own
    CROSS JOIN roommate_profiles other
    CROSS JOIN LATERAL (
        SELECT least(own.budget_max, other.budget_max) - greatest(own.budget_min, other.budget_min),
               least(own.budget_max - own.budget_min, other.budget_max - other.budget_min)
    ) AS budgets (overlap, smaller_range)
    CROSS JOIN LATERAL (
        SELECT
            CASE
                WHEN other.budget_visibility > audience THEN 30
                WHEN overlap < 0 OR own.currency <> other.currency THEN 0
                WHEN smaller_range = 0 THEN 60
                ELSE (60 * overlap / smaller_range)::integer
            END AS budget,
            CASE
                WHEN other.university_visibility > audience THEN 20
                WHEN own.university_id = other.university_id THEN 40
                ELSE 0
            END AS university,
            CASE
                WHEN other.cleanliness_visibility > audience THEN 10
                ELSE 20 - 5 * abs(own.cleanliness - other.cleanliness)
            END AS cleanliness,
            -- In each of the next three habits, only the first two answers are adjacent.
            CASE
                WHEN other.schedule_visibility > audience THEN 10
                WHEN own.schedule = other.schedule THEN 20
                WHEN own.schedule = 'night' OR other.schedule = 'night' THEN 0
                ELSE 10
            END AS schedule,
            CASE
                WHEN other.smoking_visibility > audience THEN 10
                WHEN own.smoking = other.smoking THEN 20
                WHEN own.smoking = 'yes' OR other.smoking = 'yes' THEN 0
                ELSE 10
            END AS smoking,
            CASE
                WHEN other.pets_visibility > audience THEN 10
                WHEN own.pets = other.pets THEN 20
                WHEN own.pets = 'have' OR other.pets = 'have' THEN 0
                ELSE 10
            END AS pets,
            CASE
                WHEN other.party_level_visibility > audience THEN 10
                ELSE 20 - 5 * abs(own.party_level - other.party_level)
            END AS party_level
    ) AS part
    WHERE own.user_id = viewer_id;
END;
