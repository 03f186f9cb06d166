use actix_web::{
    HttpRequest, HttpResponse, get,
    web::{Data, Query},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    model::{Flight, FlightDirection},
    snapshots::get_board_key,
};
use crate::{
    error::ApiError,
    snapshots::{List, SnapshotStore},
};

#[derive(Deserialize, IntoParams)]
struct BoardQuery {
    /// Arrivals or departures.
    dir: FlightDirection,
}

/// List the arrivals or the departures
///
/// The board runs from 2 hours ago (by `actual`, else `scheduled`) to 24 hours ahead.
#[utoipa::path(
    params(BoardQuery),
    responses((status = 200, description = "Ordered by `scheduled`", body = List<Flight>))
)]
#[get("/flights")]
pub async fn list_flights(
    query: Query<BoardQuery>,
    request: HttpRequest,
    snapshots: Data<SnapshotStore>,
) -> Result<HttpResponse, ApiError> {
    snapshots.build_response(get_board_key(query.dir), &request)
}
