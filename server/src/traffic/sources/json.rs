use serde::Deserialize;

use super::SourceReading;
use crate::{
    feeds::{FeedNumber, FeedText, FeedTime, Keyword, Optional, parse_json_items},
    traffic::{CongestionLevel, Segment},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonReading {
    id: FeedText,
    current_min: FeedNumber,
    updated_at: FeedTime,
    normal_min: Optional<FeedNumber>,
    segments: Optional<Vec<Optional<JsonSegment>>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonSegment {
    start_index: FeedNumber,
    end_index: FeedNumber,
    level: Keyword<CongestionLevel>,
}

pub fn parse_readings(body: &str) -> anyhow::Result<Vec<SourceReading>> {
    Ok(parse_json_items(body)?
        .into_iter()
        .map(convert_reading)
        .collect())
}

fn convert_reading(item: JsonReading) -> SourceReading {
    let segments = item.segments.0.unwrap_or_default().into_iter();
    SourceReading {
        route_id: item.id.0,
        measured_at: item.updated_at.0,
        current_seconds: item.current_min.0 * 60.0,
        normal_seconds: item.normal_min.into_f64().map(|minutes| minutes * 60.0),
        segments: segments
            .filter_map(|segment| convert_segment(segment.0?))
            .collect(),
    }
}

fn convert_segment(segment: JsonSegment) -> Option<Segment> {
    Some(Segment {
        start_index: convert_to_index(segment.start_index)?,
        end_index: convert_to_index(segment.end_index)?,
        level: segment.level.0,
    })
}

fn convert_to_index(FeedNumber(number): FeedNumber) -> Option<usize> {
    (number >= 0.0 && number.fract() == 0.0).then_some(number as usize)
}
