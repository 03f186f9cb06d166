use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::{feeds::Feed, snapshots::Topic};

use crate::support::{
    DatabaseProxy, LONG_TIMEOUTS, TestServer, assert_problem, build_reading, build_reading_at,
    spawn_behind_proxy,
};

const ROUTE_ID: &str = "coastal-westbound";

/// Spawns a server that has published an 18-minute reading, then disconnects its database.
async fn spawn_in_outage(pool: PgPool) -> (TestServer, DatabaseProxy) {
    let (server, proxy) = spawn_behind_proxy(&pool, LONG_TIMEOUTS).await;
    server
        .read_json_feed(
            Feed::Traffic,
            json!([build_reading_at(ROUTE_ID, 18.0, "2027-01-08T17:40")]),
        )
        .await;
    server.publisher.rebuild_all().await.unwrap();
    proxy.set_available(false);
    (server, proxy)
}

#[sqlx::test]
async fn serves_the_last_snapshot_to_concurrent_requests(pool: PgPool) {
    let (server, _proxy) = spawn_in_outage(pool).await;
    server.publisher.rebuild_all().await.unwrap_err();

    let responses =
        join_all((0..50).map(|_| server.build_request(Method::GET, "/routes").send())).await;

    for response in responses {
        let list: Value = response.unwrap().json().await.unwrap();
        assert_eq!(list["items"][0]["currentMin"], 18.0);
    }
}

#[sqlx::test]
async fn answers_503_to_a_write(pool: PgPool) {
    let (server, _proxy) = spawn_in_outage(pool).await;

    assert_problem(server.send_registration().await, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn answers_503_to_the_health_check(pool: PgPool) {
    let (server, _proxy) = spawn_in_outage(pool).await;

    let response = server
        .build_request(Method::GET, "/health")
        .send()
        .await
        .unwrap();

    assert_problem(response, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn accepts_writes_when_the_database_returns(pool: PgPool) {
    let (server, proxy) = spawn_in_outage(pool).await;
    server.send_registration().await;

    proxy.set_available(true);

    assert_eq!(server.send_registration().await.status(), 201);
}

#[sqlx::test]
async fn publishes_a_change_made_during_the_outage_when_the_database_returns(pool: PgPool) {
    let (server, proxy) = spawn_in_outage(pool.clone()).await;
    let other_server = TestServer::spawn(pool).await;
    let mut changes = server.publisher.store().subscribe_to_changes();
    let wait_for_routes = async {
        other_server
            .read_json_feed(Feed::Traffic, json!([build_reading(ROUTE_ID, 25.0)]))
            .await;
        server.send_registration().await;
        proxy.set_available(true);
        while changes.recv().await.unwrap() != Topic::Routes {}
        server
            .build_request(Method::GET, "/routes")
            .send()
            .await
            .unwrap()
    };

    let response = tokio::select! {
        response = wait_for_routes => response,
        _ = server.publisher.run_until_shutdown() => panic!("the publisher stopped before shutdown"),
    };

    assert_eq!(
        response.json::<Value>().await.unwrap()["items"][0]["currentMin"],
        25.0
    );
}
