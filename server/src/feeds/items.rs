//! Item-level fault tolerance: one invalid item does not discard a response.

use anyhow::Context;
use serde::de::DeserializeOwned;

/// Keeps the valid items and logs the others. Fails when there are items and none is valid,
/// because that indicates a changed source format rather than an empty list.
pub fn collect_valid_items<T>(
    results: impl IntoIterator<Item = anyhow::Result<T>>,
) -> anyhow::Result<Vec<T>> {
    const MAX_LOGGED_ERRORS: usize = 20;

    let mut items = Vec::new();
    let mut invalid_count = 0;
    for (index, result) in results.into_iter().enumerate() {
        match result {
            Ok(item) => items.push(item),
            Err(error) => {
                invalid_count += 1;
                if invalid_count <= MAX_LOGGED_ERRORS {
                    tracing::warn!(index, "skipped an invalid feed item: {error:#}");
                }
            }
        }
    }
    anyhow::ensure!(
        invalid_count == 0 || !items.is_empty(),
        "all {invalid_count} items are invalid"
    );
    Ok(items)
}

/// Parses the `json` format: an array of items.
pub fn parse_json_items<T: DeserializeOwned>(body: &str) -> anyhow::Result<Vec<T>> {
    let values: Vec<serde_json::Value> =
        serde_json::from_str(body).context("response is not a JSON array")?;
    collect_valid_items(
        values
            .into_iter()
            .map(|value| Ok(serde_path_to_error::deserialize(value)?)),
    )
}

/// Runs `parse` on the blocking thread pool, because a large document would delay the other jobs.
pub async fn spawn_parser<T: Send + 'static>(
    parse: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    let span = tracing::Span::current();
    tokio::task::spawn_blocking(move || span.in_scope(parse)).await?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn skips_an_invalid_item() {
        assert_eq!(
            parse_json_items::<u8>(r#"[1, "two", null, 3]"#).unwrap(),
            [1, 3]
        );
    }

    #[test]
    fn accepts_an_empty_array() {
        assert!(parse_json_items::<u8>("[]").unwrap().is_empty());
    }

    #[test]
    fn fails_when_every_item_is_invalid() {
        assert!(parse_json_items::<u8>(r#"["one"]"#).is_err());
    }
}
