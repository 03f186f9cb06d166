use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{TODAY, list_field, spawn_with_items};
use crate::support::{TestServer, collect_field};

const CLEAN_JSON: &str = include_str!("../../fixtures/pharmacies.json");
const UNNORMALISED_JSON: &str = include_str!("../../fixtures/pharmacies-unnormalised.json");
const CHAMBER_PAGE: &str = include_str!("../../fixtures/pharmacies-chamber.html");

/// Reads `bodies` in turn into an empty table, and returns the list that is then served.
async fn read_list(pool: &PgPool, format: &str, bodies: &[&str]) -> Value {
    sqlx::query("DELETE FROM pharmacies")
        .execute(pool)
        .await
        .unwrap();
    let setting = format!("--pharmacy-feed-format={format}");
    let server = TestServer::spawn_with(pool.clone(), &[&setting]).await;
    for &body in bodies {
        let response = ResponseTemplate::new(200).set_body_string(body);
        let _ = server.read_feed(Feed::Pharmacy, response).await;
    }
    server.get_json("/pharmacies").await
}

async fn assert_clean_list(pool: &PgPool, list: Value) {
    assert_eq!(collect_field(&list, "id").len(), 5);
    assert_eq!(list, read_list(pool, "json", &[CLEAN_JSON]).await);
}

#[sqlx::test]
async fn serves_every_field_of_a_pharmacy(pool: PgPool) {
    let list = read_list(&pool, "json", &[CLEAN_JSON]).await;

    let pharmacy = &list["items"][1];
    let expected = json!({
        "id": pharmacy["id"],
        "name": "Işık Eczanesi",
        "district": "Ortahisar",
        "address": "Yalı Mah. Örnek Sok. No:71A",
        "landmark": "Ak Camii Karşısı",
        "phone": "+904622280001",
        "lat": 41.0041,
        "lng": 39.732,
        "dutyDate": TODAY,
        "dutyEndsAt": "2027-01-09T05:00:00Z",
    });
    assert_eq!(pharmacy, &expected);
}

#[sqlx::test]
async fn sorts_districts_in_turkish_alphabetical_order(pool: PgPool) {
    let items = ["TONYA", "SALPAZARI", "DUZKOY", "SURMENE", "CAYKARA"]
        .map(|district| json!({ "name": "Liman", "district": district, "dutyDate": TODAY }));

    let server = spawn_with_items(pool, json!(items)).await;

    assert_eq!(
        list_field(&server, "district").await,
        ["Çaykara", "Düzköy", "Sürmene", "Şalpazarı", "Tonya"]
    );
}

#[sqlx::test]
async fn reads_unnormalised_json_as_the_clean_list(pool: PgPool) {
    let list = read_list(&pool, "json", &[UNNORMALISED_JSON]).await;

    assert_clean_list(&pool, list).await;
}

#[sqlx::test]
async fn reads_the_chamber_page_as_the_clean_list(pool: PgPool) {
    let list = read_list(&pool, "chamber-html", &[CHAMBER_PAGE]).await;

    assert_clean_list(&pool, list).await;
}

#[sqlx::test]
async fn keeps_the_list_when_the_page_is_truncated(pool: PgPool) {
    let (truncated_page, _) = CHAMBER_PAGE.split_once("VAKFIKEBIR").unwrap();

    let list = read_list(&pool, "chamber-html", &[CHAMBER_PAGE, truncated_page]).await;

    assert_clean_list(&pool, list).await;
}

#[sqlx::test]
async fn keeps_the_list_when_the_page_is_restructured(pool: PgPool) {
    for markup in [
        "standart-post",
        "strong",
        "category",
        "fa-calendar",
        "fa-home",
        "tel:",
    ] {
        let restructured_page = CHAMBER_PAGE.replace(markup, "renamed");

        let list = read_list(&pool, "chamber-html", &[CHAMBER_PAGE, &restructured_page]).await;

        assert_clean_list(&pool, list).await;
    }
}
