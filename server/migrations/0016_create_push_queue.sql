CREATE TYPE push_locale AS ENUM ('tr', 'en');

-- One row per device that has a push token.
CREATE TABLE push_recipients (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    -- A copy of devices.platform, which saves the dispatcher one index lookup per push.
    platform device_platform NOT NULL,
    locale push_locale NOT NULL,
    quiet_start time NOT NULL,
    quiet_end time NOT NULL
);

-- quiet_start is inclusive and quiet_end exclusive, so equal values are an empty interval.
CREATE FUNCTION is_quiet_time(quiet_start time, quiet_end time, local_time time)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN quiet_start <= quiet_end
        THEN local_time >= quiet_start AND local_time < quiet_end
        ELSE local_time >= quiet_start OR local_time < quiet_end
    END
$$;

-- Stored once, whatever the number of recipients.
CREATE TABLE push_messages (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- {"tr": {"title", "body"}, "en": {"title", "body"}}
    texts jsonb NOT NULL,
    url text NOT NULL,
    collapse_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    ignores_quiet_hours boolean NOT NULL
);

-- One row per message and device, deleted when the gateway has accepted it.
CREATE TABLE push_queue (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    message_id bigint NOT NULL REFERENCES push_messages ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    retry_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE INDEX ON push_queue (message_id);
CREATE INDEX ON push_queue (device_id);
