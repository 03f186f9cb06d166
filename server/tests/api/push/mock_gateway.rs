use std::{
    sync::{Arc, Mutex},
    time::Duration,
};

use serde_json::{Value, json};
use tokio::sync::Notify;
use wiremock::{Mock, MockServer, Request, Respond, ResponseTemplate, matchers::path};

const PUSH_PATH: &str = "/api/push";

/// Enforces gorush's request limits, and records the notifications that it accepts.
pub struct MockGateway {
    server: MockServer,
    notifications: Arc<Mutex<Vec<Value>>>,
}

impl MockGateway {
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        let notifications = Arc::new(Mutex::new(Vec::new()));
        let recorded = notifications.clone();
        Mock::given(path(PUSH_PATH))
            .respond_with(move |request: &Request| accept_request(request, &recorded))
            .mount(&server)
            .await;
        Self {
            server,
            notifications,
        }
    }

    pub fn url(&self) -> String {
        self.server.uri()
    }

    /// The next request gets `responder`'s answer and is not recorded.
    pub async fn override_next_response(&self, responder: impl Respond + 'static) {
        Mock::given(path(PUSH_PATH))
            .respond_with(responder)
            .with_priority(1)
            .up_to_n_times(1)
            .mount(&self.server)
            .await;
    }

    pub async fn fail_next_request(&self) {
        self.override_next_response(ResponseTemplate::new(503))
            .await;
    }

    /// The result is notified when the stalled request arrives.
    pub async fn stall_next_request(&self) -> Arc<Notify> {
        let arrival = Arc::new(Notify::new());
        let notifier = arrival.clone();
        self.override_next_response(move |_: &Request| {
            notifier.notify_one();
            ResponseTemplate::new(200).set_delay(Duration::from_hours(1))
        })
        .await;
        arrival
    }

    pub fn get_only_notification(&self) -> Value {
        let notifications = self.notifications.lock().unwrap();
        assert_eq!(notifications.len(), 1);
        notifications[0].clone()
    }

    pub fn collect_field(&self, field: &str) -> Vec<Value> {
        let notifications = self.notifications.lock().unwrap();
        notifications
            .iter()
            .map(|notification| notification[field].clone())
            .collect()
    }

    /// One entry per push.
    pub fn collect_tokens(&self) -> Vec<Value> {
        let notifications = self.notifications.lock().unwrap();
        notifications.iter().flat_map(get_tokens).cloned().collect()
    }

    pub fn count_pushes(&self) -> usize {
        self.collect_tokens().len()
    }
}

fn get_tokens(notification: &Value) -> &Vec<Value> {
    notification["tokens"].as_array().unwrap()
}

fn accept_request(request: &Request, recorded: &Mutex<Vec<Value>>) -> ResponseTemplate {
    let body: Value = request.body_json().unwrap();
    let notifications = body["notifications"].as_array().unwrap();
    let token_counts: Vec<_> = notifications.iter().map(get_tokens).map(Vec::len).collect();
    if notifications.len() > 100 || token_counts.iter().any(|&count| count > 500) {
        return ResponseTemplate::new(400);
    }
    recorded.lock().unwrap().extend_from_slice(notifications);
    let counts: usize = token_counts.iter().sum();
    ResponseTemplate::new(200)
        .set_body_json(json!({ "success": "ok", "counts": counts, "logs": [] }))
}
