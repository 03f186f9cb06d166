//! Pools the accident reports of devices into incidents.

pub mod repository;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::{
    model::{AccidentReport, Incident, IncidentSource, IncidentStatus},
    repository as incident_repository,
    rules::{
        INCIDENT_LIFETIME, compute_retry_after_seconds, find_nearest_accident,
        find_nearest_route_id, is_confirmable,
    },
};
use crate::{
    context::AppContext,
    devices::DeviceToken,
    error::{ApiError, ErrorCode},
    geometry::Position,
    snapshots::{Topic, notify_change},
    traffic::load_catalogue,
};

pub enum ReportOutcome {
    Stored(Incident),
    /// The device had already sent a report with this id.
    Duplicate(Incident),
}

pub async fn submit_report(
    context: &AppContext,
    token: &DeviceToken,
    report: &AccidentReport,
) -> Result<ReportOutcome, ApiError> {
    let (device_id, mut transaction) = token.begin_authenticated(context).await?;
    let outcome = store_report(&mut transaction, device_id, report, context.clock.now()).await?;
    transaction.commit().await?;
    Ok(outcome)
}

/// Moves the reports of each user accident to the nearest feed accident within 500 m, which they
/// would have joined if the feed had listed it first. A user accident ends without its reports.
pub async fn merge_into_feed_accidents(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let incidents = incident_repository::load_active_incidents(&mut *connection, now).await?;
    let (feed_incidents, user_accidents): (Vec<_>, Vec<_>) = incidents
        .into_iter()
        .partition(|incident| incident.source == IncidentSource::Feed);
    for user_accident in user_accidents {
        if let Some(target) = find_nearest_accident(user_accident.position(), &feed_incidents) {
            repository::move_reports(connection, user_accident.id, target.id).await?;
        }
    }
    Ok(())
}

async fn store_report(
    transaction: &mut PgTransaction<'_>,
    device_id: Uuid,
    report: &AccidentReport,
    now: DateTime<Utc>,
) -> Result<ReportOutcome, ApiError> {
    if let Some(id) = repository::find_incident_id(transaction, device_id, report.id).await? {
        let incident = incident_repository::load_incident(transaction, id, now).await?;
        return Ok(ReportOutcome::Duplicate(incident));
    }
    if let Some(reported_at) = repository::find_last_report_time(transaction, device_id).await?
        && let Some(retry_after_seconds) = compute_retry_after_seconds(reported_at, now)
    {
        return Err(ApiError::RateLimited {
            code: ErrorCode::ReportRateLimited,
            retry_after_seconds,
        });
    }

    notify_change(&mut **transaction, Topic::Incidents).await?;
    // The statements above need only the device's lock, so they do not delay other devices.
    incident_repository::lock_incidents(transaction).await?;
    let incident_id = join_or_create_incident(transaction, report.position(), now).await?;
    repository::insert_report(transaction, device_id, report.id, incident_id, now).await?;
    let mut incident = incident_repository::load_incident(transaction, incident_id, now).await?;
    if is_confirmable(&incident) {
        incident_repository::confirm_incident(transaction, incident_id).await?;
        incident.status = IncidentStatus::Confirmed;
    }
    Ok(ReportOutcome::Stored(incident))
}

async fn join_or_create_incident(
    connection: &mut PgConnection,
    position: Position,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let expires_at = now + INCIDENT_LIFETIME;
    let incidents = incident_repository::load_active_incidents(&mut *connection, now).await?;
    if let Some(accident) = find_nearest_accident(position, &incidents) {
        repository::extend_user_incident(connection, accident.id, expires_at).await?;
        return Ok(accident.id);
    }
    let catalogue = load_catalogue(&mut *connection).await?;
    let route_id = find_nearest_route_id(position, &catalogue);
    repository::insert_user_incident(connection, position, route_id, now, expires_at).await
}
