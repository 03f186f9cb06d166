use serde::Deserialize;

use crate::{
    cameras::model::CameraSource,
    feeds::{FeedText, Optional, parse_json_items},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonCamera {
    id: FeedText,
    stream_url: Optional<FeedText>,
    thumbnail_url: Optional<FeedText>,
    page_url: Optional<FeedText>,
}

pub fn parse_sources(body: &str) -> anyhow::Result<Vec<CameraSource>> {
    let sources = parse_json_items(body)?
        .into_iter()
        .map(|item: JsonCamera| CameraSource {
            camera_id: item.id.0,
            stream_url: item.stream_url.into_text(),
            thumbnail_url: item.thumbnail_url.into_text(),
            page_url: item.page_url.into_text(),
        });
    Ok(sources.collect())
}
