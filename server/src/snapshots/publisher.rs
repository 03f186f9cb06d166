//! Rebuilds snapshots when PostgreSQL reports a change, and as the clock advances.

use std::{sync::Arc, time::Duration};

use futures_util::{
    FutureExt,
    future::{BoxFuture, join, join_all},
};
use sqlx::{PgExecutor, postgres::PgListener};
use tokio::{
    sync::Notify,
    time::{sleep, timeout},
};

use super::{SnapshotBody, SnapshotStore, Topic};
use crate::context::AppContext;

const NOTIFICATION_CHANNEL: &str = "snapshot_changes";
const MIN_REBUILD_INTERVAL: Duration = Duration::from_secs(1);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

type BuildFunction =
    dyn Fn(AppContext) -> BoxFuture<'static, anyhow::Result<Vec<SnapshotBody>>> + Send + Sync;

/// Builds the response bodies of one topic from the database.
pub struct SnapshotSource {
    topic: Topic,
    max_age: Duration,
    build: Box<BuildFunction>,
    change_signal: Notify,
}

impl SnapshotSource {
    /// `max_age` bounds the delay of a change that sends no notification, such as an expiry.
    pub fn new<F>(topic: Topic, max_age: Duration, build: fn(AppContext) -> F) -> Self
    where
        F: Future<Output = anyhow::Result<Vec<SnapshotBody>>> + Send + 'static,
    {
        Self {
            topic,
            max_age,
            build: Box::new(move |context| build(context).boxed()),
            change_signal: Notify::new(),
        }
    }
}

/// Makes every server process rebuild `topic`. In a transaction it takes effect on commit.
pub async fn notify_change(executor: impl PgExecutor<'_>, topic: Topic) -> sqlx::Result<()> {
    let payload = serde_json::json!(topic).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", NOTIFICATION_CHANNEL, payload)
        .execute(executor)
        .await?;
    Ok(())
}

pub struct SnapshotPublisher {
    context: AppContext,
    sources: Vec<SnapshotSource>,
    store: Arc<SnapshotStore>,
}

impl SnapshotPublisher {
    pub fn new(context: AppContext, sources: Vec<SnapshotSource>) -> Self {
        Self {
            context,
            sources,
            store: Arc::new(SnapshotStore::new()),
        }
    }

    pub fn store(&self) -> Arc<SnapshotStore> {
        self.store.clone()
    }

    pub async fn rebuild_all(&self) -> anyhow::Result<()> {
        for source in &self.sources {
            self.rebuild_source(source).await?;
        }
        Ok(())
    }

    pub async fn run_until_shutdown(&self) -> anyhow::Result<()> {
        let rebuild_loops = join_all(
            self.sources
                .iter()
                .map(|source| self.run_rebuild_loop(source)),
        );
        self.context
            .shutdown
            .run_until_cancelled(join(rebuild_loops, self.run_listener_loop()))
            .await;
        Ok(())
    }

    async fn rebuild_source(&self, source: &SnapshotSource) -> anyhow::Result<()> {
        let build = (source.build)(self.context.clone());
        let bodies = timeout(self.context.timeouts.snapshot_rebuild, build).await??;
        self.store.publish_bodies(source.topic, bodies)
    }

    async fn run_rebuild_loop(&self, source: &SnapshotSource) {
        loop {
            let change_or_expiry = timeout(source.max_age, source.change_signal.notified());
            let _ = join(change_or_expiry, sleep(MIN_REBUILD_INTERVAL)).await;
            if let Err(error) = self.rebuild_source(source).await {
                tracing::warn!(topic = ?source.topic, "rebuild failed; serving the last snapshot: {error:#}");
            }
        }
    }

    async fn run_listener_loop(&self) {
        loop {
            if let Err(error) = self.forward_notifications().await {
                tracing::warn!("LISTEN {NOTIFICATION_CHANNEL} failed: {error}");
            }
            sleep(RECONNECT_DELAY).await;
        }
    }

    /// Returns when the connection is lost or idle.
    async fn forward_notifications(&self) -> anyhow::Result<()> {
        let idle_timeout = self.context.timeouts.listener_idle;
        // A dropped listener never releases a connection that hangs, so it has its own pool.
        let pool = self.context.create_separate_pool();
        let mut listener = PgListener::connect_with(&pool).await?;
        // SQLx would otherwise retry a dropped connection in a loop that has no delay.
        listener.eager_reconnect(false);
        timeout(idle_timeout, listener.listen(NOTIFICATION_CHANNEL)).await??;
        // Notifications sent before this connection existed are lost.
        for source in &self.sources {
            source.change_signal.notify_one();
        }
        while let Ok(result) = timeout(idle_timeout, listener.try_recv()).await
            && let Some(notification) = result?
        {
            let topic = serde_json::from_str(notification.payload()).ok();
            for source in self
                .sources
                .iter()
                .filter(|source| Some(source.topic) == topic)
            {
                source.change_signal.notify_one();
            }
        }
        Ok(())
    }
}
