//! API errors and their `application/problem+json` form (RFC 9457).

use std::time::Duration;

use actix_web::{
    HttpResponse, ResponseError,
    http::{StatusCode, header},
};
use serde::Serialize;
use utoipa::ToSchema;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    MalformedRequest(String),
    /// A well-formed request whose `field` violates a rule.
    #[error("{field}: {reason}")]
    InvalidField {
        code: ErrorCode,
        field: String,
        reason: String,
    },
    #[error("request body exceeds {limit_bytes} bytes")]
    PayloadTooLarge { limit_bytes: usize },
    #[error("request body was not received within {0:?}")]
    BodyTimeout(Duration),
    #[error("Authorization must be the bearer token of a registered device")]
    Unauthorized,
    #[error("no resource matches the method and path")]
    NotFound,
    #[error("rate limit exceeded; retry after {retry_after_seconds} seconds")]
    RateLimited {
        code: ErrorCode,
        retry_after_seconds: u64,
    },
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// A stable identifier of the cause, which the app translates.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    InvalidField,
    PayloadTooLarge,
    RequestTimeout,
    Unauthorized,
    NotFound,
    RateLimited,
    ReportRateLimited,
    OutsideProvince,
    TooFarFromRoad,
    ServiceUnavailable,
    InternalError,
}

#[derive(Serialize, ToSchema)]
pub struct Problem {
    status: u16,
    title: &'static str,
    code: ErrorCode,
    /// A technical description for developers.
    detail: String,
    /// The path of the request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
}

impl ApiError {
    pub fn invalid_field(field: impl Into<String>, reason: impl Into<String>) -> Self {
        Self::InvalidField {
            code: ErrorCode::InvalidField,
            field: field.into(),
            reason: reason.into(),
        }
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::InvalidField { code, .. } | Self::RateLimited { code, .. } => *code,
            Self::MalformedRequest(_) => ErrorCode::MalformedRequest,
            Self::PayloadTooLarge { .. } => ErrorCode::PayloadTooLarge,
            Self::BodyTimeout(_) => ErrorCode::RequestTimeout,
            Self::Unauthorized => ErrorCode::Unauthorized,
            Self::NotFound => ErrorCode::NotFound,
            Self::DatabaseUnavailable(_) => ErrorCode::ServiceUnavailable,
            Self::Internal(_) => ErrorCode::InternalError,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        match self {
            Self::MalformedRequest(_) => StatusCode::BAD_REQUEST,
            Self::InvalidField { .. } => StatusCode::UNPROCESSABLE_ENTITY,
            Self::PayloadTooLarge { .. } => StatusCode::PAYLOAD_TOO_LARGE,
            Self::BodyTimeout(_) => StatusCode::REQUEST_TIMEOUT,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::DatabaseUnavailable(_) => StatusCode::SERVICE_UNAVAILABLE,
            Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
        }
    }

    fn error_response(&self) -> HttpResponse {
        let status = self.status_code();
        let mut response = HttpResponse::build(status);
        let mut problem = Problem {
            status: status.as_u16(),
            title: status.canonical_reason().unwrap_or_default(),
            code: self.code(),
            detail: self.to_string(),
            field: None,
        };
        match self {
            Self::InvalidField { field, .. } => problem.field = Some(field.clone()),
            Self::Unauthorized => {
                response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
            }
            Self::RateLimited {
                retry_after_seconds,
                ..
            } => {
                response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
            }
            _ => {}
        }
        response.content_type(PROBLEM_CONTENT_TYPE).json(problem)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient_error(&error) {
            Self::DatabaseUnavailable(error)
        } else {
            Self::Internal(error.into())
        }
    }
}

fn is_transient_error(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Protocol, Tls};
    // Connection exception, deadlock, insufficient resources, lock timeout, operator intervention,
    // and a write to a primary that has become a read-only standby.
    const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = ["08", "40P01", "53", "55P03", "57", "25006"];

    match error {
        Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
