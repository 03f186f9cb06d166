use actix_web::{HttpRequest, HttpResponse, get, post, web::Data};

use super::{
    model::{Place, RoutePlan, RoutePlanRequest},
    network_cache::NetworkCache,
    places::PLACE_LIST_KEY,
    plan::build_plan,
};
use crate::{
    api::JsonBody,
    context::AppContext,
    error::ApiError,
    snapshots::{List, SnapshotStore},
};

/// List the named junctions and landmarks
#[utoipa::path(responses((status = 200, description = "One place per name", body = List<Place>)))]
#[get("/places")]
pub async fn list_places(
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(PLACE_LIST_KEY, &request)
}

/// Plan the fastest main-road sequence
///
/// The positions are neither stored nor logged. When one is more than 5 km from every main road,
/// the request fails with `too_far_from_road` (422), and `field` is `origin` or `destination`.
#[utoipa::path(
    request_body = RoutePlanRequest,
    responses((status = 200, description = "The plan", body = RoutePlan))
)]
#[post("/route-plans")]
pub async fn create_route_plan(
    request: JsonBody<RoutePlanRequest>,
    context: Data<AppContext>,
    snapshots: Data<SnapshotStore>,
    cache: Data<NetworkCache>,
) -> Result<HttpResponse, ApiError> {
    let RoutePlanRequest {
        origin,
        destination,
    } = request.0;
    origin.validate_range("origin.")?;
    destination.validate_range("destination.")?;
    let network = cache.get_or_load(&context, &snapshots).await?;
    let plan = build_plan(&network, origin, destination, context.clock.now())?;
    Ok(HttpResponse::Ok().json(plan))
}
