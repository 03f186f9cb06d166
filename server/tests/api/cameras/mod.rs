mod feed;
mod list;
mod probe;
mod views;

use serde_json::{Value, json};
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::any};
use yoroz_server::feeds::Feed;

use crate::support::TestServer;

fn build_playlist_response() -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_string("#EXTM3U\n#EXT-X-TARGETDURATION:4\n#EXTINF:4,\n0.m4s\n")
}

/// A stream server that answers every request with one response.
struct StreamServer(MockServer);

impl StreamServer {
    async fn spawn(response: ResponseTemplate) -> Self {
        let server = Self(MockServer::builder().start().await);
        server.set_response(response).await;
        server
    }

    /// Also clears the recorded requests.
    async fn set_response(&self, response: ResponseTemplate) {
        self.0.reset().await;
        Mock::given(any())
            .respond_with(response)
            .mount(&self.0)
            .await;
    }

    async fn get_requests(&self) -> Vec<wiremock::Request> {
        self.0.received_requests().await.unwrap()
    }

    fn build_item(&self, camera_id: &str) -> Value {
        json!({ "id": camera_id, "streamUrl": format!("{}/{camera_id}.m3u8", self.0.uri()) })
    }
}

/// Reads a feed that lists only `camera_id`, whose stream answers with `response`.
async fn read_feed_with_stream(
    server: &TestServer,
    camera_id: &str,
    response: ResponseTemplate,
) -> StreamServer {
    let streams = StreamServer::spawn(response).await;
    let items = json!([streams.build_item(camera_id)]);
    server.read_json_feed(Feed::Camera, items).await;
    streams
}

async fn get_meydan(server: &TestServer) -> Value {
    server.get_item("/cameras", "meydan").await
}
