use std::time::Duration;

use actix_web::{
    FromRequest, HttpRequest,
    body::{BodyStream, to_bytes_limited},
    dev::Payload,
    web::{Bytes, Data},
};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use tokio::time::timeout;

use crate::{context::AppContext, error::ApiError};

const MAX_BODY_BYTES: usize = 32 * 1024;

/// A JSON request body with size and time limits. Unlike `web::Json`, its errors name the field.
/// Declare `request_body` on the handler, since utoipa infers it only for `web::Json`.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let (request, payload) = (request.clone(), payload.take());
        Box::pin(async move {
            let context = request
                .app_data::<Data<AppContext>>()
                .context("AppContext is not registered")?;
            let body = read_body(payload, context.timeouts.request_body).await?;
            parse_body(&body).map(Self)
        })
    }
}

async fn read_body(payload: Payload, body_timeout: Duration) -> Result<Bytes, ApiError> {
    let body = to_bytes_limited(BodyStream::new(payload), MAX_BODY_BYTES);
    timeout(body_timeout, body)
        .await
        .map_err(|_| ApiError::BodyTimeout(body_timeout))?
        .map_err(|_| ApiError::PayloadTooLarge {
            limit_bytes: MAX_BODY_BYTES,
        })?
        .map_err(|error| ApiError::MalformedRequest(error.to_string()))
}

fn parse_body<T: DeserializeOwned>(body: &[u8]) -> Result<T, ApiError> {
    let object: serde_json::Map<_, _> = serde_json::from_slice(body).map_err(|error| {
        ApiError::MalformedRequest(format!("body must be a JSON object: {error}"))
    })?;
    serde_path_to_error::deserialize(object).map_err(|error| {
        let reason = error.inner().to_string();
        match error.path().iter().next() {
            Some(_) => ApiError::invalid_field(error.path().to_string(), reason),
            None => ApiError::MalformedRequest(reason),
        }
    })
}
