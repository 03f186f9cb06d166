use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use crate::support::{START_TIME, TestServer, collect_field};

const ON_COASTAL_ROAD: (f64, f64) = (41.0117, 39.7228);

async fn spawn_with_incident(pool: PgPool, (lat, lng): (f64, f64)) -> TestServer {
    let server = TestServer::spawn(pool).await;
    let item =
        json!({ "id": 7, "type": "works", "lat": lat, "lng": lng, "reportedAt": START_TIME });
    server.read_json_feed(Feed::Incident, json!([item])).await;
    server
}

pub async fn list_field(server: &TestServer, field: &str) -> Vec<Value> {
    collect_field(&server.get_json("/incidents").await, field)
}

#[sqlx::test]
async fn assigns_an_incident_to_the_nearest_route(pool: PgPool) {
    let server = spawn_with_incident(pool, ON_COASTAL_ROAD).await;

    assert_eq!(list_field(&server, "routeId").await, ["coastal-westbound"]);
}

#[sqlx::test]
async fn assigns_no_route_to_an_incident_far_from_the_main_roads(pool: PgPool) {
    let server = spawn_with_incident(pool, (40.62, 40.3)).await;

    assert_eq!(list_field(&server, "routeId").await, [Value::Null]);
}

#[sqlx::test]
async fn ignores_an_incident_outside_the_province(pool: PgPool) {
    let server = spawn_with_incident(pool, (0.0, 0.0)).await;

    assert!(list_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn ends_an_incident_that_the_feed_no_longer_lists(pool: PgPool) {
    let server = spawn_with_incident(pool, ON_COASTAL_ROAD).await;

    server.read_json_feed(Feed::Incident, json!([])).await;

    assert!(list_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn keeps_an_incident_when_the_feed_is_restructured(pool: PgPool) {
    let server = spawn_with_incident(pool, ON_COASTAL_ROAD).await;
    let response = ResponseTemplate::new(200).set_body_json(json!([{ "identifier": 7 }]));

    server
        .read_feed(Feed::Incident, response)
        .await
        .unwrap_err();

    assert_eq!(list_field(&server, "type").await, ["works"]);
}

#[sqlx::test]
async fn expires_an_incident_two_hours_after_it_was_last_listed(pool: PgPool) {
    let server = spawn_with_incident(pool, ON_COASTAL_ROAD).await;

    server.clock.advance_by(TimeDelta::hours(2));

    assert!(list_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn reads_the_datex_format(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &["--incident-feed-format=datex"]).await;
    let response =
        ResponseTemplate::new(200).set_body_string(include_str!("../fixtures/incidents-datex.xml"));

    server.read_feed(Feed::Incident, response).await.unwrap();

    assert_eq!(
        list_field(&server, "type").await,
        ["accident", "closure", "works"]
    );
}
