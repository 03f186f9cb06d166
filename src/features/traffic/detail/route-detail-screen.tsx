import { router, useLocalSearchParams } from 'expo-router';

import { useFreshness } from '@/api/use-freshness';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryFallback } from '@/components/query-content';
import { SegmentedControl } from '@/components/segmented-control';
import { StackScreen } from '@/components/stack-screen';
import { StaleBanner } from '@/components/stale-banner';
import { FollowRouteCard } from '@/features/alerts/follow/follow-route-card';
import { RoadCameras } from '@/features/cameras/road-cameras';
import { findRoadRoutes, TRAFFIC_STALE_AFTER_MS } from '@/features/routes/route-rules';
import { formatDirection } from '@/features/routes/route-text';
import { useRoutes } from '@/features/routes/use-routes';

import { HistoryCard } from './history-card';
import { RoadIncidentsCard } from './road-incidents-card';
import { RouteDetailSkeleton } from './route-detail-skeleton';
import { RouteSummaryCard } from './route-summary-card';
import { ShareRouteButton } from './share-route-button';

export function RouteDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, routes } = useRoutes();
  const route = routes.find((candidate) => candidate.id === id.toLowerCase());
  const freshness = useFreshness(query, route?.updatedAt, TRAFFIC_STALE_AFTER_MS);

  if (!query.data) {
    return (
      <StackScreen title="">
        <QueryFallback query={query} skeleton={<RouteDetailSkeleton />} />
      </StackScreen>
    );
  }
  if (!route) return <NotFoundScreen />;

  const roadRoutes = findRoadRoutes(routes, route.roadId);
  return (
    <StackScreen title={route.name} headerAction={<ShareRouteButton route={route} />} isRefreshable>
      {roadRoutes.length > 1 && (
        <SegmentedControl
          options={roadRoutes.map((option) => ({
            value: option.id,
            label: formatDirection(option),
          }))}
          value={route.id}
          onChange={(routeId) => router.setParams({ id: routeId })}
        />
      )}
      <StaleBanner freshness={freshness} />
      <RouteSummaryCard route={route} freshness={freshness} />
      <FollowRouteCard routeId={route.id} />
      <HistoryCard key={route.id} route={route} />
      <RoadIncidentsCard roadRoutes={roadRoutes} />
      <RoadCameras roadRoutes={roadRoutes} />
    </StackScreen>
  );
}
