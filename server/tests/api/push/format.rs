use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::clock::Clock;

use super::spawn_with_queued_push;
use crate::alerts::fixture::{AlertFixture, PUSH_TOKEN, build_settings};

#[sqlx::test]
async fn sends_the_apns_fields_to_an_ios_device(pool: PgPool) {
    let fixture = spawn_with_queued_push(pool).await;

    fixture.dispatch_pushes().await.unwrap();

    let expected = json!({
        "notif_id": "0",
        "platform": 1,
        "tokens": [PUSH_TOKEN],
        "topic": "app.yoroz.trabzon",
        "title": "Sahil Yolu · Akçaabat yönü",
        "message": "Trafik yoğun: 18 dk (+8 dk gecikme)",
        "sound": "default",
        "collapse_id": "coastal-westbound",
        "expiration": fixture.server.clock.now().timestamp() + 900,
        "data": { "body": { "url": "yoroz://routes/coastal-westbound" } },
    });
    assert_eq!(fixture.gateway.get_only_notification(), expected);
}

#[sqlx::test]
async fn sends_the_fcm_fields_to_an_android_device(pool: PgPool) {
    let fixture = AlertFixture::spawn(pool).await;
    let request = fixture.server.build_request(Method::POST, "/devices");
    let response = request.json(&json!({ "platform": "android" })).send().await;
    let credentials: Value = response.unwrap().json().await.unwrap();
    let device = credentials["token"].as_str().unwrap();
    fixture
        .save_settings(device, build_settings(json!({})))
        .await;

    fixture.process_reading(18.0).await;

    let expected = json!({
        "notif_id": "0",
        "platform": 2,
        "tokens": [PUSH_TOKEN],
        "title": "Sahil Yolu · Akçaabat yönü",
        "message": "Trafik yoğun: 18 dk (+8 dk gecikme)",
        "android": {
            "priority": "high",
            "ttl": "900s",
            "notification": { "channel_id": "alerts", "tag": "coastal-westbound" },
        },
        "data": { "body": { "url": "yoroz://routes/coastal-westbound" } },
    });
    assert_eq!(fixture.gateway.get_only_notification(), expected);
}
