use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use crate::support::{TestServer, assert_problem, build_reading_at, collect_field};

const HISTORY_PATH: &str = "/routes/coastal-westbound/history";

async fn spawn_with_readings(pool: PgPool, readings: [(f64, &str); 2]) -> TestServer {
    let server = TestServer::spawn(pool).await;
    let items = readings
        .map(|(current_min, time)| build_reading_at("coastal-westbound", current_min, time));
    server.read_json_feed(Feed::Traffic, json!(items)).await;
    server
}

#[sqlx::test]
async fn starts_at_local_midnight(pool: PgPool) {
    let server = spawn_with_readings(
        pool,
        [(11.0, "2027-01-07T23:59"), (12.0, "2027-01-08T00:00")],
    )
    .await;

    assert_eq!(
        collect_field(&server.get_json(HISTORY_PATH).await, "currentMin"),
        [12.0]
    );
}

#[sqlx::test]
async fn returns_the_last_reading_of_a_minute(pool: PgPool) {
    let server = spawn_with_readings(
        pool,
        [(11.0, "2027-01-08T09:00:10"), (12.0, "2027-01-08T09:00:50")],
    )
    .await;

    assert_eq!(
        collect_field(&server.get_json(HISTORY_PATH).await, "currentMin"),
        [12.0]
    );
}

#[sqlx::test]
async fn answers_404_for_an_unknown_route(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = server
        .build_request(Method::GET, "/routes/unknown/history")
        .send()
        .await
        .unwrap();

    assert_problem(response, 404, "not_found").await;
}

#[sqlx::test]
async fn purges_readings_older_than_35_days(pool: PgPool) {
    let server = spawn_with_readings(
        pool.clone(),
        [(11.0, "2027-01-08T17:41"), (12.0, "2027-01-08T17:42")],
    )
    .await;
    server.clock.advance_by(TimeDelta::days(35));

    server.run_job("purge-route-readings").await.unwrap();

    let stored_seconds: Vec<i32> = sqlx::query_scalar("SELECT current_seconds FROM route_readings")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(stored_seconds, [720]);
}
