use super::repository;
use crate::{
    context::AppContext,
    feeds::{Feed, load_last_success_times},
    snapshots::{List, SnapshotBody},
};

pub const INCIDENT_LIST_KEY: &str = "incidents";

pub async fn build_incident_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let success_times = load_last_success_times(&context.pool).await?;
    let list = List {
        items: repository::load_active_incidents(&context.pool, context.clock.now()).await?,
        updated_at: success_times.get(Feed::Incident.name()).copied(),
    };
    Ok(vec![SnapshotBody::new(INCIDENT_LIST_KEY, &list)?])
}
