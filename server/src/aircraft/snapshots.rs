use super::repository;
use crate::{
    context::AppContext,
    snapshots::{List, SnapshotBody},
};

pub const AIRCRAFT_LIST_KEY: &str = "aircraft";

pub async fn build_aircraft_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let updated_at = repository::load_observation_time(&context.pool).await?;
    let items = repository::load_aircraft(&context.pool).await?;
    Ok(vec![SnapshotBody::new(
        AIRCRAFT_LIST_KEY,
        &List { items, updated_at },
    )?])
}
