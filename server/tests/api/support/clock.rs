use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use yoroz_server::{clock::Clock, feeds::parse_timestamp};

/// A Friday evening, in local time.
pub const START_TIME: &str = "2027-01-08T17:42";

/// A clock that moves only when the test moves it.
pub struct ManualClock(Mutex<DateTime<Utc>>);

impl ManualClock {
    pub fn new() -> Self {
        Self(Mutex::new(parse_timestamp(START_TIME).unwrap()))
    }

    pub fn set_time(&self, local_time: &str) {
        *self.0.lock().unwrap() = parse_timestamp(local_time).unwrap();
    }

    pub fn advance_by(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for ManualClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
