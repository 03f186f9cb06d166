//! List responses, kept in memory already serialised and compressed.

mod publisher;
mod response;
mod store;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

pub use self::{
    publisher::{SnapshotPublisher, SnapshotSource, notify_change},
    store::{SnapshotBody, SnapshotStore},
};

/// A group of list endpoints that change together.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, serde::Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Topic {
    Routes,
    RouteHistory,
    Incidents,
    Cameras,
    Pharmacies,
    Flights,
    Aircraft,
    Plateaus,
    Places,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct List<T> {
    pub items: Vec<T>,
    /// The time of the data, not of the response. Null when the feed has delivered nothing.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
}
