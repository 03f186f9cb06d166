use chrono::{DateTime, NaiveTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::push::Locale;

/// The threshold of a route alert: `low` is the heavy level, `medium` is the moderate level, and
/// `high` is a delay of 5 minutes.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "alert_sensitivity", rename_all = "snake_case")]
pub enum Sensitivity {
    Low,
    Medium,
    High,
}

#[derive(Clone, Copy, Debug, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "alert_schedule_kind", rename_all = "snake_case")]
pub enum ScheduleKind {
    MorningSummary,
    EveningSummary,
    Reminder,
}

/// `HH:mm` in Europe/Istanbul.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
pub struct ClockTime(pub NaiveTime);

impl TryFrom<String> for ClockTime {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        const FORMAT: &str = "%H:%M";
        NaiveTime::parse_from_str(&text, FORMAT)
            .ok()
            // The parser also accepts unpadded numbers and leading spaces.
            .filter(|time| time.format(FORMAT).to_string() == text)
            .map(Self)
            .ok_or("expected a time in HH:mm format, from 00:00 to 23:59")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    /// Unique within the device.
    #[schema(pattern = "^[!-~]{1,64}$")]
    pub id: String,
    pub time: ClockTime,
    /// ISO weekdays, from 1 (Monday) to 7.
    #[schema(min_items = 1)]
    pub days: Vec<u8>,
    pub route_id: String,
}

/// The subscription as the app store last reported it to the app.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    pub premium: bool,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
}

/// Settings beyond the free limits are stored, and take effect while the device is premium.
/// An alert for an unknown route or plateau is ignored.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceSettings {
    /// Route ids, ordered by the date followed.
    pub followed_routes: Vec<String>,
    pub sensitivity: Sensitivity,
    /// Inclusive.
    pub quiet_start: ClockTime,
    /// Exclusive. A value equal to `quietStart` turns quiet hours off.
    pub quiet_end: ClockTime,
    #[schema(required)]
    pub morning_summary: Option<ClockTime>,
    #[schema(required)]
    pub evening_summary: Option<ClockTime>,
    /// Plateau ids.
    pub snow_alert_plateaus: Vec<String>,
    #[schema(max_items = 20)]
    pub reminders: Vec<Reminder>,
    /// The APNs or FCM token. Any other device that has it loses it.
    #[schema(required, pattern = "^[!-~]{1,1024}$")]
    pub push_token: Option<String>,
    pub locale: Locale,
    pub entitlement: Entitlement,
}
