-- The read schedule that all server processes share.
CREATE TABLE feed_states (
    name text PRIMARY KEY,
    last_attempt_at timestamptz,
    last_success_at timestamptz,
    backoff_until timestamptz,
    -- Refusals since the last success: the exponent of the backoff.
    refusal_count integer NOT NULL
);
