-- The data export of the user $1, one section per column. It must tell the user nothing that the
-- app withholds: who blocked, liked or reported them, or what a report's copy holds.
SELECT to_jsonb(export) AS "export!" FROM (SELECT
    $2::timestamptz AS exported_at,
    (
        SELECT to_jsonb(users) - 'deleted' || jsonb_build_object(
            'university', (SELECT name FROM universities WHERE id = university_id),
            'city', (SELECT name FROM cities WHERE id = city_id),
            'student_email', (SELECT email FROM student_emails WHERE user_id = $1),
            'last_seen_at', (SELECT last_seen_at FROM last_seen_times WHERE user_id = $1)
        )
        FROM users WHERE id = $1
    ) AS account,
    ARRAY(
        SELECT jsonb_build_object('created_at', created_at, 'expires_at', expires_at, 'push_token', token)
        FROM sessions LEFT JOIN push_tokens ON session_id = id WHERE user_id = $1 ORDER BY created_at
    ) AS sessions,
    ARRAY(
        SELECT to_jsonb(media) - 'owner_id' || jsonb_build_object('path', '/media/' || key)
        FROM media WHERE owner_id = $1 ORDER BY created_at
    ) AS files,
    ARRAY(
        SELECT to_jsonb(listings) - '{owner_id, client_id, recency_rank}'::text[]
        FROM listings WHERE owner_id = $1 ORDER BY created_at
    ) AS listings,
    ARRAY(
        SELECT to_jsonb(saved) - 'user_id' FROM saved_listings saved WHERE user_id = $1 ORDER BY saved_at
    ) AS saved_listings,
    ARRAY(
        SELECT jsonb_build_object(
            'filter', filter, 'is_alert_enabled', is_alert_enabled, 'created_at', created_at,
            'matches', ARRAY(
                SELECT to_jsonb(match) - 'saved_search_id' FROM saved_search_matches match
                WHERE saved_search_id = id ORDER BY matched_at
            )
        )
        FROM saved_searches WHERE user_id = $1 ORDER BY created_at
    ) AS saved_searches,
    (SELECT mailed_at FROM alert_mail_times WHERE user_id = $1) AS last_alert_mail_at,
    ARRAY(
        SELECT jsonb_build_object(
            'match_id', match_id, 'listing_id', listing_id, 'added_at', added_at,
            'is_added_by_user', added_by = $1, 'vote', vote
        )
        FROM shortlist_entries LEFT JOIN shortlist_votes ON entry_id = id AND user_id = $1
        WHERE match_id IN (SELECT id FROM user_matches WHERE user_id = $1)
          AND (added_by = $1 OR vote IS NOT NULL)
        ORDER BY added_at
    ) AS shortlist_entries,
    (SELECT to_jsonb(document) - 'user_id' FROM student_documents document WHERE user_id = $1) AS student_document,
    (SELECT to_jsonb(profile) - 'user_id' FROM roommate_profiles profile WHERE user_id = $1) AS roommate_profile,
    ARRAY(
        SELECT to_jsonb(swipes) - '{from_id, sequence}'::text[] FROM swipes WHERE from_id = $1 ORDER BY sequence
    ) AS swipes,
    ARRAY(
        SELECT to_jsonb(match) - 'user_id' FROM user_matches match WHERE user_id = $1 ORDER BY created_at
    ) AS matches,
    ARRAY(
        SELECT jsonb_build_object(
            'id', id, 'other_user_id', other_user_id, 'listing_id', listing_id, 'match_id', match_id
        )
        FROM conversation_members JOIN conversations ON id = conversation_id
        WHERE user_id = $1 AND (last_sequence > 0 OR enquirer_id IS DISTINCT FROM other_user_id)
        ORDER BY created_at
    ) AS conversations,
    ARRAY(
        SELECT to_jsonb(messages) - '{sender_id, client_message_id}'::text[]
        FROM messages WHERE sender_id = $1 ORDER BY sent_at, sequence
    ) AS sent_messages,
    ARRAY(
        SELECT jsonb_build_object(
            'id', id, 'conversation_id', conversation_id, 'status', status, 'mode', mode,
            'offered_times', offered_times, 'starts_at', starts_at, 'created_at', created_at,
            'video_url', CASE WHEN lister_id = $1 THEN video_url END,
            'time_zone', CASE WHEN lister_id = $1 THEN lister_time_zone ELSE seeker_time_zone END
        )
        FROM viewings WHERE $1 IN (lister_id, seeker_id) ORDER BY created_at
    ) AS viewings,
    ARRAY(
        SELECT to_jsonb(blocks) - 'blocker_id' FROM blocks WHERE blocker_id = $1 ORDER BY created_at
    ) AS blocks,
    ARRAY(
        SELECT jsonb_build_object(
            'target_type', target_type, 'target_id', target_id, 'reason', reason, 'details', details,
            'status', CASE WHEN resolved_at IS NULL THEN 'open' ELSE 'resolved' END,
            'created_at', created_at
        )
        FROM reports JOIN report_cases c ON c.id = case_id WHERE reporter_id = $1 ORDER BY created_at
    ) AS reports,
    ARRAY(
        SELECT to_jsonb(decision) - '{id, moderator_id, user_id}'::text[] FROM moderation_decisions decision
        WHERE user_id = $1 AND action <> 'dismiss_report' ORDER BY decided_at
    ) AS moderation_decisions,
    (SELECT to_jsonb(request) - 'user_id' FROM university_requests request WHERE user_id = $1) AS university_request
) AS export
