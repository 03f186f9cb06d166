//! No input makes a parser, the validation or the rules panic.

use proptest::{prelude::*, sample::Index};
use serde_json::Value;

use super::{json, open_meteo};
use crate::{
    feeds::parse_timestamp,
    plateaus::{model::Location, rules::compute_warnings, validation::validate_reading},
};

const FIXTURES: &[&str] = &[
    include_str!("../../../tests/fixtures/weather.json"),
    include_str!("../../../tests/fixtures/weather-open-meteo.json"),
];
const EXTREME_TEXTS: &[&str] = &[
    "+262142-12-31",
    "-262143-01-01",
    "+262142-12-31T23:59",
    "9999-12-31T23:59",
    "1e999",
    "\0",
];

/// Runs `body` through both parsers, and returns the number of valid readings.
fn count_valid_readings(body: &str) -> usize {
    let locations = [Location::city_centre()];
    let now = parse_timestamp("2027-01-08T17:42").unwrap();
    [
        json::parse_readings(body),
        open_meteo::parse_readings(body, &locations),
    ]
    .into_iter()
    .flat_map(Result::unwrap_or_default)
    .filter_map(|reading| validate_reading(reading, &locations, now).ok())
    .inspect(|reading| drop(compute_warnings(reading, now)))
    .count()
}

/// The JSON pointers of `value`, which is at `pointer`, and of all its descendants.
fn list_pointers(value: &Value, pointer: String) -> Vec<String> {
    let keys: Vec<String> = match value {
        Value::Object(fields) => fields.keys().cloned().collect(),
        Value::Array(items) => (0..items.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let mut pointers = Vec::new();
    for key in keys {
        let child = value.pointer(&format!("/{key}")).unwrap();
        pointers.extend(list_pointers(child, format!("{pointer}/{key}")));
    }
    pointers.push(pointer);
    pointers
}

fn generate_value() -> impl Strategy<Value = Value> {
    prop_oneof![
        Just(Value::Null),
        any::<i32>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        any::<String>().prop_map(Value::from),
        any::<Vec<f64>>().prop_map(Value::from),
        prop::sample::select(EXTREME_TEXTS).prop_map(Value::from),
    ]
}

#[test]
fn reads_each_unchanged_fixture() {
    for fixture in FIXTURES {
        assert_eq!(count_valid_readings(fixture), 1);
    }
}

proptest! {
    #[test]
    fn reads_nothing_from_arbitrary_text(body in any::<String>()) {
        prop_assert_eq!(count_valid_readings(&body), 0);
    }

    #[test]
    fn reads_nothing_from_a_truncated_response(fixture in prop::sample::select(FIXTURES), end in any::<Index>()) {
        let length = end.index(fixture.trim_end().len());

        prop_assert_eq!(count_valid_readings(&fixture[..length]), 0);
    }

    #[test]
    fn never_panics_when_any_value_is_replaced(
        fixture in prop::sample::select(FIXTURES),
        target in any::<Index>(),
        value in generate_value(),
    ) {
        let mut response: Value = serde_json::from_str(fixture).unwrap();
        let pointers = list_pointers(&response, String::new());
        *response.pointer_mut(&pointers[target.index(pointers.len())]).unwrap() = value;

        prop_assert!(count_valid_readings(&response.to_string()) <= 1);
    }
}
