CREATE TYPE user_role AS ENUM ('seeker', 'lister', 'moderator');
CREATE TYPE locale AS ENUM ('en', 'de', 'fr', 'es', 'tr');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Canonical form: trimmed and in lower case. Null once the account is deleted.
    email text UNIQUE,
    -- Null until onboarding.
    display_name text,
    -- The only part of the name that other users receive.
    first_name text GENERATED ALWAYS AS (split_part(display_name, ' ', 1)) STORED,
    roles user_role[] NOT NULL DEFAULT '{}',
    university_id uuid REFERENCES universities,
    city_id uuid REFERENCES cities,
    student_verified boolean NOT NULL DEFAULT false,
    avatar_key uuid,
    locale locale NOT NULL,
    -- Set while the account is suspended.
    suspension_reason text,
    deleted boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    CHECK (deleted = (email IS NULL))
);

CREATE INDEX users_suspended_idx ON users (id) WHERE suspension_reason IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TYPE code_purpose AS ENUM ('sign_in');

CREATE TABLE email_codes (
    -- Changes with each request, which makes the mail job of an earlier request obsolete.
    id uuid PRIMARY KEY,
    purpose code_purpose NOT NULL,
    -- Whose code it is. For sign-in, the email address.
    subject text NOT NULL,
    email text NOT NULL,
    locale locale NOT NULL,
    -- Both are null until the mail job has generated the code.
    code_hash text,
    expires_at timestamptz,
    attempt_count integer NOT NULL DEFAULT 0,
    requested_at timestamptz NOT NULL,
    UNIQUE (purpose, subject)
);

CREATE TABLE rate_limit_counters (
    -- An HMAC of the limit's name and its subject.
    key bytea PRIMARY KEY,
    use_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
