//! The shortest-path search, on a copy of the graph that also has the journey's two ends as nodes.

use chrono::{DateTime, Utc};
use petgraph::{
    algo::astar,
    graph::{DiGraph, NodeIndex},
};

use super::network::{RoadNetwork, SnapPoint, Stretch};

/// 25 km/h.
pub const ACCESS_METRES_PER_SECOND: f64 = 25.0 / 3.6;
/// Exceeds any travel time, so a path passes a closure only when every alternative does.
const CLOSURE_PENALTY_SECONDS: f64 = 1e7;

struct JourneyGraph {
    graph: DiGraph<(), Stretch>,
    origin_node: NodeIndex,
    destination_node: NodeIndex,
}

/// The stretches in driving order, or `None` when no main road connects the two ends.
pub fn find_fastest_path(
    network: &RoadNetwork,
    origins: &[SnapPoint],
    destinations: &[SnapPoint],
    now: DateTime<Utc>,
) -> Option<Vec<Stretch>> {
    let JourneyGraph {
        graph,
        origin_node,
        destination_node,
    } = build_journey_graph(network, origins, destinations);
    let compute_cost = |stretch: &Stretch| {
        let route = &network.routes[stretch.route_index];
        route.compute_travel_seconds(stretch, now)
            + stretch.access_m / ACCESS_METRES_PER_SECOND
            + route.count_closures(stretch) as f64 * CLOSURE_PENALTY_SECONDS
    };
    // With a zero heuristic this is Dijkstra's algorithm; petgraph's `dijkstra` returns no path.
    let (_, nodes) = astar(
        &graph,
        origin_node,
        |node| node == destination_node,
        |edge| compute_cost(edge.weight()),
        |_| 0.0,
    )?;
    // Several routes can join the same two junctions.
    nodes
        .windows(2)
        .map(|pair| {
            graph
                .edges_connecting(pair[0], pair[1])
                .map(|edge| *edge.weight())
                .min_by(|left, right| compute_cost(left).total_cmp(&compute_cost(right)))
        })
        .collect()
}

fn build_journey_graph(
    network: &RoadNetwork,
    origins: &[SnapPoint],
    destinations: &[SnapPoint],
) -> JourneyGraph {
    let mut graph = network.graph.clone();
    let (origin_node, destination_node) = (graph.add_node(()), graph.add_node(()));

    for &SnapPoint { route_index, point } in origins {
        let junctions = &network.routes[route_index].junctions;
        if let Some(next) = junctions
            .iter()
            .find(|next| next.offset_m >= point.offset_m)
        {
            let stretch = Stretch {
                route_index,
                start_m: point.offset_m,
                end_m: next.offset_m,
                access_m: point.distance_m,
            };
            graph.add_edge(origin_node, next.node, stretch);
        }
        // A destination farther along the same route needs no junction.
        if let Some(end) = destinations
            .iter()
            .find(|end| end.route_index == route_index)
            && end.point.offset_m >= point.offset_m
        {
            let stretch = Stretch {
                route_index,
                start_m: point.offset_m,
                end_m: end.point.offset_m,
                access_m: point.distance_m + end.point.distance_m,
            };
            graph.add_edge(origin_node, destination_node, stretch);
        }
    }
    for &SnapPoint { route_index, point } in destinations {
        let junctions = &network.routes[route_index].junctions;
        if let Some(previous) = junctions
            .iter()
            .rfind(|previous| previous.offset_m <= point.offset_m)
        {
            let stretch = Stretch {
                route_index,
                start_m: previous.offset_m,
                end_m: point.offset_m,
                access_m: point.distance_m,
            };
            graph.add_edge(previous.node, destination_node, stretch);
        }
    }
    JourneyGraph {
        graph,
        origin_node,
        destination_node,
    }
}
