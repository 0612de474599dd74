-- The city's id, as an expression that only listings_city_position_idx has. The nearest sort compares
-- this and not city_id, because a cached plan, which assumes a small city, would otherwise choose
-- another index and sort the whole city.
CREATE FUNCTION get_position_index_key(city_id uuid) RETURNS uuid
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN coalesce(city_id, '00000000-0000-0000-0000-000000000000');

-- It includes no other column: a GiST scan decodes those for every entry that it passes, which costs
-- more than reading the few rows that it returns.
DROP INDEX listings_city_position_idx;
CREATE INDEX listings_city_position_idx ON listings USING gist (
    get_position_index_key(city_id), convert_to_unit_vector(approximate_lat, approximate_lng)
) WHERE status = 'active';
