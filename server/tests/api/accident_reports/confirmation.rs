use chrono::TimeDelta;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::*;

#[sqlx::test]
async fn joins_an_accident_within_500_metres(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;

    report_from_new_device(&server, move_south(MOLOZ, 499.0)).await;

    assert_eq!(list_field(&server, "reportCount").await, [2]);
}

#[sqlx::test]
async fn creates_another_accident_beyond_500_metres(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;

    report_from_new_device(&server, move_south(MOLOZ, 501.0)).await;

    assert_eq!(list_field(&server, "reportCount").await, [1, 1]);
}

#[sqlx::test]
async fn joins_the_nearer_of_two_accidents(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    let expected = report_from_new_device(&server, move_south(MOLOZ, 700.0)).await;

    let incident = report_from_new_device(&server, move_south(MOLOZ, 400.0)).await;

    assert_eq!(incident["id"], expected["id"]);
}

#[sqlx::test]
async fn confirms_an_accident_at_the_third_device(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    for expected in ["pending", "pending", "confirmed"] {
        assert_eq!(
            report_from_new_device(&server, MOLOZ).await["status"],
            expected
        );
    }
}

#[sqlx::test]
async fn pools_simultaneous_reports_of_three_devices_into_one_confirmed_accident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let tokens = join_all((0..3).map(|_| server.register_device())).await;

    join_all(
        tokens
            .iter()
            .map(|token| send_report(&server, token, MOLOZ)),
    )
    .await;

    assert_eq!(list_field(&server, "status").await, ["confirmed"]);
    assert_eq!(list_field(&server, "reportCount").await, [3]);
}

#[sqlx::test]
async fn counts_repeated_reports_of_one_device_once(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;

    for _ in 0..3 {
        send_report(&server, &token, MOLOZ).await;
        server.clock.advance_by(TimeDelta::minutes(10));
    }

    assert_eq!(list_field(&server, "status").await, ["pending"]);
    assert_eq!(list_field(&server, "reportCount").await, [1]);
}

#[sqlx::test]
async fn stops_counting_a_report_after_two_hours(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    for _ in 0..2 {
        report_from_new_device(&server, MOLOZ).await;
        server.clock.advance_by(TimeDelta::hours(1));
    }

    let incident = report_from_new_device(&server, MOLOZ).await;

    assert_eq!(incident["status"], "pending");
    assert_eq!(incident["reportCount"], 2);
}

#[sqlx::test]
async fn joins_a_feed_accident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_incident(&server, "accident", MOLOZ).await;

    report_from_new_device(&server, move_south(MOLOZ, 300.0)).await;

    assert_eq!(list_field(&server, "status").await, ["confirmed"]);
    assert_eq!(list_field(&server, "reportCount").await, [1]);
}

#[sqlx::test]
async fn leaves_a_report_beside_road_works_pending(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_incident(&server, "works", MOLOZ).await;

    let incident = report_from_new_device(&server, MOLOZ).await;

    assert_eq!(incident["status"], "pending");
}
