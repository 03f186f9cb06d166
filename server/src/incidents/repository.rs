use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use super::{
    model::{FeedIncident, Incident},
    rules::INCIDENT_LIFETIME,
};

/// Excludes every other writer of incidents and reports, in any process, until `transaction` ends.
/// Row locks would not stop two first reports of one accident from each creating an incident.
pub async fn lock_incidents(transaction: &mut PgTransaction<'_>) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtextextended('incident-writes', 0))")
        .execute(&mut **transaction)
        .await?;
    Ok(())
}

/// Newest first. Omits a user incident whose reports were all deleted or moved to a feed accident.
pub async fn load_active_incidents(
    executor: impl PgExecutor<'_>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Incident>> {
    sqlx::query_as!(
        Incident,
        r#"SELECT id, type AS "incident_type: _", lat, lng, route_id, reported_at,
                  source AS "source: _", status AS "status: _", report_count AS "report_count!"
           FROM incidents, count_reporting_devices(id, $2) AS report_count
           WHERE expires_at > $1 AND (source = 'feed' OR report_count > 0)
           ORDER BY reported_at DESC, id"#,
        now,
        now - INCIDENT_LIFETIME
    )
    .fetch_all(executor)
    .await
}

pub async fn load_incident(
    connection: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Incident> {
    sqlx::query_as!(
        Incident,
        r#"SELECT id, type AS "incident_type: _", lat, lng, route_id, reported_at,
                  source AS "source: _", status AS "status: _",
                  count_reporting_devices(id, $2) AS "report_count!"
           FROM incidents WHERE id = $1"#,
        id,
        now - INCIDENT_LIFETIME
    )
    .fetch_one(connection)
    .await
}

pub async fn confirm_incident(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE incidents SET status = 'confirmed' WHERE id = $1",
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn upsert_feed_incident(
    connection: &mut PgConnection,
    incident: &FeedIncident,
    route_id: Option<&str>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO incidents
             (feed_id, type, lat, lng, route_id, reported_at, expires_at, source, status)
         VALUES ($1, $2, $3, $4, $5, $6, $7, 'feed', 'confirmed')
         ON CONFLICT (feed_id) DO UPDATE
         SET type = $2, lat = $3, lng = $4, route_id = $5, reported_at = $6, expires_at = $7",
        incident.feed_id,
        incident.incident_type as _,
        incident.position.lat,
        incident.position.lng,
        route_id,
        incident.reported_at,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn expire_unlisted_feed_incidents(
    connection: &mut PgConnection,
    listed: &[FeedIncident],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let listed_ids: Vec<_> = listed
        .iter()
        .map(|incident| incident.feed_id.clone())
        .collect();
    sqlx::query!(
        "UPDATE incidents SET expires_at = $2
         WHERE source = 'feed' AND feed_id <> ALL($1) AND expires_at > $2",
        &listed_ids,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps an incident that still has reports, because the rate limit and retries depend on them.
pub async fn delete_ended_incidents(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM incidents
         WHERE (expires_at <= $1 OR source = 'user')
           AND NOT EXISTS (SELECT FROM accident_reports WHERE incident_id = incidents.id)",
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
