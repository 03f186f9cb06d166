//! The main roads as a directed graph, with their readings and closures.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use petgraph::graph::{DiGraph, NodeIndex};

use super::route_line::{NearestPoint, RouteLine};
use crate::{
    geometry::Position,
    incidents::{Incident, IncidentType},
    traffic::{CatalogueRoute, Reading},
};

pub const MAX_SNAP_DISTANCE_M: f64 = 5000.0;

/// The part of a route between two offsets.
#[derive(Clone, Copy)]
pub struct Stretch {
    /// An index into `RoadNetwork::routes`.
    pub route_index: usize,
    pub start_m: f64,
    pub end_m: f64,
    /// The distance off the main roads, when the stretch begins or ends the journey.
    pub access_m: f64,
}

/// A point at which a journey can enter or leave the main roads.
pub struct SnapPoint {
    pub route_index: usize,
    pub point: NearestPoint,
}

pub struct JunctionNode {
    pub node: NodeIndex,
    pub offset_m: f64,
}

pub struct NetworkRoute {
    pub catalogue: CatalogueRoute,
    pub line: RouteLine,
    /// In driving order.
    pub junctions: Vec<JunctionNode>,
    reading: Option<Reading>,
    closure_offsets_m: Vec<f64>,
}

pub struct RoadNetwork {
    pub routes: Vec<NetworkRoute>,
    /// A node is a junction, and an edge joins consecutive junctions of a route.
    pub graph: DiGraph<(), Stretch>,
}

impl NetworkRoute {
    pub fn get_fresh_reading(&self, now: DateTime<Utc>) -> Option<&Reading> {
        self.reading
            .as_ref()
            .filter(|reading| !reading.is_stale(now))
    }

    /// The share of this route's length that `stretch` covers.
    pub fn compute_fraction(&self, stretch: &Stretch) -> f64 {
        (stretch.end_m - stretch.start_m) / self.line.length_m()
    }

    pub fn compute_travel_seconds(&self, stretch: &Stretch, now: DateTime<Utc>) -> f64 {
        let route_seconds = match &self.reading {
            Some(reading) if reading.is_stale(now) => reading.normal_seconds,
            Some(reading) => reading.current_seconds,
            None => self.catalogue.normal_seconds,
        };
        f64::from(route_seconds) * self.compute_fraction(stretch)
    }

    /// A closure exactly at a junction closes the stretches on both sides of it.
    pub fn count_closures(&self, stretch: &Stretch) -> usize {
        if stretch.start_m == stretch.end_m {
            return 0;
        }
        self.closure_offsets_m
            .iter()
            .filter(|&offset_m| (stretch.start_m..=stretch.end_m).contains(offset_m))
            .count()
    }
}

impl RoadNetwork {
    pub fn new(
        catalogue: Vec<CatalogueRoute>,
        mut readings: HashMap<String, Reading>,
        incidents: &[Incident],
    ) -> Self {
        let mut network = Self {
            routes: Vec::new(),
            graph: DiGraph::new(),
        };
        let mut nodes_by_id = HashMap::new();
        for route in catalogue {
            let reading = readings.remove(&route.id);
            network.add_route(route, reading, &mut nodes_by_id);
        }
        for incident in incidents {
            if incident.incident_type == IncidentType::Closure && incident.route_id.is_some() {
                network.add_closure(incident.position());
            }
        }
        network
    }

    /// The nearest point on each direction of the road that is nearest to `position`.
    /// Empty when no road is within [`MAX_SNAP_DISTANCE_M`].
    pub fn snap_position(&self, position: Position) -> Vec<SnapPoint> {
        let mut snap_points: Vec<_> = self
            .routes
            .iter()
            .enumerate()
            .filter_map(|(route_index, route)| {
                let point = route.line.find_nearest_point(position)?;
                (point.distance_m <= MAX_SNAP_DISTANCE_M)
                    .then_some(SnapPoint { route_index, point })
            })
            .collect();
        let get_road_id = |snap: &SnapPoint| &self.routes[snap.route_index].catalogue.road_id;
        let nearest_road_id = snap_points
            .iter()
            .min_by(|left, right| left.point.distance_m.total_cmp(&right.point.distance_m))
            .map(get_road_id);
        snap_points.retain(|snap| Some(get_road_id(snap)) == nearest_road_id);
        snap_points
    }

    fn add_route(
        &mut self,
        catalogue: CatalogueRoute,
        reading: Option<Reading>,
        nodes_by_id: &mut HashMap<String, NodeIndex>,
    ) {
        let line = RouteLine::new(&catalogue.polyline);
        let mut junctions: Vec<JunctionNode> = Vec::new();
        for junction in &catalogue.junctions {
            let Some(offset_m) = line.get_offset_m(junction.point_index) else {
                continue;
            };
            let node = *nodes_by_id
                .entry(junction.id.clone())
                .or_insert_with(|| self.graph.add_node(()));
            if let Some(previous) = junctions.last() {
                let stretch = Stretch {
                    route_index: self.routes.len(),
                    start_m: previous.offset_m,
                    end_m: offset_m,
                    access_m: 0.0,
                };
                self.graph.add_edge(previous.node, node, stretch);
            }
            junctions.push(JunctionNode { node, offset_m });
        }
        self.routes.push(NetworkRoute {
            catalogue,
            line,
            junctions,
            reading,
            closure_offsets_m: Vec::new(),
        });
    }

    /// Closes both directions, because a position is too coarse to identify one carriageway.
    fn add_closure(&mut self, position: Position) {
        for SnapPoint { route_index, point } in self.snap_position(position) {
            self.routes[route_index]
                .closure_offsets_m
                .push(point.offset_m);
        }
    }
}
