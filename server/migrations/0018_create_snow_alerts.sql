CREATE TYPE snow_warning AS ENUM ('snow_chains', 'snow_tomorrow');

CREATE TABLE snow_subscriptions (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    plateau_id text NOT NULL REFERENCES plateaus,
    PRIMARY KEY (device_id, plateau_id)
);

CREATE INDEX ON snow_subscriptions (plateau_id);

-- Separate from snow_subscriptions, so that subscribing again does not repeat the day's alert.
CREATE TABLE sent_snow_alerts (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    plateau_id text NOT NULL REFERENCES plateaus,
    warning snow_warning NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (device_id, plateau_id, warning, local_date)
);
