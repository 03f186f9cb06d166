use futures_util::StreamExt;
use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::connect_async;
use yoroz_server::feeds::Feed;

use crate::support::{TestServer, build_reading_at};

#[sqlx::test]
async fn announces_a_reading_that_another_process_stored(pool: PgPool) {
    let server = TestServer::spawn(pool.clone()).await;
    let other_server = TestServer::spawn(pool).await;
    let (mut socket, _) = connect_async(format!("ws://{}/updates", server.address))
        .await
        .unwrap();
    // A reading from the previous day changes the route list and no history.
    let items = json!([build_reading_at(
        "coastal-westbound",
        18.0,
        "2027-01-07T23:00"
    )]);
    let receive_message = async {
        other_server.read_json_feed(Feed::Traffic, items).await;
        let message = socket.next().await;
        server.context.shutdown.cancel();
        message.unwrap().unwrap()
    };

    let (message, _) = tokio::join!(receive_message, server.publisher.run_until_shutdown());

    assert_eq!(message.to_text().unwrap(), r#"{"feed":"routes"}"#);
}

#[sqlx::test]
async fn closes_sessions_on_shutdown(pool: PgPool) {
    let server = TestServer::spawn(pool).await;
    let (mut socket, _) = connect_async(format!("ws://{}/updates", server.address))
        .await
        .unwrap();

    server.context.shutdown.cancel();

    assert!(socket.next().await.unwrap().unwrap().is_close());
}
