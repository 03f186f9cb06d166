//! One pure parser per incident feed format.

pub mod datex;
pub mod json;
