import type { ApiClient } from '@/api/client';
import { createListQuery, useListQuery } from '@/api/list-query';
import type { Schemas } from '@/api/types';
import { useFreshness } from '@/api/use-freshness';
import { MINUTE_MS } from '@/lib/time';
import { useServices } from '@/services';

export type Incident = Schemas['Incident'];

/** Three of the feed's default intervals. */
export const INCIDENTS_STALE_AFTER_MS = 15 * MINUTE_MS;

export function createIncidentsQuery(client: ApiClient) {
  return createListQuery(['incidents'], () => client.GET('/incidents'));
}

export function useIncidents() {
  const query = useListQuery(createIncidentsQuery(useServices().backend.client));
  const freshness = useFreshness(query, query.data?.updatedAt, INCIDENTS_STALE_AFTER_MS);
  return { query, freshness, incidents: query.data?.items ?? [] };
}
