//! The current warnings, for features that act on them.

use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::{
    model::RoadWarning,
    repository,
    rules::{compute_warnings, is_stale},
};

#[derive(Debug, PartialEq)]
pub struct PlateauWarnings {
    pub id: String,
    pub name: String,
    /// Most severe first. Empty when no warning applies.
    pub warnings: Vec<RoadWarning>,
}

/// Returns one entry for each plateau whose reading is not stale at `now`.
pub async fn load_current_warnings(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<PlateauWarnings>> {
    let plateaus = repository::load_plateaus(pool).await?;
    let mut readings = repository::load_readings(pool).await?;
    readings.retain(|_, reading| !is_stale(reading, now));

    let entries = plateaus.into_iter().filter_map(|plateau| {
        let reading = readings.get(&plateau.id)?;
        Some(PlateauWarnings {
            id: plateau.id,
            name: plateau.name,
            warnings: compute_warnings(reading, now),
        })
    });
    Ok(entries.collect())
}
