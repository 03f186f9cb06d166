//! Travel times from DATEX II measured or elaborated data, versions 2 and 3.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use roxmltree::Node;

use super::SourceReading;
use crate::{
    config::LocationMapping,
    feeds::{
        collect_valid_items,
        datex::{
            find_child, find_descendant, find_text, find_timestamp, get_type_name, has_name,
            parse_publication,
        },
    },
};

const RECORD_NAMES: [&str; 3] = ["siteMeasurements", "elaboratedData", "physicalQuantity"];
const LOCATION_NAMES: [&str; 2] = ["measurementSiteReference", "predefinedLocationReference"];

pub fn parse_readings(
    body: &str,
    mappings: &[LocationMapping],
) -> anyhow::Result<Vec<SourceReading>> {
    let document = parse_publication(body)?;
    let root = document.root();
    let default_time = find_timestamp(root, "timeDefault")
        .or_else(|| find_timestamp(root, "publicationTime"))
        .context("publicationTime is empty")??;
    let travel_times = root.descendants().filter(|node| {
        has_name(*node, &["basicData"]) && get_type_name(*node) == Some("TravelTimeData")
    });
    collect_valid_items(
        travel_times.map(|basic_data| parse_reading(basic_data, default_time, mappings)),
    )
}

fn parse_reading(
    basic_data: Node,
    default_time: DateTime<Utc>,
    mappings: &[LocationMapping],
) -> anyhow::Result<SourceReading> {
    // Version 3 nests `physicalQuantity` in `siteMeasurements`; the outermost one has the location.
    let record = basic_data
        .ancestors()
        .filter(|node| has_name(*node, &RECORD_NAMES))
        .last()
        .context("basicData is outside a record")?;
    let location_id = find_descendant(record, &LOCATION_NAMES)
        .and_then(|node| node.attribute("id"))
        .context("record has no location id")?
        .trim();
    let mapping = mappings
        .iter()
        .find(|mapping| mapping.supplier_id.eq_ignore_ascii_case(location_id));
    let measured_at = find_timestamp(basic_data, "measurementOrCalculationTime")
        .or_else(|| find_timestamp(record, "measurementTimeDefault"));
    Ok(SourceReading {
        route_id: mapping
            .map_or(location_id, |mapping| &mapping.route_id)
            .to_owned(),
        measured_at: measured_at.unwrap_or(Ok(default_time))?,
        current_seconds: parse_duration(basic_data, "travelTime")
            .with_context(|| format!("location {location_id:?}"))?,
        normal_seconds: parse_duration(basic_data, "freeFlowTravelTime").ok(),
        segments: Vec::new(),
    })
}

/// Reads a direct child only: an extension can hold a second `travelTime`, a reference value.
fn parse_duration(basic_data: Node, name: &str) -> anyhow::Result<f64> {
    let element = find_child(basic_data, name).with_context(|| format!("{name} is missing"))?;
    let data_error =
        find_child(element, "dataError").or_else(|| find_child(basic_data, "dataError"));
    let error_flag = data_error.and_then(|node| node.text()).unwrap_or_default();
    ensure!(
        matches!(
            error_flag.trim().to_lowercase().as_str(),
            "" | "false" | "0"
        ),
        "{name} has dataError"
    );
    let duration = find_text(element, "duration").unwrap_or_default();
    duration
        .parse()
        .with_context(|| format!("{name}/duration must be a number, got {duration:?}"))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::feeds::parse_timestamp;

    const VERSION_2: &str = include_str!("../../../tests/fixtures/traffic-datex-v2.xml");
    const VERSION_3: &str = include_str!("../../../tests/fixtures/traffic-datex-v3.xml");

    fn parse_first_reading(body: &str) -> SourceReading {
        parse_readings(body, &[]).unwrap().remove(0)
    }

    #[test]
    fn ignores_the_travel_time_in_an_extension() {
        assert_eq!(parse_first_reading(VERSION_2).current_seconds, 1080.0);
    }

    #[test]
    fn reads_the_free_flow_time() {
        assert_eq!(parse_first_reading(VERSION_2).normal_seconds, Some(540.0));
    }

    #[test]
    fn skips_a_record_with_a_data_error() {
        assert_eq!(parse_readings(VERSION_2, &[]).unwrap().len(), 1);
    }

    #[test]
    fn reads_a_data_error_in_any_letter_case() {
        let body = VERSION_2.replace(">true<", ">True<");

        assert_eq!(parse_readings(&body, &[]).unwrap().len(), 1);
    }

    #[test]
    fn uses_the_default_time_for_a_record_without_a_timestamp() {
        assert_eq!(
            parse_first_reading(VERSION_2).measured_at,
            parse_timestamp("2027-01-08T14:40Z").unwrap()
        );
    }

    #[test]
    fn reads_the_nested_timestamp_of_version_3() {
        assert_eq!(
            parse_first_reading(VERSION_3).measured_at,
            parse_timestamp("2027-01-08T14:39Z").unwrap()
        );
    }

    #[test]
    fn maps_a_supplier_id_to_a_route_id() {
        let mapping = LocationMapping {
            supplier_id: "TR61-007".into(),
            route_id: "tanjant-eastbound".into(),
        };

        assert_eq!(
            parse_readings(VERSION_3, &[mapping]).unwrap()[0].route_id,
            "tanjant-eastbound"
        );
    }

    #[test]
    fn rejects_xml_that_is_not_a_publication() {
        assert!(parse_readings("<html><body>Maintenance</body></html>", &[]).is_err());
    }

    #[test]
    fn rejects_deeply_nested_xml() {
        let body = "<a>".repeat(200_000) + &"</a>".repeat(200_000);

        assert!(parse_readings(&body, &[]).is_err());
    }

    proptest! {
        #[test]
        fn never_adds_a_reading_when_the_document_is_corrupted(index in 0..VERSION_3.len(), text in ".{0,12}") {
            let mut body = VERSION_3.to_owned();
            body.insert_str(index, &text);

            prop_assert!(parse_readings(&body, &[]).unwrap_or_default().len() <= 1);
        }
    }
}
