CREATE TYPE alert_sensitivity AS ENUM ('low', 'medium', 'high');
CREATE TYPE alert_schedule_kind AS ENUM ('morning_summary', 'evening_summary', 'reminder');

CREATE TABLE alert_settings (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    sensitivity alert_sensitivity NOT NULL,
    -- Null on the free tier.
    premium_until timestamptz
);

CREATE TABLE route_follows (
    route_id text NOT NULL REFERENCES routes,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    -- The zero-based order of following. Null after an unfollow: the row stays until its repeat
    -- interval ends, so that following again does not reset the interval.
    follow_index integer,
    last_alerted_at timestamptz NOT NULL DEFAULT '-infinity',
    PRIMARY KEY (device_id, route_id)
-- An alert rewrites the row of every follower. Free space in each page avoids the index updates.
) WITH (fillfactor = 50);

CREATE INDEX ON route_follows (route_id);

-- The latest reading of each route that has been evaluated for alerts.
CREATE TABLE route_alert_cursors (
    route_id text PRIMARY KEY REFERENCES routes,
    measured_at timestamptz NOT NULL
);

-- Summaries and reminders.
CREATE TABLE alert_schedules (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    schedule_key text NOT NULL,
    kind alert_schedule_kind NOT NULL,
    local_time time NOT NULL,
    -- ISO weekdays: 1 is Monday.
    weekdays integer[] NOT NULL,
    route_id text REFERENCES routes CHECK ((route_id IS NOT NULL) = (kind = 'reminder')),
    PRIMARY KEY (device_id, schedule_key)
);

CREATE INDEX ON alert_schedules (local_time);

-- Separate from alert_schedules, whose rows every settings update replaces.
CREATE TABLE sent_scheduled_alerts (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    schedule_key text NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (device_id, schedule_key, local_date)
);
