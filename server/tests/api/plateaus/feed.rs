use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{build_day, build_weather, get_zigana, read_weather, spawn_with_weather};
use crate::support::{TestServer, collect_field};

#[sqlx::test]
async fn keeps_the_stored_weather_when_the_source_is_empty_truncated_or_restructured(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({})).await;
    let expected = server.get_json("/plateaus").await;

    for body in [
        "",
        "[]",
        r#"[{"id": "zigana", "tempC": -"#,
        r#"{"locations": []}"#,
        r#"[{"id": "zigana", "temperature": 1, "updatedAt": "2027-01-08T17:43"}]"#,
    ] {
        let response = ResponseTemplate::new(200).set_body_string(body);
        let _ = server.read_feed(Feed::Weather, response).await;

        assert_eq!(server.get_json("/plateaus").await, expected, "{body}");
    }
}

#[sqlx::test]
async fn keeps_the_stored_forecast_when_a_new_reading_has_none(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({})).await;

    read_weather(&server, json!({ "tempC": 3, "forecast": null })).await;

    let zigana = get_zigana(&server).await;
    assert_eq!(zigana["tempC"], 3.0);
    assert_eq!(zigana["forecast"][0]["date"], "2027-01-08");
}

#[sqlx::test]
async fn ignores_a_reading_older_than_the_stored_one(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({})).await;

    read_weather(
        &server,
        json!({ "tempC": 3, "updatedAt": "2027-01-08T17:41" }),
    )
    .await;

    assert_eq!(get_zigana(&server).await["tempC"], 5.5);
}

#[sqlx::test]
async fn stores_only_the_valid_items_of_a_response(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let items = [
        json!({ "id": "unknown" }),
        json!({ "id": "uzungol", "tempC": -999 }),
        json!({ "id": "kadirga", "updatedAt": "2027-01-08T17:48" }),
        json!({ "id": "ZIGANA" }),
    ];

    server
        .read_json_feed(Feed::Weather, json!(items.map(build_weather)))
        .await;

    let mut temperatures = collect_field(&server.get_json("/plateaus").await, "tempC");
    temperatures.retain(|temperature| !temperature.is_null());
    assert_eq!(temperatures, [5.5]);
}

#[sqlx::test]
async fn does_not_warn_of_fog_for_a_sentinel_visibility(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({ "visibilityM": -1 })).await;

    assert_eq!(get_zigana(&server).await["warnings"], json!([]));
}

#[sqlx::test]
async fn stores_an_impossible_or_unreadable_optional_value_as_null(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({ "windKmh": 9999, "snowCm": "n/a" })).await;

    let zigana = get_zigana(&server).await;

    assert_eq!(zigana["windKmh"], Value::Null);
    assert_eq!(zigana["snowCm"], Value::Null);
}

#[sqlx::test]
async fn lists_each_valid_forecast_day_once_in_date_order(pool: PgPool) {
    let today = build_day("2027-01-08", "clear");
    let tomorrow = build_day("2027-01-09", "rain");
    let forecast = json!([tomorrow, { "date": "Sunday" }, today, { "date": "2027-01-10" }, today]);

    let server = spawn_with_weather(pool, json!({ "forecast": forecast })).await;

    assert_eq!(
        get_zigana(&server).await["forecast"],
        json!([today, tomorrow])
    );
}

#[sqlx::test]
async fn corrects_a_swapped_minimum_and_maximum(pool: PgPool) {
    let day = json!({ "date": "2027-01-08", "minC": 6, "maxC": -7, "condition": "clear" });

    let server = spawn_with_weather(pool, json!({ "forecast": [day] })).await;

    assert_eq!(
        get_zigana(&server).await["forecast"][0],
        build_day("2027-01-08", "clear")
    );
}
