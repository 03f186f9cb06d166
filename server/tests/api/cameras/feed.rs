use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{StreamServer, build_playlist_response, get_meydan, read_feed_with_stream};
use crate::support::TestServer;

const PAGE_URL: &str = "https://cameras.example/meydan";

#[sqlx::test]
async fn stores_the_three_addresses(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let streams = StreamServer::spawn(build_playlist_response()).await;
    let mut item = streams.build_item("meydan");
    item["thumbnailUrl"] = json!("https://cameras.example/meydan.jpg");
    item["pageUrl"] = json!(PAGE_URL);

    server.read_json_feed(Feed::Camera, json!([item])).await;

    let camera = get_meydan(&server).await;
    for field in ["streamUrl", "thumbnailUrl", "pageUrl"] {
        assert_eq!(camera[field], item[field]);
    }
}

#[sqlx::test]
async fn removes_an_invalid_address_and_keeps_the_others(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let item = json!({ "id": "meydan", "streamUrl": "not an address", "pageUrl": PAGE_URL });

    server.read_json_feed(Feed::Camera, json!([item])).await;

    let camera = get_meydan(&server).await;
    assert_eq!(camera["streamUrl"], Value::Null);
    assert_eq!(camera["pageUrl"], PAGE_URL);
}

#[sqlx::test]
async fn skips_an_unknown_camera_and_stores_the_rest(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let items = json!([{ "id": "unknown" }, { "id": "meydan", "pageUrl": PAGE_URL }]);

    server.read_json_feed(Feed::Camera, items).await;

    assert_eq!(get_meydan(&server).await["pageUrl"], PAGE_URL);
}

#[sqlx::test]
async fn uses_the_first_item_of_a_repeated_camera(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let streams = StreamServer::spawn(build_playlist_response()).await;
    let items = json!([streams.build_item("meydan"), { "id": "of" }, { "id": "MEYDAN" }]);

    server.read_json_feed(Feed::Camera, items).await;

    assert_eq!(get_meydan(&server).await["online"], true);
}

#[sqlx::test]
async fn removes_the_stream_of_a_camera_that_the_feed_no_longer_lists(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_with_stream(&server, "meydan", build_playlist_response()).await;

    server
        .read_json_feed(Feed::Camera, json!([{ "id": "of" }]))
        .await;

    assert_eq!(get_meydan(&server).await["streamUrl"], Value::Null);
}

#[sqlx::test]
async fn changes_nothing_when_the_read_fails(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    read_feed_with_stream(&server, "meydan", build_playlist_response()).await;
    let expected = server.get_json("/cameras").await;

    let result = server
        .read_feed(Feed::Camera, ResponseTemplate::new(500))
        .await;

    assert!(result.is_err());
    assert_eq!(server.get_json("/cameras").await, expected);
}
