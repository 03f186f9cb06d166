use super::{
    model::{CatalogueRoute, Reading, Route, Trend},
    repository,
    rules::{classify_trend, compare_worst_first, convert_to_minutes},
};
use crate::{
    clock::to_local_date,
    context::AppContext,
    snapshots::{List, SnapshotBody},
};

pub const ROUTE_LIST_KEY: &str = "routes";

pub fn format_history_key(route_id: &str) -> String {
    format!("history/{route_id}")
}

pub async fn build_route_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let mut catalogue = repository::load_catalogue(&context.pool).await?;
    let readings = repository::load_latest_readings(&context.pool).await?;
    let now = context.clock.now();
    catalogue.sort_by(|left, right| {
        compare_worst_first(readings.get(&left.id), readings.get(&right.id), now)
    });

    let mut items = Vec::new();
    for route in catalogue {
        let reading = readings.get(&route.id);
        let trend = match reading {
            Some(reading) => load_trend(&context, reading).await?,
            None => None,
        };
        items.push(build_route(route, reading, trend));
    }
    let updated_at = readings.values().map(|reading| reading.measured_at).max();
    Ok(vec![SnapshotBody::new(
        ROUTE_LIST_KEY,
        &List { items, updated_at },
    )?])
}

pub async fn build_histories(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let today = to_local_date(context.clock.now());
    let mut bodies = Vec::new();
    for route in repository::load_catalogue(&context.pool).await? {
        let items = repository::load_history(&context.pool, &route.id, today).await?;
        let updated_at = items.last().map(|point| point.time);
        bodies.push(SnapshotBody::new(
            format_history_key(&route.id),
            &List { items, updated_at },
        )?);
    }
    Ok(bodies)
}

async fn load_trend(context: &AppContext, reading: &Reading) -> sqlx::Result<Option<Trend>> {
    let baseline_seconds = repository::load_trend_baseline_seconds(&context.pool, reading).await?;
    Ok(baseline_seconds.map(|seconds| classify_trend(reading, seconds)))
}

fn build_route(
    catalogue: CatalogueRoute,
    reading: Option<&Reading>,
    trend: Option<Trend>,
) -> Route {
    let normal_seconds = reading.map_or(catalogue.normal_seconds, |reading| reading.normal_seconds);
    Route {
        catalogue,
        normal_min: convert_to_minutes(normal_seconds),
        current_min: reading.map(|reading| convert_to_minutes(reading.current_seconds)),
        delay_min: reading.map(|reading| convert_to_minutes(reading.delay_seconds())),
        level: reading.map(Reading::level),
        segments: reading
            .map(|reading| reading.segments.clone())
            .unwrap_or_default(),
        trend,
        updated_at: reading.map(|reading| reading.measured_at),
    }
}
