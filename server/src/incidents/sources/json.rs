use serde::Deserialize;

use crate::{
    feeds::{FeedDegrees, FeedText, FeedTime, Keyword, parse_json_items},
    geometry::Position,
    incidents::model::{FeedIncident, IncidentType},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonIncident {
    id: FeedText,
    #[serde(rename = "type")]
    incident_type: Keyword<IncidentType>,
    lat: FeedDegrees,
    lng: FeedDegrees,
    reported_at: FeedTime,
}

pub fn parse_incidents(body: &str) -> anyhow::Result<Vec<FeedIncident>> {
    let incidents = parse_json_items(body)?
        .into_iter()
        .map(|item: JsonIncident| FeedIncident {
            feed_id: item.id.0,
            incident_type: item.incident_type.0,
            position: Position {
                lat: item.lat.0,
                lng: item.lng.0,
            },
            reported_at: item.reported_at.0,
        });
    Ok(incidents.collect())
}
