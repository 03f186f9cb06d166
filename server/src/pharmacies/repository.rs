use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};

use super::model::Pharmacy;

pub async fn load_district_names(pool: &PgPool) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT name FROM districts")
        .fetch_all(pool)
        .await
}

pub async fn load_pharmacies(
    executor: impl PgExecutor<'_>,
    duty_date: NaiveDate,
) -> sqlx::Result<Vec<Pharmacy>> {
    sqlx::query_as!(
        Pharmacy,
        "SELECT id, name, district, address, landmark, phone, lat, lng, duty_date, duty_ends_at
         FROM pharmacies WHERE duty_date = $1",
        duty_date
    )
    .fetch_all(executor)
    .await
}

pub async fn load_last_listed_at(
    pool: &PgPool,
    duty_date: NaiveDate,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT max(listed_at) FROM pharmacies WHERE duty_date = $1",
        duty_date
    )
    .fetch_one(pool)
    .await
}

pub async fn upsert_pharmacy(
    connection: &mut PgConnection,
    pharmacy: &Pharmacy,
    listed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO pharmacies
             (duty_date, id, name, district, address, landmark, phone, lat, lng, duty_ends_at, listed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (duty_date, id) DO UPDATE
         SET name = $3, district = $4, address = $5, landmark = $6, phone = $7, lat = $8, lng = $9,
             duty_ends_at = $10, listed_at = $11, unlisted_since = NULL",
        pharmacy.duty_date,
        pharmacy.id,
        pharmacy.name,
        pharmacy.district,
        pharmacy.address,
        pharmacy.landmark,
        pharmacy.phone,
        pharmacy.lat,
        pharmacy.lng,
        pharmacy.duty_ends_at,
        listed_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_unlisted_pharmacies(
    connection: &mut PgConnection,
    duty_date: NaiveDate,
    listed: &[Pharmacy],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let listed_ids: Vec<_> = listed.iter().map(|pharmacy| pharmacy.id.clone()).collect();
    sqlx::query!(
        "UPDATE pharmacies SET unlisted_since = $3
         WHERE duty_date = $1 AND id <> ALL($2) AND unlisted_since IS NULL",
        duty_date,
        &listed_ids,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_pharmacies_unlisted_since(
    connection: &mut PgConnection,
    duty_date: NaiveDate,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM pharmacies WHERE duty_date = $1 AND unlisted_since <= $2",
        duty_date,
        cutoff
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_lists_before(pool: &PgPool, duty_date: NaiveDate) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pharmacies WHERE duty_date < $1", duty_date)
        .execute(pool)
        .await?;
    Ok(())
}
