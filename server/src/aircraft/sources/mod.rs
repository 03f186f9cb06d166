//! One pure parser per aircraft feed format.

pub mod json;
pub mod readsb;

use chrono::{DateTime, Utc};

use super::model::Aircraft;

/// The airborne aircraft of one response, before validation.
#[derive(Debug)]
pub struct SourceObservation {
    /// The response's own timestamp, in a format that has one.
    pub observed_at: Option<DateTime<Utc>>,
    pub aircraft: Vec<Aircraft>,
}
