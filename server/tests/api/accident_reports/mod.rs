mod confirmation;
mod merging;
mod retention;
mod submission;

use reqwest::{Method, Response};
use serde_json::{Value, json};
use uuid::Uuid;
use yoroz_server::{feeds::Feed, geometry::Position};

use crate::{
    incidents::list_field,
    support::{START_TIME, TestServer},
};

/// On the coastal road, westbound.
const MOLOZ: Position = Position {
    lat: 41.0117,
    lng: 39.7228,
};

fn move_south(position: Position, distance_m: f64) -> Position {
    const METRES_PER_LATITUDE_DEGREE: f64 = 111_195.0;
    Position {
        lat: position.lat - distance_m / METRES_PER_LATITUDE_DEGREE,
        ..position
    }
}

async fn send_report_with_id(
    server: &TestServer,
    token: &str,
    id: Uuid,
    position: Position,
) -> Response {
    server
        .build_request(Method::POST, "/incidents")
        .bearer_auth(token)
        .json(&json!({ "id": id, "lat": position.lat, "lng": position.lng }))
        .send()
        .await
        .unwrap()
}

async fn send_report(server: &TestServer, token: &str, position: Position) -> Response {
    send_report_with_id(server, token, Uuid::new_v4(), position).await
}

/// Returns the incident that the report created or joined.
async fn report_from_new_device(server: &TestServer, position: Position) -> Value {
    let response = send_report(server, &server.register_device().await, position).await;
    assert_eq!(response.status(), 201);
    response.json().await.unwrap()
}

async fn read_feed_incident(server: &TestServer, incident_type: &str, position: Position) {
    let Position { lat, lng } = position;
    let item =
        json!({ "id": 7, "type": incident_type, "lat": lat, "lng": lng, "reportedAt": START_TIME });
    server.read_json_feed(Feed::Incident, json!([item])).await;
}

async fn count_stored_reports(server: &TestServer) -> i64 {
    let query = sqlx::query_scalar("SELECT count(*) FROM accident_reports");
    query.fetch_one(&server.context.pool).await.unwrap()
}
