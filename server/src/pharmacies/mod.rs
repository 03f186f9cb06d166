//! The province's duty pharmacies, one list per duty day.

mod duty_day;
mod handlers;
mod jobs;
mod model;
mod normalisation;
mod repository;
mod rules;
mod snapshots;
mod sources;
mod turkish;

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
            config.service(handlers::list_pharmacies);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Pharmacies,
            Duration::from_secs(1),
            snapshots::build_pharmacy_list,
        )],
        jobs: vec![
            create_feed_job(
                Feed::Pharmacy,
                &[Topic::Pharmacies],
                jobs::refresh_pharmacy_feed,
            ),
            Job::new("purge-pharmacies", PURGE_INTERVAL, jobs::purge_old_lists),
        ],
        ..Feature::default()
    }
}
