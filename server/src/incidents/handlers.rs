use actix_web::{HttpRequest, HttpResponse, get, post, web::Data};

use super::{
    model::{AccidentReport, Incident},
    reports::{ReportOutcome, submit_report},
    snapshots::INCIDENT_LIST_KEY,
};
use crate::{
    api::JsonBody,
    context::AppContext,
    devices::DeviceToken,
    error::{ApiError, ErrorCode},
    snapshots::{List, SnapshotStore},
};

/// List the active incidents
#[utoipa::path(responses((status = 200, description = "Newest first", body = List<Incident>)))]
#[get("/incidents")]
pub async fn list_incidents(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(INCIDENT_LIST_KEY, &request)
}

/// Report an accident
///
/// The report joins the nearest active accident within 500 m, or else creates a pending one.
/// It fails with `outside_province` (422), or with `report_rate_limited` (429 and `Retry-After`)
/// within 10 minutes of the device's previous report.
#[utoipa::path(
    security(("deviceToken" = [])),
    request_body = AccidentReport,
    responses(
        (status = 201, description = "The incident that the report created or joined", body = Incident),
        (status = 200, description = "The incident of the earlier report with this id", body = Incident)
    )
)]
#[post("/incidents")]
pub async fn report_accident(
    token: DeviceToken,
    report: JsonBody<AccidentReport>,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    let position = report.0.position();
    position.validate_range("")?;
    if !position.is_in_province() {
        return Err(ApiError::InvalidField {
            code: ErrorCode::OutsideProvince,
            field: "lat".to_owned(),
            reason: "lat and lng must be inside Trabzon province".to_owned(),
        });
    }
    Ok(match submit_report(&context, &token, &report.0).await? {
        ReportOutcome::Stored(incident) => HttpResponse::Created().json(incident),
        ReportOutcome::Duplicate(incident) => HttpResponse::Ok().json(incident),
    })
}
