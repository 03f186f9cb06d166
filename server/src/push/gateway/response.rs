use std::collections::HashMap;

use anyhow::ensure;
use serde::Deserialize;

use crate::push::batch::Notification;

const DEAD_TOKEN_ERRORS: [&str; 4] = [
    "Unregistered",
    "ExpiredToken",
    "NotRegistered",
    "Requested entity was not found",
];
/// A retry fails again, but the cause can be the gateway's configuration, so the token is kept.
const REJECTED_TOKEN_ERRORS: [&str; 4] = [
    "BadDeviceToken",
    "DeviceTokenNotForTopic",
    "not a valid FCM registration token",
    "SenderId mismatch",
];

#[derive(Deserialize)]
pub struct GatewayResponse {
    /// The number of tokens on the gateway's enabled platforms.
    counts: usize,
    /// Failures only.
    logs: Option<Vec<Failure>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Failure {
    notif_id: String,
    token: String,
    error: String,
}

impl Failure {
    fn matches_any(&self, known_errors: &[&str]) -> bool {
        known_errors
            .iter()
            .any(|known_error| self.error.contains(known_error))
    }

    fn is_retryable(&self) -> bool {
        !self.matches_any(&DEAD_TOKEN_ERRORS) && !self.matches_any(&REJECTED_TOKEN_ERRORS)
    }
}

#[derive(Default)]
pub struct DeliveryReport {
    /// Delivered, or failed permanently.
    pub completed_ids: Vec<i64>,
    pub retryable_ids: Vec<i64>,
    pub dead_tokens: Vec<String>,
}

impl DeliveryReport {
    pub fn from_unsent(notifications: &[Notification]) -> Self {
        let targets = notifications
            .iter()
            .flat_map(|notification| &notification.targets);
        Self {
            retryable_ids: targets.map(|target| target.delivery_id).collect(),
            ..Self::default()
        }
    }

    pub fn from_response(
        notifications: &[Notification],
        response: &GatewayResponse,
    ) -> anyhow::Result<Self> {
        ensure!(
            response.counts > 0,
            "gateway accepted 0 tokens: their platform is disabled"
        );
        let failures = response.logs.as_deref().unwrap_or_default();
        log_failures(notifications, response.counts, failures);

        let failures_by_target: HashMap<_, _> = failures
            .iter()
            .map(|failure| {
                (
                    (failure.notif_id.parse().ok(), failure.token.as_str()),
                    failure,
                )
            })
            .collect();
        let mut report = Self::default();
        for (index, notification) in notifications.iter().enumerate() {
            for target in &notification.targets {
                let failure = failures_by_target.get(&(Some(index), target.token));
                if failure.is_some_and(|failure| failure.is_retryable()) {
                    report.retryable_ids.push(target.delivery_id);
                } else {
                    report.completed_ids.push(target.delivery_id);
                }
            }
        }
        report.dead_tokens = failures
            .iter()
            .filter(|failure| failure.matches_any(&DEAD_TOKEN_ERRORS))
            .map(|failure| failure.token.clone())
            .collect();
        Ok(report)
    }
}

fn log_failures(notifications: &[Notification], accepted_count: usize, failures: &[Failure]) {
    let token_count: usize = notifications
        .iter()
        .map(|notification| notification.targets.len())
        .sum();
    if accepted_count < token_count {
        tracing::warn!(
            accepted_count,
            token_count,
            "gateway discarded the tokens of a disabled platform"
        );
    }
    if let Some(failure) = failures.first() {
        // A network error quotes the APNs URL, whose path is the token.
        let first_error = failure.error.replace(&failure.token, "<token>");
        tracing::warn!(
            failure_count = failures.len(),
            first_error,
            "gateway reported failed pushes"
        );
    }
}
