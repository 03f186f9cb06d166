import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { useServices } from '@/services';

import { AIRCRAFT_STALE_AFTER_MS, findNearbyAircraft } from './aircraft-rules';

export function useAircraft() {
  const { client } = useServices().backend;
  const query = useListQuery(createListQuery(['aircraft'], () => client.GET('/aircraft')));
  const freshness = useFreshness(query, query.data?.updatedAt, AIRCRAFT_STALE_AFTER_MS);
  return { query, freshness, aircraftList: findNearbyAircraft(query.data?.items ?? []) };
}
