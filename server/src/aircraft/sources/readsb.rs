//! readsb's output: a receiver's `aircraft.json`, or an aggregator's v2 response.

use anyhow::{Context, bail};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::SourceObservation;
use crate::{
    aircraft::model::Aircraft,
    feeds::{FeedNumber, FeedText, Optional, collect_valid_items},
};

const METRES_PER_FOOT: f64 = 0.3048;

#[derive(Deserialize)]
struct Document {
    /// Unix time: seconds beside `aircraft`, and milliseconds beside `ac`.
    now: FeedNumber,
    aircraft: Option<Vec<Value>>,
    ac: Option<Vec<Value>>,
}

#[derive(Deserialize)]
struct Entry {
    hex: FeedText,
    flight: Optional<FeedText>,
    lat: Option<FeedNumber>,
    lon: Option<FeedNumber>,
    alt_baro: Option<BarometricAltitude>,
    /// Feet.
    alt_geom: Option<FeedNumber>,
    track: Optional<FeedNumber>,
    true_heading: Optional<FeedNumber>,
    /// The position's age in seconds.
    seen_pos: Option<FeedNumber>,
}

#[derive(Deserialize)]
#[serde(rename_all = "snake_case")]
enum BarometricAltitude {
    Ground,
    #[serde(untagged)]
    Feet(FeedNumber),
}

pub fn parse_observation(body: &str) -> anyhow::Result<SourceObservation> {
    let document: Document =
        serde_json::from_str(body).context("response is not a readsb document")?;
    let (entries, now_seconds) = match (document.aircraft, document.ac) {
        (Some(entries), _) => (entries, document.now.0),
        (None, Some(entries)) => (entries, document.now.0 / 1000.0),
        (None, None) => bail!("response has neither an `aircraft` nor an `ac` array"),
    };
    let aircraft = collect_valid_items(
        entries
            .into_iter()
            .map(|entry| convert_entry(serde_path_to_error::deserialize(entry)?, now_seconds)),
    )?;
    Ok(SourceObservation {
        observed_at: Some(convert_unix_time(now_seconds)?),
        aircraft: aircraft.into_iter().flatten().collect(),
    })
}

/// Returns `None` for an aircraft on the ground, or without a position or an altitude.
fn convert_entry(entry: Entry, now_seconds: f64) -> anyhow::Result<Option<Aircraft>> {
    let altitude_feet = match entry.alt_baro {
        Some(BarometricAltitude::Ground) => return Ok(None),
        Some(BarometricAltitude::Feet(feet)) => Some(feet),
        None => entry.alt_geom,
    };
    let (Some(lat), Some(lon), Some(altitude_feet)) = (entry.lat, entry.lon, altitude_feet) else {
        return Ok(None);
    };
    let age_seconds = entry.seen_pos.map_or(0.0, |seconds| seconds.0);
    Ok(Some(Aircraft {
        icao24: entry.hex.0,
        callsign: entry.flight.into_text(),
        lat: lat.0,
        lng: lon.0,
        altitude_m: altitude_feet.0 * METRES_PER_FOOT,
        heading_deg: entry.track.into_f64().or(entry.true_heading.into_f64()),
        seen_at: convert_unix_time(now_seconds - age_seconds)?,
    }))
}

fn convert_unix_time(seconds: f64) -> anyhow::Result<DateTime<Utc>> {
    DateTime::from_timestamp_millis((seconds * 1000.0).round() as i64)
        .filter(|time| *time > DateTime::UNIX_EPOCH)
        .with_context(|| format!("Unix time of {seconds} s is out of range"))
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::select};
    use serde_json::json;

    use super::*;
    use crate::{aircraft::validation::validate_observation, feeds::parse_timestamp};

    const RECEIVER_BODY: &str = include_str!("../../../tests/fixtures/aircraft-readsb.json");
    const NUMBER_POINTERS: &[&str] = &[
        "/now",
        "/aircraft/0/lat",
        "/aircraft/0/alt_baro",
        "/aircraft/0/track",
        "/aircraft/0/seen_pos",
    ];

    fn find_aircraft(icao24: &str) -> Option<Aircraft> {
        let aircraft = parse_observation(RECEIVER_BODY).unwrap().aircraft;
        aircraft.into_iter().find(|item| item.icao24 == icao24)
    }

    #[test]
    fn reads_the_v2_timestamp_as_milliseconds() {
        let observation = parse_observation(r#"{"ac": [], "now": 1799419320000}"#).unwrap();

        assert_eq!(
            observation.observed_at,
            parse_timestamp("2027-01-08T14:42Z").ok()
        );
    }

    #[test]
    fn falls_back_to_the_geometric_altitude() {
        assert_eq!(find_aircraft("~2a0001").unwrap().altitude_m, 1524.0);
    }

    #[test]
    fn falls_back_to_the_true_heading() {
        assert_eq!(find_aircraft("~2a0001").unwrap().heading_deg, Some(270.0));
    }

    #[test]
    fn keeps_an_aircraft_with_a_negative_barometric_altitude() {
        assert!(find_aircraft("4bc8d2").unwrap().altitude_m < 0.0);
    }

    #[test]
    fn skips_an_aircraft_on_the_ground() {
        assert!(find_aircraft("4ba9f0").is_none());
    }

    #[test]
    fn skips_an_aircraft_without_a_position() {
        assert!(find_aircraft("4b8e11").is_none());
    }

    #[test]
    fn accepts_a_response_whose_aircraft_are_all_on_the_ground() {
        let body = r#"{"now": 1799419320, "aircraft": [{"hex": "4ba9f0", "alt_baro": "ground"}]}"#;

        assert!(parse_observation(body).unwrap().aircraft.is_empty());
    }

    #[test]
    fn rejects_a_response_without_an_aircraft_array() {
        assert!(parse_observation(r#"{"now": 1799419320, "states": []}"#).is_err());
    }

    proptest! {
        #[test]
        fn never_panics_on_a_corrupted_document(index in 0..RECEIVER_BODY.len(), text in ".{0,12}") {
            let (head, tail) = RECEIVER_BODY.split_at(index);

            let _ = parse_observation(&format!("{head}{text}{tail}"));
        }

        #[test]
        fn never_panics_on_an_arbitrary_number(pointer in select(NUMBER_POINTERS), number in any::<f64>()) {
            let mut document: Value = serde_json::from_str(RECEIVER_BODY).unwrap();
            *document.pointer_mut(pointer).unwrap() = json!(number);

            if let Ok(observation) = parse_observation(&document.to_string()) {
                let _ = validate_observation(observation, parse_timestamp("2027-01-08T14:42Z").unwrap());
            }
        }
    }
}
