import type { TFunction } from 'i18next';

import { buildIncidentMarker } from '@/features/incidents/incident-display';
import type { Route } from '@/features/routes/route-rules';
import { buildTimeLabels } from '@/features/traffic/map/time-labels';
import { buildTrafficLines } from '@/features/traffic/map/traffic-lines';
import type { MapLine, MapMarker } from '@/services/map-view';

import { describeSnapshot, type Status, type TrafficSnapshot } from '../list-snapshot';
import { projectPosition, type Viewport } from './viewport';
import type { PlaceLabel } from './zoom-levels';

const MAX_CARD_COUNT = 4;

// Sizes in screen points.
const MIN_CARD_WIDTH = 195;
const PLACE_LABEL_CLEARANCE = { x: 48, y: 22 };

export interface MapOverlays {
  lines: MapLine[];
  markers: MapMarker[];
  placeLabels: PlaceLabel[];
}

function isCoveredByMarker(label: PlaceLabel, markers: MapMarker[], viewport: Viewport): boolean {
  const [labelX, labelY] = projectPosition(label, viewport);
  return markers.some(({ position }) => {
    const [x, y] = projectPosition(position, viewport);
    return (
      Math.abs(x - labelX) < PLACE_LABEL_CLEARANCE.x &&
      Math.abs(y - labelY) < PLACE_LABEL_CLEARANCE.y
    );
  });
}

/** The lines and markers of the phone's traffic map, and the place labels that they leave clear. */
export function buildMapOverlays(
  traffic: TrafficSnapshot,
  placeLabels: PlaceLabel[],
  viewport: Viewport,
  now: number,
  t: TFunction,
): MapOverlays {
  const routes = traffic.routes.list?.items ?? [];
  const incidents = traffic.incidents.list?.items ?? [];
  const state = { routes, selectedRoute: undefined, metresPerPoint: viewport.metresPerPoint, now };
  // The list starts with the newest incident, which must be drawn last.
  const incidentMarkers = incidents
    .map((incident) => buildIncidentMarker(incident, routes, t))
    .reverse();
  const markers = [...buildTimeLabels(state, incidentMarkers, t), ...incidentMarkers];
  return {
    lines: buildTrafficLines(state),
    markers,
    placeLabels: placeLabels.filter((label) => !isCoveredByMarker(label, markers, viewport)),
  };
}

/** The worst routes with a reading, as many as have room for a card. */
export function selectCardRoutes({ routes }: TrafficSnapshot, availableWidth: number): Route[] {
  const cardCount = Math.min(
    MAX_CARD_COUNT,
    Math.max(1, Math.floor(availableWidth / MIN_CARD_WIDTH)),
  );
  return (routes.list?.items ?? [])
    .filter((route) => route.currentMin !== null)
    .slice(0, cardCount);
}

/** Incidents get a status of their own, because their markers can be missing or out of view. */
export function buildMapStatuses(
  { routes, incidents }: TrafficSnapshot,
  now: number,
  t: TFunction,
): Status[] {
  const status = describeSnapshot(routes, now, t);
  if (routes.freshness.status !== 'live' || incidents.freshness.status === 'loading')
    return [status];
  if (incidents.freshness.status !== 'live') {
    return [status, { text: t('car.incidentsUnavailable'), color: 'caution' }];
  }
  const count = incidents.list?.items.length;
  return count ? [status, { text: t('car.incidentCount', { count }), color: 'danger' }] : [status];
}
