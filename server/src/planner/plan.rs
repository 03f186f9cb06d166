//! Turns the fastest path into legs and totals.

use chrono::{DateTime, Utc};

use super::{
    model::{RoutePlan, RoutePlanLeg},
    network::{MAX_SNAP_DISTANCE_M, NetworkRoute, RoadNetwork, SnapPoint, Stretch},
    search::{ACCESS_METRES_PER_SECOND, find_fastest_path},
};
use crate::{
    error::{ApiError, ErrorCode},
    geometry::Position,
    traffic::{Reading, Segment, rules::convert_to_minutes},
};

const MAX_DETOUR_RATIO: f64 = 3.0;
/// A shorter stretch results from snapping beside a junction, and counts as access distance.
const MIN_LEG_LENGTH_M: f64 = 50.0;

pub fn build_plan(
    network: &RoadNetwork,
    origin: Position,
    destination: Position,
    now: DateTime<Utc>,
) -> Result<RoutePlan, ApiError> {
    let origins = snap_endpoint(network, origin, "origin")?;
    let destinations = snap_endpoint(network, destination, "destination")?;
    let path = find_fastest_path(network, &origins, &destinations, now)
        .ok_or_else(|| build_too_far_error("destination"))?;

    let mut legs = Vec::new();
    let mut access_m = 0.0;
    for stretch in merge_stretches(path) {
        access_m += stretch.access_m;
        let length_m = stretch.end_m - stretch.start_m;
        if length_m < MIN_LEG_LENGTH_M {
            access_m += length_m;
        } else {
            legs.push(build_leg(
                &network.routes[stretch.route_index],
                &stretch,
                now,
            ));
        }
    }

    let access_min = convert_to_minutes(access_m / ACCESS_METRES_PER_SECOND);
    let access_length_m = access_m.round() as i32;
    let leg_min: f64 = legs.iter().map(|leg| leg.current_min).sum();
    let length_m = access_length_m + legs.iter().map(|leg| leg.length_m).sum::<i32>();
    Ok(RoutePlan {
        access_min,
        access_length_m,
        // The sum of the rounded parts, rounded again to remove the floating-point error.
        total_min: convert_to_minutes((leg_min + access_min) * 60.0),
        length_m,
        is_estimate: legs.iter().any(|leg| leg.level.is_none()),
        is_detour: f64::from(length_m) > MAX_DETOUR_RATIO * origin.measure_distance_m(destination),
        legs,
    })
}

fn snap_endpoint(
    network: &RoadNetwork,
    position: Position,
    field: &str,
) -> Result<Vec<SnapPoint>, ApiError> {
    let snap_points = network.snap_position(position);
    if snap_points.is_empty() {
        return Err(build_too_far_error(field));
    }
    Ok(snap_points)
}

fn build_too_far_error(field: &str) -> ApiError {
    ApiError::InvalidField {
        code: ErrorCode::TooFarFromRoad,
        field: field.to_owned(),
        reason: format!("must be within {MAX_SNAP_DISTANCE_M} m of a reachable main road"),
    }
}

/// Joins consecutive stretches of the same route.
fn merge_stretches(path: Vec<Stretch>) -> Vec<Stretch> {
    let mut merged: Vec<Stretch> = Vec::new();
    for stretch in path {
        match merged.last_mut() {
            Some(previous) if previous.route_index == stretch.route_index => {
                previous.end_m = stretch.end_m;
                previous.access_m += stretch.access_m;
            }
            _ => merged.push(stretch),
        }
    }
    merged
}

fn build_leg(route: &NetworkRoute, stretch: &Stretch, now: DateTime<Utc>) -> RoutePlanLeg {
    let interior_indices = route
        .line
        .find_interior_indices(stretch.start_m, stretch.end_m);
    let mut polyline = vec![route.line.interpolate_point(stretch.start_m)];
    polyline.extend(&route.catalogue.polyline[interior_indices.clone()]);
    polyline.push(route.line.interpolate_point(stretch.end_m));

    let fraction = route.compute_fraction(stretch);
    let reading = route.get_fresh_reading(now);
    let delay_seconds = reading.map_or(0, Reading::delay_seconds);
    // The leg's two ends replace the route's points on either side of the interior.
    let segments = reading.map(|reading| {
        clip_segments(
            &reading.segments,
            interior_indices.start - 1,
            interior_indices.end,
        )
    });
    RoutePlanLeg {
        route_id: route.catalogue.id.clone(),
        current_min: convert_to_minutes(route.compute_travel_seconds(stretch, now)),
        delay_min: convert_to_minutes(f64::from(delay_seconds) * fraction),
        level: reading.map(Reading::level),
        length_m: (f64::from(route.catalogue.length_m) * fraction).round() as i32,
        polyline,
        segments: segments.unwrap_or_default(),
        is_closed: route.count_closures(stretch) > 0,
    }
}

/// The parts of `segments` from `first_index` to `last_index`, indexed from `first_index`.
fn clip_segments(segments: &[Segment], first_index: usize, last_index: usize) -> Vec<Segment> {
    segments
        .iter()
        .filter(|segment| segment.end_index > first_index && segment.start_index < last_index)
        .map(|segment| Segment {
            start_index: segment.start_index.saturating_sub(first_index),
            end_index: segment.end_index.min(last_index) - first_index,
            level: segment.level,
        })
        .collect()
}
