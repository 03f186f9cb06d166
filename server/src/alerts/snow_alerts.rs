//! One alert per device, plateau, snow warning and local day.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::texts::build_snow_alert_text;
use crate::{
    clock::{from_local_time, to_local_date, to_local_time},
    context::AppContext,
    database::try_begin_locked,
    plateaus::{PlateauWarnings, RoadWarning, load_current_warnings},
    push::{LocalizedTexts, PushMessage, enqueue_push},
};

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "snow_warning", rename_all = "snake_case")]
pub enum SnowWarning {
    SnowChains,
    SnowTomorrow,
}

impl SnowWarning {
    fn from_road_warning(warning: &RoadWarning) -> Option<Self> {
        match warning {
            RoadWarning::SnowChains => Some(Self::SnowChains),
            RoadWarning::SnowTomorrow => Some(Self::SnowTomorrow),
            RoadWarning::Fog | RoadWarning::Icing => None,
        }
    }
}

/// Evaluates every current warning on each run, so an alert follows the end of quiet hours.
pub async fn enqueue_snow_alerts(context: AppContext) -> anyhow::Result<()> {
    let now = context.clock.now();
    let plateaus = load_current_warnings(&context.pool, now).await?;
    let Some(mut transaction) = try_begin_locked(&context.pool, "snow-alerts").await? else {
        return Ok(());
    };
    for plateau in &plateaus {
        for warning in plateau
            .warnings
            .iter()
            .filter_map(SnowWarning::from_road_warning)
        {
            let device_ids = claim_subscribers(&mut transaction, &plateau.id, warning, now).await?;
            let message = build_message(plateau, warning, now)?;
            enqueue_push(&mut transaction, &message, &device_ids).await?;
        }
    }
    Ok(transaction.commit().await?)
}

/// The message expires with the local day, after which "tomorrow" would name the wrong day.
fn build_message(
    plateau: &PlateauWarnings,
    warning: SnowWarning,
    now: DateTime<Utc>,
) -> anyhow::Result<PushMessage> {
    let end_of_day = to_local_date(now)
        .and_hms_opt(23, 59, 59)
        .and_then(from_local_time);
    Ok(PushMessage {
        texts: LocalizedTexts::from_fn(|locale| {
            build_snow_alert_text(&plateau.name, warning, locale)
        }),
        url: format!("yoroz://plateaus/{}", plateau.id),
        collapse_id: match warning {
            SnowWarning::SnowChains => format!("snow-chains-{}", plateau.id),
            SnowWarning::SnowTomorrow => format!("snow-tomorrow-{}", plateau.id),
        },
        expires_at: end_of_day.context("23:59:59 does not exist on the local date")?,
        ignores_quiet_hours: false,
    })
}

/// Records today's alert for each eligible subscriber who has not had it, and returns their ids.
async fn claim_subscribers(
    connection: &mut PgConnection,
    plateau_id: &str,
    warning: SnowWarning,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO sent_snow_alerts (device_id, plateau_id, warning, local_date)
         SELECT device_id, plateau_id, $2, $3 FROM snow_subscriptions
         JOIN alert_settings USING (device_id)
         JOIN push_recipients USING (device_id)
         JOIN devices ON devices.id = device_id
         WHERE plateau_id = $1 AND premium_until > $4
           AND NOT is_quiet_time(quiet_start, quiet_end, $5)
           AND NOT EXISTS (
               SELECT FROM sent_snow_alerts
               WHERE (device_id, plateau_id, warning, local_date) = (devices.id, $1, $2, $3))
         FOR KEY SHARE OF devices SKIP LOCKED
         RETURNING device_id",
        plateau_id,
        warning as _,
        to_local_date(now),
        now,
        to_local_time(now).time()
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_past_records(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sent_snow_alerts WHERE local_date < $1",
        to_local_date(now)
    )
    .execute(pool)
    .await?;
    Ok(())
}
