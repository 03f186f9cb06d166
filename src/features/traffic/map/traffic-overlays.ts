import type { TFunction } from 'i18next';

import { offsetPolyline } from '@/features/routes/offset-polyline';
import { buildRouteLines } from '@/features/routes/route-lines';
import {
  getFlowLevel,
  getRouteMinutes,
  LEVEL_TEXT_COLORS,
  type Route,
} from '@/features/routes/route-rules';
import { describeRoute } from '@/features/routes/route-text';
import { measureVector, type Position, toPosition } from '@/lib/geometry';
import type { MapLine, MapMarker } from '@/services/map-view';

const MAX_LABEL_COUNT = 3;
/** Above this scale the whole province is in view, and lines are thinner. */
const OVERVIEW_METRES_PER_POINT = 40;

// Sizes in screen points.
const DIRECTION_GAP = 1;
const LABEL_OFFSET = 28;
const LABEL_SIZE = { width: 56, height: 28 };

export interface TrafficMapState {
  /** Worst first. */
  routes: Route[];
  selectedRoute: Route | undefined;
  metresPerPoint: number;
  now: number;
}

/** Rounds to half zoom levels, so that panning and small zooms do not move the lines. */
export function quantiseScale(metresPerPoint: number): number {
  return 2 ** (Math.round(2 * Math.log2(metresPerPoint)) / 2);
}

/** Offsets each route by half its width on screen, so both directions show at every zoom. */
export function buildTrafficLines({
  routes,
  selectedRoute,
  metresPerPoint,
  now,
}: TrafficMapState): MapLine[] {
  const baseWidth = metresPerPoint > OVERVIEW_METRES_PER_POINT ? 2.5 : 4;
  // A native map re-adds a line whose position among its siblings changes.
  const orderedRoutes = [...routes].sort((left, right) => (left.id < right.id ? -1 : 1));
  return orderedRoutes.flatMap((route) => {
    const width = route === selectedRoute ? baseWidth + 3 : baseWidth;
    return buildRouteLines(route, now, {
      width,
      offsetM: ((width + DIRECTION_GAP) / 2) * metresPerPoint,
      isDimmed: selectedRoute !== undefined && route !== selectedRoute,
    });
  });
}

function isOverlapping(left: Position, right: Position, metresPerPoint: number): boolean {
  const { east, north } = measureVector(left, right);
  return (
    Math.abs(east) < LABEL_SIZE.width * metresPerPoint &&
    Math.abs(north) < LABEL_SIZE.height * metresPerPoint
  );
}

/** The first unoccupied position on the route's driving side, starting from its middle. */
function findLabelPosition(
  route: Route,
  occupied: MapMarker[],
  metresPerPoint: number,
): Position | undefined {
  const positions = offsetPolyline(route.polyline, LABEL_OFFSET * metresPerPoint).map(toPosition);
  const middleIndex = Math.floor(positions.length / 2);
  const candidates = [
    ...positions.slice(middleIndex),
    ...positions.slice(0, middleIndex).reverse(),
  ];
  return candidates.find((candidate) =>
    occupied.every(({ position }) => !isOverlapping(candidate, position, metresPerPoint)),
  );
}

/** Labels the selected route, or else the worst congested ones, clear of `otherMarkers`. */
export function buildTimeLabels(
  { routes, selectedRoute, metresPerPoint, now }: TrafficMapState,
  otherMarkers: MapMarker[],
  t: TFunction,
): MapMarker[] {
  const congestedRoutes = routes.filter(
    (route) => !['free', 'unknown'].includes(getFlowLevel(route, now)),
  );
  const labels: MapMarker[] = [];
  for (const route of selectedRoute ? [selectedRoute] : congestedRoutes.slice(0, MAX_LABEL_COUNT)) {
    const minutes = getRouteMinutes(route);
    const position = findLabelPosition(route, [...otherMarkers, ...labels], metresPerPoint);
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
