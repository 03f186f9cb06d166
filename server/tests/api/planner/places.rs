use std::collections::HashSet;

use sqlx::PgPool;

use super::*;
use crate::support::collect_field;

#[sqlx::test]
async fn lists_junctions_and_landmarks(pool: PgPool) {
    let server = TestServer::spawn(pool).await;

    assert_eq!(
        server.get_item("/places", "meydan").await["kind"],
        "junction"
    );
    assert_eq!(
        server.get_item("/places", "ktu").await,
        json!({ "id": "ktu", "name": "KTÜ", "kind": "landmark", "lat": 40.996, "lng": 39.769 })
    );
}

#[sqlx::test]
async fn repeats_no_id_or_name(pool: PgPool) {
    let places = TestServer::spawn(pool).await.get_json("/places").await;

    for field in ["id", "name"] {
        let values = collect_field(&places, field);
        assert_eq!(values.iter().collect::<HashSet<_>>().len(), values.len());
    }
}

#[sqlx::test]
async fn connects_every_junction_to_every_other(pool: PgPool) {
    let query = sqlx::query_as("SELECT lat, lng FROM junctions");
    let junctions: Vec<Point> = query.fetch_all(&pool).await.unwrap();
    let server = TestServer::spawn_with(pool, &["--write-rate-limit-per-minute=1000"]).await;

    for &origin in &junctions {
        for &destination in junctions.iter().filter(|&&junction| junction != origin) {
            let plan = get_plan(&server, origin, destination).await;

            assert_ne!(plan["legs"], json!([]), "{origin:?} to {destination:?}");
        }
    }
}
