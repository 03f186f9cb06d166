use actix_web::web::Bytes;
use futures_util::stream;
use http_body_util::{StreamBody, combinators::BoxBody};
use reqwest::{Body, Method, Response};
use sqlx::PgPool;
use yoroz_server::timeouts::Timeouts;

use crate::support::{
    LONG_TIMEOUTS, SHORT_TIMEOUT, TestServer, assert_problem, lock_devices_table,
};

const ORIGIN: &str = "http://localhost:8081";

async fn send_request_with_blocked_query(pool: PgPool) -> Response {
    let setting = format!("--cors-allowed-origins={ORIGIN}");
    let timeouts = Timeouts {
        request: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let server = TestServer::spawn_with_timeouts(pool.clone(), &[&setting], timeouts).await;
    let _lock = lock_devices_table(&pool).await;
    let request = server.build_registration().header("origin", ORIGIN);
    request.send().await.unwrap()
}

#[sqlx::test]
async fn answers_503_when_a_query_never_returns(pool: PgPool) {
    let response = send_request_with_blocked_query(pool).await;

    assert_problem(response, 503, "service_unavailable").await;
}

#[sqlx::test]
async fn adds_cors_headers_when_a_query_never_returns(pool: PgPool) {
    let response = send_request_with_blocked_query(pool).await;

    assert_eq!(response.headers()["access-control-allow-origin"], ORIGIN);
}

#[sqlx::test]
async fn answers_408_when_the_body_does_not_arrive(pool: PgPool) {
    let timeouts = Timeouts {
        request_body: SHORT_TIMEOUT,
        ..LONG_TIMEOUTS
    };
    let server = TestServer::spawn_with_timeouts(pool, &[], timeouts).await;
    let stalled_body = BoxBody::<Bytes, std::io::Error>::new(StreamBody::new(stream::pending()));

    let request = server.build_request(Method::POST, "/devices");
    let response = request.body(Body::wrap(stalled_body)).send().await.unwrap();

    assert_problem(response, 408, "request_timeout").await;
}
