//! When a read replaces the stored list.

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{TODAY, TOMORROW, build_items, list_field, spawn_with_items};

const STORED_NAMES: [&str; 4] = ["Fener", "Kumsal", "Liman", "Poyraz"];

/// Stores [`STORED_NAMES`], reads `body`, and returns the names that are then served.
async fn list_names_after_read(pool: PgPool, body: impl ToString) -> Vec<Value> {
    let server = spawn_with_items(pool, build_items(&STORED_NAMES, TODAY)).await;
    let response = ResponseTemplate::new(200).set_body_string(body.to_string());
    let _ = server.read_feed(Feed::Pharmacy, response).await;
    list_field(&server, "name").await
}

#[sqlx::test]
async fn replaces_a_pharmacy_that_the_source_has_corrected(pool: PgPool) {
    let corrected_names = ["Fener", "Kumsal", "Liman", "Yakamoz"];

    let names = list_names_after_read(pool, build_items(&corrected_names, TODAY)).await;

    assert_eq!(names, corrected_names);
}

#[sqlx::test]
async fn only_adds_pharmacies_when_an_item_is_invalid(pool: PgPool) {
    let items = build_items(&["Fener", "Kumsal", "", "Poyraz", "Yakamoz"], TODAY);

    let names = list_names_after_read(pool, items).await;

    assert_eq!(names, ["Fener", "Kumsal", "Liman", "Poyraz", "Yakamoz"]);
}

#[sqlx::test]
async fn keeps_the_list_when_the_source_is_empty(pool: PgPool) {
    assert_eq!(list_names_after_read(pool, "[]").await, STORED_NAMES);
}

#[sqlx::test]
async fn keeps_the_list_when_the_source_is_truncated(pool: PgPool) {
    let body = build_items(&["Yakamoz"], TODAY)
        .to_string()
        .replace(']', ",");

    assert_eq!(list_names_after_read(pool, body).await, STORED_NAMES);
}

#[sqlx::test]
async fn keeps_the_list_when_the_source_is_restructured(pool: PgPool) {
    let items = json!([{ "title": "Yakamoz", "date": TODAY }]);

    assert_eq!(list_names_after_read(pool, items).await, STORED_NAMES);
}

#[sqlx::test]
async fn keeps_the_list_when_the_source_omits_most_of_it(pool: PgPool) {
    let items = build_items(&["Fener"], TODAY);

    assert_eq!(list_names_after_read(pool, items).await, STORED_NAMES);
}

#[sqlx::test]
async fn keeps_the_list_when_the_source_lists_only_the_next_day(pool: PgPool) {
    let items = build_items(&["Yakamoz"], TOMORROW);

    assert_eq!(list_names_after_read(pool, items).await, STORED_NAMES);
}
