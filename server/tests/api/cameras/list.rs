use serde_json::{Value, json};
use sqlx::PgPool;

use super::{build_playlist_response, get_meydan, read_feed_with_stream};
use crate::support::{TestServer, collect_field};

#[sqlx::test]
async fn lists_23_cameras_in_four_categories(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let categories = collect_field(&server.get_json("/cameras").await, "category");

    let counts = ["centre", "coast", "tourist", "district"].map(|name| {
        categories
            .iter()
            .filter(|category| *category == name)
            .count()
    });
    assert_eq!(counts, [5, 3, 6, 9]);
}

#[sqlx::test]
async fn offers_only_the_municipal_page_before_the_first_read(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let camera = get_meydan(&server).await;

    assert_eq!(camera["streamUrl"], Value::Null);
    assert_eq!(camera["online"], false);
    assert_eq!(
        camera["pageUrl"],
        "https://www.trabzon.bel.tr/Web/SehirKameralari"
    );
}

#[sqlx::test]
async fn orders_equal_view_counts_by_online_and_then_by_default_rank(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_with_stream(&server, "tonya", build_playlist_response()).await;

    let ids = collect_field(&server.get_json("/cameras").await, "id");

    assert_eq!(ids[..3], ["tonya", "meydan", "uzungol"]);
}

#[sqlx::test]
async fn names_a_route_within_500_metres(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let camera = server.get_item("/cameras", "ganita").await;

    let route_ids = camera["routeIds"].as_array().unwrap();
    assert!(route_ids.contains(&json!("coastal-westbound")));
}

#[sqlx::test]
async fn names_no_route_for_a_camera_far_from_the_main_roads(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let camera = server.get_item("/cameras", "uzungol").await;

    assert_eq!(camera["routeIds"], json!([]));
}
