use actix_web::{HttpRequest, HttpResponse, get, web::Data};

use super::{model::Aircraft, snapshots::AIRCRAFT_LIST_KEY};
use crate::{
    error::ApiError,
    snapshots::{List, SnapshotStore},
};

/// List the airborne aircraft
///
/// An empty list with an `updatedAt` means that the source saw no aircraft at that time.
#[utoipa::path(responses((status = 200, description = "Ordered by `icao24`", body = List<Aircraft>)))]
#[get("/aircraft")]
pub async fn list_aircraft(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(AIRCRAFT_LIST_KEY, &request)
}
