//! Connection, migration and advisory locks.

use std::time::Duration;

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use sqlx::{PgPool, PgTransaction, Postgres, migrate::MigrateDatabase, postgres::PgPoolOptions};

/// Bounds how long a write waits during a database outage.
pub const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// The listener and every running feed job each keep one connection; the rest serve requests.
const MAX_CONNECTIONS: u32 = 20;

/// Connects to the database, creating it if it is missing, and applies pending migrations.
pub async fn open_database(database_url: &SecretString) -> anyhow::Result<PgPool> {
    let pool = connect_pool(database_url.expose_secret()).await.context(
        "cannot open the database at DATABASE_URL: check that PostgreSQL is running, and that the role exists and has CREATEDB",
    )?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database at DATABASE_URL")?;
    Ok(pool)
}

async fn connect_pool(url: &str) -> sqlx::Result<PgPool> {
    if !Postgres::database_exists(url).await? {
        let creation_result = Postgres::create_database(url).await;
        // Creation also fails when another process has created the database in the meantime.
        if !Postgres::database_exists(url).await? {
            creation_result?;
        }
    }
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect(url)
        .await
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
