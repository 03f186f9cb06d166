import type { Schemas } from '@/api/types';
import { getAgeMs, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { ColorName } from '@/theme';

export type Route = Schemas['Route'];

/** The server's level, or `unknown`, which is drawn grey. */
export type FlowLevel = Schemas['CongestionLevel'] | 'unknown';

export interface FlowSegment extends Omit<Schemas['Segment'], 'level'> {
  level: FlowLevel;
}

export interface DisplayedMinutes {
  current: number;
  delay: number;
}

export const TRAFFIC_STALE_AFTER_MS = 10 * MINUTE_MS;
const COLOR_EXPIRES_AFTER_MS = HOUR_MS;

export const LEVEL_TEXT_COLORS: Record<FlowLevel, ColorName> = {
  free: 'success',
  moderate: 'caution',
  heavy: 'warning',
  jammed: 'danger',
  unknown: 'textSecondary',
};

/** The delay is the difference of the rounded times, so that the figures on screen add up. */
export function computeDisplayedMinutes(currentMin: number, normalMin: number): DisplayedMinutes {
  const current = Math.round(currentMin);
  return { current, delay: Math.max(0, current - Math.round(normalMin)) };
}

export function getRouteMinutes(route: Route): DisplayedMinutes | null {
  return route.currentMin === null
    ? null
    : computeDisplayedMinutes(route.currentMin, route.normalMin);
}

function hasReadingWithin(route: Route, maxAgeMs: number, now: number): boolean {
  return route.updatedAt !== null && getAgeMs(route.updatedAt, now) <= maxAgeMs;
}

export function hasFreshReading(route: Route, now: number): boolean {
  return hasReadingWithin(route, TRAFFIC_STALE_AFTER_MS, now);
}

export function getFlowLevel(route: Route, now: number): FlowLevel {
  return route.level && hasReadingWithin(route, COLOR_EXPIRES_AFTER_MS, now)
    ? route.level
    : 'unknown';
}

export function getFlowSegments(route: Route, now: number): FlowSegment[] {
  if (getFlowLevel(route, now) !== 'unknown') return route.segments;
  return [{ startIndex: 0, endIndex: route.polyline.length - 1, level: 'unknown' }];
}

/** The routes of one road, in an order that does not change with the traffic. */
export function findRoadRoutes(routes: Route[], roadId: string): Route[] {
  return routes
    .filter((route) => route.roadId === roadId)
    .sort((left, right) => (left.id < right.id ? 1 : -1));
}
