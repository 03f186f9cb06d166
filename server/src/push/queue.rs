use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection, PgPool, PgTransaction, types::Json};
use uuid::Uuid;

use super::model::{Delivery, Destination, Locale, LocalizedTexts, PushMessage};
use crate::{clock::to_local_time, devices::Platform};

/// The gateway answers after it has sent every push, which must fit the request timeout.
const MAX_DELIVERIES_PER_BATCH: i64 = 2000;
const INITIAL_BACKOFF_SECONDS: f64 = 2.0;
/// Caps the backoff at 64 seconds.
const MAX_BACKOFF_EXPONENT: i32 = 5;

/// `transaction` also records that the alert was raised, so neither is stored without the other.
pub async fn enqueue_push(
    transaction: &mut PgTransaction<'_>,
    message: &PushMessage,
    device_ids: &[Uuid],
) -> sqlx::Result<()> {
    if device_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH message AS (
             INSERT INTO push_messages (texts, url, collapse_id, expires_at, ignores_quiet_hours)
             VALUES ($1, $2, $3, $4, $5) RETURNING id)
         INSERT INTO push_queue (message_id, device_id) SELECT id, unnest($6::uuid[]) FROM message",
        Json(&message.texts) as _,
        message.url,
        message.collapse_id,
        message.expires_at,
        message.ignores_quiet_hours,
        device_ids
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Returns one batch of the oldest rows that are due at `now`, and leaves none locked.
pub async fn load_due_deliveries(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Delivery>> {
    // SKIP LOCKED omits the rows that are being deleted. The rollback releases the others.
    let mut savepoint = connection.begin().await?;
    // LIMIT 1 keeps the lateral join an index lookup. A hash join would read every recipient
    // for each batch, which makes a fan-out quadratic.
    let deliveries = sqlx::query!(
        r#"SELECT due.id, due.message_id, token AS "token?",
                  platform AS "platform?: Platform", locale AS "locale?: Locale",
                  is_quiet_time(quiet_start, quiet_end, $2)
           FROM (SELECT id, message_id, device_id FROM push_queue WHERE next_attempt_at <= $1
                 ORDER BY id LIMIT $3 FOR UPDATE SKIP LOCKED) AS due
           LEFT JOIN LATERAL (SELECT * FROM push_recipients WHERE device_id = due.device_id
                              LIMIT 1) AS recipient ON true"#,
        now,
        to_local_time(now).time(),
        MAX_DELIVERIES_PER_BATCH
    )
    .map(|row| Delivery {
        id: row.id,
        message_id: row.message_id,
        destination: row.token.and_then(|token| {
            Some(Destination {
                token,
                platform: row.platform?,
                locale: row.locale?,
                is_quiet_time: row.is_quiet_time?,
            })
        }),
    })
    .fetch_all(&mut *savepoint)
    .await?;
    savepoint.rollback().await?;
    Ok(deliveries)
}

/// The unexpired messages of `deliveries`, by id.
pub async fn load_current_messages(
    connection: &mut PgConnection,
    deliveries: &[Delivery],
    now: DateTime<Utc>,
) -> sqlx::Result<HashMap<i64, PushMessage>> {
    let mut message_ids: Vec<_> = deliveries
        .iter()
        .map(|delivery| delivery.message_id)
        .collect();
    message_ids.dedup();
    let messages = sqlx::query!(
        r#"SELECT id, texts AS "texts: Json<LocalizedTexts>", url, collapse_id, expires_at,
                  ignores_quiet_hours
           FROM push_messages WHERE id = ANY($1) AND expires_at >= $2"#,
        &message_ids,
        now
    )
    .map(|row| {
        let message = PushMessage {
            texts: row.texts.0,
            url: row.url,
            collapse_id: row.collapse_id,
            expires_at: row.expires_at,
            ignores_quiet_hours: row.ignores_quiet_hours,
        };
        (row.id, message)
    })
    .fetch_all(connection)
    .await?;
    Ok(messages.into_iter().collect())
}

/// Skips a locked row. It is being deleted with its device or message, and waiting could deadlock.
pub async fn delete_deliveries(connection: &mut PgConnection, ids: &[i64]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_queue
         WHERE id = ANY(ARRAY(SELECT id FROM push_queue WHERE id = ANY($1) FOR UPDATE SKIP LOCKED))",
        ids
    )
        .execute(connection)
        .await?;
    Ok(())
}

/// Schedules the next attempt with exponential backoff. It also skips a locked row.
pub async fn postpone_deliveries(
    connection: &mut PgConnection,
    ids: &[i64],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE push_queue
         SET retry_count = retry_count + 1,
             next_attempt_at = $2::timestamptz + make_interval(secs => $3 * 2 ^ least(retry_count, $4))
         WHERE id = ANY(ARRAY(SELECT id FROM push_queue WHERE id = ANY($1) FOR UPDATE SKIP LOCKED))",
        ids,
        now,
        INITIAL_BACKOFF_SECONDS,
        MAX_BACKOFF_EXPONENT
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_messages(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_messages WHERE expires_at < $1", now)
        .execute(pool)
        .await?;
    Ok(())
}
