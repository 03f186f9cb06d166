import { type Query, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time';

import { type ApiResult, unwrapResult } from './client';
import type { Topic } from './types';

/** The WebSocket announces changes at once; polling covers the time when it is disconnected. */
const POLLING_INTERVALS_MS: Record<Topic, number> = {
  routes: MINUTE_MS,
  route_history: 5 * MINUTE_MS,
  incidents: MINUTE_MS,
  cameras: 2 * MINUTE_MS,
  pharmacies: 5 * MINUTE_MS,
  flights: 2 * MINUTE_MS,
  aircraft: 10 * SECOND_MS,
  plateaus: 10 * MINUTE_MS,
  places: HOUR_MS,
};

const RECOVERY_INTERVAL_MS = 5 * SECOND_MS;

export function createListQuery<T>(
  queryKey: readonly [Topic, ...string[]],
  fetchList: () => Promise<ApiResult<T>>,
) {
  return queryOptions({
    queryKey,
    queryFn: async () => unwrapResult(await fetchList()),
    refetchInterval: (query) =>
      query.state.status === 'error' ? RECOVERY_INTERVAL_MS : POLLING_INTERVALS_MS[queryKey[0]],
    gcTime: Infinity,
    meta: { isList: true },
  });
}

export function isListQuery(query: Query): boolean {
  return query.meta?.isList === true;
}

/** Fetches and polls only while the calling screen is visible. */
export function useListQuery<T>(options: ReturnType<typeof createListQuery<T>>): UseQueryResult<T> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
