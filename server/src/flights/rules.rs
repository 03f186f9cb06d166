//! A flight's delay and status, and whether it is on the board.

use chrono::{DateTime, TimeDelta, Utc};

use super::model::{
    FlightDirection, FlightRecord,
    FlightStatus::{self, Boarding, Cancelled, Delayed, Departed, Landed, Scheduled},
};

const DELAY_THRESHOLD: TimeDelta = TimeDelta::minutes(15);
const BOARD_LOOKBACK: TimeDelta = TimeDelta::hours(2);
const BOARD_LOOKAHEAD: TimeDelta = TimeDelta::hours(24);
const MAX_UNLISTED_DURATION: TimeDelta = TimeDelta::minutes(30);

pub fn compute_delay(flight: &FlightRecord) -> TimeDelta {
    (flight.actual.unwrap_or(flight.scheduled) - flight.scheduled).max(TimeDelta::zero())
}

/// Without `actual` the source's status is kept: a delay can be announced before its length.
pub fn classify_status(flight: &FlightRecord) -> FlightStatus {
    if flight.actual.is_none() || !matches!(flight.status, Scheduled | Delayed) {
        flight.status
    } else if compute_delay(flight) >= DELAY_THRESHOLD {
        Delayed
    } else {
        Scheduled
    }
}

pub fn is_in_board_window(flight: &FlightRecord, now: DateTime<Utc>) -> bool {
    flight.actual.unwrap_or(flight.scheduled) >= now - BOARD_LOOKBACK
        && flight.scheduled <= now + BOARD_LOOKAHEAD
}

/// Whether the source has stopped listing a flight whose status could still change.
/// Such a row would be stale on a board that is labelled live.
pub fn is_withdrawn(flight: &FlightRecord, board_updated_at: DateTime<Utc>) -> bool {
    !has_final_status(flight) && board_updated_at - flight.listed_at > MAX_UNLISTED_DURATION
}

fn has_final_status(flight: &FlightRecord) -> bool {
    match flight.status {
        Landed | Cancelled => true,
        // An arrival that has departed is still en route.
        Departed => flight.direction == FlightDirection::Dep,
        Scheduled | Delayed | Boarding => false,
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    const SCHEDULED: DateTime<Utc> = DateTime::UNIX_EPOCH;
    const SECOND: TimeDelta = TimeDelta::seconds(1);

    fn build_arrival(status: FlightStatus, delay_seconds: Option<i64>) -> FlightRecord {
        FlightRecord {
            id: String::new(),
            number: String::new(),
            direction: FlightDirection::Arr,
            city: String::new(),
            scheduled: SCHEDULED,
            actual: delay_seconds.map(|seconds| SCHEDULED + TimeDelta::seconds(seconds)),
            status,
            gate: None,
            belt: None,
            listed_at: SCHEDULED,
        }
    }

    #[test]
    fn classifies_a_flight_as_delayed_from_fifteen_minutes() {
        assert_eq!(
            classify_status(&build_arrival(Scheduled, Some(899))),
            Scheduled
        );
        assert_eq!(
            classify_status(&build_arrival(Scheduled, Some(900))),
            Delayed
        );
    }

    #[test]
    fn overrides_a_reported_delay_below_the_threshold() {
        assert_eq!(
            classify_status(&build_arrival(Delayed, Some(300))),
            Scheduled
        );
    }

    #[test]
    fn keeps_a_reported_delay_without_an_actual_time() {
        assert_eq!(classify_status(&build_arrival(Delayed, None)), Delayed);
    }

    #[test]
    fn keeps_every_other_status_of_a_late_flight() {
        for status in [Boarding, Departed, Landed, Cancelled] {
            assert_eq!(classify_status(&build_arrival(status, Some(3600))), status);
        }
    }

    #[test]
    fn ends_the_board_window_two_hours_after_the_actual_time() {
        let flight = build_arrival(Landed, Some(3600));
        let limit = SCHEDULED + TimeDelta::hours(3);

        assert!(is_in_board_window(&flight, limit));
        assert!(!is_in_board_window(&flight, limit + SECOND));
    }

    #[test]
    fn starts_the_board_window_a_day_before_the_scheduled_time() {
        let flight = build_arrival(Scheduled, None);
        let limit = SCHEDULED - TimeDelta::hours(24);

        assert!(is_in_board_window(&flight, limit));
        assert!(!is_in_board_window(&flight, limit - SECOND));
    }

    #[test]
    fn withdraws_a_flight_that_is_unlisted_for_over_thirty_minutes() {
        let flight = build_arrival(Scheduled, None);
        let limit = flight.listed_at + TimeDelta::minutes(30);

        assert!(!is_withdrawn(&flight, limit));
        assert!(is_withdrawn(&flight, limit + SECOND));
    }

    #[test]
    fn does_not_withdraw_a_landed_flight() {
        let flight = build_arrival(Landed, None);

        assert!(!is_withdrawn(
            &flight,
            flight.listed_at + TimeDelta::hours(1)
        ));
    }

    proptest! {
        #[test]
        fn never_computes_a_negative_delay(delay_seconds in -200_000_i64..200_000) {
            prop_assert!(compute_delay(&build_arrival(Landed, Some(delay_seconds))) >= TimeDelta::zero());
        }
    }
}
