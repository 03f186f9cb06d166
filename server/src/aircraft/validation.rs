//! Validates and normalises source positions, once for all formats.

use std::{cmp::Reverse, ops::RangeInclusive};

use anyhow::ensure;
use chrono::{DateTime, TimeDelta, Utc};

use super::{
    model::{Aircraft, Observation},
    sources::SourceObservation,
};
use crate::feeds::{collect_valid_items, reject_future_timestamp};

const IDENTIFIER_LENGTHS: RangeInclusive<usize> = 1..=16;
const ALTITUDES_M: RangeInclusive<f64> = -500.0..=25_000.0;
/// Relative to the observation, so that a source that stops updating is stale and not empty.
const MAX_POSITION_AGE: TimeDelta = TimeDelta::minutes(2);

pub fn validate_observation(
    source: SourceObservation,
    now: DateTime<Utc>,
) -> anyhow::Result<Observation> {
    let mut aircraft = collect_valid_items(
        source
            .aircraft
            .into_iter()
            .map(|item| validate_aircraft(item, now)),
    )?;
    let latest_seen_at = aircraft.iter().map(|item| item.seen_at).max();
    let observed_at = source.observed_at.or(latest_seen_at).unwrap_or(now);
    reject_future_timestamp("response", observed_at, now)?;

    aircraft.retain(|item| observed_at - item.seen_at <= MAX_POSITION_AGE);
    aircraft.sort_by_cached_key(|item| (item.icao24.clone(), Reverse(item.seen_at)));
    aircraft.dedup_by(|left, right| left.icao24 == right.icao24);
    Ok(Observation {
        observed_at,
        aircraft,
    })
}

fn validate_aircraft(source: Aircraft, now: DateTime<Utc>) -> anyhow::Result<Aircraft> {
    let Aircraft {
        lat,
        lng,
        altitude_m,
        seen_at,
        ..
    } = source;
    let icao24 = source.icao24.to_lowercase();
    ensure!(
        IDENTIFIER_LENGTHS.contains(&icao24.len()),
        "icao24 must have {IDENTIFIER_LENGTHS:?} bytes, got {}",
        icao24.len()
    );
    ensure!(
        lat.abs() <= 90.0 && lng.abs() <= 180.0 && (lat, lng) != (0.0, 0.0),
        "{icao24}: impossible position {lat}, {lng}"
    );
    ensure!(
        ALTITUDES_M.contains(&altitude_m),
        "{icao24}: impossible altitude of {altitude_m} m"
    );
    reject_future_timestamp(&icao24, seen_at, now)?;
    Ok(Aircraft {
        icao24,
        callsign: source
            .callsign
            .filter(|callsign| IDENTIFIER_LENGTHS.contains(&callsign.len())),
        altitude_m: altitude_m.round(),
        heading_deg: source
            .heading_deg
            .filter(|degrees| (0.0..=360.0).contains(degrees))
            .map(|degrees| degrees % 360.0),
        ..source
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn build_aircraft(icao24: &str, age_seconds: i64) -> Aircraft {
        Aircraft {
            icao24: icao24.into(),
            callsign: None,
            lat: 41.05,
            lng: 39.6,
            altitude_m: 900.0,
            heading_deg: Some(112.0),
            seen_at: NOW - TimeDelta::seconds(age_seconds),
        }
    }

    fn validate_list(aircraft: Vec<Aircraft>) -> Observation {
        validate_observation(
            SourceObservation {
                observed_at: None,
                aircraft,
            },
            NOW,
        )
        .unwrap()
    }

    fn validate_with(modify: impl FnOnce(&mut Aircraft)) -> anyhow::Result<Aircraft> {
        let mut aircraft = build_aircraft("4bb1c5", 0);
        modify(&mut aircraft);
        validate_aircraft(aircraft, NOW)
    }

    #[test]
    fn rejects_an_impossible_position() {
        for position in [(0.0, 0.0), (90.1, 39.6), (41.0, -180.1)] {
            assert!(validate_with(|item| (item.lat, item.lng) = position).is_err());
        }
    }

    #[test]
    fn rejects_an_impossible_altitude() {
        assert!(validate_with(|item| item.altitude_m = 25_001.0).is_err());
    }

    #[test]
    fn rejects_a_timestamp_in_the_future() {
        assert!(validate_aircraft(build_aircraft("4bb1c5", -301), NOW).is_err());
    }

    #[test]
    fn normalises_the_heading() {
        for (degrees, expected) in [(359.5, Some(359.5)), (360.0, Some(0.0)), (-1.0, None)] {
            let aircraft = validate_with(|item| item.heading_deg = Some(degrees));

            assert_eq!(aircraft.unwrap().heading_deg, expected);
        }
    }

    #[test]
    fn keeps_the_latest_position_of_a_repeated_address() {
        let observation = validate_list(vec![
            build_aircraft("4bb1c5", 9),
            build_aircraft("4BB1C5", 0),
        ]);

        assert_eq!(observation.aircraft.len(), 1);
        assert_eq!(observation.aircraft[0].seen_at, NOW);
    }

    #[test]
    fn drops_a_position_over_two_minutes_older_than_the_observation() {
        for (age_seconds, expected_count) in [(120, 2), (121, 1)] {
            let aircraft = vec![build_aircraft("a", 0), build_aircraft("b", age_seconds)];

            assert_eq!(validate_list(aircraft).aircraft.len(), expected_count);
        }
    }
}
