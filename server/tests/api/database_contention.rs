//! Connections that hang, locks that are not released, deadlocks and an exhausted pool.

use std::time::Duration;

use futures_util::future::try_join_all;
use sqlx::{Executor, PgPool, Postgres, pool::PoolConnection};
use tokio::sync::mpsc;
use yoroz_server::{
    jobs::{Job, run_scheduler},
    timeouts::Timeouts,
};

use crate::support::{
    LONG_TIMEOUTS, SHORT_TIMEOUT, TestServer, assert_problem, lock_devices_table,
    spawn_behind_proxy,
};

async fn acquire_all_connections(pool: &PgPool) -> Vec<PoolConnection<Postgres>> {
    let connection_count = pool.options().get_max_connections();
    try_join_all((0..connection_count).map(|_| pool.acquire()))
        .await
        .unwrap()
}

#[sqlx::test]
async fn replaces_connections_that_stalled_while_in_use(pool: PgPool) {
    let timeouts = Timeouts {
        pool_release: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let (server, proxy) = spawn_behind_proxy(&pool, timeouts).await;
    let connections = acquire_all_connections(&server.context.pool).await;

    proxy.stall_open_connections();
    drop(connections);

    assert_eq!(server.send_registration().await.status(), 201);
}

#[sqlx::test]
async fn answers_503_when_a_lock_is_not_released(pool: PgPool) {
    let timeouts = Timeouts {
        lock: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let (server, _proxy) = spawn_behind_proxy(&pool, timeouts).await;
    let _lock = lock_devices_table(&pool).await;

    let response = server.send_registration().await;

    assert_problem(response, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn releases_the_locks_of_an_idle_transaction(pool: PgPool) {
    let timeouts = Timeouts {
        idle_in_transaction: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let (server, _proxy) = spawn_behind_proxy(&pool, timeouts).await;
    let _lock = lock_devices_table(&server.context.pool).await;

    assert_eq!(server.send_registration().await.status(), 201);
}

#[sqlx::test]
async fn answers_503_to_the_victim_of_a_deadlock(pool: PgPool) {
    // The error is raised by a trigger, because timing decides the victim of a real deadlock.
    pool.execute(
        "CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN RAISE deadlock_detected; END';
         CREATE TRIGGER raise_deadlock BEFORE INSERT ON devices EXECUTE FUNCTION raise_deadlock()",
    )
    .await
    .unwrap();
    let server = TestServer::spawn(pool).await;

    let response = server.send_registration().await;

    assert_problem(response, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn runs_a_job_while_requests_hold_every_connection(pool: PgPool) {
    let (server, _proxy) = spawn_behind_proxy(&pool, LONG_TIMEOUTS).await;
    let _connections = acquire_all_connections(&server.context.pool).await;
    let (sender, mut results) = mpsc::channel(1);
    let job = Job::new("acquire", Duration::from_secs(1), move |context| {
        let sender = sender.clone();
        async move { Ok(sender.send(context.pool.acquire().await.is_ok()).await?) }
    });

    let is_acquired = tokio::select! {
        result = results.recv() => result.unwrap(),
        _ = run_scheduler(&server.context, vec![job]) => panic!("the scheduler stopped before shutdown"),
    };

    assert!(is_acquired);
}
