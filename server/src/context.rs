use std::{sync::Arc, time::Duration};

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{clock::Clock, config::Config};

const USER_AGENT: &str = concat!("Yoroz/", env!("CARGO_PKG_VERSION"));
pub const OUTBOUND_REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// The dependencies of handlers, jobs and snapshot builders. Clones share them.
#[derive(Clone)]
pub struct AppContext {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub http_client: reqwest::Client,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
}

pub fn build_http_client(timeout: Duration) -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder()
        .user_agent(USER_AGENT)
        .timeout(timeout)
        // A redirect would otherwise pass the feed URL's query, which can hold a key, to its target.
        .referer(false)
        .build()
}
