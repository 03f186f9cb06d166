-- Positions © OpenStreetMap contributors (ODbL).
CREATE TABLE landmarks (
    id text PRIMARY KEY,
    name text NOT NULL UNIQUE,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);

INSERT INTO landmarks (id, name, lat, lng) VALUES
    ('ayasofya-camii', 'Ayasofya Camii', 41.00338, 39.69631),
    ('forum-avm', 'Forum AVM', 40.9998, 39.76139),
    ('havalimani', 'Havalimanı', 40.99328, 39.78178),
    ('ktu', 'KTÜ', 40.996, 39.769),
    ('ktu-farabi-hastanesi', 'KTÜ Farabi Hastanesi', 40.99238, 39.76938),
    ('otogar', 'Otogar', 40.99719, 39.75177),
    ('stadyum', 'Stadyum', 40.999, 39.646);

CREATE TYPE place_kind AS ENUM ('landmark', 'junction');
