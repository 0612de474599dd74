CREATE TYPE media_category AS ENUM ('listing', 'profile', 'avatar', 'message', 'proof');

CREATE TABLE media (
    key uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    category media_category NOT NULL,
    -- A PDF is one object in the store. An image is one JPEG object per size.
    is_pdf boolean NOT NULL,
    -- The id of the record that uses the file: a listing, a user, a conversation, ...
    attached_to uuid,
    created_at timestamptz NOT NULL
);

CREATE INDEX media_owner_id_idx ON media (owner_id);
CREATE INDEX media_attached_to_idx ON media (attached_to, created_at);
