use sqlx::PgPool;

use super::*;
use crate::support::assert_problem;

/// North of the coastal road's northernmost point, so that point is the nearest on any road.
fn build_offshore_point(distance_m: f64) -> Point {
    (41.01231 + distance_m / 111_195.0, 39.71964)
}

#[sqlx::test]
async fn uses_the_opposite_direction_of_the_nearest_road(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let on_eastbound_carriageway = (40.99543, 39.77681);

    let plan = get_plan(&server, on_eastbound_carriageway, KTU).await;

    assert_eq!(collect_leg_field(&plan, "routeId"), ["airport-westbound"]);
}

#[sqlx::test]
async fn returns_only_the_polyline_between_the_snapped_points(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (origin, destination) = ((40.99975, 39.769275), (40.998395, 39.772915));

    let plan = get_plan(&server, origin, destination).await;

    let expected = json!([
        origin,
        [40.99952, 39.76999],
        [40.99863, 39.7725],
        destination
    ]);
    assert_eq!(collect_leg_field(&plan, "polyline"), [expected]);
}

#[sqlx::test]
async fn estimates_the_access_time_at_25_kilometres_per_hour(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let plan = get_plan(&server, build_offshore_point(2500.0), KTU).await;

    assert_near(&plan["accessMin"], 6.0, 0.1);
}

#[sqlx::test]
async fn snaps_only_within_five_kilometres(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    for (distance_m, expected_status) in [(4950.0, 200), (5050.0, 422)] {
        let response = request_plan(&server, build_offshore_point(distance_m), KTU).await;

        assert_eq!(response.status(), expected_status);
    }
}

#[sqlx::test]
async fn names_the_field_of_a_refused_position(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    for (origin, destination, expected_code, expected_field) in [
        ((0.0, 0.0), KTU, "too_far_from_road", "origin"),
        (KTU, (40.62, 40.3), "too_far_from_road", "destination"),
        ((412.0, 39.7), KTU, "invalid_field", "origin.lat"),
        (KTU, (41.0, -1e308), "invalid_field", "destination.lng"),
    ] {
        let response = request_plan(&server, origin, destination).await;

        assert_eq!(
            assert_problem(response, 422, expected_code).await["field"],
            expected_field
        );
    }
}

#[sqlx::test]
async fn returns_no_legs_when_both_ends_are_equal(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let plan = get_plan(&server, AIRPORT_JUNCTION, AIRPORT_JUNCTION).await;

    assert_eq!(plan["legs"], json!([]));
    assert_eq!(plan["totalMin"], 0.0);
}

#[sqlx::test]
async fn marks_a_plan_over_three_times_the_straight_line_as_a_detour(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (meydan, boztepe) = ((41.0044, 39.7305), (40.9999, 39.73));

    assert_eq!(get_plan(&server, meydan, boztepe).await["isDetour"], true);
    assert_eq!(get_plan(&server, meydan, KTU).await["isDetour"], false);
}
