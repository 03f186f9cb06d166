//! Incidents from a DATEX II situation publication, versions 2 and 3.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use roxmltree::Node;

use crate::{
    feeds::{
        collect_valid_items,
        datex::{
            find_descendant, find_text, find_timestamp, get_type_name, has_name, parse_publication,
        },
        parse_degrees,
    },
    geometry::Position,
    incidents::model::{FeedIncident, IncidentType},
};

const POSITION_NAMES: [&str; 3] = [
    "locationForDisplay",
    "coordinatesForDisplay",
    "pointCoordinates",
];

pub fn parse_incidents(body: &str, now: DateTime<Utc>) -> anyhow::Result<Vec<FeedIncident>> {
    let document = parse_publication(body)?;
    // Another kind of publication has no records, and would end every stored incident.
    let publication_type = find_descendant(document.root(), &["publicationTime"])
        .and_then(|node| get_type_name(node.parent()?));
    ensure!(
        matches!(publication_type, None | Some("SituationPublication")),
        "expected a SituationPublication, got {publication_type:?}"
    );

    let records = document
        .descendants()
        .filter(|node| has_name(*node, &["situationRecord"]));
    let incidents = collect_valid_items(records.map(|record| parse_record(record, now)))?;
    Ok(incidents.into_iter().flatten().collect())
}

/// Returns `None` for a record of another type, without a position, or not in effect at `now`.
fn parse_record(record: Node, now: DateTime<Utc>) -> anyhow::Result<Option<FeedIncident>> {
    let coordinates = find_descendant(record, &POSITION_NAMES);
    let (Some(incident_type), Some(coordinates)) = (classify_record(record), coordinates) else {
        return Ok(None);
    };
    let starts_at = find_timestamp(record, "overallStartTime")
        .or_else(|| find_timestamp(record, "situationRecordCreationTime"))
        .context("overallStartTime is missing")??;
    let ends_at = find_timestamp(record, "overallEndTime").transpose()?;
    let is_suspended = find_text(record, "validityStatus") == Some("suspended");
    if is_suspended || starts_at > now || ends_at.is_some_and(|ends_at| ends_at <= now) {
        return Ok(None);
    }
    let feed_id = record
        .attribute("id")
        .context("situationRecord has no id")?;
    Ok(Some(FeedIncident {
        feed_id: feed_id.to_owned(),
        incident_type,
        position: parse_position(coordinates)?,
        reported_at: starts_at,
    }))
}

fn classify_record(record: Node) -> Option<IncidentType> {
    let management_type = find_text(record, "roadOrCarriagewayOrLaneManagementType");
    match (get_type_name(record)?, management_type) {
        ("Accident", _) => Some(IncidentType::Accident),
        (_, Some("roadClosed" | "carriagewayClosures")) => Some(IncidentType::Closure),
        ("MaintenanceWorks" | "ConstructionWorks", _) => Some(IncidentType::Works),
        _ => None,
    }
}

fn parse_position(coordinates: Node) -> anyhow::Result<Position> {
    let parse_coordinate = |name: &'static str| {
        parse_degrees(find_text(coordinates, name).unwrap_or_default()).context(name)
    };
    Ok(Position {
        lat: parse_coordinate("latitude")?,
        lng: parse_coordinate("longitude")?,
    })
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::feeds::parse_timestamp;

    const SITUATIONS: &str = include_str!("../../../tests/fixtures/incidents-datex.xml");
    const TRAVEL_TIMES: &str = include_str!("../../../tests/fixtures/traffic-datex-v2.xml");

    fn parse_at(body: &str, local_time: &str) -> anyhow::Result<Vec<FeedIncident>> {
        parse_incidents(body, parse_timestamp(&format!("2027-01-08T{local_time}"))?)
    }

    fn is_listed_at(feed_id: &str, local_time: &str) -> bool {
        parse_at(SITUATIONS, local_time)
            .unwrap()
            .iter()
            .any(|incident| incident.feed_id == feed_id)
    }

    #[test]
    fn reads_only_accidents_closures_and_works() {
        let types: Vec<_> = parse_at(SITUATIONS, "17:42")
            .unwrap()
            .iter()
            .map(|incident| incident.incident_type)
            .collect();

        assert_eq!(
            types,
            [
                IncidentType::Accident,
                IncidentType::Closure,
                IncidentType::Works
            ]
        );
    }

    #[test]
    fn skips_a_suspended_record() {
        assert!(!is_listed_at("suspended", "17:42"));
    }

    #[test]
    fn skips_a_record_before_its_start() {
        assert!(!is_listed_at("accident", "17:29"));
    }

    #[test]
    fn skips_a_record_after_its_end() {
        assert!(!is_listed_at("closure", "19:01"));
    }

    #[test]
    fn reads_a_coordinate_with_a_decimal_comma() {
        let incidents = parse_at(&SITUATIONS.replace("41.0117", "41,0117"), "17:42").unwrap();

        assert_eq!(incidents[0].position.lat, 41.0117);
    }

    #[test]
    fn rejects_another_kind_of_publication() {
        assert!(parse_at(TRAVEL_TIMES, "17:42").is_err());
    }

    proptest! {
        #[test]
        fn rejects_a_truncated_document(length in 0..SITUATIONS.trim_end().len()) {
            prop_assert!(parse_at(&SITUATIONS[..length], "17:42").is_err());
        }
    }
}
