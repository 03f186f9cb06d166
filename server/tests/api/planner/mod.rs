mod closures;
mod network_cache;
mod places;
mod snapping;
mod travel_times;

use reqwest::{Method, Response};
use serde_json::{Value, json};
use yoroz_server::feeds::Feed;

use crate::support::TestServer;

/// (latitude, longitude).
type Point = (f64, f64);

const BESIRLI: Point = (40.99505, 39.66272);
const KTU: Point = (41.00005, 39.7686);
/// The first point of `tanjant-eastbound`, where it leaves the coastal road.
const TANJANT_START: Point = (40.99625, 39.67701);
/// The junction at which Tanjant meets the coastal road again.
const DEGIRMENDERE: Point = (40.99776, 39.7469);
/// The points of `airport-eastbound` at indices 0, 8 and 22. No other main road runs beside it.
const AIRPORT_ROAD_START: Point = (40.99998, 39.76856);
const AIRPORT_JUNCTION: Point = (40.99364, 39.78052);
const AIRPORT_ROAD_END: Point = (40.98522, 39.81494);

fn build_plan_request(origin: Point, destination: Point) -> Value {
    let [origin, destination] =
        [origin, destination].map(|(lat, lng)| json!({ "lat": lat, "lng": lng }));
    json!({ "origin": origin, "destination": destination })
}

async fn request_plan(server: &TestServer, origin: Point, destination: Point) -> Response {
    server
        .build_request(Method::POST, "/route-plans")
        .json(&build_plan_request(origin, destination))
        .send()
        .await
        .unwrap()
}

async fn get_plan(server: &TestServer, origin: Point, destination: Point) -> Value {
    let response = request_plan(server, origin, destination).await;
    assert_eq!(response.status(), 200, "{origin:?} to {destination:?}");
    response.json().await.unwrap()
}

/// Reads `items` and publishes the change, as the background loops do.
async fn publish_feed(server: &TestServer, feed: Feed, items: Value) {
    server.read_json_feed(feed, items).await;
    server.publisher.rebuild_all().await.unwrap();
}

fn collect_leg_field(plan: &Value, field: &str) -> Vec<Value> {
    let legs = plan["legs"].as_array().unwrap();
    legs.iter().map(|leg| leg[field].clone()).collect()
}

#[track_caller]
fn assert_near(actual: &Value, expected: f64, tolerance: f64) {
    let difference = (actual.as_f64().unwrap() - expected).abs();
    assert!(
        difference <= tolerance,
        "expected {expected} ± {tolerance}, got {actual}"
    );
}
