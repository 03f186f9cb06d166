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

/// Locks the row of the device with `token_hash` and returns its id, if there is one.
pub async fn update_last_seen(
    connection: &mut PgConnection,
    token_hash: &[u8],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE devices SET last_seen_at = $2 WHERE token_hash = $1 RETURNING id",
        token_hash,
        now
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_device(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM devices WHERE id = $1", id)
        .execute(connection)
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
