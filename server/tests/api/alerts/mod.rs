pub mod fixture;
mod quiet_hours;
mod route_alerts;
mod scheduled_alerts;
mod settings;
mod snow_alerts;
