use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::{
    clock::{Clock, SystemClock},
    config::Config,
    database::create_pool,
    timeouts::Timeouts,
};

const USER_AGENT: &str = concat!("Yoroz/", env!("CARGO_PKG_VERSION"));

/// The dependencies of handlers, jobs and snapshot builders. Clones share them.
#[derive(Clone)]
pub struct AppContext {
    pub config: Arc<Config>,
    pub timeouts: Timeouts,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub http_client: reqwest::Client,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
}

impl AppContext {
    pub fn new(config: Config, timeouts: Timeouts, pool: PgPool) -> reqwest::Result<Self> {
        let http_client = reqwest::Client::builder()
            .user_agent(USER_AGENT)
            .timeout(timeouts.outbound_request)
            // A redirect would otherwise pass on the feed URL's query, which can hold a key.
            .referer(false)
            .build()?;
        Ok(Self {
            config: Arc::new(config),
            timeouts,
            pool,
            clock: Arc::new(SystemClock),
            http_client,
            shutdown: CancellationToken::new(),
        })
    }

    /// Creates a pool on the same database that shares no connection with `self.pool`.
    pub fn create_separate_pool(&self) -> PgPool {
        create_pool((*self.pool.connect_options()).clone(), self.timeouts)
    }
}
