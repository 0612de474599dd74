CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TYPE listing_type AS ENUM ('room', 'studio', 'flat');
CREATE TYPE listing_status AS ENUM ('draft', 'pending', 'active', 'paused', 'rented', 'rejected');
CREATE TYPE listing_approval AS ENUM ('missing', 'outdated', 'current');

-- The haversine distance. The planner inlines it.
CREATE FUNCTION calculate_distance_km(lat_a float8, lng_a float8, lat_b float8, lng_b float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(sqrt(least(1,
    (1 - cos(radians(lat_b - lat_a))) / 2
    + cos(radians(lat_a)) * cos(radians(lat_b)) * (1 - cos(radians(lng_b - lng_a))) / 2
)));

-- A point on the unit sphere. The straight distance between two of them, <->, has the order of the
-- haversine distance, and an index can return rows in that order.
CREATE FUNCTION convert_to_unit_vector(lat float8, lng float8)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    cos(radians(lat)) * cos(radians(lng)), cos(radians(lat)) * sin(radians(lng)), sin(radians(lat))
]);

-- The privacy grid has cells of about 150 m by 150 m. Both functions return the centre of the
-- cell. A cell's width comes from the snapped latitude, so the exact one has no influence on it.
CREATE FUNCTION snap_latitude(lat float8) RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN round(((floor(lat / 0.00135) + 0.5) * 0.00135)::numeric, 6);

CREATE FUNCTION snap_longitude(lat float8, lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
    SELECT round(((floor(lng / cell_width) + 0.5) * cell_width)::numeric, 6)
    FROM (SELECT 0.00135 / cos(radians(snap_latitude(lat)))) AS grid (cell_width)
);

CREATE TABLE listings (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    -- Chosen by the app, so that a repeated request creates one listing.
    client_id uuid,
    status listing_status NOT NULL DEFAULT 'draft',
    approval listing_approval NOT NULL DEFAULT 'missing',
    verified boolean NOT NULL GENERATED ALWAYS AS (approval = 'current') STORED,
    verified_changed_at timestamptz NOT NULL,
    type listing_type,
    title text,
    description text,
    -- Amounts are hundredths of the currency's unit. The currency is the city's.
    price_monthly bigint,
    deposit bigint NOT NULL DEFAULT 0,
    currency text,
    city_id uuid REFERENCES cities,
    street text,
    exact_address text,
    exact_address_after_reply boolean NOT NULL DEFAULT false,
    place_ref text,
    lat float8,
    lng float8,
    approximate_lat float8 GENERATED ALWAYS AS (snap_latitude(lat)) STORED,
    approximate_lng float8 GENERATED ALWAYS AS (snap_longitude(lat, lng)) STORED,
    university_ids uuid[] NOT NULL DEFAULT '{}',
    available_from date,
    available_until date,
    furnished boolean NOT NULL DEFAULT false,
    bills_included boolean NOT NULL DEFAULT false,
    photo_keys uuid[] NOT NULL DEFAULT '{}',
    proof_key uuid,
    -- When a moderator last decided with the current proof in view.
    proof_decided_at timestamptz,
    -- Whether the current address was approved with a proof. It outlives the proof's file.
    proof_checked boolean NOT NULL DEFAULT false,
    reject_reason text,
    -- The content at the last approval, which the next review is compared with.
    approved_content jsonb,
    -- When the listing first became active, or became active again after it was rented.
    listed_at timestamptz,
    -- Ascends from the newest listing to the oldest, so that every sort is an ascending bigint.
    recency_rank bigint GENERATED ALWAYS AS (
        extract(epoch FROM timestamptz '1970-01-01 00:00+00' - listed_at) * 1000000
    ) STORED,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (owner_id, client_id),
    CONSTRAINT listings_complete_unless_draft CHECK (
        status = 'draft' OR cardinality(photo_keys) > 0 AND num_nulls(
            type, title, price_monthly, currency, city_id, street, lat, lng, available_from
        ) = 0
    ),
    CONSTRAINT listings_approved_if_active CHECK (
        status <> 'active' OR approval <> 'missing' AND listed_at IS NOT NULL
    )
);

CREATE INDEX listings_owner_idx ON listings (owner_id, created_at, id);
CREATE INDEX listings_proof_decided_idx ON listings (proof_decided_at) WHERE proof_key IS NOT NULL;

-- Search within a city, one index for each sort. Each holds every column that a search reads:
-- counts and the map then need not read the table, and a cached plan has no reason to prefer an
-- index whose order is the wrong one.
CREATE INDEX listings_city_price_idx ON listings (city_id, price_monthly) INCLUDE (
    recency_rank, id, owner_id, verified, verified_changed_at, type, currency, lat, lng,
    approximate_lat, approximate_lng, university_ids, available_from, available_until, furnished,
    bills_included
) WHERE status = 'active';
CREATE INDEX listings_city_recency_idx ON listings (city_id, recency_rank) INCLUDE (
    price_monthly, id, owner_id, verified, verified_changed_at, type, currency, lat, lng,
    approximate_lat, approximate_lng, university_ids, available_from, available_until, furnished,
    bills_included
) WHERE status = 'active';
-- Only the nearest sort states the condition on lat. Other queries would read this index three
-- times slower than the two above, at the same estimated cost.
CREATE INDEX listings_city_position_idx ON listings USING gist (
    city_id, convert_to_unit_vector(approximate_lat, approximate_lng)
) INCLUDE (
    price_monthly, id, owner_id, verified, verified_changed_at, type, currency, lat, lng,
    approximate_lat, approximate_lng, university_ids, available_from, available_until, furnished,
    bills_included
) WHERE status = 'active' AND lat IS NOT NULL;

-- Search across all cities.
CREATE INDEX listings_price_idx ON listings (currency, price_monthly) WHERE status = 'active';
CREATE INDEX listings_recency_idx ON listings (recency_rank) WHERE status = 'active';

-- Finds the cities around a university or in a map view.
CREATE INDEX cities_lat_idx ON cities (lat);

CREATE TABLE saved_listings (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    saved_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, listing_id)
);

CREATE INDEX saved_listings_order_idx ON saved_listings (user_id, saved_at, listing_id);
CREATE INDEX saved_listings_listing_id_idx ON saved_listings (listing_id);

CREATE TYPE verification_subject_type AS ENUM ('listing', 'student');
CREATE TYPE verification_status AS ENUM ('pending', 'approved', 'rejected', 'superseded');

-- The moderation queue and the log of its decisions. A row stands for one version of its subject.
CREATE TABLE verifications (
    id uuid PRIMARY KEY,
    subject_type verification_subject_type NOT NULL,
    -- A listing's id or a user's.
    subject_id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users,
    status verification_status NOT NULL DEFAULT 'pending',
    submitted_at timestamptz NOT NULL,
    reviewer_id uuid REFERENCES users,
    decided_at timestamptz,
    reject_reason text
);

CREATE UNIQUE INDEX verifications_pending_subject_idx ON verifications (subject_type, subject_id)
WHERE status = 'pending';
CREATE INDEX verifications_queue_idx ON verifications (subject_type, submitted_at, id)
INCLUDE (owner_id) WHERE status = 'pending';
CREATE INDEX verifications_owner_id_idx ON verifications (owner_id);
