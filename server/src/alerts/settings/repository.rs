use std::collections::BTreeSet;

use chrono::{DateTime, NaiveTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction, types::Json};
use uuid::Uuid;

use super::model::{DeviceSettings, ScheduleKind};
use crate::{
    alerts::rules::compute_premium_end,
    push::{Recipient, delete_recipient, save_recipient},
};

#[derive(Serialize)]
struct ScheduleRow<'a> {
    schedule_key: String,
    kind: ScheduleKind,
    local_time: NaiveTime,
    weekdays: BTreeSet<u8>,
    route_id: Option<&'a str>,
}

/// Ignores unknown routes and plateaus: a phone can keep an id after the catalogue has lost it.
pub async fn save_settings(
    transaction: &mut PgTransaction<'_>,
    device_id: Uuid,
    settings: &DeviceSettings,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO alert_settings (device_id, sensitivity, premium_until) VALUES ($1, $2, $3)
         ON CONFLICT (device_id) DO UPDATE SET sensitivity = $2, premium_until = $3",
        device_id,
        settings.sensitivity as _,
        compute_premium_end(&settings.entitlement, now)
    )
    .execute(&mut **transaction)
    .await?;
    replace_follows(transaction, device_id, &settings.followed_routes).await?;
    replace_schedules(transaction, device_id, &build_schedule_rows(settings)).await?;
    replace_snow_subscriptions(transaction, device_id, &settings.snow_alert_plateaus).await?;

    let Some(token) = &settings.push_token else {
        return delete_recipient(transaction, device_id).await;
    };
    let recipient = Recipient {
        token,
        locale: settings.locale,
        quiet_start: settings.quiet_start.0,
        quiet_end: settings.quiet_end.0,
    };
    save_recipient(transaction, device_id, &recipient).await
}

async fn replace_follows(
    connection: &mut PgConnection,
    device_id: Uuid,
    route_ids: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unfollowed AS (
             UPDATE route_follows SET follow_index = NULL
             WHERE device_id = $1 AND route_id <> ALL($2))
         INSERT INTO route_follows (device_id, route_id, follow_index)
         SELECT $1::uuid, id, row_number() OVER (ORDER BY ordinality) - 1
         FROM unnest($2::text[]) WITH ORDINALITY AS id JOIN routes USING (id)
         ON CONFLICT (device_id, route_id) DO UPDATE SET follow_index = excluded.follow_index",
        device_id,
        route_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn build_schedule_rows(settings: &DeviceSettings) -> Vec<ScheduleRow<'_>> {
    let summaries = [
        (
            "morning",
            ScheduleKind::MorningSummary,
            settings.morning_summary,
        ),
        (
            "evening",
            ScheduleKind::EveningSummary,
            settings.evening_summary,
        ),
    ];
    let summary_rows = summaries.into_iter().filter_map(|(name, kind, time)| {
        Some(ScheduleRow {
            schedule_key: format!("summary:{name}"),
            kind,
            local_time: time?.0,
            weekdays: (1..=7).collect(),
            route_id: None,
        })
    });
    let reminder_rows = settings.reminders.iter().map(|reminder| ScheduleRow {
        schedule_key: format!("reminder:{}", reminder.id),
        kind: ScheduleKind::Reminder,
        local_time: reminder.time.0,
        weekdays: reminder.days.iter().copied().collect(),
        route_id: Some(&reminder.route_id),
    });
    summary_rows.chain(reminder_rows).collect()
}

async fn replace_schedules(
    connection: &mut PgConnection,
    device_id: Uuid,
    rows: &[ScheduleRow<'_>],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM alert_schedules WHERE device_id = $1",
        device_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO alert_schedules (device_id, schedule_key, kind, local_time, weekdays, route_id)
         SELECT $1, schedule_key, kind, local_time, weekdays, route_id
         FROM jsonb_populate_recordset(NULL::alert_schedules, $2)
         WHERE route_id IS NULL OR route_id IN (SELECT id FROM routes)",
        device_id,
        Json(rows) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn replace_snow_subscriptions(
    connection: &mut PgConnection,
    device_id: Uuid,
    plateau_ids: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM snow_subscriptions WHERE device_id = $1 AND plateau_id <> ALL($2))
         INSERT INTO snow_subscriptions (device_id, plateau_id)
         SELECT $1::uuid, id FROM plateaus WHERE id = ANY($2)
         ON CONFLICT DO NOTHING",
        device_id,
        plateau_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
