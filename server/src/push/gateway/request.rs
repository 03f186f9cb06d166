use chrono::{DateTime, Utc};
use serde_json::{Value, json};

use crate::{devices::Platform, push::batch::Notification};

const IOS_PLATFORM_CODE: u8 = 1;
const ANDROID_PLATFORM_CODE: u8 = 2;
/// The app creates this channel before it requests a token.
const ANDROID_CHANNEL_ID: &str = "alerts";

/// Each `notif_id` is the notification's index in `notifications`.
pub fn build_request(notifications: &[Notification], ios_topic: &str, now: DateTime<Utc>) -> Value {
    let entries: Value = notifications
        .iter()
        .enumerate()
        .map(|(index, notification)| build_entry(index, notification, ios_topic, now))
        .collect();
    Value::from_iter([("notifications", entries)])
}

fn build_entry(
    index: usize,
    notification: &Notification,
    ios_topic: &str,
    now: DateTime<Utc>,
) -> Value {
    let message = notification.message;
    let text = message.texts.get(notification.locale);
    let tokens: Vec<_> = notification
        .targets
        .iter()
        .map(|target| target.token)
        .collect();
    // expo-notifications reads custom data only from the `body` key.
    let data = json!({ "body": { "url": message.url } });
    match notification.platform {
        Platform::Ios => json!({
            "notif_id": index.to_string(),
            "platform": IOS_PLATFORM_CODE,
            "tokens": tokens,
            "title": text.title,
            "message": text.body,
            "data": data,
            "topic": ios_topic,
            "sound": "default",
            "collapse_id": message.collapse_id,
            "expiration": message.expires_at.timestamp(),
        }),
        Platform::Android => json!({
            "notif_id": index.to_string(),
            "platform": ANDROID_PLATFORM_CODE,
            "tokens": tokens,
            "title": text.title,
            "message": text.body,
            "data": data,
            "android": {
                "priority": "high",
                "ttl": format!("{}s", (message.expires_at - now).num_seconds().max(0)),
                "notification": { "channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id },
            },
        }),
    }
}
