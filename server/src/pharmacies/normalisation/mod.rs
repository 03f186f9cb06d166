//! Validation and normalisation, which run once for all formats.

mod district;
mod landmark;
mod phone;
mod position;

use anyhow::{Context, ensure};
use sha2::{Digest, Sha256};
use unicode_normalization::UnicodeNormalization;

use self::{
    district::match_district, landmark::split_landmark, phone::normalise_phone,
    position::normalise_position,
};
use super::{
    duty_day::to_duty_interval,
    model::{FeedPharmacy, Pharmacy},
    turkish::{to_match_key, to_title_case},
};

const ID_BYTE_COUNT: usize = 8;

/// Fails only without a name or a duty date. Any other unusable field becomes empty or `None`.
pub fn normalise_pharmacy(
    item: &FeedPharmacy,
    district_names: &[String],
) -> anyhow::Result<Pharmacy> {
    let name = normalise_text(&item.name);
    ensure!(!name.is_empty(), "name is missing");
    let (duty_date, duty_day) = item
        .duty_date
        .and_then(|date| Some((date, to_duty_interval(date)?)))
        .with_context(|| format!("duty date of {name:?} is missing or unreadable"))?;

    let district = match_district(&item.district, district_names).unwrap_or(&item.district);
    let (address, landmark) = match item.landmark.as_str() {
        "" => split_landmark(&item.address),
        landmark => (item.address.as_str(), landmark),
    };
    let position = normalise_position(item.lat, item.lng);
    Ok(Pharmacy {
        id: compute_id([district, &name, address]),
        name,
        district: normalise_text(district),
        address: normalise_text(address),
        landmark: Some(normalise_text(landmark)).filter(|text| !text.is_empty()),
        phone: normalise_phone(&item.phone),
        lat: position.map(|position| position.lat),
        lng: position.map(|position| position.lng),
        duty_date,
        duty_ends_at: item
            .duty_ends_at
            .filter(|&ends_at| ends_at > duty_day.start)
            .unwrap_or(duty_day.end),
    })
}

fn normalise_text(text: &str) -> String {
    // Turkish letter case and order are defined for composed letters.
    let text: String = text.nfc().collect();
    let single_line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    to_title_case(single_line.trim_matches([' ', ',', '-']))
}

/// Equal for all spellings of `identity_fields`.
fn compute_id(identity_fields: [&str; 3]) -> String {
    let digest = Sha256::digest(identity_fields.map(to_match_key).join("/"));
    hex::encode(&digest[..ID_BYTE_COUNT])
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::feeds::parse_timestamp;

    fn build_item(name: &str, district: &str) -> FeedPharmacy {
        FeedPharmacy {
            name: name.to_owned(),
            district: district.to_owned(),
            duty_date: "2027-01-08".parse().ok(),
            ..FeedPharmacy::default()
        }
    }

    fn get_id(name: &str, district: &str) -> String {
        normalise_pharmacy(&build_item(name, district), &[])
            .unwrap()
            .id
    }

    #[test]
    fn gives_every_spelling_of_a_pharmacy_the_same_id() {
        assert_eq!(
            get_id("IŞIK  ECZANESI", "OF"),
            get_id("Işık Eczanesi", "Of")
        );
    }

    #[test]
    fn distinguishes_equal_names_in_different_districts() {
        assert_ne!(get_id("Işık", "Of"), get_id("Işık", "Tonya"));
    }

    #[test]
    fn composes_letters_with_their_combining_marks() {
        let item = build_item("I\u{307}PEKC\u{327}I\u{307}", "Of");

        assert_eq!(normalise_pharmacy(&item, &[]).unwrap().name, "İpekçi");
    }

    #[test]
    fn rejects_a_blank_name() {
        assert!(normalise_pharmacy(&build_item(" ", "Of"), &[]).is_err());
    }

    #[test]
    fn ignores_a_duty_end_that_is_not_after_the_start_of_the_day() {
        let item = FeedPharmacy {
            duty_ends_at: parse_timestamp("2027-01-08T08:00").ok(),
            ..build_item("Işık", "Of")
        };

        let pharmacy = normalise_pharmacy(&item, &[]).unwrap();

        assert_eq!(
            pharmacy.duty_ends_at,
            parse_timestamp("2027-01-09T08:00").unwrap()
        );
    }
}
