//! The push queue in PostgreSQL, and its delivery to the operator's gateway.

mod batch;
mod dispatcher;
mod gateway;
mod model;
mod queue;
mod recipients;

use std::time::Duration;

pub use self::{
    model::{Locale, LocalizedTexts, PushMessage, PushText, Recipient},
    queue::enqueue_push,
    recipients::{delete_recipient, save_recipient},
};
use crate::{
    context::AppContext,
    features::Feature,
    jobs::{Job, PURGE_INTERVAL},
};

pub fn create_feature() -> Feature {
    Feature {
        jobs: vec![
            Job::new(
                "dispatch-pushes",
                Duration::from_secs(1),
                dispatcher::dispatch_pending_pushes,
            ),
            Job::new("purge-pushes", PURGE_INTERVAL, purge_expired_pushes),
        ],
        ..Feature::default()
    }
}

async fn purge_expired_pushes(context: AppContext) -> anyhow::Result<()> {
    Ok(queue::delete_expired_messages(&context.pool, context.clock.now()).await?)
}
