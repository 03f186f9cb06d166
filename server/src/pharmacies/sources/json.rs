use serde::Deserialize;

use crate::{
    feeds::{FeedDate, FeedDegrees, FeedText, FeedTime, Optional, parse_json_items},
    pharmacies::model::FeedPharmacy,
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonPharmacy {
    name: Optional<FeedText>,
    district: Optional<FeedText>,
    address: Optional<FeedText>,
    landmark: Optional<FeedText>,
    phone: Optional<FeedText>,
    lat: Optional<FeedDegrees>,
    lng: Optional<FeedDegrees>,
    duty_date: Optional<FeedDate>,
    duty_ends_at: Optional<FeedTime>,
}

/// An invalid item yields an empty pharmacy, so that the caller knows that the list is incomplete.
pub fn parse_pharmacies(body: &str) -> anyhow::Result<Vec<FeedPharmacy>> {
    Ok(parse_json_items(body)?
        .into_iter()
        .map(|Optional(item)| item.map(convert_pharmacy).unwrap_or_default())
        .collect())
}

fn convert_pharmacy(item: JsonPharmacy) -> FeedPharmacy {
    FeedPharmacy {
        name: item.name.into_text().unwrap_or_default(),
        district: item.district.into_text().unwrap_or_default(),
        address: item.address.into_text().unwrap_or_default(),
        landmark: item.landmark.into_text().unwrap_or_default(),
        phone: item.phone.into_text().unwrap_or_default(),
        lat: item.lat.0.map(|degrees| degrees.0),
        lng: item.lng.0.map(|degrees| degrees.0),
        duty_date: item.duty_date.0.map(|date| date.0),
        duty_ends_at: item.duty_ends_at.0.map(|time| time.0),
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn reads_a_coordinate_with_a_decimal_comma() {
        let pharmacies = parse_pharmacies(r#"[{"lat": "41,005"}]"#).unwrap();

        assert_eq!(pharmacies[0].lat, Some(41.005));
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
