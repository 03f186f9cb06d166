//! Settings, read from the environment and validated at start-up.

use std::{
    net::{IpAddr, SocketAddr},
    num::NonZeroU32,
};

use clap::Parser;
use ipnet::IpNet;
use secrecy::SecretString;
use url::Url;

use crate::feeds::FeedSettings;

#[derive(Parser)]
#[command(version, about)]
pub struct Config {
    /// PostgreSQL address. The database is created if it is missing.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,

    /// IP address and port to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Comma-separated browser origins that may call the API.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<String>,

    /// Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// Write requests allowed per client address.
    #[arg(long, env, default_value = "120")]
    pub write_rate_limit_per_minute: NonZeroU32,

    /// Base address of the push gateway. Without it no push is sent.
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub push_gateway_url: Option<Url>,

    /// The iOS bundle id, sent as the APNs topic.
    #[arg(long, env, default_value = "app.yoroz.trabzon")]
    pub push_ios_topic: String,

    /// Comma-separated supplierId=routeId pairs for a DATEX II traffic feed.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_location_mapping)]
    pub traffic_feed_location_ids: Vec<LocationMapping>,

    #[command(flatten)]
    pub feeds: FeedSettings,
}

#[derive(Clone, Debug)]
pub struct LocationMapping {
    pub supplier_id: String,
    pub route_id: String,
}

/// The error omits `text`, whose query can hold a key.
pub fn parse_http_url(text: &str) -> Result<Url, &'static str> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or("expected a URL that starts with http:// or https://")
}

fn parse_origin(text: &str) -> Result<String, &'static str> {
    Ok(parse_http_url(text)?.origin().ascii_serialization())
}

fn parse_network(text: &str) -> Result<IpNet, &'static str> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address or a CIDR range")
}

fn parse_location_mapping(text: &str) -> Result<LocationMapping, &'static str> {
    let (supplier_id, route_id) = text.split_once('=').ok_or("expected supplierId=routeId")?;
    Ok(LocationMapping {
        supplier_id: supplier_id.trim().to_owned(),
        route_id: route_id.trim().to_owned(),
    })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::feeds::{Feed, FeedFormat};

    fn parse_config(arguments: &[&str]) -> Result<Config, String> {
        let required = ["yoroz-server", "--database-url=postgres://localhost/yoroz"];
        Config::try_parse_from(required.iter().chain(arguments)).map_err(|error| error.to_string())
    }

    #[test]
    fn disables_a_feed_with_an_empty_url() {
        let config = parse_config(&["--traffic-feed-url="]).unwrap();

        assert!(config.feeds.get(Feed::Traffic).is_none());
    }

    #[test]
    fn accepts_a_feed_format_in_any_letter_case() {
        let config = parse_config(&[
            "--traffic-feed-url=http://localhost/feed",
            "--traffic-feed-format=DATEX",
        ])
        .unwrap();

        assert_eq!(
            config.feeds.get(Feed::Traffic).unwrap().format,
            FeedFormat::External
        );
    }

    #[test]
    fn rejects_the_format_of_another_feed() {
        let error = parse_config(&["--flight-feed-format=datex"]).err().unwrap();

        assert!(error.contains("FLIGHT_FEED_FORMAT"), "{error}");
    }

    #[test]
    fn rejects_a_zero_interval() {
        let error = parse_config(&["--traffic-feed-interval-seconds=0"])
            .err()
            .unwrap();

        assert!(error.contains("TRAFFIC_FEED_INTERVAL_SECONDS"), "{error}");
    }

    #[test]
    fn names_an_invalid_feed_url_without_printing_it() {
        let error = parse_config(&["--traffic-feed-url=localhost/feed?key=secret"])
            .err()
            .unwrap();

        assert!(
            error.contains("TRAFFIC_FEED_URL") && !error.contains("secret"),
            "{error}"
        );
    }

    #[test]
    fn accepts_addresses_and_ranges_as_trusted_proxies() {
        let config = parse_config(&["--trusted-proxies=127.0.0.1, 127.1.0.0/16"]).unwrap();

        assert_eq!(
            config.trusted_proxies,
            [
                "127.0.0.1/32".parse::<IpNet>().unwrap(),
                "127.1.0.0/16".parse().unwrap()
            ]
        );
    }

    #[test]
    fn removes_the_trailing_slash_of_an_origin() {
        let config = parse_config(&["--cors-allowed-origins=http://LOCALHOST:8081/"]).unwrap();

        assert_eq!(config.cors_allowed_origins, ["http://localhost:8081"]);
    }
}
