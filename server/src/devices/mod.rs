//! The sign-in-free device registry.

mod authentication;
mod handlers;
mod model;
mod repository;

use chrono::TimeDelta;

pub use self::{authentication::DeviceToken, model::Platform};
use crate::{
    context::AppContext,
    features::Feature,
    jobs::{Job, PURGE_INTERVAL},
};

/// A device that makes no authenticated request for this long is deleted with all its data.
const DEVICE_RETENTION: TimeDelta = TimeDelta::days(365);

pub fn create_feature() -> Feature {
    Feature {
        traced_endpoints: |config| {
            config
                .service(handlers::register_device)
                .service(handlers::delete_device);
        },
        jobs: vec![Job::new(
            "purge-devices",
            PURGE_INTERVAL,
            purge_abandoned_devices,
        )],
        ..Feature::default()
    }
}

async fn purge_abandoned_devices(context: AppContext) -> anyhow::Result<()> {
    let cutoff = context.clock.now() - DEVICE_RETENTION;
    Ok(repository::delete_devices_last_seen_before(&context.pool, cutoff).await?)
}
