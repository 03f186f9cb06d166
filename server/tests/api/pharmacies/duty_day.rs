use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use super::{TODAY, TOMORROW, build_item, build_items, list_field, spawn_with_items};
use crate::support::{TestServer, collect_field};

async fn spawn_with_two_days(pool: PgPool) -> TestServer {
    let items = json!([build_item("Liman", TODAY), build_item("Fener", TOMORROW)]);
    spawn_with_items(pool, items).await
}

async fn get_list_at(server: &TestServer, local_time: &str) -> Value {
    server.clock.set_time(local_time);
    server.get_json("/pharmacies").await
}

#[sqlx::test]
async fn serves_the_list_of_the_night_until_07_59(pool: PgPool) {
    let server = spawn_with_two_days(pool).await;

    let list = get_list_at(&server, "2027-01-09T07:59:59").await;

    assert_eq!(collect_field(&list, "name"), ["Liman"]);
    assert_eq!(list["isOutdated"], false);
}

#[sqlx::test]
async fn switches_to_the_next_list_at_08_00(pool: PgPool) {
    let server = spawn_with_two_days(pool).await;

    let list = get_list_at(&server, "2027-01-09T08:00").await;

    assert_eq!(collect_field(&list, "name"), ["Fener"]);
    assert_eq!(list["isOutdated"], false);
}

#[sqlx::test]
async fn marks_the_previous_list_as_outdated_however_recently_it_was_read(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    server.clock.set_time("2027-01-09T08:00");

    server
        .read_json_feed(Feed::Pharmacy, build_items(&["Liman"], TODAY))
        .await;

    let list = server.get_json("/pharmacies").await;
    assert_eq!(list["dutyDate"], TODAY);
    assert_eq!(list["isOutdated"], true);
}

#[sqlx::test]
async fn serves_no_list_older_than_the_previous_day(pool: PgPool) {
    let server = spawn_with_items(pool, build_items(&["Liman"], TODAY)).await;

    let list = get_list_at(&server, "2027-01-10T08:00").await;

    assert_eq!(
        list,
        json!({ "items": [], "updatedAt": null, "dutyDate": null, "isOutdated": false })
    );
}

#[sqlx::test]
async fn ends_a_duty_with_its_duty_day_by_default(pool: PgPool) {
    let server = spawn_with_items(pool, build_items(&["Liman"], TODAY)).await;

    assert_eq!(
        list_field(&server, "dutyEndsAt").await,
        ["2027-01-09T05:00:00Z"]
    );
}

#[sqlx::test]
async fn still_lists_a_duty_after_its_early_end(pool: PgPool) {
    let mut item = build_item("Liman", TODAY);
    item["dutyEndsAt"] = json!("2027-01-08T23:00");
    let server = spawn_with_items(pool, json!([item])).await;

    let list = get_list_at(&server, "2027-01-09T03:00").await;

    assert_eq!(collect_field(&list, "dutyEndsAt"), ["2027-01-08T20:00:00Z"]);
}

#[sqlx::test]
async fn purges_the_lists_before_the_previous_day(pool: PgPool) {
    let server = spawn_with_two_days(pool.clone()).await;
    server.clock.set_time("2027-01-10T08:00");

    server.run_job("purge-pharmacies").await.unwrap();

    let names: Vec<String> = sqlx::query_scalar("SELECT name FROM pharmacies")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(names, ["Fener"]);
}
