-- The spellings to which the pharmacy feed's district names are matched.
CREATE TABLE districts (
    name text PRIMARY KEY
);

INSERT INTO districts (name) VALUES
    ('Akçaabat'),
    ('Araklı'),
    ('Arsin'),
    ('Beşikdüzü'),
    ('Çarşıbaşı'),
    ('Çaykara'),
    ('Dernekpazarı'),
    ('Düzköy'),
    ('Hayrat'),
    ('Köprübaşı'),
    ('Maçka'),
    ('Of'),
    ('Ortahisar'),
    ('Şalpazarı'),
    ('Sürmene'),
    ('Tonya'),
    ('Vakfıkebir'),
    ('Yomra');
