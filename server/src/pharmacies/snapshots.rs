use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::{
    duty_day::{get_previous_duty_date, to_duty_date},
    model::PharmacyList,
    repository,
    rules::sort_by_district,
};
use crate::{context::AppContext, snapshots::SnapshotBody};

pub const PHARMACY_LIST_KEY: &str = "pharmacies";

pub async fn build_pharmacy_list(context: AppContext) -> anyhow::Result<Vec<SnapshotBody>> {
    let list = load_latest_list(&context.pool, context.clock.now()).await?;
    Ok(vec![SnapshotBody::new(PHARMACY_LIST_KEY, &list)?])
}

async fn load_latest_list(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<PharmacyList> {
    let current_date = to_duty_date(now);
    for duty_date in [current_date, get_previous_duty_date(now)] {
        let mut items = repository::load_pharmacies(pool, duty_date).await?;
        if !items.is_empty() {
            sort_by_district(&mut items);
            return Ok(PharmacyList {
                items,
                updated_at: repository::load_last_listed_at(pool, duty_date).await?,
                duty_date: Some(duty_date),
                is_outdated: duty_date != current_date,
            });
        }
    }
    Ok(PharmacyList::default())
}
