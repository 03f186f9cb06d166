//! Start-up and graceful shutdown.

use std::net::{SocketAddr, TcpListener};

use actix_web::{HttpServer, dev::Server, web::Data};
use anyhow::Context;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::{
    api::{self, WriteRateLimiter},
    config::Config,
    context::AppContext,
    database::open_database,
    features::create_features,
    jobs::run_scheduler,
    snapshots::SnapshotPublisher,
    timeouts::Timeouts,
};

/// A bound HTTP server whose snapshots are built. It stops when `context.shutdown` is cancelled.
pub struct ApiServer {
    pub address: SocketAddr,
    pub server: Server,
    pub publisher: SnapshotPublisher,
}

impl ApiServer {
    pub async fn bind(context: AppContext) -> anyhow::Result<Self> {
        let bind_address = context.config.bind_address;
        let listener = TcpListener::bind(bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
        let address = listener.local_addr()?;

        let sources = create_features()
            .into_iter()
            .flat_map(|feature| feature.snapshot_sources);
        let publisher = SnapshotPublisher::new(context.clone(), sources.collect());
        publisher.rebuild_all().await?;

        let snapshots = Data::from(publisher.store());
        let rate_limiter = Data::new(WriteRateLimiter::new(&context.config));
        let shutdown = context.shutdown.clone().cancelled_owned();
        let context = Data::new(context);
        let server = HttpServer::new(move || {
            api::build_app(context.clone(), snapshots.clone(), rate_limiter.clone())
        })
        .tcp_nodelay(true)
        .shutdown_signal(shutdown)
        .listen(listener)?
        .run();
        Ok(Self {
            address,
            server,
            publisher,
        })
    }
}

/// Serves the API and runs the jobs until SIGINT or SIGTERM.
pub async fn run_until_signal(config: Config) -> anyhow::Result<()> {
    let timeouts = Timeouts::default();
    let pool = open_database(&config.database_url, timeouts).await?;
    let context = AppContext::new(config, timeouts, pool)?;
    let ApiServer {
        address,
        server,
        publisher,
    } = ApiServer::bind(context.clone()).await?;
    tracing::info!("listening on http://{address}");

    let jobs = create_features()
        .into_iter()
        .flat_map(|feature| feature.jobs)
        .collect();
    tokio::try_join!(
        async { server.await.context("HTTP server failed") },
        publisher.run_until_shutdown(),
        run_scheduler(&context, jobs),
        cancel_on_signal(&context.shutdown),
    )?;
    Ok(())
}

async fn cancel_on_signal(shutdown: &CancellationToken) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    shutdown.cancel();
    Ok(())
}
