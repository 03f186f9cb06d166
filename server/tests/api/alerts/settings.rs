use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::{
    AlertFixture, ROUTE_ID, build_premium_settings, build_reminder, build_settings,
};
use crate::support::assert_problem;

fn build_reminder_overrides(field: &str, value: Value) -> Value {
    let mut reminder = build_reminder("08:00", &[1]);
    reminder[field] = value;
    json!({ "reminders": [reminder] })
}

#[sqlx::test]
async fn names_the_invalid_field(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.server.register_device().await;
    let reminder = build_reminder("08:00", &[1]);
    let cases = [
        ("sensitivity", json!({ "sensitivity": "extreme" })),
        ("locale", json!({ "locale": "de" })),
        ("quietStart", json!({ "quietStart": "24:00" })),
        ("quietEnd", json!({ "quietEnd": "7:00" })),
        ("morningSummary", json!({ "morningSummary": "07:30:00" })),
        (
            "followedRoutes[1]",
            json!({ "followedRoutes": [ROUTE_ID, "a\u{0}"] }),
        ),
        (
            "followedRoutes[1]",
            json!({ "followedRoutes": [ROUTE_ID, ROUTE_ID] }),
        ),
        ("snowAlertPlateaus[0]", json!({ "snowAlertPlateaus": [""] })),
        ("pushToken", json!({ "pushToken": "" })),
        ("pushToken", json!({ "pushToken": "a\u{0}" })),
        ("pushToken", json!({ "pushToken": "a".repeat(1025) })),
        (
            "entitlement.expiresAt",
            json!({ "entitlement": { "premium": true, "expiresAt": "" } }),
        ),
        ("reminders", json!({ "reminders": vec![&reminder; 21] })),
        (
            "reminders[1].id",
            json!({ "reminders": [reminder, reminder] }),
        ),
        (
            "reminders[0].id",
            build_reminder_overrides("id", json!("\u{0}")),
        ),
        (
            "reminders[0].time",
            build_reminder_overrides("time", json!("08:60")),
        ),
        (
            "reminders[0].days",
            build_reminder_overrides("days", json!([])),
        ),
        (
            "reminders[0].days",
            build_reminder_overrides("days", json!([0])),
        ),
        (
            "reminders[0].days[0]",
            build_reminder_overrides("days", json!([1e30])),
        ),
        (
            "reminders[0].routeId",
            build_reminder_overrides("routeId", json!("a".repeat(65))),
        ),
    ];

    for (expected_field, overrides) in cases {
        let response = fixture
            .put_settings(&device, build_settings(overrides))
            .await;

        let problem = assert_problem(response, 422, "invalid_field").await;
        assert_eq!(problem["field"], expected_field);
    }
}

#[sqlx::test]
async fn does_not_count_unknown_routes_towards_the_free_limit(pool: PgPool) {
    let overrides = json!({ "followedRoutes": ["removed-1", "removed-2", ROUTE_ID] });
    let fixture = AlertFixture::spawn_with_device(pool, build_settings(overrides)).await;

    fixture.process_reading(18.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn ignores_the_snow_alert_of_an_unknown_plateau(pool: PgPool) {
    let overrides = json!({ "snowAlertPlateaus": ["removed", "zigana"] });

    let fixture = AlertFixture::spawn_with_device(pool, build_settings(overrides)).await;

    assert_eq!(fixture.count_rows("snow_subscriptions").await, 1);
}

#[sqlx::test]
async fn ignores_the_reminder_of_an_unknown_route(pool: PgPool) {
    let mut overrides = build_reminder_overrides("routeId", json!("removed"));
    overrides["morningSummary"] = json!("07:30");

    let fixture = AlertFixture::spawn_with_device(pool, build_settings(overrides)).await;

    assert_eq!(fixture.count_rows("alert_schedules").await, 1);
}

#[sqlx::test]
async fn accepts_an_expiry_at_either_end_of_the_date_range(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.server.register_device().await;

    for expires_at in ["-262143-01-01T00:00:00Z", "+262142-12-31T23:59:59Z"] {
        let settings =
            build_premium_settings(json!({ "entitlement": { "expiresAt": expires_at } }));

        assert_eq!(fixture.put_settings(&device, settings).await.status(), 204);
    }
}

#[sqlx::test]
async fn rejects_an_unknown_bearer_token(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;

    let response = fixture
        .put_settings("unknown", build_settings(json!({})))
        .await;

    assert_problem(response, 401, "unauthorized").await;
}

#[sqlx::test]
async fn moves_a_push_token_to_the_device_that_reported_it_last(pool: PgPool) {
    let fixture = AlertFixture::spawn_with_device(pool, build_settings(json!({}))).await;

    fixture
        .add_device(build_settings(json!({ "locale": "en" })))
        .await;
    fixture.process_reading(18.0).await;

    assert_eq!(
        fixture.gateway.collect_field("title"),
        ["Sahil Yolu · Towards Akçaabat"]
    );
}

#[sqlx::test]
async fn assigns_a_concurrently_reported_push_token_to_one_device(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;

    join_all((0..4).map(|_| fixture.add_device(build_settings(json!({}))))).await;

    assert_eq!(fixture.count_rows("push_recipients").await, 1);
}

#[sqlx::test]
async fn stops_pushes_when_the_push_token_becomes_null(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.add_device(build_settings(json!({}))).await;

    fixture
        .save_settings(&device, build_settings(json!({ "pushToken": null })))
        .await;
    fixture.process_reading(18.0).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn deletes_settings_and_queued_pushes_with_the_device(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let overrides = json!({ "eveningSummary": "17:42", "snowAlertPlateaus": ["zigana"] });
    let device = fixture.add_device(build_premium_settings(overrides)).await;
    fixture
        .server
        .run_job("enqueue-scheduled-alerts")
        .await
        .unwrap();

    fixture.server.delete_device(&device).await;

    for table_name in [
        "alert_settings",
        "route_follows",
        "alert_schedules",
        "sent_scheduled_alerts",
        "snow_subscriptions",
        "push_recipients",
        "push_queue",
    ] {
        assert_eq!(fixture.count_rows(table_name).await, 0, "{table_name}");
    }
}

#[sqlx::test]
async fn purges_an_unfollowed_route_and_keeps_a_followed_one(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let settings = build_settings(json!({ "followedRoutes": [ROUTE_ID, "coastal-eastbound"] }));
    let device = fixture.add_device(settings).await;
    fixture
        .save_settings(&device, build_settings(json!({})))
        .await;

    fixture.server.run_job("purge-alert-state").await.unwrap();

    assert_eq!(fixture.count_rows("route_follows").await, 1);
}
