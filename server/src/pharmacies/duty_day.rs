//! Duty day D runs from 08:00 on D to 08:00 on D+1, local time.

use std::ops::{Range, RangeInclusive};

use chrono::{DateTime, Days, NaiveDate, TimeDelta, Utc};

use crate::clock::{from_local_time, to_local_date};

const SWITCH_HOUR: u32 = 8;
/// A source may publish a month's rota in advance.
const MAX_DAYS_AHEAD: Days = Days::new(31);

pub fn to_duty_date(instant: DateTime<Utc>) -> NaiveDate {
    to_local_date(instant - TimeDelta::hours(SWITCH_HOUR.into()))
}

/// Returns `None` when `duty_date` is at the limit of the calendar.
pub fn to_duty_interval(duty_date: NaiveDate) -> Option<Range<DateTime<Utc>>> {
    let to_switch_time = |date: NaiveDate| from_local_time(date.and_hms_opt(SWITCH_HOUR, 0, 0)?);
    Some(to_switch_time(duty_date)?..to_switch_time(duty_date.succ_opt()?)?)
}

pub fn get_previous_duty_date(now: DateTime<Utc>) -> NaiveDate {
    to_duty_date(now) - Days::new(1)
}

/// The duty dates whose lists are stored.
pub fn get_retained_dates(now: DateTime<Utc>) -> RangeInclusive<NaiveDate> {
    get_previous_duty_date(now)..=to_duty_date(now) + MAX_DAYS_AHEAD
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::feeds::parse_timestamp;

    fn format_duty_date(local_time: &str) -> String {
        to_duty_date(parse_timestamp(local_time).unwrap()).to_string()
    }

    #[test]
    fn assigns_07_59_to_the_previous_date() {
        assert_eq!(format_duty_date("2027-01-01T07:59:59"), "2026-12-31");
    }

    #[test]
    fn assigns_08_00_to_the_same_date() {
        assert_eq!(format_duty_date("2027-01-01T08:00:00"), "2027-01-01");
    }

    proptest! {
        #[test]
        fn every_instant_is_inside_its_duty_day(seconds in 1_700_000_000..2_500_000_000_i64) {
            let instant = DateTime::from_timestamp(seconds, 0).unwrap();

            prop_assert!(to_duty_interval(to_duty_date(instant)).unwrap().contains(&instant));
        }
    }
}
