use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use super::fixture::{AlertFixture, build_premium_settings, build_settings};
use crate::support::START_TIME;

async fn spawn_with_subscriber(pool: PgPool, plateau_id: &str) -> AlertFixture {
    let settings = build_premium_settings(json!({ "snowAlertPlateaus": [plateau_id] }));
    AlertFixture::spawn_with_device(pool, settings).await
}

fn build_zigana_weather(condition: &str) -> Value {
    json!({ "id": "zigana", "tempC": -1, "windKmh": 20, "condition": condition, "forecast": [] })
}

/// Stores `weather` as measured at `local_time`, evaluates it then and delivers the queue.
async fn process_weather(fixture: &AlertFixture, mut weather: Value, local_time: &str) {
    weather["updatedAt"] = json!(local_time);
    fixture.server.clock.set_time(local_time);
    fixture
        .server
        .read_json_feed(Feed::Weather, json!([weather]))
        .await;
    fixture.server.run_job("purge-alert-state").await.unwrap();
    fixture.run_job_and_dispatch("enqueue-snow-alerts").await;
}

async fn process_snowfall(fixture: &AlertFixture, local_time: &str) {
    process_weather(fixture, build_zigana_weather("snow"), local_time).await;
}

#[sqlx::test]
async fn alerts_a_subscriber_when_chains_may_be_needed(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "zigana").await;

    process_snowfall(&fixture, START_TIME).await;

    let notification = fixture.gateway.get_only_notification();
    assert_eq!(notification["title"], "Zigana: kar yağıyor");
    assert_eq!(
        notification["data"]["body"]["url"],
        "yoroz://plateaus/zigana"
    );
}

#[sqlx::test]
async fn alerts_separately_for_snow_tomorrow(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "zigana").await;
    process_snowfall(&fixture, START_TIME).await;
    let mut weather = build_zigana_weather("snow");
    weather["forecast"] =
        json!([{ "date": "2027-01-09", "minC": -7, "maxC": 0, "condition": "snow" }]);

    process_weather(&fixture, weather, "2027-01-08T18:00").await;

    assert_eq!(
        fixture.gateway.collect_field("title"),
        ["Zigana: kar yağıyor", "Zigana: yarın kar bekleniyor"]
    );
}

#[sqlx::test]
async fn alerts_once_on_each_day_of_a_warning(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "zigana").await;

    for local_time in [START_TIME, "2027-01-08T22:00", "2027-01-09T09:00"] {
        process_snowfall(&fixture, local_time).await;
    }

    assert_eq!(fixture.gateway.count_pushes(), 2);
}

#[sqlx::test]
async fn waits_for_the_end_of_quiet_hours(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "zigana").await;
    process_snowfall(&fixture, "2027-01-09T06:30").await;
    assert_eq!(fixture.gateway.count_pushes(), 0);

    fixture.advance_minutes(30);
    fixture.run_job_and_dispatch("enqueue-snow-alerts").await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn does_not_alert_for_icing(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "zigana").await;

    process_weather(&fixture, build_zigana_weather("rain"), START_TIME).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn does_not_alert_a_subscriber_of_another_plateau(pool: PgPool) {
    let fixture = spawn_with_subscriber(pool, "uzungol").await;

    process_snowfall(&fixture, START_TIME).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn does_not_alert_a_free_device(pool: PgPool) {
    let settings = build_settings(json!({ "snowAlertPlateaus": ["zigana"] }));
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;

    process_snowfall(&fixture, START_TIME).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}
