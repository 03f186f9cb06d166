//! Field types that accept the unambiguous spellings that sources use.

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{
    Deserialize, Deserializer,
    de::{DeserializeOwned, Error, IntoDeserializer},
};
use serde_json::Value;

use super::{parse_date, parse_timestamp};

/// Like `Option<T>`, but an invalid value is logged and read as `None`, which keeps its item.
pub struct Optional<T>(pub Option<T>);

impl<'de, T: DeserializeOwned> Deserialize<'de> for Optional<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let value = Option::<Value>::deserialize(deserializer)?;
        Ok(Self(value.and_then(|value| {
            T::deserialize(value)
                .inspect_err(|error| tracing::debug!("ignored an invalid optional value: {error}"))
                .ok()
        })))
    }
}

impl Optional<FeedText> {
    /// Returns `None` for empty text too.
    pub fn into_text(self) -> Option<String> {
        self.0.map(|text| text.0).filter(|text| !text.is_empty())
    }
}

impl Optional<FeedNumber> {
    pub fn into_f64(self) -> Option<f64> {
        self.0.map(|number| number.0)
    }
}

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
        parse_number(&text).map(Self).map_err(Error::custom)
    }
}

fn parse_number(text: &str) -> anyhow::Result<f64> {
    text.parse()
        .ok()
        .filter(|number: &f64| number.is_finite())
        .with_context(|| format!("expected a number such as 12.5, got {text:?}"))
}

/// A latitude or longitude in any form that [`parse_degrees`] accepts.
#[derive(Clone, Copy, Debug)]
pub struct FeedDegrees(pub f64);

impl<'de> Deserialize<'de> for FeedDegrees {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let FeedText(text) = FeedText::deserialize(deserializer)?;
        parse_degrees(&text).map(Self).map_err(Error::custom)
    }
}

/// A coordinate has no thousands separator, so its comma is a decimal separator.
pub fn parse_degrees(text: &str) -> anyhow::Result<f64> {
    parse_number(&text.replace(',', "."))
}

/// A date in any form that [`parse_date`] accepts.
#[derive(Clone, Copy, Debug)]
pub struct FeedDate(pub NaiveDate);

impl<'de> Deserialize<'de> for FeedDate {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let FeedText(text) = FeedText::deserialize(deserializer)?;
        parse_date(&text).map(Self).ok_or_else(|| {
            Error::custom(format!("expected a date such as 2027-01-08, got {text:?}"))
        })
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

#[cfg(test)]
mod tests {
    use serde_json::{from_value, json};

    use super::*;
    use crate::traffic::CongestionLevel;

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
