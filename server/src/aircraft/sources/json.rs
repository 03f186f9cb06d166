use serde::Deserialize;

use super::SourceObservation;
use crate::{
    aircraft::model::Aircraft,
    feeds::{FeedDegrees, FeedNumber, FeedText, FeedTime, Optional, parse_json_items},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonAircraft {
    icao24: FeedText,
    callsign: Optional<FeedText>,
    lat: FeedDegrees,
    lng: FeedDegrees,
    altitude_m: FeedNumber,
    heading_deg: Optional<FeedNumber>,
    seen_at: FeedTime,
}

pub fn parse_observation(body: &str) -> anyhow::Result<SourceObservation> {
    let aircraft = parse_json_items::<JsonAircraft>(body)?
        .into_iter()
        // The format has no ground flag: an aircraft on the ground has no positive altitude.
        .filter(|item| item.altitude_m.0 > 0.0)
        .map(|item| Aircraft {
            icao24: item.icao24.0,
            callsign: item.callsign.into_text(),
            lat: item.lat.0,
            lng: item.lng.0,
            altitude_m: item.altitude_m.0,
            heading_deg: item.heading_deg.into_f64(),
            seen_at: item.seen_at.0,
        });
    Ok(SourceObservation {
        observed_at: None,
        aircraft: aircraft.collect(),
    })
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::select};
    use serde_json::json;

    use super::*;
    use crate::{aircraft::validation::validate_observation, feeds::parse_timestamp};

    const SEEN_AT: &str = "2027-01-08T17:42";
    const FIELDS: &[&str] = &["icao24", "lat", "lng", "altitudeM", "headingDeg", "seenAt"];

    fn parse_with(field: &str, value: f64) -> anyhow::Result<SourceObservation> {
        let mut item = json!({
            "icao24": "4bb1c5", "lat": 41.05, "lng": 39.6,
            "altitudeM": 900, "headingDeg": 112, "seenAt": SEEN_AT,
        });
        item[field] = json!(value);
        parse_observation(&json!([item]).to_string())
    }

    #[test]
    fn skips_an_aircraft_at_zero_altitude() {
        assert!(parse_with("altitudeM", 0.0).unwrap().aircraft.is_empty());
    }

    proptest! {
        #[test]
        fn never_panics_on_arbitrary_text(body in ".*") {
            let _ = parse_observation(&body);
        }

        #[test]
        fn never_panics_on_an_arbitrary_number(field in select(FIELDS), number in any::<f64>()) {
            if let Ok(observation) = parse_with(field, number) {
                let _ = validate_observation(observation, parse_timestamp(SEEN_AT).unwrap());
            }
        }
    }
}
