//! Invalid input to every operation in the OpenAPI document, so a new endpoint is covered too.

use reqwest::{Method, Response};
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{TestServer, assert_problem};

/// The method and path of each operation for which `predicate` holds.
fn find_operations(predicate: fn(&Value) -> bool) -> Vec<(Method, String)> {
    let document = serde_json::json!(yoroz_server::api::build_openapi());
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            if predicate(operation) {
                operations.push((method.to_uppercase().parse().unwrap(), path.clone()));
            }
        }
    }
    assert!(!operations.is_empty());
    operations
}

async fn send_request(server: &TestServer, method: Method, path: &str, body: &[u8]) -> Response {
    let token = server.register_device().await;
    server
        .build_request(method, path)
        .bearer_auth(token)
        .body(body.to_vec())
        .send()
        .await
        .unwrap()
}

async fn assert_body_rejected(pool: PgPool, body: &[u8], status: u16, code: &str) {
    let server = TestServer::spawn(pool).await;
    for (method, path) in find_operations(|operation| operation["requestBody"].is_object()) {
        assert_problem(
            send_request(&server, method, &path, body).await,
            status,
            code,
        )
        .await;
    }
}

async fn assert_path_id_rejected(pool: PgPool, id: &str) {
    let server = TestServer::spawn(pool).await;
    for (method, path) in find_operations(|operation| operation["parameters"][0]["in"] == "path") {
        assert_problem(
            send_request(&server, method, &path.replace("{id}", id), b"").await,
            404,
            "not_found",
        )
        .await;
    }
}

#[sqlx::test]
async fn rejects_an_empty_body(pool: PgPool) {
    assert_body_rejected(pool, b"", 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_truncated_json(pool: PgPool) {
    assert_body_rejected(pool, br#"{"platform": "#, 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_invalid_utf8(pool: PgPool) {
    assert_body_rejected(pool, b"{\"id\": \"\xff\"}", 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_a_nul_byte(pool: PgPool) {
    assert_body_rejected(pool, b"{\"id\": \"\0\"}", 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_deeply_nested_json(pool: PgPool) {
    let body = format!(r#"{{"id": {}{}}}"#, "[".repeat(15_000), "]".repeat(15_000));

    assert_body_rejected(pool, body.as_bytes(), 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_a_body_over_32_kib(pool: PgPool) {
    assert_body_rejected(pool, &[b' '; 32 * 1024 + 1], 413, "payload_too_large").await;
}

#[sqlx::test]
async fn rejects_nul_in_a_path_id(pool: PgPool) {
    assert_path_id_rejected(pool, "a%00b").await;
}

#[sqlx::test]
async fn rejects_invalid_utf8_in_a_path_id(pool: PgPool) {
    assert_path_id_rejected(pool, "%ff").await;
}

#[sqlx::test]
async fn rejects_an_oversized_path_id(pool: PgPool) {
    assert_path_id_rejected(pool, &"a".repeat(20_000)).await;
}

#[sqlx::test]
async fn rejects_nul_in_a_query(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = send_request(&server, Method::GET, "/flights?dir=%00", b"").await;

    assert_problem(response, 400, "malformed_request").await;
}

#[sqlx::test]
async fn rejects_an_unknown_path(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    assert_problem(
        send_request(&server, Method::GET, "/unknown", b"").await,
        404,
        "not_found",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_plain_request_to_the_websocket(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    assert_problem(
        send_request(&server, Method::GET, "/updates", b"").await,
        400,
        "malformed_request",
    )
    .await;
}
