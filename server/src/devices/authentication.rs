use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION, web::Data};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use sha2::{Digest, Sha256};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::repository;
use crate::{context::AppContext, error::ApiError};

pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

/// A token has 256 random bits, so an unsalted fast hash is sufficient.
pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

/// The device that owns the request's bearer token. Extraction fails with 401 when there is none.
pub struct AuthenticatedDevice {
    pub id: Uuid,
}

impl AuthenticatedDevice {
    /// Begins a transaction that excludes the device's other writes and its deletion.
    /// Fails with 401 when the device has been deleted since it was authenticated.
    pub async fn begin_locked(&self, pool: &PgPool) -> Result<PgTransaction<'static>, ApiError> {
        let mut transaction = pool.begin().await?;
        if !repository::lock_device(&mut transaction, self.id).await? {
            return Err(ApiError::Unauthorized);
        }
        Ok(transaction)
    }
}

impl FromRequest for AuthenticatedDevice {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        Box::pin(authenticate_request(request.clone()))
    }
}

async fn authenticate_request(request: HttpRequest) -> Result<AuthenticatedDevice, ApiError> {
    let token = find_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
    let context = request
        .app_data::<Data<AppContext>>()
        .context("AppContext is not registered")?;
    let id = repository::update_last_seen(&context.pool, &hash_token(token), context.clock.now())
        .await?;
    Ok(AuthenticatedDevice {
        id: id.ok_or(ApiError::Unauthorized)?,
    })
}

fn find_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}
