use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CongestionLevel {
    Free,
    Moderate,
    Heavy,
    Jammed,
}

/// The direction in which the travel time is changing.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Trend {
    Rising,
    Falling,
    Steady,
}

/// The part of a polyline from `startIndex` to `endIndex`, both inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Segment {
    pub start_index: usize,
    pub end_index: usize,
    pub level: CongestionLevel,
}

/// Routes that list the same junction `id` connect there.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteJunction {
    pub id: String,
    pub name: String,
    /// An index into the route's polyline.
    pub point_index: usize,
}

/// The fixed description of one direction of a road.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogueRoute {
    pub id: String,
    /// Shared by both directions of a road.
    pub road_id: String,
    pub name: String,
    #[schema(required)]
    pub direction: Option<String>,
    /// `direction` in English.
    #[schema(required)]
    pub direction_en: Option<String>,
    /// `[lat, lng]` pairs in driving order.
    pub polyline: Vec<(f64, f64)>,
    pub length_m: i32,
    /// In driving order.
    pub junctions: Vec<RouteJunction>,
    /// The free-flow time that applies when the feed supplies none.
    #[serde(skip)]
    pub normal_seconds: i32,
}

/// A validated travel-time measurement.
#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct Reading {
    pub route_id: String,
    pub measured_at: DateTime<Utc>,
    pub current_seconds: i32,
    pub normal_seconds: i32,
    /// They cover the whole polyline, in order.
    pub segments: Vec<Segment>,
}

/// A route with its latest reading. Without one, the nullable fields are null.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    #[serde(flatten)]
    pub catalogue: CatalogueRoute,
    /// The free-flow time.
    pub normal_min: f64,
    #[schema(required)]
    pub current_min: Option<f64>,
    #[schema(required)]
    pub delay_min: Option<f64>,
    #[schema(required)]
    pub level: Option<CongestionLevel>,
    /// They cover the whole polyline, in order. Empty without a reading.
    pub segments: Vec<Segment>,
    #[schema(required)]
    pub trend: Option<Trend>,
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteHistoryPoint {
    pub route_id: String,
    pub time: DateTime<Utc>,
    pub current_min: f64,
}
