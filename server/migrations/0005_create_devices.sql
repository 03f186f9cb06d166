CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- Every table with data about a device references this one with ON DELETE CASCADE.
CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    platform device_platform NOT NULL,
    -- SHA-256 of the bearer token.
    token_hash bytea NOT NULL UNIQUE,
    last_seen_at timestamptz NOT NULL
);
