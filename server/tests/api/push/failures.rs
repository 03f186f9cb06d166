use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::spawn_with_queued_push;
use crate::alerts::fixture::{AlertFixture, PUSH_TOKEN};

/// Dispatches one push that gets `response`, then dispatches again `delay_minutes` later.
async fn retry_after(pool: PgPool, response: ResponseTemplate, delay_minutes: i64) -> AlertFixture {
    let fixture = spawn_with_queued_push(pool).await;
    fixture.gateway.override_next_response(response).await;
    let _ = fixture.dispatch_pushes().await;
    fixture.advance_minutes(delay_minutes);
    fixture.dispatch_pushes().await.unwrap();
    fixture
}

fn build_token_failure(error: &str) -> ResponseTemplate {
    let logs = json!([{ "notif_id": "0", "token": PUSH_TOKEN, "error": error }]);
    ResponseTemplate::new(200).set_body_json(json!({ "success": "ok", "counts": 1, "logs": logs }))
}

#[sqlx::test]
async fn delivers_a_push_when_the_gateway_returns(pool: PgPool) {
    let fixture = retry_after(pool, ResponseTemplate::new(503), 15).await;

    assert_eq!(fixture.gateway.collect_tokens(), [PUSH_TOKEN]);
}

#[sqlx::test]
async fn drops_a_push_that_expires_during_an_outage(pool: PgPool) {
    let fixture = retry_after(pool, ResponseTemplate::new(503), 16).await;

    assert_eq!(fixture.gateway.count_pushes(), 0);
    assert_eq!(fixture.count_rows("push_queue").await, 0);
}

#[sqlx::test]
async fn doubles_the_retry_delay_after_each_failure(pool: PgPool) {
    let fixture = spawn_with_queued_push(pool).await;
    for _ in 0..4 {
        fixture.gateway.fail_next_request().await;
    }

    let mut attempt_seconds = Vec::new();
    for second in 0..20 {
        if fixture.dispatch_pushes().await.is_err() {
            attempt_seconds.push(second);
        }
        fixture.server.clock.advance_by(TimeDelta::seconds(1));
    }

    assert_eq!(attempt_seconds, [0, 2, 6, 14]);
}

#[sqlx::test]
async fn retries_after_a_response_that_is_not_json(pool: PgPool) {
    let fixture = retry_after(
        pool,
        ResponseTemplate::new(200).set_body_string("<html>"),
        1,
    )
    .await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn retries_when_the_gateway_accepts_no_token(pool: PgPool) {
    let response = ResponseTemplate::new(200).set_body_json(json!({ "counts": 0, "logs": null }));

    let fixture = retry_after(pool, response, 1).await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn retries_a_token_after_a_transient_error(pool: PgPool) {
    let fixture = retry_after(pool, build_token_failure("ServiceUnavailable"), 1).await;

    assert_eq!(fixture.gateway.count_pushes(), 1);
}

#[sqlx::test]
async fn clears_an_unregistered_token(pool: PgPool) {
    let fixture = retry_after(pool, build_token_failure("Unregistered"), 1).await;

    assert_eq!(fixture.count_rows("push_recipients").await, 0);
}

#[sqlx::test]
async fn keeps_a_bad_device_token_without_retrying(pool: PgPool) {
    let fixture = retry_after(pool, build_token_failure("BadDeviceToken"), 1).await;

    assert_eq!(fixture.count_rows("push_recipients").await, 1);
    assert_eq!(fixture.gateway.count_pushes(), 0);
}

#[sqlx::test]
async fn purges_a_message_only_after_it_expires(pool: PgPool) {
    let fixture = spawn_with_queued_push(pool).await;
    fixture.advance_minutes(15);
    fixture.server.run_job("purge-pushes").await.unwrap();
    assert_eq!(fixture.count_rows("push_messages").await, 1);

    fixture.advance_minutes(1);
    fixture.server.run_job("purge-pushes").await.unwrap();

    assert_eq!(fixture.count_rows("push_messages").await, 0);
}
