use phonenumber::{Mode, country};

/// Returns the first valid number of `text` in E.164.
pub fn normalise_phone(text: &str) -> Option<String> {
    text.split([',', '/', ';', '\n'])
        .find_map(parse_single_number)
        // A slash can also follow the area code of a single number.
        .or_else(|| parse_single_number(text))
}

fn parse_single_number(text: &str) -> Option<String> {
    if text.contains('*') {
        return None;
    }
    // `phonenumber` would dial letters, which turns the masked `228 XX XX` into a valid number.
    let digits: String = text.chars().filter(char::is_ascii_digit).collect();
    let number = phonenumber::parse(Some(country::Id::TR), digits).ok()?;
    number
        .is_valid()
        .then(|| number.format().mode(Mode::E164).to_string())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn reads_every_spelling_as_the_same_number() {
        for text in [
            "04622280000",
            "0(462)228-00-00",
            "0 - (462) 228 - 0000",
            "+90 462 228 00 00",
            "+90 (0462) 228 00 00",
            "00904622280000",
            "4622280000",
            "Tel: 0462/228 00 00",
            "0462 228 00 00, 0532 000 00 00",
            "0462 228 00 00 / 0462 228 00 01",
            "0532 *** ** 00 / 0462 228 00 00",
        ] {
            assert_eq!(
                normalise_phone(text).as_deref(),
                Some("+904622280000"),
                "{text}"
            );
        }
    }

    #[test]
    fn reads_a_mobile_number() {
        assert_eq!(normalise_phone("0532 000 00 00").unwrap(), "+905320000000");
    }

    #[test]
    fn rejects_an_incomplete_number() {
        for text in [
            "",
            "-",
            "0462 228 ** **",
            "0462 228 XX XX",
            "228 00 00",
            "0462 228 00 0",
        ] {
            assert_eq!(normalise_phone(text), None, "{text}");
        }
    }

    proptest! {
        #[test]
        fn never_panics_on_digits_and_separators(text in "[0-9]{0,40}|[-+0-9 ()*,/]{0,40}") {
            normalise_phone(&text);
        }
    }
}
