//! Recurring jobs and their scheduler.

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use futures_util::{FutureExt, future::BoxFuture};
use tokio::{sync::Mutex, time::timeout};
use tokio_cron_scheduler::JobScheduler;
use tokio_util::task::TaskTracker;
use tracing::Instrument;

use crate::context::AppContext;

/// The interval of every job that deletes expired rows.
pub const PURGE_INTERVAL: Duration = Duration::from_mins(10);

type JobFunction = dyn Fn(AppContext) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync;

/// Every process runs every job, so a job is idempotent or takes a database lock.
pub struct Job {
    name: String,
    interval: Duration,
    function: Box<JobFunction>,
    run_lock: Mutex<()>,
}

impl Job {
    pub fn new<F>(
        name: &str,
        interval: Duration,
        function: impl Fn(AppContext) -> F + Send + Sync + 'static,
    ) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        Self {
            name: name.to_owned(),
            interval,
            function: Box::new(move |context| function(context).boxed()),
            run_lock: Mutex::new(()),
        }
    }

    pub fn name(&self) -> &str {
        &self.name
    }

    /// Runs one iteration, unless the previous one is still running in this process.
    pub async fn run_once(&self, context: AppContext) -> anyhow::Result<()> {
        let Ok(_guard) = self.run_lock.try_lock() else {
            return Ok(());
        };
        let job_timeout = context.timeouts.job;
        timeout(job_timeout, (self.function)(context))
            .instrument(tracing::info_span!("job", name = self.name))
            .await
            .with_context(|| format!("iteration exceeded the timeout of {job_timeout:?}"))?
    }
}

/// Runs `jobs` at their intervals. On shutdown it waits for the running iterations.
pub async fn run_scheduler(context: &AppContext, jobs: Vec<Job>) -> anyhow::Result<()> {
    // A separate pool, so that a burst of requests cannot starve the feeds and alerts.
    let context = AppContext {
        pool: context.create_separate_pool(),
        ..context.clone()
    };
    let mut scheduler = JobScheduler::new().await?;
    let tracker = TaskTracker::new();
    for job in jobs {
        let (job, context, tracker) = (Arc::new(job), context.clone(), tracker.clone());
        let entry = tokio_cron_scheduler::Job::new_repeated(job.interval, move |_, _| {
            tracker.spawn(run_and_log(job.clone(), context.clone()));
        })?;
        scheduler.add(entry).await?;
    }
    scheduler.start().await?;

    context.shutdown.cancelled().await;
    scheduler.shutdown().await?;
    tracker.close();
    tracker.wait().await;
    Ok(())
}

async fn run_and_log(job: Arc<Job>, context: AppContext) {
    if let Err(error) = job.run_once(context).await {
        tracing::warn!(job = job.name, "job failed: {error:#}");
    }
}

#[cfg(test)]
mod tests {
    use clap::Parser;

    use super::*;
    use crate::{config::Config, database::create_pool, timeouts::Timeouts};

    #[tokio::test]
    async fn cancels_an_iteration_that_exceeds_the_timeout() {
        let config = Config::parse_from(["yoroz-server", "--database-url=unused"]);
        let timeouts = Timeouts {
            job: Duration::ZERO,
            ..Timeouts::default()
        };
        let pool = create_pool(Default::default(), timeouts);
        let context = AppContext::new(config, timeouts, pool).unwrap();
        let job = Job::new("stalled", PURGE_INTERVAL, |_| std::future::pending());

        let error = job.run_once(context).await.unwrap_err();

        assert!(error.to_string().contains("timeout"), "{error}");
    }
}
