use std::{net::SocketAddr, sync::Arc};

use sqlx::{PgPool, postgres::PgConnectOptions};
use tokio::{
    io::{copy, copy_bidirectional, sink},
    net::{TcpListener, TcpStream},
    sync::{Notify, watch},
};
use yoroz_server::{database::create_pool, timeouts::Timeouts};

use super::TestServer;

/// The server gets a production pool that reaches the database of `pool` through the proxy.
pub async fn spawn_behind_proxy(pool: &PgPool, timeouts: Timeouts) -> (TestServer, DatabaseProxy) {
    let proxy = DatabaseProxy::spawn(pool).await;
    let server = TestServer::spawn_with_timeouts(proxy.create_pool(timeouts), &[], timeouts).await;
    (server, proxy)
}

/// A TCP proxy in front of the test's database, which simulates an outage.
pub struct DatabaseProxy {
    address: SocketAddr,
    options: PgConnectOptions,
    is_available: watch::Sender<bool>,
    stall_signal: Arc<Notify>,
}

impl DatabaseProxy {
    async fn spawn(pool: &PgPool) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy = Self {
            address: listener.local_addr().unwrap(),
            options: (*pool.connect_options()).clone(),
            is_available: watch::Sender::new(true),
            stall_signal: Arc::default(),
        };
        let (options, is_available) = (proxy.options.clone(), proxy.is_available.subscribe());
        let stall_signal = proxy.stall_signal.clone();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    options.clone(),
                    is_available.clone(),
                    stall_signal.clone(),
                ));
            }
        });
        proxy
    }

    fn create_pool(&self, timeouts: Timeouts) -> PgPool {
        let options = self
            .options
            .clone()
            .host("127.0.0.1")
            .port(self.address.port());
        create_pool(options, timeouts)
    }

    /// While `is_available` is false, open connections are closed and new ones are dropped.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }

    /// Open connections stay open and never answer again, as after a failover. New ones work.
    pub fn stall_open_connections(&self) {
        self.stall_signal.notify_waiters();
    }
}

async fn forward_connection(
    mut client: TcpStream,
    options: PgConnectOptions,
    mut is_available: watch::Receiver<bool>,
    stall_signal: Arc<Notify>,
) {
    let mut database = TcpStream::connect((options.get_host(), options.get_port()))
        .await
        .unwrap();
    let is_stalled = tokio::select! {
        biased;
        _ = is_available.wait_for(|is_available| !is_available) => false,
        _ = stall_signal.notified() => true,
        _ = copy_bidirectional(&mut client, &mut database) => false,
    };
    drop(database);
    if is_stalled {
        let _ = copy(&mut client, &mut sink()).await;
    }
}
