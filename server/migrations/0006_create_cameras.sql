CREATE TYPE camera_category AS ENUM ('centre', 'coast', 'tourist', 'district');
CREATE TYPE poster_id AS ENUM (
    'harbour', 'junction', 'lake', 'landmark', 'mansion',
    'panorama', 'park', 'plateau', 'square', 'stadium'
);

CREATE TABLE cameras (
    id text PRIMARY KEY,
    name text NOT NULL,
    category camera_category NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    poster_id poster_id NOT NULL,
    -- Orders cameras with equal view counts: the best-known sites first.
    default_rank integer NOT NULL UNIQUE
);

-- One row for each camera in the feed's last successful read.
CREATE TABLE camera_sources (
    camera_id text PRIMARY KEY REFERENCES cameras,
    stream_url text,
    thumbnail_url text,
    page_url text,
    online boolean NOT NULL,
    probed_at timestamptz NOT NULL,
    CHECK (stream_url IS NOT NULL OR NOT online)
);

CREATE TABLE camera_views (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    camera_id text NOT NULL REFERENCES cameras,
    viewed_at timestamptz NOT NULL,
    PRIMARY KEY (device_id, camera_id, viewed_at)
);

CREATE INDEX ON camera_views (camera_id, viewed_at);
