//! Locates the cards of the page and their fields.

use anyhow::anyhow;
use scraper::{ElementRef, Html, Selector};
use url::form_urlencoded;

use super::interval::{Interval, parse_interval};
use crate::pharmacies::{model::FeedPharmacy, turkish::to_match_key};

pub const CARD_CLASS: &str = "standart-post";
const LINE_BREAK_TAGS: [&str; 4] = ["br", "div", "li", "p"];

pub struct Card {
    /// Without its duty date and end, which depend on the page's other cards.
    pub pharmacy: FeedPharmacy,
    pub interval: Option<Interval>,
}

/// A node of a card, in document order.
enum CardNode<'a> {
    Element(ElementRef<'a>),
    Text(&'a str),
}

impl CardNode<'_> {
    fn matches(&self, selector: &Selector) -> bool {
        matches!(self, Self::Element(element) if selector.matches(element))
    }
}

pub struct CardSelectors {
    card: Selector,
    name: Selector,
    district: Selector,
    interval_icon: Selector,
    address_icon: Selector,
    link: Selector,
    /// The start of any field, which ends the text of the previous one.
    field_start: Selector,
}

impl CardSelectors {
    pub fn new() -> anyhow::Result<Self> {
        let parse_selector = |css: &str| {
            Selector::parse(css).map_err(|error| anyhow!("invalid selector {css:?}: {error}"))
        };
        Ok(Self {
            card: parse_selector(&format!("div.news-post.{CARD_CLASS}"))?,
            name: parse_selector("h1 > strong")?,
            district: parse_selector("a.category")?,
            interval_icon: parse_selector("i.fa-calendar")?,
            address_icon: parse_selector("i.fa-home")?,
            link: parse_selector("a[href]")?,
            field_start: parse_selector(
                "a, script, .fa-calendar, .fa-home, .fa-phone, .fa-map-marker",
            )?,
        })
    }

    pub fn read_cards(&self, page: &Html) -> Vec<Card> {
        page.select(&self.card)
            .map(|element| self.read_card(&self.collect_nodes(element)))
            // The site's news items have the same classes.
            .filter(|card| !card.pharmacy.name.is_empty() || card.interval.is_some())
            .collect()
    }

    /// Stops at the next card, which an unclosed `div` makes a descendant of `card`.
    fn collect_nodes<'a>(&self, card: ElementRef<'a>) -> Vec<CardNode<'a>> {
        card.descendants()
            .skip(1)
            .filter_map(|node| match node.value().as_text() {
                Some(text) => Some(CardNode::Text(text)),
                None => ElementRef::wrap(node).map(CardNode::Element),
            })
            .take_while(|node| !node.matches(&self.card))
            .collect()
    }

    fn read_card(&self, nodes: &[CardNode]) -> Card {
        let read_text = |selector| -> String {
            select_elements(nodes, selector)
                .take(1)
                .flat_map(|element| element.text())
                .collect()
        };
        let read_link_values = |prefix| {
            select_elements(nodes, &self.link)
                .filter_map(move |link| decode_link_value(link, prefix))
        };
        let district = read_text(&self.district);
        let address = self.read_text_after(nodes, &self.address_icon);
        let coordinates = read_link_values("maps?q=").next().unwrap_or_default();
        let (lat, lng) = coordinates.split_once(',').unwrap_or_default();
        Card {
            pharmacy: FeedPharmacy {
                name: read_text(&self.name),
                address: remove_district_line(&address, &district),
                district,
                phone: read_link_values("tel:").collect::<Vec<_>>().join(","),
                lat: lat.trim().parse().ok(),
                lng: lng.trim().parse().ok(),
                ..FeedPharmacy::default()
            },
            interval: parse_interval(&self.read_text_after(nodes, &self.interval_icon)),
        }
    }

    fn read_text_after(&self, nodes: &[CardNode], icon: &Selector) -> String {
        nodes
            .iter()
            .skip_while(|node| !node.matches(icon))
            .skip(1)
            .take_while(|node| !node.matches(&self.field_start))
            .map(|node| match node {
                CardNode::Text(text) => *text,
                CardNode::Element(element) if LINE_BREAK_TAGS.contains(&element.value().name()) => {
                    "\n"
                }
                CardNode::Element(_) => "",
            })
            .collect()
    }
}

fn select_elements<'a>(
    nodes: &[CardNode<'a>],
    selector: &Selector,
) -> impl Iterator<Item = ElementRef<'a>> {
    nodes.iter().filter_map(|node| match node {
        CardNode::Element(element) if selector.matches(element) => Some(*element),
        _ => None,
    })
}

/// Returns the percent-decoded part of the link's address between `prefix` and the next parameter.
fn decode_link_value(link: ElementRef, prefix: &str) -> Option<String> {
    let (_, encoded) = link.attr("href")?.split_once(prefix)?;
    let (value, _) = form_urlencoded::parse(encoded.as_bytes()).next()?;
    Some(value.into_owned())
}

fn remove_district_line(address: &str, district: &str) -> String {
    let district_key = to_match_key(district);
    let lines = address
        .lines()
        .map(str::trim)
        .filter(|line| !line.is_empty() && to_match_key(line) != district_key);
    lines.collect::<Vec<_>>().join("\n")
}
