//! Assembles the features' endpoints into the Actix application and the OpenAPI document.

mod json_body;
mod openapi;
mod rate_limit;
mod request_span;
mod request_timeout;

use actix_cors::Cors;
use actix_web::{
    App, Error, HttpResponse,
    body::MessageBody,
    dev::{ServiceFactory, ServiceRequest, ServiceResponse},
    http::header,
    middleware::{Condition, from_fn},
    web::{self, Data, QueryConfig},
};
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::{AppExt, scope, service_config::ServiceConfig};

pub use self::{json_body::JsonBody, openapi::build_openapi, rate_limit::WriteRateLimiter};
use crate::{
    context::AppContext, error::ApiError, features::create_features, snapshots::SnapshotStore,
};

pub fn build_app(
    context: Data<AppContext>,
    snapshots: Data<SnapshotStore>,
    rate_limiter: Data<WriteRateLimiter>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    let origins = &context.config.cors_allowed_origins;
    let cors = Condition::new(!origins.is_empty(), build_cors(origins));
    let query_config = QueryConfig::default()
        .error_handler(|error, _| ApiError::MalformedRequest(error.to_string()).into());
    App::new()
        .into_utoipa_app()
        .configure(configure_endpoints)
        .into_app()
        .app_data(context)
        .app_data(snapshots)
        .app_data(rate_limiter)
        .app_data(query_config)
        .default_service(web::to(async || Err::<HttpResponse, _>(ApiError::NotFound)))
        .wrap(cors)
}

fn configure_endpoints(config: &mut ServiceConfig) {
    let mut traced_scope = scope("");
    for feature in create_features() {
        config.configure(feature.list_endpoints);
        traced_scope = traced_scope.configure(feature.traced_endpoints);
    }
    // The empty prefix matches every path, so this scope is registered last.
    config.service(
        traced_scope
            .wrap(from_fn(request_timeout::limit_duration))
            .wrap(from_fn(rate_limit::limit_writes))
            .wrap(TracingLogger::<request_span::RequestSpan>::new()),
    );
}

fn build_cors(origins: &[String]) -> Cors {
    let cors = Cors::default()
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER]);
    origins
        .iter()
        .fold(cors, |cors, origin| cors.allowed_origin(origin))
}
