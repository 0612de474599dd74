-- The sign-in and university addresses of an author who deleted the account while the case was
-- open, as the HMACs of suspended_addresses. Resolving the case deletes them.
CREATE TABLE case_addresses (
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    email_hmac bytea NOT NULL,
    PRIMARY KEY (case_id, email_hmac)
);
