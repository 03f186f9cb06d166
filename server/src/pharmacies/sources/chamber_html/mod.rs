//! The duty page of the Trabzon Chamber of Pharmacists.

mod card;
mod interval;

use anyhow::{Context, ensure};
use scraper::Html;

use self::{
    card::{CARD_CLASS, CardSelectors},
    interval::{assign_duty_date, find_page_date},
};
use crate::pharmacies::model::FeedPharmacy;

/// Parse time is quadratic in the nesting depth, which the tag count bounds.
const MAX_TAG_COUNT: usize = 20_000;

pub fn parse_pharmacies(body: &str) -> anyhow::Result<Vec<FeedPharmacy>> {
    let tag_count = body.matches('<').count();
    ensure!(
        tag_count <= MAX_TAG_COUNT,
        "page must have at most {MAX_TAG_COUNT} tags, got {tag_count}"
    );
    // An HTML parser accepts any prefix of a page, which would yield only its first cards.
    ensure!(
        body.to_ascii_lowercase().rfind("</html") > body.rfind(CARD_CLASS),
        "page is truncated: no </html> follows the last card"
    );

    let cards = CardSelectors::new()?.read_cards(&Html::parse_document(body));
    ensure!(!cards.is_empty(), "page has no pharmacy card");
    let page_date = find_page_date(cards.iter().filter_map(|card| card.interval.as_ref()))
        .context("no card has a readable duty interval")?;
    let pharmacies = cards.into_iter().map(|card| FeedPharmacy {
        duty_date: Some(assign_duty_date(card.interval.as_ref(), page_date)),
        duty_ends_at: card.interval.map(|interval| interval.end),
        ..card.pharmacy
    });
    Ok(pharmacies.collect())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    const PAGE: &str = include_str!("../../../../tests/fixtures/pharmacies-chamber.html");

    fn get_error(body: &str) -> String {
        parse_pharmacies(body).unwrap_err().to_string()
    }

    fn pad_page(tag_count: usize) -> String {
        "<br>".repeat(tag_count - PAGE.matches('<').count()) + PAGE
    }

    #[test]
    fn accepts_a_page_at_the_tag_limit() {
        assert!(parse_pharmacies(&pad_page(20_000)).is_ok());
    }

    #[test]
    fn rejects_a_page_over_the_tag_limit() {
        assert!(get_error(&pad_page(20_001)).contains("at most 20000 tags"));
    }

    #[test]
    fn rejects_a_page_without_cards() {
        assert!(get_error("<html><body>Bakımdayız</body></html>").contains("no pharmacy card"));
    }

    #[test]
    fn rejects_a_page_without_any_date() {
        assert!(get_error(&PAGE.replace(".2027", "")).contains("readable duty interval"));
    }

    #[test]
    fn reads_no_field_from_the_next_card_when_a_card_is_not_closed() {
        let nested_cards = parse_pharmacies(&PAGE.replace("</div>", "")).unwrap();

        assert_eq!(nested_cards, parse_pharmacies(PAGE).unwrap());
    }

    proptest! {
        #[test]
        fn rejects_a_truncated_page(length in 0..PAGE.rfind("</html").unwrap()) {
            let body = &PAGE[..PAGE.floor_char_boundary(length)];

            prop_assert!(get_error(body).contains("truncated"));
        }
    }
}
