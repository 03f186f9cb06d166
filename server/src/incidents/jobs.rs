use super::{
    reports, repository,
    rules::{INCIDENT_LIFETIME, find_nearest_route_id, is_relevant, validate_incident},
    sources,
};
use crate::{
    context::AppContext,
    feeds::{FeedFormat, FeedSource, collect_valid_items, spawn_parser},
    traffic::load_catalogue,
};

pub async fn refresh_incident_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let body = source.fetch_text().await?;
    let now = context.clock.now();
    let listed_incidents = spawn_parser(move || match source.config.format {
        FeedFormat::Json => sources::json::parse_incidents(&body),
        FeedFormat::External => sources::datex::parse_incidents(&body, now),
    })
    .await?;
    let mut incidents = collect_valid_items(listed_incidents.into_iter().map(validate_incident))?;
    incidents.retain(|incident| is_relevant(incident, now));

    let catalogue = load_catalogue(&context.pool).await?;
    let mut transaction = context.pool.begin().await?;
    repository::lock_incidents(&mut transaction).await?;
    repository::expire_unlisted_feed_incidents(&mut transaction, &incidents, now).await?;
    for incident in &incidents {
        let route_id = find_nearest_route_id(incident.position, &catalogue);
        repository::upsert_feed_incident(
            &mut transaction,
            incident,
            route_id,
            now + INCIDENT_LIFETIME,
        )
        .await?;
    }
    reports::merge_into_feed_accidents(&mut transaction, now).await?;
    Ok(transaction.commit().await?)
}

pub async fn purge_expired_incidents(context: AppContext) -> anyhow::Result<()> {
    let now = context.clock.now();
    let mut transaction = context.pool.begin().await?;
    repository::lock_incidents(&mut transaction).await?;
    reports::repository::delete_reports_before(&mut transaction, now - INCIDENT_LIFETIME).await?;
    repository::delete_ended_incidents(&mut transaction, now).await?;
    Ok(transaction.commit().await?)
}
