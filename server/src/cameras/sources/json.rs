use serde::Deserialize;

use crate::{
    cameras::model::CameraSource,
    feeds::{FeedText, parse_json_items},
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct JsonCamera {
    id: FeedText,
    stream_url: Option<FeedText>,
    thumbnail_url: Option<FeedText>,
    page_url: Option<FeedText>,
}

pub fn parse_sources(body: &str) -> anyhow::Result<Vec<CameraSource>> {
    let sources = parse_json_items(body)?
        .into_iter()
        .map(|item: JsonCamera| CameraSource {
            camera_id: item.id.0,
            stream_url: discard_empty_text(item.stream_url),
            thumbnail_url: discard_empty_text(item.thumbnail_url),
            page_url: discard_empty_text(item.page_url),
        });
    Ok(sources.collect())
}

fn discard_empty_text(value: Option<FeedText>) -> Option<String> {
    value.map(|text| text.0).filter(|text| !text.is_empty())
}
