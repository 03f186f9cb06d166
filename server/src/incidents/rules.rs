use chrono::{DateTime, TimeDelta, Utc};

use super::model::FeedIncident;
use crate::{
    clock::MAX_CLOCK_SKEW,
    geometry::{Position, measure_distance_to_polyline_m},
    traffic::CatalogueRoute,
};

/// How long an incident stays active after it was last listed or reported.
pub const INCIDENT_LIFETIME: TimeDelta = TimeDelta::hours(2);
const MAX_ROUTE_DISTANCE_M: f64 = 150.0;

/// A national feed also lists other provinces and planned works. Neither is an error.
pub fn is_relevant(incident: &FeedIncident, now: DateTime<Utc>) -> bool {
    incident.position.is_in_province() && incident.reported_at <= now + MAX_CLOCK_SKEW
}

pub fn find_nearest_route_id(position: Position, catalogue: &[CatalogueRoute]) -> Option<&str> {
    catalogue
        .iter()
        .map(|route| {
            (
                route,
                measure_distance_to_polyline_m(position, &route.polyline),
            )
        })
        .filter(|(_, distance_m)| *distance_m <= MAX_ROUTE_DISTANCE_M)
        .min_by(|(_, left_m), (_, right_m)| left_m.total_cmp(right_m))
        .map(|(route, _)| route.id.as_str())
}
