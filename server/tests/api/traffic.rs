use std::time::Duration;

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::{feeds::Feed, timeouts::Timeouts};

use crate::support::{
    LONG_TIMEOUTS, SHORT_TIMEOUT, TestServer, build_reading, build_reading_at, collect_field,
};

const ROUTE_ID: &str = "coastal-westbound";

async fn read_route(pool: PgPool, items: Value) -> Value {
    let server = TestServer::spawn(pool).await;
    server.read_json_feed(Feed::Traffic, items).await;
    server.get_item("/routes", ROUTE_ID).await
}

async fn assert_routes_unchanged_by(pool: PgPool, response: ResponseTemplate) {
    let server = TestServer::spawn(pool).await;
    server
        .read_json_feed(
            Feed::Traffic,
            json!([build_reading_at(ROUTE_ID, 18.0, "2027-01-08T17:40")]),
        )
        .await;
    let expected = server.get_json("/routes").await;

    let _ = server.read_feed(Feed::Traffic, response).await;

    assert_eq!(server.get_json("/routes").await, expected);
}

fn build_response(item: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json([item])
}

#[sqlx::test]
async fn lists_all_routes_without_a_level_before_the_first_reading(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let list = server.get_json("/routes").await;

    assert_eq!(collect_field(&list, "level"), vec![Value::Null; 18]);
}

#[sqlx::test]
async fn derives_delay_and_level_from_a_reading(pool: PgPool) {
    let route = read_route(pool, json!([build_reading(ROUTE_ID, 18.0)])).await;

    assert_eq!(route["currentMin"], 18.0);
    assert_eq!(route["delayMin"], 8.0);
    assert_eq!(route["level"], "heavy");
}

#[sqlx::test]
async fn prefers_the_normal_time_of_the_feed(pool: PgPool) {
    let mut reading = build_reading(ROUTE_ID, 18.0);
    reading["normalMin"] = json!(8);

    assert_eq!(read_route(pool, json!([reading])).await["normalMin"], 8.0);
}

#[sqlx::test]
async fn uses_the_catalogue_normal_time_when_the_feed_sends_zero(pool: PgPool) {
    let mut reading = build_reading(ROUTE_ID, 18.0);
    reading["normalMin"] = json!(0);

    assert_eq!(read_route(pool, json!([reading])).await["normalMin"], 10.0);
}

#[sqlx::test]
async fn matches_a_route_id_in_any_letter_case(pool: PgPool) {
    let route = read_route(pool, json!([build_reading(" Coastal-WESTBOUND ", 18.0)])).await;

    assert_eq!(route["currentMin"], 18.0);
}

#[sqlx::test]
async fn stores_a_valid_reading_beside_invalid_ones(pool: PgPool) {
    let items = json!([
        build_reading("unknown", 5.0),
        {},
        build_reading(ROUTE_ID, 12.0)
    ]);

    assert_eq!(read_route(pool, items).await["currentMin"], 12.0);
}

#[sqlx::test]
async fn reports_a_rising_trend_against_an_earlier_reading(pool: PgPool) {
    let items = json!([
        build_reading_at(ROUTE_ID, 12.0, "2027-01-08T17:30"),
        build_reading(ROUTE_ID, 18.0)
    ]);

    assert_eq!(read_route(pool, items).await["trend"], "rising");
}

#[sqlx::test]
async fn sorts_routes_by_delay(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    server
        .read_json_feed(
            Feed::Traffic,
            json!([
                build_reading(ROUTE_ID, 12.0),
                build_reading("tanjant-eastbound", 15.0)
            ]),
        )
        .await;

    let ids = collect_field(&server.get_json("/routes").await, "id");

    assert_eq!(ids[..2], ["tanjant-eastbound", ROUTE_ID]);
}

#[sqlx::test]
async fn reads_the_datex_format(pool: PgPool) {
    let server = TestServer::spawn_with(
        pool,
        &[
            "--traffic-feed-format=datex",
            "--traffic-feed-location-ids=TR61-007=coastal-westbound",
        ],
    )
    .await;
    let response = ResponseTemplate::new(200)
        .set_body_string(include_str!("../fixtures/traffic-datex-v3.xml"));

    server.read_feed(Feed::Traffic, response).await.unwrap();

    assert_eq!(
        server.get_item("/routes", ROUTE_ID).await["currentMin"],
        12.0
    );
}

#[sqlx::test]
async fn keeps_readings_when_the_feed_fails(pool: PgPool) {
    assert_routes_unchanged_by(pool, ResponseTemplate::new(500)).await;
}

#[sqlx::test]
async fn keeps_readings_when_the_feed_sends_invalid_json(pool: PgPool) {
    assert_routes_unchanged_by(
        pool,
        ResponseTemplate::new(200).set_body_string(r#"[{"id": "coas"#),
    )
    .await;
}

#[sqlx::test]
async fn keeps_readings_when_the_feed_sends_an_empty_list(pool: PgPool) {
    assert_routes_unchanged_by(pool, ResponseTemplate::new(200).set_body_string("[]")).await;
}

#[sqlx::test]
async fn keeps_readings_when_the_response_exceeds_the_size_limit(pool: PgPool) {
    let mut reading = build_reading(ROUTE_ID, 30.0);
    reading["padding"] = json!("x".repeat(8 * 1024 * 1024));

    assert_routes_unchanged_by(pool, build_response(reading)).await;
}

#[sqlx::test]
async fn keeps_readings_when_the_feed_stalls(pool: PgPool) {
    let server = TestServer::spawn(pool.clone()).await;
    server
        .read_json_feed(
            Feed::Traffic,
            json!([build_reading_at(ROUTE_ID, 18.0, "2027-01-08T17:40")]),
        )
        .await;
    let timeouts = Timeouts {
        outbound_request: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let short_timeout_server = TestServer::spawn_with_timeouts(pool, &[], timeouts).await;
    let stalled_response =
        build_response(build_reading(ROUTE_ID, 30.0)).set_delay(Duration::from_secs(60));

    short_timeout_server
        .read_feed(Feed::Traffic, stalled_response)
        .await
        .unwrap_err();

    assert_eq!(
        server.get_item("/routes", ROUTE_ID).await["currentMin"],
        18.0
    );
}

#[sqlx::test]
async fn ignores_minus_one_minutes(pool: PgPool) {
    assert_routes_unchanged_by(pool, build_response(build_reading(ROUTE_ID, -1.0))).await;
}

#[sqlx::test]
async fn ignores_an_impossible_speed(pool: PgPool) {
    assert_routes_unchanged_by(pool, build_response(build_reading(ROUTE_ID, 1.0))).await;
}

#[sqlx::test]
async fn ignores_an_unknown_route(pool: PgPool) {
    assert_routes_unchanged_by(pool, build_response(build_reading("unknown", 12.0))).await;
}

#[sqlx::test]
async fn ignores_a_reading_older_than_the_stored_one(pool: PgPool) {
    assert_routes_unchanged_by(
        pool,
        build_response(build_reading_at(ROUTE_ID, 30.0, "2027-01-08T17:25")),
    )
    .await;
}

#[sqlx::test]
async fn ignores_a_reading_more_than_five_minutes_in_the_future(pool: PgPool) {
    assert_routes_unchanged_by(
        pool,
        build_response(build_reading_at(ROUTE_ID, 30.0, "2027-01-08T17:47:01")),
    )
    .await;
}
