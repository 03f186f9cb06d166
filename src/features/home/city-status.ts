import type { TFunction } from 'i18next';

import type { Freshness } from '@/api/freshness';
import { getRouteMinutes, hasFreshReading, type Route } from '@/features/routes/route-rules';

interface CityStatus {
  headline: string;
  summary: string;
}

function describeWorstRoute(route: Route, t: TFunction): string {
  const { name } = route;
  const minutes = getRouteMinutes(route)?.delay;
  // On a short route, a moderate delay can round to zero minutes.
  return minutes ? t('home.summary.delay', { name, minutes }) : t('home.summary.slow', { name });
}

/** `routes` is ordered worst first. Only the fresh readings of a live list support a claim. */
export function describeCityStatus(
  routes: Route[],
  freshness: Freshness,
  now: number,
  t: TFunction,
): CityStatus {
  const freshRoutes = routes.filter((route) => hasFreshReading(route, now));
  if (freshness.status !== 'live' || freshRoutes.length === 0) {
    const cause = routes.some((route) => route.updatedAt !== null) ? 'stale' : 'unknown';
    return { headline: t(`home.status.${cause}`), summary: t(`home.summary.${cause}`) };
  }

  const congestedRoutes = freshRoutes.filter((route) => route.level !== 'free');
  const [worstRoute] = congestedRoutes;
  if (worstRoute) {
    const isHeavy = congestedRoutes.some((route) => route.level !== 'moderate');
    return {
      headline: isHeavy ? t('home.status.heavy') : t('home.status.moderate'),
      summary: describeWorstRoute(worstRoute, t),
    };
  }

  const unmeasuredCount = routes.length - freshRoutes.length;
  if (unmeasuredCount > 0) {
    return {
      headline: t('home.status.partial'),
      summary: t('home.summary.partial', { count: unmeasuredCount }),
    };
  }
  return { headline: t('home.status.free'), summary: t('home.summary.free') };
}
