mod batching;
mod device_deletion;
mod failures;
mod format;
pub mod mock_gateway;

use serde_json::json;
use sqlx::PgPool;

use crate::alerts::fixture::{AlertFixture, ROUTE_ID, build_settings};

/// One route alert for one iOS device is queued and not yet dispatched.
async fn spawn_with_queued_push(pool: PgPool) -> AlertFixture {
    let fixture = AlertFixture::spawn_with_device(pool, build_settings(json!({}))).await;
    fixture.store_readings(&[(ROUTE_ID, 18.0)]).await;
    fixture
        .server
        .run_job("enqueue-route-alerts")
        .await
        .unwrap();
    fixture
}
