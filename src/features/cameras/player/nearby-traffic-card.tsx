import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, SeparatedRows } from '@/components/card';
import { FreshnessPill } from '@/components/freshness-pill';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { RouteRow } from '@/features/routes/route-row';
import { TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';

/** The two directions of the nearest road. */
const COLLAPSED_ROUTE_COUNT = 2;

/** Renders nothing for a camera that is far from the main roads. */
export function NearbyTrafficCard({ routeIds }: { routeIds: string[] }) {
  const { t } = useTranslation();
  const { query, freshness, routes } = useRoutes();
  const [isExpanded, setIsExpanded] = useState(false);
  if (routeIds.length === 0) return null;

  const shownIds = isExpanded ? routeIds : routeIds.slice(0, COLLAPSED_ROUTE_COUNT);
  const hiddenCount = routeIds.length - shownIds.length;
  const nearbyRoutes = shownIds.flatMap((id) => routes.find((route) => route.id === id) ?? []);
  return (
    <Card>
      <ListRow
        icon="car"
        title={t('cameras.player.traffic')}
        accessory={<FreshnessPill freshness={freshness} />}
      />
      <QueryContent query={query} skeleton={<TravelTimeSkeleton rowCount={shownIds.length} />}>
        {() => (
          <SeparatedRows>
            {nearbyRoutes.map((route) => (
              <RouteRow key={route.id} route={route} />
            ))}
          </SeparatedRows>
        )}
      </QueryContent>
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('cameras.player.moreRoutes', { routeCount: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
