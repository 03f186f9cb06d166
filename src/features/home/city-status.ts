import type { TFunction } from 'i18next';

import { getRouteMinutes, hasFreshReading, type Route } from '@/features/routes/route-rules';

interface CityStatus {
  headline: string;
  summary: string;
}

/** `routes` is ordered worst first. Only fresh readings support a claim about the traffic. */
export function describeCityStatus(routes: Route[], now: number, t: TFunction): CityStatus {
  const freshRoutes = routes.filter((route) => hasFreshReading(route, now));
  if (freshRoutes.length === 0) {
    const cause = routes.some((route) => route.updatedAt !== null) ? 'stale' : 'unknown';
    return { headline: t(`home.status.${cause}`), summary: t(`home.summary.${cause}`) };
  }

  const congestedRoutes = freshRoutes.filter((route) => route.level !== 'free');
  const [worstRoute] = congestedRoutes;
  if (!worstRoute) return { headline: t('home.status.free'), summary: t('home.summary.free') };

  const isHeavy = congestedRoutes.some((route) => route.level !== 'moderate');
  return {
    headline: isHeavy ? t('home.status.heavy') : t('home.status.moderate'),
    summary: t('home.summary.delay', {
      name: worstRoute.name,
      minutes: getRouteMinutes(worstRoute)?.delay,
    }),
  };
}
