import { useTranslation } from 'react-i18next';

import { formatAge } from '@/i18n/format';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/use-now';
import { useFollowStatus } from '@/stores/alert-preferences';

import { getFlowLevel, getRouteMinutes, hasFreshReading, type Route } from './route-rules';
import { formatDirection } from './route-text';
import { TravelTimeRow } from './travel-time-row';

const FOLLOW_ICONS = { active: 'notifications', paused: 'notifications-off' } as const;

export function RouteRow({ route }: { route: Route }) {
  const { t } = useTranslation();
  const now = useNow();
  const followStatus = useFollowStatus(route.id);
  // One route can be stale while the list is live.
  const staleAge =
    route.updatedAt && !hasFreshReading(route, now) ? formatAge(route.updatedAt, now, t) : null;
  return (
    <TravelTimeRow
      routeId={route.id}
      title={route.name}
      titleMark={
        followStatus === 'unfollowed'
          ? undefined
          : { icon: FOLLOW_ICONS[followStatus], label: t(`alerts.follow.${followStatus}`) }
      }
      subtitle={joinDetails(formatDirection(route), staleAge)}
      level={getFlowLevel(route, now)}
      badgeLabel={t(`routes.level.${route.level ?? 'unknown'}`)}
      minutes={getRouteMinutes(route)}
    />
  );
}
