import { buildRouteLines } from '@/features/routes/route-lines';
import type { Route } from '@/features/routes/route-rules';
import type { MapLine } from '@/services/map-view';

/** Above this scale the whole province is in view, and lines are thinner. */
const OVERVIEW_METRES_PER_POINT = 40;

/** In screen points. */
const DIRECTION_GAP = 1;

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
