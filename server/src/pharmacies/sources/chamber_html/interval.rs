//! Reads a card's duty interval, and derives duty dates from the intervals of a page.

use std::{cmp::Reverse, collections::HashMap, ops::Range};

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};

use crate::{
    clock::from_local_time,
    feeds::parse_date,
    pharmacies::duty_day::{to_duty_date, to_duty_interval},
};

pub type Interval = Range<DateTime<Utc>>;

/// Parses `28.10.2026 18:00 - 29.10.2026 08:00 arası nöbetçidir.`
pub fn parse_interval(text: &str) -> Option<Interval> {
    let mut tokens = text
        .split(|character| !matches!(character, '0'..='9' | '.' | ':'))
        .filter(|token| token.starts_with(char::is_numeric));
    let start = parse_local_time(tokens.next()?, tokens.next()?)?;
    let mut end = parse_local_time(tokens.next()?, tokens.next()?)?;
    // An end at or after midnight can be written with the start's date.
    if end <= start {
        end += TimeDelta::days(1);
    }
    (start < end).then_some(start..end)
}

fn parse_local_time(date_text: &str, time_text: &str) -> Option<DateTime<Utc>> {
    let date = parse_date(date_text)?;
    from_local_time(match time_text {
        "24:00" => date.succ_opt()?.and_time(NaiveTime::MIN),
        _ => date.and_time(time_text.replace('.', ":").parse().ok()?),
    })
}

/// Uses the midpoint, because a duty can start before 08:00 or end after it.
fn to_main_duty_date(interval: &Interval) -> NaiveDate {
    to_duty_date(interval.start + (interval.end - interval.start) / 2)
}

/// The most frequent duty date of `intervals`, and the earliest of equally frequent ones.
pub fn find_page_date<'a>(intervals: impl Iterator<Item = &'a Interval>) -> Option<NaiveDate> {
    let mut card_counts: HashMap<_, usize> = HashMap::new();
    for interval in intervals {
        *card_counts.entry(to_main_duty_date(interval)).or_default() += 1;
    }
    card_counts
        .into_iter()
        .max_by_key(|&(date, card_count)| (card_count, Reverse(date)))
        .map(|(date, _)| date)
}

/// A card belongs to `page_date` unless its `interval` is entirely outside that duty day.
pub fn assign_duty_date(interval: Option<&Interval>, page_date: NaiveDate) -> NaiveDate {
    match interval.zip(to_duty_interval(page_date)) {
        Some((interval, day)) if interval.end <= day.start || interval.start >= day.end => {
            to_main_duty_date(interval)
        }
        _ => page_date,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::feeds::parse_timestamp;

    const PAGE_DATE: &str = "2027-01-08";

    fn format_assigned_date(text: &str) -> String {
        assign_duty_date(parse_interval(text).as_ref(), PAGE_DATE.parse().unwrap()).to_string()
    }

    #[test]
    fn reads_every_spelling_of_an_end_at_midnight() {
        let expected = parse_timestamp("2027-01-09T00:00").unwrap();

        for text in [
            "08.01.2027 18:00 - 09.01.2027 00:00 arası nöbetçidir.",
            "Nöbet: 8.1.2027\u{a0}18.00–9.1.2027 00.00",
            "08.01.2027 18:00:00 / 09.01.2027 00:00:00",
            "08.01.2027 18:00 - 08.01.2027 24:00",
            "08.01.2027 18:00 - 08.01.2027 00:00",
        ] {
            assert_eq!(parse_interval(text).unwrap().end, expected, "{text}");
        }
    }

    #[test]
    fn assigns_a_duty_that_starts_after_midnight_to_the_page_date() {
        assert_eq!(
            format_assigned_date("09.01.2027 00:00 - 09.01.2027 08:00"),
            PAGE_DATE
        );
    }

    #[test]
    fn assigns_a_duty_of_several_days_to_the_page_date() {
        assert_eq!(
            format_assigned_date("04.01.2027 08:00 - 11.01.2027 08:00"),
            PAGE_DATE
        );
    }

    #[test]
    fn keeps_the_date_of_a_card_from_the_previous_day() {
        assert_eq!(
            format_assigned_date("07.01.2027 18:00 - 08.01.2027 08:00"),
            "2027-01-07"
        );
    }
}
