CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    -- Null for a match, and once the listing is deleted.
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    -- The member who asked about the listing.
    enquirer_id uuid REFERENCES users,
    match_id uuid UNIQUE,
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    -- Both are permanent. A block is not stored here, because it can be lifted.
    is_closed boolean NOT NULL DEFAULT false,
    is_hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (listing_id, enquirer_id),
    CHECK ((enquirer_id IS NULL) <> (match_id IS NULL))
) WITH (fillfactor = 80);

CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    other_user_id uuid NOT NULL REFERENCES users,
    -- The other member's latest message.
    incoming_sequence integer NOT NULL DEFAULT 0,
    delivered_sequence integer NOT NULL DEFAULT 0,
    read_sequence integer NOT NULL DEFAULT 0,
    -- A message sets these and its acknowledgement clears them, so most messages need no job.
    push_due_at timestamptz,
    mail_due_at timestamptz,
    PRIMARY KEY (conversation_id, user_id),
    CHECK (user_id <> other_user_id)
);

CREATE INDEX conversation_members_user_id_idx ON conversation_members (user_id);
CREATE INDEX conversation_members_push_due_at_idx ON conversation_members (push_due_at)
    WHERE push_due_at IS NOT NULL;
CREATE INDEX conversation_members_mail_due_at_idx ON conversation_members (mail_due_at)
    WHERE mail_due_at IS NOT NULL;

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    client_message_id text NOT NULL,
    body text NOT NULL,
    image_key uuid,
    -- The row of an erased message stays, so that sequence numbers have no gaps.
    is_deleted boolean NOT NULL DEFAULT false,
    sent_at timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, client_message_id)
);

CREATE TYPE message_state AS ENUM ('sent', 'delivered', 'read');
CREATE TYPE conversation_status AS ENUM ('open', 'closed', 'blocked');

-- One row for each conversation that a user can see, with the rules that depend on its state.
CREATE VIEW visible_conversations AS
SELECT member.conversation_id, member.user_id, member.other_user_id, member.incoming_sequence,
       member.delivered_sequence, member.read_sequence,
       c.listing_id, c.enquirer_id, c.match_id, c.last_sequence, c.last_message_at,
       is_open,
       is_open AND (c.last_sequence > 0 OR c.match_id IS NOT NULL) AS shares_presence,
       -- What the user is told. Someone who is blocked does not learn it here.
       CASE
           WHEN has_blocked THEN 'blocked'
           WHEN is_other_inactive OR (c.is_closed AND NOT is_blocked) THEN 'closed'
           ELSE 'open'
       END::conversation_status AS status,
       CASE WHEN member.incoming_sequence > member.read_sequence AND is_open THEN (
           -- As a condition, the sender would let a plan read all the sender's messages.
           SELECT count(*) FILTER (WHERE sender_id = member.other_user_id) FROM messages
           WHERE messages.conversation_id = c.id AND sequence > member.read_sequence
       ) ELSE 0 END AS unread_count
FROM conversation_members member
JOIN conversations c ON c.id = member.conversation_id
-- The planner drops a left join from a query that does not need it.
LEFT JOIN users other ON other.id = member.other_user_id
CROSS JOIN LATERAL (
    SELECT EXISTS (
               SELECT FROM blocks
               WHERE blocker_id = member.user_id AND blocked_id = member.other_user_id
           ) AS has_blocked,
           EXISTS (
               SELECT FROM blocks
               WHERE blocker_id = member.other_user_id AND blocked_id = member.user_id
           ) AS is_blocked,
           other.deleted OR other.suspension_reason IS NOT NULL AS is_other_inactive
) AS relation
CROSS JOIN LATERAL (
    SELECT NOT (c.is_closed OR has_blocked OR is_blocked OR is_other_inactive) AS is_open
) AS state
-- The lister sees a conversation from its first message.
WHERE NOT c.is_hidden
  AND (c.last_sequence > 0 OR c.enquirer_id IS DISTINCT FROM member.other_user_id);

-- Counts one use in a fixed window. The server and store_message both call it.
CREATE FUNCTION increment_rate_limit_counter(
    counter_key bytea,
    use_time timestamptz,
    window_end timestamptz,
    OUT use_count bigint,
    OUT expires_at timestamptz
) LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO rate_limit_counters AS counter (key, use_count, expires_at)
    VALUES (counter_key, 1, window_end)
    ON CONFLICT (key) DO UPDATE SET
        use_count = CASE WHEN counter.expires_at <= use_time THEN 1 ELSE counter.use_count + 1 END,
        expires_at = CASE WHEN counter.expires_at <= use_time THEN window_end ELSE counter.expires_at END
    RETURNING counter.use_count, counter.expires_at INTO use_count, expires_at;
END
$$;

CREATE TYPE send_outcome AS ENUM (
    'stored', 'duplicate', 'not_found', 'closed', 'rate_limited', 'upload_expired'
);

-- The whole send transaction, as a function so that it takes one round trip.
CREATE FUNCTION store_message(
    new_id uuid,
    target_id uuid,
    author_id uuid,
    client_id text,
    new_body text,
    new_image_key uuid,
    send_time timestamptz,
    push_time timestamptz,
    mail_time timestamptz,
    limit_key bytea,
    limit_count bigint,
    limit_window_end timestamptz,
    OUT outcome send_outcome,
    OUT recipient_id uuid,
    OUT new_sequence integer,
    OUT retry_at timestamptz
) LANGUAGE plpgsql AS $$
BEGIN
    -- The lock makes sequence order equal commit order, and makes a retry wait for the original.
    SELECT member.other_user_id, c.last_sequence + 1 INTO recipient_id, new_sequence
    FROM conversations c JOIN conversation_members member ON member.conversation_id = c.id
    WHERE c.id = target_id AND member.user_id = author_id
    FOR NO KEY UPDATE OF c;
    IF NOT FOUND THEN
        outcome := 'not_found';
        RETURN;
    END IF;

    IF EXISTS (SELECT FROM messages WHERE sender_id = author_id AND client_message_id = client_id) THEN
        outcome := 'duplicate';
        RETURN;
    END IF;

    IF NOT EXISTS (
        SELECT FROM visible_conversations
        WHERE conversation_id = target_id AND user_id = author_id AND is_open
    ) THEN
        outcome := 'closed';
        RETURN;
    END IF;

    SELECT expires_at INTO retry_at
    FROM increment_rate_limit_counter(limit_key, send_time, limit_window_end)
    WHERE use_count > limit_count;
    IF FOUND THEN
        outcome := 'rate_limited';
        RETURN;
    END IF;

    IF new_image_key IS NOT NULL THEN
        UPDATE media SET attached_to = target_id
        WHERE key = new_image_key AND owner_id = author_id AND category = 'message'
          AND attached_to IS NULL;
        IF NOT FOUND THEN
            outcome := 'upload_expired';
            RETURN;
        END IF;
    END IF;

    INSERT INTO messages
        (id, conversation_id, sequence, sender_id, client_message_id, body, image_key, sent_at)
    VALUES (new_id, target_id, new_sequence, author_id, client_id, new_body, new_image_key, send_time);

    UPDATE conversations SET last_sequence = new_sequence, last_message_at = send_time
    WHERE id = target_id;

    -- Only the first unread message schedules a mail.
    UPDATE conversation_members SET
        incoming_sequence = new_sequence,
        push_due_at = coalesce(push_due_at, push_time),
        mail_due_at = CASE WHEN read_sequence >= incoming_sequence THEN mail_time ELSE mail_due_at END
    WHERE conversation_id = target_id AND user_id = recipient_id;

    outcome := 'stored';
END
$$;

-- Presence. The first two tables are unlogged, because every socket reconnects after a crash.

CREATE UNLOGGED TABLE server_instances (
    id uuid PRIMARY KEY,
    heartbeat_at timestamptz NOT NULL
);

-- A user is online while they have a row here.
CREATE UNLOGGED TABLE sockets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    instance_id uuid NOT NULL,
    connected_at timestamptz NOT NULL
);

CREATE INDEX sockets_user_id_idx ON sockets (user_id);

CREATE TABLE last_seen_times (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL
);

ALTER TABLE users ADD show_last_seen boolean NOT NULL DEFAULT true;

-- What the other members of a user's conversations may know.
CREATE VIEW presence AS
SELECT users.id AS user_id, is_online,
       CASE WHEN show_last_seen AND NOT is_online THEN last_seen_at END AS last_seen_at
FROM users
LEFT JOIN last_seen_times ON last_seen_times.user_id = users.id
CROSS JOIN LATERAL (
    SELECT EXISTS (SELECT FROM sockets WHERE sockets.user_id = users.id) AS is_online
) AS state;

-- Triggers close the sockets, so that no way of ending a session can leave one open.

CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('revocations', json_build_object('user_id', OLD.user_id, 'session_id', OLD.id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER sessions_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

CREATE FUNCTION notify_user_suspended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('revocations', json_build_object('user_id', NEW.id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER users_suspended AFTER UPDATE OF suspension_reason ON users
FOR EACH ROW WHEN (NEW.suspension_reason IS NOT NULL) EXECUTE FUNCTION notify_user_suspended();
