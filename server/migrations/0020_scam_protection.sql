-- Set for listing photos that are not blank.
ALTER TABLE media ADD COLUMN perceptual_hash bigint;

-- Band 0, 1 or 2 of a hash: 21 bits each. The top bit is in no band.
CREATE FUNCTION get_hash_band(hash bigint, band_index integer)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (hash >> (21 * band_index)) & 2097151;

-- The band's value, and the 21 values that differ from it in one bit.
CREATE FUNCTION list_band_neighbors(hash bigint, band_index integer)
RETURNS integer[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN get_hash_band(hash, band_index) || ARRAY(
    SELECT get_hash_band(hash, band_index) # (1 << bit_index) FROM generate_series(0, 20) AS bit_index
);

CREATE INDEX media_hash_band_0_idx ON media (get_hash_band(perceptual_hash, 0))
WHERE perceptual_hash IS NOT NULL;
CREATE INDEX media_hash_band_1_idx ON media (get_hash_band(perceptual_hash, 1))
WHERE perceptual_hash IS NOT NULL;
CREATE INDEX media_hash_band_2_idx ON media (get_hash_band(perceptual_hash, 2))
WHERE perceptual_hash IS NOT NULL;

-- The photos within a Hamming distance of 5. Five differing bits leave at least one of three bands
-- with at most one of them, so 66 index probes find every match. The function is PL/pgSQL so that
-- the planner cannot merge it into a join that reads the whole table.
CREATE FUNCTION list_similar_photos(hash bigint)
RETURNS SETOF media LANGUAGE plpgsql STABLE PARALLEL SAFE ROWS 1 AS $$
DECLARE
    band_0 integer[] := list_band_neighbors(hash, 0);
    band_1 integer[] := list_band_neighbors(hash, 1);
    band_2 integer[] := list_band_neighbors(hash, 2);
BEGIN
    RETURN QUERY SELECT * FROM media
    WHERE perceptual_hash IS NOT NULL
      AND (get_hash_band(perceptual_hash, 0) = ANY (band_0)
        OR get_hash_band(perceptual_hash, 1) = ANY (band_1)
        OR get_hash_band(perceptual_hash, 2) = ANY (band_2))
      AND bit_count((perceptual_hash # hash)::bit(64)) <= 5;
END
$$;

CREATE INDEX listings_approved_price_idx ON listings (city_id, type, price_monthly)
INCLUDE (id, owner_id, currency) WHERE approval = 'current';

-- The 20th, 50th and 80th percentile of the approved rents, or no row for fewer than 10 listings.
CREATE FUNCTION calculate_rent_percentiles(requested_city_id uuid, requested_type listing_type, excluded_id uuid)
RETURNS TABLE (low float8, median float8, high float8, currency text)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT percentile_cont(0.2) WITHIN GROUP (ORDER BY price_monthly),
           percentile_cont(0.5) WITHIN GROUP (ORDER BY price_monthly),
           percentile_cont(0.8) WITHIN GROUP (ORDER BY price_monthly),
           min(listings.currency)
    FROM listings
    WHERE approval = 'current' AND city_id = requested_city_id AND type = requested_type
      AND id IS DISTINCT FROM excluded_id
      AND owner_id NOT IN (SELECT id FROM users WHERE suspension_reason IS NOT NULL)
    HAVING count(*) >= 10;
END;
