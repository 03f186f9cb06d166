use chrono::TimeDelta;
use futures_util::future::join_all;
use reqwest::{Method, Response};
use sqlx::PgPool;

use super::get_meydan;
use crate::support::{TestServer, assert_problem, collect_field};

async fn post_view(server: &TestServer, camera_id: &str, token: &str) -> Response {
    let request = server.build_request(Method::POST, &format!("/cameras/{camera_id}/views"));
    request.bearer_auth(token).send().await.unwrap()
}

/// Returns a server on which one device has watched Meydan, and that device's token.
async fn spawn_with_view(pool: PgPool) -> (TestServer, String) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    assert_eq!(post_view(&server, "meydan", &token).await.status(), 204);
    (server, token)
}

#[sqlx::test]
async fn counts_the_view_of_each_device(pool: PgPool) {
    let (server, _) = spawn_with_view(pool).await;

    post_view(&server, "meydan", &server.register_device().await).await;

    assert_eq!(get_meydan(&server).await["viewCount"], 2);
}

#[sqlx::test]
async fn counts_a_repeated_view_once(pool: PgPool) {
    let (server, token) = spawn_with_view(pool).await;
    server.clock.advance_by(TimeDelta::seconds(599));

    let response = post_view(&server, "meydan", &token).await;

    assert_eq!(response.status(), 204);
    assert_eq!(get_meydan(&server).await["viewCount"], 1);
}

#[sqlx::test]
async fn counts_a_device_again_after_ten_minutes(pool: PgPool) {
    let (server, token) = spawn_with_view(pool).await;
    server.clock.advance_by(TimeDelta::minutes(10));

    post_view(&server, "meydan", &token).await;

    assert_eq!(get_meydan(&server).await["viewCount"], 2);
}

#[sqlx::test]
async fn counts_concurrent_views_of_one_device_once(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;

    let responses = join_all((0..8).map(|_| post_view(&server, "meydan", &token))).await;

    assert!(responses.iter().all(|response| response.status() == 204));
    assert_eq!(get_meydan(&server).await["viewCount"], 1);
}

#[sqlx::test]
async fn counts_each_camera_of_one_device(pool: PgPool) {
    let (server, token) = spawn_with_view(pool).await;

    post_view(&server, "of", &token).await;

    assert_eq!(server.get_item("/cameras", "of").await["viewCount"], 1);
}

#[sqlx::test]
async fn lists_the_most_watched_camera_first(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    post_view(&server, "tonya", &server.register_device().await).await;

    assert_eq!(
        collect_field(&server.get_json("/cameras").await, "id")[0],
        "tonya"
    );
}

#[sqlx::test]
async fn stops_counting_a_view_after_seven_days(pool: PgPool) {
    let (server, _) = spawn_with_view(pool).await;

    server.clock.advance_by(TimeDelta::days(7));

    assert_eq!(get_meydan(&server).await["viewCount"], 0);
}

#[sqlx::test]
async fn purges_only_the_expired_views(pool: PgPool) {
    let (server, token) = spawn_with_view(pool.clone()).await;
    server.clock.advance_by(TimeDelta::days(7));
    post_view(&server, "of", &token).await;

    server.run_job("purge-camera-views").await.unwrap();

    let query = sqlx::query_scalar::<_, String>("SELECT camera_id FROM camera_views");
    assert_eq!(query.fetch_all(&pool).await.unwrap(), ["of"]);
}

#[sqlx::test]
async fn deletes_the_views_with_their_device(pool: PgPool) {
    let (server, token) = spawn_with_view(pool).await;

    server.delete_device(&token).await;

    assert_eq!(get_meydan(&server).await["viewCount"], 0);
}

#[sqlx::test]
async fn rejects_a_view_without_a_valid_token(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    assert_problem(
        post_view(&server, "meydan", "invalid").await,
        401,
        "unauthorized",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_view_of_an_unknown_camera(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;

    for camera_id in ["unknown", "%00"] {
        assert_problem(
            post_view(&server, camera_id, &token).await,
            404,
            "not_found",
        )
        .await;
    }
}
