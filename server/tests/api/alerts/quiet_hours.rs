use serde_json::json;
use sqlx::PgPool;

use super::fixture::{AlertFixture, ROUTE_ID, build_settings};

/// The device's quiet hours are 23:00 to 07:00.
async fn spawn_at(pool: PgPool, local_time: &str) -> AlertFixture {
    let fixture = AlertFixture::spawn_with_device(pool, build_settings(json!({}))).await;
    fixture.server.clock.set_time(local_time);
    fixture
}

/// The whole hours of a day that are quiet.
async fn list_quiet_hours(pool: &PgPool, start_hour: i32, end_hour: i32) -> Vec<i32> {
    sqlx::query_scalar(
        "SELECT hour FROM generate_series(0, 23) AS hour
         WHERE is_quiet_time(make_time($1, 0, 0), make_time($2, 0, 0), make_time(hour, 0, 0))",
    )
    .bind(start_hour)
    .bind(end_hour)
    .fetch_all(pool)
    .await
    .unwrap()
}

#[sqlx::test]
async fn includes_the_start_and_excludes_the_end(pool: PgPool) {
    assert_eq!(list_quiet_hours(&pool, 13, 15).await, [13, 14]);
}

#[sqlx::test]
async fn crosses_midnight_when_the_start_is_after_the_end(pool: PgPool) {
    assert_eq!(list_quiet_hours(&pool, 23, 2).await, [0, 1, 23]);
}

#[sqlx::test]
async fn is_off_when_the_start_equals_the_end(pool: PgPool) {
    assert!(list_quiet_hours(&pool, 7, 7).await.is_empty());
}

#[sqlx::test]
async fn sends_no_push_for_a_jam_at_02_00(pool: PgPool) {
    let fixture = spawn_at(pool, "2027-01-09T02:00").await;

    fixture.process_reading(25.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn does_not_start_the_repeat_interval_for_a_suppressed_alert(pool: PgPool) {
    let fixture = spawn_at(pool, "2027-01-09T06:59").await;
    fixture.process_reading(18.0).await;

    fixture.advance_minutes(1);
    fixture.process_reading(25.0).await;

    assert_eq!(
        fixture.gateway.collect_field("message"),
        ["Trafik kilit: 25 dk (+15 dk gecikme)"]
    );
}

#[sqlx::test]
async fn does_not_retry_a_delivery_after_quiet_hours_have_started(pool: PgPool) {
    let fixture = spawn_at(pool, "2027-01-08T22:59").await;
    fixture.store_readings(&[(ROUTE_ID, 25.0)]).await;
    fixture
        .server
        .run_job("enqueue-route-alerts")
        .await
        .unwrap();
    fixture.gateway.fail_next_request().await;
    fixture.dispatch_pushes().await.unwrap_err();

    fixture.advance_minutes(1);
    fixture.dispatch_pushes().await.unwrap();

    assert_eq!(fixture.gateway.count_pushes(), 0);
}
