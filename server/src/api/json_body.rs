use actix_web::{FromRequest, HttpRequest, dev::Payload, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use crate::error::ApiError;

const MAX_BODY_BYTES: usize = 32 * 1024;

/// A size-limited JSON request body. Unlike `web::Json`, its errors name the invalid field.
/// Declare `request_body` on the handler, since utoipa infers it only for `web::Json`.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let body = payload
                .await?
                .to_bytes_limited(MAX_BODY_BYTES)
                .await
                .map_err(|_| ApiError::PayloadTooLarge {
                    limit_bytes: MAX_BODY_BYTES,
                })?
                .map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
            Ok(Self(parse_body(&body)?))
        })
    }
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
