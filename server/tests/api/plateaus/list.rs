use serde_json::{Value, json};
use sqlx::PgPool;

use super::{build_day, get_zigana, spawn_with_weather};
use crate::support::{TestServer, collect_field};

#[sqlx::test]
async fn lists_all_fifteen_plateaus_with_null_weather_before_the_first_read(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let list = server.get_json("/plateaus").await;

    assert_eq!(collect_field(&list, "tempC"), vec![Value::Null; 15]);
    assert_eq!(list["updatedAt"], Value::Null);
}

#[sqlx::test]
async fn combines_the_catalogue_with_the_reading(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({ "snowCm": 42 })).await;

    assert_eq!(
        get_zigana(&server).await,
        json!({
            "id": "zigana",
            "name": "Zigana",
            "altitudeM": 2050,
            "lat": 40.64133,
            "lng": 39.40367,
            "tempC": 5.5,
            "windKmh": 24.0,
            "condition": "cloudy",
            "snowCm": 42.0,
            "warnings": [],
            "forecast": [build_day("2027-01-08", "cloudy")],
            "updatedAt": "2027-01-08T14:42:00Z",
        })
    );
}

#[sqlx::test]
async fn warns_of_chains_when_it_snows_at_minus_one_degree(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({ "tempC": -1, "condition": "snow" })).await;

    assert_eq!(
        get_zigana(&server).await["warnings"],
        json!(["snow_chains"])
    );
}

#[sqlx::test]
async fn computes_warnings_from_the_stored_visibility_and_rain(pool: PgPool) {
    let overrides = json!({ "tempC": 0, "visibilityM": 400, "recentRainMm": 1.2 });
    let server = spawn_with_weather(pool, overrides).await;

    assert_eq!(
        get_zigana(&server).await["warnings"],
        json!(["icing", "fog"])
    );
}

#[sqlx::test]
async fn reports_the_city_centre_outside_the_items(pool: PgPool) {
    let server = spawn_with_weather(pool, json!({ "id": "city-centre" })).await;

    let list = server.get_json("/plateaus").await;

    assert_eq!(list["cityTempC"], 5.5);
    assert_eq!(list["cityCondition"], "cloudy");
    assert_eq!(list["cityUpdatedAt"], "2027-01-08T14:42:00Z");
    assert_eq!(collect_field(&list, "tempC"), vec![Value::Null; 15]);
}

#[sqlx::test]
async fn advances_the_four_forecast_days_at_local_midnight(pool: PgPool) {
    let days: Vec<_> = (8..=13)
        .map(|day| build_day(&format!("2027-01-{day:02}"), "clear"))
        .collect();
    let server = spawn_with_weather(pool, json!({ "forecast": days })).await;

    server.clock.set_time("2027-01-08T23:59");
    assert_eq!(get_zigana(&server).await["forecast"], json!(days[0..4]));

    server.clock.set_time("2027-01-09T00:00");
    assert_eq!(get_zigana(&server).await["forecast"], json!(days[1..5]));
}
