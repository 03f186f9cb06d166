mod duty_day;
mod formats;
mod incomplete_reads;
mod replacement;

use serde_json::{Value, json};
use sqlx::PgPool;
use yoroz_server::feeds::Feed;

use crate::support::{TestServer, collect_field};

/// The duty date at the test clock's start, and the next one.
const TODAY: &str = "2027-01-08";
const TOMORROW: &str = "2027-01-09";

fn build_item(name: &str, duty_date: &str) -> Value {
    json!({ "name": name, "district": "Of", "address": "Örnek Sok. No: 4", "dutyDate": duty_date })
}

fn build_items(names: &[&str], duty_date: &str) -> Value {
    names
        .iter()
        .map(|name| build_item(name, duty_date))
        .collect()
}

async fn spawn_with_items(pool: PgPool, items: Value) -> TestServer {
    let server = TestServer::spawn(pool).await;
    server.read_json_feed(Feed::Pharmacy, items).await;
    server
}

async fn list_field(server: &TestServer, field: &str) -> Vec<Value> {
    collect_field(&server.get_json("/pharmacies").await, field)
}
