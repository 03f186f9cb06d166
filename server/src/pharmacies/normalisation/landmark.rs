//! Finds the landmark at the end of an address. Words are compared by their match keys.

use crate::pharmacies::turkish::{to_match_key, to_word_keys};

/// Words that locate something relative to a landmark: "opposite", "next to", "behind" and so on.
const RELATION_KEYS: &str =
    "alti arkasi bitisigi caprazi cikisi civari girisi ici karsisi kosesi onu ustu yakini yani";
/// Words that belong to a postal address.
const ADDRESS_KEYS: &str = "apartmani apt blok blv bulvari cad cadde caddesi cd daire kat mah \
    mahalle mahallesi merkez mh no sk sok sokagi sokak trabzon";

/// Returns the street address and the landmark, which is empty unless it is unambiguous.
pub fn split_landmark(text: &str) -> (&str, &str) {
    let text = text.trim();
    split_at_parenthesis(text)
        .or_else(|| split_at_line_break(text))
        .or_else(|| split_after_house_number(text))
        .filter(|(address, _)| !address.is_empty())
        .unwrap_or((text, ""))
}

fn split_at_parenthesis(text: &str) -> Option<(&str, &str)> {
    let (address, tail) = text.strip_suffix(')')?.rsplit_once('(')?;
    let is_landmark = ends_with_relation(tail) || is_proper_name(tail);
    (is_landmark && !tail.contains(')')).then_some((address, tail))
}

fn split_at_line_break(text: &str) -> Option<(&str, &str)> {
    text.rsplit_once('\n')
        .filter(|(_, tail)| is_proper_name(tail))
}

fn split_after_house_number(text: &str) -> Option<(&str, &str)> {
    let words: Vec<_> = text.split_inclusive(char::is_whitespace).collect();
    let label_index = words.iter().rposition(|word| is_number_label(word))?;
    let number_index =
        (label_index..words.len()).find(|&index| words[index].contains(char::is_numeric))?;
    let tail_index = (number_index + 1..words.len())
        .find(|&index| !is_number_suffix(words[index - 1].trim(), words[index].trim()))?;
    let (address, tail) = text.split_at(words[..tail_index].concat().len());
    (ends_with_relation(tail) && is_proper_name(tail)).then_some((address, tail))
}

/// Matches `NO`, `No:` and `NO:71A`, but not `NOTER`.
fn is_number_label(word: &str) -> bool {
    to_match_key(word)
        .strip_prefix("no")
        .is_some_and(|rest| !rest.starts_with(char::is_alphabetic))
}

/// Matches the words after `71` in `71 A`, `71 /A` and `71 / 2`.
fn is_number_suffix(previous_word: &str, word: &str) -> bool {
    let is_letter_or_separator = word.chars().count() <= 1 && !word.contains(char::is_numeric);
    is_letter_or_separator || word.starts_with('/') || previous_word.ends_with('/')
}

/// Also matches the locative form, as in `karşısında`.
fn ends_with_relation(text: &str) -> bool {
    let keys = to_word_keys(text);
    let [_, .., last_key] = keys.as_slice() else {
        return false;
    };
    let stem = last_key.trim_end_matches("nda").trim_end_matches("nde");
    contains_key(RELATION_KEYS, stem)
}

/// True for several words of which none is part of a postal address. `71/A` is one word.
fn is_proper_name(text: &str) -> bool {
    let word_count = text
        .split_whitespace()
        .filter(|word| word.contains(char::is_alphabetic))
        .count();
    word_count > 1
        && !to_word_keys(text)
            .iter()
            .any(|key| contains_key(ADDRESS_KEYS, key))
}

fn contains_key(keys: &str, key: &str) -> bool {
    keys.split(' ').any(|candidate| candidate == key)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn split_trimmed(text: &str) -> (&str, &str) {
        let (address, landmark) = split_landmark(text);
        (address.trim(), landmark.trim())
    }

    #[test]
    fn finds_the_landmark_in_every_spelling() {
        for text in [
            "YALI SK. NO:71A\nAK CAMİİ KARŞISI",
            "YALI SK. NO:71A (AK CAMİİ KARŞISI)",
            "YALI SK. NO:71A\r\n(AK CAMİİ KARŞISI)\n",
            "YALI SK. NO:71A AK CAMİİ KARŞISI",
        ] {
            assert_eq!(split_trimmed(text), ("YALI SK. NO:71A", "AK CAMİİ KARŞISI"));
        }
    }

    #[test]
    fn keeps_the_whole_house_number_in_the_address() {
        for address in ["No: 71 A", "No : 71 / 2", "No.71 /A", "No:71 İç Kapı No:2"] {
            let text = format!("{address} 2 Nolu ASM yanında");

            assert_eq!(split_trimmed(&text), (address, "2 Nolu ASM yanında"));
        }
    }

    #[test]
    fn keeps_ambiguous_text_in_the_address() {
        for text in [
            "YALI MAH.\nÖRNEK SK. NO:4",
            "ÖRNEK SK. NO:\n71 / A",
            "ÖRNEK SK. NO:4\nYOMRA / TRABZON",
            "ÖRNEK SK. NO:4 (A BLOK)",
            "ÖRNEK SK. NO:4 DENİZ İŞ HANI",
            "ÖRNEK SK. NO:4 KAT:1 CAMİ YANI",
            "ÖRNEK SK. HASTANE KARŞISI",
            "(HASTANE KARŞISI)",
        ] {
            assert_eq!(split_landmark(text), (text, ""));
        }
    }

    proptest! {
        #[test]
        fn never_loses_a_word(text in "(NO|:|7|A|/|İŞ|YANI| |\u{a0}|\n|\\(|\\)){0,16}") {
            let (address, landmark) = split_landmark(&text);

            prop_assert_eq!(to_match_key(&[address, landmark].concat()), to_match_key(&text));
        }
    }
}
