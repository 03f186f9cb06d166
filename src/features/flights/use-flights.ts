import type { ApiClient } from '@/api/client';
import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { useServices } from '@/services';

import { type FlightDirection, FLIGHTS_STALE_AFTER_MS } from './flight-rules';

export function createFlightsQuery(client: ApiClient, direction: FlightDirection) {
  return createListQuery(['flights', direction], () =>
    client.GET('/flights', { params: { query: { dir: direction } } }),
  );
}

/** `flights` is ordered by scheduled time, and is empty until the list has loaded. */
export function useFlights(direction: FlightDirection) {
  const query = useListQuery(createFlightsQuery(useServices().backend.client, direction));
  const freshness = useFreshness(query, query.data?.updatedAt, FLIGHTS_STALE_AFTER_MS);
  return { query, freshness, flights: query.data?.items ?? [] };
}
