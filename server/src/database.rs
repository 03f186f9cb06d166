//! Connection pools, migration and advisory locks.

use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{
    AssertSqlSafe, Connection, Executor, PgConnection, PgPool, PgTransaction, Postgres,
    migrate::MigrateDatabase,
    postgres::{PgConnectOptions, PgPoolOptions},
};
use tokio::time::timeout;

use crate::timeouts::Timeouts;

/// Per pool. It exceeds the 9 connections that jobs can hold while they wait for an HTTP response:
/// one per feed, one for the camera probes and one for the push dispatcher.
const MAX_CONNECTIONS: u32 = 12;

/// Connects to the database, creating it if it is missing, and applies pending migrations.
pub async fn open_database(
    database_url: &SecretString,
    timeouts: Timeouts,
) -> anyhow::Result<PgPool> {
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
    Ok(create_pool(url.parse()?, timeouts))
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
pub fn create_pool(options: PgConnectOptions, timeouts: Timeouts) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(timeouts.pool_acquire)
        .after_connect(move |connection, _| Box::pin(configure_session(connection, timeouts)))
        .after_release(move |connection, _| {
            Box::pin(check_released_connection(connection, timeouts.pool_release))
        })
        .connect_lazy_with(options)
}

async fn configure_session(connection: &mut PgConnection, timeouts: Timeouts) -> sqlx::Result<()> {
    let statements = format!(
        "SET lock_timeout = {}; SET idle_in_transaction_session_timeout = {}",
        timeouts.lock.as_millis(),
        timeouts.idle_in_transaction.as_millis()
    );
    connection.execute(AssertSqlSafe(statements)).await?;
    Ok(())
}

/// SQLx's own ping on release has no timeout, so a connection that hangs would count towards
/// [`MAX_CONNECTIONS`] forever. An error makes the pool discard the connection.
async fn check_released_connection(
    connection: &mut PgConnection,
    ping_timeout: Duration,
) -> sqlx::Result<bool> {
    timeout(ping_timeout, connection.ping())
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
