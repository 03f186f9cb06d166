use actix_web::{
    HttpRequest, HttpResponse, get, post,
    web::{Data, Path},
};

use super::{model::Camera, repository, rules::VIEW_REPEAT_INTERVAL, snapshots::CAMERA_LIST_KEY};
use crate::{
    context::AppContext,
    devices::DeviceToken,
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
    token: DeviceToken,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    let camera_id = id.into_inner();
    let (device_id, mut transaction) = token.begin_authenticated(&context).await?;
    let camera_ids = repository::load_camera_ids(&mut *transaction).await?;
    if !camera_ids.contains(&camera_id) {
        return Err(ApiError::NotFound);
    }

    let now = context.clock.now();
    let last_view_time =
        repository::load_last_view_time(&mut transaction, device_id, &camera_id).await?;
    if last_view_time.is_none_or(|viewed_at| now - viewed_at >= VIEW_REPEAT_INTERVAL) {
        repository::insert_view(&mut transaction, device_id, &camera_id, now).await?;
        notify_change(&mut *transaction, Topic::Cameras).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
