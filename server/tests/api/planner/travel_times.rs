use chrono::TimeDelta;
use sqlx::PgPool;

use super::*;
use crate::support::build_reading;

/// `airport-eastbound` takes 9 minutes instead of its normal 5.
async fn spawn_with_airport_delay(pool: PgPool) -> TestServer {
    let server = TestServer::spawn(pool).await;
    let mut reading = build_reading("airport-eastbound", 9.0);
    reading["segments"] = json!([
        { "startIndex": 0, "endIndex": 4, "level": "free" },
        { "startIndex": 4, "endIndex": 12, "level": "jammed" },
        { "startIndex": 12, "endIndex": 22, "level": "moderate" },
    ]);
    publish_feed(&server, Feed::Traffic, json!([reading])).await;
    server
}

#[sqlx::test]
async fn switches_between_tanjant_and_the_coastal_road_when_one_jams(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    for (jammed_id, current_min, expected_id) in [
        ("coastal-eastbound", 25.0, "tanjant-eastbound"),
        ("tanjant-eastbound", 40.0, "coastal-eastbound"),
    ] {
        publish_feed(
            &server,
            Feed::Traffic,
            json!([build_reading(jammed_id, current_min)]),
        )
        .await;

        let plan = get_plan(&server, TANJANT_START, DEGIRMENDERE).await;

        assert_eq!(collect_leg_field(&plan, "routeId"), [expected_id]);
    }
}

#[sqlx::test]
async fn reports_the_reading_of_a_fully_used_route(pool: PgPool) {
    let server = spawn_with_airport_delay(pool).await;

    let plan = get_plan(&server, AIRPORT_ROAD_START, AIRPORT_ROAD_END).await;

    assert_eq!(collect_leg_field(&plan, "currentMin"), [9.0]);
    assert_eq!(collect_leg_field(&plan, "delayMin"), [4.0]);
    assert_eq!(collect_leg_field(&plan, "level"), ["heavy"]);
    assert_eq!(plan["isEstimate"], false);
}

#[sqlx::test]
async fn scales_a_partly_used_route_by_its_length(pool: PgPool) {
    let server = spawn_with_airport_delay(pool).await;

    let plan = get_plan(&server, AIRPORT_ROAD_START, AIRPORT_JUNCTION).await;

    let (leg, fraction) = (&plan["legs"][0], 1245.0 / 4315.0);
    assert_near(&leg["lengthM"], 1245.0, 5.0);
    assert_near(&leg["currentMin"], 9.0 * fraction, 0.02);
    assert_near(&leg["delayMin"], 4.0 * fraction, 0.02);
}

#[sqlx::test]
async fn clips_the_segments_to_the_leg(pool: PgPool) {
    let server = spawn_with_airport_delay(pool).await;

    let plan = get_plan(&server, AIRPORT_JUNCTION, AIRPORT_ROAD_END).await;

    let expected = json!([
        { "startIndex": 0, "endIndex": 4, "level": "jammed" },
        { "startIndex": 4, "endIndex": 14, "level": "moderate" },
    ]);
    assert_eq!(plan["legs"][0]["segments"], expected);
}

#[sqlx::test]
async fn estimates_with_the_normal_time_when_the_reading_is_stale(pool: PgPool) {
    let server = spawn_with_airport_delay(pool).await;
    server.clock.advance_by(TimeDelta::minutes(11));

    let plan = get_plan(&server, AIRPORT_ROAD_START, AIRPORT_ROAD_END).await;

    assert_eq!(collect_leg_field(&plan, "currentMin"), [5.0]);
    assert_eq!(collect_leg_field(&plan, "level"), [Value::Null]);
    assert_eq!(plan["isEstimate"], true);
}

#[sqlx::test]
async fn estimates_with_the_normal_time_when_there_is_no_reading(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let plan = get_plan(&server, BESIRLI, KTU).await;

    assert_near(&plan["totalMin"], 10.0, 0.1);
    assert_eq!(plan["isEstimate"], true);
}

#[sqlx::test]
async fn sums_the_legs_and_the_access_time(pool: PgPool) {
    let server = spawn_with_airport_delay(pool).await;

    let plan = get_plan(&server, (41.01, 39.57), (40.95, 39.84)).await;

    let leg_min: f64 = collect_leg_field(&plan, "currentMin")
        .iter()
        .filter_map(Value::as_f64)
        .sum();
    assert_near(
        &plan["totalMin"],
        leg_min + plan["accessMin"].as_f64().unwrap(),
        1e-9,
    );
}
