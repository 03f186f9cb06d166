use actix_web::{HttpRequest, HttpResponse, get, web::Data};

use super::{model::PlateauList, snapshots::PLATEAU_LIST_KEY};
use crate::{error::ApiError, snapshots::SnapshotStore};

/// List the plateaus with their weather and road warnings
#[utoipa::path(responses((status = 200, description = "Ordered by id", body = PlateauList)))]
#[get("/plateaus")]
pub async fn list_plateaus(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(PLATEAU_LIST_KEY, &request)
}
