//! DATEX II element look-ups. They match local names, because namespace prefixes vary.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use roxmltree::{Document, Node};

use super::parse_timestamp;

const XSI_NAMESPACE: &str = "http://www.w3.org/2001/XMLSchema-instance";

/// Fails for XML that is not a DATEX II publication, such as an error page.
pub fn parse_publication(body: &str) -> anyhow::Result<Document<'_>> {
    let document = Document::parse(body.trim_start()).context("response is not well-formed XML")?;
    ensure!(
        find_descendant(document.root(), &["publicationTime"]).is_some(),
        "response is not a DATEX II publication: publicationTime is missing"
    );
    Ok(document)
}

pub fn has_name(node: Node, names: &[&str]) -> bool {
    names.contains(&node.tag_name().name())
}

pub fn find_child<'a>(node: Node<'a, 'a>, name: &str) -> Option<Node<'a, 'a>> {
    node.children().find(|child| has_name(*child, &[name]))
}

pub fn find_descendant<'a>(node: Node<'a, 'a>, names: &[&str]) -> Option<Node<'a, 'a>> {
    node.descendants()
        .find(|descendant| has_name(*descendant, names))
}

/// The trimmed text of the first descendant called `name`.
pub fn find_text<'a>(node: Node<'a, 'a>, name: &str) -> Option<&'a str> {
    find_descendant(node, &[name])?.text().map(str::trim)
}

/// The timestamp in the first descendant called `name`. Version 3 nests it in `timeValue`.
pub fn find_timestamp(node: Node, name: &str) -> Option<anyhow::Result<DateTime<Utc>>> {
    let element = find_descendant(node, &[name])?;
    let text = find_text(element, "timeValue").or(element.text())?;
    Some(parse_timestamp(text))
}

/// The element's `xsi:type` without its prefix.
pub fn get_type_name<'a>(node: Node<'a, 'a>) -> Option<&'a str> {
    node.attribute((XSI_NAMESPACE, "type"))?.rsplit(':').next()
}
