//! The positions of airborne aircraft.

mod handlers;
mod jobs;
mod model;
mod repository;
mod snapshots;
mod sources;
mod validation;

use std::time::Duration;

use crate::{
    features::Feature,
    feeds::{Feed, create_feed_job},
    snapshots::{SnapshotSource, Topic},
};

pub fn create_feature() -> Feature {
    Feature {
        list_endpoints: |config| {
            config.service(handlers::list_aircraft);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Aircraft,
            Duration::from_secs(30),
            snapshots::build_aircraft_list,
        )],
        jobs: vec![create_feed_job(
            Feed::Aircraft,
            &[Topic::Aircraft],
            jobs::refresh_aircraft_feed,
        )],
        ..Feature::default()
    }
}
