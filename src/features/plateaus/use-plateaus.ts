import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { useServices } from '@/services';

import { type Plateau, WEATHER_STALE_AFTER_MS } from './plateau-rules';

const NO_PLATEAUS: Plateau[] = [];

/** `plateaus` is empty until the list has loaded. */
export function usePlateaus() {
  const { client } = useServices().backend;
  const query = useListQuery(createListQuery(['plateaus'], () => client.GET('/plateaus')));
  const freshness = useFreshness(query, query.data?.updatedAt, WEATHER_STALE_AFTER_MS);
  return { query, freshness, plateaus: query.data?.items ?? NO_PLATEAUS };
}
