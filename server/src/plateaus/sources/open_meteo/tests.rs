use serde_json::{Value, json};

use super::*;
use crate::{
    feeds::parse_timestamp,
    plateaus::model::{ForecastDay, Location, WeatherCondition::*, WeatherReading},
};

const FIXTURE: &str = include_str!("../../../../tests/fixtures/weather-open-meteo.json");

fn parse_single(body: &str) -> anyhow::Result<WeatherReading> {
    Ok(parse_readings(body, &[Location::city_centre()])?.remove(0))
}

/// Parses the fixture with `value` at the JSON `pointer`.
fn parse_with(pointer: &str, value: Value) -> WeatherReading {
    let mut response: Value = serde_json::from_str(FIXTURE).unwrap();
    *response.pointer_mut(pointer).unwrap() = value;
    parse_single(&response.to_string()).unwrap()
}

#[test]
fn reads_the_object_of_a_single_location() {
    let build_day = |date: &str, min_c, max_c, condition| ForecastDay {
        date: date.parse().unwrap(),
        min_c: Some(min_c),
        max_c: Some(max_c),
        condition: Some(condition),
    };
    let expected = WeatherReading {
        location_id: "city-centre".to_owned(),
        measured_at: parse_timestamp("2027-01-08T14:30Z").unwrap(),
        temp_c: -4.2,
        wind_kmh: Some(24.1),
        condition: Some(Snow),
        snow_cm: Some(42.0),
        visibility_m: Some(2400.0),
        recent_rain_mm: Some(0.75),
        forecast: vec![
            build_day("2027-01-08", -7.0, -2.0, Snow),
            build_day("2027-01-09", -9.0, -4.0, Cloudy),
        ],
    };

    assert_eq!(parse_single(FIXTURE).unwrap(), expected);
}

#[test]
fn applies_the_offset_that_the_response_states() {
    let reading = parse_with("/utc_offset_seconds", json!(0));

    assert_eq!(
        reading.measured_at,
        parse_timestamp("2027-01-08T17:30Z").unwrap()
    );
}

#[test]
fn classifies_the_limits_of_each_code_range() {
    for (codes, expected) in [
        (vec![0, 1], Clear),
        (vec![2], PartlyCloudy),
        (vec![3], Cloudy),
        (vec![45, 48], Fog),
        (vec![51, 67, 80, 82], Rain),
        (vec![71, 77, 85, 86], Snow),
        (vec![95, 99], Thunderstorm),
    ] {
        for code in codes {
            let reading = parse_with("/current/weather_code", json!(code));

            assert_eq!(reading.condition, Some(expected), "code {code}");
        }
    }
}

#[test]
fn keeps_a_reading_with_an_unknown_code() {
    assert_eq!(
        parse_with("/current/weather_code", json!(4)).condition,
        None
    );
}

#[test]
fn reads_null_visibility_as_unknown() {
    assert_eq!(
        parse_with("/current/visibility", Value::Null).visibility_m,
        None
    );
}

#[test]
fn keeps_the_condition_of_a_day_without_a_temperature() {
    let reading = parse_with("/daily/temperature_2m_min", json!([null]));

    assert_eq!(reading.forecast[1].condition, Some(Cloudy));
}

#[test]
fn excludes_rain_that_ended_more_than_six_hours_ago() {
    let reading = parse_with("/hourly/rain/0", json!(9.0));

    assert_eq!(reading.recent_rain_mm, Some(0.75));
}

#[test]
fn includes_rain_that_ended_exactly_six_hours_ago() {
    let reading = parse_with("/current/time", json!("2027-01-08T18:00"));

    assert_eq!(reading.recent_rain_mm, Some(0.75));
}

#[test]
fn reports_the_reason_of_an_error_response() {
    let error = parse_single(r#"{"error": true, "reason": "Invalid timezone"}"#).unwrap_err();

    assert!(error.to_string().contains("Invalid timezone"));
}

#[test]
fn appends_the_endpoint_path_exactly_once() {
    for path in ["/meteo", "/meteo/", "/meteo/v1/forecast"] {
        let base_url = format!("https://weather.example{path}").parse().unwrap();

        assert_eq!(
            build_request_url(&base_url, &[]).path(),
            "/meteo/v1/forecast"
        );
    }
}
