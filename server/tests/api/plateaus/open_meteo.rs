use std::collections::HashMap;

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::get_zigana;
use crate::support::TestServer;

const FIXTURE: &str = include_str!("../../fixtures/weather-open-meteo.json");
const LOCATION_COUNT: usize = 16;

/// The temperature of each location equals its index.
fn build_locations(location_count: usize) -> Vec<Value> {
    let build_location = |index| {
        let mut location: Value = serde_json::from_str(FIXTURE).unwrap();
        location["current"]["temperature_2m"] = json!(index);
        location
    };
    (0..location_count).map(build_location).collect()
}

async fn spawn_server(pool: PgPool) -> TestServer {
    TestServer::spawn_with(pool, &["--weather-feed-format=open-meteo"]).await
}

async fn read_locations(server: &TestServer, locations: Vec<Value>) -> anyhow::Result<()> {
    let response = ResponseTemplate::new(200).set_body_json(locations);
    server.read_feed(Feed::Weather, response).await
}

#[sqlx::test]
async fn requests_every_location_with_its_elevation(pool: PgPool) {
    let server = spawn_server(pool).await;

    read_locations(&server, build_locations(LOCATION_COUNT))
        .await
        .unwrap();

    let url = &server.feed_server.received_requests().await.unwrap()[0].url;
    let query: HashMap<_, _> = url.query_pairs().collect();
    assert_eq!(url.path(), "/weather/v1/forecast");
    assert_eq!(query["key"], "feed-secret");
    assert_eq!(query["latitude"].split(',').count(), LOCATION_COUNT);
    assert!(query["elevation"].ends_with(",2050,40"));
}

#[sqlx::test]
async fn matches_locations_by_index_also_after_an_invalid_one(pool: PgPool) {
    let server = spawn_server(pool).await;
    let mut locations = build_locations(LOCATION_COUNT);
    locations[0]["current"]["temperature_2m"] = Value::Null;

    read_locations(&server, locations).await.unwrap();

    assert_eq!(get_zigana(&server).await["tempC"], 14.0);
    assert_eq!(server.get_json("/plateaus").await["cityTempC"], 15.0);
}

#[sqlx::test]
async fn stores_nothing_when_a_location_is_missing(pool: PgPool) {
    let server = spawn_server(pool).await;

    read_locations(&server, build_locations(LOCATION_COUNT - 1))
        .await
        .unwrap_err();

    assert_eq!(server.get_json("/plateaus").await["updatedAt"], Value::Null);
}
