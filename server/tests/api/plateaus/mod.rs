mod current_warnings;
mod feed;
mod list;
mod open_meteo;

use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use crate::support::{START_TIME, TestServer};

/// A `json` item for Zigana with no warning, with the fields of `overrides` replaced.
fn build_weather(overrides: Value) -> Value {
    let mut item = json!({
        "id": "zigana",
        "tempC": 5.5,
        "windKmh": 24,
        "condition": "cloudy",
        "forecast": [build_day("2027-01-08", "cloudy")],
        "updatedAt": START_TIME,
    });
    for (field, value) in overrides.as_object().unwrap() {
        item[field] = value.clone();
    }
    item
}

fn build_day(date: &str, condition: &str) -> Value {
    json!({ "date": date, "minC": -7.0, "maxC": 6.0, "condition": condition })
}

async fn read_weather(server: &TestServer, overrides: Value) {
    server
        .read_json_feed(Feed::Weather, json!([build_weather(overrides)]))
        .await;
}

async fn spawn_with_weather(pool: PgPool, overrides: Value) -> TestServer {
    let server = TestServer::spawn(pool).await;
    read_weather(&server, overrides).await;
    server
}

async fn get_zigana(server: &TestServer) -> Value {
    server.get_item("/plateaus", "zigana").await
}
