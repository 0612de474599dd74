CREATE TYPE report_target_type AS ENUM ('listing', 'user', 'message');
CREATE TYPE report_reason AS ENUM (
    'scam', 'inaccurate', 'unavailable', 'impersonation', 'harassment', 'discrimination',
    'inappropriate', 'spam', 'other'
);

-- The reports on one target that a moderator resolves together.
CREATE TABLE report_cases (
    id uuid PRIMARY KEY,
    target_type report_target_type NOT NULL,
    -- No foreign key: a case outlives its target.
    target_id uuid NOT NULL,
    -- The reported user, the listing's owner or the message's sender.
    author_id uuid NOT NULL REFERENCES users,
    opened_at timestamptz NOT NULL,
    resolved_at timestamptz
);

CREATE UNIQUE INDEX report_cases_open_target_idx ON report_cases (target_type, target_id)
WHERE resolved_at IS NULL;
CREATE INDEX report_cases_queue_idx ON report_cases (opened_at, id) WHERE resolved_at IS NULL;
CREATE INDEX report_cases_resolved_at_idx ON report_cases (resolved_at);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users,
    reason report_reason NOT NULL,
    details text,
    -- The copy of what was reported.
    evidence jsonb NOT NULL,
    -- The images of the copy. Their files stay in storage after their media rows are deleted.
    media_keys uuid[] NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX reports_case_id_idx ON reports (case_id, created_at, id);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);
CREATE INDEX reports_media_keys_idx ON reports USING gin (media_keys);

CREATE TYPE moderation_action AS ENUM (
    'approve_listing', 'reject_listing', 'approve_student', 'reject_student', 'dismiss_report',
    'remove_listing', 'remove_profile', 'remove_message', 'suspend_account', 'lift_suspension',
    'add_university', 'decline_university'
);

-- The decision log.
CREATE TABLE moderation_decisions (
    id uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES users,
    action moderation_action NOT NULL,
    -- The affected user. Their deletion erases subject_name and reason.
    user_id uuid NOT NULL REFERENCES users,
    -- The title of the listing or the name of the university.
    subject_name text,
    reason text,
    decided_at timestamptz NOT NULL
);

CREATE INDEX moderation_decisions_order_idx ON moderation_decisions (decided_at, id);
CREATE INDEX moderation_decisions_user_id_idx ON moderation_decisions (user_id);

-- The addresses of accounts that were deleted while suspended.
CREATE TABLE suspended_addresses (email_hmac bytea PRIMARY KEY);

-- A row is deleted with the decision on it.
CREATE TABLE university_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    name text NOT NULL,
    city_id uuid NOT NULL REFERENCES cities,
    -- The domain of the university's website, as a lead for the moderator.
    domain text,
    requested_at timestamptz NOT NULL
);

CREATE INDEX university_requests_queue_idx ON university_requests (requested_at, id);
