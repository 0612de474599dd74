CREATE EXTENSION IF NOT EXISTS unaccent;

-- Folds case, accents and punctuation, so that "MÜNCHEN" equals "munchen" and "St. Gallen" equals
-- "st gallen".
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
    replace(lower(unaccent('unaccent', value)), '''', ''), '[\s.,"()/|-]+', ' ', 'g'
));

-- Returns the normalized names as "| first name | second name |", so that a substring search can
-- anchor on a whole name or on a word. A name with an umlaut is also listed in its "ae" spelling.
CREATE FUNCTION build_search_text(names text[]) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (
    SELECT '| ' || string_agg(DISTINCT normalize_search_text(spelling), ' | ') || ' |'
    FROM unnest(names) AS name,
        unnest(ARRAY[
            name,
            replace(replace(replace(lower(name), 'ä', 'ae'), 'ö', 'oe'), 'ü', 'ue')
        ]) AS spelling
);

CREATE TABLE cities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    aliases text[] NOT NULL DEFAULT '{}',
    -- ISO 3166-1 alpha-2.
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- ISO 4217.
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    -- IANA name.
    time_zone text NOT NULL,
    search_text text NOT NULL GENERATED ALWAYS AS (build_search_text(name || aliases)) STORED
);

CREATE TABLE universities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    -- Fits on a card, such as "RWTH Aachen".
    short_name text NOT NULL,
    aliases text[] NOT NULL DEFAULT '{}',
    city_id uuid NOT NULL REFERENCES cities,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- Lower case.
    email_domains text[] NOT NULL DEFAULT '{}',
    -- Identifiers in the imported registries, such as "ror:04xfq0f34".
    source_ids text[] NOT NULL DEFAULT '{}',
    -- The large universities of the starter catalogue rank first among equal search matches.
    is_featured boolean NOT NULL DEFAULT false,
    search_text text NOT NULL
        GENERATED ALWAYS AS (build_search_text(ARRAY[name, short_name] || aliases)) STORED
);

CREATE INDEX universities_city_id_idx ON universities (city_id);

-- Returns one LIKE pattern per word of the query. "%" and "_" in the query stay literal.
CREATE FUNCTION build_search_patterns(query text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ARRAY(
    SELECT '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
    FROM string_to_table(normalize_search_text(query), ' ') AS word
);

-- 0 if the query is a whole name, 1 if it starts at a word, else 2.
CREATE FUNCTION rank_search_match(search_text text, normalized_query text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN strpos(search_text, '| ' || normalized_query || ' |') > 0 THEN 0
    WHEN strpos(search_text, ' ' || normalized_query) > 0 THEN 1
    ELSE 2
END;
