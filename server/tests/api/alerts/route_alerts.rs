use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::{AlertFixture, ROUTE_ID, build_premium_settings, build_settings};

const THREE_ROUTE_IDS: [&str; 3] = ["tanjant-eastbound", ROUTE_ID, "akyazi-eastbound"];

async fn spawn_with_follower(pool: PgPool) -> AlertFixture {
    AlertFixture::spawn_with_device(pool, build_settings(json!({}))).await
}

/// Jams [`THREE_ROUTE_IDS`], and returns the ids of the alerted routes in alphabetical order.
async fn collect_alerted_routes(pool: PgPool, settings: Value) -> Vec<Value> {
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;
    fixture
        .store_readings(&THREE_ROUTE_IDS.map(|id| (id, 25.0)))
        .await;
    fixture.run_job_and_dispatch("enqueue-route-alerts").await;
    fixture.gateway.collect_field("collapse_id")
}

#[sqlx::test]
async fn sends_one_push_at_ratio_1_3_and_none_at_1_35_ten_minutes_later(pool: PgPool) {
    let fixture = spawn_with_follower(pool).await;

    fixture.process_reading(13.0).await;
    fixture.advance_minutes(10);
    fixture.process_reading(13.5).await;

    assert_eq!(
        fixture.gateway.collect_field("message"),
        ["Trafik yavaşladı: 13 dk (+3 dk gecikme)"]
    );
}

#[sqlx::test]
async fn repeats_after_thirty_minutes_while_the_threshold_holds(pool: PgPool) {
    let fixture = spawn_with_follower(pool).await;
    fixture.process_reading(13.0).await;

    fixture.advance_minutes(30);
    fixture.process_reading(13.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 2);
}

#[sqlx::test]
async fn does_not_repeat_without_a_new_reading(pool: PgPool) {
    let fixture = spawn_with_follower(pool).await;
    fixture.process_reading(13.0).await;
    fixture.advance_minutes(29);
    fixture.process_reading(13.0).await;

    fixture.advance_minutes(2);
    fixture.run_job_and_dispatch("enqueue-route-alerts").await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn ignores_a_stale_reading(pool: PgPool) {
    let fixture = spawn_with_follower(pool).await;
    fixture.store_readings(&[(ROUTE_ID, 25.0)]).await;
    fixture.advance_minutes(11);

    fixture.run_job_and_dispatch("enqueue-route-alerts").await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn alerts_only_devices_whose_threshold_is_reached(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    for sensitivity in ["low", "medium", "high"] {
        let overrides = json!({ "sensitivity": sensitivity, "pushToken": sensitivity });
        fixture.add_device(build_settings(overrides)).await;
    }

    fixture.process_reading(13.0).await;

    assert_eq!(fixture.gateway.collect_tokens(), ["medium"]);
}

#[sqlx::test]
async fn does_not_alert_a_follower_of_the_opposite_direction(pool: PgPool) {
    let settings = build_settings(json!({ "followedRoutes": ["coastal-eastbound"] }));

    assert!(collect_alerted_routes(pool, settings).await.is_empty());
}

#[sqlx::test]
async fn writes_in_the_language_of_the_device(pool: PgPool) {
    let settings = build_settings(json!({ "locale": "en" }));
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;

    fixture.process_reading(17.5).await;

    let notification = fixture.gateway.get_only_notification();
    assert_eq!(notification["title"], "Sahil Yolu · Towards Akçaabat");
    assert_eq!(
        notification["message"],
        "Traffic is heavy: 18 min (+8 min delay)"
    );
}

#[sqlx::test]
async fn alerts_a_free_device_for_its_first_two_routes(pool: PgPool) {
    let settings = build_settings(json!({ "followedRoutes": THREE_ROUTE_IDS }));

    assert_eq!(
        collect_alerted_routes(pool, settings).await,
        [ROUTE_ID, "tanjant-eastbound"]
    );
}

#[sqlx::test]
async fn alerts_a_premium_device_for_every_route(pool: PgPool) {
    let settings = build_premium_settings(json!({ "followedRoutes": THREE_ROUTE_IDS }));

    assert_eq!(collect_alerted_routes(pool, settings).await.len(), 3);
}

#[sqlx::test]
async fn applies_the_free_limit_when_premium_lapses_without_an_update(pool: PgPool) {
    let settings = build_premium_settings(json!({ "followedRoutes": THREE_ROUTE_IDS }));
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;
    fixture.server.clock.set_time("2027-03-01T12:00");
    fixture.store_readings(&[(THREE_ROUTE_IDS[2], 25.0)]).await;

    fixture.run_job_and_dispatch("enqueue-route-alerts").await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn stops_alerting_after_an_unfollow(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.add_device(build_settings(json!({}))).await;
    fixture
        .save_settings(&device, build_settings(json!({ "followedRoutes": [] })))
        .await;

    fixture.process_reading(25.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn keeps_the_repeat_limit_when_a_route_is_followed_again(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.add_device(build_settings(json!({}))).await;
    fixture.process_reading(13.0).await;
    fixture
        .save_settings(&device, build_settings(json!({ "followedRoutes": [] })))
        .await;
    fixture.advance_minutes(10);
    fixture.server.run_job("purge-alert-state").await.unwrap();

    fixture
        .save_settings(&device, build_settings(json!({})))
        .await;
    fixture.process_reading(13.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn keeps_the_repeat_limit_after_a_restart(pool: PgPool) {
    // Stopping `original` would break the connections that its workers added to the shared pool.
    let original = spawn_with_follower(pool.clone()).await;
    original.process_reading(13.0).await;
    let restarted = AlertFixture::spawn(pool).await;

    restarted.advance_minutes(10);
    restarted.process_reading(13.5).await;

    assert_eq!(restarted.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn alerts_on_the_next_run_when_the_queue_write_fails(pool: PgPool) {
    let fixture = spawn_with_follower(pool.clone()).await;
    fixture.store_readings(&[(ROUTE_ID, 13.0)]).await;
    let reject_writes = "ALTER TABLE push_queue ADD CONSTRAINT reject_writes CHECK (false)";
    sqlx::query(reject_writes).execute(&pool).await.unwrap();
    fixture
        .server
        .run_job("enqueue-route-alerts")
        .await
        .unwrap_err();
    let allow_writes = "ALTER TABLE push_queue DROP CONSTRAINT reject_writes";
    sqlx::query(allow_writes).execute(&pool).await.unwrap();

    fixture.run_job_and_dispatch("enqueue-route-alerts").await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}
