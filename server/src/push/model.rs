use chrono::{DateTime, NaiveTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::devices::Platform;

/// The language of push texts.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_locale", rename_all = "snake_case")]
pub enum Locale {
    Tr,
    En,
}

pub struct Recipient<'a> {
    pub token: &'a str,
    pub locale: Locale,
    pub quiet_start: NaiveTime,
    pub quiet_end: NaiveTime,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct PushText {
    pub title: String,
    pub body: String,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct LocalizedTexts {
    tr: PushText,
    en: PushText,
}

impl LocalizedTexts {
    pub fn from_fn(build_text: impl Fn(Locale) -> PushText) -> Self {
        Self {
            tr: build_text(Locale::Tr),
            en: build_text(Locale::En),
        }
    }

    pub fn get(&self, locale: Locale) -> &PushText {
        match locale {
            Locale::Tr => &self.tr,
            Locale::En => &self.en,
        }
    }
}

#[derive(Debug)]
pub struct PushMessage {
    pub texts: LocalizedTexts,
    /// The app link that a tap opens.
    pub url: String,
    /// The phone replaces an earlier notification with the same value. APNs allows 64 bytes.
    pub collapse_id: String,
    /// The last instant at which the message may be delivered.
    pub expires_at: DateTime<Utc>,
    pub ignores_quiet_hours: bool,
}

/// One queue row.
pub struct Delivery {
    pub id: i64,
    pub message_id: i64,
    /// `None` when the device has lost its token since the row was queued.
    pub destination: Option<Destination>,
}

pub struct Destination {
    pub token: String,
    pub platform: Platform,
    pub locale: Locale,
    pub is_quiet_time: bool,
}
