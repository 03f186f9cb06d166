use super::repository;
use crate::{
    context::AppContext,
    feeds::{Feed, load_last_success},
    snapshots::{List, SnapshotBody},
};

pub const INCIDENT_LIST_KEY: &str = "incidents";

pub async fn build_incident_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let list = List {
        items: repository::load_active_incidents(&context.pool, context.clock.now()).await?,
        updated_at: load_last_success(&context.pool, Feed::Incident).await?,
    };
    Ok(vec![SnapshotBody::new(INCIDENT_LIST_KEY, &list)?])
}
