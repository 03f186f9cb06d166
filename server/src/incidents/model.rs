use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::geometry::Position;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "incident_type", rename_all = "snake_case")]
pub enum IncidentType {
    Accident,
    Closure,
    Works,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "incident_source", rename_all = "snake_case")]
pub enum IncidentSource {
    User,
    Feed,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "incident_status", rename_all = "snake_case")]
pub enum IncidentStatus {
    Pending,
    Confirmed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Incident {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub incident_type: IncidentType,
    pub lat: f64,
    pub lng: f64,
    /// The nearest route within 150 m.
    #[schema(required)]
    pub route_id: Option<String>,
    pub reported_at: DateTime<Utc>,
    pub source: IncidentSource,
    pub status: IncidentStatus,
}

/// An incident as the feed lists it.
#[derive(Debug)]
pub struct FeedIncident {
    pub feed_id: String,
    pub incident_type: IncidentType,
    pub position: Position,
    pub reported_at: DateTime<Utc>,
}
