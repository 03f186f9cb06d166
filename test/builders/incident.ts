import { getTimestampMinutesAgo } from '../clock';

/** Confirmed road works at Moloz, on the route of `buildRoute`. */
export function buildIncident(overrides = {}) {
  return {
    id: 'incident-1',
    type: 'works',
    lat: 41.01,
    lng: 39.72,
    routeId: 'coastal-westbound',
    reportedAt: getTimestampMinutesAgo(35),
    source: 'feed',
    status: 'confirmed',
    reportCount: 0,
    ...overrides,
  };
}
