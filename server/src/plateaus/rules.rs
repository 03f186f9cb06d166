//! Road warnings, staleness and the listed forecast days.

use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};

use super::model::{
    FORECAST_DAY_COUNT, ForecastDay, RoadWarning, WeatherCondition, WeatherReading,
};
use crate::clock::to_local_date;

const STALE_AFTER: TimeDelta = TimeDelta::minutes(90);
const MAX_SNOW_CHAINS_TEMPERATURE_C: f64 = 1.0;
const ICING_TEMPERATURE_RANGE_C: RangeInclusive<f64> = -3.0..=2.0;
const FOG_VISIBILITY_LIMIT_M: f64 = 1000.0;

/// Returns the most severe warning first.
pub fn compute_warnings(reading: &WeatherReading, now: DateTime<Utc>) -> Vec<RoadWarning> {
    [
        (RoadWarning::SnowChains, needs_snow_chains(reading)),
        (RoadWarning::Icing, has_icing_risk(reading)),
        (RoadWarning::Fog, has_low_visibility(reading)),
        (RoadWarning::SnowTomorrow, has_snow_tomorrow(reading, now)),
    ]
    .into_iter()
    .filter_map(|(warning, is_active)| is_active.then_some(warning))
    .collect()
}

pub fn select_forecast_days(reading: &WeatherReading, now: DateTime<Utc>) -> Vec<ForecastDay> {
    let today = to_local_date(now);
    reading
        .forecast
        .iter()
        .filter(|day| (0..FORECAST_DAY_COUNT).contains(&(day.date - today).num_days()))
        .cloned()
        .collect()
}

pub fn is_stale(reading: &WeatherReading, now: DateTime<Utc>) -> bool {
    now - reading.measured_at > STALE_AFTER
}

fn needs_snow_chains(reading: &WeatherReading) -> bool {
    reading.condition == Some(WeatherCondition::Snow)
        && reading.temp_c <= MAX_SNOW_CHAINS_TEMPERATURE_C
}

fn has_icing_risk(reading: &WeatherReading) -> bool {
    let is_after_rain = reading.condition == Some(WeatherCondition::Rain)
        || reading.recent_rain_mm.is_some_and(|rain_mm| rain_mm > 0.0);
    is_after_rain && ICING_TEMPERATURE_RANGE_C.contains(&reading.temp_c)
}

fn has_low_visibility(reading: &WeatherReading) -> bool {
    reading
        .visibility_m
        .is_some_and(|visibility_m| visibility_m < FOG_VISIBILITY_LIMIT_M)
}

fn has_snow_tomorrow(reading: &WeatherReading, now: DateTime<Utc>) -> bool {
    let tomorrow = to_local_date(now) + TimeDelta::days(1);
    reading
        .forecast
        .iter()
        .any(|day| day.date == tomorrow && day.condition == Some(WeatherCondition::Snow))
}

#[cfg(test)]
mod tests;
