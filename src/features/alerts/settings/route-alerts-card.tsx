import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, SeparatedRows } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { MessageState } from '@/components/message-state';
import { QueryContent } from '@/components/query-content';
import { SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { openPaywall } from '@/features/premium/open-paywall';
import type { Route } from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';
import { joinDetails } from '@/lib/text';
import {
  FREE_ROUTE_LIMIT,
  useAlertPreferencesStore,
  useFollowStatus,
} from '@/stores/alert-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { ActionRow } from '../card-rows';
import { FollowSwitchRow } from '../follow/follow-switch-row';

export function RouteAlertsCard() {
  const { t } = useTranslation();
  const { query } = useRoutes();
  const isPremium = useIsPremium();
  const routeIds = useAlertPreferencesStore((state) => state.followedRoutes);
  const activeCount = isPremium ? routeIds.length : Math.min(routeIds.length, FREE_ROUTE_LIMIT);
  const pausedCount = routeIds.length - activeCount;
  return (
    <Card>
      <ListRow
        icon="car"
        title={t('alerts.routes.title')}
        accessory={
          <Text variant="caption" color="textSecondary" isTabular>
            {isPremium ? activeCount : `${activeCount} / ${FREE_ROUTE_LIMIT}`}
          </Text>
        }
      />
      {routeIds.length === 0 ? (
        <MessageState
          icon="notifications"
          title={t('alerts.routes.emptyTitle')}
          message={t('alerts.routes.emptyMessage')}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={<SkeletonRows rowCount={routeIds.length} rowHeight={60} />}
        >
          {({ items }) => (
            <SeparatedRows>
              {routeIds.map((routeId) => (
                <FollowedRouteRow key={routeId} routeId={routeId} routes={items} />
              ))}
            </SeparatedRows>
          )}
        </QueryContent>
      )}
      {pausedCount > 0 && (
        <ListRow
          icon="pause-circle"
          iconColor="caution"
          title={t('alerts.routes.pausedTitle', { count: pausedCount })}
          subtitle={t('alerts.routes.pausedMessage', { limit: FREE_ROUTE_LIMIT })}
          onPress={() => openPaywall('routes')}
        />
      )}
      <ActionRow label={t('alerts.routes.add')} onPress={() => router.navigate('/follow-routes')} />
    </Card>
  );
}

function FollowedRouteRow({ routeId, routes }: { routeId: string; routes: Route[] }) {
  const { t } = useTranslation();
  const isPaused = useFollowStatus(routeId) === 'paused';
  const route = routes.find(({ id }) => id === routeId);
  if (!route) return <FollowSwitchRow routeId={routeId} title={t('alerts.routes.unknown')} />;

  const subtitleParts = [formatDirection(route), isPaused && t('alerts.follow.paused')];
  return (
    <FollowSwitchRow
      routeId={routeId}
      title={route.name}
      subtitle={joinDetails(...subtitleParts)}
    />
  );
}
