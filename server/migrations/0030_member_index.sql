-- The planner also chooses this index to find one membership. With user_id alone, that read all of
-- the user's memberships.
DROP INDEX conversation_members_user_id_idx;
CREATE INDEX conversation_members_user_id_idx ON conversation_members (user_id, conversation_id);
