use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
    web::Data,
};
use tokio::time::timeout;

use crate::{context::AppContext, error::ApiError};

/// Answers 503 to a request whose database connection hangs.
pub async fn limit_duration(
    context: Data<AppContext>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    timeout(context.timeouts.request, next.call(request))
        .await
        .map_err(|elapsed| ApiError::DatabaseUnavailable(sqlx::Error::Io(elapsed.into())))?
}
