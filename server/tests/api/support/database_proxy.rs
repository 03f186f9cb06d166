use std::net::SocketAddr;

use sqlx::{
    PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};
use yoroz_server::database::ACQUIRE_TIMEOUT;

/// A TCP proxy in front of the test's database, which simulates an outage.
pub struct DatabaseProxy {
    address: SocketAddr,
    options: PgConnectOptions,
    is_available: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn spawn(pool: &PgPool) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy = Self {
            address: listener.local_addr().unwrap(),
            options: (*pool.connect_options()).clone(),
            is_available: watch::Sender::new(true),
        };
        let (options, is_available) = (proxy.options.clone(), proxy.is_available.subscribe());
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    options.clone(),
                    is_available.clone(),
                ));
            }
        });
        proxy
    }

    pub fn create_pool(&self) -> PgPool {
        let options = self
            .options
            .clone()
            .host("127.0.0.1")
            .port(self.address.port());
        PgPoolOptions::new()
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .connect_lazy_with(options)
    }

    /// While `is_available` is false, open connections are closed and new ones are dropped.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    options: PgConnectOptions,
    mut is_available: watch::Receiver<bool>,
) {
    let mut database = TcpStream::connect((options.get_host(), options.get_port()))
        .await
        .unwrap();
    tokio::select! {
        biased;
        _ = is_available.wait_for(|is_available| !is_available) => {}
        _ = copy_bidirectional(&mut client, &mut database) => {}
    }
}
