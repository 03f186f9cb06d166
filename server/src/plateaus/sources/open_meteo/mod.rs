//! The forecast API of Open-Meteo.

mod request;
mod response;

pub use self::{request::build_request_url, response::parse_readings};

const RECENT_RAIN_HOURS: i64 = 6;

#[cfg(test)]
mod tests;
