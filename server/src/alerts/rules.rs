//! Thresholds, limits and time windows. Quiet hours are the SQL function `is_quiet_time`.

use chrono::{DateTime, TimeDelta, Utc};

use super::settings::{Entitlement, Sensitivity};
use crate::traffic::{CongestionLevel, Reading};

pub const FREE_ROUTE_LIMIT: i32 = 2;
/// The minimum time between two alerts for one device and route.
pub const REPEAT_INTERVAL: TimeDelta = TimeDelta::minutes(30);
/// A route alert, summary or reminder is dropped when it is later than this.
pub const MAX_LATENESS: TimeDelta = TimeDelta::minutes(15);

const HIGH_SENSITIVITY_DELAY_SECONDS: i32 = 5 * 60;
/// A subscription renews while the app is closed, so the reported expiry can be out of date.
const RENEWAL_GRACE_PERIOD: TimeDelta = TimeDelta::days(7);
/// Play Billing reports no expiry.
const PREMIUM_PERIOD_WITHOUT_EXPIRY: TimeDelta = TimeDelta::days(40);

/// The sensitivities whose threshold `reading` reaches.
pub fn find_triggered_sensitivities(reading: &Reading) -> Vec<Sensitivity> {
    [Sensitivity::Low, Sensitivity::Medium, Sensitivity::High]
        .into_iter()
        .filter(|sensitivity| match sensitivity {
            Sensitivity::Low => reading.level() >= CongestionLevel::Heavy,
            Sensitivity::Medium => reading.level() >= CongestionLevel::Moderate,
            Sensitivity::High => reading.delay_seconds() >= HIGH_SENSITIVITY_DELAY_SECONDS,
        })
        .collect()
}

/// Returns `None` when `entitlement`, reported at `now`, grants no premium period.
pub fn compute_premium_end(entitlement: &Entitlement, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let premium_end = match entitlement.expires_at {
        Some(expires_at) => expires_at
            .checked_add_signed(RENEWAL_GRACE_PERIOD)
            .unwrap_or(expires_at),
        None => now + PREMIUM_PERIOD_WITHOUT_EXPIRY,
    };
    (entitlement.premium && premium_end > now).then_some(premium_end)
}

/// The whole minutes that have started at `now` and are at most [`MAX_LATENESS`] old.
pub fn list_due_minutes(now: DateTime<Utc>) -> Vec<DateTime<Utc>> {
    let current_minute = now.timestamp().div_euclid(60);
    (0..)
        .map_while(|minutes_ago| DateTime::from_timestamp((current_minute - minutes_ago) * 60, 0))
        .take_while(|&minute| now - minute <= MAX_LATENESS)
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::{Sensitivity::*, *};

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;

    fn find_sensitivities(current_seconds: i32, normal_seconds: i32) -> Vec<Sensitivity> {
        find_triggered_sensitivities(&Reading {
            route_id: String::new(),
            measured_at: NOW,
            current_seconds,
            normal_seconds,
            segments: Vec::new(),
        })
    }

    #[test]
    fn triggers_medium_sensitivity_at_the_moderate_level() {
        assert_eq!(find_sensitivities(689, 600), []);
        assert_eq!(find_sensitivities(690, 600), [Medium]);
    }

    #[test]
    fn triggers_low_sensitivity_at_the_heavy_level() {
        assert_eq!(find_sensitivities(359, 240), [Medium]);
        assert_eq!(find_sensitivities(360, 240), [Low, Medium]);
    }

    #[test]
    fn triggers_high_sensitivity_at_a_five_minute_delay_whatever_the_level() {
        assert_eq!(find_sensitivities(3299, 3000), []);
        assert_eq!(find_sensitivities(3300, 3000), [High]);
    }

    #[test]
    fn ends_premium_seven_days_after_the_expiry() {
        let entitlement = Entitlement {
            premium: true,
            expires_at: Some(NOW - TimeDelta::days(1)),
        };

        assert_eq!(
            compute_premium_end(&entitlement, NOW),
            Some(NOW + TimeDelta::days(6))
        );
    }

    #[test]
    fn ends_premium_without_an_expiry_after_forty_days() {
        let entitlement = Entitlement {
            premium: true,
            expires_at: None,
        };

        assert_eq!(
            compute_premium_end(&entitlement, NOW),
            Some(NOW + TimeDelta::days(40))
        );
    }

    #[test]
    fn ignores_the_expiry_of_an_inactive_entitlement() {
        let entitlement = Entitlement {
            premium: false,
            expires_at: Some(NOW + TimeDelta::days(1)),
        };

        assert_eq!(compute_premium_end(&entitlement, NOW), None);
    }

    proptest! {
        #[test]
        fn lists_a_minute_as_due_for_exactly_fifteen_minutes(elapsed_seconds in -2000_i64..2000) {
            let due_minutes = list_due_minutes(NOW + TimeDelta::seconds(elapsed_seconds));

            prop_assert_eq!(due_minutes.contains(&NOW), (0..=900).contains(&elapsed_seconds));
        }
    }
}
