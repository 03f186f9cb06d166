//! Validates and normalises source readings, once for all formats.

use anyhow::Context;
use chrono::{DateTime, Utc};

use super::{
    model::{CatalogueRoute, CongestionLevel, Reading, Segment},
    rules::classify_congestion,
    sources::SourceReading,
};
use crate::feeds::reject_future_timestamp;

const MAX_SPEED_METRES_PER_SECOND: f64 = 200.0 / 3.6;
const MAX_DURATION_SECONDS: f64 = 6.0 * 3600.0;

pub fn validate_reading(
    source: SourceReading,
    catalogue: &[CatalogueRoute],
    now: DateTime<Utc>,
) -> anyhow::Result<Reading> {
    let route = catalogue
        .iter()
        .find(|route| route.id.eq_ignore_ascii_case(&source.route_id))
        .with_context(|| format!("unknown route id {:?}", source.route_id))?;
    reject_future_timestamp(&route.id, source.measured_at, now)?;
    let current_seconds = validate_duration(source.current_seconds, route).with_context(|| {
        format!(
            "{}: impossible travel time of {} s",
            route.id, source.current_seconds
        )
    })?;
    let normal_seconds = source
        .normal_seconds
        .and_then(|seconds| validate_duration(seconds, route))
        .unwrap_or(route.normal_seconds);
    let route_level = classify_congestion(current_seconds, normal_seconds);
    Ok(Reading {
        route_id: route.id.clone(),
        measured_at: source.measured_at,
        current_seconds,
        normal_seconds,
        segments: normalise_segments(source.segments, route.polyline.len() - 1, route_level),
    })
}

/// Returns whole seconds, or `None` for a sentinel or a physically impossible duration.
fn validate_duration(seconds: f64, route: &CatalogueRoute) -> Option<i32> {
    let min_seconds = f64::from(route.length_m) / MAX_SPEED_METRES_PER_SECOND;
    (min_seconds..=MAX_DURATION_SECONDS)
        .contains(&seconds)
        .then_some(seconds.round() as i32)
}

/// Drops empty, overlapping and out-of-range segments, and fills the gaps with `route_level`.
fn normalise_segments(
    mut segments: Vec<Segment>,
    last_index: usize,
    route_level: CongestionLevel,
) -> Vec<Segment> {
    let fill_gap = |start_index, end_index| {
        (start_index < end_index).then_some(Segment {
            start_index,
            end_index,
            level: route_level,
        })
    };
    segments.sort_by_key(|segment| segment.start_index);

    let mut normalised = Vec::new();
    let mut next_index = 0;
    for segment in segments {
        if (next_index..segment.end_index).contains(&segment.start_index)
            && segment.end_index <= last_index
        {
            normalised.extend(fill_gap(next_index, segment.start_index));
            normalised.push(segment);
            next_index = segment.end_index;
        }
    }
    normalised.extend(fill_gap(next_index, last_index));
    normalised
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::{CongestionLevel::*, *};

    fn build_segment(start_index: usize, end_index: usize, level: CongestionLevel) -> Segment {
        Segment {
            start_index,
            end_index,
            level,
        }
    }

    #[test]
    fn fills_gaps_with_the_route_level() {
        let segments = normalise_segments(vec![build_segment(2, 5, Jammed)], 9, Moderate);

        assert_eq!(
            segments,
            [
                build_segment(0, 2, Moderate),
                build_segment(2, 5, Jammed),
                build_segment(5, 9, Moderate)
            ]
        );
    }

    #[test]
    fn drops_a_segment_that_ends_past_the_polyline() {
        assert_eq!(
            normalise_segments(vec![build_segment(2, 10, Jammed)], 9, Free),
            [build_segment(0, 9, Free)]
        );
    }

    proptest! {
        #[test]
        fn covers_each_polyline_edge_exactly_once(ranges in prop::collection::vec((0..30_usize, 0..30_usize), 0..8)) {
            let segments = ranges.into_iter().map(|(start, end)| build_segment(start, end, Heavy)).collect();

            let normalised = normalise_segments(segments, 20, Free);

            prop_assert!(normalised.iter().flat_map(|segment| segment.start_index..segment.end_index).eq(0..20));
        }
    }
}
