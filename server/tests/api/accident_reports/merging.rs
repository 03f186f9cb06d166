//! The feed lists an accident after users have reported it.

use sqlx::PgPool;

use super::*;

#[sqlx::test]
async fn merges_reports_into_a_feed_accident_within_500_metres(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    report_from_new_device(&server, MOLOZ).await;

    read_feed_incident(&server, "accident", move_south(MOLOZ, 499.0)).await;

    assert_eq!(list_field(&server, "status").await, ["confirmed"]);
    assert_eq!(list_field(&server, "reportCount").await, [2]);
}

#[sqlx::test]
async fn leaves_a_report_beyond_500_metres_pending(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let incident = report_from_new_device(&server, MOLOZ).await;

    read_feed_incident(&server, "accident", move_south(MOLOZ, 501.0)).await;

    let id = incident["id"].as_str().unwrap();
    assert_eq!(server.get_item("/incidents", id).await["status"], "pending");
}

#[sqlx::test]
async fn merges_two_reported_accidents_into_the_feed_accident_between_them(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    report_from_new_device(&server, move_south(MOLOZ, 800.0)).await;

    read_feed_incident(&server, "accident", move_south(MOLOZ, 400.0)).await;

    assert_eq!(list_field(&server, "reportCount").await, [2]);
}

#[sqlx::test]
async fn ends_a_merged_accident_when_the_feed_no_longer_lists_it(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    report_from_new_device(&server, MOLOZ).await;
    read_feed_incident(&server, "accident", MOLOZ).await;

    server.read_json_feed(Feed::Incident, json!([])).await;

    assert!(list_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn answers_a_retry_after_a_merge_with_the_feed_accident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (token, id) = (server.register_device().await, Uuid::new_v4());
    send_report_with_id(&server, &token, id, MOLOZ).await;
    read_feed_incident(&server, "accident", MOLOZ).await;

    let response = send_report_with_id(&server, &token, id, MOLOZ).await;

    assert_eq!(response.status(), 200);
    assert_eq!(response.json::<Value>().await.unwrap()["source"], "feed");
}
