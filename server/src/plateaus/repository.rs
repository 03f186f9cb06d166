use std::collections::HashMap;

use sqlx::{PgConnection, PgPool, types::Json};

use super::model::{ForecastDay, Location, WeatherCondition, WeatherReading};

pub async fn load_plateaus(pool: &PgPool) -> sqlx::Result<Vec<Location>> {
    sqlx::query_as!(
        Location,
        "SELECT id, name, lat, lng, altitude_m FROM plateaus ORDER BY id"
    )
    .fetch_all(pool)
    .await
}

/// The key is the location id.
pub async fn load_readings(pool: &PgPool) -> sqlx::Result<HashMap<String, WeatherReading>> {
    let rows = sqlx::query!(
        r#"SELECT location_id, measured_at, temp_c, wind_kmh, snow_cm, visibility_m, recent_rain_mm,
                  condition AS "condition: WeatherCondition",
                  forecast AS "forecast: Json<Vec<ForecastDay>>"
           FROM weather_readings"#
    )
    .fetch_all(pool)
    .await?;
    let readings = rows.into_iter().map(|row| {
        let reading = WeatherReading {
            location_id: row.location_id.clone(),
            measured_at: row.measured_at,
            temp_c: row.temp_c,
            wind_kmh: row.wind_kmh,
            condition: row.condition,
            snow_cm: row.snow_cm,
            visibility_m: row.visibility_m,
            recent_rain_mm: row.recent_rain_mm,
            forecast: row.forecast.0,
        };
        (row.location_id, reading)
    });
    Ok(readings.collect())
}

/// Ignores a `reading` older than the stored one. An empty forecast keeps the stored forecast.
pub async fn upsert_reading(
    connection: &mut PgConnection,
    reading: &WeatherReading,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO weather_readings AS stored
             (location_id, measured_at, temp_c, wind_kmh, condition, snow_cm, visibility_m,
              recent_rain_mm, forecast)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (location_id) DO UPDATE
         SET measured_at = $2, temp_c = $3, wind_kmh = $4, condition = $5, snow_cm = $6,
             visibility_m = $7, recent_rain_mm = $8,
             forecast = COALESCE(NULLIF($9, '[]'::jsonb), stored.forecast)
         WHERE stored.measured_at <= $2",
        reading.location_id,
        reading.measured_at,
        reading.temp_c,
        reading.wind_kmh,
        reading.condition as _,
        reading.snow_cm,
        reading.visibility_m,
        reading.recent_rain_mm,
        Json(&reading.forecast) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
