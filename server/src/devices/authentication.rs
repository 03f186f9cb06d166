use std::future::{Ready, ready};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION};
use sha2::{Digest, Sha256};
use sqlx::PgTransaction;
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

/// The request's bearer token, not yet verified. Extraction fails with 401 when there is none.
pub struct DeviceToken {
    hash: Vec<u8>,
}

impl DeviceToken {
    /// Returns the id of the token's device, and a transaction that excludes that device's other
    /// writes. Fails with 401 when no device has the token.
    pub async fn begin_authenticated(
        &self,
        context: &AppContext,
    ) -> Result<(Uuid, PgTransaction<'static>), ApiError> {
        let mut transaction = context.pool.begin().await?;
        let device_id =
            repository::update_last_seen(&mut transaction, &self.hash, context.clock.now())
                .await?
                .ok_or(ApiError::Unauthorized)?;
        Ok((device_id, transaction))
    }
}

impl FromRequest for DeviceToken {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let hash = find_bearer_token(request).map(hash_token);
        ready(hash.map(|hash| Self { hash }).ok_or(ApiError::Unauthorized))
    }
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
