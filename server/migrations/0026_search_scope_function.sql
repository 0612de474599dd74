-- What the catalogue knows about a search, as one row. The planner inlines it.
CREATE FUNCTION resolve_search_scope(
    filter_university_id uuid,
    filter_city_id uuid,
    own_university_id uuid,
    own_city_id uuid,
    radius_km float8,
    radius_degrees float8
) RETURNS TABLE (
    university_id uuid, short_name text, lat float8, lng float8,
    city_lat float8, city_lng float8, currency text, candidate_city_ids uuid[]
) LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT u.id, u.short_name, u.lat, u.lng, c.lat, c.lng, c.currency,
           CASE
               WHEN filter_city_id IS NOT NULL THEN ARRAY[filter_city_id]
               WHEN filter_university_id IS NOT NULL THEN ARRAY(
                   SELECT near.id FROM cities near
                   WHERE near.lat BETWEEN u.lat - radius_degrees AND u.lat + radius_degrees
                     AND calculate_distance_km(near.lat, near.lng, u.lat, u.lng) <= radius_km
                   UNION SELECT u.city_id WHERE u.id IS NOT NULL
               )
           END
    FROM (SELECT) AS search
    LEFT JOIN universities u ON u.id = coalesce(filter_university_id, own_university_id)
    LEFT JOIN cities c ON c.id = coalesce(
        filter_city_id,
        CASE WHEN filter_university_id IS NOT NULL THEN u.city_id END,
        own_city_id,
        u.city_id
    );
END;
