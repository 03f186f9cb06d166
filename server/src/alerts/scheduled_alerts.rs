//! Summaries and departure reminders.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    rules::{MAX_LATENESS, list_due_minutes},
    settings::ScheduleKind,
    texts::{RouteStatus, build_route_url, build_scheduled_text},
};
use crate::{
    clock::to_local_date,
    context::AppContext,
    database::try_begin_locked,
    push::{LocalizedTexts, PushMessage, enqueue_push},
    traffic::{
        CatalogueRoute, Reading, load_catalogue, load_latest_readings, rules::compare_worst_first,
    },
};

const MAX_SCHEDULES_PER_TRANSACTION: i64 = 5000;
/// The length of the summary of a device that follows no route.
const WORST_ROUTE_COUNT: usize = 3;

/// Due schedules that share one message.
struct DueGroup {
    kind: ScheduleKind,
    due_at: DateTime<Utc>,
    /// A reminder's route, or the followed routes for a summary.
    route_ids: Vec<String>,
    device_ids: Vec<Uuid>,
}

pub async fn enqueue_scheduled_alerts(context: AppContext) -> anyhow::Result<()> {
    while let Some(mut transaction) = try_begin_locked(&context.pool, "scheduled-alerts").await? {
        let now = context.clock.now();
        let groups = claim_due_schedules(&mut transaction, now).await?;
        if groups.is_empty() {
            return Ok(transaction.rollback().await?);
        }
        let catalogue = load_catalogue(&mut *transaction).await?;
        let readings = load_latest_readings(&mut *transaction).await?;
        for group in groups {
            let statuses = collect_statuses(&group.route_ids, &catalogue, &readings, now);
            enqueue_push(
                &mut transaction,
                &build_message(&group, &statuses),
                &group.device_ids,
            )
            .await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}

/// The routes in `route_ids` or, when it is empty, the worst routes. Ordered worst first.
fn collect_statuses<'a>(
    route_ids: &[String],
    catalogue: &'a [CatalogueRoute],
    readings: &'a HashMap<String, Reading>,
    now: DateTime<Utc>,
) -> Vec<RouteStatus<'a>> {
    let mut statuses: Vec<_> = catalogue
        .iter()
        .map(|route| RouteStatus {
            route,
            fresh_reading: readings
                .get(&route.id)
                .filter(|reading| !reading.is_stale(now)),
        })
        .collect();
    statuses
        .sort_by(|left, right| compare_worst_first(left.fresh_reading, right.fresh_reading, now));
    if route_ids.is_empty() {
        statuses.retain(|status| status.fresh_reading.is_some());
        statuses.truncate(WORST_ROUTE_COUNT);
    } else {
        statuses.retain(|status| route_ids.contains(&status.route.id));
    }
    statuses
}

fn build_message(group: &DueGroup, statuses: &[RouteStatus]) -> PushMessage {
    let (url, collapse_id) = match (group.kind, group.route_ids.first()) {
        (ScheduleKind::Reminder, Some(route_id)) => {
            (build_route_url(route_id), format!("reminder-{route_id}"))
        }
        _ => ("yoroz://traffic".to_owned(), "summary".to_owned()),
    };
    PushMessage {
        texts: LocalizedTexts::from_fn(|locale| build_scheduled_text(group.kind, statuses, locale)),
        url,
        collapse_id,
        expires_at: group.due_at + MAX_LATENESS,
        ignores_quiet_hours: true,
    }
}

/// Records a batch of due schedules as sent for their local date, and returns them.
async fn claim_due_schedules(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<DueGroup>> {
    sqlx::query_as!(
        DueGroup,
        r#"WITH due AS (
               SELECT device_id, schedule_key, kind, route_id, due_at, local_due_at::date AS local_date
               FROM unnest($1::timestamptz[]) AS due_at
               CROSS JOIN timezone('Europe/Istanbul', due_at) AS local_due_at
               JOIN alert_schedules AS schedule ON local_time = local_due_at::time
                   AND extract(isodow FROM local_due_at)::integer = ANY(weekdays)
               JOIN alert_settings USING (device_id)
               JOIN push_recipients USING (device_id)
               JOIN devices ON devices.id = device_id
               WHERE premium_until > $2 AND NOT EXISTS (
                   SELECT FROM sent_scheduled_alerts AS sent
                   WHERE (sent.device_id, sent.schedule_key, sent.local_date)
                       = (schedule.device_id, schedule.schedule_key, local_due_at::date))
               LIMIT $3 FOR KEY SHARE OF devices SKIP LOCKED),
           recorded AS (
               INSERT INTO sent_scheduled_alerts (device_id, schedule_key, local_date)
               SELECT device_id, schedule_key, local_date FROM due),
           due_with_routes AS (
               SELECT device_id, kind, due_at,
                      CASE WHEN kind = 'reminder' THEN ARRAY[route_id] ELSE ARRAY(
                          SELECT route_id FROM route_follows
                          WHERE device_id = due.device_id AND follow_index IS NOT NULL
                          ORDER BY route_id) END AS route_ids
               FROM due)
           SELECT kind AS "kind!: ScheduleKind", due_at AS "due_at!", route_ids AS "route_ids!",
                  array_agg(DISTINCT device_id) AS "device_ids!"
           FROM due_with_routes GROUP BY kind, due_at, route_ids"#,
        &list_due_minutes(now),
        now,
        MAX_SCHEDULES_PER_TRANSACTION
    )
    .fetch_all(connection)
    .await
}

/// Keeps yesterday's records while a schedule from before midnight can still be due.
pub async fn delete_past_records(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sent_scheduled_alerts WHERE local_date < $1",
        to_local_date(now - MAX_LATENESS)
    )
    .execute(pool)
    .await?;
    Ok(())
}
