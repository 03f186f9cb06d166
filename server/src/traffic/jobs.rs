use chrono::TimeDelta;

use super::{repository, sources, validation::validate_reading};
use crate::{
    context::AppContext,
    feeds::{FeedFormat, FeedSource, collect_valid_items, spawn_parser},
};

const READING_RETENTION: TimeDelta = TimeDelta::days(35);

pub async fn refresh_traffic_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let body = source.fetch_text().await?;
    let mappings = context.config.traffic_feed_location_ids.clone();
    let source_readings = spawn_parser(move || match source.config.format {
        FeedFormat::Json => sources::json::parse_readings(&body),
        FeedFormat::External => sources::datex::parse_readings(&body, &mappings),
    })
    .await?;
    let catalogue = repository::load_catalogue(&context.pool).await?;
    let now = context.clock.now();
    let readings = collect_valid_items(
        source_readings
            .into_iter()
            .map(|reading| validate_reading(reading, &catalogue, now)),
    )?;
    Ok(repository::insert_newer_readings(&context.pool, &readings).await?)
}

pub async fn purge_old_readings(context: AppContext) -> anyhow::Result<()> {
    let cutoff = context.clock.now() - READING_RETENTION;
    Ok(repository::delete_readings_before(&context.pool, cutoff).await?)
}
