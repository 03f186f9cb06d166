//! One pure parser per pharmacy feed format.

pub mod chamber_html;
pub mod json;
