//! API and job tests. Each runs the real HTTP server on its own PostgreSQL database.

// Clippy's `allow-unwrap-in-tests` does not cover helper functions in an integration test crate.
#![allow(clippy::unwrap_used)]

mod accident_reports;
mod aircraft;
mod alerts;
mod cameras;
mod database_contention;
mod database_outage;
mod devices;
mod extreme_field_values;
mod feed_schedule;
mod feed_values;
mod flights;
mod incidents;
mod invalid_requests;
mod list_responses;
mod openapi;
mod pharmacies;
mod planner;
mod plateaus;
mod push;
mod rate_limit;
mod request_timeouts;
mod route_history;
mod snapshot_timeouts;
mod support;
mod traffic;
mod updates;
