use super::{
    probe::probe_sources,
    repository,
    rules::{PROBE_LIFETIME, VIEW_COUNT_PERIOD, validate_source},
    sources,
};
use crate::{
    context::AppContext,
    database::try_begin_locked,
    feeds::{Feed, FeedSource, collect_valid_items},
    snapshots::{Topic, notify_change},
};

pub async fn refresh_camera_feed(context: AppContext, feed: FeedSource) -> anyhow::Result<()> {
    let listed_sources = sources::json::parse_sources(&feed.fetch_text().await?)?;
    let camera_ids = repository::load_camera_ids(&context.pool).await?;
    let mut sources = collect_valid_items(
        listed_sources
            .into_iter()
            .map(|source| validate_source(source, &camera_ids)),
    )?;
    // A camera's first item wins, which also bounds the number of probes.
    sources.sort_by(|left, right| left.camera_id.cmp(&right.camera_id));
    sources.dedup_by(|left, right| left.camera_id == right.camera_id);

    let results = probe_sources(&context, sources).await;
    let mut transaction = context.pool.begin().await?;
    repository::delete_all_sources(&mut transaction).await?;
    repository::save_probe_results(&mut transaction, &results, context.clock.now()).await?;
    Ok(transaction.commit().await?)
}

/// Keeps `online` current while the feed fails, is off or is read rarely.
pub async fn refresh_expired_probes(context: AppContext) -> anyhow::Result<()> {
    // With the feed's lock, a slow probe cannot overwrite the addresses of a newer read.
    let lock_name = Feed::Camera.job_name();
    let Some(mut transaction) = try_begin_locked(&context.pool, &lock_name).await? else {
        return Ok(());
    };
    let cutoff = context.clock.now() - PROBE_LIFETIME;
    let sources = repository::load_sources_probed_until(&mut transaction, cutoff).await?;
    if !sources.is_empty() {
        let probes = probe_sources(&context, sources);
        let Some(results) = context.shutdown.run_until_cancelled(probes).await else {
            return Ok(());
        };
        repository::save_probe_results(&mut transaction, &results, context.clock.now()).await?;
        notify_change(&mut *transaction, Topic::Cameras).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn purge_expired_views(context: AppContext) -> anyhow::Result<()> {
    let cutoff = context.clock.now() - VIEW_COUNT_PERIOD;
    Ok(repository::delete_views_until(&context.pool, cutoff).await?)
}
