CREATE TABLE junctions (
    id text PRIMARY KEY,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);

-- One row per direction of a road.
CREATE TABLE routes (
    id text PRIMARY KEY,
    road_id text NOT NULL,
    name text NOT NULL,
    direction text,
    direction_en text,
    normal_seconds integer NOT NULL CHECK (normal_seconds > 0),
    length_m integer NOT NULL CHECK (length_m > 0),
    -- [lat, lng] pairs in driving order.
    polyline jsonb NOT NULL CHECK (jsonb_array_length(polyline) >= 2)
);

CREATE TABLE route_junctions (
    route_id text NOT NULL REFERENCES routes,
    junction_id text NOT NULL REFERENCES junctions,
    point_index integer NOT NULL CHECK (point_index >= 0),
    PRIMARY KEY (route_id, junction_id)
);

CREATE TABLE route_readings (
    route_id text NOT NULL REFERENCES routes,
    measured_at timestamptz NOT NULL,
    current_seconds integer NOT NULL CHECK (current_seconds > 0),
    normal_seconds integer NOT NULL CHECK (normal_seconds > 0),
    segments jsonb NOT NULL,
    PRIMARY KEY (route_id, measured_at)
);
