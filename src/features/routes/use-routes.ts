import type { ApiClient } from '@/api/client';
import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { useServices } from '@/services';

import { type Route, TRAFFIC_STALE_AFTER_MS } from './route-rules';

const NO_ROUTES: Route[] = [];

export function createRoutesQuery(client: ApiClient) {
  return createListQuery(['routes'], () => client.GET('/routes'));
}

/** `routes` is ordered worst first, and is empty until the list has loaded. */
export function useRoutes() {
  const query = useListQuery(createRoutesQuery(useServices().backend.client));
  const freshness = useFreshness(query, query.data?.updatedAt, TRAFFIC_STALE_AFTER_MS);
  return { query, freshness, routes: query.data?.items ?? NO_ROUTES };
}
