import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, SeparatedRows } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { StaleBanner } from '@/components/stale-banner';
import { RouteRow } from '@/features/routes/route-row';
import { TravelTimeSkeleton } from '@/features/routes/travel-time-row';
import { useRoutes } from '@/features/routes/use-routes';

const ROUTE_COUNT = 3;

export function WorstRoutesCard() {
  const { t } = useTranslation();
  const { query, freshness, routes } = useRoutes();
  const worstRoutes = routes.filter((route) => route.currentMin !== null).slice(0, ROUTE_COUNT);
  return (
    <>
      <Card>
        <ListRow
          icon="car"
          title={t('home.worstRoutes')}
          onPress={() => router.navigate('/traffic')}
        />
        <QueryContent query={query} skeleton={<TravelTimeSkeleton rowCount={ROUTE_COUNT} />}>
          {() =>
            worstRoutes.length > 0 ? (
              <SeparatedRows>
                {worstRoutes.map((route) => (
                  <RouteRow key={route.id} route={route} />
                ))}
              </SeparatedRows>
            ) : (
              <MessageState
                icon="time"
                title={t('home.noReadings.title')}
                message={t('home.noReadings.message')}
              />
            )
          }
        </QueryContent>
      </Card>
      <StaleBanner freshness={freshness} />
    </>
  );
}
