import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import type { TFunction } from 'i18next';

import {
  findRoadRoutes,
  getRouteMinutes,
  hasFreshReading,
  type Route,
} from '@/features/routes/route-rules';
import { describeRoute } from '@/features/routes/route-text';
import { getLanguage } from '@/i18n';
import { getAgeMs, MINUTE_MS } from '@/lib/time';

import { findSpokenRoadId } from './road-names';
import type { RouteSnapshot } from './use-route-snapshot';

const SUMMARY_ROUTE_COUNT = 3;
const DATE_LOCALES = { tr, en: enUS };

export interface Answer {
  sentences: string[];
  /** The routes that the answer is about. */
  routes: Route[];
  /** True when every quoted time is stale. */
  isStale?: boolean;
}

function hasReading(route: Route): boolean {
  return route.currentMin !== null;
}

/** The age of the oldest reading in `routes`, without abbreviations: `24 dakika`. */
function describeReadingAge(routes: Route[], now: number): string {
  const ageMs = Math.max(
    MINUTE_MS,
    ...routes.map((route) => getAgeMs(route.updatedAt ?? now, now)),
  );
  return formatDistanceStrict(0, ageMs, {
    locale: DATE_LOCALES[getLanguage()],
    roundingMethod: 'floor',
  });
}

function hasLiveReading(routes: Route[], { isRefreshed, takenAt }: RouteSnapshot): boolean {
  return isRefreshed && routes.some((route) => hasFreshReading(route, takenAt));
}

/** One sentence per route. No stale time is quoted without its age. */
function describeRoutes(routes: Route[], snapshot: RouteSnapshot, t: TFunction): string[] {
  const { takenAt } = snapshot;
  if (!hasLiveReading(routes, snapshot)) {
    const warning = t('voice.answer.stale', { age: describeReadingAge(routes, takenAt) });
    return [warning, ...routes.map((route) => `${describeRoute(route, t)}.`)];
  }
  return routes.map((route) => {
    const description = describeRoute(route, t);
    return hasReading(route) && !hasFreshReading(route, takenAt)
      ? t('voice.answer.staleRoute', { description, age: describeReadingAge([route], takenAt) })
      : `${description}.`;
  });
}

function buildNoDataAnswer({ isRefreshed }: RouteSnapshot, t: TFunction): Answer {
  return {
    sentences: [isRefreshed ? t('voice.answer.noData') : t('voice.answer.unreachable')],
    routes: [],
  };
}

export function buildTrafficAnswer(snapshot: RouteSnapshot, t: TFunction): Answer {
  const routes = snapshot.routes.filter(hasReading).slice(0, SUMMARY_ROUTE_COUNT);
  if (routes.length === 0) return buildNoDataAnswer(snapshot, t);

  const sentences = describeRoutes(routes, snapshot, t);
  if (!hasLiveReading(routes, snapshot)) return { sentences, routes, isStale: true };
  const hasDelay = routes.some((route) => getRouteMinutes(route)?.delay);
  const introduction = hasDelay ? t('voice.answer.worstRoutes') : t('voice.answer.noDelay');
  return { sentences: [introduction, ...sentences], routes };
}

export function buildRouteAnswer(
  spokenName: string,
  snapshot: RouteSnapshot,
  t: TFunction,
): Answer {
  if (snapshot.routes.length === 0) return buildNoDataAnswer(snapshot, t);
  if (!spokenName) return { sentences: [t('voice.answer.missingName')], routes: [] };

  const roadId = findSpokenRoadId(spokenName, snapshot.routes);
  if (!roadId) return { sentences: [t('voice.answer.unknownName')], routes: [] };

  const routes = findRoadRoutes(snapshot.routes, roadId);
  if (!routes.some(hasReading)) {
    return { sentences: [t('voice.answer.noRoadData', { name: routes[0]?.name })], routes };
  }
  const isStale = !hasLiveReading(routes, snapshot);
  return { sentences: describeRoutes(routes, snapshot, t), routes, isStale };
}
