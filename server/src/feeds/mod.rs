//! The mechanism that every feed shares: settings, schedule, lock, HTTP limits and item parsing.

mod client;
pub mod datex;
mod items;
mod schedule;
mod settings;
mod time;
mod values;

use std::time::Duration;

pub use self::{
    client::FeedSource,
    items::{collect_valid_items, parse_json_items, spawn_parser},
    schedule::{create_feed_job, load_last_success_times},
    settings::{FeedConfig, FeedFormat, FeedSettings},
    time::{parse_date, parse_timestamp, reject_future_timestamp},
    values::{
        FeedDate, FeedDegrees, FeedNumber, FeedText, FeedTime, Keyword, Optional, parse_degrees,
    },
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Feed {
    Traffic,
    Incident,
    Flight,
    Aircraft,
    Pharmacy,
    Weather,
    Camera,
}

impl Feed {
    pub const ALL: [Self; 7] = [
        Self::Traffic,
        Self::Incident,
        Self::Flight,
        Self::Aircraft,
        Self::Pharmacy,
        Self::Weather,
        Self::Camera,
    ];

    pub fn name(self) -> &'static str {
        match self {
            Self::Traffic => "traffic",
            Self::Incident => "incident",
            Self::Flight => "flight",
            Self::Aircraft => "aircraft",
            Self::Pharmacy => "pharmacy",
            Self::Weather => "weather",
            Self::Camera => "camera",
        }
    }

    /// Also the name of the feed's advisory lock.
    pub fn job_name(self) -> String {
        format!("{}-feed", self.name())
    }

    fn default_interval(self) -> Duration {
        match self {
            Self::Aircraft => Duration::from_secs(10),
            Self::Traffic | Self::Camera => Duration::from_mins(2),
            Self::Incident | Self::Flight => Duration::from_mins(5),
            Self::Weather => Duration::from_mins(20),
            Self::Pharmacy => Duration::from_mins(30),
        }
    }

    fn external_format_name(self) -> Option<&'static str> {
        match self {
            Self::Traffic | Self::Incident => Some("datex"),
            Self::Aircraft => Some("readsb"),
            Self::Pharmacy => Some("chamber-html"),
            Self::Weather => Some("open-meteo"),
            Self::Flight | Self::Camera => None,
        }
    }
}
