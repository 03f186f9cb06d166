//! Decides when a feed is read. The state is in PostgreSQL, so all processes share one schedule.

use std::{collections::HashMap, time::Duration};

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::{Feed, FeedSource, client::RefusalError};
use crate::{
    context::AppContext,
    database::try_begin_locked,
    jobs::Job,
    snapshots::{Topic, notify_change},
};

const DUE_CHECK_INTERVAL: Duration = Duration::from_secs(1);
const MAX_BACKOFF: Duration = Duration::from_hours(2);
const MAX_RETRY_AFTER: Duration = Duration::from_hours(24);

#[derive(Default)]
struct FeedState {
    last_attempt_at: Option<DateTime<Utc>>,
    last_success_at: Option<DateTime<Utc>>,
    backoff_until: Option<DateTime<Utc>>,
    refusal_count: i32,
}

impl FeedState {
    fn is_due(&self, interval: Duration, now: DateTime<Utc>) -> bool {
        self.last_attempt_at
            .is_none_or(|attempt_at| attempt_at + interval <= now)
            && self
                .backoff_until
                .is_none_or(|backoff_until| backoff_until <= now)
    }

    fn record_attempt(
        &mut self,
        result: &anyhow::Result<()>,
        interval: Duration,
        now: DateTime<Utc>,
    ) {
        self.last_attempt_at = Some(now);
        let Err(error) = result else {
            self.last_success_at = Some(now);
            self.refusal_count = 0;
            return;
        };
        if let Some(refusal) = error.downcast_ref::<RefusalError>() {
            self.refusal_count += 1;
            let factor = 2_u32.saturating_pow(self.refusal_count.unsigned_abs());
            let backoff_until = now + interval.saturating_mul(factor).min(MAX_BACKOFF);
            let requested_until = refusal
                .retry_after
                .as_deref()
                .and_then(|value| parse_retry_after(value, now));
            self.backoff_until = requested_until.max(Some(backoff_until));
        }
    }
}

/// `value` is a number of seconds or an HTTP date.
fn parse_retry_after(value: &str, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let delay = match value.parse() {
        Ok(seconds) => Duration::from_secs(seconds),
        Err(_) => httpdate::parse_http_date(value)
            .ok()?
            .duration_since(now.into())
            .ok()?,
    };
    Some(now + delay.min(MAX_RETRY_AFTER))
}

/// Creates the job that calls `refresh` when `feed` is configured and due, in one process at a
/// time, and then has `topics` rebuilt. `refresh` fetches, validates and stores atomically.
pub fn create_feed_job<F>(
    feed: Feed,
    topics: &'static [Topic],
    refresh: fn(AppContext, FeedSource) -> F,
) -> Job
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    Job::new(&feed.job_name(), DUE_CHECK_INTERVAL, move |context| {
        refresh_if_due(context, feed, topics, refresh)
    })
}

async fn refresh_if_due<F>(
    context: AppContext,
    feed: Feed,
    topics: &[Topic],
    refresh: fn(AppContext, FeedSource) -> F,
) -> anyhow::Result<()>
where
    F: Future<Output = anyhow::Result<()>>,
{
    let Some(config) = context.config.feeds.get(feed) else {
        return Ok(());
    };
    let Some(mut transaction) = try_begin_locked(&context.pool, &feed.job_name()).await? else {
        return Ok(());
    };
    let now = context.clock.now();
    let mut state = load_state(&mut transaction, feed).await?;
    if !state.is_due(config.interval, now) {
        return Ok(transaction.rollback().await?);
    }

    let source = FeedSource {
        config: config.clone(),
        http_client: context.http_client.clone(),
    };
    let Some(result) = context
        .shutdown
        .run_until_cancelled(refresh(context.clone(), source))
        .await
    else {
        return Ok(());
    };
    state.record_attempt(&result, config.interval, now);
    save_state(&mut transaction, feed, &state).await?;
    for &topic in topics {
        notify_change(&mut *transaction, topic).await?;
    }
    transaction.commit().await?;
    result
}

/// The start of the last successful read of each feed that has had one, by feed name.
pub async fn load_last_success_times(
    pool: &PgPool,
) -> sqlx::Result<HashMap<String, DateTime<Utc>>> {
    let rows = sqlx::query!("SELECT name, last_success_at FROM feed_states")
        .fetch_all(pool)
        .await?;
    Ok(rows
        .into_iter()
        .filter_map(|row| Some((row.name, row.last_success_at?)))
        .collect())
}

async fn load_state(connection: &mut PgConnection, feed: Feed) -> sqlx::Result<FeedState> {
    let state = sqlx::query_as!(
        FeedState,
        "SELECT last_attempt_at, last_success_at, backoff_until, refusal_count
         FROM feed_states WHERE name = $1",
        feed.name()
    )
    .fetch_optional(connection)
    .await?;
    Ok(state.unwrap_or_default())
}

async fn save_state(
    connection: &mut PgConnection,
    feed: Feed,
    state: &FeedState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO feed_states (name, last_attempt_at, last_success_at, backoff_until, refusal_count)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (name) DO UPDATE
         SET last_attempt_at = $2, last_success_at = $3, backoff_until = $4, refusal_count = $5",
        feed.name(),
        state.last_attempt_at,
        state.last_success_at,
        state.backoff_until,
        state.refusal_count
    )
    .execute(connection)
    .await?;
    Ok(())
}
