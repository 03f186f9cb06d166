use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "device_platform", rename_all = "snake_case")]
pub enum Platform {
    Ios,
    Android,
}

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    pub platform: Platform,
}

#[derive(Serialize, ToSchema)]
pub struct DeviceCredentials {
    pub id: Uuid,
    /// The bearer token. The server stores only its hash, so it is returned only here.
    pub token: String,
}
