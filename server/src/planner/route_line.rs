//! Linear referencing: a point on a route is identified by its offset, in metres from the start.

use std::ops::Range;

use geo::{Coord, Line, LineLocatePoint, Vector2DOps};

use crate::geometry::Position;

const METRES_PER_LATITUDE_DEGREE: f64 = 111_195.0;
/// At latitude 41. The error stays below 1% in the whole province.
const METRES_PER_LONGITUDE_DEGREE: f64 = 83_920.0;

/// A polyline projected onto a plane, which makes snapping free of trigonometry.
pub struct RouteLine {
    lines: Vec<Line>,
    /// The offset of each point of the polyline.
    offsets_m: Vec<f64>,
}

/// The point of a route that is nearest to a position.
#[derive(Clone, Copy)]
pub struct NearestPoint {
    pub offset_m: f64,
    /// From the position.
    pub distance_m: f64,
}

fn project_to_plane((lat, lng): (f64, f64)) -> Coord {
    Coord {
        x: lng * METRES_PER_LONGITUDE_DEGREE,
        y: lat * METRES_PER_LATITUDE_DEGREE,
    }
}

/// Rounds to six decimals, which is about 10 cm.
fn convert_to_degrees(point: Coord) -> (f64, f64) {
    let round_degrees = |degrees: f64| (degrees * 1e6).round() / 1e6;
    (
        round_degrees(point.y / METRES_PER_LATITUDE_DEGREE),
        round_degrees(point.x / METRES_PER_LONGITUDE_DEGREE),
    )
}

impl RouteLine {
    /// `polyline` holds at least two (latitude, longitude) pairs.
    pub fn new(polyline: &[(f64, f64)]) -> Self {
        let lines: Vec<_> = polyline
            .windows(2)
            .map(|pair| Line::new(project_to_plane(pair[0]), project_to_plane(pair[1])))
            .collect();
        let mut offsets_m = vec![0.0];
        for (index, line) in lines.iter().enumerate() {
            offsets_m.push(offsets_m[index] + line.delta().magnitude());
        }
        Self { lines, offsets_m }
    }

    pub fn length_m(&self) -> f64 {
        self.offsets_m[self.lines.len()]
    }

    pub fn get_offset_m(&self, point_index: usize) -> Option<f64> {
        self.offsets_m.get(point_index).copied()
    }

    pub fn find_nearest_point(&self, position: Position) -> Option<NearestPoint> {
        let target = project_to_plane((position.lat, position.lng));
        let (index, fraction, squared_distance) = self
            .lines
            .iter()
            .enumerate()
            .filter_map(|(index, line)| {
                let fraction = line.line_locate_point(&target.into())?;
                let point = line.start + line.delta() * fraction;
                Some((index, fraction, (point - target).magnitude_squared()))
            })
            .min_by(|(.., left), (.., right)| left.total_cmp(right))?;
        Some(NearestPoint {
            offset_m: self.offsets_m[index] + self.lines[index].delta().magnitude() * fraction,
            distance_m: squared_distance.sqrt(),
        })
    }

    /// The indices of the polyline's points that lie strictly between the offsets.
    pub fn find_interior_indices(&self, start_m: f64, end_m: f64) -> Range<usize> {
        let start_index = self
            .offsets_m
            .partition_point(|&offset_m| offset_m <= start_m);
        let end_index = self.offsets_m.partition_point(|&offset_m| offset_m < end_m);
        start_index..end_index
    }

    /// The (latitude, longitude) pair at `offset_m`.
    pub fn interpolate_point(&self, offset_m: f64) -> (f64, f64) {
        let end_index = self.offsets_m.partition_point(|&end_m| end_m < offset_m);
        let index = end_index.clamp(1, self.lines.len()) - 1;
        let line = self.lines[index];
        // A line between repeated points has no direction.
        let direction = line.delta().try_normalize().unwrap_or_default();
        convert_to_degrees(line.start + direction * (offset_m - self.offsets_m[index]))
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::geometry::measure_distance_to_polyline_m;

    /// It repeats its second point.
    const POLYLINE: [(f64, f64); 4] = [(41.0, 39.7), (41.0, 39.71), (41.0, 39.71), (40.98, 39.72)];

    #[test]
    fn excludes_the_points_at_both_offsets_from_the_interior() {
        let line = RouteLine::new(&POLYLINE);

        assert_eq!(line.find_interior_indices(0.0, line.length_m()), 1..3);
    }

    proptest! {
        #[test]
        fn measures_within_one_percent_of_the_haversine_distance(lat in 40.9..41.1, lng in 39.6..39.8) {
            let position = Position { lat, lng };

            let nearest = RouteLine::new(&POLYLINE).find_nearest_point(position).unwrap();

            let expected_m = measure_distance_to_polyline_m(position, &POLYLINE);
            prop_assert!((nearest.distance_m - expected_m).abs() < 1.0 + expected_m / 100.0);
        }

        #[test]
        fn finds_an_interpolated_point_at_its_own_offset(fraction in 0.0..=1.0) {
            let line = RouteLine::new(&POLYLINE);
            let offset_m: f64 = line.length_m() * fraction;
            let (lat, lng) = line.interpolate_point(offset_m);

            let nearest = line.find_nearest_point(Position { lat, lng }).unwrap();

            prop_assert!((nearest.offset_m - offset_m).abs() < 0.5);
        }
    }
}
