use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, types::Json};

use super::model::Aircraft;

pub async fn load_aircraft(pool: &PgPool) -> sqlx::Result<Vec<Aircraft>> {
    sqlx::query_as!(
        Aircraft,
        "SELECT icao24, callsign, lat, lng, altitude_m, heading_deg, seen_at
         FROM aircraft ORDER BY icao24"
    )
    .fetch_all(pool)
    .await
}

pub async fn replace_aircraft(
    connection: &mut PgConnection,
    aircraft: &[Aircraft],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM aircraft")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        r#"INSERT INTO aircraft (icao24, callsign, lat, lng, altitude_m, heading_deg, seen_at)
           SELECT * FROM jsonb_to_recordset($1) AS incoming (
               icao24 text, callsign text, lat float8, lng float8,
               "altitudeM" float8, "headingDeg" float8, "seenAt" timestamptz)"#,
        Json(aircraft) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_aircraft_seen_before(
    connection: &mut PgConnection,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM aircraft WHERE seen_at < $1", cutoff)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn load_observation_time(pool: &PgPool) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!("SELECT observed_at FROM aircraft_observation")
        .fetch_optional(pool)
        .await
}

pub async fn save_observation_time(
    connection: &mut PgConnection,
    observed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO aircraft_observation (observed_at) VALUES ($1)
         ON CONFLICT (is_singleton) DO UPDATE SET observed_at = $1",
        observed_at
    )
    .execute(connection)
    .await?;
    Ok(())
}
