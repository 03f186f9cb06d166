use sqlx::PgPool;
use wiremock::ResponseTemplate;
use yoroz_server::{database::try_begin_locked, feeds::Feed};

use crate::support::TestServer;

const JOB_NAME: &str = "traffic-feed";

fn build_empty_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string("[]")
}

/// Spawns a server that has read the traffic feed once, at 17:42.
async fn spawn_after_read(pool: PgPool, response: ResponseTemplate) -> TestServer {
    let server = TestServer::spawn_with(pool, &["--traffic-feed-api-key=api-secret"]).await;
    let _ = server.read_feed(Feed::Traffic, response).await;
    server
}

async fn is_read_at(server: &TestServer, local_time: &str) -> bool {
    server
        .mock_feed(Feed::Traffic, build_empty_response())
        .await;
    server.clock.set_time(&format!("2027-01-08T{local_time}"));
    server.run_job(JOB_NAME).await.unwrap();
    !server
        .feed_server
        .received_requests()
        .await
        .unwrap()
        .is_empty()
}

#[sqlx::test]
async fn reads_again_after_the_interval(pool: PgPool) {
    let server = spawn_after_read(pool, build_empty_response()).await;

    assert!(!is_read_at(&server, "17:43:59").await);
    assert!(is_read_at(&server, "17:44:00").await);
}

#[sqlx::test]
async fn skips_a_feed_that_another_process_is_reading(pool: PgPool) {
    let server = TestServer::spawn(pool.clone()).await;
    let _lock = try_begin_locked(&pool, JOB_NAME).await.unwrap().unwrap();

    assert!(!is_read_at(&server, "17:42").await);
}

#[sqlx::test]
async fn doubles_the_interval_after_a_refusal(pool: PgPool) {
    let server = spawn_after_read(pool, ResponseTemplate::new(403)).await;

    assert!(!is_read_at(&server, "17:45:59").await);
    assert!(is_read_at(&server, "17:46:00").await);
}

#[sqlx::test]
async fn honours_retry_after_in_seconds(pool: PgPool) {
    let server = spawn_after_read(
        pool,
        ResponseTemplate::new(429).insert_header("retry-after", "3600"),
    )
    .await;

    assert!(!is_read_at(&server, "18:41").await);
    assert!(is_read_at(&server, "18:42").await);
}

#[sqlx::test]
async fn honours_retry_after_as_a_date(pool: PgPool) {
    let server = spawn_after_read(
        pool,
        ResponseTemplate::new(503).insert_header("retry-after", "Fri, 08 Jan 2027 16:00:00 GMT"),
    )
    .await;

    assert!(!is_read_at(&server, "18:59").await);
    assert!(is_read_at(&server, "19:00").await);
}

#[sqlx::test]
async fn identifies_itself_to_the_source(pool: PgPool) {
    let server = spawn_after_read(pool, build_empty_response()).await;

    let headers = &server.feed_server.received_requests().await.unwrap()[0].headers;

    assert_eq!(headers["authorization"], "Bearer api-secret");
    assert!(
        headers["user-agent"]
            .to_str()
            .unwrap()
            .starts_with("Yoroz/")
    );
}

#[sqlx::test]
async fn omits_the_url_query_from_errors(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let redirect_loop =
        ResponseTemplate::new(302).insert_header("location", "/traffic?key=feed-secret");

    let error = server
        .read_feed(Feed::Traffic, redirect_loop)
        .await
        .unwrap_err();

    assert!(!format!("{error:#}").contains("feed-secret"), "{error:#}");
}

#[sqlx::test]
async fn reports_the_last_success_in_the_health_check(pool: PgPool) {
    let server = spawn_after_read(pool, build_empty_response()).await;
    server.clock.set_time("2027-01-08T18:00");
    server
        .read_feed(Feed::Traffic, ResponseTemplate::new(500))
        .await
        .unwrap_err();

    let health = server.get_json("/health").await;

    assert_eq!(health["feeds"][0]["lastSuccessAt"], "2027-01-08T14:42:00Z");
}
