//! The airport's arrivals and departures.

mod handlers;
mod jobs;
mod model;
mod repository;
mod rules;
mod snapshots;
mod sources;
mod validation;

use std::time::Duration;

use crate::{
    features::Feature,
    feeds::{Feed, create_feed_job},
    jobs::{Job, PURGE_INTERVAL},
    snapshots::{SnapshotSource, Topic},
};

pub fn create_feature() -> Feature {
    Feature {
        list_endpoints: |config| {
            config.service(handlers::list_flights);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Flights,
            Duration::from_secs(30),
            snapshots::build_boards,
        )],
        jobs: vec![
            create_feed_job(Feed::Flight, &[Topic::Flights], jobs::refresh_flight_feed),
            Job::new("purge-flights", PURGE_INTERVAL, jobs::purge_old_flights),
        ],
        ..Feature::default()
    }
}
