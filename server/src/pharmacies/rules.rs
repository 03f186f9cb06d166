use std::collections::BTreeMap;

use chrono::{NaiveDate, TimeDelta};

use super::{
    model::Pharmacy,
    turkish::{to_match_key, to_sort_key},
};

/// How long reads that look incomplete must omit a pharmacy before it is removed.
/// At the default interval, the third such read removes it.
pub const REMOVAL_DELAY: TimeDelta = TimeDelta::minutes(45);
/// A loss up to this count is a correction, however short the stored list is.
const MAX_CORRECTION_COUNT: usize = 2;

/// Groups `pharmacies` into one list per duty date, and merges repeated rows.
pub fn group_by_duty_date(pharmacies: Vec<Pharmacy>) -> BTreeMap<NaiveDate, Vec<Pharmacy>> {
    let mut unique_rows = BTreeMap::new();
    for pharmacy in pharmacies {
        unique_rows
            .entry((pharmacy.duty_date, pharmacy.id.clone()))
            .and_modify(|row| merge_repeated_row(row, &pharmacy))
            .or_insert(pharmacy);
    }
    let mut lists: BTreeMap<_, Vec<_>> = BTreeMap::new();
    for pharmacy in unique_rows.into_values() {
        lists.entry(pharmacy.duty_date).or_default().push(pharmacy);
    }
    lists
}

fn merge_repeated_row(row: &mut Pharmacy, repetition: &Pharmacy) {
    fill_optional_fields(row, repetition);
    row.duty_ends_at = row.duty_ends_at.max(repetition.duty_ends_at);
}

fn fill_optional_fields(row: &mut Pharmacy, fallback: &Pharmacy) {
    row.landmark = row.landmark.take().or(fallback.landmark.clone());
    row.phone = row.phone.take().or(fallback.phone.clone());
    row.lat = row.lat.or(fallback.lat);
    row.lng = row.lng.or(fallback.lng);
}

/// Detects a well-formed response that is truncated or restructured: `listed` has lost more than
/// half of the rows of `stored`, or more than half of the values of one field.
pub fn is_partial_list(listed: &[Pharmacy], stored: &[Pharmacy]) -> bool {
    let presence_checks: [fn(&&Pharmacy) -> bool; 5] = [
        |pharmacy| !pharmacy.name.is_empty(),
        |pharmacy| !pharmacy.district.is_empty(),
        |pharmacy| !pharmacy.address.is_empty(),
        |pharmacy| pharmacy.phone.is_some(),
        |pharmacy| pharmacy.lat.is_some(),
    ];
    presence_checks.into_iter().any(|has_value| {
        let stored_count = stored.iter().filter(has_value).count();
        let lost_count = stored_count.saturating_sub(listed.iter().filter(has_value).count());
        lost_count > MAX_CORRECTION_COUNT && lost_count > stored_count / 2
    })
}

/// Completes each row of `listed` that matches exactly one row of `stored`.
pub fn restore_missing_values(listed: &mut [Pharmacy], stored: &[Pharmacy]) {
    for row in listed {
        let matches: Vec<_> = stored
            .iter()
            .filter(|stored_row| is_same_pharmacy(row, stored_row))
            .collect();
        if let [stored_row] = matches[..] {
            row.id = stored_row.id.clone();
            row.district = stored_row.district.clone();
            row.address = stored_row.address.clone();
            fill_optional_fields(row, stored_row);
        }
    }
}

/// An empty field of `row` matches any stored value.
fn is_same_pharmacy(row: &Pharmacy, stored: &Pharmacy) -> bool {
    let is_compatible = |text: &str, stored_text: &str| {
        text.is_empty() || to_match_key(text) == to_match_key(stored_text)
    };
    // Without a district field, the parser cannot remove the district's line from an address.
    let prefixed_address = format!("{} {}", stored.district, stored.address);
    is_compatible(&row.name, &stored.name)
        && is_compatible(&row.district, &stored.district)
        && (is_compatible(&row.address, &stored.address)
            || is_compatible(&row.address, &prefixed_address))
}

pub fn sort_by_district(pharmacies: &mut [Pharmacy]) {
    pharmacies.sort_by_cached_key(|pharmacy| {
        (
            pharmacy.district.is_empty(),
            to_sort_key(&pharmacy.district),
            to_sort_key(&pharmacy.name),
        )
    });
}

#[cfg(test)]
mod tests {
    use chrono::DateTime;

    use super::*;

    fn build_list(row_count: usize, phone: Option<&str>) -> Vec<Pharmacy> {
        let pharmacy = Pharmacy {
            name: "Liman Eczanesi".to_owned(),
            phone: phone.map(str::to_owned),
            ..Pharmacy::default()
        };
        vec![pharmacy; row_count]
    }

    #[test]
    fn completes_a_row_from_its_repetition() {
        let repetition = Pharmacy {
            phone: Some("+904622280000".to_owned()),
            duty_ends_at: DateTime::UNIX_EPOCH + TimeDelta::hours(1),
            ..Pharmacy::default()
        };

        let lists = group_by_duty_date(vec![Pharmacy::default(), repetition.clone()]);

        assert_eq!(lists[&NaiveDate::default()], [repetition]);
    }

    #[test]
    fn accepts_a_list_with_half_of_the_stored_rows() {
        assert!(!is_partial_list(
            &build_list(10, None),
            &build_list(20, None)
        ));
    }

    #[test]
    fn detects_the_loss_of_most_rows() {
        assert!(is_partial_list(&build_list(9, None), &build_list(20, None)));
    }

    #[test]
    fn detects_the_loss_of_a_field() {
        let stored = build_list(20, Some("+904622280000"));

        assert!(is_partial_list(&build_list(20, None), &stored));
    }
}
