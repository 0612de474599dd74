CREATE TYPE viewing_status AS ENUM ('offered', 'booked', 'cancelled');
CREATE TYPE viewing_mode AS ENUM ('in_person', 'video');

CREATE TABLE viewings (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    lister_id uuid NOT NULL REFERENCES users,
    seeker_id uuid NOT NULL REFERENCES users,
    status viewing_status NOT NULL DEFAULT 'offered',
    mode viewing_mode NOT NULL,
    video_url text,
    offered_times timestamptz[] NOT NULL,
    -- Set by the booking, and kept after a cancellation.
    starts_at timestamptz,
    -- IANA names, for the times in mail and pushes.
    lister_time_zone text NOT NULL,
    seeker_time_zone text NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (status <> 'booked' OR starts_at IS NOT NULL)
);

CREATE INDEX viewings_conversation_id_idx ON viewings (conversation_id);
CREATE INDEX viewings_lister_id_idx ON viewings (lister_id, starts_at);
CREATE INDEX viewings_seeker_id_idx ON viewings (seeker_id, starts_at);

CREATE TYPE message_event AS ENUM (
    'viewing_offered', 'viewing_booked', 'viewing_cancelled', 'listing_rented'
);

ALTER TABLE messages
    ADD event message_event,
    ADD viewing_id uuid REFERENCES viewings;
