use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgExecutor, PgPool, types::Json};

use super::{
    model::{CatalogueRoute, Reading, RouteHistoryPoint, RouteJunction, Segment},
    rules::convert_to_minutes,
};

pub async fn load_catalogue(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<CatalogueRoute>> {
    sqlx::query!(
        r#"SELECT id, road_id, name, direction, direction_en, length_m, normal_seconds,
                  polyline AS "polyline: Json<Vec<(f64, f64)>>",
                  (SELECT jsonb_agg(
                       jsonb_build_object('id', id, 'name', name, 'pointIndex', point_index)
                       ORDER BY point_index)
                   FROM route_junctions JOIN junctions ON junctions.id = junction_id
                   WHERE route_id = routes.id) AS "junctions!: Json<Vec<RouteJunction>>"
           FROM routes ORDER BY id"#
    )
    .map(|row| CatalogueRoute {
        id: row.id,
        road_id: row.road_id,
        name: row.name,
        direction: row.direction,
        direction_en: row.direction_en,
        polyline: row.polyline.0,
        length_m: row.length_m,
        junctions: row.junctions.0,
        normal_seconds: row.normal_seconds,
    })
    .fetch_all(executor)
    .await
}

/// The latest reading of each route that has one, by route id.
pub async fn load_latest_readings(
    executor: impl PgExecutor<'_>,
) -> sqlx::Result<HashMap<String, Reading>> {
    let readings = sqlx::query!(
        r#"SELECT latest.route_id, latest.measured_at, latest.current_seconds,
                  latest.normal_seconds, latest.segments AS "segments: Json<Vec<Segment>>"
           FROM routes, LATERAL (SELECT * FROM route_readings WHERE route_id = routes.id
                                 ORDER BY measured_at DESC LIMIT 1) AS latest"#
    )
    .map(|row| Reading {
        route_id: row.route_id,
        measured_at: row.measured_at,
        current_seconds: row.current_seconds,
        normal_seconds: row.normal_seconds,
        segments: row.segments.0,
    })
    .fetch_all(executor)
    .await?;
    Ok(readings
        .into_iter()
        .map(|reading| (reading.route_id.clone(), reading))
        .collect())
}

/// The latest travel time measured 10 to 30 minutes before `reading`.
pub async fn load_trend_baseline_seconds(
    pool: &PgPool,
    reading: &Reading,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "SELECT current_seconds FROM route_readings
         WHERE route_id = $1 AND measured_at
             BETWEEN $2::timestamptz - interval '30 minutes' AND $2 - interval '10 minutes'
         ORDER BY measured_at DESC LIMIT 1",
        reading.route_id,
        reading.measured_at
    )
    .fetch_optional(pool)
    .await
}

/// The last reading of each minute of `local_date`, which bounds the size for any feed interval.
pub async fn load_history(
    pool: &PgPool,
    route_id: &str,
    local_date: NaiveDate,
) -> sqlx::Result<Vec<RouteHistoryPoint>> {
    sqlx::query!(
        "SELECT DISTINCT ON (date_trunc('minute', measured_at)) measured_at, current_seconds
         FROM route_readings
         WHERE route_id = $1
           AND measured_at >= $2::date::timestamp AT TIME ZONE 'Europe/Istanbul'
           AND measured_at < ($2::date + 1)::timestamp AT TIME ZONE 'Europe/Istanbul'
         ORDER BY date_trunc('minute', measured_at), measured_at DESC",
        route_id,
        local_date
    )
    .map(|row| RouteHistoryPoint {
        route_id: route_id.to_owned(),
        time: row.measured_at,
        current_min: convert_to_minutes(row.current_seconds),
    })
    .fetch_all(pool)
    .await
}

/// Inserts the readings that are newer than their route's latest stored reading.
pub async fn insert_newer_readings(pool: &PgPool, readings: &[Reading]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO route_readings
         SELECT * FROM jsonb_populate_recordset(NULL::route_readings, $1) AS incoming
         WHERE measured_at > (SELECT coalesce(max(measured_at), '-infinity') FROM route_readings
                              WHERE route_id = incoming.route_id)
         ON CONFLICT DO NOTHING",
        Json(readings) as _
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_readings_before(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM route_readings WHERE measured_at < $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
