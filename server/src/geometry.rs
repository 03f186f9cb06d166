//! Positions and distances. `geo` points are (x, y), which is (longitude, latitude).

use std::ops::RangeInclusive;

use geo::{Closest, Distance, Haversine, HaversineClosestPoint, LineString, Point};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::ApiError;

const PROVINCE_LATITUDES: RangeInclusive<f64> = 40.45..=41.15;
const PROVINCE_LONGITUDES: RangeInclusive<f64> = 39.0..=40.55;

/// WGS 84 degrees.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

impl From<Position> for Point {
    fn from(position: Position) -> Self {
        Point::new(position.lng, position.lat)
    }
}

impl Position {
    pub fn is_in_province(self) -> bool {
        PROVINCE_LATITUDES.contains(&self.lat) && PROVINCE_LONGITUDES.contains(&self.lng)
    }

    pub fn measure_distance_m(self, other: Self) -> f64 {
        Haversine.distance(Point::from(self), Point::from(other))
    }

    /// `field_prefix` precedes `lat` or `lng` in the error's field path, as in `origin.lat`.
    pub fn validate_range(self, field_prefix: &str) -> Result<(), ApiError> {
        for (field, degrees, limit) in [("lat", self.lat, 90.0), ("lng", self.lng, 180.0)] {
            if degrees.abs() > limit {
                return Err(ApiError::invalid_field(
                    format!("{field_prefix}{field}"),
                    format!("must be between -{limit} and {limit}, got {degrees:?}"),
                ));
            }
        }
        Ok(())
    }
}

/// `polyline` holds (latitude, longitude) pairs.
pub fn to_line_string(polyline: &[(f64, f64)]) -> LineString {
    polyline.iter().map(|&(lat, lng)| (lng, lat)).collect()
}

/// Returns infinity for an empty `polyline`.
pub fn measure_distance_to_polyline_m(position: Position, polyline: &[(f64, f64)]) -> f64 {
    let point = Point::from(position);
    match to_line_string(polyline).haversine_closest_point(&point) {
        Closest::Intersection(closest) | Closest::SinglePoint(closest) => {
            Haversine.distance(point, closest)
        }
        Closest::Indeterminate => f64::INFINITY,
    }
}
