//! Validates and normalises source flights, once for all formats.

use std::ops::RangeInclusive;

use anyhow::ensure;
use chrono::{DateTime, TimeDelta, Utc};

use super::{model::FlightRecord, sources::SourceFlight};
use crate::clock::to_local_date;

const MAX_TEXT_LENGTH: usize = 80;
/// The possible differences between `actual` and `scheduled`.
const ACTUAL_TIME_OFFSETS: RangeInclusive<TimeDelta> = TimeDelta::hours(-12)..=TimeDelta::hours(72);

pub fn validate_flight(source: SourceFlight, now: DateTime<Utc>) -> anyhow::Result<FlightRecord> {
    let number = require_text("number", source.number)?.to_uppercase();
    if let Some(actual) = source.actual {
        ensure!(
            ACTUAL_TIME_OFFSETS.contains(&(actual - source.scheduled)),
            "{number}: actual {actual} is impossible for scheduled {}",
            source.scheduled
        );
    }
    Ok(FlightRecord {
        id: format!(
            "{}-{}-{}",
            number.replace(|character: char| !character.is_alphanumeric(), ""),
            source.direction.as_str(),
            to_local_date(source.scheduled)
        ),
        number,
        direction: source.direction,
        city: require_text("city", source.city)?,
        scheduled: source.scheduled,
        actual: source.actual,
        status: source.status,
        gate: source.gate.filter(|gate| is_assigned(gate)),
        belt: source.belt.filter(|belt| is_assigned(belt)),
        listed_at: now,
    })
}

fn is_valid_text(text: &str) -> bool {
    text.contains(char::is_alphanumeric) && text.chars().count() <= MAX_TEXT_LENGTH
}

fn require_text(field: &str, text: String) -> anyhow::Result<String> {
    ensure!(
        is_valid_text(&text),
        "{field} must have a letter or digit and at most {MAX_TEXT_LENGTH} characters, got \"{text:.MAX_TEXT_LENGTH$}\""
    );
    Ok(text)
}

/// An unassigned gate or belt is empty, a dash or a numeric sentinel.
fn is_assigned(text: &str) -> bool {
    is_valid_text(text) && !matches!(text, "0" | "-1")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::{
        feeds::parse_timestamp,
        flights::model::{FlightDirection, FlightStatus},
    };

    fn validate_with(modify: impl FnOnce(&mut SourceFlight)) -> anyhow::Result<FlightRecord> {
        let mut source = SourceFlight {
            number: "TK2834".into(),
            direction: FlightDirection::Arr,
            city: "İstanbul".into(),
            scheduled: parse_timestamp("2027-01-08T18:05").unwrap(),
            actual: None,
            status: FlightStatus::Scheduled,
            gate: None,
            belt: None,
        };
        modify(&mut source);
        validate_flight(source, DateTime::UNIX_EPOCH)
    }

    #[test]
    fn derives_the_same_id_from_every_spelling_of_a_number() {
        for number in ["TK2834", "TK 2834", "tk-2834"] {
            let flight = validate_with(|source| source.number = number.into());

            assert_eq!(flight.unwrap().id, "TK2834-arr-2027-01-08");
        }
    }

    #[test]
    fn derives_the_id_from_the_local_date() {
        let local_midnight = parse_timestamp("2027-01-08T21:00Z").unwrap();

        let flight = validate_with(|source| source.scheduled = local_midnight);

        assert_eq!(flight.unwrap().id, "TK2834-arr-2027-01-09");
    }

    #[test]
    fn reads_a_placeholder_gate_as_unassigned() {
        for gate in ["", "-", "0", "-1"] {
            let flight = validate_with(|source| source.gate = Some(gate.into()));

            assert_eq!(flight.unwrap().gate, None, "{gate:?}");
        }
    }

    #[test]
    fn rejects_an_empty_city() {
        assert!(validate_with(|source| source.city.clear()).is_err());
    }

    #[test]
    fn rejects_an_oversized_number() {
        assert!(validate_with(|source| source.number = "7".repeat(81)).is_err());
    }

    #[test]
    fn rejects_a_delay_across_midnight_that_kept_the_scheduled_date() {
        let result = validate_with(|source| {
            source.scheduled = parse_timestamp("2027-01-08T23:10").unwrap();
            source.actual = parse_timestamp("2027-01-08T01:15").ok();
        });

        assert!(result.is_err());
    }
}
