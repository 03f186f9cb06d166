use anyhow::Context;
use serde::Deserialize;
use serde_json::Value;

use crate::{
    feeds::{
        FeedDate, FeedNumber, FeedText, FeedTime, Keyword, Optional, collect_valid_items,
        parse_json_items,
    },
    plateaus::model::{ForecastDay, WeatherCondition, WeatherReading},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonReading {
    id: FeedText,
    updated_at: FeedTime,
    temp_c: FeedNumber,
    condition: Keyword<WeatherCondition>,
    wind_kmh: Optional<FeedNumber>,
    snow_cm: Optional<FeedNumber>,
    visibility_m: Optional<FeedNumber>,
    recent_rain_mm: Optional<FeedNumber>,
    forecast: Optional<Vec<Value>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonForecastDay {
    date: FeedDate,
    min_c: Optional<FeedNumber>,
    max_c: Optional<FeedNumber>,
    condition: Optional<Keyword<WeatherCondition>>,
}

pub fn parse_readings(body: &str) -> anyhow::Result<Vec<WeatherReading>> {
    Ok(parse_json_items(body)?
        .into_iter()
        .map(convert_reading)
        .collect())
}

fn convert_reading(item: JsonReading) -> WeatherReading {
    let days = item.forecast.0.unwrap_or_default().into_iter();
    WeatherReading {
        location_id: item.id.0,
        measured_at: item.updated_at.0,
        temp_c: item.temp_c.0,
        wind_kmh: item.wind_kmh.into_f64(),
        condition: Some(item.condition.0),
        snow_cm: item.snow_cm.into_f64(),
        visibility_m: item.visibility_m.into_f64(),
        recent_rain_mm: item.recent_rain_mm.into_f64(),
        forecast: collect_valid_items(days.map(parse_day)).unwrap_or_default(),
    }
}

fn parse_day(value: Value) -> anyhow::Result<ForecastDay> {
    let day: JsonForecastDay = serde_path_to_error::deserialize(value).context("forecast day")?;
    Ok(ForecastDay {
        date: day.date.0,
        min_c: day.min_c.into_f64(),
        max_c: day.max_c.into_f64(),
        condition: day.condition.0.map(|keyword| keyword.0),
    })
}
