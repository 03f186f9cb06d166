use actix_web::{
    HttpRequest, HttpResponse, get, post,
    web::{Data, Path},
};

use super::{model::Camera, repository, rules::VIEW_REPEAT_INTERVAL, snapshots::CAMERA_LIST_KEY};
use crate::{
    context::AppContext,
    devices::AuthenticatedDevice,
    error::ApiError,
    snapshots::{List, SnapshotStore, Topic, notify_change},
};

/// List the cameras
#[utoipa::path(responses((status = 200, description = "Most watched first", body = List<Camera>)))]
#[get("/cameras")]
pub async fn list_cameras(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(CAMERA_LIST_KEY, &request)
}

/// Record that the device watched a camera
///
/// A device counts once per camera in 10 minutes. A repeated view succeeds and changes nothing.
#[utoipa::path(security(("deviceToken" = [])), responses((status = 204, description = "Recorded")))]
#[post("/cameras/{id}/views")]
pub async fn record_camera_view(
    id: Path<String>,
    device: AuthenticatedDevice,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    let camera_id = id.into_inner();
    let camera_ids = repository::load_camera_ids(&context.pool).await?;
    if !camera_ids.contains(&camera_id) {
        return Err(ApiError::NotFound);
    }

    let mut transaction = device.begin_locked(&context.pool).await?;
    let now = context.clock.now();
    let last_view_time =
        repository::load_last_view_time(&mut transaction, device.id, &camera_id).await?;
    if last_view_time.is_none_or(|viewed_at| now - viewed_at >= VIEW_REPEAT_INTERVAL) {
        repository::insert_view(&mut transaction, device.id, &camera_id, now).await?;
        notify_change(&mut *transaction, Topic::Cameras).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
