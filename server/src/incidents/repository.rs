use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::model::{FeedIncident, Incident};

pub async fn load_active_incidents(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Incident>> {
    sqlx::query_as!(
        Incident,
        r#"SELECT id, type AS "incident_type: _", lat, lng, route_id, reported_at,
                  source AS "source: _", status AS "status: _"
           FROM incidents WHERE expires_at > $1 ORDER BY reported_at DESC, id"#,
        now
    )
    .fetch_all(pool)
    .await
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

pub async fn delete_unlisted_feed_incidents(
    connection: &mut PgConnection,
    listed: &[FeedIncident],
) -> sqlx::Result<()> {
    let listed_ids: Vec<_> = listed
        .iter()
        .map(|incident| incident.feed_id.clone())
        .collect();
    sqlx::query!(
        "DELETE FROM incidents WHERE source = 'feed' AND feed_id <> ALL($1)",
        &listed_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_incidents(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM incidents WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    Ok(())
}
