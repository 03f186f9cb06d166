use chrono::TimeDelta;
use sqlx::PgPool;

use super::*;

async fn count_stored_incidents(server: &TestServer) -> i64 {
    let query = sqlx::query_scalar("SELECT count(*) FROM incidents");
    query.fetch_one(&server.context.pool).await.unwrap()
}

#[sqlx::test]
async fn expires_an_accident_two_hours_after_its_latest_report(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    server.clock.advance_by(TimeDelta::hours(1));
    report_from_new_device(&server, MOLOZ).await;

    server.clock.advance_by(TimeDelta::minutes(119));
    assert_eq!(list_field(&server, "type").await, ["accident"]);

    server.clock.advance_by(TimeDelta::minutes(1));
    assert!(list_field(&server, "type").await.is_empty());
}

#[sqlx::test]
async fn does_not_join_an_expired_accident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let expired_incident = report_from_new_device(&server, MOLOZ).await;
    server.clock.advance_by(TimeDelta::hours(2));

    let incident = report_from_new_device(&server, MOLOZ).await;

    assert_ne!(incident["id"], expired_incident["id"]);
}

#[sqlx::test]
async fn ends_a_reported_feed_accident_when_the_feed_no_longer_lists_it(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_incident(&server, "accident", MOLOZ).await;
    report_from_new_device(&server, MOLOZ).await;

    server.read_json_feed(Feed::Incident, json!([])).await;

    assert!(list_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn keeps_the_rate_limit_after_the_reported_accident_has_ended(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    read_feed_incident(&server, "accident", MOLOZ).await;
    send_report(&server, &token, MOLOZ).await;

    server.read_json_feed(Feed::Incident, json!([])).await;
    server.run_job("purge-incidents").await.unwrap();

    assert_eq!(send_report(&server, &token, MOLOZ).await.status(), 429);
}

#[sqlx::test]
async fn purges_a_report_and_its_accident_after_two_hours(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    server.clock.advance_by(TimeDelta::hours(2));

    server.run_job("purge-incidents").await.unwrap();

    assert_eq!(count_stored_reports(&server).await, 0);
    assert_eq!(count_stored_incidents(&server).await, 0);
}

#[sqlx::test]
async fn purges_no_active_incident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_incident(&server, "works", MOLOZ).await;
    report_from_new_device(&server, MOLOZ).await;

    server.run_job("purge-incidents").await.unwrap();

    assert_eq!(list_field(&server, "id").await.len(), 2);
}

#[sqlx::test]
async fn removes_an_accident_when_its_only_device_is_deleted(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    send_report(&server, &token, MOLOZ).await;

    server.delete_device(&token).await;
    assert!(list_field(&server, "id").await.is_empty());

    server.run_job("purge-incidents").await.unwrap();
    assert_eq!(count_stored_incidents(&server).await, 0);
}
