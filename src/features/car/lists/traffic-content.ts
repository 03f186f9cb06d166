import type { TFunction } from 'i18next';

import { formatIncidentTitle, INCIDENT_APPEARANCES } from '@/features/incidents/incident-display';
import {
  getFlowLevel,
  getRouteMinutes,
  hasFreshReading,
  LEVEL_TEXT_COLORS,
  type Route,
} from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { getLanguage } from '@/i18n';
import { formatTimestamp } from '@/i18n/format';
import { joinDetails } from '@/lib/text';

import { describeSnapshot, type TrafficSnapshot } from '../list-snapshot';
import type { ItemRow, ListContent } from './list-rows';

/** Gives `18 dk · +8 dk · Yoğun`. One route can be stale while the list is live. */
function formatRouteDetail(route: Route, now: number, t: TFunction): string {
  const minutes = getRouteMinutes(route);
  if (!minutes || !route.updatedAt) return t('routes.level.unknown');
  return joinDetails(
    t('common.units.minutes', { value: minutes.current }),
    minutes.delay > 0 && t('routes.delay', { minutes: minutes.delay }),
    hasFreshReading(route, now)
      ? t(`routes.level.${getFlowLevel(route, now)}`)
      : t('common.freshness.stale', { age: formatTimestamp(route.updatedAt, now, getLanguage()) }),
  );
}

export function buildRoutesContent(
  { routes }: TrafficSnapshot,
  now: number,
  t: TFunction,
): ListContent {
  const items = (routes.list?.items ?? []).map((route): ItemRow => ({
    id: route.id,
    title: joinDetails(route.name, formatDirection(route)),
    detail: formatRouteDetail(route, now, t),
    icon: 'car',
    iconColor: LEVEL_TEXT_COLORS[getFlowLevel(route, now)],
  }));
  return { status: describeSnapshot(routes, now, t), items };
}

/** Null unless the list is live, because an old count of zero would claim that the roads are clear. */
function formatIncidentCount({ incidents }: TrafficSnapshot, t: TFunction): string | null {
  if (incidents.freshness.status !== 'live' || !incidents.list) return null;
  return t('car.incidentCount', { count: incidents.list.items.length });
}

export function buildIncidentsContent(
  traffic: TrafficSnapshot,
  now: number,
  t: TFunction,
): ListContent {
  const incidents = traffic.incidents.list?.items ?? [];
  // Roadworks last for weeks, and must not displace an accident or a closure.
  const items = [...incidents]
    .sort((left, right) => Number(left.type === 'works') - Number(right.type === 'works'))
    .map((incident): ItemRow => {
      const { icon, color } = INCIDENT_APPEARANCES[incident.type];
      return {
        id: incident.id,
        title: formatIncidentTitle(incident, traffic.routes.list?.items ?? [], t),
        detail: joinDetails(
          t(`incidents.status.${incident.status}`),
          formatTimestamp(incident.reportedAt, now, getLanguage()),
        ),
        icon,
        iconColor: incident.status === 'confirmed' ? color : 'textSecondary',
      };
    });
  const { text, color } = describeSnapshot(traffic.incidents, now, t);
  return { status: { text: joinDetails(text, formatIncidentCount(traffic, t)), color }, items };
}

/** The details of the menu's two traffic rows. */
export function summariseTraffic(traffic: TrafficSnapshot, now: number, t: TFunction) {
  const { routes, incidents } = traffic;
  const worstRoute = routes.freshness.status === 'live' && routes.list?.items[0];
  return {
    routes: worstRoute
      ? joinDetails(
          worstRoute.name,
          formatDirection(worstRoute),
          formatRouteDetail(worstRoute, now, t),
        )
      : describeSnapshot(routes, now, t).text,
    incidents: formatIncidentCount(traffic, t) ?? describeSnapshot(incidents, now, t).text,
  };
}
