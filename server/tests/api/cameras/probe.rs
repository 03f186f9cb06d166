use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::{TcpListener, TcpStream},
};
use wiremock::ResponseTemplate;
use yoroz_server::feeds::Feed;

use super::{build_playlist_response, get_meydan, read_feed_with_stream};
use crate::support::{TestServer, collect_field};

#[sqlx::test]
async fn marks_a_camera_online_when_its_playlist_loads(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    read_feed_with_stream(&server, "meydan", build_playlist_response()).await;

    assert_eq!(get_meydan(&server).await["online"], true);
}

#[sqlx::test]
async fn marks_a_camera_offline_when_its_stream_answers_with_an_error(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    read_feed_with_stream(&server, "meydan", ResponseTemplate::new(404)).await;

    assert_eq!(get_meydan(&server).await["online"], false);
}

#[sqlx::test]
async fn marks_a_camera_offline_when_its_stream_is_a_web_page(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let response = ResponseTemplate::new(200).set_body_string("<html>Giriş yapın</html>");

    read_feed_with_stream(&server, "meydan", response).await;

    assert_eq!(get_meydan(&server).await["online"], false);
}

/// Answers only when `request_count` requests are pending, with a playlist that never ends.
/// The returned connections stay open until they are dropped.
async fn serve_endless_playlists(listener: TcpListener, request_count: usize) -> Vec<TcpStream> {
    let mut connections = Vec::new();
    for _ in 0..request_count {
        let (mut connection, _) = listener.accept().await.unwrap();
        connection.read_u8().await.unwrap();
        connections.push(connection);
    }
    let segments = "#EXTINF:4,\n0.m4s\n".repeat(10);
    let response = format!("HTTP/1.1 200 OK\r\n\r\n#EXTM3U\n{segments}");
    for connection in &mut connections {
        connection.write_all(response.as_bytes()).await.unwrap();
    }
    connections
}

async fn read_feed_with_endless_playlists(server: &TestServer, camera_ids: &[&str]) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("http://{}/live.m3u8", listener.local_addr().unwrap());
    let items = camera_ids
        .iter()
        .map(|id| json!({ "id": id, "streamUrl": url }));
    tokio::join!(
        server.read_json_feed(Feed::Camera, items.collect()),
        serve_endless_playlists(listener, camera_ids.len()),
    );
}

#[sqlx::test]
async fn reads_only_the_start_of_a_response(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    read_feed_with_endless_playlists(&server, &["meydan"]).await;

    assert_eq!(get_meydan(&server).await["online"], true);
}

#[sqlx::test]
async fn probes_streams_concurrently(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    read_feed_with_endless_playlists(&server, &["meydan", "ganita", "of"]).await;

    let list = server.get_json("/cameras").await;
    assert_eq!(collect_field(&list, "online")[..3], [true; 3]);
}

#[sqlx::test]
async fn does_not_send_the_feed_key_to_a_stream(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &["--camera-feed-api-key=secret"]).await;

    let streams = read_feed_with_stream(&server, "meydan", build_playlist_response()).await;

    let requests = streams.get_requests().await;
    assert!(!requests[0].headers.contains_key("authorization"));
}

#[sqlx::test]
async fn detects_an_outage_of_a_stream_while_the_feed_is_not_read(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let streams = read_feed_with_stream(&server, "meydan", build_playlist_response()).await;
    streams.set_response(ResponseTemplate::new(503)).await;
    server.clock.advance_by(TimeDelta::minutes(3));

    server.run_job("probe-cameras").await.unwrap();

    assert_eq!(get_meydan(&server).await["online"], false);
}

#[sqlx::test]
async fn does_not_repeat_a_recent_probe(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let streams = read_feed_with_stream(&server, "meydan", build_playlist_response()).await;

    server.run_job("probe-cameras").await.unwrap();

    assert_eq!(streams.get_requests().await.len(), 1);
}
