import type { MapLine } from '@/services/map-view';
import { applyOpacity, flowColors } from '@/theme';

import { offsetPolyline } from './offset-polyline';
import { getFlowSegments, type Route } from './route-rules';

interface LineStyle {
  width: number;
  /** The distance from the road's centre to the driving side. */
  offsetM?: number;
  isDimmed?: boolean;
}

/** One line per flow segment. */
export function buildRouteLines(
  route: Route,
  now: number,
  { width, offsetM = 0, isDimmed }: LineStyle,
): MapLine[] {
  const points = offsetPolyline(route.polyline, offsetM);
  return getFlowSegments(route, now).map(({ startIndex, endIndex, level }) => ({
    id: `${route.id}:${startIndex}`,
    groupId: route.id,
    points: points.slice(startIndex, endIndex + 1),
    color: isDimmed ? applyOpacity(flowColors[level], 0.3) : flowColors[level],
    width,
  }));
}
