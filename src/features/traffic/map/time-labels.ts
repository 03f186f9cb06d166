import type { TFunction } from 'i18next';

import { offsetPolyline } from '@/features/routes/offset-polyline';
import {
  getFlowLevel,
  getRouteMinutes,
  hasFreshReading,
  LEVEL_TEXT_COLORS,
  type Route,
} from '@/features/routes/route-rules';
import { describeRoute } from '@/features/routes/route-text';
import { measureVector, type Position, toPosition, type Vector } from '@/lib/geometry';
import type { MapMarker } from '@/services/map-view';

import type { TrafficMapState } from './traffic-lines';

const MAX_LABEL_COUNT = 3;

// Distances from a label's centre, in screen points.
const LABEL_OFFSET = 26;
const MARKER_CLEARANCE = { east: 52, north: 28 };
const ROAD_CLEARANCE = { east: 32, north: 18 };

/** The screen points that a label needs above its road. */
export const TIME_LABEL_MARGIN = LABEL_OFFSET + ROAD_CLEARANCE.north;

function countOverlaps(
  centre: Position,
  positions: Position[],
  clearance: Vector,
  metresPerPoint: number,
): number {
  return positions.filter((position) => {
    const { east, north } = measureVector(centre, position);
    return (
      Math.abs(east) < clearance.east * metresPerPoint &&
      Math.abs(north) < clearance.north * metresPerPoint
    );
  }).length;
}

/**
 * A position on the route's driving side that is clear of markers and covers the fewest road
 * points. Among equals, the one nearest the route's middle is chosen.
 */
function findLabelPosition(
  route: Route,
  markerPositions: Position[],
  roadPositions: Position[],
  metresPerPoint: number,
): Position | undefined {
  const positions = offsetPolyline(route.polyline, LABEL_OFFSET * metresPerPoint).map(toPosition);
  const candidates = positions
    .map((position, index) => ({
      position,
      roadOverlapCount: countOverlaps(position, roadPositions, ROAD_CLEARANCE, metresPerPoint),
      middleDistance: Math.abs(index - (positions.length - 1) / 2),
    }))
    .filter(
      ({ position }) =>
        countOverlaps(position, markerPositions, MARKER_CLEARANCE, metresPerPoint) === 0,
    )
    .sort(
      (left, right) =>
        left.roadOverlapCount - right.roadOverlapCount ||
        left.middleDistance - right.middleDistance,
    );
  return candidates[0]?.position;
}

function selectLabelledRoutes({ routes, selectedRoute, now }: TrafficMapState): Route[] {
  if (selectedRoute) return [selectedRoute];
  // A label has no age, so a stale route gets one only when the whole list is marked stale.
  const freshRoutes = routes.filter((route) => hasFreshReading(route, now));
  return (freshRoutes.length > 0 ? freshRoutes : routes)
    .filter((route) => !['free', 'unknown'].includes(getFlowLevel(route, now)))
    .slice(0, MAX_LABEL_COUNT);
}

/** Labels the selected route, or else the worst congested ones, clear of `otherMarkers`. */
export function buildTimeLabels(
  state: TrafficMapState,
  otherMarkers: MapMarker[],
  t: TFunction,
): MapMarker[] {
  const { metresPerPoint, now } = state;
  const labelledRoutes = selectLabelledRoutes(state);
  const roadPositions = labelledRoutes.flatMap((route) => route.polyline.map(toPosition));

  const labels: MapMarker[] = [];
  for (const route of labelledRoutes) {
    const markerPositions = [...otherMarkers, ...labels].map((marker) => marker.position);
    const position = findLabelPosition(route, markerPositions, roadPositions, metresPerPoint);
    const minutes = getRouteMinutes(route);
    if (!minutes || !position) continue;
    labels.push({
      id: route.id,
      position,
      appearance: {
        kind: 'label',
        text: t('common.units.minutes', { value: minutes.current }),
        color: LEVEL_TEXT_COLORS[getFlowLevel(route, now)],
      },
      accessibilityLabel: describeRoute(route, t),
    });
  }
  return labels;
}
