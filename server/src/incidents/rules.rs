use std::ops::RangeInclusive;

use anyhow::ensure;
use chrono::{DateTime, TimeDelta, Utc};

use super::model::{FeedIncident, Incident, IncidentStatus, IncidentType};
use crate::{
    clock::MAX_CLOCK_SKEW,
    geometry::{Position, measure_distance_to_polyline_m},
    traffic::CatalogueRoute,
};

/// How long an incident stays active after it was last listed or reported.
pub const INCIDENT_LIFETIME: TimeDelta = TimeDelta::hours(2);
const MAX_ROUTE_DISTANCE_M: f64 = 150.0;
const SAME_ACCIDENT_DISTANCE_M: f64 = 500.0;
const CONFIRMING_DEVICE_COUNT: i64 = 3;
const MIN_REPORT_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// The upper limit keeps an id indexable.
const FEED_ID_LENGTHS: RangeInclusive<usize> = 1..=1024;

pub fn validate_incident(incident: FeedIncident) -> anyhow::Result<FeedIncident> {
    let id_length = incident.feed_id.len();
    ensure!(
        FEED_ID_LENGTHS.contains(&id_length),
        "id must have {FEED_ID_LENGTHS:?} bytes, got {id_length}"
    );
    Ok(incident)
}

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

/// The accident that a report at `position` refers to, if it is among `incidents`.
pub fn find_nearest_accident<'a>(
    position: Position,
    incidents: impl IntoIterator<Item = &'a Incident>,
) -> Option<&'a Incident> {
    incidents
        .into_iter()
        .filter(|incident| incident.incident_type == IncidentType::Accident)
        .map(|accident| (accident, position.measure_distance_m(accident.position())))
        .filter(|(_, distance_m)| *distance_m <= SAME_ACCIDENT_DISTANCE_M)
        .min_by(|(_, left_m), (_, right_m)| left_m.total_cmp(right_m))
        .map(|(accident, _)| accident)
}

pub fn is_confirmable(incident: &Incident) -> bool {
    incident.status == IncidentStatus::Pending && incident.report_count >= CONFIRMING_DEVICE_COUNT
}

/// The time until the device may report again, rounded up. `None` when it may report at `now`.
pub fn compute_retry_after_seconds(
    last_reported_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Option<u64> {
    let remaining_seconds = (last_reported_at + MIN_REPORT_INTERVAL - now).as_seconds_f64();
    (remaining_seconds > 0.0).then_some(remaining_seconds.ceil() as u64)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn allows_a_report_once_retry_after_has_elapsed(elapsed_ms in 0..600_000_i64) {
            let reported_at = DateTime::UNIX_EPOCH;
            let now = reported_at + TimeDelta::milliseconds(elapsed_ms);

            let seconds = compute_retry_after_seconds(reported_at, now).unwrap();

            let retry_time = now + std::time::Duration::from_secs(seconds);
            prop_assert_eq!(compute_retry_after_seconds(reported_at, retry_time), None);
        }
    }
}
