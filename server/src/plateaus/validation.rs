//! Validates and normalises source readings, once for all formats.

use std::ops::RangeInclusive;

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};

use super::model::{ForecastDay, Location, WeatherReading};
use crate::{clock::to_local_date, feeds::reject_future_timestamp};

const TEMPERATURE_RANGE_C: RangeInclusive<f64> = -60.0..=60.0;
const WIND_RANGE_KMH: RangeInclusive<f64> = 0.0..=400.0;
const SNOW_RANGE_CM: RangeInclusive<f64> = 0.0..=900.0;
const VISIBILITY_RANGE_M: RangeInclusive<f64> = 0.0..=500_000.0;
const RAIN_RANGE_MM: RangeInclusive<f64> = 0.0..=900.0;
/// Days from today. More are stored than listed, so the list stays complete after midnight.
const STORED_FORECAST_OFFSETS: RangeInclusive<i64> = 0..=6;

/// An impossible value becomes `None`, except for `temp_c`, without which the reading is invalid.
pub fn validate_reading(
    source: WeatherReading,
    locations: &[Location],
    now: DateTime<Utc>,
) -> anyhow::Result<WeatherReading> {
    let Location { id, .. } = locations
        .iter()
        .find(|location| location.id.eq_ignore_ascii_case(&source.location_id))
        .with_context(|| format!("unknown location id {:?}", source.location_id))?;
    reject_future_timestamp(id, source.measured_at, now)?;
    ensure!(
        TEMPERATURE_RANGE_C.contains(&source.temp_c),
        "{id}: temperature must be in {TEMPERATURE_RANGE_C:?} °C, got {:?}",
        source.temp_c
    );
    Ok(WeatherReading {
        location_id: id.clone(),
        wind_kmh: filter_by_range(source.wind_kmh, WIND_RANGE_KMH),
        snow_cm: filter_by_range(source.snow_cm, SNOW_RANGE_CM),
        visibility_m: filter_by_range(source.visibility_m, VISIBILITY_RANGE_M),
        recent_rain_mm: filter_by_range(source.recent_rain_mm, RAIN_RANGE_MM),
        forecast: normalise_forecast(source.forecast, now),
        ..source
    })
}

fn filter_by_range(value: Option<f64>, range: RangeInclusive<f64>) -> Option<f64> {
    value.filter(|value| range.contains(value))
}

/// Returns the days that have data, in date order and with each date once.
fn normalise_forecast(days: Vec<ForecastDay>, now: DateTime<Utc>) -> Vec<ForecastDay> {
    let today = to_local_date(now);
    let mut days: Vec<_> = days
        .into_iter()
        .filter(|day| STORED_FORECAST_OFFSETS.contains(&(day.date - today).num_days()))
        .map(normalise_temperatures)
        .filter(|day| day.min_c.is_some() || day.max_c.is_some() || day.condition.is_some())
        .collect();
    days.sort_by_key(|day| day.date);
    days.dedup_by_key(|day| day.date);
    days
}

fn normalise_temperatures(day: ForecastDay) -> ForecastDay {
    let min_c = filter_by_range(day.min_c, TEMPERATURE_RANGE_C);
    let max_c = filter_by_range(day.max_c, TEMPERATURE_RANGE_C);
    let is_swapped = min_c.zip(max_c).is_some_and(|(min, max)| min > max);
    let (min_c, max_c) = if is_swapped {
        (max_c, min_c)
    } else {
        (min_c, max_c)
    };
    ForecastDay {
        min_c,
        max_c,
        ..day
    }
}
