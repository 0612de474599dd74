ALTER TABLE users
    ADD notify_messages boolean NOT NULL DEFAULT true,
    ADD notify_matches boolean NOT NULL DEFAULT true,
    ADD notify_listing_status boolean NOT NULL DEFAULT true;

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
