import { useTranslation } from 'react-i18next';

import { useFreshness } from '@/api/use-freshness';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import {
  getFlowLevel,
  getRouteMinutes,
  TRAFFIC_STALE_AFTER_MS,
} from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { TravelTimeRow, TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';
import { formatAge } from '@/i18n/format';
import { useNow } from '@/lib/use-now';

/** The direction that leads from the city centre to the terminal. */
const AIRPORT_ROUTE_ID = 'airport-eastbound';

export function AirportRoadCard() {
  return (
    <Card>
      <AirportRoadRow />
    </Card>
  );
}

function AirportRoadRow() {
  const { t } = useTranslation();
  const now = useNow();
  const { query, routes } = useRoutes();
  const route = routes.find(({ id }) => id === AIRPORT_ROUTE_ID);
  const freshness = useFreshness(query, route?.updatedAt, TRAFFIC_STALE_AFTER_MS);

  if (freshness.status === 'loading') return <TravelTimeSkeleton rowCount={1} />;
  if (!route) {
    return (
      <ListRow
        icon="car"
        iconColor="textSecondary"
        title={t('flights.airportRoad.title')}
        subtitle={t('flights.airportRoad.unavailable')}
      />
    );
  }
  // The screen's pill describes the flights, so the row carries its own stale label.
  const subtitle =
    freshness.status === 'stale'
      ? t('common.freshness.stale', { age: formatAge(freshness.updatedAt, now, t) })
      : formatDirection(route);
  return (
    <TravelTimeRow
      routeId={route.id}
      title={route.name}
      subtitle={subtitle}
      level={getFlowLevel(route, now)}
      badgeLabel={t(`routes.level.${route.level ?? 'unknown'}`)}
      minutes={getRouteMinutes(route)}
    />
  );
}
