//! The Yoroz server: jobs read the feeds into PostgreSQL, and the HTTP API serves them to the app.

pub mod aircraft;
pub mod alerts;
pub mod api;
pub mod application;
pub mod cameras;
pub mod clock;
pub mod config;
pub mod context;
pub mod database;
pub mod devices;
pub mod error;
pub mod features;
pub mod feeds;
pub mod flights;
pub mod geometry;
pub mod health;
pub mod incidents;
pub mod jobs;
pub mod pharmacies;
pub mod planner;
pub mod plateaus;
pub mod push;
pub mod snapshots;
pub mod timeouts;
pub mod traffic;
pub mod updates;
