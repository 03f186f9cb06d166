//! An unreadable optional field costs only that field, and an invalid item only that item.

use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use crate::support::{START_TIME, TestServer, build_reading, collect_field};

/// Reads `items` from `feed`, and returns the list at `path`.
async fn read_list(pool: PgPool, feed: Feed, items: Value, path: &str) -> Value {
    let server = TestServer::spawn(pool).await;
    server.read_json_feed(feed, items).await;
    server.get_json(path).await
}

fn build_incident(id: &str, lat: Value) -> Value {
    json!({ "id": id, "type": "works", "lat": lat, "lng": 39.72, "reportedAt": START_TIME })
}

#[sqlx::test]
async fn keeps_a_reading_with_a_blank_normal_time(pool: PgPool) {
    let mut reading = build_reading("coastal-westbound", 18.0);
    reading["normalMin"] = json!("");

    let list = read_list(pool, Feed::Traffic, json!([reading]), "/routes").await;

    assert_eq!(list["items"][0]["currentMin"], 18.0);
}

#[sqlx::test]
async fn keeps_a_valid_segment_beside_an_invalid_one(pool: PgPool) {
    let segment = json!({ "startIndex": 0, "endIndex": 2, "level": "jammed" });
    let mut reading = build_reading("coastal-westbound", 18.0);
    reading["segments"] = json!([segment, { "startIndex": 2, "endIndex": 4, "level": "unknown" }]);

    let list = read_list(pool, Feed::Traffic, json!([reading]), "/routes").await;

    assert_eq!(list["items"][0]["segments"][0], segment);
}

#[sqlx::test]
async fn keeps_a_flight_with_a_gate_of_the_wrong_type(pool: PgPool) {
    let items = json!([{
        "number": "TK2834", "direction": "arr", "city": "İstanbul", "status": "scheduled",
        "scheduled": START_TIME, "gate": false,
    }]);

    let list = read_list(pool, Feed::Flight, items, "/flights?dir=arr").await;

    assert_eq!(collect_field(&list, "gate"), [Value::Null]);
}

#[sqlx::test]
async fn keeps_an_aircraft_with_a_blank_heading(pool: PgPool) {
    let items = json!([{
        "icao24": "4bb1c5", "lat": 41.05, "lng": 39.6, "altitudeM": 900,
        "seenAt": START_TIME, "headingDeg": "",
    }]);

    let list = read_list(pool, Feed::Aircraft, items, "/aircraft").await;

    assert_eq!(collect_field(&list, "headingDeg"), [Value::Null]);
}

#[sqlx::test]
async fn keeps_a_camera_with_a_thumbnail_of_the_wrong_type(pool: PgPool) {
    let page_url = json!("https://cameras.example/meydan");
    let items = json!([{ "id": "meydan", "pageUrl": page_url, "thumbnailUrl": false }]);

    let list = read_list(pool, Feed::Camera, items, "/cameras").await;

    assert!(collect_field(&list, "pageUrl").contains(&page_url));
}

#[sqlx::test]
async fn reads_an_incident_coordinate_with_a_decimal_comma(pool: PgPool) {
    let items = json!([build_incident("7", json!("41,01"))]);

    let list = read_list(pool, Feed::Incident, items, "/incidents").await;

    assert_eq!(collect_field(&list, "lat"), [41.01]);
}

#[sqlx::test]
async fn stores_an_incident_beside_one_whose_id_exceeds_the_index_limit(pool: PgPool) {
    let oversized_id: String = (0..5000).map(|number| number.to_string()).collect();
    let items = json!([
        build_incident(&oversized_id, json!(41.0)),
        build_incident("7", json!(41.01))
    ]);

    let list = read_list(pool, Feed::Incident, items, "/incidents").await;

    assert_eq!(collect_field(&list, "lat"), [41.01]);
}
