use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use crate::support::{START_TIME, TestServer, collect_field};

async fn read_aircraft(server: &TestServer, icao24: &str) {
    let item = json!({
        "icao24": icao24, "lat": 41.05, "lng": 39.6,
        "altitudeM": 900, "headingDeg": 112, "seenAt": START_TIME,
    });
    server.read_json_feed(Feed::Aircraft, json!([item])).await;
}

async fn spawn_with_aircraft(pool: PgPool) -> TestServer {
    let server = TestServer::spawn(pool).await;
    read_aircraft(&server, "4bb1c5").await;
    server
}

async fn list_addresses(server: &TestServer) -> Vec<Value> {
    collect_field(&server.get_json("/aircraft").await, "icao24")
}

#[sqlx::test]
async fn has_no_timestamp_before_the_first_read(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    assert_eq!(
        server.get_json("/aircraft").await,
        json!({ "items": [], "updatedAt": null })
    );
}

#[sqlx::test]
async fn replaces_the_aircraft_of_the_previous_read(pool: PgPool) {
    let server = spawn_with_aircraft(pool).await;

    read_aircraft(&server, "4bc8d2").await;

    assert_eq!(list_addresses(&server).await, ["4bc8d2"]);
}

#[sqlx::test]
async fn reports_the_time_of_the_positions_when_the_source_stops_updating(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    server.clock.advance_by(TimeDelta::minutes(10));

    read_aircraft(&server, "4bb1c5").await;

    assert_eq!(
        server.get_json("/aircraft").await["updatedAt"],
        "2027-01-08T14:42:00Z"
    );
}

#[sqlx::test]
async fn keeps_a_position_of_the_last_thirty_seconds_after_an_empty_read(pool: PgPool) {
    let server = spawn_with_aircraft(pool).await;
    server.clock.advance_by(TimeDelta::seconds(30));

    server.read_json_feed(Feed::Aircraft, json!([])).await;

    assert_eq!(list_addresses(&server).await, ["4bb1c5"]);
}

#[sqlx::test]
async fn reports_an_empty_sky_when_the_source_stays_empty(pool: PgPool) {
    let server = spawn_with_aircraft(pool).await;
    server.clock.advance_by(TimeDelta::seconds(31));

    server.read_json_feed(Feed::Aircraft, json!([])).await;

    assert_eq!(
        server.get_json("/aircraft").await,
        json!({ "items": [], "updatedAt": "2027-01-08T14:42:31Z" })
    );
}

#[sqlx::test]
async fn keeps_the_list_and_its_age_after_a_truncated_or_restructured_read(pool: PgPool) {
    let server = spawn_with_aircraft(pool).await;
    let expected = server.get_json("/aircraft").await;
    server.clock.advance_by(TimeDelta::minutes(5));

    for body in ["", r#"[{"icao24": "4b"#, r#"[{"address": "4bb1c5"}]"#] {
        let response = ResponseTemplate::new(200).set_body_string(body);
        server
            .read_feed(Feed::Aircraft, response)
            .await
            .unwrap_err();

        assert_eq!(server.get_json("/aircraft").await, expected, "{body}");
    }
}

#[sqlx::test]
async fn reads_the_readsb_format(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &["--aircraft-feed-format=readsb"]).await;
    let response = ResponseTemplate::new(200)
        .set_body_string(include_str!("../fixtures/aircraft-readsb.json"));

    server.read_feed(Feed::Aircraft, response).await.unwrap();

    let list = server.get_json("/aircraft").await;
    let expected = json!({
        "icao24": "4bb1c5", "callsign": "THY2834", "lat": 41.05, "lng": 39.6,
        "altitudeM": 914.0, "headingDeg": 112.5, "seenAt": "2027-01-08T14:41:58.500Z",
    });
    assert!(
        list["items"].as_array().unwrap().contains(&expected),
        "{list}"
    );
}
