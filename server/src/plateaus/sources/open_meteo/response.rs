use anyhow::{Context, bail, ensure};
use chrono::{DateTime, FixedOffset, NaiveDate, TimeDelta, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::RECENT_RAIN_HOURS;
use crate::{
    feeds::{collect_valid_items, parse_timestamp},
    plateaus::model::{ForecastDay, Location, WeatherCondition, WeatherReading},
};

/// The values of one variable, parallel to `time`. The array and any element can be null.
type Series = Option<Vec<Option<f64>>>;

#[derive(Deserialize)]
struct LocationResponse {
    utc_offset_seconds: Option<i32>,
    current: Current,
    hourly: Option<Hourly>,
    daily: Option<Daily>,
}

#[derive(Deserialize)]
struct Current {
    time: String,
    temperature_2m: f64,
    wind_speed_10m: Option<f64>,
    weather_code: Option<f64>,
    /// In metres.
    visibility: Option<f64>,
    /// In metres.
    snow_depth: Option<f64>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Hourly {
    time: Vec<Option<String>>,
    rain: Series,
    showers: Series,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Daily {
    time: Vec<Option<NaiveDate>>,
    weather_code: Series,
    temperature_2m_min: Series,
    temperature_2m_max: Series,
}

/// `locations` are in request order, because the response identifies a location only by index.
pub fn parse_readings(body: &str, locations: &[Location]) -> anyhow::Result<Vec<WeatherReading>> {
    let values = match serde_json::from_str(body).context("response is not JSON")? {
        Value::Array(values) => values,
        value if value["error"] == true => bail!("source reported an error: {}", value["reason"]),
        value => vec![value],
    };
    ensure!(
        values.len() == locations.len(),
        "expected {} locations, got {}",
        locations.len(),
        values.len()
    );
    collect_valid_items(
        values
            .into_iter()
            .zip(locations)
            .map(|(value, location)| parse_reading(value, location)),
    )
}

fn parse_reading(value: Value, location: &Location) -> anyhow::Result<WeatherReading> {
    let response: LocationResponse = serde_path_to_error::deserialize(value)?;
    let offset = response.utc_offset_seconds.and_then(FixedOffset::east_opt);
    let current = response.current;
    let measured_at = parse_time(&current.time, offset)?;
    Ok(WeatherReading {
        location_id: location.id.clone(),
        measured_at,
        temp_c: current.temperature_2m,
        wind_kmh: current.wind_speed_10m,
        condition: current.weather_code.and_then(classify_weather_code),
        snow_cm: current.snow_depth.map(|depth_m| (depth_m * 100.0).round()),
        visibility_m: current.visibility,
        recent_rain_mm: response
            .hourly
            .and_then(|hourly| sum_recent_rain_mm(&hourly, offset, measured_at)),
        forecast: convert_forecast(&response.daily.unwrap_or_default()),
    })
}

/// `text` has no offset of its own. Without `offset` it is in the requested zone, Europe/Istanbul.
fn parse_time(text: &str, offset: Option<FixedOffset>) -> anyhow::Result<DateTime<Utc>> {
    match offset {
        Some(offset) => parse_timestamp(&format!("{text}{offset}")),
        None => parse_timestamp(text),
    }
}

/// An hourly value is the total of the hour that ends at its `time`.
fn sum_recent_rain_mm(
    hourly: &Hourly,
    offset: Option<FixedOffset>,
    measured_at: DateTime<Utc>,
) -> Option<f64> {
    let end_times =
        measured_at - TimeDelta::hours(RECENT_RAIN_HOURS)..measured_at + TimeDelta::hours(1);
    let is_recent =
        |text: &str| parse_time(text, offset).is_ok_and(|time| end_times.contains(&time));
    hourly
        .time
        .iter()
        .enumerate()
        .filter(|(_, text)| text.as_deref().is_some_and(is_recent))
        .flat_map(|(index, _)| {
            [
                get_value(&hourly.rain, index),
                get_value(&hourly.showers, index),
            ]
        })
        .flatten()
        .reduce(|total_mm, rain_mm| total_mm + rain_mm)
}

fn convert_forecast(daily: &Daily) -> Vec<ForecastDay> {
    let days = daily.time.iter().enumerate().filter_map(|(index, &date)| {
        Some(ForecastDay {
            date: date?,
            min_c: get_value(&daily.temperature_2m_min, index),
            max_c: get_value(&daily.temperature_2m_max, index),
            condition: get_value(&daily.weather_code, index).and_then(classify_weather_code),
        })
    });
    days.collect()
}

fn get_value(series: &Series, index: usize) -> Option<f64> {
    *series.as_ref()?.get(index)?
}

/// `code` is a WMO weather interpretation code. An unknown one gives `None`.
fn classify_weather_code(code: f64) -> Option<WeatherCondition> {
    match code as i64 {
        0 | 1 => Some(WeatherCondition::Clear),
        2 => Some(WeatherCondition::PartlyCloudy),
        3 => Some(WeatherCondition::Cloudy),
        45 | 48 => Some(WeatherCondition::Fog),
        51..=67 | 80..=82 => Some(WeatherCondition::Rain),
        71..=77 | 85 | 86 => Some(WeatherCondition::Snow),
        95..=99 => Some(WeatherCondition::Thunderstorm),
        _ => None,
    }
}
