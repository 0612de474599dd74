CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- The users whose content the viewer must not receive: blocked in either direction, or suspended.
-- The planner inlines it in the form `id NOT IN (SELECT user_id FROM list_hidden_users($1))`.
CREATE FUNCTION list_hidden_users(viewer_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
    UNION ALL
    SELECT id FROM users WHERE suspension_reason IS NOT NULL;
END;
