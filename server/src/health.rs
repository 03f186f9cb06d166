use actix_web::{
    get,
    web::{Data, Json},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    context::AppContext,
    error::ApiError,
    features::Feature,
    feeds::{Feed, load_last_success_times},
};

#[derive(Serialize, ToSchema)]
struct Health {
    feeds: Vec<FeedHealth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FeedHealth {
    name: &'static str,
    is_configured: bool,
    #[schema(required)]
    last_success_at: Option<DateTime<Utc>>,
}

pub fn create_feature() -> Feature {
    Feature {
        traced_endpoints: |config| {
            config.service(get_health);
        },
        ..Feature::default()
    }
}

/// Get the server's health
///
/// Answers 200 while the database answers, and 503 otherwise.
#[utoipa::path(responses((status = 200, description = "Each feed's last successful read", body = Health)))]
#[get("/health")]
async fn get_health(context: Data<AppContext>) -> Result<Json<Health>, ApiError> {
    let success_times = load_last_success_times(&context.pool).await?;
    let feeds = Feed::ALL.map(|feed| FeedHealth {
        name: feed.name(),
        is_configured: context.config.feeds.get(feed).is_some(),
        last_success_at: success_times.get(feed.name()).copied(),
    });
    Ok(Json(Health {
        feeds: feeds.into(),
    }))
}
