CREATE TABLE saved_searches (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- A ListingFilter. It names a city or a university, which fixes the currency of its prices.
    filter jsonb NOT NULL,
    city_id uuid GENERATED ALWAYS AS ((filter ->> 'cityId')::uuid) STORED,
    university_id uuid GENERATED ALWAYS AS ((filter ->> 'universityId')::uuid) STORED,
    is_alert_enabled boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, filter),
    CHECK (city_id IS NOT NULL OR university_id IS NOT NULL)
);

CREATE INDEX saved_searches_city_id_idx ON saved_searches (city_id);

-- The listings that entered search after the search was saved. A row outlives its being seen, so
-- that a listing alerts once.
CREATE TABLE saved_search_matches (
    saved_search_id uuid NOT NULL REFERENCES saved_searches ON DELETE CASCADE,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    is_seen boolean NOT NULL DEFAULT false,
    is_mail_pending boolean NOT NULL,
    matched_at timestamptz NOT NULL,
    PRIMARY KEY (saved_search_id, listing_id)
);

CREATE INDEX saved_search_matches_listing_id_idx ON saved_search_matches (listing_id);

-- When each user last got an alert mail.
CREATE TABLE alert_mail_times (
    user_id uuid PRIMARY KEY REFERENCES users,
    mailed_at timestamptz NOT NULL
);
