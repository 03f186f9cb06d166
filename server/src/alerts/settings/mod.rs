//! `PUT /devices/me`.

mod model;
mod repository;
mod validation;

use actix_web::{HttpResponse, put, web::Data};

use self::model::DeviceSettings;
pub use self::model::{Entitlement, ScheduleKind, Sensitivity};
use crate::{api::JsonBody, context::AppContext, devices::DeviceToken, error::ApiError};

/// Replace the device's alert settings
#[utoipa::path(
    security(("deviceToken" = [])),
    request_body = DeviceSettings,
    responses((status = 204, description = "Stored"))
)]
#[put("/devices/me")]
pub async fn replace_settings(
    token: DeviceToken,
    settings: JsonBody<DeviceSettings>,
    context: Data<AppContext>,
) -> Result<HttpResponse, ApiError> {
    validation::validate_settings(&settings.0)?;

    let (device_id, mut transaction) = token.begin_authenticated(&context).await?;
    repository::save_settings(
        &mut transaction,
        device_id,
        &settings.0,
        context.clock.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
