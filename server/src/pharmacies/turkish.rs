//! Turkish letter case and order. The standard library pairs I with i, which is wrong here.

/// Includes q, w and x, which occur in foreign names.
const ALPHABET: &str = "abcçdefgğhıijklmnoöpqrsştuüvwxyz";
const ABBREVIATIONS: [&str; 8] = ["ASM", "AVM", "DSİ", "KTÜ", "OSB", "PTT", "SGK", "TOKİ"];

fn to_lower_case(letter: char) -> char {
    match letter {
        'I' => 'ı',
        'İ' => 'i',
        _ => letter.to_lowercase().next().unwrap_or(letter),
    }
}

/// An apostrophe joins a suffix to its word, as in `Kavşağı'nın`.
fn is_word_boundary(character: char) -> bool {
    !character.is_alphabetic() && !matches!(character, '\'' | '’')
}

/// Converts upper-case `text`. Text with any lower-case letter is returned unchanged.
pub fn to_title_case(text: &str) -> String {
    if text.chars().any(char::is_lowercase) {
        return text.to_owned();
    }
    let mut title = String::new();
    for word in text.split_inclusive(is_word_boundary) {
        let stem: String = word
            .chars()
            .take_while(|letter| letter.is_alphabetic())
            .collect();
        let is_abbreviation = ABBREVIATIONS.contains(&stem.as_str());
        let capital_count = if is_abbreviation {
            stem.chars().count()
        } else {
            1
        };
        title.extend(word.chars().take(capital_count));
        title.extend(word.chars().skip(capital_count).map(to_lower_case));
    }
    title
}

/// Folds letter case and Turkish letters to ASCII, and removes spaces and punctuation.
pub fn to_match_key(text: &str) -> String {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .map(|character| match to_lower_case(character) {
            'â' => 'a',
            'ç' => 'c',
            'ğ' => 'g',
            'ı' | 'î' => 'i',
            'ö' => 'o',
            'ş' => 's',
            'ü' | 'û' => 'u',
            other => other,
        })
        .collect()
}

/// The match key of each word of `text`.
pub fn to_word_keys(text: &str) -> Vec<String> {
    text.split(|character: char| character.is_whitespace() || character.is_ascii_punctuation())
        .map(to_match_key)
        .filter(|key| !key.is_empty())
        .collect()
}

/// A character outside the alphabet, such as a space or a digit, sorts before every letter.
pub fn to_sort_key(text: &str) -> Vec<Option<usize>> {
    text.chars()
        .map(|character| ALPHABET.find(to_lower_case(character)))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn distinguishes_dotted_and_dotless_i_in_title_case() {
        assert_eq!(to_title_case("IŞIK İPEK ECZANESİ"), "Işık İpek Eczanesi");
    }

    #[test]
    fn starts_a_word_after_punctuation_or_a_digit() {
        assert_eq!(
            to_title_case("YALI MAH.ÖRNEK SK. NO:71A"),
            "Yalı Mah.Örnek Sk. No:71A"
        );
    }

    #[test]
    fn keeps_an_abbreviation_but_not_its_suffix_in_upper_case() {
        assert_eq!(to_title_case("PTT'NİN YANI"), "PTT'nin Yanı");
    }

    #[test]
    fn leaves_mixed_case_text_unchanged() {
        assert_eq!(
            to_title_case("Meydan Parkı karşısı"),
            "Meydan Parkı karşısı"
        );
    }

    #[test]
    fn sorts_in_turkish_alphabetical_order() {
        let mut names = [
            "Tonya",
            "Şalpazarı",
            "İpek",
            "Sürmene",
            "Işık",
            "Düzköy",
            "Çaykara",
        ];

        names.sort_by_key(|name| to_sort_key(name));

        assert_eq!(
            names.join(" "),
            "Çaykara Düzköy Işık İpek Sürmene Şalpazarı Tonya"
        );
    }
}
