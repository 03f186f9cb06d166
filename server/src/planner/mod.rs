//! The fastest main-road sequence between two positions, and the places that the picker offers.

mod handlers;
mod model;
mod network;
mod network_cache;
mod places;
mod plan;
mod route_line;
mod search;

use std::time::Duration;

use actix_web::web::Data;

use self::network_cache::NetworkCache;
use crate::{
    features::Feature,
    snapshots::{SnapshotSource, Topic},
};

pub fn create_feature() -> Feature {
    Feature {
        list_endpoints: |config| {
            config.service(handlers::list_places);
        },
        traced_endpoints: |config| {
            config
                .app_data(Data::new(NetworkCache::default()))
                .service(handlers::create_route_plan);
        },
        snapshot_sources: vec![SnapshotSource::new(
            Topic::Places,
            Duration::from_hours(1),
            places::build_place_list,
        )],
        ..Feature::default()
    }
}
