CREATE INDEX moderation_decisions_suspension_idx ON moderation_decisions (decided_at, user_id)
WHERE action = 'suspend_account';
