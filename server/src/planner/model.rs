use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    geometry::Position,
    traffic::{CongestionLevel, Segment},
};

#[derive(Deserialize, ToSchema)]
pub struct RoutePlanRequest {
    pub origin: Position,
    pub destination: Position,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutePlan {
    /// In driving order. Empty when both ends snap to the same point of a main road.
    pub legs: Vec<RoutePlanLeg>,
    /// The time to and from the main roads, estimated at 25 km/h.
    pub access_min: f64,
    /// The straight-line distance to and from the main roads.
    pub access_length_m: i32,
    /// The legs' `currentMin` plus `accessMin`.
    pub total_min: f64,
    /// The legs' `lengthM` plus `accessLengthM`.
    pub length_m: i32,
    /// True when a leg has no fresh reading, and so uses its free-flow time.
    pub is_estimate: bool,
    /// True when `lengthM` is more than 3 times the straight-line distance.
    pub is_detour: bool,
}

/// The part of one route that a plan uses.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutePlanLeg {
    pub route_id: String,
    pub current_min: f64,
    pub delay_min: f64,
    /// Null without a fresh reading.
    #[schema(required)]
    pub level: Option<CongestionLevel>,
    pub length_m: i32,
    /// `[lat, lng]` pairs in driving order.
    pub polyline: Vec<(f64, f64)>,
    /// They cover this leg's polyline, in order. Empty without a fresh reading.
    pub segments: Vec<Segment>,
    /// True when the leg passes a closure that no other main road avoids.
    pub is_closed: bool,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "place_kind", rename_all = "snake_case")]
pub enum PlaceKind {
    Landmark,
    Junction,
}

#[derive(Serialize, ToSchema)]
pub struct Place {
    pub id: String,
    pub name: String,
    pub kind: PlaceKind,
    pub lat: f64,
    pub lng: f64,
}
