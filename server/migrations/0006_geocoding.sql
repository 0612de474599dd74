CREATE TABLE geocoding_cache (
    -- An HMAC of the city and the query.
    key bytea PRIMARY KEY,
    results jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
