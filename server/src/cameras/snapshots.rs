use super::{
    model::{Camera, CameraRow},
    repository,
    rules::{DEFAULT_PAGE_URL, VIEW_COUNT_PERIOD, find_nearby_route_ids},
};
use crate::{
    context::AppContext,
    geometry::Position,
    snapshots::{List, SnapshotBody},
    traffic::{CatalogueRoute, load_catalogue},
};

pub const CAMERA_LIST_KEY: &str = "cameras";

pub async fn build_camera_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let routes = load_catalogue(&context.pool).await?;
    let view_cutoff = context.clock.now() - VIEW_COUNT_PERIOD;
    let rows = repository::load_cameras(&context.pool, view_cutoff).await?;
    let list = List {
        items: rows
            .into_iter()
            .map(|row| build_camera(row, &routes))
            .collect(),
        updated_at: repository::load_last_probe_time(&context.pool).await?,
    };
    Ok(vec![SnapshotBody::new(CAMERA_LIST_KEY, &list)?])
}

fn build_camera(row: CameraRow, routes: &[CatalogueRoute]) -> Camera {
    let CameraRow { lat, lng, .. } = row;
    Camera {
        id: row.id,
        name: row.name,
        category: row.category,
        lat,
        lng,
        poster_id: row.poster_id,
        stream_url: row.stream_url,
        thumbnail_url: row.thumbnail_url,
        page_url: row.page_url.unwrap_or_else(|| DEFAULT_PAGE_URL.to_owned()),
        online: row.online,
        view_count: row.view_count,
        route_ids: find_nearby_route_ids(Position { lat, lng }, routes),
    }
}
