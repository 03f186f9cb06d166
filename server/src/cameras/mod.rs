//! City cameras: their addresses, whether they are online, and how often they are watched.

mod handlers;
mod jobs;
mod model;
mod probe;
mod repository;
mod rules;
mod snapshots;
mod sources;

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
            config.service(handlers::list_cameras);
        },
        traced_endpoints: |config| {
            config.service(handlers::record_camera_view);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Cameras,
            Duration::from_secs(30),
            snapshots::build_camera_list,
        )],
        jobs: vec![
            create_feed_job(Feed::Camera, &[Topic::Cameras], jobs::refresh_camera_feed),
            Job::new(
                "probe-cameras",
                Duration::from_secs(30),
                jobs::refresh_expired_probes,
            ),
            Job::new(
                "purge-camera-views",
                PURGE_INTERVAL,
                jobs::purge_expired_views,
            ),
        ],
    }
}
