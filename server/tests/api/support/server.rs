use std::{net::SocketAddr, sync::Arc};

use clap::Parser;
use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::path_regex};
use yoroz_server::{
    application::ApiServer, config::Config, context::AppContext, features::create_features,
    feeds::Feed, snapshots::SnapshotPublisher, timeouts::Timeouts,
};

use super::{LONG_TIMEOUTS, WAIT_TIMEOUT, clock::ManualClock};

/// The HTTP server without its background loops: a test runs jobs and rebuilds explicitly.
pub struct TestServer {
    pub address: SocketAddr,
    pub context: AppContext,
    pub clock: Arc<ManualClock>,
    pub publisher: SnapshotPublisher,
    /// The source of every feed, at `/<feed name>`.
    pub feed_server: MockServer,
}

impl TestServer {
    pub async fn spawn(pool: PgPool) -> Self {
        Self::spawn_with(pool, &[]).await
    }

    /// `settings` are in flag form, such as `--traffic-feed-format=datex`.
    pub async fn spawn_with(pool: PgPool, settings: &[&str]) -> Self {
        Self::spawn_with_timeouts(pool, settings, LONG_TIMEOUTS).await
    }

    pub async fn spawn_with_timeouts(pool: PgPool, settings: &[&str], timeouts: Timeouts) -> Self {
        let feed_server = MockServer::builder().start().await;
        let base_arguments = [
            "yoroz-server",
            "--database-url=unused",
            "--bind-address=127.0.0.1:0",
        ];
        let feed_urls = Feed::ALL.map(|feed| {
            format!(
                "--{0}-feed-url={1}/{0}?key=feed-secret",
                feed.name(),
                feed_server.uri()
            )
        });
        let arguments = base_arguments
            .iter()
            .chain(settings)
            .map(ToString::to_string)
            .chain(feed_urls);

        let clock = Arc::new(ManualClock::new());
        let config = Config::try_parse_from(arguments).unwrap();
        let context = AppContext {
            clock: clock.clone(),
            ..AppContext::new(config, timeouts, pool).unwrap()
        };
        let ApiServer {
            address,
            server,
            publisher,
        } = ApiServer::bind(context.clone()).await.unwrap();
        tokio::spawn(server);
        Self {
            address,
            context,
            clock,
            publisher,
            feed_server,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.context
            .http_client
            .request(method, format!("http://{}{path}", self.address))
            .timeout(WAIT_TIMEOUT)
            // The server can close a kept-alive connection just as the client reuses it.
            .header("connection", "close")
    }

    /// Rebuilds the snapshots, then returns the body of a successful GET.
    pub async fn get_json(&self, path: &str) -> Value {
        self.publisher.rebuild_all().await.unwrap();
        let response = self.build_request(Method::GET, path).send().await.unwrap();
        response.error_for_status().unwrap().json().await.unwrap()
    }

    /// Returns the item of the list at `path` whose id is `id`.
    pub async fn get_item(&self, path: &str, id: &str) -> Value {
        let list = self.get_json(path).await;
        list["items"]
            .as_array()
            .unwrap()
            .iter()
            .find(|item| item["id"] == id)
            .unwrap()
            .clone()
    }

    pub fn build_registration(&self) -> RequestBuilder {
        self.build_request(Method::POST, "/devices")
            .json(&json!({ "platform": "ios" }))
    }

    pub async fn send_registration(&self) -> Response {
        self.build_registration().send().await.unwrap()
    }

    /// Registers an iOS device and returns its token.
    pub async fn register_device(&self) -> String {
        let credentials: Value = self.send_registration().await.json().await.unwrap();
        credentials["token"].as_str().unwrap().to_owned()
    }

    pub async fn delete_device(&self, token: &str) -> Response {
        let request = self.build_request(Method::DELETE, "/devices/me");
        request.bearer_auth(token).send().await.unwrap()
    }

    pub async fn run_job(&self, name: &str) -> anyhow::Result<()> {
        let mut jobs = create_features()
            .into_iter()
            .flat_map(|feature| feature.jobs);
        let job = jobs.find(|job| job.name() == name).unwrap();
        job.run_once(self.context.clone()).await
    }

    /// Replaces all mocked responses, and clears the recorded requests.
    pub async fn mock_feed(&self, feed: Feed, response: ResponseTemplate) {
        self.feed_server.reset().await;
        Mock::given(path_regex(format!("^/{}", feed.name())))
            .respond_with(response)
            .mount(&self.feed_server)
            .await;
    }

    /// Reads `feed` now, whatever its interval, with `response` as the source's answer.
    pub async fn read_feed(&self, feed: Feed, response: ResponseTemplate) -> anyhow::Result<()> {
        self.mock_feed(feed, response).await;
        sqlx::query("UPDATE feed_states SET last_attempt_at = NULL")
            .execute(&self.context.pool)
            .await?;
        self.run_job(&feed.job_name()).await
    }

    /// Reads `items` in the `json` format, and expects the read to succeed.
    pub async fn read_json_feed(&self, feed: Feed, items: Value) {
        self.read_feed(feed, ResponseTemplate::new(200).set_body_json(items))
            .await
            .unwrap();
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.context.shutdown.cancel();
    }
}
