use serde::Deserialize;

use super::SourceReading;
use crate::{
    feeds::{FeedNumber, FeedText, FeedTime, Keyword, parse_json_items},
    traffic::{CongestionLevel, Segment},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonReading {
    id: FeedText,
    current_min: FeedNumber,
    updated_at: FeedTime,
    normal_min: Option<FeedNumber>,
    segments: Option<Vec<JsonSegment>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonSegment {
    start_index: usize,
    end_index: usize,
    level: Keyword<CongestionLevel>,
}

pub fn parse_readings(body: &str) -> anyhow::Result<Vec<SourceReading>> {
    Ok(parse_json_items(body)?
        .into_iter()
        .map(convert_reading)
        .collect())
}

fn convert_reading(item: JsonReading) -> SourceReading {
    let segments = item.segments.into_iter().flatten().map(|segment| Segment {
        start_index: segment.start_index,
        end_index: segment.end_index,
        level: segment.level.0,
    });
    SourceReading {
        route_id: item.id.0,
        measured_at: item.updated_at.0,
        current_seconds: item.current_min.0 * 60.0,
        normal_seconds: item.normal_min.map(|minutes| minutes.0 * 60.0),
        segments: segments.collect(),
    }
}
