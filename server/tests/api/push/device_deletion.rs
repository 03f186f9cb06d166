use serde_json::json;
use sqlx::{Executor, PgPool};

use super::spawn_with_queued_push;
use crate::alerts::fixture::{AlertFixture, build_settings};

#[sqlx::test]
async fn deletes_a_device_while_the_gateway_stalls_on_its_push(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let bearer_token = fixture.add_device(build_settings(json!({}))).await;
    let request_arrival = fixture.gateway.stall_next_request().await;
    let delete_during_batch = async {
        request_arrival.notified().await;
        fixture.server.delete_device(&bearer_token).await
    };

    let response = tokio::select! {
        () = fixture.process_reading(18.0) => panic!("dispatcher returned before the deletion"),
        response = delete_during_batch => response,
    };

    assert_eq!(response.status(), 204);
    assert_eq!(fixture.count_rows("push_queue").await, 0);
}

#[sqlx::test]
async fn skips_the_push_of_a_device_that_is_being_deleted(pool: PgPool) {
    let fixture = spawn_with_queued_push(pool.clone()).await;
    // Any request to the gateway makes the dispatcher fail.
    fixture.gateway.fail_next_request().await;
    let mut deletion = pool.begin().await.unwrap();
    deletion.execute("DELETE FROM devices").await.unwrap();

    assert!(fixture.dispatch_pushes().await.is_ok());
}
