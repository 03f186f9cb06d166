import {
  computeDisplayedMinutes,
  type DisplayedMinutes,
  type FlowLevel,
  type FlowSegment,
} from '@/features/routes/route-rules';

import type { RoutePlan, RoutePlanLeg } from './use-route-plan';

/** A leg is never shown as 0 minutes. */
export function getLegMinutes({ currentMin, delayMin }: RoutePlanLeg): DisplayedMinutes {
  return computeDisplayedMinutes(Math.max(1, currentMin), Math.max(1, currentMin - delayMin));
}

export function getAccessMinutes(plan: RoutePlan): number {
  return Math.round(plan.accessMin);
}

/** Sums the displayed parts instead of rounding `totalMin`, so that the figures on screen add up. */
export function getTotalMinutes(plan: RoutePlan): DisplayedMinutes {
  return plan.legs
    .map(getLegMinutes)
    .reduce(
      (total, leg) => ({ current: total.current + leg.current, delay: total.delay + leg.delay }),
      { current: getAccessMinutes(plan), delay: 0 },
    );
}

export function hasClosedLeg(plan: RoutePlan): boolean {
  return plan.legs.some((leg) => leg.isClosed);
}

/** A closed road has no traffic, so its reading would often colour it green. */
export function getLegLevel(leg: RoutePlanLeg): FlowLevel {
  return leg.isClosed ? 'jammed' : (leg.level ?? 'unknown');
}

export function getLegSegments(leg: RoutePlanLeg): FlowSegment[] {
  if (leg.level && !leg.isClosed) return leg.segments;
  return [{ startIndex: 0, endIndex: leg.polyline.length - 1, level: getLegLevel(leg) }];
}
