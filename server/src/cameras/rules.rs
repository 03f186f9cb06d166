use anyhow::ensure;
use chrono::TimeDelta;
use url::{Host, Url};

use super::model::CameraSource;
use crate::{
    geometry::{Position, measure_distance_to_polyline_m},
    traffic::CatalogueRoute,
};

pub const DEFAULT_PAGE_URL: &str = "https://www.trabzon.bel.tr/Web/SehirKameralari";
pub const VIEW_COUNT_PERIOD: TimeDelta = TimeDelta::days(7);
pub const VIEW_REPEAT_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// Longer than the feed's default interval, because each successful read also probes.
pub const PROBE_LIFETIME: TimeDelta = TimeDelta::minutes(3);
const NEARBY_ROUTE_RADIUS_M: f64 = 500.0;
const MAX_ADDRESS_BYTES: usize = 2048;

/// Fails for an unknown camera. An invalid address is removed, and the others are kept.
pub fn validate_source(
    source: CameraSource,
    camera_ids: &[String],
) -> anyhow::Result<CameraSource> {
    let camera_id = source.camera_id.to_ascii_lowercase();
    ensure!(
        camera_ids.contains(&camera_id),
        "id must be that of a known camera, got {camera_id:?}"
    );
    let keep_valid_address = |field: &str, address: Option<String>| {
        parse_address(&address?)
            .inspect_err(|error| tracing::warn!(camera_id, field, "ignored an address: {error}"))
            .ok()
    };
    Ok(CameraSource {
        stream_url: keep_valid_address("streamUrl", source.stream_url),
        thumbnail_url: keep_valid_address("thumbnailUrl", source.thumbnail_url),
        page_url: keep_valid_address("pageUrl", source.page_url),
        camera_id,
    })
}

/// The errors omit `text`, whose query can hold a playback ticket.
fn parse_address(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() <= MAX_ADDRESS_BYTES,
        "length must be at most {MAX_ADDRESS_BYTES} bytes, got {}",
        text.len()
    );
    let url = Url::parse(text)?;
    let scheme = url.scheme();
    ensure!(
        scheme == "https" || (scheme == "http" && url.host().is_some_and(is_local_host)),
        "scheme must be https, or http on a loopback or private address, got {scheme}"
    );
    // `GET /cameras` publishes every address.
    ensure!(
        url.username().is_empty() && url.password().is_none(),
        "address must not contain credentials"
    );
    Ok(url.into())
}

fn is_local_host(host: Host<&str>) -> bool {
    match host {
        Host::Domain(name) => name == "localhost",
        Host::Ipv4(address) => address.is_loopback() || address.is_private(),
        Host::Ipv6(address) => address.is_loopback() || address.is_unique_local(),
    }
}

pub fn is_hls_playlist(body: &str) -> bool {
    const BYTE_ORDER_MARK: char = '\u{feff}';

    body.trim_start_matches(BYTE_ORDER_MARK)
        .trim_start()
        .starts_with("#EXTM3U")
}

/// Returns the nearest first.
pub fn find_nearby_route_ids(position: Position, routes: &[CatalogueRoute]) -> Vec<String> {
    let mut distances: Vec<_> = routes
        .iter()
        .map(|route| {
            (
                &route.id,
                measure_distance_to_polyline_m(position, &route.polyline),
            )
        })
        .filter(|&(_, distance_m)| distance_m <= NEARBY_ROUTE_RADIUS_M)
        .collect();
    distances.sort_by(|(_, left), (_, right)| left.total_cmp(right));
    distances.into_iter().map(|(id, _)| id.clone()).collect()
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    #[test]
    fn accepts_https_and_local_http() {
        for address in [
            "https://cameras.example/live.m3u8?ticket=1",
            "http://localhost:8090/live",
            "http://127.0.0.1/live",
            "http://192.168.1.20/live",
            "http://[::1]/live",
        ] {
            assert_eq!(parse_address(address).unwrap(), address);
        }
    }

    #[test]
    fn rejects_http_on_a_public_host() {
        for address in [
            "http://cameras.example/live",
            "http://203.0.113.7/live",
            "http://127.0.0.1.example/live",
        ] {
            assert!(parse_address(address).is_err(), "{address}");
        }
    }

    #[test]
    fn rejects_an_address_with_credentials() {
        assert!(parse_address("https://operator:secret@cameras.example/live").is_err());
    }

    #[test]
    fn rejects_an_oversized_address() {
        let path = "a".repeat(MAX_ADDRESS_BYTES);

        assert!(parse_address(&format!("https://cameras.example/{path}")).is_err());
    }

    #[test]
    fn recognises_a_playlist_after_a_byte_order_mark() {
        assert!(is_hls_playlist("\u{feff}#EXTM3U\r\n"));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(61), ..ProptestConfig::default() })]

        #[test]
        fn accepts_no_scheme_but_http_and_https(text in "(?i)(https?|rtsp|file|tel|yoroz):/{0,2}\\PC{0,30}") {
            if let Ok(address) = parse_address(&text) {
                prop_assert!(address.starts_with("https://") || address.starts_with("http://"));
            }
        }
    }
}
