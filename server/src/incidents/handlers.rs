use actix_web::{HttpRequest, HttpResponse, get, web::Data};

use super::{model::Incident, snapshots::INCIDENT_LIST_KEY};
use crate::{
    error::ApiError,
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
