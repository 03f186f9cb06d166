//! One pure parser per traffic feed format.

pub mod datex;
pub mod json;

use chrono::{DateTime, Utc};

use super::model::Segment;

/// A reading as its source states it, before validation.
#[derive(Debug)]
pub struct SourceReading {
    pub route_id: String,
    pub measured_at: DateTime<Utc>,
    pub current_seconds: f64,
    pub normal_seconds: Option<f64>,
    pub segments: Vec<Segment>,
}
