use std::time::Duration;

use yoroz_server::timeouts::Timeouts;

/// For the one timeout that a test expects to expire.
pub const SHORT_TIMEOUT: Duration = Duration::from_millis(100);
/// Fails a test whose response or event never arrives.
pub const WAIT_TIMEOUT: Duration = Duration::from_mins(2);
const LONG_TIMEOUT: Duration = Duration::from_mins(5);

/// Unlike the production values, these do not expire on a loaded machine.
pub const LONG_TIMEOUTS: Timeouts = Timeouts {
    request: LONG_TIMEOUT,
    request_body: LONG_TIMEOUT,
    outbound_request: LONG_TIMEOUT,
    camera_probe: LONG_TIMEOUT,
    job: LONG_TIMEOUT,
    snapshot_rebuild: LONG_TIMEOUT,
    listener_idle: LONG_TIMEOUT,
    pool_acquire: LONG_TIMEOUT,
    pool_release: LONG_TIMEOUT,
    lock: LONG_TIMEOUT,
    idle_in_transaction: LONG_TIMEOUT,
};
