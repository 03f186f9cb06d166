use std::collections::HashSet;

use serde_json::Value;
use sqlx::PgPool;

use super::spawn_with_queued_push;
use crate::alerts::fixture::{AlertFixture, ROUTE_ID};

/// More than two batches.
const FOLLOWER_COUNT: usize = 4500;

/// [`FOLLOWER_COUNT`] devices follow a route whose congested reading is not yet evaluated.
async fn spawn_with_followers(pool: PgPool) -> AlertFixture {
    sqlx::query(
        "WITH device AS (
             INSERT INTO devices (platform, token_hash, last_seen_at)
             SELECT 'ios', int8send(number), now() FROM generate_series(1, $1) AS number
             RETURNING id),
         settings AS (
             INSERT INTO alert_settings (device_id, sensitivity) SELECT id, 'medium' FROM device),
         follow AS (
             INSERT INTO route_follows (device_id, route_id, follow_index)
             SELECT id, $2, 0 FROM device)
         INSERT INTO push_recipients (device_id, token, platform, locale, quiet_start, quiet_end)
         SELECT id, id::text, 'ios', 'tr', '00:00', '00:00' FROM device",
    )
    .bind(FOLLOWER_COUNT as i64)
    .bind(ROUTE_ID)
    .execute(&pool)
    .await
    .unwrap();
    let fixture = AlertFixture::spawn(pool).await;
    fixture.store_readings(&[(ROUTE_ID, 18.0)]).await;
    fixture
}

fn assert_one_push_per_follower(tokens: &[Value]) {
    assert_eq!(tokens.len(), FOLLOWER_COUNT);
    assert_eq!(tokens.iter().collect::<HashSet<_>>().len(), FOLLOWER_COUNT);
}

async fn wait_for_batch_lock(pool: &PgPool) {
    sqlx::query("SELECT pg_advisory_xact_lock(hashtextextended('push-batch', 0))")
        .execute(pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn groups_recipients_into_notifications_of_500_tokens(pool: PgPool) {
    let fixture = spawn_with_followers(pool).await;

    fixture.run_job_and_dispatch("enqueue-route-alerts").await;

    assert_eq!(
        fixture.gateway.collect_field("tokens").len(),
        FOLLOWER_COUNT / 500
    );
}

#[sqlx::test]
async fn delivers_more_than_100_distinct_messages_in_one_run(pool: PgPool) {
    let fixture = spawn_with_queued_push(pool.clone()).await;
    sqlx::query(
        "WITH copy AS (
             INSERT INTO push_messages (texts, url, collapse_id, expires_at, ignores_quiet_hours)
             SELECT texts, url, collapse_id, expires_at, false
             FROM push_messages, generate_series(1, 249) RETURNING id)
         INSERT INTO push_queue (message_id, device_id) SELECT copy.id, devices.id FROM copy, devices",
    )
    .execute(&pool)
    .await
    .unwrap();

    fixture.dispatch_pushes().await.unwrap();

    assert_eq!(fixture.gateway.count_pushes(), 250);
}

#[sqlx::test]
async fn sends_each_push_once_from_two_processes(pool: PgPool) {
    let first = spawn_with_followers(pool.clone()).await;
    let second = AlertFixture::spawn(pool).await;

    tokio::join!(
        first.run_job_and_dispatch("enqueue-route-alerts"),
        second.run_job_and_dispatch("enqueue-route-alerts")
    );

    let tokens = [
        first.gateway.collect_tokens(),
        second.gateway.collect_tokens(),
    ];
    assert_one_push_per_follower(&tokens.concat());
}

#[sqlx::test]
async fn loses_no_push_when_a_dispatcher_is_aborted_during_a_batch(pool: PgPool) {
    let fixture = spawn_with_followers(pool.clone()).await;
    fixture
        .server
        .run_job("enqueue-route-alerts")
        .await
        .unwrap();
    let request_arrival = fixture.gateway.stall_next_request().await;

    // `select!` drops the dispatcher while it holds its batch and waits for the response.
    tokio::select! {
        result = fixture.dispatch_pushes() => panic!("dispatcher returned {result:?} before the abort"),
        () = request_arrival.notified() => {}
    }
    wait_for_batch_lock(&pool).await;
    fixture.dispatch_pushes().await.unwrap();

    assert_one_push_per_follower(&fixture.gateway.collect_tokens());
}
