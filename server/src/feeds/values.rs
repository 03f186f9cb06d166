//! Field types that accept the unambiguous spellings that sources use.

use anyhow::{Context, ensure};
use chrono::{DateTime, Datelike, NaiveDateTime, Utc};
use serde::{
    Deserialize, Deserializer,
    de::{DeserializeOwned, Error, IntoDeserializer},
};
use serde_json::Value;

use crate::clock::from_local_time;

/// Trimmed text without NUL, which PostgreSQL cannot store. A JSON number is read as its digits.
#[derive(Debug)]
pub struct FeedText(pub String);

impl<'de> Deserialize<'de> for FeedText {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        match Value::deserialize(deserializer)? {
            Value::String(text) => Ok(Self(text.replace('\0', "").trim().to_owned())),
            Value::Number(number) => Ok(Self(number.to_string())),
            _ => Err(Error::custom("expected a string or a number")),
        }
    }
}

/// A finite number, also when it is quoted. A comma is ambiguous (`1,250`) and is rejected.
#[derive(Clone, Copy, Debug)]
pub struct FeedNumber(pub f64);

impl<'de> Deserialize<'de> for FeedNumber {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let FeedText(text) = FeedText::deserialize(deserializer)?;
        let number = text.parse().ok().filter(|number: &f64| number.is_finite());
        number
            .map(Self)
            .ok_or_else(|| Error::custom(format!("expected a number such as 12.5, got {text:?}")))
    }
}

/// A timestamp in any form that [`parse_timestamp`] accepts.
#[derive(Clone, Copy, Debug)]
pub struct FeedTime(pub DateTime<Utc>);

impl<'de> Deserialize<'de> for FeedTime {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let FeedText(text) = FeedText::deserialize(deserializer)?;
        parse_timestamp(&text).map(Self).map_err(Error::custom)
    }
}

/// A variant of the snake_case enum `T`, in any letter case and with spaces or hyphens.
#[derive(Clone, Copy, Debug)]
pub struct Keyword<T>(pub T);

impl<'de, T: DeserializeOwned> Deserialize<'de> for Keyword<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let FeedText(text) = FeedText::deserialize(deserializer)?;
        T::deserialize(
            text.to_lowercase()
                .replace([' ', '-'], "_")
                .into_deserializer(),
        )
        .map(Self)
    }
}

/// Parses ISO 8601, with `T` or a space and optional seconds. Without an offset it is local time.
pub fn parse_timestamp(text: &str) -> anyhow::Result<DateTime<Utc>> {
    let iso_text = text.trim().to_uppercase().replacen(' ', "T", 1);
    let timestamp = ["%FT%T%.f", "%FT%R"]
        .into_iter()
        .find_map(
            |format| match DateTime::parse_from_str(&iso_text, &format!("{format}%#z")) {
                Ok(timestamp) => Some(timestamp.to_utc()),
                Err(_) => from_local_time(NaiveDateTime::parse_from_str(&iso_text, format).ok()?),
            },
        )
        .with_context(|| format!("expected an ISO 8601 timestamp, got {text:?}"))?;
    // Rejects sentinels such as 0001-01-01, and keeps date arithmetic from overflowing.
    ensure!(
        (2000..=9999).contains(&timestamp.year()),
        "year must be between 2000 and 9999, got {text:?}"
    );
    Ok(timestamp)
}

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    use super::*;
    use crate::traffic::CongestionLevel;

    #[test]
    fn reads_every_timestamp_spelling_as_the_same_instant() {
        let expected: DateTime<Utc> = "2027-01-08T14:42:00Z".parse().unwrap();

        for text in [
            "2027-01-08T14:42:00.000Z",
            "2027-01-08t14:42z",
            "2027-01-08T17:42:00+03:00",
            "2027-01-08 17:42:00 +0300",
            "2027-01-08T17:42:00",
            " 2027-01-08 17:42 ",
        ] {
            assert_eq!(parse_timestamp(text).unwrap(), expected, "{text}");
        }
    }

    #[test]
    fn rejects_a_timestamp_with_an_ambiguous_date() {
        assert!(parse_timestamp("01/02/2027 10:00").is_err());
    }

    #[test]
    fn reads_a_quoted_number() {
        assert_eq!(from_value::<FeedNumber>(json!(" 12.5")).unwrap().0, 12.5);
    }

    #[test]
    fn rejects_a_non_finite_number() {
        assert!(from_value::<FeedNumber>(json!("NaN")).is_err());
    }

    #[test]
    fn reads_a_keyword_in_upper_case() {
        assert_eq!(
            from_value::<Keyword<CongestionLevel>>(json!("HEAVY "))
                .unwrap()
                .0,
            CongestionLevel::Heavy
        );
    }

    #[test]
    fn removes_nul_from_text() {
        assert_eq!(from_value::<FeedText>(json!("a\0b")).unwrap().0, "ab");
    }
}
