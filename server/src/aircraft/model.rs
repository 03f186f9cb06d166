use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Aircraft {
    /// The transponder's address, in lower case.
    pub icao24: String,
    /// Null when the aircraft transmits none.
    #[schema(required)]
    pub callsign: Option<String>,
    pub lat: f64,
    pub lng: f64,
    /// A barometric altitude can be negative close to sea level.
    pub altitude_m: f64,
    /// Clockwise from true north, below 360. Null when the aircraft transmits none.
    #[schema(required)]
    pub heading_deg: Option<f64>,
    pub seen_at: DateTime<Utc>,
}

/// The validated result of one read.
#[derive(Debug)]
pub struct Observation {
    pub observed_at: DateTime<Utc>,
    /// At most one for each `icao24`.
    pub aircraft: Vec<Aircraft>,
}
