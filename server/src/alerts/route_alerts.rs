//! Evaluates each new reading once, and queues an alert for the route's eligible followers.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    rules::{FREE_ROUTE_LIMIT, MAX_LATENESS, REPEAT_INTERVAL, find_triggered_sensitivities},
    texts::{build_route_alert_text, build_route_url},
};
use crate::{
    clock::to_local_time,
    context::AppContext,
    push::{LocalizedTexts, PushMessage, enqueue_push},
    traffic::{CatalogueRoute, Reading, load_catalogue, load_latest_readings},
};

pub async fn enqueue_route_alerts(context: AppContext) -> anyhow::Result<()> {
    let readings = load_unevaluated_readings(&context.pool, context.clock.now()).await?;
    if readings.is_empty() {
        return Ok(());
    }
    for route in load_catalogue(&context.pool).await? {
        if let Some(reading) = readings.get(&route.id) {
            evaluate_reading(&context.pool, &route, reading, context.clock.now()).await?;
        }
    }
    Ok(())
}

async fn load_unevaluated_readings(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<HashMap<String, Reading>> {
    let cursors = sqlx::query!("SELECT route_id, measured_at FROM route_alert_cursors")
        .map(|row| (row.route_id, row.measured_at))
        .fetch_all(pool)
        .await?;
    let cursors: HashMap<_, _> = cursors.into_iter().collect();
    let mut readings = load_latest_readings(pool).await?;
    readings.retain(|route_id, reading| {
        !reading.is_stale(now)
            && cursors
                .get(route_id)
                .is_none_or(|&cursor| cursor < reading.measured_at)
    });
    Ok(readings)
}

async fn evaluate_reading(
    pool: &PgPool,
    route: &CatalogueRoute,
    reading: &Reading,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    if advance_cursor(&mut transaction, reading).await? {
        let device_ids = claim_followers(&mut transaction, reading, now).await?;
        let message = PushMessage {
            texts: LocalizedTexts::from_fn(|locale| build_route_alert_text(route, reading, locale)),
            url: build_route_url(&route.id),
            collapse_id: route.id.clone(),
            expires_at: now + MAX_LATENESS,
            ignores_quiet_hours: false,
        };
        enqueue_push(&mut transaction, &message, &device_ids).await?;
    }
    transaction.commit().await
}

/// Returns false when another process has evaluated `reading`. The row lock serialises processes.
async fn advance_cursor(connection: &mut PgConnection, reading: &Reading) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO route_alert_cursors (route_id, measured_at) VALUES ($1, $2)
         ON CONFLICT (route_id) DO UPDATE SET measured_at = $2
         WHERE route_alert_cursors.measured_at < $2",
        reading.route_id,
        reading.measured_at
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Starts the repeat interval of each follower that `reading` alerts, and returns their ids.
async fn claim_followers(
    connection: &mut PgConnection,
    reading: &Reading,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    let sensitivities = find_triggered_sensitivities(reading);
    if sensitivities.is_empty() {
        return Ok(Vec::new());
    }
    // Locking `devices` first avoids a deadlock with a device deletion, which cascades to
    // `route_follows`. Sorted ids make the queue's index writes and reads sequential.
    sqlx::query_scalar!(
        r#"WITH eligible AS MATERIALIZED (
               SELECT device_id FROM route_follows
               JOIN alert_settings USING (device_id)
               JOIN push_recipients USING (device_id)
               JOIN devices ON devices.id = device_id
               WHERE route_id = $1 AND follow_index IS NOT NULL AND last_alerted_at <= $3
                 AND (follow_index < $4 OR premium_until > $2)
                 AND sensitivity = ANY($5) AND NOT is_quiet_time(quiet_start, quiet_end, $6)
               FOR KEY SHARE OF devices SKIP LOCKED),
           claimed AS (
               UPDATE route_follows SET last_alerted_at = $2 FROM eligible
               WHERE route_id = $1 AND route_follows.device_id = eligible.device_id
               RETURNING eligible.device_id)
           SELECT ARRAY(SELECT device_id FROM claimed ORDER BY device_id) AS "device_ids!""#,
        reading.route_id,
        now,
        now - REPEAT_INTERVAL,
        FREE_ROUTE_LIMIT,
        sensitivities as _,
        to_local_time(now).time()
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_ended_follows(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM route_follows WHERE (device_id, route_id) IN (
             SELECT device_id, route_id FROM route_follows
             WHERE follow_index IS NULL AND last_alerted_at <= $1 FOR UPDATE SKIP LOCKED)",
        now - REPEAT_INTERVAL
    )
    .execute(pool)
    .await?;
    Ok(())
}
