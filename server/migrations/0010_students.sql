ALTER TYPE code_purpose ADD VALUE 'student';

-- The address that verified an account.
CREATE TABLE student_emails (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Canonical form, without a "+tag".
    email text NOT NULL UNIQUE
);

-- A student's latest admission letter. Its queue item is in verifications.
CREATE TABLE student_documents (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Null once the file has been deleted, 30 days after the decision.
    document_key uuid,
    decided_at timestamptz,
    reject_reason text
);
