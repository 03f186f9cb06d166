-- docs/rules/plateaus.md lists the positions and altitudes that are model estimates.
INSERT INTO plateaus (id, name, lat, lng, altitude_m) VALUES
    ('uzungol', 'Uzungöl', 40.61933, 40.29939, 1114),
    ('sultanmurat', 'Sultanmurat', 40.671, 40.167, 2200),
    ('hidirnebi', 'Hıdırnebi', 40.958, 39.428, 1600),
    ('kadirga', 'Kadırga', 40.72217, 39.32857, 2300),
    ('erikbeli', 'Erikbeli', 40.745, 39.222, 1700),
    ('solma', 'Şolma', 40.85, 39.535, 1800),
    ('zigana', 'Zigana', 40.64133, 39.40367, 2050),
    ('cakirgol', 'Çakırgöl', 40.58, 39.69, 2500),
    ('hackali-baba', 'Haçkalı Baba', 40.82, 39.425, 1785),
    ('kusmera', 'Kuşmera', 40.49, 40.1, 2500),
    ('liser', 'Lişer', 40.825, 39.495, 1800),
    ('karester', 'Karester', 40.598, 40.303, 2200),
    ('sisdagi', 'Sisdağı', 40.88139, 39.10389, 2133),
    ('yente', 'Yente', 40.6, 40.38, 2200),
    ('taskopru', 'Taşköprü', 40.615, 39.77, 2140);
