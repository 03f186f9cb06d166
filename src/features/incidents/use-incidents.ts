import type { ApiClient } from '@/api/client';
import { createListQuery, useListQuery } from '@/api/list-query';
import type { Schemas } from '@/api/types';
import { useFreshness } from '@/api/use-freshness';
import { getAgeMs, HOUR_MS, MINUTE_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';

export type Incident = Schemas['Incident'];

/** Three of the feed's default intervals. */
export const INCIDENTS_STALE_AFTER_MS = 15 * MINUTE_MS;

/** An incident expires this long after it was last reported or listed. */
const INCIDENT_LIFETIME_MS = 2 * HOUR_MS;

export function createIncidentsQuery(client: ApiClient) {
  return createListQuery(['incidents'], () => client.GET('/incidents'));
}

export function hasIncidentListExpired(fetchedAt: number, now: number): boolean {
  return getAgeMs(fetchedAt, now) > INCIDENT_LIFETIME_MS;
}

/** `incidents` is empty until the list has loaded, and once a cached list has expired. */
export function useIncidents() {
  const query = useListQuery(createIncidentsQuery(useServices().backend.client));
  const freshness = useFreshness(query, query.data?.updatedAt, INCIDENTS_STALE_AFTER_MS);
  const hasExpired = hasIncidentListExpired(query.dataUpdatedAt, useNow());
  return { query, freshness, incidents: query.data && !hasExpired ? query.data.items : [] };
}
