use super::{
    model::Location,
    repository,
    sources::{json, open_meteo},
    validation::validate_reading,
};
use crate::{
    context::AppContext,
    feeds::{FeedFormat, FeedSource, collect_valid_items, spawn_parser},
};

pub async fn refresh_weather_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let mut locations = repository::load_plateaus(&context.pool).await?;
    locations.push(Location::city_centre());

    let format = source.config.format;
    let url = match format {
        FeedFormat::Json => source.config.url.clone(),
        FeedFormat::External => open_meteo::build_request_url(&source.config.url, &locations),
    };
    let body = source.fetch_text_from(url).await?;
    let now = context.clock.now();
    let readings = spawn_parser(move || {
        let source_readings = match format {
            FeedFormat::Json => json::parse_readings(&body)?,
            FeedFormat::External => open_meteo::parse_readings(&body, &locations)?,
        };
        collect_valid_items(
            source_readings
                .into_iter()
                .map(|reading| validate_reading(reading, &locations, now)),
        )
    })
    .await?;

    let mut transaction = context.pool.begin().await?;
    for reading in &readings {
        repository::upsert_reading(&mut transaction, reading).await?;
    }
    Ok(transaction.commit().await?)
}
