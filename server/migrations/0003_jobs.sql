CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    payload jsonb NOT NULL,
    -- Pushes are a queue of their own.
    is_push boolean NOT NULL GENERATED ALWAYS AS (payload ->> 'type' = 'send_push') STORED,
    -- When the job is next due. While a worker runs it, this is the end of the worker's lease.
    run_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    last_error text
);

CREATE INDEX jobs_run_at_idx ON jobs (is_push, run_at, id);

CREATE TABLE timed_jobs (
    payload jsonb PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
