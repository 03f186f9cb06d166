use crate::pharmacies::turkish::{to_match_key, to_word_keys};

const CENTRAL_DISTRICT_KEY: &str = "ortahisar";
/// Alone, these words mean the central district. Beside a district's name they add nothing.
const CENTRE_KEYS: [&str; 2] = ["merkez", "trabzon"];

/// Returns the entry of `district_names` that `text` spells.
pub fn match_district<'a>(text: &str, district_names: &'a [String]) -> Option<&'a str> {
    let (centre_keys, name_keys): (Vec<_>, Vec<_>) = to_word_keys(text)
        .into_iter()
        .partition(|key| CENTRE_KEYS.contains(&key.as_str()));
    let district_key = if name_keys.is_empty() && !centre_keys.is_empty() {
        CENTRAL_DISTRICT_KEY.to_owned()
    } else {
        name_keys.concat()
    };
    district_names
        .iter()
        .map(String::as_str)
        .find(|name| to_match_key(name) == district_key)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_district_names() -> [String; 3] {
        ["Beşikdüzü", "Ortahisar", "Vakfıkebir"].map(str::to_owned)
    }

    #[test]
    fn matches_every_spelling_of_a_district() {
        let district_names = build_district_names();

        for (text, expected) in [
            ("ORTAHİSAR", "Ortahisar"),
            ("ORTAHISAR", "Ortahisar"),
            ("Merkez", "Ortahisar"),
            ("TRABZON MERKEZ", "Ortahisar"),
            ("BEŞIKDÜZÜ", "Beşikdüzü"),
            ("besikduzu / Trabzon", "Beşikdüzü"),
            ("VAKFIKEBIR", "Vakfıkebir"),
            ("Vakfıkebir (Merkez)", "Vakfıkebir"),
        ] {
            assert_eq!(
                match_district(text, &district_names),
                Some(expected),
                "{text}"
            );
        }
    }

    #[test]
    fn matches_neither_an_unknown_nor_an_empty_name() {
        for text in ["Uzungöl", ""] {
            assert_eq!(
                match_district(text, &build_district_names()),
                None,
                "{text}"
            );
        }
    }
}
