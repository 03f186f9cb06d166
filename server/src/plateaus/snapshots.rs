use chrono::{DateTime, Utc};

use super::{
    model::{CITY_CENTRE_ID, Location, Plateau, PlateauList, WeatherReading},
    repository,
    rules::{compute_warnings, select_forecast_days},
};
use crate::{context::AppContext, snapshots::SnapshotBody};

pub const PLATEAU_LIST_KEY: &str = "plateaus";

pub async fn build_plateau_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let plateaus = repository::load_plateaus(&context.pool).await?;
    let readings = repository::load_readings(&context.pool).await?;
    let now = context.clock.now();

    let items: Vec<_> = plateaus
        .into_iter()
        .map(|plateau| {
            let reading = readings.get(&plateau.id);
            build_plateau(plateau, reading, now)
        })
        .collect();
    let city_reading = readings.get(CITY_CENTRE_ID);
    let list = PlateauList {
        updated_at: items.iter().filter_map(|item| item.updated_at).max(),
        items,
        city_temp_c: city_reading.map(|reading| reading.temp_c),
        city_condition: city_reading.and_then(|reading| reading.condition),
        city_updated_at: city_reading.map(|reading| reading.measured_at),
    };
    Ok(vec![SnapshotBody::new(PLATEAU_LIST_KEY, &list)?])
}

fn build_plateau(
    location: Location,
    reading: Option<&WeatherReading>,
    now: DateTime<Utc>,
) -> Plateau {
    Plateau {
        id: location.id,
        name: location.name,
        altitude_m: location.altitude_m,
        lat: location.lat,
        lng: location.lng,
        temp_c: reading.map(|reading| reading.temp_c),
        wind_kmh: reading.and_then(|reading| reading.wind_kmh),
        condition: reading.and_then(|reading| reading.condition),
        snow_cm: reading.and_then(|reading| reading.snow_cm),
        warnings: reading.map_or_else(Vec::new, |reading| compute_warnings(reading, now)),
        forecast: reading.map_or_else(Vec::new, |reading| select_forecast_days(reading, now)),
        updated_at: reading.map(|reading| reading.measured_at),
    }
}
