import { useTranslation } from 'react-i18next';

import { createListQuery, useListQuery } from '@/api/list-query';
import { Card, CardBody } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { PremiumBadge } from '@/features/premium/premium-badge';
import type { Route } from '@/features/routes/route-rules';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import { useIsPremium } from '@/stores/entitlement';

import { HistoryChart } from './history-chart';
import { selectTodayPoints } from './history-series';
import { LockedHistory } from './locked-history';

export function HistoryCard({ route }: { route: Route }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Card>
      <ListRow
        icon="stats-chart"
        title={t('traffic.chart.title')}
        accessory={
          isPremium ? (
            <Text variant="caption" color="textSecondary">
              {t('traffic.chart.unit')}
            </Text>
          ) : (
            <PremiumBadge />
          )
        }
      />
      {isPremium ? <TodayHistory route={route} /> : <LockedHistory />}
    </Card>
  );
}

function TodayHistory({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { client } = useServices().backend;
  const now = useNow();
  const query = useListQuery(
    createListQuery(['route_history', route.id], () =>
      client.GET('/routes/{id}/history', { params: { path: { id: route.id } } }),
    ),
  );
  const points = selectTodayPoints(query.data?.items ?? [], now);
  return (
    <QueryContent
      query={query}
      skeleton={
        <CardBody>
          <Skeleton>
            <SkeletonBlock height={136} />
          </Skeleton>
        </CardBody>
      }
    >
      {() =>
        points.length > 0 ? (
          <HistoryChart points={points} normalMin={route.normalMin} />
        ) : (
          <MessageState
            icon="analytics"
            title={t('traffic.chart.emptyTitle')}
            message={t('traffic.chart.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}
