use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use crate::support::{TestServer, assert_problem, collect_field};

const ARRIVALS_PATH: &str = "/flights?dir=arr";
const THIS_EVENING: &str = "2027-01-08T20:00";

fn build_arrival(number: &str, scheduled: &str) -> Value {
    json!({
        "number": number, "direction": "arr", "city": "İstanbul",
        "scheduled": scheduled, "status": "scheduled",
    })
}

fn build_late_arrival(scheduled: &str, actual: &str) -> Value {
    let mut flight = build_arrival("TK2834", scheduled);
    flight["actual"] = json!(actual);
    flight
}

async fn spawn_with_flights(pool: PgPool, flights: &[Value]) -> TestServer {
    let server = TestServer::spawn(pool).await;
    server.read_json_feed(Feed::Flight, json!(flights)).await;
    server
}

async fn list_arrival_field(server: &TestServer, field: &str) -> Vec<Value> {
    collect_field(&server.get_json(ARRIVALS_PATH).await, field)
}

#[sqlx::test]
async fn reports_a_flight_due_at_1400_and_expected_at_1440_as_delayed_by_40_minutes(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    server.clock.set_time("2027-01-08T13:30");
    let mut flight = build_late_arrival("2027-01-08T14:00", "2027-01-08T14:40");
    flight["belt"] = json!("1");

    server.read_json_feed(Feed::Flight, json!([flight])).await;

    let expected = json!({
        "items": [{
            "id": "TK2834-arr-2027-01-08", "number": "TK2834", "direction": "arr",
            "city": "İstanbul", "scheduled": "2027-01-08T11:00:00Z", "actual": "2027-01-08T11:40:00Z",
            "status": "delayed", "delayMin": 40, "gate": null, "belt": "1",
        }],
        "updatedAt": "2027-01-08T10:30:00Z",
    });
    assert_eq!(server.get_json(ARRIVALS_PATH).await, expected);
}

#[sqlx::test]
async fn updates_the_same_flight_when_its_delay_crosses_midnight(pool: PgPool) {
    let server = spawn_with_flights(pool, &[build_arrival("TK 2834", "2027-01-08T23:10")]).await;
    server.clock.set_time("2027-01-09T01:12");
    let late_flight = build_late_arrival("2027-01-08T23:10", "2027-01-09T01:15");

    server
        .read_json_feed(Feed::Flight, json!([late_flight]))
        .await;

    let flight = server
        .get_item(ARRIVALS_PATH, "TK2834-arr-2027-01-08")
        .await;
    assert_eq!(flight["delayMin"], 125);
}

#[sqlx::test]
async fn lists_the_same_number_on_two_dates_in_scheduled_order(pool: PgPool) {
    let flights =
        ["2027-01-09T17:00", "2027-01-08T17:00"].map(|time| build_arrival("G9 283", time));

    let server = spawn_with_flights(pool, &flights).await;

    assert_eq!(
        list_arrival_field(&server, "id").await,
        ["G9283-arr-2027-01-08", "G9283-arr-2027-01-09"]
    );
}

#[sqlx::test]
async fn lists_a_repeated_row_once(pool: PgPool) {
    let flights = ["KNE 512", "KNE512"].map(|number| build_arrival(number, THIS_EVENING));

    let server = spawn_with_flights(pool, &flights).await;

    assert_eq!(list_arrival_field(&server, "number").await, ["KNE512"]);
}

#[sqlx::test]
async fn lists_only_the_requested_direction(pool: PgPool) {
    let mut departure = build_arrival("TK2835", THIS_EVENING);
    departure["direction"] = json!("dep");
    let server =
        spawn_with_flights(pool, &[build_arrival("TK2834", THIS_EVENING), departure]).await;

    let departures = server.get_json("/flights?dir=dep").await;

    assert_eq!(collect_field(&departures, "number"), ["TK2835"]);
}

#[sqlx::test]
async fn rejects_a_missing_or_unknown_direction(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    for path in ["/flights", "/flights?dir=both", "/flights?dir=%00"] {
        let response = server.build_request(Method::GET, path).send().await;

        assert_problem(response.unwrap(), 400, "malformed_request").await;
    }
}

#[sqlx::test]
async fn stores_the_other_flights_when_one_is_invalid(pool: PgPool) {
    let flights = ["", "TK2834"].map(|number| build_arrival(number, THIS_EVENING));

    let server = spawn_with_flights(pool, &flights).await;

    assert_eq!(list_arrival_field(&server, "number").await, ["TK2834"]);
}

#[sqlx::test]
async fn removes_a_past_flight_from_the_board_without_a_read(pool: PgPool) {
    let server = spawn_with_flights(pool, &[build_arrival("TK2834", THIS_EVENING)]).await;

    server.clock.set_time("2027-01-08T22:01");

    assert!(list_arrival_field(&server, "id").await.is_empty());
}

#[sqlx::test]
async fn withdraws_a_flight_that_the_source_has_stopped_listing(pool: PgPool) {
    let flights = ["PC2818", "TK2834"].map(|number| build_arrival(number, THIS_EVENING));
    let server = spawn_with_flights(pool, &flights).await;
    server.clock.advance_by(TimeDelta::minutes(31));

    server
        .read_json_feed(Feed::Flight, json!([flights[1]]))
        .await;

    assert_eq!(list_arrival_field(&server, "number").await, ["TK2834"]);
}

#[sqlx::test]
async fn keeps_the_board_and_its_age_after_an_empty_truncated_or_restructured_read(pool: PgPool) {
    let server = spawn_with_flights(pool, &[build_arrival("TK2834", THIS_EVENING)]).await;
    let expected = server.get_json(ARRIVALS_PATH).await;
    server.clock.advance_by(TimeDelta::hours(1));

    for body in [
        "",
        "[]",
        r#"[{"number": "TK28"#,
        r#"{"flights": []}"#,
        r#"[{"flightNo": "TK2834"}]"#,
    ] {
        let response = ResponseTemplate::new(200).set_body_string(body);
        let _ = server.read_feed(Feed::Flight, response).await;

        assert_eq!(server.get_json(ARRIVALS_PATH).await, expected, "{body}");
    }
}

#[sqlx::test]
async fn purges_a_flight_seven_days_after_it_was_last_listed(pool: PgPool) {
    let server = spawn_with_flights(pool.clone(), &[build_arrival("TK2834", THIS_EVENING)]).await;

    for (duration, expected_count) in [(TimeDelta::days(7), 1), (TimeDelta::seconds(1), 0)] {
        server.clock.advance_by(duration);
        server.run_job("purge-flights").await.unwrap();

        let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM flights");
        assert_eq!(query.fetch_one(&pool).await.unwrap(), expected_count);
    }
}
