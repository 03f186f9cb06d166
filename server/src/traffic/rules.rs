//! Congestion level, delay, trend and ordering. Durations are compared in whole seconds.

use std::cmp::Ordering;

use chrono::{DateTime, TimeDelta, Utc};

use super::model::{CongestionLevel, Reading, Trend};

const STALE_AFTER: TimeDelta = TimeDelta::minutes(10);
const MIN_TREND_CHANGE_SECONDS: i32 = 60;

pub fn classify_congestion(current_seconds: i32, normal_seconds: i32) -> CongestionLevel {
    // Integer percentages keep the boundaries exact: 1.15 has no binary representation.
    let (scaled_current, normal) = (i64::from(current_seconds) * 100, i64::from(normal_seconds));
    if scaled_current < normal * 115 {
        CongestionLevel::Free
    } else if scaled_current < normal * 150 {
        CongestionLevel::Moderate
    } else if scaled_current <= normal * 200 {
        CongestionLevel::Heavy
    } else {
        CongestionLevel::Jammed
    }
}

/// A change counts when it reaches both a minute and a tenth of the normal time.
pub(super) fn classify_trend(reading: &Reading, earlier_seconds: i32) -> Trend {
    let threshold_seconds = MIN_TREND_CHANGE_SECONDS.max(reading.normal_seconds / 10);
    match reading.current_seconds - earlier_seconds {
        change if change >= threshold_seconds => Trend::Rising,
        change if change <= -threshold_seconds => Trend::Falling,
        _ => Trend::Steady,
    }
}

/// Rounds to two decimals, which preserves whole seconds.
pub fn convert_to_minutes(seconds: impl Into<f64>) -> f64 {
    (seconds.into() / 60.0 * 100.0).round() / 100.0
}

impl Reading {
    pub fn level(&self) -> CongestionLevel {
        classify_congestion(self.current_seconds, self.normal_seconds)
    }

    pub fn delay_seconds(&self) -> i32 {
        (self.current_seconds - self.normal_seconds).max(0)
    }

    pub fn is_stale(&self, now: DateTime<Utc>) -> bool {
        now - self.measured_at > STALE_AFTER
    }

    fn ratio(&self) -> f64 {
        f64::from(self.current_seconds) / f64::from(self.normal_seconds)
    }
}

/// Fresh before stale, then the larger delay, then the larger ratio. No reading sorts last.
pub fn compare_worst_first(
    left: Option<&Reading>,
    right: Option<&Reading>,
    now: DateTime<Utc>,
) -> Ordering {
    let (Some(left), Some(right)) = (left, right) else {
        return left.is_none().cmp(&right.is_none());
    };
    left.is_stale(now)
        .cmp(&right.is_stale(now))
        .then(right.delay_seconds().cmp(&left.delay_seconds()))
        .then(right.ratio().total_cmp(&left.ratio()))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::{CongestionLevel::*, *};

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn build_reading(current_seconds: i32, normal_seconds: i32) -> Reading {
        Reading {
            route_id: String::new(),
            measured_at: NOW,
            current_seconds,
            normal_seconds,
            segments: Vec::new(),
        }
    }

    #[test]
    fn classifies_both_sides_of_each_level_boundary() {
        for (current_seconds, expected) in [
            (689, Free),
            (690, Moderate),
            (899, Moderate),
            (900, Heavy),
            (1200, Heavy),
            (1201, Jammed),
        ] {
            assert_eq!(
                classify_congestion(current_seconds, 600),
                expected,
                "{current_seconds}"
            );
        }
    }

    #[test]
    fn reports_no_delay_when_faster_than_normal() {
        assert_eq!(build_reading(500, 600).delay_seconds(), 0);
    }

    #[test]
    fn marks_a_reading_stale_only_after_ten_minutes() {
        let reading = build_reading(600, 600);

        assert!(!reading.is_stale(NOW + TimeDelta::seconds(600)));
        assert!(reading.is_stale(NOW + TimeDelta::seconds(601)));
    }

    #[test]
    fn classifies_the_trend_by_the_size_of_the_change() {
        for (earlier_seconds, expected) in [
            (840, Trend::Rising),
            (841, Trend::Steady),
            (959, Trend::Steady),
            (960, Trend::Falling),
        ] {
            assert_eq!(
                classify_trend(&build_reading(900, 600), earlier_seconds),
                expected
            );
        }
    }

    #[test]
    fn sorts_a_fresh_reading_before_a_stale_jam() {
        let stale_jam = Reading {
            measured_at: NOW - TimeDelta::hours(1),
            ..build_reading(2000, 600)
        };

        assert!(compare_worst_first(Some(&build_reading(600, 600)), Some(&stale_jam), NOW).is_lt());
    }

    #[test]
    fn sorts_equal_delays_by_ratio() {
        let (short_route, long_route) = (build_reading(480, 240), build_reading(840, 600));

        assert!(compare_worst_first(Some(&short_route), Some(&long_route), NOW).is_lt());
    }

    proptest! {
        #[test]
        fn never_lowers_the_level_for_a_longer_time(current in 1..20_000, increase in 0..20_000, normal in 1..5_000) {
            prop_assert!(classify_congestion(current, normal) <= classify_congestion(current + increase, normal));
        }
    }
}
