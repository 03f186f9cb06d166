//! Decides whether a stream is online by requesting its playlist.

use anyhow::ensure;
use futures_util::{StreamExt, stream};

use super::{
    model::{CameraSource, ProbeResult},
    rules::is_hls_playlist,
};
use crate::context::AppContext;

const MAX_CONCURRENT_PROBES: usize = 8;
/// A wrong address can be an endless media stream, so only the start of a body is read.
const BODY_PREFIX_BYTES: usize = 64;

pub async fn probe_sources(context: &AppContext, sources: Vec<CameraSource>) -> Vec<ProbeResult> {
    stream::iter(sources)
        .map(|source| probe_source(context, source))
        .buffer_unordered(MAX_CONCURRENT_PROBES)
        .collect()
        .await
}

async fn probe_source(context: &AppContext, source: CameraSource) -> ProbeResult {
    let online = match &source.stream_url {
        Some(url) => check_playlist(context, url)
            .await
            .inspect_err(|error| {
                tracing::debug!(camera_id = source.camera_id, "stream is offline: {error:#}");
            })
            .is_ok(),
        None => false,
    };
    ProbeResult { source, online }
}

async fn check_playlist(context: &AppContext, url: &str) -> anyhow::Result<()> {
    // A reqwest error prints its URL, whose query can hold a playback ticket.
    let prefix = fetch_body_prefix(context, url)
        .await
        .map_err(reqwest::Error::without_url)?;
    ensure!(
        is_hls_playlist(&String::from_utf8_lossy(&prefix)),
        "response does not start with #EXTM3U"
    );
    Ok(())
}

async fn fetch_body_prefix(context: &AppContext, url: &str) -> reqwest::Result<Vec<u8>> {
    let request = context
        .http_client
        .get(url)
        .timeout(context.timeouts.camera_probe);
    let mut response = request.send().await?.error_for_status()?;
    let mut prefix = Vec::new();
    while prefix.len() < BODY_PREFIX_BYTES
        && let Some(chunk) = response.chunk().await?
    {
        prefix.extend_from_slice(&chunk);
    }
    Ok(prefix)
}
