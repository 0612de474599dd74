-- Raises a member's delivered or read mark. Both results are null if the mark does not move, and
-- notified_id also if the conversation is not open. As a function, it can run for each receipt of a
-- batch, even for two of one member.
CREATE FUNCTION record_receipt(
    target_id uuid,
    reader_id uuid,
    requested_sequence integer,
    is_read boolean,
    push_time timestamptz,
    OUT new_sequence integer,
    OUT notified_id uuid
) LANGUAGE plpgsql AS $$
BEGIN
    UPDATE conversation_members member SET
        delivered_sequence = greatest(member.delivered_sequence, c.sequence),
        read_sequence = CASE WHEN is_read THEN c.sequence ELSE member.read_sequence END,
        -- If later messages are still unacknowledged, their push gets the full delay.
        push_due_at = CASE
            WHEN c.sequence < member.incoming_sequence AND push_due_at IS NOT NULL THEN push_time
        END,
        mail_due_at = CASE
            WHEN NOT is_read OR c.sequence < member.incoming_sequence THEN mail_due_at
        END
    FROM (
        SELECT least(requested_sequence, last_sequence) AS sequence, is_open
        FROM visible_conversations WHERE conversation_id = target_id AND user_id = reader_id
    ) AS c
    WHERE conversation_id = target_id AND user_id = reader_id
      AND c.sequence > CASE WHEN is_read THEN member.read_sequence ELSE member.delivered_sequence END
    RETURNING c.sequence, CASE WHEN is_open THEN other_user_id END INTO new_sequence, notified_id;
END
$$;
