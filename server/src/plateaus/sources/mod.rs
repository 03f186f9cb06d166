//! One pure parser per weather feed format. Their readings are not yet validated.

pub mod json;
pub mod open_meteo;

#[cfg(test)]
mod property_tests;
