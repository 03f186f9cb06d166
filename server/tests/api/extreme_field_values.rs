//! Replaces each field of each request body with extreme values. None may cause a server error.

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    alerts::fixture::{build_premium_settings, build_reminder},
    support::TestServer,
};

fn build_extreme_values() -> Vec<Value> {
    vec![
        Value::Null,
        json!(true),
        json!([[]]),
        json!({ "\0": {} }),
        json!(-1),
        json!(90),
        json!(u64::MAX),
        json!(f64::MIN),
        json!(f64::MIN_POSITIVE),
        json!(""),
        json!("a\0b"),
        json!("İ".repeat(10_000)),
        json!("23:60"),
        json!("0000-01-01T00:00:00Z"),
        json!("9999-12-31T23:59:60.999999999Z"),
        json!("-262143-01-01T00:00:00+23:59"),
        json!("+262142-12-31T23:59:59-23:59"),
        json!("+262142-12-31T23:59:60Z"),
    ]
}

/// The JSON pointers of all descendants of `value`, which is at `pointer`.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let children: Vec<_> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(key, child)| (format!("{pointer}/{key}"), child))
            .collect(),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .map(|(index, child)| (format!("{pointer}/{index}"), child))
            .collect(),
        _ => Vec::new(),
    };
    let mut pointers = Vec::new();
    for (child_pointer, child) in children {
        pointers.extend(list_pointers(child, &child_pointer));
        pointers.push(child_pointer);
    }
    pointers
}

async fn assert_no_server_error(pool: PgPool, method: Method, path: &str, valid_body: Value) {
    let server = TestServer::spawn_with(pool, &["--write-rate-limit-per-minute=100000"]).await;
    let token = server.register_device().await;
    let send_body = async |body: &Value| {
        let request = server
            .build_request(method.clone(), path)
            .bearer_auth(&token);
        request.json(body).send().await.unwrap().status()
    };

    for pointer in list_pointers(&valid_body, "") {
        for value in build_extreme_values() {
            let mut body = valid_body.clone();
            *body.pointer_mut(&pointer).unwrap() = value;

            let status = send_body(&body).await;

            assert!(
                matches!(status.as_u16(), 200..=204 | 400 | 422),
                "status {status} for {pointer} in {body}"
            );
        }
    }
    // Last, because a stored accident report would rate-limit the other bodies.
    assert!(send_body(&valid_body).await.is_success());
}

#[sqlx::test]
async fn handles_extreme_values_in_a_registration(pool: PgPool) {
    assert_no_server_error(pool, Method::POST, "/devices", json!({ "platform": "ios" })).await;
}

#[sqlx::test]
async fn handles_extreme_values_in_the_settings(pool: PgPool) {
    let settings = build_premium_settings(json!({
        "snowAlertPlateaus": ["zigana"],
        "reminders": [build_reminder("08:00", &[1])],
    }));

    assert_no_server_error(pool, Method::PUT, "/devices/me", settings).await;
}

#[sqlx::test]
async fn handles_extreme_values_in_an_accident_report(pool: PgPool) {
    let report = json!({ "id": uuid::Uuid::nil(), "lat": 41.0117, "lng": 39.7228 });

    assert_no_server_error(pool, Method::POST, "/incidents", report).await;
}

#[sqlx::test]
async fn handles_extreme_values_in_a_route_plan(pool: PgPool) {
    let request = json!({
        "origin": { "lat": 41.0117, "lng": 39.7228 },
        "destination": { "lat": 40.9933, "lng": 39.7818 },
    });

    assert_no_server_error(pool, Method::POST, "/route-plans", request).await;
}
