//! Groups due deliveries into the notifications of one gateway request.

use std::collections::HashMap;

use super::model::{Delivery, Locale, PushMessage};
use crate::devices::Platform;

const MAX_NOTIFICATIONS_PER_REQUEST: usize = 100;
const MAX_TOKENS_PER_NOTIFICATION: usize = 500;

#[derive(Clone, Copy)]
pub struct Target<'a> {
    pub delivery_id: i64,
    pub token: &'a str,
}

/// One message, in one language, for devices of one platform.
pub struct Notification<'a> {
    pub message: &'a PushMessage,
    pub platform: Platform,
    pub locale: Locale,
    pub targets: Vec<Target<'a>>,
}

#[derive(Default)]
pub struct Batch<'a> {
    pub notifications: Vec<Notification<'a>>,
    /// Deliveries whose message has expired or whose device has no token.
    pub dropped_ids: Vec<i64>,
    /// Deliveries whose device entered its quiet hours after they were queued.
    pub suppressed_ids: Vec<i64>,
}

/// A delivery that does not fit the request is in no list of the result, so it stays queued.
pub fn build_batch<'a>(
    deliveries: &'a [Delivery],
    current_messages: &'a HashMap<i64, PushMessage>,
) -> Batch<'a> {
    let mut batch = Batch::default();
    let mut groups = HashMap::new();
    for delivery in deliveries {
        let message = current_messages.get(&delivery.message_id);
        let (Some(message), Some(destination)) = (message, &delivery.destination) else {
            batch.dropped_ids.push(delivery.id);
            continue;
        };
        if destination.is_quiet_time && !message.ignores_quiet_hours {
            batch.suppressed_ids.push(delivery.id);
            continue;
        }
        let group_key = (
            delivery.message_id,
            destination.platform,
            destination.locale,
        );
        let (_, targets) = groups.entry(group_key).or_insert((message, Vec::new()));
        targets.push(Target {
            delivery_id: delivery.id,
            token: &destination.token,
        });
    }

    let mut groups = Vec::from_iter(groups);
    groups.sort_by_key(|((message_id, ..), _)| *message_id);
    for ((_, platform, locale), (message, targets)) in groups {
        for chunk in targets.chunks(MAX_TOKENS_PER_NOTIFICATION) {
            batch.notifications.push(Notification {
                message,
                platform,
                locale,
                targets: chunk.to_vec(),
            });
        }
    }
    batch.notifications.truncate(MAX_NOTIFICATIONS_PER_REQUEST);
    batch
}
