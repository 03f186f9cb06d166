//! Main roads: the route catalogue, travel-time readings and today's history.

mod handlers;
mod jobs;
mod model;
mod repository;
pub mod rules;
mod snapshots;
mod sources;
mod validation;

use std::time::Duration;

pub use self::{
    model::{CatalogueRoute, CongestionLevel, Reading, RouteJunction, Segment},
    repository::{load_catalogue, load_latest_readings},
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
            config
                .service(handlers::list_routes)
                .service(handlers::list_route_history);
        },
        snapshot_sources: vec![
            SnapshotSource::new(
                Topic::Routes,
                Duration::from_secs(5),
                snapshots::build_route_list,
            ),
            SnapshotSource::new(
                Topic::RouteHistory,
                Duration::from_secs(60),
                snapshots::build_histories,
            ),
        ],
        jobs: vec![
            create_feed_job(
                Feed::Traffic,
                &[Topic::Routes, Topic::RouteHistory],
                jobs::refresh_traffic_feed,
            ),
            Job::new(
                "purge-route-readings",
                PURGE_INTERVAL,
                jobs::purge_old_readings,
            ),
        ],
        ..Feature::default()
    }
}
