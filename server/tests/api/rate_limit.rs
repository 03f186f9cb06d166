use reqwest::Response;
use sqlx::PgPool;

use crate::support::{TestServer, assert_problem};

const ONE_WRITE_PER_MINUTE: &str = "--write-rate-limit-per-minute=1";

async fn send_write(server: &TestServer, forwarded_for: &str) -> Response {
    server
        .build_registration()
        .header("x-forwarded-for", forwarded_for)
        .send()
        .await
        .unwrap()
}

#[sqlx::test]
async fn answers_429_with_retry_after_past_the_limit(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &[ONE_WRITE_PER_MINUTE]).await;
    server.register_device().await;

    let response = send_write(&server, "").await;

    assert!(response.headers().contains_key("retry-after"));
    assert_problem(response, 429, "rate_limited").await;
}

#[sqlx::test]
async fn ignores_x_forwarded_for_from_an_untrusted_peer(pool: PgPool) {
    let server = TestServer::spawn_with(pool, &[ONE_WRITE_PER_MINUTE]).await;
    send_write(&server, "192.0.2.1").await;

    assert_eq!(send_write(&server, "192.0.2.2").await.status(), 429);
}

#[sqlx::test]
async fn limits_by_the_address_that_a_trusted_proxy_appended(pool: PgPool) {
    let server =
        TestServer::spawn_with(pool, &[ONE_WRITE_PER_MINUTE, "--trusted-proxies=127.0.0.1"]).await;
    send_write(&server, "192.0.2.1").await;

    assert_eq!(
        send_write(&server, "192.0.2.2, 192.0.2.1").await.status(),
        429
    );
    assert_eq!(
        send_write(&server, "192.0.2.1, 192.0.2.2").await.status(),
        201
    );
}

#[sqlx::test]
async fn counts_an_ipv6_prefix_as_one_client(pool: PgPool) {
    let server =
        TestServer::spawn_with(pool, &[ONE_WRITE_PER_MINUTE, "--trusted-proxies=127.0.0.1"]).await;
    send_write(&server, "2001:db8::1").await;

    assert_eq!(send_write(&server, "2001:db8::2").await.status(), 429);
}
