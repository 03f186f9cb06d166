use proptest::prelude::*;

use super::{
    RoadWarning::{Fog, Icing, SnowChains, SnowTomorrow},
    WeatherCondition::{Clear, Cloudy, Rain, Snow},
    *,
};
use crate::feeds::parse_timestamp;

const FRIDAY_EVENING: &str = "2027-01-08T17:42";
const SATURDAY: &str = "2027-01-09";

fn build_reading(condition: WeatherCondition, temp_c: f64) -> WeatherReading {
    WeatherReading {
        condition: Some(condition),
        temp_c,
        ..Default::default()
    }
}

fn build_forecast(date: &str, condition: WeatherCondition) -> Vec<ForecastDay> {
    vec![ForecastDay {
        date: date.parse().unwrap(),
        min_c: None,
        max_c: None,
        condition: Some(condition),
    }]
}

fn list_warnings_at(reading: &WeatherReading, local_time: &str) -> Vec<RoadWarning> {
    compute_warnings(reading, parse_timestamp(local_time).unwrap())
}

fn list_warnings(reading: &WeatherReading) -> Vec<RoadWarning> {
    list_warnings_at(reading, FRIDAY_EVENING)
}

#[test]
fn warns_of_chains_in_snow_up_to_one_degree_inclusive() {
    assert_eq!(list_warnings(&build_reading(Snow, 1.0)), [SnowChains]);
    assert_eq!(list_warnings(&build_reading(Snow, 1.1)), []);
}

#[test]
fn does_not_warn_of_chains_for_snow_that_is_only_on_the_ground() {
    let reading = WeatherReading {
        snow_cm: Some(40.0),
        ..build_reading(Clear, -5.0)
    };

    assert_eq!(list_warnings(&reading), []);
}

#[test]
fn warns_of_icing_in_rain_down_to_minus_three_degrees_inclusive() {
    assert_eq!(list_warnings(&build_reading(Rain, -3.0)), [Icing]);
    assert_eq!(list_warnings(&build_reading(Rain, -3.1)), []);
}

#[test]
fn warns_of_icing_in_rain_up_to_two_degrees_inclusive() {
    assert_eq!(list_warnings(&build_reading(Rain, 2.0)), [Icing]);
    assert_eq!(list_warnings(&build_reading(Rain, 2.1)), []);
}

#[test]
fn warns_of_icing_in_dry_weather_only_after_recent_rain() {
    let build_with_rain = |rain_mm| WeatherReading {
        recent_rain_mm: Some(rain_mm),
        ..build_reading(Clear, 0.0)
    };

    assert_eq!(list_warnings(&build_with_rain(0.1)), [Icing]);
    assert_eq!(list_warnings(&build_with_rain(0.0)), []);
}

#[test]
fn warns_of_fog_below_one_kilometre_exclusive() {
    let build_with_visibility = |visibility_m| WeatherReading {
        visibility_m: Some(visibility_m),
        ..build_reading(Cloudy, 5.0)
    };

    assert_eq!(list_warnings(&build_with_visibility(999.9)), [Fog]);
    assert_eq!(list_warnings(&build_with_visibility(1000.0)), []);
}

#[test]
fn does_not_warn_of_fog_when_visibility_is_unknown() {
    assert_eq!(list_warnings(&build_reading(Cloudy, 5.0)), []);
}

#[test]
fn warns_of_snow_throughout_the_preceding_local_day_only() {
    let reading = WeatherReading {
        forecast: build_forecast(SATURDAY, Snow),
        ..build_reading(Clear, 5.0)
    };

    assert_eq!(list_warnings_at(&reading, "2027-01-07T23:59"), []);
    assert_eq!(
        list_warnings_at(&reading, "2027-01-08T00:00"),
        [SnowTomorrow]
    );
    assert_eq!(
        list_warnings_at(&reading, "2027-01-08T23:59"),
        [SnowTomorrow]
    );
    assert_eq!(list_warnings_at(&reading, "2027-01-09T00:00"), []);
}

#[test]
fn does_not_warn_of_rain_tomorrow() {
    let reading = WeatherReading {
        forecast: build_forecast(SATURDAY, Rain),
        ..build_reading(Clear, 5.0)
    };

    assert_eq!(list_warnings(&reading), []);
}

#[test]
fn orders_simultaneous_warnings_by_severity() {
    let reading = WeatherReading {
        visibility_m: Some(200.0),
        recent_rain_mm: Some(3.0),
        forecast: build_forecast(SATURDAY, Snow),
        ..build_reading(Snow, 0.0)
    };

    assert_eq!(
        list_warnings(&reading),
        [SnowChains, Icing, Fog, SnowTomorrow]
    );
}

proptest! {
    #[test]
    fn never_warns_of_chains_or_icing_above_two_degrees(
        condition in prop::sample::select(vec![Clear, Rain, Snow]),
        temp_c in 2.001..60.0,
        recent_rain_mm in prop::option::of(0.0..100.0),
    ) {
        let reading = WeatherReading { recent_rain_mm, ..build_reading(condition, temp_c) };

        prop_assert_eq!(list_warnings(&reading), []);
    }
}
