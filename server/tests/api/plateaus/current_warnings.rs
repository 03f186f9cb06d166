use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use yoroz_server::plateaus::{PlateauWarnings, RoadWarning, load_current_warnings};

use super::spawn_with_weather;

async fn load_snowfall_warnings(pool: PgPool, reading_age: TimeDelta) -> Vec<PlateauWarnings> {
    let server = spawn_with_weather(pool, json!({ "tempC": -4, "condition": "snow" })).await;
    let now = server.context.clock.now() + reading_age;
    load_current_warnings(&server.context.pool, now)
        .await
        .unwrap()
}

#[sqlx::test]
async fn includes_a_reading_that_is_exactly_ninety_minutes_old(pool: PgPool) {
    let entries = load_snowfall_warnings(pool, TimeDelta::minutes(90)).await;

    assert_eq!(
        entries,
        [PlateauWarnings {
            id: "zigana".to_owned(),
            name: "Zigana".to_owned(),
            warnings: vec![RoadWarning::SnowChains]
        }]
    );
}

#[sqlx::test]
async fn omits_a_stale_reading(pool: PgPool) {
    let entries = load_snowfall_warnings(pool, TimeDelta::minutes(91)).await;

    assert_eq!(entries, []);
}
