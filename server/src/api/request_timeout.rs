use std::time::Duration;

use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    middleware::Next,
};
use tokio::time::timeout;

use crate::error::ApiError;

/// Below the app's own timeout of 10 seconds.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

/// Answers 503 to a request whose database connection hangs.
pub async fn limit_duration(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    timeout(REQUEST_TIMEOUT, next.call(request))
        .await
        .map_err(|elapsed| ApiError::DatabaseUnavailable(sqlx::Error::Io(elapsed.into())))?
}
