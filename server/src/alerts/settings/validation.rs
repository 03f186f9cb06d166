//! The rules that the request's types do not express. Each error names its field.

use std::collections::HashSet;

use super::model::{DeviceSettings, Reminder};
use crate::error::ApiError;

const MAX_REMINDER_COUNT: usize = 20;
const MAX_ID_LENGTH: usize = 64;
/// APNs and FCM tokens have about 64 and 160 characters. The limit keeps them indexable.
const MAX_PUSH_TOKEN_LENGTH: usize = 1024;

pub fn validate_settings(settings: &DeviceSettings) -> Result<(), ApiError> {
    validate_ids(&settings.followed_routes, |index| {
        format!("followedRoutes[{index}]")
    })?;
    validate_ids(&settings.snow_alert_plateaus, |index| {
        format!("snowAlertPlateaus[{index}]")
    })?;
    validate_reminders(&settings.reminders)?;
    if let Some(token) = &settings.push_token {
        validate_ascii_text("pushToken", token, MAX_PUSH_TOKEN_LENGTH)?;
    }
    Ok(())
}

/// `build_path` returns the field path of the id at an index.
fn validate_ids<'a>(
    ids: impl IntoIterator<Item = &'a String>,
    build_path: fn(usize) -> String,
) -> Result<(), ApiError> {
    let mut seen_ids = HashSet::new();
    for (index, id) in ids.into_iter().enumerate() {
        let field = build_path(index);
        validate_ascii_text(&field, id, MAX_ID_LENGTH)?;
        if !seen_ids.insert(id) {
            return Err(ApiError::invalid_field(
                field,
                format!("duplicate id {id:?}"),
            ));
        }
    }
    Ok(())
}

fn validate_reminders(reminders: &[Reminder]) -> Result<(), ApiError> {
    if reminders.len() > MAX_REMINDER_COUNT {
        let reason = format!(
            "expected at most {MAX_REMINDER_COUNT} items, got {}",
            reminders.len()
        );
        return Err(ApiError::invalid_field("reminders", reason));
    }
    let reminder_ids = reminders.iter().map(|reminder| &reminder.id);
    validate_ids(reminder_ids, |index| format!("reminders[{index}].id"))?;
    for (index, reminder) in reminders.iter().enumerate() {
        let build_path = |field: &str| format!("reminders[{index}].{field}");
        if reminder.days.is_empty() || reminder.days.iter().any(|day| !(1..=7).contains(day)) {
            let reason = "expected one or more ISO weekdays, from 1 to 7";
            return Err(ApiError::invalid_field(build_path("days"), reason));
        }
        validate_ascii_text(&build_path("routeId"), &reminder.route_id, MAX_ID_LENGTH)?;
    }
    Ok(())
}

/// The error omits `text`, which can be a push token.
fn validate_ascii_text(field: &str, text: &str, max_length: usize) -> Result<(), ApiError> {
    if (1..=max_length).contains(&text.len()) && text.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Ok(());
    }
    let reason = format!("expected 1 to {max_length} visible ASCII characters");
    Err(ApiError::invalid_field(field, reason))
}
