use actix_web::{
    Error,
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
};
use tracing::Span;
use tracing_actix_web::RootSpanBuilder;

use crate::error::ApiError;

/// Traces the method, route pattern and status. The default span also records the client address,
/// the query and 4xx messages, which can identify a user or quote a position.
pub struct RequestSpan;

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        tracing::info_span!("request", method = %request.method(), route = request.match_pattern())
    }

    fn on_request_end<B: MessageBody>(span: Span, outcome: &Result<ServiceResponse<B>, Error>) {
        let (status, error) = match outcome {
            Ok(response) => (response.status(), response.response().error()),
            Err(error) => (error.as_response_error().status_code(), Some(error)),
        };
        let status = status.as_u16();
        match error.and_then(Error::as_error) {
            Some(ApiError::Internal(cause)) => tracing::error!(parent: &span, status, "{cause:#}"),
            Some(ApiError::DatabaseUnavailable(cause)) => {
                tracing::warn!(parent: &span, status, "{cause}")
            }
            _ => tracing::info!(parent: &span, status, "request completed"),
        }
    }
}
