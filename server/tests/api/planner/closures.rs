use sqlx::PgPool;

use super::*;
use crate::support::START_TIME;

/// On the westbound carriageway of the coastal road. The journeys here are eastbound.
const MOLOZ: Point = (41.0117, 39.7228);

async fn spawn_with_incident(pool: PgPool, incident_type: &str, (lat, lng): Point) -> TestServer {
    let server = TestServer::spawn(pool).await;
    let item =
        json!({ "id": 1, "type": incident_type, "lat": lat, "lng": lng, "reportedAt": START_TIME });
    publish_feed(&server, Feed::Incident, json!([item])).await;
    server
}

async fn list_routes_through_the_centre(server: &TestServer) -> Vec<Value> {
    collect_leg_field(
        &get_plan(server, TANJANT_START, DEGIRMENDERE).await,
        "routeId",
    )
}

#[sqlx::test]
async fn avoids_a_closed_stretch(pool: PgPool) {
    let server = spawn_with_incident(pool, "closure", MOLOZ).await;

    assert_eq!(
        list_routes_through_the_centre(&server).await,
        ["tanjant-eastbound"]
    );
}

#[sqlx::test]
async fn does_not_avoid_an_accident(pool: PgPool) {
    let server = spawn_with_incident(pool, "accident", MOLOZ).await;

    assert_eq!(
        list_routes_through_the_centre(&server).await,
        ["coastal-eastbound"]
    );
}

#[sqlx::test]
async fn ignores_a_closure_away_from_the_main_roads(pool: PgPool) {
    let server = spawn_with_incident(pool, "closure", (41.0147, 39.7228)).await;

    assert_eq!(
        list_routes_through_the_centre(&server).await,
        ["coastal-eastbound"]
    );
}

#[sqlx::test]
async fn uses_a_stretch_again_when_its_closure_ends(pool: PgPool) {
    let server = spawn_with_incident(pool, "closure", MOLOZ).await;
    list_routes_through_the_centre(&server).await;

    publish_feed(&server, Feed::Incident, json!([])).await;

    assert_eq!(
        list_routes_through_the_centre(&server).await,
        ["coastal-eastbound"]
    );
}

#[sqlx::test]
async fn uses_the_open_stretches_of_a_route_with_a_closure(pool: PgPool) {
    let server = spawn_with_incident(pool, "closure", MOLOZ).await;

    let plan = get_plan(&server, BESIRLI, KTU).await;

    assert_eq!(
        collect_leg_field(&plan, "routeId"),
        [
            "coastal-eastbound",
            "tanjant-eastbound",
            "coastal-eastbound"
        ]
    );
    assert_eq!(collect_leg_field(&plan, "isClosed"), [false; 3]);
}

#[sqlx::test]
async fn marks_the_leg_closed_when_there_is_no_alternative(pool: PgPool) {
    let server = spawn_with_incident(pool, "closure", AIRPORT_JUNCTION).await;

    let plan = get_plan(&server, AIRPORT_ROAD_START, AIRPORT_ROAD_END).await;

    assert_eq!(collect_leg_field(&plan, "isClosed"), [true]);
    assert_eq!(plan["totalMin"], 5.0);
}
