-- The open conversations about each listing, as its owner sees them.
CREATE VIEW enquiries AS
SELECT c.listing_id, c.conversation_id, c.last_message_at,
       enquirer.incoming_sequence > 0 AS is_answered
FROM visible_conversations c
JOIN conversation_members enquirer
    ON enquirer.conversation_id = c.conversation_id AND enquirer.user_id = c.enquirer_id
WHERE c.other_user_id = c.enquirer_id AND c.is_open;

ALTER TABLE listings
    ADD availability_asked_at timestamptz,
    ADD availability_confirmed_at timestamptz;

-- The owner's last activity on each active listing. Any activity answers "Still available?".
CREATE VIEW listing_activity AS
SELECT id AS listing_id, last_active_at,
       CASE WHEN availability_asked_at > last_active_at THEN availability_asked_at END AS unanswered_since
FROM listings
CROSS JOIN LATERAL (
    SELECT greatest(updated_at, availability_confirmed_at, max(m.sent_at)) AS last_active_at
    FROM conversations c
    JOIN conversation_members enquirer
        ON enquirer.conversation_id = c.id AND enquirer.user_id = c.enquirer_id
    JOIN messages m ON m.conversation_id = c.id AND m.sequence = enquirer.incoming_sequence
    WHERE c.listing_id = listings.id
) AS activity
WHERE status = 'active';
