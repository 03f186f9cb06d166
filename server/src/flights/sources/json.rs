use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Deserialize;

use super::SourceFlight;
use crate::{
    feeds::{
        FeedText, FeedTime, Keyword, Optional, collect_valid_items, parse_json_items,
        parse_timestamp,
    },
    flights::model::{FlightDirection, FlightStatus},
};

/// The zero values of common date types, which a source can send in place of null.
const SENTINEL_DATES: [&str; 2] = ["0001-01-01", "1970-01-01"];

#[derive(Deserialize)]
struct JsonFlight {
    number: FeedText,
    direction: Keyword<FlightDirection>,
    city: FeedText,
    scheduled: FeedTime,
    actual: Option<FeedText>,
    status: Keyword<FlightStatus>,
    gate: Optional<FeedText>,
    belt: Optional<FeedText>,
}

pub fn parse_flights(body: &str) -> anyhow::Result<Vec<SourceFlight>> {
    collect_valid_items(parse_json_items(body)?.into_iter().map(convert_flight))
}

fn convert_flight(item: JsonFlight) -> anyhow::Result<SourceFlight> {
    let actual_text = item.actual.map(|text| text.0).unwrap_or_default();
    Ok(SourceFlight {
        number: item.number.0,
        direction: item.direction.0,
        city: item.city.0,
        scheduled: item.scheduled.0,
        actual: parse_optional_timestamp(&actual_text).context("actual")?,
        status: item.status.0,
        gate: item.gate.into_text(),
        belt: item.belt.into_text(),
    })
}

fn parse_optional_timestamp(text: &str) -> anyhow::Result<Option<DateTime<Utc>>> {
    if matches!(text, "" | "-") || SENTINEL_DATES.iter().any(|date| text.starts_with(date)) {
        return Ok(None);
    }
    parse_timestamp(text).map(Some)
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::select};
    use serde_json::{Value, json};

    use super::*;
    use crate::flights::validation::validate_flight;

    const FIELDS: &[&str] = &[
        "number",
        "direction",
        "city",
        "scheduled",
        "actual",
        "status",
        "gate",
    ];
    const TEXT_OR_TIMESTAMP: &str = ".{0,100}|[+-]?[0-9]{1,6}-12-31T23:59(Z|[+-]23:59)?";

    fn parse_with(field: &str, value: Value) -> anyhow::Result<Vec<SourceFlight>> {
        let mut item = json!({
            "number": "TK2834", "direction": "arr", "city": "İstanbul", "status": "scheduled",
            "scheduled": "2027-01-08T18:05", "actual": "2027-01-08T18:10",
        });
        item[field] = value;
        parse_flights(&json!([item]).to_string())
    }

    #[test]
    fn reads_a_placeholder_actual_time_as_absent() {
        for actual in [
            Value::Null,
            json!(" "),
            json!("-"),
            json!("0001-01-01T00:00:00"),
        ] {
            assert_eq!(parse_with("actual", actual).unwrap()[0].actual, None);
        }
    }

    #[test]
    fn rejects_an_actual_time_without_a_date() {
        assert!(parse_with("actual", json!("18:45")).is_err());
    }

    #[test]
    fn reads_a_numeric_belt() {
        assert_eq!(
            parse_with("belt", json!(2)).unwrap()[0].belt.as_deref(),
            Some("2")
        );
    }

    #[test]
    fn reads_the_american_spelling_of_cancelled() {
        let flights = parse_with("status", json!("Canceled")).unwrap();

        assert_eq!(flights[0].status, FlightStatus::Cancelled);
    }

    proptest! {
        #[test]
        fn never_panics_on_arbitrary_text(body in ".*") {
            let _ = parse_flights(&body);
        }

        #[test]
        fn never_panics_on_an_arbitrary_field_value(field in select(FIELDS), text in TEXT_OR_TIMESTAMP) {
            for flight in parse_with(field, json!(text)).unwrap_or_default() {
                let _ = validate_flight(flight, DateTime::UNIX_EPOCH);
            }
        }
    }
}
