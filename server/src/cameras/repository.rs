use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{CameraRow, CameraSource, ProbeResult};

pub async fn load_camera_ids(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT id FROM cameras")
        .fetch_all(executor)
        .await
}

/// Counts the views after `view_cutoff`, and returns the most watched first.
pub async fn load_cameras(
    pool: &PgPool,
    view_cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<CameraRow>> {
    sqlx::query_as!(
        CameraRow,
        r#"SELECT id, name, category AS "category: _", lat, lng, poster_id AS "poster_id: _",
                  stream_url, thumbnail_url, page_url, online IS TRUE AS "online!",
                  (SELECT count(*) FROM camera_views
                   WHERE camera_views.camera_id = cameras.id AND viewed_at > $1) AS "view_count!"
           FROM cameras LEFT JOIN camera_sources ON camera_sources.camera_id = cameras.id
           ORDER BY "view_count!" DESC, "online!" DESC, default_rank"#,
        view_cutoff
    )
    .fetch_all(pool)
    .await
}

pub async fn load_last_probe_time(pool: &PgPool) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!("SELECT max(probed_at) FROM camera_sources")
        .fetch_one(pool)
        .await
}

pub async fn load_sources_probed_until(
    connection: &mut PgConnection,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<CameraSource>> {
    sqlx::query_as!(
        CameraSource,
        "SELECT camera_id, stream_url, thumbnail_url, page_url
         FROM camera_sources WHERE probed_at <= $1",
        cutoff
    )
    .fetch_all(connection)
    .await
}

pub async fn delete_all_sources(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM camera_sources")
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn save_probe_results(
    connection: &mut PgConnection,
    results: &[ProbeResult],
    probed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    for ProbeResult { source, online } in results {
        sqlx::query!(
            "INSERT INTO camera_sources
                 (camera_id, stream_url, thumbnail_url, page_url, online, probed_at)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (camera_id) DO UPDATE SET online = $5, probed_at = $6",
            source.camera_id,
            source.stream_url,
            source.thumbnail_url,
            source.page_url,
            online,
            probed_at
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

pub async fn load_last_view_time(
    connection: &mut PgConnection,
    device_id: Uuid,
    camera_id: &str,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT max(viewed_at) FROM camera_views WHERE device_id = $1 AND camera_id = $2",
        device_id,
        camera_id
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_view(
    connection: &mut PgConnection,
    device_id: Uuid,
    camera_id: &str,
    viewed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO camera_views (device_id, camera_id, viewed_at) VALUES ($1, $2, $3)",
        device_id,
        camera_id,
        viewed_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_views_until(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM camera_views WHERE viewed_at <= $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
