use std::collections::HashMap;

use actix_web::{HttpRequest, HttpResponse};
use serde::Serialize;
use tokio::sync::{broadcast, watch};

use super::{Topic, response::Snapshot};
use crate::error::ApiError;

const CHANGE_BUFFER_CAPACITY: usize = 64;

/// A serialised response body, and the key under which its handler looks it up.
pub struct SnapshotBody {
    key: String,
    json: Vec<u8>,
}

impl SnapshotBody {
    pub fn new(key: impl Into<String>, body: &impl Serialize) -> serde_json::Result<Self> {
        Ok(Self {
            key: key.into(),
            json: serde_json::to_vec(body)?,
        })
    }
}

/// The current snapshots of this process.
pub struct SnapshotStore {
    snapshots: watch::Sender<HashMap<String, Snapshot>>,
    changes: broadcast::Sender<Topic>,
}

impl SnapshotStore {
    pub(super) fn new() -> Self {
        Self {
            snapshots: watch::Sender::default(),
            changes: broadcast::Sender::new(CHANGE_BUFFER_CAPACITY),
        }
    }

    /// Answers with the snapshot stored under `key`, or 404. It never waits for the database.
    pub fn build_response(
        &self,
        key: &str,
        request: &HttpRequest,
    ) -> Result<HttpResponse, ApiError> {
        let snapshots = self.snapshots.borrow();
        let snapshot = snapshots.get(key).ok_or(ApiError::NotFound)?;
        Ok(snapshot.build_response(request))
    }

    /// Yields a topic after its new snapshots are visible to requests.
    pub fn subscribe_to_changes(&self) -> broadcast::Receiver<Topic> {
        self.changes.subscribe()
    }

    pub(super) fn publish_bodies(
        &self,
        topic: Topic,
        bodies: Vec<SnapshotBody>,
    ) -> anyhow::Result<()> {
        let changed_snapshots = bodies
            .into_iter()
            .filter(|body| self.is_changed(body))
            .map(|body| Ok((body.key, Snapshot::new(body.json)?)))
            .collect::<anyhow::Result<Vec<_>>>()?;
        if !changed_snapshots.is_empty() {
            self.snapshots
                .send_modify(|snapshots| snapshots.extend(changed_snapshots));
            // Sending fails only when no WebSocket session is open.
            let _ = self.changes.send(topic);
        }
        Ok(())
    }

    fn is_changed(&self, body: &SnapshotBody) -> bool {
        self.snapshots
            .borrow()
            .get(&body.key)
            .is_none_or(|snapshot| snapshot.json() != body.json)
    }
}
