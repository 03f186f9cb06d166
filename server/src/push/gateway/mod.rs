//! The client of a gorush-compatible gateway.

mod request;
mod response;

use anyhow::{Context, anyhow};
use url::Url;

pub use self::response::DeliveryReport;
use super::batch::Notification;
use crate::context::AppContext;

/// Sends one request. An error means that no delivery is known to have succeeded.
pub async fn send_notifications(
    context: &AppContext,
    gateway_url: &Url,
    notifications: &[Notification<'_>],
) -> anyhow::Result<DeliveryReport> {
    if notifications.is_empty() {
        return Ok(DeliveryReport::default());
    }
    let body = request::build_request(
        notifications,
        &context.config.push_ios_topic,
        context.clock.now(),
    );
    let request = context
        .http_client
        .post(build_push_url(gateway_url)?)
        .json(&body);
    let response = async { request.send().await?.error_for_status()?.json().await }
        .await
        // A reqwest error prints its URL, which can hold credentials.
        .map_err(reqwest::Error::without_url)
        .context("request to PUSH_GATEWAY_URL failed")?;
    DeliveryReport::from_response(notifications, &response)
}

fn build_push_url(gateway_url: &Url) -> anyhow::Result<Url> {
    let mut url = gateway_url.clone();
    url.path_segments_mut()
        .map_err(|()| anyhow!("PUSH_GATEWAY_URL must be a base URL"))?
        .pop_if_empty()
        .extend(["api", "push"]);
    Ok(url)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_the_base_path_with_or_without_a_trailing_slash() {
        for base in ["http://gateway.test/gorush", "http://gateway.test/gorush/"] {
            let url = build_push_url(&base.parse().unwrap()).unwrap();

            assert_eq!(url.path(), "/gorush/api/push");
        }
    }
}
