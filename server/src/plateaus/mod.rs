//! Highland plateaus: their weather and road warnings, and the city centre's weather.

mod handlers;
mod jobs;
mod model;
mod repository;
mod rules;
mod snapshots;
mod sources;
mod validation;
mod warnings;

use std::time::Duration;

pub use self::{
    model::RoadWarning,
    warnings::{PlateauWarnings, load_current_warnings},
};
use crate::{
    features::Feature,
    feeds::{Feed, create_feed_job},
    snapshots::{SnapshotSource, Topic},
};

pub fn create_feature() -> Feature {
    Feature {
        list_endpoints: |config| {
            config.service(handlers::list_plateaus);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Plateaus,
            Duration::from_secs(30),
            snapshots::build_plateau_list,
        )],
        jobs: vec![create_feed_job(
            Feed::Weather,
            &[Topic::Plateaus],
            jobs::refresh_weather_feed,
        )],
        ..Feature::default()
    }
}
