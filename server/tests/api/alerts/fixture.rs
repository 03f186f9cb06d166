use chrono::TimeDelta;
use reqwest::{Method, Response};
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use yoroz_server::{clock::Clock, feeds::Feed};

use crate::{
    push::mock_gateway::MockGateway,
    support::{TestServer, build_reading_at},
};

/// Its normal time is 10 minutes.
pub const ROUTE_ID: &str = "coastal-westbound";
pub const PUSH_TOKEN: &str = "push-token";

/// A free Turkish device with the default preferences that follows [`ROUTE_ID`].
pub fn build_settings(overrides: Value) -> Value {
    let mut settings = json!({
        "followedRoutes": [ROUTE_ID],
        "sensitivity": "medium",
        "quietStart": "23:00",
        "quietEnd": "07:00",
        "morningSummary": null,
        "eveningSummary": null,
        "snowAlertPlateaus": [],
        "reminders": [],
        "pushToken": PUSH_TOKEN,
        "locale": "tr",
        "entitlement": { "premium": false, "expiresAt": null },
    });
    for (field, value) in overrides.as_object().unwrap() {
        settings[field] = value.clone();
    }
    settings
}

pub fn build_premium_settings(overrides: Value) -> Value {
    let mut settings = build_settings(overrides);
    settings["entitlement"]["premium"] = json!(true);
    settings
}

pub fn build_reminder(time: &str, days: &[i32]) -> Value {
    json!({ "id": "commute", "time": time, "days": days, "routeId": ROUTE_ID })
}

/// One server process with its own mock gateway.
pub struct AlertFixture {
    pub server: TestServer,
    pub gateway: MockGateway,
}

impl AlertFixture {
    pub async fn spawn(pool: PgPool) -> Self {
        let gateway = MockGateway::start().await;
        let setting = format!("--push-gateway-url={}", gateway.url());
        let server = TestServer::spawn_with(pool, &[&setting]).await;
        Self { server, gateway }
    }

    pub async fn spawn_with_device(pool: PgPool, settings: Value) -> Self {
        let fixture = Self::spawn(pool).await;
        fixture.add_device(settings).await;
        fixture
    }

    /// Returns the device's bearer token.
    pub async fn add_device(&self, settings: Value) -> String {
        let bearer_token = self.server.register_device().await;
        self.save_settings(&bearer_token, settings).await;
        bearer_token
    }

    pub async fn put_settings(&self, bearer_token: &str, settings: Value) -> Response {
        let request = self.server.build_request(Method::PUT, "/devices/me");
        request
            .bearer_auth(bearer_token)
            .json(&settings)
            .send()
            .await
            .unwrap()
    }

    pub async fn save_settings(&self, bearer_token: &str, settings: Value) {
        assert_eq!(
            self.put_settings(bearer_token, settings).await.status(),
            204
        );
    }

    pub fn advance_minutes(&self, minutes: i64) {
        self.server.clock.advance_by(TimeDelta::minutes(minutes));
    }

    /// Stores one reading per `(route id, current minutes)`, measured at the clock's time.
    pub async fn store_readings(&self, readings: &[(&str, f64)]) {
        let now = self.server.clock.now().to_rfc3339();
        let items = readings
            .iter()
            .map(|&(route_id, minutes)| build_reading_at(route_id, minutes, &now));
        self.server
            .read_json_feed(Feed::Traffic, items.collect())
            .await;
    }

    pub async fn dispatch_pushes(&self) -> anyhow::Result<()> {
        self.server.run_job("dispatch-pushes").await
    }

    pub async fn run_job_and_dispatch(&self, job_name: &str) {
        self.server.run_job(job_name).await.unwrap();
        self.dispatch_pushes().await.unwrap();
    }

    /// Stores a reading of [`ROUTE_ID`], evaluates it and delivers the queue.
    pub async fn process_reading(&self, current_min: f64) {
        self.store_readings(&[(ROUTE_ID, current_min)]).await;
        self.run_job_and_dispatch("enqueue-route-alerts").await;
    }

    pub async fn count_rows(&self, table_name: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table_name}")))
            .fetch_one(&self.server.context.pool)
            .await
            .unwrap()
    }
}
