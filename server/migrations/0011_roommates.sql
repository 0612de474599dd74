-- The same scale describes a field and a viewer (the audience): a viewer sees a field when
-- visibility <= audience. A stranger is 'everyone', a match is 'matches', the owner is 'hidden'.
CREATE TYPE visibility AS ENUM ('everyone', 'matches', 'hidden');
CREATE TYPE schedule_habit AS ENUM ('early', 'flexible', 'night');
CREATE TYPE smoking_habit AS ENUM ('no', 'outside', 'yes');
CREATE TYPE pets_habit AS ENUM ('none', 'ok', 'have');

CREATE TABLE roommate_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    budget_min bigint NOT NULL,
    budget_max bigint NOT NULL CHECK (budget_max >= budget_min),
    -- Part of the budget: it does not follow a change of city or university.
    currency text COLLATE "C" NOT NULL,
    move_in text NOT NULL CHECK (move_in ~ '^\d{4}-\d{2}$'),
    cleanliness integer NOT NULL CHECK (cleanliness BETWEEN 1 AND 5),
    schedule schedule_habit NOT NULL,
    smoking smoking_habit NOT NULL,
    pets pets_habit NOT NULL,
    party_level integer NOT NULL CHECK (party_level BETWEEN 1 AND 5),
    bio text NOT NULL,
    photo_keys uuid[] NOT NULL,
    budget_visibility visibility NOT NULL,
    university_visibility visibility NOT NULL,
    move_in_visibility visibility NOT NULL,
    cleanliness_visibility visibility NOT NULL,
    schedule_visibility visibility NOT NULL,
    smoking_visibility visibility NOT NULL,
    pets_visibility visibility NOT NULL,
    party_level_visibility visibility NOT NULL,
    bio_visibility visibility NOT NULL,
    photos_visibility visibility NOT NULL,
    active boolean NOT NULL,
    -- Copies from the account, so that ranking reads one index. See copy_account_to_profile.
    university_id uuid,
    city_id uuid,
    is_verified_seeker boolean NOT NULL DEFAULT false,
    is_in_deck boolean NOT NULL GENERATED ALWAYS AS (active AND is_verified_seeker) STORED
);

-- Holds every column that ranking reads.
CREATE INDEX roommate_profiles_deck_idx ON roommate_profiles (city_id) INCLUDE (
    user_id, university_id, budget_min, budget_max, cleanliness, schedule, smoking, pets,
    party_level, budget_visibility, university_visibility, cleanliness_visibility,
    schedule_visibility, smoking_visibility, pets_visibility, party_level_visibility, currency
) WHERE is_in_deck;

CREATE FUNCTION copy_account_to_profile(account_id uuid) RETURNS void LANGUAGE sql
BEGIN ATOMIC
    UPDATE roommate_profiles SET
        university_id = users.university_id,
        city_id = coalesce(users.city_id, universities.city_id),
        is_verified_seeker = student_verified AND 'seeker' = ANY (roles) AND NOT deleted
    FROM users LEFT JOIN universities ON universities.id = users.university_id
    WHERE user_id = account_id AND users.id = account_id;
END;

CREATE FUNCTION handle_account_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM copy_account_to_profile(NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER users_copied_to_profile
AFTER UPDATE OF university_id, city_id, student_verified, roles, deleted ON users
FOR EACH ROW EXECUTE FUNCTION handle_account_update();

CREATE TABLE swipes (
    from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    liked boolean NOT NULL,
    swiped_at timestamptz NOT NULL,
    -- Orders swipes that have the same time.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (from_id, to_id),
    CHECK (from_id <> to_id)
);

CREATE INDEX swipes_order_idx ON swipes (from_id, swiped_at, sequence);
CREATE INDEX swipes_to_id_idx ON swipes (to_id);

CREATE TABLE matches (
    id uuid PRIMARY KEY,
    first_user_id uuid NOT NULL REFERENCES users,
    second_user_id uuid NOT NULL REFERENCES users,
    -- Whether that user has been shown the match sheet.
    is_seen_by_first boolean NOT NULL DEFAULT false,
    is_seen_by_second boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    ended_at timestamptz,
    UNIQUE (first_user_id, second_user_id),
    CHECK (first_user_id < second_user_id)
);

CREATE INDEX matches_second_user_id_idx ON matches (second_user_id);

ALTER TABLE conversations ADD FOREIGN KEY (match_id) REFERENCES matches;

-- Each match twice, once from each side.
CREATE VIEW user_matches AS
SELECT id, first_user_id AS user_id, second_user_id AS other_user_id, is_seen_by_first AS is_seen,
       created_at, ended_at
FROM matches
UNION ALL
SELECT id, second_user_id, first_user_id, is_seen_by_second, created_at, ended_at FROM matches;

CREATE FUNCTION list_active_matches(viewer_id uuid) RETURNS SETOF user_matches
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT * FROM user_matches
    WHERE user_id = viewer_id AND ended_at IS NULL
      AND other_user_id NOT IN (SELECT hidden.user_id FROM list_hidden_users(viewer_id) hidden);
END;

-- Returns the viewer's audience for the owner's profile, or null if the viewer may not read it.
-- Unlike an SQL function that cannot be inlined, PL/pgSQL keeps its plan between queries.
CREATE FUNCTION find_profile_audience(viewer_id uuid, owner_id uuid) RETURNS visibility
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN CASE
        WHEN viewer_id = owner_id THEN 'hidden'::visibility
        WHEN NOT (SELECT student_verified FROM users WHERE id = viewer_id) THEN NULL
        WHEN EXISTS (SELECT FROM list_hidden_users(viewer_id) WHERE user_id = owner_id) THEN NULL
        WHEN EXISTS (SELECT FROM list_active_matches(viewer_id) WHERE other_user_id = owner_id)
            THEN 'matches'
        WHEN (SELECT is_in_deck FROM roommate_profiles WHERE user_id = owner_id) THEN 'everyone'
    END;
END
$$;

-- The profiles, with null for each field that the audience may not see. The planner inlines it.
CREATE FUNCTION list_visible_profiles(audience visibility) RETURNS TABLE (
    user_id uuid, budget_min bigint, budget_max bigint, currency text,
    university_id uuid, move_in text, cleanliness integer, schedule schedule_habit,
    smoking smoking_habit, pets pets_habit, party_level integer, bio text, photo_keys uuid[]
) LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT user_id,
           CASE WHEN budget_visibility <= audience THEN budget_min END,
           CASE WHEN budget_visibility <= audience THEN budget_max END,
           CASE WHEN budget_visibility <= audience THEN currency END,
           CASE WHEN university_visibility <= audience THEN university_id END,
           CASE WHEN move_in_visibility <= audience THEN move_in END,
           CASE WHEN cleanliness_visibility <= audience THEN cleanliness END,
           CASE WHEN schedule_visibility <= audience THEN schedule END,
           CASE WHEN smoking_visibility <= audience THEN smoking END,
           CASE WHEN pets_visibility <= audience THEN pets END,
           CASE WHEN party_level_visibility <= audience THEN party_level END,
           CASE WHEN bio_visibility <= audience THEN bio END,
           CASE WHEN photos_visibility <= audience THEN photo_keys END
    FROM roommate_profiles;
END;

-- The compatibility score, for ranking and for its explanation. The planner inlines it.
--
-- The parts are integers in half points. A part whose field the audience may not see counts half
-- its maximum. Only the budget can lie between two half points, and rounding it down to one never
-- changes the total rounded half up.
CREATE FUNCTION list_compatibility_scores(viewer_id uuid, audience visibility) RETURNS TABLE (
    user_id uuid, is_in_deck boolean, city_id uuid, is_university_visible boolean,
    budget integer, university integer, cleanliness integer, schedule integer, smoking integer,
    pets integer, party_level integer, score integer
) LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT other.user_id, other.is_in_deck, other.city_id, other.university_visibility <= audience,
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
