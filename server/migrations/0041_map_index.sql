-- A map that shows a part of a city reads only the listings of its latitudes. The index holds every
-- column that the map reads.
CREATE INDEX listings_city_latitude_idx ON listings (city_id, approximate_lat) INCLUDE (
    approximate_lng, id, owner_id, price_monthly, type, currency, lat, lng, university_ids,
    available_from, available_until, furnished, bills_included
) WHERE status = 'active';
