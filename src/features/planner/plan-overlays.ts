import type { TFunction } from 'i18next';

import { CITY_CENTRE_BOUNDS } from '@/features/routes/city-bounds';
import { type Bounds, computeBounds, type PolylinePoint, toPosition } from '@/lib/geometry';
import type { MapLine, MapMarker } from '@/services/map-view';
import { flowColors } from '@/theme';

import { getLegSegments } from './plan-rules';
import type { Journey } from './use-journey';
import type { RoutePlan, RoutePlanLeg } from './use-route-plan';

const LEG_WIDTH = 5;
const CONNECTOR_WIDTH = 2.5;
const FOCUS_MARGIN_M = 300;

const ENDPOINT_PINS = [
  { field: 'origin', icon: 'navigate', color: 'accent' },
  { field: 'destination', icon: 'flag', color: 'brand' },
] as const;

function buildLegLines(leg: RoutePlanLeg, legIndex: number): MapLine[] {
  return getLegSegments(leg).map(({ startIndex, endIndex, level }) => ({
    id: `leg:${legIndex}:${leg.routeId}:${startIndex}`,
    groupId: leg.routeId,
    points: leg.polyline.slice(startIndex, endIndex + 1),
    color: flowColors[level],
    width: LEG_WIDTH,
  }));
}

/** Thin straight lines lead to and from the main roads, and across the gaps at junctions. */
function buildConnectorLines({ legs }: RoutePlan, { origin, destination }: Journey): MapLine[] {
  if (!origin || !destination) return [];
  const originPoint: PolylinePoint = [origin.lat, origin.lng];
  const destinationPoint: PolylinePoint = [destination.lat, destination.lng];
  return Array.from({ length: legs.length + 1 }, (_, index) => ({
    id: `connector:${index}`,
    groupId: 'connector',
    points: [
      legs[index - 1]?.polyline.at(-1) ?? originPoint,
      legs[index]?.polyline[0] ?? destinationPoint,
    ],
    color: flowColors.unknown,
    width: CONNECTOR_WIDTH,
  }));
}

export function buildPlanLines(plan: RoutePlan, journey: Journey): MapLine[] {
  return [...buildConnectorLines(plan, journey), ...plan.legs.flatMap(buildLegLines)];
}

export function buildEndpointMarkers(journey: Journey, t: TFunction): MapMarker[] {
  return ENDPOINT_PINS.flatMap(({ field, icon, color }) => {
    const position = journey[field];
    if (!position) return [];
    return {
      id: field,
      position,
      appearance: { kind: 'pin', icon, color },
      accessibilityLabel: t(`planner.${field}.label`),
    };
  });
}

export function computeJourneyBounds(
  { origin, destination }: Journey,
  plan: RoutePlan | undefined,
): Bounds {
  if (!origin || !destination) return CITY_CENTRE_BOUNDS;
  const path = plan?.legs.flatMap((leg) => leg.polyline.map(toPosition)) ?? [];
  return computeBounds([origin, destination, ...path], FOCUS_MARGIN_M);
}
