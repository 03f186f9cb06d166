mod clock;
mod database_proxy;
mod server;
mod timeouts;

use serde_json::{Value, json};
use sqlx::{PgPool, PgTransaction};

pub use self::{
    clock::START_TIME,
    database_proxy::{DatabaseProxy, spawn_behind_proxy},
    server::TestServer,
    timeouts::{LONG_TIMEOUTS, SHORT_TIMEOUT, WAIT_TIMEOUT},
};

/// A `json` traffic item measured at [`START_TIME`].
pub fn build_reading(route_id: &str, current_min: f64) -> Value {
    build_reading_at(route_id, current_min, START_TIME)
}

pub fn build_reading_at(route_id: &str, current_min: f64, local_time: &str) -> Value {
    json!({ "id": route_id, "currentMin": current_min, "updatedAt": local_time })
}

/// The value of `field` in each item of a list response.
pub fn collect_field(list: &Value, field: &str) -> Vec<Value> {
    list["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

/// Blocks every registration until the returned transaction ends.
pub async fn lock_devices_table(pool: &PgPool) -> PgTransaction<'static> {
    pool.begin_with("BEGIN; LOCK TABLE devices").await.unwrap()
}

/// Asserts a problem+json response and returns its body.
pub async fn assert_problem(
    response: reqwest::Response,
    expected_status: u16,
    expected_code: &str,
) -> Value {
    assert_eq!(response.status(), expected_status);
    assert_eq!(
        response.headers()["content-type"],
        "application/problem+json"
    );
    let problem: Value = response.json().await.unwrap();
    assert_eq!(problem["code"], expected_code);
    problem
}
