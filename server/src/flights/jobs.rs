use chrono::TimeDelta;

use super::{repository, sources, validation::validate_flight};
use crate::{
    context::AppContext,
    feeds::{FeedSource, collect_valid_items},
};

const FLIGHT_RETENTION: TimeDelta = TimeDelta::days(7);

pub async fn refresh_flight_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let body = source.fetch_text().await?;
    let now = context.clock.now();
    let flights = collect_valid_items(
        sources::json::parse_flights(&body)?
            .into_iter()
            .map(|flight| validate_flight(flight, now)),
    )?;

    let mut transaction = context.pool.begin().await?;
    for flight in &flights {
        repository::upsert_flight(&mut transaction, flight).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn purge_old_flights(context: AppContext) -> anyhow::Result<()> {
    let cutoff = context.clock.now() - FLIGHT_RETENTION;
    Ok(repository::delete_flights_listed_before(&context.pool, cutoff).await?)
}
