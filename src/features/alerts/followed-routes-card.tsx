import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, SeparatedRows } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { RouteRow } from '@/features/routes/route-row';
import { TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';

import { ActionRow, HintRow } from './card-rows';

/** The current travel times of the followed routes, worst first. */
export function FollowedRoutesCard() {
  const { t } = useTranslation();
  const { query } = useRoutes();
  const routeIds = useAlertPreferencesStore((state) => state.followedRoutes);
  return (
    <Card>
      <ListRow
        icon="notifications"
        title={t('alerts.routes.title')}
        onPress={() => router.navigate('/alerts')}
      />
      {routeIds.length === 0 ? (
        <SeparatedRows>
          <HintRow text={t('alerts.routes.emptyMessage')} />
          <ActionRow
            label={t('alerts.routes.add')}
            onPress={() => router.navigate('/follow-routes')}
          />
        </SeparatedRows>
      ) : (
        <QueryContent query={query} skeleton={<TravelTimeSkeleton rowCount={routeIds.length} />}>
          {({ items }) => (
            <SeparatedRows>
              {items
                .filter((route) => routeIds.includes(route.id))
                .map((route) => (
                  <RouteRow key={route.id} route={route} />
                ))}
            </SeparatedRows>
          )}
        </QueryContent>
      )}
    </Card>
  );
}
