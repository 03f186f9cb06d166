//! One pure parser per camera feed format.

pub mod json;
