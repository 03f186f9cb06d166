//! A read that looks incomplete delays removals, and hides no other change.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{TODAY, build_items, list_field, spawn_with_items};
use crate::support::TestServer;

const STORED_NAMES: [&str; 6] = ["Ada", "Fener", "Kumsal", "Liman", "Poyraz", "Sahil"];

fn build_items_with(field: &str, value: &str) -> Value {
    let mut items = build_items(&STORED_NAMES, TODAY);
    for item in items.as_array_mut().unwrap() {
        item[field] = json!(value);
    }
    items
}

async fn spawn_with_stored_names(pool: PgPool) -> TestServer {
    spawn_with_items(pool, build_items(&STORED_NAMES, TODAY)).await
}

async fn read_names_after(server: &TestServer, delay_minutes: i64, names: &[&str]) {
    server.clock.advance_by(TimeDelta::minutes(delay_minutes));
    server
        .read_json_feed(Feed::Pharmacy, build_items(names, TODAY))
        .await;
}

/// Reads a chamber page with one card per `(name, day of January)`.
async fn read_page(server: &TestServer, cards: &[(&str, u8)]) {
    let mut page = String::new();
    for (name, day) in cards {
        page += &format!(
            r#"<div class="news-post standart-post"><h1><strong>{name}</strong></h1>
               <i class="fa-calendar"></i>{day}.01.2027 18:00 - {day}.01.2027 24:00</div>"#
        );
    }
    let response = ResponseTemplate::new(200).set_body_string(page + "</html>");
    server.read_feed(Feed::Pharmacy, response).await.unwrap();
}

#[sqlx::test]
async fn adds_a_pharmacy_from_a_much_shorter_list(pool: PgPool) {
    let server = spawn_with_stored_names(pool).await;

    read_names_after(&server, 30, &["Yakamoz"]).await;

    assert!(
        list_field(&server, "name")
            .await
            .contains(&json!("Yakamoz"))
    );
}

#[sqlx::test]
async fn accepts_a_much_shorter_list_that_lasts_45_minutes(pool: PgPool) {
    let server = spawn_with_stored_names(pool).await;

    read_names_after(&server, 30, &["Fener"]).await;
    read_names_after(&server, 45, &["Fener"]).await;

    assert_eq!(list_field(&server, "name").await, ["Fener"]);
}

#[sqlx::test]
async fn counts_the_45_minutes_from_the_first_omission(pool: PgPool) {
    let server = spawn_with_stored_names(pool).await;

    read_names_after(&server, 180, &["Fener"]).await;
    read_names_after(&server, 44, &["Fener"]).await;

    assert_eq!(list_field(&server, "name").await, STORED_NAMES);
}

#[sqlx::test]
async fn restarts_the_45_minutes_when_a_pharmacy_is_listed_again(pool: PgPool) {
    let server = spawn_with_stored_names(pool).await;

    read_names_after(&server, 30, &["Fener"]).await;
    read_names_after(&server, 30, &STORED_NAMES).await;
    read_names_after(&server, 30, &["Fener"]).await;

    assert_eq!(list_field(&server, "name").await, STORED_NAMES);
}

#[sqlx::test]
async fn removes_a_withdrawn_pharmacy_when_an_item_stays_invalid(pool: PgPool) {
    let server = spawn_with_items(pool, build_items(&["", "Fener", "Liman"], TODAY)).await;

    read_names_after(&server, 30, &["", "Fener"]).await;
    read_names_after(&server, 45, &["", "Fener"]).await;

    assert_eq!(list_field(&server, "name").await, ["Fener"]);
}

#[sqlx::test]
async fn applies_a_changed_phone_when_the_other_phones_are_lost(pool: PgPool) {
    let server = spawn_with_items(pool, build_items_with("phone", "+904622280000")).await;
    let mut items = build_items_with("phone", "");
    items[0]["phone"] = json!("+904622280001");

    server.read_json_feed(Feed::Pharmacy, items).await;

    assert_eq!(
        list_field(&server, "phone").await[..2],
        ["+904622280001", "+904622280000"]
    );
}

#[sqlx::test]
async fn keeps_the_addresses_for_as_long_as_the_source_omits_them(pool: PgPool) {
    let server = spawn_with_stored_names(pool).await;
    let expected = list_field(&server, "address").await;

    for _ in 0..2 {
        server.clock.advance_by(TimeDelta::hours(1));
        server
            .read_json_feed(Feed::Pharmacy, build_items_with("address", ""))
            .await;
    }

    assert_eq!(list_field(&server, "address").await, expected);
}

#[sqlx::test]
async fn keeps_the_list_when_the_page_of_the_next_day_has_one_card_of_today(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &["--pharmacy-feed-format=chamber-html"]).await;
    read_page(&server, &STORED_NAMES.map(|name| (name, 8))).await;

    for _ in 0..2 {
        server.clock.advance_by(TimeDelta::hours(1));
        read_page(&server, &[("Ada", 8), ("Yakamoz", 9), ("Yelken", 9)]).await;
    }

    assert_eq!(list_field(&server, "name").await, STORED_NAMES);
}

#[sqlx::test]
async fn does_not_serve_one_card_of_the_next_day_as_the_list_of_that_day(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &["--pharmacy-feed-format=chamber-html"]).await;
    read_page(&server, &[("Ada", 8), ("Fener", 8), ("Yakamoz", 9)]).await;

    server.clock.set_time("2027-01-09T08:00");

    assert_eq!(server.get_json("/pharmacies").await["isOutdated"], true);
}
