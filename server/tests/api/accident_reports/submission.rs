use chrono::TimeDelta;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::*;
use crate::support::assert_problem;

fn count_status(responses: &[Response], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status() == status)
        .count()
}

#[sqlx::test]
async fn creates_a_pending_accident_on_the_nearest_route(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let incident = report_from_new_device(&server, MOLOZ).await;

    let expected = json!({
        "id": incident["id"],
        "type": "accident",
        "lat": MOLOZ.lat,
        "lng": MOLOZ.lng,
        "routeId": "coastal-westbound",
        "reportedAt": "2027-01-08T14:42:00Z",
        "source": "user",
        "status": "pending",
        "reportCount": 1,
    });
    assert_eq!(incident, expected);
    assert_eq!(
        server.get_json("/incidents").await["items"],
        json!([expected])
    );
}

#[sqlx::test]
async fn rejects_an_unknown_token(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = send_report(&server, "unknown", MOLOZ).await;

    assert_problem(response, 401, "unauthorized").await;
}

#[sqlx::test]
async fn rejects_a_position_outside_the_province(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let ankara = Position {
        lat: 39.93,
        lng: 32.86,
    };

    let response = send_report(&server, &server.register_device().await, ankara).await;

    assert_problem(response, 422, "outside_province").await;
}

#[sqlx::test]
async fn names_the_field_when_the_latitude_is_out_of_range(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let position = Position {
        lat: 412.0,
        ..MOLOZ
    };

    let response = send_report(&server, &server.register_device().await, position).await;

    assert_eq!(
        assert_problem(response, 422, "invalid_field").await["field"],
        "lat"
    );
}

#[sqlx::test]
async fn rate_limits_a_second_report_within_ten_minutes(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    send_report(&server, &token, MOLOZ).await;
    server.clock.advance_by(TimeDelta::minutes(4));

    let response = send_report(&server, &token, move_south(MOLOZ, 5000.0)).await;

    assert_eq!(response.headers()["retry-after"], "360");
    assert_problem(response, 429, "report_rate_limited").await;
}

#[sqlx::test]
async fn accepts_a_second_report_after_ten_minutes(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    send_report(&server, &token, MOLOZ).await;
    server.clock.advance_by(TimeDelta::minutes(10));

    assert_eq!(send_report(&server, &token, MOLOZ).await.status(), 201);
}

#[sqlx::test]
async fn answers_a_retry_with_the_same_incident(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (token, id) = (server.register_device().await, Uuid::new_v4());
    let first_response = send_report_with_id(&server, &token, id, MOLOZ).await;
    let expected: Value = first_response.json().await.unwrap();

    let response = send_report_with_id(&server, &token, id, MOLOZ).await;

    assert_eq!(response.status(), 200);
    assert_eq!(response.json::<Value>().await.unwrap(), expected);
}

#[sqlx::test]
async fn stores_the_same_report_id_from_another_device(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let id = Uuid::new_v4();
    send_report_with_id(&server, &server.register_device().await, id, MOLOZ).await;

    send_report_with_id(&server, &server.register_device().await, id, MOLOZ).await;

    assert_eq!(list_field(&server, "reportCount").await, [2]);
}

#[sqlx::test]
async fn stores_one_of_ten_simultaneous_reports_from_one_device(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;

    let responses = join_all((0..10).map(|_| send_report(&server, &token, MOLOZ))).await;

    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 429), 9);
    assert_eq!(count_stored_reports(&server).await, 1);
}

#[sqlx::test]
async fn accepts_simultaneous_retries_of_one_report(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (token, id) = (server.register_device().await, Uuid::new_v4());

    let responses = join_all((0..5).map(|_| send_report_with_id(&server, &token, id, MOLOZ))).await;

    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 200), 4);
}
