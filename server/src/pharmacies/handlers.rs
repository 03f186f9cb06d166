use actix_web::{HttpRequest, HttpResponse, get, web::Data};

use super::{model::PharmacyList, snapshots::PHARMACY_LIST_KEY};
use crate::{error::ApiError, snapshots::SnapshotStore};

/// List the duty pharmacies
///
/// A duty day runs from 08:00 to 08:00 local time. Without the current day's list, the response
/// is the previous day's with `isOutdated`. Without either, it is empty.
#[utoipa::path(responses((
    status = 200,
    description = "By district and then name, in Turkish alphabetical order",
    body = PharmacyList,
)))]
#[get("/pharmacies")]
pub async fn list_pharmacies(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(PHARMACY_LIST_KEY, &request)
}
