//! The four `<NAME>_FEED_*` settings, declared once for all feeds.

use std::{collections::HashMap, time::Duration};

use clap::{
    Arg, ArgMatches, Args, Command, FromArgMatches, builder::PossibleValuesParser,
    error::ErrorKind, value_parser,
};
use secrecy::SecretString;
use url::Url;

use super::Feed;
use crate::config::parse_http_url;

const JSON_FORMAT_NAME: &str = "json";

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum FeedFormat {
    /// Yoroz's own item shape.
    Json,
    /// The feed's other format: `datex`, `readsb`, `chamber-html` or `open-meteo`.
    External,
}

/// Not `Debug`, because the query of `url` can hold a key.
#[derive(Clone)]
pub struct FeedConfig {
    pub url: Url,
    pub format: FeedFormat,
    pub api_key: Option<SecretString>,
    pub interval: Duration,
}

pub struct FeedSettings(HashMap<Feed, FeedConfig>);

impl FeedSettings {
    /// Returns `None` for a feed without a URL, which is off.
    pub fn get(&self, feed: Feed) -> Option<&FeedConfig> {
        self.0.get(&feed)
    }
}

impl Args for FeedSettings {
    fn augment_args(command: Command) -> Command {
        command.args(Feed::ALL.into_iter().flat_map(declare_arguments))
    }

    fn augment_args_for_update(command: Command) -> Command {
        Self::augment_args(command)
    }
}

impl FromArgMatches for FeedSettings {
    fn from_arg_matches(matches: &ArgMatches) -> Result<Self, clap::Error> {
        let mut configs = HashMap::new();
        for feed in Feed::ALL {
            if let Some(config) = read_feed_config(matches, feed)? {
                configs.insert(feed, config);
            }
        }
        Ok(Self(configs))
    }

    fn update_from_arg_matches(&mut self, matches: &ArgMatches) -> Result<(), clap::Error> {
        *self = Self::from_arg_matches(matches)?;
        Ok(())
    }
}

fn format_variable_name(feed: Feed, suffix: &str) -> String {
    format!("{}_FEED_{suffix}", feed.name().to_uppercase())
}

fn declare_arguments(feed: Feed) -> [Arg; 4] {
    let declare_argument = |suffix| {
        let name = format_variable_name(feed, suffix);
        Arg::new(&name)
            .long(name.to_lowercase().replace('_', "-"))
            .env(&name)
            .hide_env_values(true)
    };
    let format_names = [JSON_FORMAT_NAME]
        .into_iter()
        .chain(feed.external_format_name());
    [
        declare_argument("URL"),
        declare_argument("FORMAT")
            .value_parser(PossibleValuesParser::new(format_names))
            .ignore_case(true),
        declare_argument("API_KEY"),
        declare_argument("INTERVAL_SECONDS").value_parser(value_parser!(u32).range(1..)),
    ]
}

fn read_feed_config(matches: &ArgMatches, feed: Feed) -> Result<Option<FeedConfig>, clap::Error> {
    let get_text = |suffix| {
        let value = matches.get_one::<String>(&format_variable_name(feed, suffix));
        value
            .map(|text| text.trim())
            .filter(|text| !text.is_empty())
    };
    let Some(url) = get_text("URL") else {
        return Ok(None);
    };
    let url = parse_http_url(url).map_err(|reason| {
        let name = format_variable_name(feed, "URL");
        clap::Error::raw(ErrorKind::InvalidValue, format!("invalid {name}: {reason}"))
    })?;
    let is_json = get_text("FORMAT").is_none_or(|name| name.eq_ignore_ascii_case(JSON_FORMAT_NAME));
    let interval_seconds = matches.get_one::<u32>(&format_variable_name(feed, "INTERVAL_SECONDS"));
    Ok(Some(FeedConfig {
        url,
        format: if is_json {
            FeedFormat::Json
        } else {
            FeedFormat::External
        },
        api_key: get_text("API_KEY").map(SecretString::from),
        interval: interval_seconds.map_or(feed.default_interval(), |&seconds| {
            Duration::from_secs(seconds.into())
        }),
    }))
}
