use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "camera_category", rename_all = "snake_case")]
pub enum CameraCategory {
    Centre,
    Coast,
    Tourist,
    District,
}

/// An illustration that is bundled with the app.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "poster_id", rename_all = "snake_case")]
pub enum PosterId {
    Harbour,
    Junction,
    Lake,
    Landmark,
    Mansion,
    Panorama,
    Park,
    Plateau,
    Square,
    Stadium,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Camera {
    pub id: String,
    pub name: String,
    pub category: CameraCategory,
    pub lat: f64,
    pub lng: f64,
    pub poster_id: PosterId,
    /// An HLS playlist.
    #[schema(required)]
    pub stream_url: Option<String>,
    /// A recent still.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    /// The web page on which the municipality shows the camera.
    pub page_url: String,
    /// Whether the server's last request for `streamUrl` returned an HLS playlist.
    pub online: bool,
    /// Views in the last 7 days.
    pub view_count: i64,
    /// The routes within 500 m, nearest first.
    pub route_ids: Vec<String>,
}

/// A camera of the catalogue, joined with its source and its view count.
pub struct CameraRow {
    pub id: String,
    pub name: String,
    pub category: CameraCategory,
    pub lat: f64,
    pub lng: f64,
    pub poster_id: PosterId,
    pub stream_url: Option<String>,
    pub thumbnail_url: Option<String>,
    pub page_url: Option<String>,
    pub online: bool,
    pub view_count: i64,
}

/// The addresses that the feed gives for a camera.
#[derive(Debug)]
pub struct CameraSource {
    pub camera_id: String,
    pub stream_url: Option<String>,
    pub thumbnail_url: Option<String>,
    pub page_url: Option<String>,
}

pub struct ProbeResult {
    pub source: CameraSource,
    pub online: bool,
}
