use chrono::TimeDelta;

use super::{repository, sources, validation::validate_observation};
use crate::{
    context::AppContext,
    feeds::{FeedFormat, FeedSource},
};

/// An empty read is either an empty sky or a gap in the source, so recent positions outlast it.
const EMPTY_READ_GRACE_PERIOD: TimeDelta = TimeDelta::seconds(30);

pub async fn refresh_aircraft_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let body = source.fetch_text().await?;
    let source_observation = match source.config.format {
        FeedFormat::Json => sources::json::parse_observation(&body)?,
        FeedFormat::External => sources::readsb::parse_observation(&body)?,
    };
    let observation = validate_observation(source_observation, context.clock.now())?;

    let mut transaction = context.pool.begin().await?;
    if observation.aircraft.is_empty() {
        let cutoff = observation.observed_at - EMPTY_READ_GRACE_PERIOD;
        repository::delete_aircraft_seen_before(&mut transaction, cutoff).await?;
    } else {
        repository::replace_aircraft(&mut transaction, &observation.aircraft).await?;
    }
    repository::save_observation_time(&mut transaction, observation.observed_at).await?;
    Ok(transaction.commit().await?)
}
