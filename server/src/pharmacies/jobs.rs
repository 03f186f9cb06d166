use super::{
    duty_day::{get_previous_duty_date, get_retained_dates},
    model::Pharmacy,
    normalisation::normalise_pharmacy,
    repository,
    rules::{REMOVAL_DELAY, group_by_duty_date, is_partial_list, restore_missing_values},
    sources,
};
use crate::{
    context::AppContext,
    feeds::{FeedFormat, FeedSource, collect_valid_items, spawn_parser},
};

pub async fn refresh_pharmacy_feed(context: AppContext, source: FeedSource) -> anyhow::Result<()> {
    let body = source.fetch_text().await?;
    let district_names = repository::load_district_names(&context.pool).await?;
    let format = source.config.format;
    let results = spawn_parser(move || parse_feed(&body, format, &district_names)).await?;
    let is_every_item_valid = results.iter().all(Result::is_ok);
    let mut lists = group_by_duty_date(collect_valid_items(results)?);
    let max_list_length = lists.values().map(Vec::len).max().unwrap_or_default();

    let now = context.clock.now();
    let mut transaction = context.pool.begin().await?;
    for (&duty_date, listed) in lists.range_mut(get_retained_dates(now)) {
        let stored = repository::load_pharmacies(&mut *transaction, duty_date).await?;
        // The chamber's page lists one day. A few cards of another day are not that day's list.
        let is_other_day = format == FeedFormat::External && listed.len() < max_list_length;
        if is_other_day && stored.is_empty() {
            continue;
        }
        let is_partial = is_partial_list(listed, &stored);
        if is_partial {
            tracing::warn!(%duty_date, "the list lacks most stored rows or values");
            restore_missing_values(listed, &stored);
        }
        for pharmacy in listed.iter() {
            repository::upsert_pharmacy(&mut transaction, pharmacy, now).await?;
        }
        if is_other_day {
            continue;
        }
        // An invalid item can be a stored pharmacy.
        let is_complete = is_every_item_valid && !is_partial;
        let cutoff = if is_complete {
            now
        } else {
            now - REMOVAL_DELAY
        };
        repository::mark_unlisted_pharmacies(&mut transaction, duty_date, listed, now).await?;
        repository::delete_pharmacies_unlisted_since(&mut transaction, duty_date, cutoff).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn purge_old_lists(context: AppContext) -> anyhow::Result<()> {
    let oldest_date = get_previous_duty_date(context.clock.now());
    Ok(repository::delete_lists_before(&context.pool, oldest_date).await?)
}

/// Returns one result per item of `body`.
fn parse_feed(
    body: &str,
    format: FeedFormat,
    district_names: &[String],
) -> anyhow::Result<Vec<anyhow::Result<Pharmacy>>> {
    let items = match format {
        FeedFormat::Json => sources::json::parse_pharmacies(body)?,
        FeedFormat::External => sources::chamber_html::parse_pharmacies(body)?,
    };
    Ok(items
        .iter()
        .map(|item| normalise_pharmacy(item, district_names))
        .collect())
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, sample::Index};

    use super::*;

    const CHAMBER_PAGE: &str = include_str!("../../tests/fixtures/pharmacies-chamber.html");
    const JSON_LIST: &str = include_str!("../../tests/fixtures/pharmacies.json");
    const FRAGMENT_PATTERN: &str = "[0-9]{1,12}|[-+:.,/()<> İıNO0-9]{1,12}|.{0,12}";

    fn insert_fragment(body: &str, index: Index, fragment: &str) -> String {
        let (head, tail) = body.split_at(body.floor_char_boundary(index.index(body.len())));
        [head, fragment, tail].concat()
    }

    proptest! {
        #[test]
        fn never_panics_on_arbitrary_text(body in ".*") {
            let _ = parse_feed(&body, FeedFormat::Json, &[]);
            let _ = parse_feed(&body, FeedFormat::External, &[]);
        }

        #[test]
        fn never_panics_on_a_corrupted_page(index in any::<Index>(), fragment in FRAGMENT_PATTERN) {
            let body = insert_fragment(CHAMBER_PAGE, index, &fragment);

            let _ = parse_feed(&body, FeedFormat::External, &[]);
        }

        #[test]
        fn never_panics_on_corrupted_json(index in any::<Index>(), fragment in FRAGMENT_PATTERN) {
            let body = insert_fragment(JSON_LIST, index, &fragment);

            let _ = parse_feed(&body, FeedFormat::Json, &[]);
        }
    }
}
