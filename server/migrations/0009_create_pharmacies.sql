-- One row per pharmacy and duty day.
CREATE TABLE pharmacies (
    duty_date date NOT NULL,
    -- A hash of the district, name and address.
    id text NOT NULL,
    name text NOT NULL,
    -- Not a foreign key: a pharmacy with an unknown district is still listed.
    district text NOT NULL,
    address text NOT NULL,
    landmark text,
    phone text,
    lat double precision,
    lng double precision,
    duty_ends_at timestamptz NOT NULL,
    -- When the feed last listed the row.
    listed_at timestamptz NOT NULL,
    -- The first of the consecutive reads that omitted the row. Null while the feed lists it.
    unlisted_since timestamptz,
    PRIMARY KEY (duty_date, id),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
