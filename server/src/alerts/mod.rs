//! Alert settings, and the jobs that decide which device gets which push.

mod route_alerts;
mod rules;
mod scheduled_alerts;
mod settings;
mod snow_alerts;
mod texts;

use std::time::Duration;

use crate::{
    context::AppContext,
    features::Feature,
    jobs::{Job, PURGE_INTERVAL},
};

pub fn create_feature() -> Feature {
    Feature {
        traced_endpoints: |config| {
            config.service(settings::replace_settings);
        },
        jobs: vec![
            Job::new(
                "enqueue-route-alerts",
                Duration::from_secs(1),
                route_alerts::enqueue_route_alerts,
            ),
            Job::new(
                "enqueue-scheduled-alerts",
                Duration::from_secs(5),
                scheduled_alerts::enqueue_scheduled_alerts,
            ),
            Job::new(
                "enqueue-snow-alerts",
                Duration::from_secs(5),
                snow_alerts::enqueue_snow_alerts,
            ),
            Job::new("purge-alert-state", PURGE_INTERVAL, purge_alert_state),
        ],
        ..Feature::default()
    }
}

async fn purge_alert_state(context: AppContext) -> anyhow::Result<()> {
    let now = context.clock.now();
    route_alerts::delete_ended_follows(&context.pool, now).await?;
    scheduled_alerts::delete_past_records(&context.pool, now).await?;
    snow_alerts::delete_past_records(&context.pool, now).await?;
    Ok(())
}
