import type { TFunction } from 'i18next';

import type { IconName } from '@/components/icon';
import type { Route } from '@/features/routes/route-rules';
import { measureDistanceM, toPosition } from '@/lib/geometry';
import type { MapMarker } from '@/services/map-view';
import type { ColorName } from '@/theme';

import type { Incident } from './use-incidents';

const MAX_JUNCTION_DISTANCE_M = 1000;

export const INCIDENT_APPEARANCES: Record<Incident['type'], { icon: IconName; color: ColorName }> =
  {
    accident: { icon: 'warning', color: 'danger' },
    closure: { icon: 'remove-circle', color: 'danger' },
    works: { icon: 'construct', color: 'warning' },
  };

/** The name of the route's nearest junction, or of the road when no junction is near. */
function findLocationName(incident: Incident, route: Route): string {
  let nearest = { name: route.name, distanceM: MAX_JUNCTION_DISTANCE_M };
  for (const { name, pointIndex } of route.junctions) {
    const point = route.polyline[pointIndex];
    const distanceM = point ? measureDistanceM(incident, toPosition(point)) : Infinity;
    if (distanceM < nearest.distanceM) nearest = { name, distanceM };
  }
  return nearest.name;
}

/** Gives `Yol çalışması · Moloz`. */
export function formatIncidentTitle(incident: Incident, routes: Route[], t: TFunction): string {
  const typeName = t(`incidents.type.${incident.type}`);
  const route = routes.find(({ id }) => id === incident.routeId);
  return route ? `${typeName} · ${findLocationName(incident, route)}` : typeName;
}

export function buildIncidentMarker(incident: Incident, routes: Route[], t: TFunction): MapMarker {
  return {
    id: incident.id,
    position: { lat: incident.lat, lng: incident.lng },
    appearance: {
      kind: 'pin',
      ...INCIDENT_APPEARANCES[incident.type],
      isOutlined: incident.status === 'pending',
    },
    accessibilityLabel: `${formatIncidentTitle(incident, routes, t)}, ${t(`incidents.status.${incident.status}`)}`,
  };
}
