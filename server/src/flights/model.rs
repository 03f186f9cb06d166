use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "flight_direction", rename_all = "snake_case")]
pub enum FlightDirection {
    Arr,
    Dep,
}

impl FlightDirection {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Arr => "arr",
            Self::Dep => "dep",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "flight_status", rename_all = "snake_case")]
pub enum FlightStatus {
    Scheduled,
    Delayed,
    Boarding,
    Departed,
    Landed,
    #[serde(alias = "canceled")]
    Cancelled,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Flight {
    #[schema(example = "TK2834-arr-2027-01-08")]
    pub id: String,
    pub number: String,
    pub direction: FlightDirection,
    /// The origin of an arrival, or the destination of a departure.
    pub city: String,
    pub scheduled: DateTime<Utc>,
    /// An estimate until the flight has landed at or departed from Trabzon.
    #[schema(required)]
    pub actual: Option<DateTime<Utc>>,
    pub status: FlightStatus,
    /// Whole minutes from `scheduled` to `actual`. 0 when early, or without `actual`.
    pub delay_min: i64,
    #[schema(required)]
    pub gate: Option<String>,
    #[schema(required)]
    pub belt: Option<String>,
}

/// A validated flight, as it is stored.
#[derive(Debug)]
pub struct FlightRecord {
    pub id: String,
    pub number: String,
    pub direction: FlightDirection,
    pub city: String,
    pub scheduled: DateTime<Utc>,
    pub actual: Option<DateTime<Utc>>,
    /// The source's status, before the delay rule is applied.
    pub status: FlightStatus,
    pub gate: Option<String>,
    pub belt: Option<String>,
    /// The latest read that listed the flight.
    pub listed_at: DateTime<Utc>,
}
