//! The list of features, from which the API, the snapshots and the scheduler are assembled.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::{jobs::Job, snapshots::SnapshotSource};

/// Everything that one feature module adds to the server.
pub struct Feature {
    /// Endpoints that answer from a snapshot. They have no middleware, for throughput.
    pub list_endpoints: fn(&mut ServiceConfig),
    /// All other endpoints. They are traced, and rate limited unless the method is safe.
    pub traced_endpoints: fn(&mut ServiceConfig),
    pub snapshot_sources: Vec<SnapshotSource>,
    pub jobs: Vec<Job>,
}

impl Default for Feature {
    fn default() -> Self {
        Self {
            list_endpoints: |_| {},
            traced_endpoints: |_| {},
            snapshot_sources: Vec::new(),
            jobs: Vec::new(),
        }
    }
}

pub fn create_features() -> Vec<Feature> {
    vec![
        crate::traffic::create_feature(),
        crate::incidents::create_feature(),
        crate::cameras::create_feature(),
        crate::pharmacies::create_feature(),
        crate::flights::create_feature(),
        crate::aircraft::create_feature(),
        crate::plateaus::create_feature(),
        crate::planner::create_feature(),
        crate::alerts::create_feature(),
        crate::push::create_feature(),
        crate::devices::create_feature(),
        crate::updates::create_feature(),
        crate::health::create_feature(),
    ]
}
