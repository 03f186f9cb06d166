use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::model::Recipient;

/// Takes the token over from any other device that has it, as after a reinstall.
pub async fn save_recipient(
    transaction: &mut PgTransaction<'_>,
    device_id: Uuid,
    recipient: &Recipient<'_>,
) -> sqlx::Result<()> {
    let update = sqlx::query!(
        "UPDATE push_recipients SET locale = $3, quiet_start = $4, quiet_end = $5
         WHERE device_id = $1 AND token = $2",
        device_id,
        recipient.token,
        recipient.locale as _,
        recipient.quiet_start,
        recipient.quiet_end
    )
    .execute(&mut **transaction)
    .await?;
    if update.rows_affected() > 0 {
        return Ok(());
    }

    // Concurrent takeovers of one token would otherwise violate the unique index.
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended('push-token:' || $1, 0))",
        recipient.token
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM push_recipients WHERE device_id = $1 OR token = $2",
        device_id,
        recipient.token
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO push_recipients (device_id, token, platform, locale, quiet_start, quiet_end)
         SELECT id, $2, platform, $3, $4, $5 FROM devices WHERE id = $1",
        device_id,
        recipient.token,
        recipient.locale as _,
        recipient.quiet_start,
        recipient.quiet_end
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn delete_recipient(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_recipients WHERE device_id = $1",
        device_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Skips a locked row, whose token is being replaced or whose device is being deleted.
pub async fn delete_tokens(connection: &mut PgConnection, tokens: &[String]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_recipients WHERE device_id IN (
             SELECT device_id FROM push_recipients WHERE token = ANY($1) FOR UPDATE SKIP LOCKED)",
        tokens
    )
    .execute(connection)
    .await?;
    Ok(())
}
