use std::io::read_to_string;

use flate2::read::GzDecoder;
use reqwest::Response;
use serde_json::json;
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use crate::support::{TestServer, build_reading};

async fn get_routes(server: &TestServer, header_name: &str, header_value: &str) -> Response {
    let client = reqwest::Client::builder().no_gzip().build().unwrap();
    client
        .get(format!("http://{}/routes", server.address))
        .header(header_name, header_value)
        .send()
        .await
        .unwrap()
}

async fn get_etag(server: &TestServer) -> String {
    let response = get_routes(server, "accept-encoding", "gzip").await;
    response.headers()["etag"].to_str().unwrap().to_owned()
}

#[sqlx::test]
async fn compresses_the_same_body_for_a_client_that_accepts_gzip(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let expected = get_routes(&server, "accept-encoding", "identity")
        .await
        .text()
        .await
        .unwrap();

    let compressed = get_routes(&server, "accept-encoding", "br, GZIP;q=0.5")
        .await
        .bytes()
        .await
        .unwrap();

    assert_eq!(
        read_to_string(GzDecoder::new(&compressed[..])).unwrap(),
        expected
    );
}

#[sqlx::test]
async fn does_not_compress_for_a_client_that_refuses_gzip(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = get_routes(&server, "accept-encoding", "gzip; q=0").await;

    assert!(!response.headers().contains_key("content-encoding"));
}

#[sqlx::test]
async fn answers_304_for_the_current_etag(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let etag = get_etag(&server).await;

    assert_eq!(
        get_routes(&server, "if-none-match", &etag).await.status(),
        304
    );
}

#[sqlx::test]
async fn answers_200_for_an_outdated_etag(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let etag = get_etag(&server).await;
    server
        .read_json_feed(
            Feed::Traffic,
            json!([build_reading("coastal-westbound", 18.0)]),
        )
        .await;
    server.publisher.rebuild_all().await.unwrap();

    assert_eq!(
        get_routes(&server, "if-none-match", &etag).await.status(),
        200
    );
}

#[sqlx::test]
async fn allows_no_browser_origin_by_default(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = get_routes(&server, "origin", "http://localhost:8081").await;

    assert!(
        !response
            .headers()
            .contains_key("access-control-allow-origin")
    );
}
