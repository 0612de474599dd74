CREATE TYPE shortlist_vote AS ENUM ('yes', 'no');

-- Ending a match deletes its entries.
CREATE TABLE shortlist_entries (
    id uuid PRIMARY KEY,
    match_id uuid NOT NULL REFERENCES matches,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    added_by uuid NOT NULL REFERENCES users,
    added_at timestamptz NOT NULL,
    UNIQUE (match_id, listing_id)
);

CREATE INDEX shortlist_entries_listing_id_idx ON shortlist_entries (listing_id);

CREATE TABLE shortlist_votes (
    entry_id uuid NOT NULL REFERENCES shortlist_entries ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    vote shortlist_vote NOT NULL,
    PRIMARY KEY (entry_id, user_id)
);
