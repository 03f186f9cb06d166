//! Accidents, closures and road works.

mod handlers;
mod jobs;
mod model;
mod reports;
mod repository;
mod rules;
mod snapshots;
mod sources;

use std::time::Duration;

pub use self::{
    model::{Incident, IncidentType},
    repository::load_active_incidents,
};
use crate::{
    features::Feature,
    feeds::{Feed, create_feed_job},
    jobs::{Job, PURGE_INTERVAL},
    snapshots::{SnapshotSource, Topic},
};

pub fn create_feature() -> Feature {
    Feature {
        list_endpoints: |config| {
            config.service(handlers::list_incidents);
        },
        traced_endpoints: |config| {
            config.service(handlers::report_accident);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Incidents,
            Duration::from_secs(5),
            snapshots::build_incident_list,
        )],
        jobs: vec![
            create_feed_job(
                Feed::Incident,
                &[Topic::Incidents],
                jobs::refresh_incident_feed,
            ),
            Job::new(
                "purge-incidents",
                PURGE_INTERVAL,
                jobs::purge_expired_incidents,
            ),
        ],
    }
}
