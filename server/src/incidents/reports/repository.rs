use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::geometry::Position;

/// Locks the report, which keeps its incident from being purged.
pub async fn find_incident_id(
    connection: &mut PgConnection,
    device_id: Uuid,
    report_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT incident_id FROM accident_reports WHERE device_id = $1 AND id = $2 FOR SHARE",
        device_id,
        report_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_last_report_time(
    connection: &mut PgConnection,
    device_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT max(reported_at) FROM accident_reports WHERE device_id = $1",
        device_id
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_report(
    connection: &mut PgConnection,
    device_id: Uuid,
    report_id: Uuid,
    incident_id: Uuid,
    reported_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO accident_reports (device_id, id, incident_id, reported_at)
         VALUES ($1, $2, $3, $4)",
        device_id,
        report_id,
        incident_id,
        reported_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_user_incident(
    connection: &mut PgConnection,
    position: Position,
    route_id: Option<&str>,
    reported_at: DateTime<Utc>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO incidents (type, lat, lng, route_id, reported_at, expires_at, source, status)
         VALUES ('accident', $1, $2, $3, $4, $5, 'user', 'pending') RETURNING id",
        position.lat,
        position.lng,
        route_id,
        reported_at,
        expires_at
    )
    .fetch_one(connection)
    .await
}

/// Leaves a feed incident unchanged, because the feed decides when that ends.
pub async fn extend_user_incident(
    connection: &mut PgConnection,
    id: Uuid,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incidents SET expires_at = $2 WHERE id = $1 AND source = 'user'",
        id,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn move_reports(
    connection: &mut PgConnection,
    source_incident_id: Uuid,
    target_incident_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accident_reports SET incident_id = $2 WHERE incident_id = $1",
        source_incident_id,
        target_incident_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_reports_before(
    connection: &mut PgConnection,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM accident_reports WHERE reported_at <= $1",
        cutoff
    )
    .execute(connection)
    .await?;
    Ok(())
}
