//! Connections that hang, locks that are not released, and an exhausted pool.

use std::time::Duration;

use futures_util::future::try_join_all;
use sqlx::{PgPool, Postgres, pool::PoolConnection};
use tokio::sync::mpsc;
use yoroz_server::jobs::{Job, run_scheduler};

use crate::{
    database_outage::send_write,
    support::{DatabaseProxy, TestServer, assert_problem},
};

async fn spawn_behind_proxy(pool: &PgPool) -> (TestServer, DatabaseProxy) {
    let proxy = DatabaseProxy::spawn(pool).await;
    (TestServer::spawn(proxy.create_pool()).await, proxy)
}

async fn acquire_all_connections(pool: &PgPool) -> Vec<PoolConnection<Postgres>> {
    let connection_count = pool.options().get_max_connections();
    try_join_all((0..connection_count).map(|_| pool.acquire()))
        .await
        .unwrap()
}

#[sqlx::test]
async fn replaces_connections_that_stalled_while_in_use(pool: PgPool) {
    let (server, proxy) = spawn_behind_proxy(&pool).await;
    let connections = acquire_all_connections(&server.context.pool).await;

    proxy.stall_open_connections();
    drop(connections);
    send_write(&server).await;

    assert_eq!(send_write(&server).await.status(), 201);
}

#[sqlx::test]
async fn answers_503_when_a_lock_is_not_released(pool: PgPool) {
    let (server, _proxy) = spawn_behind_proxy(&pool).await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE devices")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let response = send_write(&server).await;

    assert_problem(response, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn runs_a_job_while_requests_hold_every_connection(pool: PgPool) {
    let (server, _proxy) = spawn_behind_proxy(&pool).await;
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

#[sqlx::test]
async fn answers_503_when_a_query_never_returns(pool: PgPool) {
    // Unlike the server's own pool, `pool` has no lock timeout.
    let server = TestServer::spawn(pool.clone()).await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE devices")
        .execute(&mut *transaction)
        .await
        .unwrap();

    assert_problem(send_write(&server).await, 503, "service_unavailable").await;
}
