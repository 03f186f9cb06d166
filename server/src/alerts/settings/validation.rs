//! The rules that the request's types do not express. Each error names its field.

use super::model::{DeviceSettings, Reminder};
use crate::error::ApiError;

const MAX_REMINDER_COUNT: usize = 20;
const MAX_REMINDER_ID_LENGTH: usize = 64;
/// APNs and FCM tokens have about 64 and 160 characters. The limit keeps them indexable.
const MAX_PUSH_TOKEN_LENGTH: usize = 1024;

pub struct KnownIds {
    pub route_ids: Vec<String>,
    pub plateau_ids: Vec<String>,
}

pub fn validate_settings(settings: &DeviceSettings, known: &KnownIds) -> Result<(), ApiError> {
    validate_id_list(
        "followedRoutes",
        &settings.followed_routes,
        &known.route_ids,
    )?;
    validate_id_list(
        "snowAlertPlateaus",
        &settings.snow_alert_plateaus,
        &known.plateau_ids,
    )?;
    validate_reminders(&settings.reminders, &known.route_ids)?;
    if let Some(token) = &settings.push_token {
        validate_ascii_text("pushToken", token, MAX_PUSH_TOKEN_LENGTH)?;
    }
    Ok(())
}

fn validate_id_list(field: &str, ids: &[String], known_ids: &[String]) -> Result<(), ApiError> {
    for (index, id) in ids.iter().enumerate() {
        let field = format!("{field}[{index}]");
        validate_known_id(&field, id, known_ids)?;
        if ids[..index].contains(id) {
            return Err(ApiError::invalid_field(
                field,
                format!("duplicate id {id:?}"),
            ));
        }
    }
    Ok(())
}

fn validate_reminders(reminders: &[Reminder], route_ids: &[String]) -> Result<(), ApiError> {
    if reminders.len() > MAX_REMINDER_COUNT {
        let reason = format!(
            "expected at most {MAX_REMINDER_COUNT} items, got {}",
            reminders.len()
        );
        return Err(ApiError::invalid_field("reminders", reason));
    }
    for (index, reminder) in reminders.iter().enumerate() {
        let build_path = |field: &str| format!("reminders[{index}].{field}");
        validate_ascii_text(&build_path("id"), &reminder.id, MAX_REMINDER_ID_LENGTH)?;
        if reminders[..index]
            .iter()
            .any(|other| other.id == reminder.id)
        {
            let reason = format!("duplicate id {:?}", reminder.id);
            return Err(ApiError::invalid_field(build_path("id"), reason));
        }
        if reminder.days.is_empty() || reminder.days.iter().any(|day| !(1..=7).contains(day)) {
            let reason = "expected one or more ISO weekdays, from 1 to 7";
            return Err(ApiError::invalid_field(build_path("days"), reason));
        }
        validate_known_id(&build_path("routeId"), &reminder.route_id, route_ids)?;
    }
    Ok(())
}

fn validate_known_id(field: &str, id: &String, known_ids: &[String]) -> Result<(), ApiError> {
    if known_ids.contains(id) {
        return Ok(());
    }
    Err(ApiError::invalid_field(field, format!("unknown id {id:?}")))
}

/// The error omits `text`, which can be a push token.
fn validate_ascii_text(field: &str, text: &str, max_length: usize) -> Result<(), ApiError> {
    if (1..=max_length).contains(&text.len()) && text.bytes().all(|byte| byte.is_ascii_graphic()) {
        return Ok(());
    }
    let reason = format!("expected 1 to {max_length} visible ASCII characters");
    Err(ApiError::invalid_field(field, reason))
}
