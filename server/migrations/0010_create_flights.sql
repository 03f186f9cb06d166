CREATE TYPE flight_direction AS ENUM ('arr', 'dep');
CREATE TYPE flight_status AS ENUM
    ('scheduled', 'delayed', 'boarding', 'departed', 'landed', 'cancelled');

CREATE TABLE flights (
    -- The number, the direction and the scheduled local date.
    id text PRIMARY KEY,
    number text NOT NULL,
    direction flight_direction NOT NULL,
    city text NOT NULL,
    scheduled timestamptz NOT NULL,
    actual timestamptz,
    -- The source's status, before the delay rule is applied.
    status flight_status NOT NULL,
    gate text,
    belt text,
    -- The latest read that listed the flight.
    listed_at timestamptz NOT NULL
);
