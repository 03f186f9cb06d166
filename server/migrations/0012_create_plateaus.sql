CREATE TYPE weather_condition AS ENUM (
    'clear', 'partly_cloudy', 'cloudy', 'fog', 'rain', 'snow', 'thunderstorm'
);

CREATE TABLE plateaus (
    id text PRIMARY KEY,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    altitude_m integer NOT NULL
);

-- Only the latest reading of each location, so the table does not grow.
CREATE TABLE weather_readings (
    -- A plateau id, or 'city-centre'.
    location_id text PRIMARY KEY,
    measured_at timestamptz NOT NULL,
    temp_c double precision NOT NULL,
    wind_kmh double precision,
    condition weather_condition,
    snow_cm double precision,
    visibility_m double precision,
    recent_rain_mm double precision,
    forecast jsonb NOT NULL
);
