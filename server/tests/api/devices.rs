use chrono::TimeDelta;
use reqwest::Method;
use sqlx::PgPool;

use crate::support::{TestServer, assert_problem};

#[sqlx::test]
async fn stores_only_the_hash_of_a_token(pool: PgPool) {
    let server = TestServer::spawn(pool.clone()).await;

    let token = server.register_device().await;

    let query =
        sqlx::query_scalar("SELECT token_hash = sha256($1) FROM devices").bind(token.as_bytes());
    let is_hashed: bool = query.fetch_one(&pool).await.unwrap();
    assert!(is_hashed);
}

#[sqlx::test]
async fn names_the_field_when_the_platform_is_unknown(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    let response = server
        .build_request(Method::POST, "/devices")
        .body(r#"{"platform":"symbian"}"#)
        .send()
        .await
        .unwrap();

    assert_eq!(
        assert_problem(response, 422, "invalid_field").await["field"],
        "platform"
    );
}

#[sqlx::test]
async fn rejects_the_token_of_a_deleted_device(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;

    assert_eq!(server.delete_device(&token).await.status(), 204);

    assert_problem(server.delete_device(&token).await, 401, "unauthorized").await;
}

#[sqlx::test]
async fn purges_only_devices_unused_for_more_than_a_year(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let abandoned_token = server.register_device().await;
    server.clock.advance_by(TimeDelta::days(1));
    let retained_token = server.register_device().await;
    server.clock.advance_by(TimeDelta::days(365));

    server.run_job("purge-devices").await.unwrap();

    assert_eq!(server.delete_device(&abandoned_token).await.status(), 401);
    assert_eq!(server.delete_device(&retained_token).await.status(), 204);
}

#[sqlx::test]
async fn restarts_the_retention_period_at_each_write(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let token = server.register_device().await;
    server.clock.advance_by(TimeDelta::days(366));
    let request = server.build_request(Method::POST, "/cameras/meydan/views");
    request.bearer_auth(&token).send().await.unwrap();

    server.run_job("purge-devices").await.unwrap();

    assert_eq!(server.delete_device(&token).await.status(), 204);
}
