import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { SkeletonRows } from '@/components/skeleton';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { listRoads } from '@/features/routes/list-roads';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';
import { FREE_ROUTE_LIMIT } from '@/stores/alert-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { FollowSwitchRow } from './follow-switch-row';

export function FollowRoutesScreen() {
  const { t } = useTranslation();
  const { query } = useRoutes();
  const isPremium = useIsPremium();
  return (
    <StackScreen
      title={t('alerts.routes.add')}
      headerAction={
        <Button variant="plain" label={t('alerts.routes.done')} onPress={() => router.back()} />
      }
    >
      <Text variant="caption" color="textSecondary">
        {isPremium
          ? t('alerts.routes.pickerHint')
          : t('alerts.routes.limitHint', { limit: FREE_ROUTE_LIMIT })}
      </Text>
      <QueryContent
        query={query}
        skeleton={
          <Card>
            <SkeletonRows rowCount={8} rowHeight={60} />
          </Card>
        }
      >
        {({ items }) =>
          listRoads(items).map((road) => (
            <Card key={road.id}>
              {road.routes.map((route) => (
                <FollowSwitchRow
                  key={route.id}
                  routeId={route.id}
                  title={route.name}
                  subtitle={formatDirection(route)}
                />
              ))}
            </Card>
          ))
        }
      </QueryContent>
    </StackScreen>
  );
}
