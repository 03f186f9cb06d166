use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

use super::model::{FlightDirection, FlightRecord};

pub async fn load_flights(
    pool: &PgPool,
    direction: FlightDirection,
) -> sqlx::Result<Vec<FlightRecord>> {
    sqlx::query_as!(
        FlightRecord,
        r#"SELECT id, number, direction AS "direction: _", city, scheduled, actual,
                  status AS "status: _", gate, belt, listed_at
           FROM flights WHERE direction = $1 ORDER BY scheduled, id"#,
        direction as _
    )
    .fetch_all(pool)
    .await
}

pub async fn upsert_flight(
    connection: &mut PgConnection,
    flight: &FlightRecord,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO flights
             (id, number, direction, city, scheduled, actual, status, gate, belt, listed_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE
         SET number = $2, city = $4, scheduled = $5, actual = $6, status = $7, gate = $8,
             belt = $9, listed_at = $10",
        flight.id,
        flight.number,
        flight.direction as _,
        flight.city,
        flight.scheduled,
        flight.actual,
        flight.status as _,
        flight.gate,
        flight.belt,
        flight.listed_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_flights_listed_before(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM flights WHERE listed_at < $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
