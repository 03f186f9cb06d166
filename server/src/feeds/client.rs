//! Downloads a feed within the size limit. The HTTP client applies the timeout.

use anyhow::{Context, ensure};
use http_body_util::Limited;
use reqwest::{Body, Response, StatusCode, header::RETRY_AFTER};
use secrecy::ExposeSecret;
use url::Url;

use super::FeedConfig;

const MAX_RESPONSE_BYTES: usize = 8 * 1024 * 1024;
const REFUSAL_STATUSES: [StatusCode; 3] = [
    StatusCode::UNAUTHORIZED,
    StatusCode::FORBIDDEN,
    StatusCode::TOO_MANY_REQUESTS,
];

/// A response after which the schedule backs off.
#[derive(Debug, thiserror::Error)]
#[error("source refused the request with status {status}")]
pub struct RefusalError {
    status: StatusCode,
    pub retry_after: Option<String>,
}

/// A configured feed that is due to be read.
pub struct FeedSource {
    pub config: FeedConfig,
    pub(super) http_client: reqwest::Client,
}

impl FeedSource {
    pub async fn fetch_text(&self) -> anyhow::Result<String> {
        self.fetch_text_from(self.config.url.clone()).await
    }

    /// For a format whose request `url` is derived from the configured one.
    pub async fn fetch_text_from(&self, url: Url) -> anyhow::Result<String> {
        let mut request = self.http_client.get(url);
        if let Some(api_key) = &self.config.api_key {
            request = request.bearer_auth(api_key.expose_secret());
        }
        // A reqwest error prints its URL, whose query can hold a key.
        let response = request.send().await.map_err(reqwest::Error::without_url)?;
        check_status(&response)?;

        let limited = http::Response::from(response)
            .map(|body| Body::wrap(Limited::new(body, MAX_RESPONSE_BYTES)));
        Response::from(limited)
            .text()
            .await
            .map_err(reqwest::Error::without_url)
            .with_context(|| {
                format!("cannot read the response body (limit {MAX_RESPONSE_BYTES} bytes)")
            })
    }
}

fn check_status(response: &Response) -> anyhow::Result<()> {
    let status = response.status();
    if status.is_success() {
        return Ok(());
    }
    let retry_after = response
        .headers()
        .get(RETRY_AFTER)
        .and_then(|value| value.to_str().ok())
        .map(str::to_owned);
    let is_refusal = REFUSAL_STATUSES.contains(&status) || retry_after.is_some();
    ensure!(is_refusal, "source answered with status {status}");
    Err(RefusalError {
        status,
        retry_after,
    }
    .into())
}
