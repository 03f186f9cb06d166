use chrono::{Datelike, NaiveDate};
use serde::Deserialize;
use serde_json::Value;

use crate::{
    clock::to_local_date,
    feeds::{FeedText, parse_json_items, parse_timestamp},
    pharmacies::model::FeedPharmacy,
};

pub fn parse_pharmacies(body: &str) -> anyhow::Result<Vec<FeedPharmacy>> {
    Ok(parse_json_items(body)?.iter().map(parse_item).collect())
}

/// Reads each field separately, so that a value of the wrong type does not discard the pharmacy.
fn parse_item(item: &Value) -> FeedPharmacy {
    let read_text = |field: &str| {
        FeedText::deserialize(&item[field]).map_or_else(|_| String::new(), |text| text.0)
    };
    // A coordinate has no thousands separator, so its comma is a decimal separator.
    let read_degrees = |field| read_text(field).replace(',', ".").parse().ok();
    FeedPharmacy {
        name: read_text("name"),
        district: read_text("district"),
        address: read_text("address"),
        landmark: read_text("landmark"),
        phone: read_text("phone"),
        lat: read_degrees("lat"),
        lng: read_degrees("lng"),
        duty_date: parse_date(&read_text("dutyDate")),
        duty_ends_at: parse_timestamp(&read_text("dutyEndsAt")).ok(),
    }
}

/// Also accepts a timestamp, which is how many serialisers write a date.
fn parse_date(text: &str) -> Option<NaiveDate> {
    ["%F", "%d.%m.%Y"]
        .into_iter()
        .find_map(|format| NaiveDate::parse_from_str(text, format).ok())
        // `%Y` reads a two-digit year as a year of the first century.
        .filter(|date| date.year() >= 2000)
        .or_else(|| parse_timestamp(text).ok().map(to_local_date))
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn reads_every_date_spelling_as_the_same_date() {
        for text in [
            "2027-01-08",
            "08.01.2027",
            "2027-01-08T00:00:00Z",
            "2027-01-07T21:00:00Z",
        ] {
            assert_eq!(
                parse_date(text),
                NaiveDate::from_ymd_opt(2027, 1, 8),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_an_ambiguous_date() {
        for text in ["01/08/2027", "08.01.27"] {
            assert_eq!(parse_date(text), None, "{text}");
        }
    }

    #[test]
    fn reads_a_coordinate_with_a_decimal_comma() {
        assert_eq!(parse_item(&json!({ "lat": "41,005" })).lat, Some(41.005));
    }

    #[test]
    fn keeps_an_item_whose_optional_fields_have_the_wrong_type() {
        let body = json!([{ "name": "Liman", "phone": false, "lat": {}, "dutyEndsAt": [] }]);

        assert_eq!(
            parse_pharmacies(&body.to_string()).unwrap()[0].name,
            "Liman"
        );
    }
}
