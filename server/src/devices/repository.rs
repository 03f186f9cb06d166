use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::Platform;

pub async fn insert_device(
    pool: &PgPool,
    platform: Platform,
    token_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO devices (platform, token_hash, last_seen_at) VALUES ($1, $2, $3) RETURNING id",
        platform as _,
        token_hash,
        now
    )
    .fetch_one(pool)
    .await
}

/// Returns the id of the device with `token_hash`, if there is one.
pub async fn update_last_seen(
    pool: &PgPool,
    token_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE devices SET last_seen_at = $2 WHERE token_hash = $1 RETURNING id",
        token_hash,
        now
    )
    .fetch_optional(pool)
    .await
}

/// Returns false when the device is already deleted.
pub async fn lock_device(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!("SELECT id FROM devices WHERE id = $1 FOR NO KEY UPDATE", id)
        .fetch_optional(connection)
        .await?;
    Ok(row.is_some())
}

pub async fn delete_device(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM devices WHERE id = $1", id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_devices_last_seen_before(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM devices WHERE last_seen_at < $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
