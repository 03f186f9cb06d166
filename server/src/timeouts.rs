use std::time::Duration;

/// The limits on every wait for a client, a source or the database.
#[derive(Clone, Copy)]
pub struct Timeouts {
    /// A whole API request. Below the app's own timeout of 10 seconds.
    pub request: Duration,
    /// Receiving a request's body. Below `request`, whose expiry is attributed to the database.
    pub request_body: Duration,
    /// A request to a feed or to the push gateway.
    pub outbound_request: Duration,
    pub camera_probe: Duration,
    /// One iteration of a job. An iteration that hangs would block all later ones.
    pub job: Duration,
    pub snapshot_rebuild: Duration,
    /// Silence on the `LISTEN` connection, which is indistinguishable from a connection that hangs.
    pub listener_idle: Duration,
    /// Getting a pooled connection, which bounds how long a write waits during a database outage.
    pub pool_acquire: Duration,
    /// The ping of a connection that returns to the pool.
    pub pool_release: Duration,
    /// PostgreSQL's `lock_timeout`.
    pub lock: Duration,
    /// PostgreSQL's `idle_in_transaction_session_timeout`, which releases the locks of a process
    /// that it can no longer reach.
    pub idle_in_transaction: Duration,
}

impl Default for Timeouts {
    fn default() -> Self {
        Self {
            request: Duration::from_secs(8),
            request_body: Duration::from_secs(5),
            outbound_request: Duration::from_secs(10),
            camera_probe: Duration::from_secs(5),
            job: Duration::from_secs(60),
            snapshot_rebuild: Duration::from_secs(30),
            listener_idle: Duration::from_secs(60),
            pool_acquire: Duration::from_secs(2),
            pool_release: Duration::from_secs(1),
            lock: Duration::from_secs(5),
            idle_in_transaction: Duration::from_secs(60),
        }
    }
}
