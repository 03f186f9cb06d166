-- The airborne aircraft of the latest read. A read replaces the rows, so the table does not grow.
CREATE TABLE aircraft (
    icao24 text PRIMARY KEY,
    callsign text,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    altitude_m double precision NOT NULL,
    heading_deg double precision,
    seen_at timestamptz NOT NULL
);

-- The source's timestamp of the latest read, which exists even when no aircraft is airborne.
CREATE TABLE aircraft_observation (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    observed_at timestamptz NOT NULL
);
