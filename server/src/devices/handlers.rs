use actix_web::{HttpResponse, delete, post, web::Data};

use super::{
    authentication::{DeviceToken, generate_token, hash_token},
    model::{DeviceCredentials, DeviceRegistration},
    repository,
};
use crate::{api::JsonBody, context::AppContext, error::ApiError};

/// Register a device
#[utoipa::path(
    request_body = DeviceRegistration,
    responses((status = 201, description = "The new device", body = DeviceCredentials))
)]
#[post("/devices")]
pub async fn register_device(
    registration: JsonBody<DeviceRegistration>,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    let token = generate_token();
    let id = repository::insert_device(
        &context.pool,
        registration.0.platform,
        &hash_token(&token),
        context.clock.now(),
    )
    .await?;
    Ok(HttpResponse::Created().json(DeviceCredentials { id, token }))
}

/// Delete everything stored about the device
#[utoipa::path(security(("deviceToken" = [])), responses((status = 204, description = "Deleted")))]
#[delete("/devices/me")]
pub async fn delete_device(
    token: DeviceToken,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    let (device_id, mut transaction) = token.begin_authenticated(&context).await?;
    repository::delete_device(&mut transaction, device_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
