//! Connection pools, migration and advisory locks.

use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{
    Connection, Executor, PgConnection, PgPool, PgTransaction, Postgres,
    migrate::MigrateDatabase,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use tokio::time::timeout;

/// Bounds how long a write waits during a database outage.
pub const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
const RELEASE_PING_TIMEOUT: Duration = Duration::from_secs(1);
/// Per pool. It exceeds the 9 connections that jobs can hold while they wait for an HTTP response:
/// one per feed, one for the camera probes and one for the push dispatcher.
const MAX_CONNECTIONS: u32 = 12;
/// The second timeout releases the locks of a process that PostgreSQL can no longer reach.
const SESSION_SETTINGS: &str =
    "SET lock_timeout = '5s'; SET idle_in_transaction_session_timeout = '60s'";

/// Connects to the database, creating it if it is missing, and applies pending migrations.
pub async fn open_database(database_url: &SecretString) -> anyhow::Result<PgPool> {
    let url = database_url.expose_secret();
    // Not from the pool, whose lock timeout would end the wait for another process's migration.
    let mut connection = connect_or_create_database(url).await.context(
        "cannot open the database at DATABASE_URL: check that PostgreSQL is running, and that the role exists and has CREATEDB",
    )?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database at DATABASE_URL")?;
    connection.close().await?;
    Ok(create_pool(url.parse()?))
}

async fn connect_or_create_database(url: &str) -> sqlx::Result<PgConnection> {
    if !Postgres::database_exists(url).await? {
        let creation_result = Postgres::create_database(url).await;
        // Creation also fails when another process has created the database in the meantime.
        if !Postgres::database_exists(url).await? {
            creation_result?;
        }
    }
    PgConnection::connect(url).await
}

/// The pool opens connections on demand.
pub fn create_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| Box::pin(configure_session(connection)))
        .after_release(|connection, _| Box::pin(check_released_connection(connection)))
        .connect_lazy_with(options)
}

async fn configure_session(connection: &mut PgConnection) -> sqlx::Result<()> {
    connection.execute(SESSION_SETTINGS).await?;
    Ok(())
}

/// SQLx's own ping on release has no timeout, so a connection that hangs would count towards
/// [`MAX_CONNECTIONS`] forever. An error makes the pool discard the connection.
async fn check_released_connection(connection: &mut PgConnection) -> sqlx::Result<bool> {
    timeout(RELEASE_PING_TIMEOUT, connection.ping())
        .await
        .map_err(std::io::Error::from)??;
    Ok(true)
}

/// Begins a transaction that holds the advisory lock `lock_name` until it ends.
/// Returns `None` when another transaction holds the lock.
pub async fn try_begin_locked(
    pool: &PgPool,
    lock_name: &str,
) -> sqlx::Result<Option<PgTransaction<'static>>> {
    let mut transaction = pool.begin().await?;
    let is_acquired = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS "is_acquired!""#,
        lock_name
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(is_acquired.then_some(transaction))
}
