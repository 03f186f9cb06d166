CREATE TYPE incident_type AS ENUM ('accident', 'closure', 'works');
CREATE TYPE incident_source AS ENUM ('user', 'feed');
CREATE TYPE incident_status AS ENUM ('pending', 'confirmed');

CREATE TABLE incidents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The feed's own identifier.
    feed_id text UNIQUE,
    type incident_type NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    route_id text REFERENCES routes,
    source incident_source NOT NULL,
    status incident_status NOT NULL,
    reported_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    CHECK ((source = 'feed') = (feed_id IS NOT NULL))
);
