//! The injected clock, and conversions to Trabzon's local time.

use chrono::{DateTime, NaiveDate, NaiveDateTime, TimeDelta, Utc};
use chrono_tz::{Europe::Istanbul, Tz};

/// How far ahead of the server's clock a source's timestamp may be.
pub const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}

pub fn to_local_time(instant: DateTime<Utc>) -> DateTime<Tz> {
    instant.with_timezone(&Istanbul)
}

pub fn to_local_date(instant: DateTime<Utc>) -> NaiveDate {
    to_local_time(instant).date_naive()
}

/// Returns `None` when `local_time` does not exist in Europe/Istanbul.
pub fn from_local_time(local_time: NaiveDateTime) -> Option<DateTime<Utc>> {
    Some(local_time.and_local_timezone(Istanbul).earliest()?.to_utc())
}
