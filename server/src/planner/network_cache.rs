//! Keeps the road network in memory, so that planning needs the database only after a change.

use std::sync::Arc;

use tokio::{
    sync::{
        Mutex,
        broadcast::{Receiver, error::TryRecvError},
    },
    time::timeout,
};

use super::network::RoadNetwork;
use crate::{
    context::AppContext,
    incidents::load_active_incidents,
    snapshots::{SnapshotStore, Topic},
    traffic::{load_catalogue, load_latest_readings},
};

/// Each HTTP worker has its own. It is valid until the route list or the incident list changes.
#[derive(Default)]
pub struct NetworkCache(Mutex<Option<CacheEntry>>);

struct CacheEntry {
    network: Arc<RoadNetwork>,
    changes: Receiver<Topic>,
}

impl NetworkCache {
    pub async fn get_or_load(
        &self,
        context: &AppContext,
        snapshots: &SnapshotStore,
    ) -> sqlx::Result<Arc<RoadNetwork>> {
        // During a database outage, each request would otherwise wait for all the loads before it.
        let mut cached_entry = timeout(context.timeouts.pool_acquire, self.0.lock())
            .await
            .map_err(|_| sqlx::Error::PoolTimedOut)?;
        cached_entry.take_if(|entry| has_network_changed(&mut entry.changes));
        if let Some(entry) = cached_entry.as_ref() {
            return Ok(entry.network.clone());
        }
        // Subscribing first also records a change that happens during the load.
        let changes = snapshots.subscribe_to_changes();
        let network = Arc::new(load_network(context).await?);
        *cached_entry = Some(CacheEntry {
            network: network.clone(),
            changes,
        });
        Ok(network)
    }
}

fn has_network_changed(changes: &mut Receiver<Topic>) -> bool {
    loop {
        match changes.try_recv() {
            Ok(Topic::Routes | Topic::Incidents) | Err(TryRecvError::Lagged(_)) => return true,
            Err(TryRecvError::Empty | TryRecvError::Closed) => return false,
            Ok(_) => {}
        }
    }
}

async fn load_network(context: &AppContext) -> sqlx::Result<RoadNetwork> {
    let mut connection = context.pool.acquire().await?;
    let catalogue = load_catalogue(&mut *connection).await?;
    let readings = load_latest_readings(&mut *connection).await?;
    let incidents = load_active_incidents(&mut *connection, context.clock.now()).await?;
    Ok(RoadNetwork::new(catalogue, readings, &incidents))
}
