//! One pure parser per flight feed format.

pub mod json;

use chrono::{DateTime, Utc};

use super::model::{FlightDirection, FlightStatus};

/// A flight as a parser yields it, before validation.
#[derive(Debug)]
pub struct SourceFlight {
    pub number: String,
    pub direction: FlightDirection,
    pub city: String,
    pub scheduled: DateTime<Utc>,
    pub actual: Option<DateTime<Utc>>,
    pub status: FlightStatus,
    pub gate: Option<String>,
    pub belt: Option<String>,
}
