use std::{future::pending, time::Duration};

use chrono::TimeDelta;
use sqlx::PgPool;
use tokio::time::{error::Elapsed, timeout};
use yoroz_server::{
    context::AppContext,
    snapshots::{SnapshotBody, SnapshotPublisher, SnapshotSource, Topic},
    timeouts::Timeouts,
};

use crate::support::{LONG_TIMEOUTS, SHORT_TIMEOUT, TestServer, WAIT_TIMEOUT, spawn_behind_proxy};

/// With this `max_age`, only the listener causes a rebuild.
const MAX_AGE: Duration = Duration::from_hours(1);

async fn build_time_snapshot(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    Ok(vec![SnapshotBody::new("time", &context.clock.now())?])
}

#[sqlx::test]
async fn cancels_a_rebuild_that_hangs(pool: PgPool) {
    let timeouts = Timeouts {
        snapshot_rebuild: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let server = TestServer::spawn(pool).await;
    let context = AppContext {
        timeouts,
        ..server.context.clone()
    };
    let source = SnapshotSource::new(Topic::Routes, MAX_AGE, |_| pending());
    let publisher = SnapshotPublisher::new(context, vec![source]);

    let result = timeout(WAIT_TIMEOUT, publisher.rebuild_all())
        .await
        .unwrap();

    assert!(result.unwrap_err().is::<Elapsed>());
}

#[sqlx::test]
async fn reconnects_and_rebuilds_when_the_listener_connection_hangs(pool: PgPool) {
    let timeouts = Timeouts {
        listener_idle: SHORT_TIMEOUT,
        // The stall can also begin while the listener is connecting.
        pool_acquire: Timeouts::default().pool_acquire,
        ..LONG_TIMEOUTS
    };
    let (server, proxy) = spawn_behind_proxy(&pool, LONG_TIMEOUTS).await;
    let context = AppContext {
        timeouts,
        ..server.context.clone()
    };
    let source = SnapshotSource::new(Topic::Routes, MAX_AGE, build_time_snapshot);
    let publisher = SnapshotPublisher::new(context, vec![source]);
    let mut changes = publisher.store().subscribe_to_changes();
    tokio::spawn(async move { publisher.run_until_shutdown().await });
    changes.recv().await.unwrap();

    proxy.stall_open_connections();
    server.clock.advance_by(TimeDelta::seconds(1));

    let change = timeout(WAIT_TIMEOUT, changes.recv()).await.unwrap();
    assert_eq!(change, Ok(Topic::Routes));
}
