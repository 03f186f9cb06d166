use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::{
    AlertFixture, ROUTE_ID, build_premium_settings, build_reminder, build_settings,
};

const JOB_NAME: &str = "enqueue-scheduled-alerts";
/// The clock starts on a Friday at this time.
const START_CLOCK_TIME: &str = "17:42";
const FRIDAY: i32 = 5;

fn build_summary_settings(followed_routes: &[&str]) -> Value {
    build_premium_settings(
        json!({ "eveningSummary": START_CLOCK_TIME, "followedRoutes": followed_routes }),
    )
}

fn build_reminder_settings(time: &str, days: &[i32]) -> Value {
    build_premium_settings(json!({ "reminders": [build_reminder(time, days)] }))
}

async fn send_with_readings(pool: PgPool, settings: Value, readings: &[(&str, f64)]) -> Value {
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;
    fixture.store_readings(readings).await;
    fixture.run_job_and_dispatch(JOB_NAME).await;
    fixture.gateway.get_only_notification()
}

/// Runs the purge and the job at each of `local_times`, and returns the total number of pushes.
async fn count_pushes_at(pool: PgPool, settings: Value, local_times: &[&str]) -> usize {
    let fixture = AlertFixture::spawn_with_device(pool, settings).await;
    for local_time in local_times {
        fixture.server.clock.set_time(local_time);
        fixture.server.run_job("purge-alert-state").await.unwrap();
        fixture.run_job_and_dispatch(JOB_NAME).await;
    }
    fixture.gateway.count_pushes()
}

#[sqlx::test]
async fn summarises_the_followed_routes_worst_first(pool: PgPool) {
    let settings = build_summary_settings(&[ROUTE_ID, "tanjant-westbound"]);
    let readings = [
        (ROUTE_ID, 10.0),
        ("tanjant-westbound", 12.0),
        ("akyazi-eastbound", 20.0),
    ];

    let notification = send_with_readings(pool, settings, &readings).await;

    assert_eq!(notification["title"], "Akşam trafik özeti");
    assert_eq!(
        notification["message"],
        "Tanjant · Beşirli yönü: 12 dk (+3 dk gecikme)\nSahil Yolu · Akçaabat yönü: 10 dk, gecikme yok"
    );
}

#[sqlx::test]
async fn summarises_the_three_worst_routes_when_none_is_followed(pool: PgPool) {
    let route_ids = [
        ROUTE_ID,
        "tanjant-westbound",
        "akyazi-eastbound",
        "kanuni-eastbound",
    ];
    let readings = route_ids.map(|route_id| (route_id, 15.0));

    let notification = send_with_readings(pool, build_summary_settings(&[]), &readings).await;

    let lines = notification["message"].as_str().unwrap().lines();
    let names: Vec<_> = lines.filter_map(|line| line.split(" · ").next()).collect();
    assert_eq!(names, ["Akyazı", "Tanjant", "Sahil Yolu"]);
}

#[sqlx::test]
async fn quotes_no_time_from_a_stale_reading(pool: PgPool) {
    let fixture = AlertFixture::spawn_with_device(pool, build_summary_settings(&[ROUTE_ID])).await;
    fixture.store_readings(&[(ROUTE_ID, 18.0)]).await;
    fixture.advance_minutes(11);

    fixture.run_job_and_dispatch(JOB_NAME).await;

    assert_eq!(
        fixture.gateway.collect_field("message"),
        ["Sahil Yolu · Akçaabat yönü: güncel trafik verisi yok"]
    );
}

#[sqlx::test]
async fn reports_missing_data_when_no_route_has_a_reading(pool: PgPool) {
    let notification = send_with_readings(pool, build_summary_settings(&[]), &[]).await;

    assert_eq!(notification["message"], "Şu an güncel trafik verisi yok.");
}

#[sqlx::test]
async fn sends_a_reminder_with_the_current_time_of_its_route(pool: PgPool) {
    let settings = build_reminder_settings(START_CLOCK_TIME, &[FRIDAY]);

    let notification = send_with_readings(pool, settings, &[(ROUTE_ID, 18.0)]).await;

    assert_eq!(notification["title"], "Yola çıkma vakti");
    assert_eq!(
        notification["message"],
        "Sahil Yolu · Akçaabat yönü: 18 dk (+8 dk gecikme)"
    );
    assert_eq!(
        notification["data"]["body"]["url"],
        "yoroz://routes/coastal-westbound"
    );
}

#[sqlx::test]
async fn sends_no_reminder_on_another_weekday(pool: PgPool) {
    let settings = build_reminder_settings("08:00", &[FRIDAY]);

    assert_eq!(
        count_pushes_at(pool, settings, &["2027-01-09T08:00"]).await,
        0
    );
}

#[sqlx::test]
async fn sends_a_late_reminder_once_after_midnight(pool: PgPool) {
    let settings = build_reminder_settings("23:55", &[FRIDAY]);
    let run_times = ["2027-01-09T00:03", "2027-01-09T00:04"];

    assert_eq!(count_pushes_at(pool, settings, &run_times).await, 1);
}

#[sqlx::test]
async fn sends_a_summary_in_quiet_hours(pool: PgPool) {
    let settings = build_premium_settings(json!({ "morningSummary": "06:30" }));

    assert_eq!(
        count_pushes_at(pool, settings, &["2027-01-09T06:30"]).await,
        1
    );
}

#[sqlx::test]
async fn sends_a_summary_once_on_each_day(pool: PgPool) {
    let run_times = ["2027-01-08T17:42", "2027-01-08T17:43", "2027-01-09T17:42"];

    assert_eq!(
        count_pushes_at(pool, build_summary_settings(&[]), &run_times).await,
        2
    );
}

#[sqlx::test]
async fn sends_nothing_outside_the_fifteen_minute_window(pool: PgPool) {
    let run_times = ["2027-01-08T17:41", "2027-01-08T17:58"];

    assert_eq!(
        count_pushes_at(pool, build_summary_settings(&[]), &run_times).await,
        0
    );
}

#[sqlx::test]
async fn sends_nothing_to_a_free_device(pool: PgPool) {
    let reminders = [build_reminder(START_CLOCK_TIME, &[FRIDAY])];
    let settings =
        build_settings(json!({ "eveningSummary": START_CLOCK_TIME, "reminders": reminders }));

    assert_eq!(
        count_pushes_at(pool, settings, &["2027-01-08T17:42"]).await,
        0
    );
}

#[sqlx::test]
async fn does_not_resend_a_summary_after_a_settings_update(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let device = fixture.add_device(build_summary_settings(&[])).await;
    fixture.run_job_and_dispatch(JOB_NAME).await;

    fixture
        .save_settings(&device, build_summary_settings(&[ROUTE_ID]))
        .await;
    fixture.run_job_and_dispatch(JOB_NAME).await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn sends_a_summary_once_from_two_processes(pool: PgPool) {
    let first = AlertFixture::spawn_with_device(pool.clone(), build_summary_settings(&[])).await;
    let second = AlertFixture::spawn(pool).await;

    tokio::join!(
        first.run_job_and_dispatch(JOB_NAME),
        second.run_job_and_dispatch(JOB_NAME)
    );

    assert_eq!(
        first.gateway.count_pushes() + second.gateway.count_pushes(),
        1
    );
}
