//! Dates and timestamps as sources spell them.

use std::ops::RangeInclusive;

use anyhow::{Context, ensure};
use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, Utc};

use crate::clock::{MAX_CLOCK_SKEW, from_local_time, to_local_date};

/// Excludes two-digit years and sentinels such as 0001-01-01, and prevents arithmetic overflow.
const YEARS: RangeInclusive<i32> = 2000..=9999;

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
    ensure!(
        YEARS.contains(&timestamp.year()),
        "year must be in {YEARS:?}, got {text:?}"
    );
    Ok(timestamp)
}

/// Parses `2027-01-08`, `08.01.2027` or a timestamp, which is how many serialisers write a date.
pub fn parse_date(text: &str) -> Option<NaiveDate> {
    ["%F", "%d.%m.%Y"]
        .into_iter()
        .find_map(|format| NaiveDate::parse_from_str(text, format).ok())
        .filter(|date| YEARS.contains(&date.year()))
        .or_else(|| parse_timestamp(text).ok().map(to_local_date))
}

/// `subject` identifies the owner of `timestamp` in the error.
pub fn reject_future_timestamp(
    subject: &str,
    timestamp: DateTime<Utc>,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    ensure!(
        timestamp <= now + MAX_CLOCK_SKEW,
        "{subject}: timestamp {timestamp} is in the future"
    );
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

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
    fn reads_every_date_spelling_as_the_same_date() {
        for text in [
            "2027-01-08",
            "08.01.2027",
            "2027-01-08T00:00:00Z",
            "2027-01-07T21:00:00Z",
        ] {
            assert_eq!(
                parse_date(text),
                NaiveDate::from_ymd_opt(2027, 1, 8),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_an_ambiguous_date() {
        for text in ["01/08/2027", "08.01.27"] {
            assert_eq!(parse_date(text), None, "{text}");
        }
    }
}
